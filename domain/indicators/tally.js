import BigNumber from 'bignumber.js';
import { specialValueOf } from '../answers/values.js';

/**
 * A tally is `{ total, submissions }` for one indicator and period. The total is a decimal string,
 * so approving 0.1 and 0.2 gives 0.3, and reversing an approval restores the earlier total exactly.
 */
export const EMPTY_TALLY = { total: '0', submissions: 0 };

/**
 * What one answer adds to an indicator's total, or undefined when it is left out. `field` is the
 * question as the submission's own version had it, since special values can differ by version.
 */
export const amountOf = ({ aggregation, fieldKey }, answer, field) => {
  if (aggregation === 'count') return fieldKey === null || answer !== undefined ? 1 : undefined;
  if (typeof answer === 'boolean') return Number(answer) * (aggregation === 'average' ? 100 : 1);
  const isSpecial = field && specialValueOf(field, answer);
  return typeof answer === 'number' && !isSpecial ? answer : undefined;
};

/** Adds `[amount, times]` pairs to a tally. -1 times takes an amount out again. */
export const addToTally = (tally, counts) => {
  let total = BigNumber(tally.total);
  let { submissions } = tally;
  for (const [amount, times] of counts) {
    total = total.plus(times === 1 ? amount : BigNumber(amount).times(times));
    submissions += times;
  }
  return { total: total.toFixed(), submissions };
};

/** The period's value, for a tally that holds at least one submission. */
export const valueOfTally = ({ aggregation }, { total, submissions }) =>
  aggregation === 'average' ? BigNumber(total).div(submissions).toNumber() : Number(total);
