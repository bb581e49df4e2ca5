import { randomUUID } from 'node:crypto';
import { conflict } from '../errors.js';
import { isPostgres } from './dialect.js';

// Both databases limit a statement's parameters: SQLite to 32,766 and PostgreSQL to 65,535.
const ROWS_PER_STATEMENT = 1000;

export const now = () => new Date().toISOString();

/** Splits rows into runs that each fit in one statement. */
export const inChunks = (rows, size = ROWS_PER_STATEMENT) =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );

const lookups = new Map();

/** Every request does this, so its SQL is written once for each table and dialect. */
export const findRow = async (db, table, id) => {
  const key = `${table} ${isPostgres(db)}`;
  if (!lookups.has(key))
    lookups.set(key, db.selectFrom(table).selectAll().where('id', '=', '').compile());
  return (await db.executeQuery({ ...lookups.get(key), parameters: [id] })).rows[0];
};

/** Inserts any number of rows, none included. */
export const insertRows = async (trx, table, rows) => {
  for (const chunk of inChunks(rows)) await trx.insertInto(table).values(chunk).execute();
};

/** Inserts rows, or updates those whose `key` columns are already stored, but never their id. */
export const upsertRows = async (trx, table, key, rows) => {
  for (const chunk of inChunks(rows)) {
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
