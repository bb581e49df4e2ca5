import { entryOf } from '../memoize.js';
import { inOrder, medianOf, quantileOf } from '../summary/statistics.js';
import { forEachAnswer, isAmount, measureInterview } from './interview.js';

// What is usual in a form. The rules use only quantiles, which a few wild records cannot move.
// docs/data-quality.md states them for users.

/**
 * @typedef {object} Norms
 * @property {Map<string, Range>} ranges For each number question that has enough answers.
 * @property {Pace} [pace] Present once enough interviews have a duration.
 */

/**
 * @typedef {object} Range
 * @property {number} usualFrom Four answers in five lie between this and `usualTo`.
 * @property {number} lowest Anything below this, or above `highest`, is far outside.
 */

/**
 * @typedef {object} Pace
 * @property {number} usual The median seconds for each answer.
 * @property {Map<number, number>} byLength The same among interviews of about one length.
 * @property {number} times How many times quicker than usual is too quick.
 */

const FEWEST = 10;
const FAR = 3;
// Among small counts, 4 latrines where most have 1 is no surprise.
const WHOLE_NUMBER_SLACK = 10;
const MOST_TIMES_QUICKER = 5;

/** The `Range` of some amounts, which leave out zeros: "none" says nothing of how much others have. */
export const rangeOf = (amounts) => {
  const sorted = inOrder(amounts);
  const [low, middle, high] = [quantileOf(sorted, 0.1), medianOf(sorted), quantileOf(sorted, 0.9)];
  const slack = sorted.every(Number.isInteger) ? WHOLE_NUMBER_SLACK : 0;
  // Positive amounts have a long upper tail, so that side is judged by ratios.
  const [below, above] =
    low > 0
      ? [
          Math.max(low - low / FAR, FAR * (middle - low)),
          high * Math.max(FAR, (high / middle) ** 2) - high,
        ]
      : Array(2).fill(FAR * Math.max(high - low, -low));
  return {
    usualFrom: low,
    usualTo: high,
    lowest: low - Math.max(below, slack),
    highest: high + Math.max(above, slack),
  };
};

const lengthOf = (answered) => Math.round(Math.log2(answered));

const paceOf = (interviews) => {
  const pacesOf = (some) => inOrder(some.map(({ seconds, answered }) => seconds / answered));
  const alike = new Map();
  interviews.forEach((one) => entryOf(alike, lengthOf(one.answered), () => []).push(one));
  const paces = pacesOf(interviews);
  const usual = medianOf(paces);
  // The spread comes from the slower half, which rushed interviews cannot widen much.
  const spread = quantileOf(paces, 0.75) / usual;
  return {
    usual,
    byLength: new Map(
      [...alike]
        .map(([length, some]) => [length, medianOf(pacesOf(some))])
        .filter(([length]) => alike.get(length).length >= FEWEST),
    ),
    times: Math.min(Math.max(spread ** 5, FAR), MOST_TIMES_QUICKER),
  };
};

/** The seconds that so many answers usually take. Rushed interviews may be all there is of one length. */
export const usualSeconds = ({ usual, byLength }, answered) =>
  answered * Math.max(byLength.get(lengthOf(answered)) ?? usual, usual / 2);

/** The `Norms` of some `{ form, record }`. A unique number is an id, and has no range. */
export const normsOf = (sample, uniqueKeys) => {
  const amounts = new Map();
  const timed = [];
  for (const { form, record } of sample) {
    const measures = measureInterview(form, record);
    if (measures.seconds > 0 && measures.answered > 0) timed.push(measures);
    forEachAnswer(form, record.answers, (field, value) => {
      if (value !== 0 && isAmount(field, value)) entryOf(amounts, field.key, () => []).push(value);
    });
  }
  const ranges = [...amounts]
    .filter(([key, values]) => values.length >= FEWEST && !uniqueKeys.includes(key))
    .map(([key, values]) => [key, rangeOf(values)]);
  return { ranges: new Map(ranges), pace: timed.length >= FEWEST ? paceOf(timed) : undefined };
};
