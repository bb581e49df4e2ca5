import { specialValueOf } from '../answers/values.js';
import { withoutNoise } from '../formulas/arithmetic.js';
import { plainTextIn } from '../forms/texts.js';
import { dateBins, hourBins, numberBins } from './bins.js';
import { choicesAmong, kindOf } from './questions.js';
import { addCount, medianOf, sumOf } from './statistics.js';
import { EVERYONE, NOT_STATED, TEXT_SAMPLES } from './tally.js';

/**
 * @typedef {object} Figures What a summary says of one question, for everyone or for one group.
 *   The first five count records, or the rows of a repeat, and add up to all of them.
 * @property {number} answered The base of every percentage and average.
 * @property {number} special Answered with a code, such as 99 for "Don't know".
 * @property {number} blank Shown, and left empty.
 * @property {number} skipped Hidden by a condition.
 * @property {number} notAsked Made on a version that lacks it, or that has it with another type.
 * @property {{ [value: string]: number }} [counts] For a choice.
 * @property {number | null} [mean] For a number, as are `median`, `min`, `max` and `sum`.
 * @property {string[]} [samples] For a text: the latest few.
 */

// A calculated text with more values than this is a name or an id, and not a category.
const MAX_CATEGORIES = 30;
const SAMPLE_LENGTH = 300;

const countsOf = (tallies, most = Infinity) => {
  const counts = new Map();
  for (const tally of tallies)
    if (counts.size <= most) tally.counts.forEach((n, value) => addCount(counts, String(value), n));
  return counts;
};

const numberFigures = (tallies, { uses }, { language, spans }) => {
  const sorted = new Float64Array(sumOf(tallies, ({ values }) => values.length));
  tallies.reduce((at, { values }) => sorted.set(values, at) ?? at + values.length, 0);
  sorted.sort();
  const sum = sorted.reduce((total, value) => total + value, 0);
  const ifAny = (value) => (sorted.length > 0 ? withoutNoise(value) : null);
  const specials = [...countsOf(tallies)].map(([code, count]) => {
    const special = uses.map(({ node }) => specialValueOf(node.field, Number(code))).find(Boolean);
    return { value: special.value, label: plainTextIn(special, 'label', language), count };
  });
  return {
    special: sumOf(specials, ({ count }) => count),
    specials,
    mean: ifAny(sum / sorted.length),
    median: ifAny(medianOf(sorted)),
    min: sorted[0] ?? null,
    max: sorted.at(-1) ?? null,
    sum: ifAny(sum),
    bins: numberBins(sorted, spans),
  };
};

const dateFigures = (tallies, _, { spans }) => {
  const counts = countsOf(tallies);
  const days = [...counts.keys()].sort();
  return { first: days[0] ?? null, last: days.at(-1) ?? null, bins: dateBins(counts, spans) };
};

const textFigures = (tallies, { isCalculated }) => {
  const counts = countsOf(tallies, MAX_CATEGORIES);
  const latest = [...new Set(tallies.flatMap(({ values }) => values).reverse())];
  return {
    samples: latest.slice(0, TEXT_SAMPLES).map((text) => String(text).slice(0, SAMPLE_LENGTH)),
    ...(isCalculated && counts.size <= MAX_CATEGORIES && { counts: Object.fromEntries(counts) }),
  };
};

const choiceFigures = (tallies) => ({ counts: Object.fromEntries(countsOf(tallies)) });

const FIGURES = {
  select: choiceFigures,
  yesno: choiceFigures,
  number: numberFigures,
  date: dateFigures,
  datetime: dateFigures,
  time: (tallies) => ({ bins: hourBins(countsOf(tallies)) }),
  text: textFigures,
};

/** How many records, or rows of a repeat, a group has. `pages` are the `tallies` of `startTally`. */
export const totalOf = (pages, repeatKey, group = EVERYONE) =>
  sumOf(pages, (page) =>
    sumOf([...(page.get(group)?.values() ?? [])], ({ rows }) => rows.get(repeatKey)),
  );

const figuresOf = (question, pages, group, options) => {
  const found = pages.flatMap((page) =>
    [...question.uses].reverse().map(({ form, node }) => {
      const tally = page.get(group)?.get(form.version);
      return { rows: tally?.rows.get(node.repeat?.key), field: tally?.fields[node.index] };
    }),
  );
  const tallies = found.flatMap(({ field }) => field ?? []);
  const asked = sumOf(found, ({ rows }) => rows);
  const figures = {
    answered: sumOf(tallies, ({ answered }) => answered),
    special: 0,
    blank: sumOf(tallies, ({ blank }) => blank),
    ...FIGURES[kindOf(question.type)]?.(tallies, question, options),
  };
  return {
    ...figures,
    skipped: asked - figures.answered - figures.special - figures.blank,
    notAsked: Math.max(totalOf(pages, question.repeats.at(-1), group) - asked, 0),
  };
};

/** The groups that a split has found: `{ value, label, total }`, with "not stated" last. */
export const groupsIn = (pages, by, { repeat, language }) => {
  const found = new Set(pages.flatMap((page) => [...page.keys()]));
  const stated = [...found].filter((value) => value !== EVERYONE && value !== NOT_STATED);
  const table = !repeat || by.repeats.includes(repeat) ? by.repeats.at(-1) : repeat;
  return [...choicesAmong(by, stated, language), { value: NOT_STATED, label: '' }]
    .filter(({ value }) => found.has(value))
    .map((group) => ({ ...group, total: totalOf(pages, table, group.value) }));
};

/** A `SummaryQuestion` with its `Figures`, and those of each group that it can be split into. */
export const summarise = (question, pages, { groups = [], language } = {}) => {
  const { uses, ...described } = question;
  const figures = figuresOf(question, pages, EVERYONE, { language });
  const parts = groups
    .filter(({ value }) => totalOf(pages, question.repeats.at(-1), value) > 0)
    .map(({ value }) => ({
      value,
      ...figuresOf(question, pages, value, { language, spans: figures.bins }),
    }));
  return {
    ...described,
    ...figures,
    choices: figures.counts && choicesAmong(question, Object.keys(figures.counts), language),
    groups: parts.length > 0 ? parts : undefined,
  };
};
