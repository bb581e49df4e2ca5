import { findRow, inChunks, updateRow } from '../db/rows.js';

// Rows of the registers' tables, with their JSON columns read and written.

const converting = (convert, columns) => (row) => {
  const converted = { ...row };
  for (const name of columns) if (row[name] !== undefined) converted[name] = convert(row[name]);
  return converted;
};

const bothWays = (...columns) =>
  [JSON.parse, JSON.stringify].map((way) => converting(way, columns));

export const [registerFrom, registerRow] = bothWays('properties', 'personal', 'areas');
export const [entryFrom, entryRow] = bothWays('properties', 'visits', 'flags');
export const [changeFrom, changeRow] = bothWays('values', 'unseen');

/** The states of the entries that a register holds. */
export const HELD = ['active', 'archived'];

export const findRegister = async (db, id) => registerFrom(await findRow(db, 'registers', id));

export const findRegistersOf = async (db, projectId) => {
  const query = db.selectFrom('registers').selectAll().where('projectId', '=', projectId);
  return (await query.orderBy('createdAt').orderBy('id').execute()).map(registerFrom);
};

export const updateRegister = (trx, id, changes) =>
  updateRow(trx, 'registers', id, registerRow(changes));

export const entriesIn = (db, registerId) =>
  db.selectFrom('registerEntries').where('registerId', '=', registerId);

/** The rows that `query` finds with any of these values in a column. There may be any number. */
export const selectAmong = async (query, column, values) => {
  const rows = [];
  for (const chunk of inChunks(values)) rows.push(await query.where(column, 'in', chunk).execute());
  return rows.flat();
};

/** Some entries of a register, in any state, as a map by id. */
export const findEntries = async (db, registerId, ids) => {
  const rows = await selectAmong(entriesIn(db, registerId).selectAll(), 'id', ids);
  return new Map(rows.map((row) => [row.id, entryFrom(row)]));
};

/** As `findEntries`, but a merged entry's id gives the entry that took its place. */
export const findPresentEntries = async (db, registerId, ids) => {
  const found = [...(await findEntries(db, registerId, ids))];
  const keptIds = found.flatMap(([, { mergedInto }]) => mergedInto ?? []);
  const kept = await findEntries(db, registerId, keptIds);
  return new Map(found.map(([id, entry]) => [id, kept.get(entry.mergedInto) ?? entry]));
};

/** The changes of each of these entries in the order of their arrival, as a map by its id. */
export const findChanges = async (db, registerId, ids) => {
  const query = db.selectFrom('entryChanges').selectAll().where('registerId', '=', registerId);
  const rows = (await selectAmong(query, 'entryId', ids)).sort((one, other) => one.seq - other.seq);
  const changes = new Map(ids.map((id) => [id, []]));
  for (const row of rows) changes.get(row.entryId).push(changeFrom(row));
  return changes;
};

export const countEntries = async (db, registerId, states) => {
  const query = entriesIn(db, registerId).where('state', 'in', states);
  return (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
};
