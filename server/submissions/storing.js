import { distinct, findRow, findRows, inChunks, insertNewRows, now } from '../db/rows.js';
import { conflict } from '../errors.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { applyNewRecords } from '../registers/records.js';
import { findUploaders } from '../uploads/queries.js';
import { areSameAnswers } from './answers.js';
import { isWrongClock } from './clock.js';
import { avoidRemovedKeys } from './deleting.js';
import { eraseLateCopy } from './erasing.js';
import { readAnswerChanges } from './history.js';
import { claimPhotos, unownedPhotosError } from './photos.js';

const SAME_IN_A_REPEAT = ['submittedBy', 'formId', 'formVersion', 'capturedMs'];

const idTaken = () => ({ error: conflict('id_taken', 'A different submission has this id') });

const rowsOf = (records) => records.map(({ row }) => row);

/** Fills in the columns that depend on the time of receipt, the project and the task. */
const completeRows = async (trx, rows) => {
  const projectIds = distinct(rows, 'projectId');
  const projects = await findRows(trx, 'projects', projectIds, ['startDate', 'timeZone']);
  const tasks = await findRows(trx, 'tasks', distinct(rows, 'taskId').filter(Boolean), [
    'projectId',
  ]);
  const syncedAt = now();
  for (const row of rows) {
    const project = projects.get(row.projectId);
    row.syncedAt = syncedAt;
    row.clockFlagged = isWrongClock(row.capturedMs, Date.parse(syncedAt), project);
    // A task may be deleted while its record waits on a phone, so a wrong one costs only the link.
    if (tasks.get(row.taskId)?.projectId !== project.id) row.taskId = null;
  }
};

/** The outcome for an id that is already stored. A late copy is a repeat even after an edit. */
const compareWithStored = async (trx, { row, version }) => {
  const stored = await findRow(trx, 'submissions', row.id);
  const earlier = (await readAnswerChanges(trx, stored)).map(({ before }) => before);
  // Between two copies, their task may have been made or deleted.
  const namesOtherTask = stored.taskId && row.taskId && stored.taskId !== row.taskId;
  const isRepeat =
    !namesOtherTask &&
    SAME_IN_A_REPEAT.every((column) => stored[column] === row[column]) &&
    [stored.answers, ...earlier].some((answers) => areSameAnswers(version, answers, row.answers));
  if (isRepeat) return { status: 200, row: stored };
  return idTaken();
};

const storeUnremoved = async (trx, records) => {
  const uploaders = await findUploaders(
    trx,
    records.flatMap(({ photos }) => photos),
  );
  const errors = records.map(({ row, photos }) =>
    unownedPhotosError(photos, row.submittedBy, uploaders),
  );
  const accepted = records.filter((_, index) => !errors[index]);
  await completeRows(trx, rowsOf(accepted));
  await avoidRemovedKeys(trx, rowsOf(accepted));
  const inserted = new Set(await insertNewRows(trx, 'submissions', ['id'], rowsOf(accepted)));
  const arrived = accepted.filter(({ row }) => inserted.has(row));
  await claimPhotos(trx, arrived);
  await applyNewRecords(trx, arrived);
  for (const rows of inChunks([...inserted])) await notifyOfSubmissions(trx, rows);

  const outcomes = [];
  for (const [index, { row }] of records.entries()) {
    if (errors[index]) outcomes.push({ error: errors[index] });
    else if (inserted.has(row)) outcomes.push({ status: 201, row });
    else outcomes.push(await compareWithStored(trx, records[index]));
  }
  return outcomes;
};

const findRemoved = async (trx, ids) => {
  const removed = new Map();
  for (const chunk of inChunks(ids)) {
    const from = (table) =>
      trx.selectFrom(table).select(['id', 'submittedBy']).where('id', 'in', chunk);
    const rows = await from('deletedSubmissions').unionAll(from('erasedSubmissions')).execute();
    for (const { id, submittedBy } of rows) removed.set(id, submittedBy);
  }
  return removed;
};

/**
 * Stores checked records in order. Gives `{ status, row }` for each, or `{ error }` if refused. A late
 * copy of a deleted or erased record is answered as a repeat, so that its device lets go of it.
 */
export const storeRecords = async (trx, records) => {
  const authors = await findRemoved(trx, distinct(rowsOf(records), 'id'));
  const stored = await storeUnremoved(
    trx,
    records.filter(({ row }) => !authors.has(row.id)),
  );
  const outcomes = [];
  for (const { row, photos } of records) {
    if (!authors.has(row.id)) outcomes.push(stored.shift());
    else if (authors.get(row.id) !== row.submittedBy) outcomes.push(idTaken());
    else {
      await eraseLateCopy(trx, row, photos);
      outcomes.push({ status: 200, row });
    }
  }
  return outcomes;
};
