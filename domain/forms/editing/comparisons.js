import { partsOf } from '../conditions.js';
import { comparesFields, OPS_FOR_TYPE } from '../fieldTypes.js';
import { answerTypeOf } from '../resultType.js';
import { isBlank } from '../values.js';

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

/** Whether a condition, under its `not`s, is a group and not a single test. */
export const isGroup = (condition) => Boolean(partsOf(unwrapNot(condition).inner));

/** Whether an op needs something to compare with. */
export const takesOperand = (op) => !['answered', 'any', 'all'].includes(op);

/** Whether every picker and box of a condition has been filled in. */
export const isFinished = (condition) => {
  const { field, rows, where, op, value, otherField, formula } = condition;
  if (partsOf(condition)) return partsOf(condition).every(isFinished);
  if (!op) return !isBlank(formula);
  const hasOperand = !takesOperand(op) || Boolean(otherField) || (value ?? '') !== '';
  return Boolean(field || rows) && hasOperand && (!where || isFinished(where));
};

/** The likeliest test of a question or a repeat, given as its node. Only a yes/no has a likeliest value. */
export const firstComparisonOn = (form, node) => {
  if (!node) return { op: 'answered' };
  if (node.isRepeat) return { rows: node.key, op: 'any' };
  const type = answerTypeOf(form, node.field);
  return { field: node.key, op: OPS_FOR_TYPE[type][0], ...(type === 'yesno' && { value: true }) };
};

/** A test under another op, keeping what it compares with where that still makes sense. */
export const withOp = ({ value, otherField, ...subject }, op) => {
  if (!takesOperand(op)) return { ...subject, op };
  return otherField && comparesFields(op)
    ? { ...subject, op, otherField }
    : { ...subject, op, value };
};
