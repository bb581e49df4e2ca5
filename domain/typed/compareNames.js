const collator = new Intl.Collator('en', { numeric: true });

/** Dictionary order: "école" stands among the E's, and "Round 2" before "Round 10". */
export const compareNames = (one, other) => collator.compare(one ?? '', other ?? '');

/** A copy of `items` in dictionary order of their `name`, or of what `nameOf` gives. */
export const sortedByName = (items, nameOf = ({ name }) => name) =>
  [...items].sort((one, other) => compareNames(nameOf(one), nameOf(other)));
