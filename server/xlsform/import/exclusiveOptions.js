import { allOf, anyOf, assume, leavesOf, not, requirementsOf, TESTS } from '../expression/logic.js';

const MAX_CANDIDATES = 100;

/**
 * Recognises "none excludes the others", however it is written, by asking which options a
 * constraint refuses in any company. Gives those, and the constraint without that rule.
 */
export const splitExclusive = (constraint, { key }) => {
  const has = (value) => ({ field: key, op: 'has', value });
  const isOwnChoice = (leaf) => leaf.field === key && leaf.op === 'has';
  const sizesIn = (condition) =>
    leavesOf(condition).flatMap(({ size }) => (size?.field === key ? [size.value] : []));
  const given = (condition, size, isChosen) =>
    assume(condition, (leaf) => {
      if (size && leaf.size?.field === key) return TESTS[leaf.size.op](size, leaf.size.value);
      return isOwnChoice(leaf) ? isChosen(leaf.value) : undefined;
    });

  const exclusiveIn = (requirement) => {
    const limits = new Set(sizesIn(requirement).map(Math.floor));
    const named = new Set(
      leavesOf(requirement)
        .filter(isOwnChoice)
        .map(({ value }) => value),
    );
    if (limits.size === 0 || limits.size * named.size > MAX_CANDIDATES) return [];
    // The outcome can change only at a size that the constraint names.
    const sizes = [2, ...[...limits].flatMap((size) => [size, size + 1])].filter(
      (size) => size > 1,
    );
    return [...named].filter((option) =>
      sizes.every(
        (size) => given(requirement, size, (one) => one === option || undefined) === false,
      ),
    );
  };

  const requirements = requirementsOf(constraint);
  const exclusive = [...new Set(requirements.flatMap(exclusiveIn))];
  if (exclusive.length === 0) return { exclusive, ordinary: constraint };

  // An exclusive option is exempt from the bounds, so what was asked of it alone is asked again.
  const rewrite = (requirement) => {
    if (sizesIn(requirement).length === 0) return requirement;
    const without = given(requirement, 0, (one) => (exclusive.includes(one) ? false : undefined));
    const unlessExclusive = (part) =>
      (part.not ?? part).size ? part : anyOf([...exclusive.map(has), part]);
    const alone = (option) =>
      anyOf([not(has(option)), given(requirement, 1, (one) => one === option)]);
    return allOf([...requirementsOf(without).map(unlessExclusive), ...exclusive.map(alone)]);
  };
  return { exclusive, ordinary: allOf(requirements.map(rewrite)) };
};
