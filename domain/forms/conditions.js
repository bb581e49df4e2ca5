/** The conditions directly inside a group or a `not`; undefined for a comparison or a formula. */
export const partsOf = (condition) =>
  condition.all ?? condition.any ?? (condition.not ? [condition.not] : undefined);

/** Every comparison and formula in a condition, at any depth, also inside a test of rows. */
export const comparisonsIn = (condition) =>
  partsOf(condition)?.flatMap(comparisonsIn) ?? [
    condition,
    ...(condition.where ? comparisonsIn(condition.where) : []),
  ];

/** The conditions of a field or a section, each as `[part of the settings, condition]`. */
export const conditionsOf = (entry) =>
  [
    ...['showIf', 'requiredIf', 'readOnlyIf'].map((part) => [part, entry[part]]),
    ...(Array.isArray(entry.checks) ? entry.checks : []).map((check) => ['checks', check?.rule]),
  ].filter(([, condition]) => condition);
