import { rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { findRow, findRows, insertRows, updateRow } from '../db/rows.js';
import { announce } from '../db/transactions.js';
import { repeatWhileServing } from '../upkeep/repeat.js';
import { photoPath } from '../uploads/photoFolder.js';
import { idOfUpload } from '../uploads/queries.js';
import { RESTORE_MS, setAside } from './deleting.js';
import { eraseCopies } from './followers.js';
import { logRecordActivity } from './history.js';

// Erasing has two steps. A write removes a record's rows, and notes the photos that went with them.
// `clearErased` then removes their files and the database's freed pages. If that is cut short, the
// note remains, and upkeep does it again.

const UPKEEP_MS = 3_600_000;

/** Deletes those of these uploads that no other record holds, be it a deleted one. Gives their ids. */
const deleteUploads = async (trx, uploadIds, userId) => {
  const deleted = [];
  for (const id of uploadIds) {
    const holders = trx
      .selectFrom('submissionPhotos')
      .select('submissionId')
      .where('uploadId', '=', id)
      .unionAll(
        trx.selectFrom('deletedSubmissions').select('id').where('uploadIds', 'like', `%${id}%`),
      );
    const { numDeletedRows } = await trx
      .deleteFrom('uploads')
      .where((eb) => eb.and({ id, userId }).and(eb.not(eb.exists(holders))))
      .executeTakeFirst();
    if (numDeletedRows > 0) deleted.push(id);
  }
  return deleted;
};

/** Reasons are free text and may name the respondent, so they go wherever they were copied. */
const eraseMentions = async (trx, { id, projectId }) => {
  await trx.deleteFrom('submissionEvents').where('submissionId', '=', id).execute();
  await trx.updateTable('activity').set({ reason: null }).where('submissionId', '=', id).execute();
  await trx
    .deleteFrom('notifications')
    .where((eb) => eb.and({ projectId, count: 1 }))
    .where('content', 'like', `%${id}%`)
    .execute();
  // The key stays, so that a repeat of its request is still not done twice.
  await trx
    .updateTable('rememberedWrites')
    .set({ reply: JSON.stringify({ id }), echoed: null })
    .where('reply', 'like', `%${id}%"history":%`)
    .execute();
};

/** Erases records, deleted or not. Call `clearErased` after the commit. */
export const eraseRecords = async (trx, userId, ids, reason) => {
  const rows = [];
  for (const id of ids) {
    const live = await findRow(trx, 'submissions', id);
    if (live) await setAside(trx, userId, live);
    const deleted = await findRow(trx, 'deletedSubmissions', id);
    if (deleted) {
      const { seq, projectId, formId, submittedBy } = deleted;
      await trx.deleteFrom('deletedSubmissions').where('id', '=', id).execute();
      const uploadIds = JSON.stringify(await deleteUploads(trx, JSON.parse(deleted.uploadIds)));
      await insertRows(trx, 'erasedSubmissions', [
        { id, seq, projectId, formId, submittedBy, uploadIds },
      ]);
      await eraseMentions(trx, deleted);
      rows.push(JSON.parse(deleted.content));
    }
  }
  if (rows.length > 0) await eraseCopies(trx, rows);
  await logRecordActivity(trx, rows, { action: 'erased', userId, reason });
};

/** A device that sends an erased record again has just uploaded its photos again too. */
export const eraseLateCopy = async (trx, { id, submittedBy }, photos) => {
  const erased = await findRow(trx, 'erasedSubmissions', id);
  const sent = erased ? photos.flatMap(({ url }) => idOfUpload(url) ?? []) : [];
  const deleted = await deleteUploads(trx, sent, submittedBy);
  if (deleted.length === 0) return;
  const uploadIds = JSON.stringify([...(JSON.parse(erased.uploadIds) ?? []), ...deleted]);
  await updateRow(trx, 'erasedSubmissions', id, { uploadIds });
  announce(trx, 'uploads:erased', deleted);
};

/** Removes what erased records have left on disk. Gives whether all of it has gone. */
export const clearErased = async ({ db, store, threads, settings }) => {
  const pending = await db
    .selectFrom('erasedSubmissions')
    .select(['id', 'uploadIds'])
    .where('uploadIds', 'is not', null)
    .execute();
  if (pending.length === 0) return true;

  const uploadIds = pending.flatMap((erased) => JSON.parse(erased.uploadIds));
  const sentAgain = await findRows(db, 'uploads', uploadIds, []);
  for (const id of uploadIds) {
    if (!sentAgain.has(id)) await rm(photoPath(settings.photosDir, id), { force: true });
  }
  if (!(await store.betweenWrites(threads.compact))) return false;
  await store.write(async (trx) => {
    const done = trx.updateTable('erasedSubmissions').set({ uploadIds: null });
    for (const erased of pending) await done.where((eb) => eb.and(erased)).execute();
  });
  return true;
};

/** Erases the longest-deleted record if its time is up, and gives whether there was one. */
const eraseOneExpired = async (trx) => {
  const expired = await trx
    .selectFrom('deletedSubmissions')
    .select('id')
    .where('deletedAt', '<', new Date(Date.now() - RESTORE_MS).toISOString())
    .orderBy('deletedAt')
    .limit(1)
    .executeTakeFirst();
  if (expired) await eraseRecords(trx, null, [expired.id]);
  return Boolean(expired);
};

export const eraseRegularly = (app) => {
  app.store.events.on('uploads:erased', (ids) => {
    for (const id of ids) rmSync(photoPath(app.settings.photosDir, id), { force: true });
  });
  repeatWhileServing(app, { name: 'erasing', everyMs: UPKEEP_MS }, async ({ isClosing }) => {
    while (!isClosing() && (await app.store.write(eraseOneExpired)));
    if (!isClosing()) await clearErased(app);
  });
};
