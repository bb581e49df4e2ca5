/**
 * A breakdown splits a figure into groups. From a form, `key` names a question: its groups are the
 * choices, or the ranges of a number that start at each of `bands`. Entered by hand, `key` is the
 * breakdown's name and `groups` lists them.
 */
import { plainDigits } from '../typed/plainDigits.js';

export const NOT_STATED = 'Not stated';

/** The ranges that bands make, lowest first. [5, 18] gives the groups "<5", "5-<18" and "18+". */
export const rangesOf = (bands) =>
  [undefined, ...bands].map((from, index) => {
    const below = bands[index];
    if (from === undefined) return { group: `<${plainDigits(below)}`, below };
    if (below === undefined) return { group: `${plainDigits(from)}+`, from };
    return { group: `${plainDigits(from)}-<${plainDigits(below)}`, from, below };
  });

/** The groups that an answer falls in. Only a multi-select's can be several. */
export const groupsOf = ({ bands }, answer) => {
  if (answer === undefined) return [NOT_STATED];
  if (bands) {
    if (typeof answer !== 'number') return [NOT_STATED];
    return [rangesOf(bands).find(({ below = Infinity }) => answer < below).group];
  }
  if (typeof answer === 'boolean') return [answer ? 'yes' : 'no'];
  return [answer].flat().map(String);
};
