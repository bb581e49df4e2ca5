// A data link is read with no sign-in, so it serves only the columns that its maker named.

// Enough to join the tables, to leave out rejected records, and to draw a trend.
const ALWAYS_SERVED = ['id', 'status', 'capturedAt', 'submissionId', 'rowId', 'parentId'];
// Imported forms mark nothing as personal, so what could name or find someone starts unticked.
const TELLING_TYPES = ['text', 'gps', 'photo'];

/** The properties of a record that a link may be asked for, beside its answers. */
export const LINK_PROPERTIES = ['submittedByName', 'formVersion', 'syncedAt', 'openSeconds'];

/** The name under which a column is chosen: its question's key or `meta/PROPERTY`, if it can be. */
export const linkKeyOf = ({ key, property }) =>
  LINK_PROPERTIES.includes(property) ? `meta/${property}` : key;

/** The first column of each question or property that a link to this table could serve. */
export const linkChoicesOf = ({ columns }) =>
  columns.filter((column) => linkKeyOf(column) && !column.part && !column.option);

export const startsTicked = ({ key, type, isPersonal }) =>
  Boolean(key) && !isPersonal && !TELLING_TYPES.includes(type);

/** Makes the test of whether a link with these keys serves a column. A personal one is never served. */
export const servedBy = (keys) => {
  const chosen = new Set(keys);
  return (column) =>
    ALWAYS_SERVED.includes(column.property) ||
    (!column.isPersonal && chosen.has(linkKeyOf(column)));
};

/** The tables that a link serves: the one that it was made on, then those with a chosen question. */
export const tablesServed = (tables, { keys, filters }) => {
  const isServed = servedBy(keys);
  const isOwn = ({ key }) => key === filters.repeat;
  const hasChosen = ({ columns }) => columns.some((column) => column.key && isServed(column));
  return [...tables.filter(isOwn), ...tables.filter((table) => !isOwn(table) && hasChosen(table))];
};
