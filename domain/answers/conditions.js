import { specialValueOf } from './values.js';

/**
 * Conditions read a scope, `{ values, byKey }`: the answers that are shown and of the right type,
 * and the form's questions, both by key.
 */
const isSpecial = (key, { values, byKey }) =>
  specialValueOf(byKey.get(key).field, values.get(key)) !== undefined;

const isSame = (left, right) =>
  Array.isArray(left) && Array.isArray(right)
    ? left.length === right.length && left.every((option) => right.includes(option))
    : left === right;

const ORDERINGS = new Map([
  ['lt', (left, right) => left < right],
  ['lte', (left, right) => left <= right],
  ['gt', (left, right) => left > right],
  ['gte', (left, right) => left >= right],
]);

const compares = ({ field, op, value, otherField }, scope) => {
  const left = scope.values.get(field);
  if (left === undefined) return false;
  if (op === 'answered') return true;

  const right = otherField ? scope.values.get(otherField) : value;
  if (right === undefined) return false;
  if (op === 'eq') return isSame(left, right);
  if (op === 'ne') return !isSame(left, right);
  if (op === 'has') return Array.isArray(left) && left.includes(right);

  // A code such as 99 for "Don't know" is neither more nor less than anything.
  if (isSpecial(field, scope) || (otherField && isSpecial(otherField, scope))) return false;
  return typeof left === typeof right && ORDERINGS.has(op) && ORDERINGS.get(op)(left, right);
};

/** Whether a condition is true. Every comparison is false on an unanswered or hidden field. */
export const holds = (condition, scope) => {
  if (condition.all) return condition.all.every((part) => holds(part, scope));
  if (condition.any) return condition.any.some((part) => holds(part, scope));
  if (condition.not) return !holds(condition.not, scope);
  return compares(condition, scope);
};

const lacksOtherField = (condition, scope) => {
  const { all, any, not, otherField } = condition;
  if (not) return lacksOtherField(not, scope);
  if (all ?? any) return (all ?? any).some((part) => lacksOtherField(part, scope));
  return Boolean(otherField) && (!scope.values.has(otherField) || isSpecial(otherField, scope));
};

/** The first of an answered field's checks that fails. One with nothing to compare is skipped. */
export const failedCheck = ({ key, checks }, scope) =>
  checks?.length && !isSpecial(key, scope)
    ? checks.find(({ rule }) => !lacksOtherField(rule, scope) && !holds(rule, scope))
    : undefined;
