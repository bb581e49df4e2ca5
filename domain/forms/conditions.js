/** The conditions directly inside a group or a `not`; undefined for a comparison. */
export const partsOf = (condition) =>
  condition.all ?? condition.any ?? (condition.not ? [condition.not] : undefined);

/** Every comparison in a condition, at any depth. */
export const comparisonsIn = (condition) =>
  partsOf(condition)?.flatMap(comparisonsIn) ?? [condition];

/** How many groups and `not`s stand around the deepest comparison. */
export const depthOf = (condition) =>
  partsOf(condition)?.reduce((deepest, part) => Math.max(deepest, depthOf(part) + 1), 1) ?? 0;

/** A condition of the same shape, with each comparison replaced by `change(comparison)`. */
export const mapComparisons = (condition, change) => {
  const inside = (part) => mapComparisons(part, change);
  if (condition.all) return { all: condition.all.map(inside) };
  if (condition.any) return { any: condition.any.map(inside) };
  if (condition.not) return { not: inside(condition.not) };
  return change(condition);
};
