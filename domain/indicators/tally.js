import BigNumber from 'bignumber.js';

/**
 * What some records come to. Tallies can be added and subtracted, so a review moves a figure
 * without reading any other record. A counter that is 0 is absent.
 * @typedef {object} Tally
 * @property {number|string} [total] The sum of the amounts. A fraction is a decimal string, so 0.1
 *   and 0.2 give 0.3, and reversing an approval restores the earlier total exactly.
 * @property {number} [count] How many records, rows, people or places gave an amount.
 * @property {number} [submissions] When rows are counted: how many records hold them.
 * @property {object} [leftOut] How many gave no amount, by the reason in `LEFT_OUT`.
 * @property {object} [groups] `{ KEY: { GROUP: { total, count } } }` for each breakdown.
 */

/** Why something gave no amount, in the order in which it is judged. */
export const LEFT_OUT = ['noRows', 'where', 'noIdentity', 'repeated', 'blank', 'numerator'];

/** `a + b × times`, exactly: a number if it is whole, and otherwise a decimal string. */
export const plus = (a, b, times = 1) => {
  const isWhole = Number.isSafeInteger(a) && Number.isSafeInteger(b);
  if (isWhole && Number.isSafeInteger(a + b * times)) return a + b * times;
  const sum = times === 1 ? BigNumber(a).plus(b) : BigNumber(b).times(times).plus(a);
  return sum.isInteger() && Number.isSafeInteger(sum.toNumber()) ? sum.toNumber() : sum.toFixed();
};

/** The sum of some numbers, free of binary rounding. */
export const sumOf = (numbers) => Number(numbers.reduce((sum, number) => plus(sum, number), 0));

/** Keys and groups come from users, so `constructor` and `__proto__` must be ordinary names. */
export const emptyTally = () => Object.create(null);

export const isEmpty = (tally) => Object.keys(tally).length === 0;

/**
 * Adds `other` into a tally that began as `emptyTally()`, at every depth, so it also adds whole
 * maps of tallies. -1 times takes it out again.
 */
export const addTo = (tally, other, times = 1) => {
  for (const name of Object.keys(other)) {
    const part = other[name];
    if (typeof part === 'object') {
      tally[name] = addTo(tally[name] ?? emptyTally(), part, times);
      if (isEmpty(tally[name])) delete tally[name];
    } else if (part !== undefined) {
      tally[name] = plus(tally[name] ?? 0, part, times);
      if (tally[name] === 0) delete tally[name];
    }
  }
  return tally;
};

/** A new tally that holds all of these. */
export const sumOfTallies = (tallies) =>
  tallies.reduce((sum, tally) => addTo(sum, tally), emptyTally());

/** What a tally comes to. A percentage or average of nothing is no data; a count of nothing is 0. */
export const valueOfTally = ({ aggregation }, { total = 0, count = 0 }) => {
  const scale = { average: 1, percent: 100 }[aggregation];
  if (!scale) return Number(total);
  if (count === 0) return null;
  return typeof total === 'number'
    ? (total * scale) / count
    : BigNumber(total).times(scale).div(count).toNumber();
};
