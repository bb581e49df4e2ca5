/** The conditions directly inside a group or a `not`; undefined for a comparison or a formula. */
export const partsOf = (condition) =>
  condition.all ?? condition.any ?? (condition.not ? [condition.not] : undefined);

/** Every comparison and formula in a condition, at any depth, also inside a test of rows. */
export const comparisonsIn = (condition) =>
  partsOf(condition)?.flatMap(comparisonsIn) ?? [
    condition,
    ...(condition.where ? comparisonsIn(condition.where) : []),
  ];

/** How many groups, `not`s and tests of rows stand around the deepest comparison. */
export const depthOf = (condition) => {
  const parts = condition.where ? [condition.where] : partsOf(condition);
  return parts?.reduce((deepest, part) => Math.max(deepest, depthOf(part) + 1), 1) ?? 0;
};

/** A condition of the same shape, with each comparison replaced by `change(comparison)`. */
export const mapComparisons = (condition, change) => {
  const inside = (part) => mapComparisons(part, change);
  if (condition.all) return { all: condition.all.map(inside) };
  if (condition.any) return { any: condition.any.map(inside) };
  if (condition.not) return { not: inside(condition.not) };
  return change(condition.where ? { ...condition, where: inside(condition.where) } : condition);
};

/** The conditions of a field or a section, each as `[part of the settings, condition]`. */
export const conditionsOf = (entry) =>
  [
    ...['showIf', 'requiredIf', 'readOnlyIf'].map((part) => [part, entry[part]]),
    ...(Array.isArray(entry.checks) ? entry.checks : []).map((check) => ['checks', check?.rule]),
  ].filter(([, condition]) => condition);
