import { allOf, anyOf, assume, codesOf, isOrdering, isSettled, not } from './logic.js';

const fieldsOf = ({ field, otherField }) => (otherField ? [field, otherField] : [field]);
const isExclusion = (part) => part.not?.op === 'eq' && !part.not.otherField;
const idOf = ({ field, value }) => JSON.stringify([field, value]);

/** Uses what some parts of an `all` state outright to shorten the others. */
const applyFacts = (parts) => {
  const given = new Set(parts.filter(({ op }) => op === 'answered').map(({ field }) => field));
  const excluded = new Set(parts.filter(isExclusion).map((part) => idOf(part.not)));
  const decide = (leaf) => {
    if (leaf.op === 'answered' && given.has(leaf.field)) return true;
    return leaf.op === 'eq' && excluded.has(idOf(leaf)) ? false : undefined;
  };
  const shorten = (part) => {
    const shorter = assume(part, decide);
    return isSettled(shorter) ? part : shorter;
  };
  const asInequality = (part) =>
    part.not?.op === 'eq' && fieldsOf(part.not).every((field) => given.has(field))
      ? { ...part.not, op: 'ne' }
      : part;
  return parts
    .map(shorten)
    .flatMap((part) => part.all ?? part)
    .map(asInequality);
};

/** A comparison already needs its fields answered, and an ordering needs them not to be codes. */
const dropImplied = (parts, fieldOf) => {
  const comparisons = parts.filter(({ op }) => op && op !== 'answered');
  const compared = new Set(comparisons.flatMap(fieldsOf));
  const ordered = new Set(comparisons.filter(({ op }) => isOrdering(op)).flatMap(fieldsOf));
  const isNeedless = ({ field, value }) =>
    ordered.has(field) && codesOf(fieldOf(field)).includes(value);
  return parts.filter((part) => {
    if (part.op === 'answered') return !compared.has(part.field);
    return !(isExclusion(part) && isNeedless(part.not)) && !(part.op === 'ne' && isNeedless(part));
  });
};

/**
 * The same condition as a person would build it. XPath needs several parts to say what one of a
 * form's comparisons says: `${q} != '' and ${q} != 'x'` is a single `ne`.
 */
export const tidy = (condition, fieldOf) => {
  const inside = (part) => tidy(part, fieldOf);
  if (condition.any) return anyOf(condition.any.map(inside));
  if (condition.not) return not(inside(condition.not));
  if (!condition.all) return condition;
  const parts = condition.all.map(inside).flatMap((part) => part.all ?? part);
  return allOf(dropImplied(applyFacts(parts), fieldOf));
};
