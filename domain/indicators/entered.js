import { answerTo } from '../answers/values.js';
import { NOT_STATED } from './breakdowns.js';
import { isRatio } from './definition.js';
import { mapValues } from './figures.js';
import { plus, sumOf } from './tally.js';

/**
 * What someone entered by hand for one period.
 * @typedef {object} ValueEntry
 * @property {number} value The period's value.
 * @property {number} [top] With `bottom`, the two numbers that a percentage was worked out from.
 * @property {number} [bottom] Given with `top`, it lets periods be pooled.
 * @property {object} [parts] `{ KEY: { GROUP: value } }` for the indicator's breakdowns.
 * @property {string} [comment] Anything that a reader of the value should know.
 */

/** An entry as it is stored: without its blanks, and with the value that its top and bottom give. */
export const tidyEntry = ({ value, top, bottom, parts, comment }) => {
  const isFraction = typeof top === 'number' && bottom > 0;
  const given = Object.entries(parts ?? {}).filter(
    ([, byGroup]) => Object.keys(byGroup).length > 0,
  );
  return {
    value: isFraction ? (top * 100) / bottom : (value ?? null),
    ...(isFraction && { top, bottom }),
    ...(given.length > 0 && { parts: Object.fromEntries(given) }),
    ...(comment?.trim() && { comment: comment.trim() }),
  };
};

/** An entry's parts in one breakdown, by group. */
export const partsIn = (entry, key) => answerTo(entry?.parts ?? {}, key) ?? {};

/**
 * An entry, or none, once one part has been set, or cleared with undefined. An amount follows the
 * sum of its parts for as long as it has no other value. Parts of former breakdowns are dropped.
 */
export const withPart = (indicator, entry, { key, group, value: part }) => {
  const others = Object.entries(partsIn(entry, key)).filter(([name]) => name !== group);
  const own = Object.fromEntries(part === undefined ? others : [...others, [group, part]]);
  const [before, after] = [partsIn(entry, key), own].map((byGroup) =>
    sumOf(Object.values(byGroup)),
  );
  const follows = !isRatio(indicator) && (entry?.value ?? before) === before;
  const { parts } = withValue(indicator, entry, {});
  return { ...entry, ...(follows && { value: after }), parts: { ...parts, [key]: own } };
};

/** An entry, or none, with a new `{ value }` or `{ top, bottom }`. Its comment and parts stay. */
export const withValue = ({ breakdowns }, entry, numbers) => ({
  ...numbers,
  parts: Object.fromEntries(breakdowns.map(({ key }) => [key, partsIn(entry, key)])),
  comment: entry?.comment,
});

/** The figure of a value entered by hand. Of an amount, what the parts leave over is "Not stated". */
export const enteredFigure = (indicator, periodStart, { value, top, bottom, parts }) => {
  const groupsOf = ({ key }) => {
    const given = partsIn({ parts }, key);
    if (isRatio(indicator)) return [key, mapValues(given, (part) => ({ value: part }))];
    const { [NOT_STATED]: unstated, ...stated } = given;
    const rest = Number(plus(value, sumOf(Object.values(stated)), -1));
    const all = rest === 0 ? stated : { ...stated, [NOT_STATED]: rest };
    return [key, mapValues(all, (part) => ({ value: part, total: part }))];
  };
  const groups = Object.fromEntries(indicator.breakdowns.map(groupsOf));
  if (!isRatio(indicator)) return { periodStart, value, total: value, groups };
  const isFraction = indicator.aggregation === 'percent' && bottom > 0;
  return { periodStart, value, ...(isFraction && { total: top, count: bottom }), groups };
};
