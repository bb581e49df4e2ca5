import { comparesFields, hasOptions, OPS_FOR_TYPE } from '../fieldTypes.js';

/** A condition without the `not`s around it, and whether they turn it round. */
export const unwrapNot = (condition, negated = false) =>
  condition.not ? unwrapNot(condition.not, !negated) : { inner: condition, negated };

/** Any condition as a group: `{ join, negated, parts }`. No condition is an empty group. */
export const asGroup = (condition) => {
  if (!condition) return { join: 'all', negated: false, parts: [] };
  const { inner, negated } = unwrapNot(condition);
  const join = ['all', 'any'].find((name) => inner[name]);
  return join
    ? { join, negated, parts: inner[join] }
    : { join: 'all', negated: false, parts: [condition] };
};

/** The condition for a group; undefined when it is empty. */
export const fromGroup = ({ join, negated, parts }) => {
  if (parts.length === 0) return undefined;
  return negated ? { not: { [join]: parts } } : { [join]: parts };
};

/** Whether a condition, under its `not`s, is a group and not a single comparison. */
export const isGroup = (condition) => !unwrapNot(condition).inner.op;

/** Whether a condition can read this item's answer. */
export const isReadable = ({ kind, type }) => kind === 'question' && type !== 'note';

/** The likeliest comparison on a question. Only a yes/no has a likeliest value. */
export const firstComparisonOn = (item) => {
  if (!item) return { op: 'answered' };
  const comparison = { field: item.id, op: OPS_FOR_TYPE[item.type][0] };
  return item.type === 'yesno' ? { ...comparison, value: true } : comparison;
};

/** A comparison under another op, keeping what it compares with where that still makes sense. */
export const withOp = ({ field, value, option, otherField }, op, item) => {
  if (op === 'answered') return { field, op };
  if (otherField && comparesFields(op)) return { field, op, otherField };
  if (hasOptions(item)) return { field, op, option };
  return { field, op, value: option ? undefined : value };
};
