/** The list with the entry at `index` replaced or, given undefined, taken out. */
export const replacedAt = (list, index, entry) =>
  list.flatMap((old, at) => (at === index ? (entry ?? []) : old));
