/** The list with the entry at `index` replaced or, given undefined, taken out. */
export const replacedAt = (list, index, entry) =>
  list.map((old, at) => (at === index ? entry : old)).filter((kept) => kept !== undefined);
