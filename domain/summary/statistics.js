/** Numbers in rising order, as the functions here take them. */
export const inOrder = (numbers) => Float64Array.from(numbers).sort();

/** The middle number, or the mean of the middle two. It is null where there are none. */
export const medianOf = (sorted) => {
  const middle = (sorted.length - 1) / 2;
  return sorted.length > 0 ? sorted[Math.floor(middle)] / 2 + sorted[Math.ceil(middle)] / 2 : null;
};

/** The number that this share of the others lie below. Between two, it is the one nearer the middle. */
export const quantileOf = (sorted, share) =>
  sorted[(share > 0.5 ? Math.floor : Math.ceil)((sorted.length - 1) * share)];

/** Adds to the count that a Map holds under a key. */
export const addCount = (counts, key, count = 1) => counts.set(key, (counts.get(key) ?? 0) + count);

export const sumOf = (items, numberOf) =>
  items.reduce((sum, item) => sum + (numberOf(item) ?? 0), 0);
