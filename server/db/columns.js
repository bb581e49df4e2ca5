// Column builders for migrations. Ids, dates, ISO timestamps and JSON are all stored as text.

export const primary = (column) => column.primaryKey().notNull();

export const required = (column) => column.notNull();

/** A required reference to the id of a row in `table`, which takes this row with it when deleted. */
export const belongsTo = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** A required reference that keeps the row in `table` from being deleted. */
export const refersTo = (table) => (column) => column.notNull().references(`${table}.id`);

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
