import { RESTORE_DAYS } from '../../domain/limits.js';
import { isPostgres } from '../db/dialect.js';
import { readPage } from '../db/paging.js';
import { findRow, insertRows, now } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { isWrongClock } from './clock.js';
import { describeSubmission, nameOf } from './describe.js';
import { followChanges } from './followers.js';
import { addEvents, logRecordActivity } from './history.js';
import { findUploadIds } from './photos.js';

export const RESTORE_MS = RESTORE_DAYS * 86_400_000;

const LATEST_FIRST = { by: { deletedAt: 'string', id: 'string' }, direction: 'desc' };

const highestKeyIn = (table) => (eb) =>
  eb
    .selectFrom(table)
    .select((inner) => inner.fn.max('seq').as('seq'))
    .as(table);

/**
 * Numbers new rows of `submissions` where SQLite would reuse the `seq` of a removed one. An export
 * under way still holds that key, and would read a stranger's record by it.
 */
export const avoidRemovedKeys = async (trx, rows) => {
  if (isPostgres(trx)) return;
  const tables = ['submissions', 'deletedSubmissions', 'erasedSubmissions'];
  const keys = await trx.selectNoFrom(tables.map(highestKeyIn)).executeTakeFirst();
  const highest = Math.max(...Object.values(keys));
  if (highest <= keys.submissions) return;
  for (const [at, row] of rows.entries()) row.seq = highest + 1 + at;
};

/** Moves a row of `submissions` to `deletedSubmissions`, out of every list, figure and export. */
export const setAside = async (trx, userId, row) => {
  const { id, seq, projectId, formId, submittedBy } = row;
  const uploadIds = await findUploadIds(trx, id);
  await insertRows(trx, 'deletedSubmissions', [
    {
      ...{ id, seq, projectId, formId, submittedBy, deletedBy: userId, deletedAt: now() },
      uploadIds: JSON.stringify(uploadIds),
      content: JSON.stringify(row),
    },
  ]);
  await trx.deleteFrom('submissions').where('id', '=', id).execute();
  // Upkeep clears old photos that no record holds. These must last as long as a restore may come.
  if (uploadIds.length > 0)
    await trx
      .updateTable('uploads')
      .set({ uploadedAt: now() })
      .where('id', 'in', uploadIds)
      .execute();
  await followChanges(trx, userId, [{ before: row }]);
};

/** Deletes a record, unless that is done already. */
export const deleteSubmission = async (trx, userId, id, reason) => {
  const row = await findRow(trx, 'submissions', id);
  if (!row) return;
  await setAside(trx, userId, row);
  await addEvents(trx, [row], { action: 'deleted', userId, reason });
  await logRecordActivity(trx, [row], { action: 'deleted', userId, reason });
};

/** Brings a deleted record back as it was, unless that is done already. */
export const restoreSubmission = async (trx, userId, id) => {
  if (await findRow(trx, 'erasedSubmissions', id))
    throw new ApiError(404, 'erased', 'This record has been erased, and cannot be restored');
  const deleted = await findRow(trx, 'deletedSubmissions', id);
  if (!deleted) return;

  // It keeps its `seq`, which says which of two records of one moment is the later.
  const row = JSON.parse(deleted.content);
  // The project may have another start by now.
  const project = await findRow(trx, 'projects', row.projectId);
  row.clockFlagged = isWrongClock(row.capturedMs, Date.parse(row.syncedAt), project);
  const claims = JSON.parse(deleted.uploadIds).map((uploadId) => ({ uploadId, submissionId: id }));
  await insertRows(trx, 'submissions', [row]);
  await insertRows(trx, 'submissionPhotos', claims);
  await trx.deleteFrom('deletedSubmissions').where('id', '=', id).execute();
  await addEvents(trx, [row], { action: 'restored', userId });
  await logRecordActivity(trx, [row], { action: 'restored', userId });
  await followChanges(trx, userId, [{ after: await findRow(trx, 'submissions', id) }]);
};

/** One page of a form's deleted records, the latest deleted first. */
export const listDeleted = async (db, formId, { cursor, limit = 250 }) => {
  const query = db
    .selectFrom('deletedSubmissions')
    .select(['id', 'content', 'deletedBy', 'deletedAt'])
    .select((eb) => [
      nameOf(eb, 'deletedBy').as('deletedByName'),
      nameOf(eb, 'submittedBy').as('submittedByName'),
    ])
    .where('formId', '=', formId);
  const { items, next } = await readPage(query, { cursor, limit }, LATEST_FIRST);
  const describe = ({ content, ...deletion }) => ({
    ...describeSubmission(JSON.parse(content)),
    ...deletion,
    erasesAt: new Date(Date.parse(deletion.deletedAt) + RESTORE_MS).toISOString(),
  });
  return { items: items.map(describe), next };
};
