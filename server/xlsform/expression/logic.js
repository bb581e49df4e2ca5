import { comparisonsIn } from '../../../domain/forms/conditions.js';

/**
 * While an expression is translated, a condition may also be plain `true` or `false`, and may hold
 * gaps: `{ gap: { code, params } }` stands for a part that forms cannot say, and gives the cause.
 */
export const gap = (code, params = {}) => ({ gap: { code, params } });

/** Whether a condition has come down to plain true or false. */
export const isSettled = (condition) => typeof condition === 'boolean';

const groupOf = (kind, neutral) => (conditions) => {
  if (conditions.includes(!neutral)) return !neutral;
  const parts = conditions.filter((part) => part !== neutral).flatMap((part) => part[kind] ?? part);
  return parts.length > 1 ? { [kind]: parts } : (parts[0] ?? neutral);
};

export const allOf = groupOf('all', true);
export const anyOf = groupOf('any', false);

/** The opposite of a condition. */
export const not = (condition) =>
  isSettled(condition) ? !condition : (condition.not ?? { not: condition });

/** The comparison that asks whether a field has an answer. */
export const answered = (field) => ({ field, op: 'answered' });

/** The conditions that must each hold for this one to hold. */
export const requirementsOf = (condition) =>
  condition === true ? [] : (condition.all ?? [condition]);

/** Every comparison and gap in a condition. */
export const leavesOf = (condition) => (isSettled(condition) ? [] : comparisonsIn(condition));

/**
 * What is left of a condition once some of it is known. `decide(leaf, isPositive)` gives a leaf's
 * replacement, or undefined to keep it; `isPositive` is false under an odd number of `not`s.
 */
export const assume = (condition, decide, isPositive = true) => {
  if (isSettled(condition)) return condition;
  const inside = (part) => assume(part, decide, isPositive);
  if (condition.all) return allOf(condition.all.map(inside));
  if (condition.any) return anyOf(condition.any.map(inside));
  if (condition.not) return not(assume(condition.not, decide, !isPositive));
  return decide(condition, isPositive) ?? condition;
};

/**
 * Closes every gap in the way that lets most through, so that the result holds whenever the
 * original did. `cause` says why the first gap was there.
 */
export const closeGaps = (condition) => ({
  condition: assume(condition, (leaf, isPositive) => (leaf.gap ? isPositive : undefined)),
  cause: leavesOf(condition).find((leaf) => leaf.gap)?.gap,
});

/** Each op as a test of two plain values. */
export const TESTS = {
  eq: (left, right) => left === right,
  ne: (left, right) => left !== right,
  lt: (left, right) => left < right,
  lte: (left, right) => left <= right,
  gt: (left, right) => left > right,
  gte: (left, right) => left >= right,
};

/** Whether an op asks which of two values is the greater. */
export const isOrdering = (op) => op in TESTS && op !== 'eq' && op !== 'ne';

/** The numbers that a field treats as codes. */
export const codesOf = ({ type, specialValues }) =>
  type === 'number' ? (specialValues ?? []).map(({ value }) => value) : [];
