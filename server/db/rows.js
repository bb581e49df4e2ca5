import { randomUUID } from 'node:crypto';
import { conflict } from '../errors.js';

// Both databases limit a statement's parameters: SQLite to 32,766 and PostgreSQL to 65,535.
const VALUES_PER_LIST = 1000;
const ROWS_PER_INSERT = 100;

export const now = () => new Date().toISOString();

/** Splits a list into chunks that each fit in one statement. */
export const inChunks = (rows, size = VALUES_PER_LIST) =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );

/** The different values that rows have in a column. */
export const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

export const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/** The rows that have these ids, as a map by id. There may be any number of ids, or none. */
export const findRows = async (db, table, ids, columns) => {
  const found = new Map();
  for (const chunk of inChunks(ids)) {
    const query = db.selectFrom(table).select(['id', ...columns]);
    for (const row of await query.where('id', 'in', chunk).execute()) found.set(row.id, row);
  }
  return found;
};

/** Inserts any number of rows, none included. */
export const insertRows = async (trx, table, rows) => {
  for (const chunk of inChunks(rows, ROWS_PER_INSERT)) {
    await trx.insertInto(table).values(chunk).execute();
  }
};

/** Inserts, in order, the rows whose `key` columns are not stored yet, and gives those rows. */
export const insertNewRows = async (trx, table, key, rows) => {
  const keyOf = (row) => key.map((column) => row[column]).join(' ');
  const inserted = new Set();
  for (const chunk of inChunks(rows, ROWS_PER_INSERT)) {
    const insert = trx
      .insertInto(table)
      .values(chunk)
      .onConflict((clash) => clash.columns(key).doNothing());
    for (const row of await insert.returning(key).execute()) inserted.add(keyOf(row));
  }
  // Of two copies in one call, only the first was inserted.
  return rows.filter((row) => inserted.delete(keyOf(row)));
};

/** Inserts rows, or updates those whose `key` columns are already stored, but never their id. */
export const upsertRows = async (trx, table, key, rows) => {
  for (const chunk of inChunks(rows, ROWS_PER_INSERT)) {
    const columns = Object.keys(chunk[0]).filter((name) => name !== 'id' && !key.includes(name));
    const incoming = (eb) =>
      Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
    await trx
      .insertInto(table)
      .values(chunk)
      .onConflict((clash) => clash.columns(key).doUpdateSet(incoming))
      .execute();
  }
};

/** Sets those of the changes that are not undefined. */
export const updateRow = async (trx, table, id, changes) => {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await trx.updateTable(table).set(changes).where('id', '=', id).execute();
};

/**
 * Inserts a row whose id the client may have chosen, and gives `{ id, created }`. An id that is
 * already stored is a repeat if the `sameIn` columns agree, and a conflict if not.
 */
export const insertOnce = async (trx, table, { id = randomUUID(), ...values }, sameIn) => {
  const stored = await findRow(trx, table, id);
  if (!stored) await insertRows(trx, table, [{ id, ...values }]);
  else if (sameIn.some((column) => stored[column] !== values[column])) {
    throw conflict('id_taken', 'Another record has this id');
  }
  return { id, created: !stored };
};
