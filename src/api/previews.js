/** Makes a read's `preview` that takes all changes by the named `writes` in one call. */
export const allChanges = (writes, preview) => Object.assign(preview, { writes });

/**
 * Makes a read's `preview` from one function per write name, each of the form
 * `(data, change, readArg) => data`. The server's copy may already hold a change, so applying one
 * twice must do no harm.
 */
export const eachChange = (byWrite) =>
  allChanges(Object.keys(byWrite), (data, changes, readArg) =>
    changes.reduce(
      (shown, { write, change }) =>
        byWrite[write] ? byWrite[write](shown, change, readArg) : shown,
      data,
    ),
  );

/** The list with the row of the same id changed, if it has one. */
export const withChange = (list, row) =>
  list.map((other) => (other.id === row.id ? { ...other, ...row } : other));

/** The list with the row changed, or added at its end. */
export const withRow = (list, row) =>
  list.some(({ id }) => id === row.id) ? withChange(list, row) : [...list, row];

export const withoutRow = (list, id) => list.filter((row) => row.id !== id);
