import { conflict, requireRevision } from '../errors.js';
import { upsertRows } from './rows.js';

// A document is all of a project's rows in one table, read and saved whole under one revision.

/** Room for the largest log frame, even when JSON spells each character in six bytes. */
export const MAX_DOCUMENT_BYTES = 25_000_000;

/** Read this before the rows: a save in between then makes the copy stale, which is the safe side. */
export const readRevision = async (db, table, projectId) => {
  const row = await db
    .selectFrom('documentRevisions')
    .select('revision')
    .where((eb) => eb.and({ projectId, document: table }))
    .executeTakeFirst();
  return row?.revision ?? 0;
};

/** Moves to the next revision, and refuses a save that did not start from the stored one. */
export const advanceRevision = async (trx, table, projectId, given) => {
  requireRevision(given, await readRevision(trx, table, projectId));
  const row = { projectId, document: table, revision: given + 1 };
  await upsertRows(trx, 'documentRevisions', ['projectId', 'document'], [row]);
};

/** The document's records, in the order in which they were saved. */
export const readRecords = async (db, table, projectId) => {
  const rows = await db
    .selectFrom(table)
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('position')
    .execute();
  return rows.map(({ position, ...record }) => record);
};

/** Makes these the project's records. Those that stay are updated in place, and keep their links. */
export const replaceRecords = async (trx, table, projectId, records) => {
  const ids = records.map(({ id }) => id);
  const ofAnotherProject =
    ids.length > 0 &&
    (await trx
      .selectFrom(table)
      .select('id')
      .where('id', 'in', ids)
      .where('projectId', '<>', projectId)
      .executeTakeFirst());
  if (ofAnotherProject) throw conflict('id_taken', 'Another record has this id');

  await trx
    .deleteFrom(table)
    .where('projectId', '=', projectId)
    .$if(ids.length > 0, (all) => all.where('id', 'not in', ids))
    .execute();
  const rows = records.map((record, position) => ({ ...record, projectId, position }));
  await upsertRows(trx, table, ['id'], rows);
};
