import { parseFormula } from '../../formulas/parseFormula.js';

/**
 * @typedef {object} Mention A place where a formula or a text names a question, or its option.
 * @property {number} start Its offset.
 * @property {number} end The offset after it.
 * @property {string} [key] The question's key; none for the question that holds the formula.
 * @property {string} [value] The option's value.
 * @property {boolean} [isStep] Whether it is a step of a path, such as `../age`.
 */

// As in XLSForm, this counts inside quotes too: jr:choice-name() names its question so.
const REFERENCE = /(\$\{\s*(?:last-saved#)?)([^\s{}]+)\s*\}/g;

/** Each `${key}` in a text. */
export const referencesIn = (text) =>
  Array.from(text.matchAll(REFERENCE), ({ index, 1: opening, 2: key }) => {
    const start = index + opening.length;
    return { start, end: start + key.length, key };
  });

// What a part of a formula points at is `{ key }`, one of these, or undefined.
const OWN_QUESTION = { isQuestion: true };
const A_LIST = { isList: true };
const question = (key) => ({ isQuestion: true, key });

/**
 * Every place where a formula names a question or compares one with a value, in order. In a
 * filter over a list (`readsList`), a bare name is a column and no question.
 */
export const mentionsIn = (text, { readsList = false } = {}) => {
  const mentions = referencesIn(text);

  const noteValue = (target, { type, value, start, end }) => {
    const written = text.slice(start, end);
    const isExact = { text: written.slice(1, -1), number: written }[type] === String(value);
    if (target?.isQuestion && isExact) {
      mentions.push({ start, end, key: target.key, value: String(value) });
    }
  };

  const follow = (origin, { axis, name, start, predicates }) => {
    const isNamed = Boolean(name) && text.startsWith(name, start);
    let target = origin;
    if (axis !== 'self' && !origin?.isList) {
      target = isNamed ? question(name) : undefined;
      if (isNamed) mentions.push({ start, end: start + name.length, key: name, isStep: true });
    }
    predicates.forEach((predicate) => visit(predicate, target));
    return target;
  };

  const VISITS = {
    reference: ({ key }) => question(key),
    negate: ({ operand }, context) => {
      visit(operand, context);
    },
    binary: ({ op, left, right }, context) => {
      const targets = [visit(left, context), visit(right, context)];
      if (op !== '=' && op !== '!=') return;
      noteValue(targets[0], right);
      noteValue(targets[1], left);
    },
    call: ({ name, args }, context) => {
      const [first] = args.map((arg) => visit(arg, context));
      if (name === 'selected' && args[1]) noteValue(first, args[1]);
      if (name === 'indexed-repeat') return first;
      if (name === 'current') return OWN_QUESTION;
      return name === 'instance' ? A_LIST : undefined;
    },
    filter: ({ source, predicates }, context) => {
      const target = visit(source, context);
      predicates.forEach((predicate) => visit(predicate, target));
      return target;
    },
    path: ({ from, steps }, context) => {
      // The first step from the root names the record itself.
      if (from === 'root') return steps.slice(1).reduce(follow, undefined);
      return steps.reduce(follow, from === 'context' ? context : visit(from, context));
    },
  };
  const visit = (node, context) => VISITS[node.type]?.(node, context);

  const { tree } = parseFormula(text);
  if (tree) visit(tree, readsList ? A_LIST : OWN_QUESTION);
  return mentions.sort((one, other) => one.start - other.start);
};
