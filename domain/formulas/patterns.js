import regjsparser from 'regjsparser';
import { FifoMap } from 'toad-cache';
import FormulaError from './FormulaError.js';

// JavaScript's own matcher backtracks, so (a+)+$ on a long answer never ends, and linear-time
// libraries lack the look-ahead and back-references that real forms use. This one follows every
// way through a pattern at once. A way is `{ at, groups }`: how far it has read, and what it has
// captured. Ways that meet are merged, and each step counts against the record's limit on work.

const KEPT_PATTERNS = 500;
const MAX_PATTERN_LENGTH = 5000;
const FEATURES = { lookbehind: true, unicodePropertyEscape: true };

const idOf = ({ at, groups }) => (groups ? JSON.stringify([at, groups]) : at);

/** The ways that are not yet in `seen`, which gains them. */
const unseen = (ways, seen = new Set()) =>
  ways.filter((way) => !seen.has(idOf(way)) && seen.add(idOf(way)));

const everyStart = (text) => Array.from({ length: text.length + 1 }, (_, at) => ({ at }));

const sequence = (parts, pattern) => {
  const matchers = parts.map((part) => matcherFor(part, pattern));
  return (ways, input) =>
    matchers.reduce((left, match) => (left.length > 0 ? match(left, input) : left), ways);
};

/** One character, class or anchor cannot backtrack, so JavaScript's matcher is safe for it. */
const atom = ({ raw }, { flags }) => {
  const native = new RegExp(raw, `${flags}y`);
  return (ways, { text, spend }) => {
    spend(ways.length * 2);
    return ways.flatMap(({ at, groups }) => {
      native.lastIndex = at;
      return native.test(text) ? { at: native.lastIndex, groups } : [];
    });
  };
};

const MATCHERS = {
  alternative: ({ body }, pattern) => sequence(body, pattern),

  disjunction: ({ body }, pattern) => {
    const options = body.map((option) => matcherFor(option, pattern));
    return (ways, input) => unseen(options.flatMap((match) => match(ways, input)));
  },

  quantifier: ({ body, min, max }, pattern) => {
    const once = sequence(body, pattern);
    return (ways, input) => {
      const [found, seen] = [[], new Set()];
      let latest = ways;
      for (let count = 0; latest.length > 0; count += 1) {
        input.spend(latest.length);
        latest = unseen(latest, count >= min ? seen : undefined);
        if (count >= min) found.push(latest);
        latest = count < (max ?? Infinity) ? once(latest, input) : [];
      }
      return found.flat();
    };
  },

  group: ({ body, behavior }, pattern) => {
    if (behavior === 'normal') pattern.groups += 1;
    const number = pattern.groups;
    const match = sequence(body, pattern);
    if (/look/i.test(behavior)) {
      const holds = /ahead/.test(behavior)
        ? (way, input) => match([way], input).length > 0
        : (way, input) => match(everyStart(input.text), input).some(({ at }) => at === way.at);
      return (ways, input) =>
        ways.filter((way) => holds(way, input) !== /^negative/.test(behavior));
    }
    if (behavior !== 'normal' || !pattern.source.includes(`\\${number}`)) return match;
    return (ways, input) =>
      ways.flatMap((start) =>
        match([start], input).map(({ at, groups }) => {
          input.spend(10 + at - start.at);
          return { at, groups: { ...groups, [number]: input.text.slice(start.at, at) } };
        }),
      );
  },

  reference:
    ({ matchIndex }) =>
    (ways, { text }) =>
      ways.flatMap(({ at, groups }) => {
        const captured = groups?.[matchIndex] ?? '';
        return text.startsWith(captured, at) ? { at: at + captured.length, groups } : [];
      }),
};

const matcherFor = (part, pattern) => {
  if (part.type === 'anchor' && /^(start|end)$/.test(part.kind)) pattern.isAnchored = true;
  return (MATCHERS[part.type] ?? atom)(part, pattern);
};

const compilePattern = (written) => {
  // Forms made for ODK Collect ask to ignore case in Java's way.
  const source = written.replace('(?i)', '');
  const flags = `${source === written ? '' : 'i'}${/\\p\{/i.test(source) ? 'u' : ''}`;
  if (source.length > MAX_PATTERN_LENGTH) throw new FormulaError('formulaTooLong');
  const pattern = { source, flags, groups: 0 };
  try {
    pattern.match = matcherFor(regjsparser.parse(source, flags, FEATURES), pattern);
  } catch {
    throw new FormulaError('formulaBadPattern');
  }
  return pattern;
};

const compiled = new FifoMap(KEPT_PATTERNS);

/** Throws a FormulaError for a pattern that cannot be read. */
export const readPattern = (written) => {
  if (!compiled.get(written)) compiled.set(written, compilePattern(written));
  return compiled.get(written);
};

/** Whether a text fits a pattern. One with neither ^ nor $ must fit all of it, as ODK's manual says. */
export const fitsPattern = (text, written, spend) => {
  const { match, isAnchored } = readPattern(written);
  const ends = match(isAnchored ? everyStart(text) : [{ at: 0 }], { text, spend });
  return ends.some(({ at }) => isAnchored || at === text.length);
};
