import { randomUUID } from 'node:crypto';
import { conflict } from '../errors.js';
import { compiledOnce } from './compiled.js';

// Both databases limit a statement's parameters: SQLite to 32,766 and PostgreSQL to 65,535.
const ROWS_PER_STATEMENT = 1000;
// Fewer, because each number of rows is a statement to keep.
const ROWS_PER_KEPT_STATEMENT = 100;

export const now = () => new Date().toISOString();

/** Splits rows into runs that each fit in one statement. */
export const inChunks = (rows, size = ROWS_PER_STATEMENT) =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );

/** The different values that rows have in a column. */
export const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

/** `compiledOnce` for `build(db, list)`, which then takes a list of any length, none included. */
export const compiledForLists = (build) => {
  const run = compiledOnce(build);
  return async (db, list) => {
    const rows = [];
    for (const chunk of inChunks(list, ROWS_PER_KEPT_STATEMENT))
      rows.push(...(await run(db, chunk)));
    return rows;
  };
};

const lookups = {};

export const findRow = async (db, table, id) => {
  lookups[table] ??= compiledOnce((from, key) =>
    from.selectFrom(table).selectAll().where('id', '=', key),
  );
  return (await lookups[table](db, id))[0];
};

/** Makes `insert(trx, rows)`, which stores in order those whose `key` columns are new, and gives them. */
export const insertingNew = (table, key) => {
  const insert = compiledForLists((trx, rows) =>
    trx
      .insertInto(table)
      .values(rows)
      .onConflict((clash) => clash.columns(key).doNothing())
      .returning(key),
  );
  const keyOf = (row) => key.map((column) => row[column]).join(' ');
  return async (trx, rows) => {
    const stored = new Set((await insert(trx, rows)).map(keyOf));
    // Of two copies in one call, the first was stored.
    return rows.filter((row) => stored.delete(keyOf(row)));
  };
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
