import { isDeepStrictEqual } from 'node:util';
import { withKeptResults } from '../../domain/engine/index.js';
import { entriesChosenIn } from '../../domain/registers/effects.js';
import { updateRow } from '../db/rows.js';
import { conflict, notYourRecord } from '../errors.js';
import { findPublishedVersion } from '../forms/versions.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { listsChosenIn } from '../registers/namedEntries.js';
import { areSameAnswers, checkAnswers } from './answers.js';
import { followChanges } from './followers.js';
import { addEvents, readAnswerChanges } from './history.js';
import { addedPhotosError, claimPhotos } from './photos.js';
import { requireSubmission } from './reading.js';
import { AWAITING_REVIEW } from './review.js';

/** Checks new answers to the caller's own submission, under the version that it was made on. */
export const checkCorrection = async (db, userId, id, answers) => {
  const stored = await requireSubmission(db, id);
  if (stored.submittedBy !== userId) throw notYourRecord();
  const version = await findPublishedVersion(db, stored.formId, stored.formVersion);
  const earlier = JSON.parse(stored.answers);
  const [chosenBefore, chosen] = [earlier, answers].map((one) => entriesChosenIn(version, one));
  // A record that is now about another register entry must not keep what it read of the first.
  const [given, registers] = isDeepStrictEqual(chosenBefore, chosen)
    ? [withKeptResults(version, earlier, answers)]
    : [answers, await listsChosenIn(db, version, answers, userId)];
  return { version, ...(await checkAnswers(db, version, stored, given, registers)) };
};

/** Whether a checked correction has arrived before, even if it has been rejected or replaced since. */
export const hasArrived = async (trx, id, { version, columns }) => {
  if (!columns?.answers) return false;
  const changes = await readAnswerChanges(trx, await requireSubmission(trx, id));
  return changes.some(
    ({ action, after }) =>
      action === 'corrected' && areSameAnswers(version, after, columns.answers),
  );
};

/** Replaces the answers of a rejected submission, and keeps the earlier ones. */
export const storeCorrection = async (trx, id, correction) => {
  const { columns, photos, error } = correction;
  const before = await requireSubmission(trx, id);
  const userId = before.submittedBy;
  if (before.status !== 'rejected') {
    if (await hasArrived(trx, id, correction)) return;
    throw conflict('not_rejected', 'Only a rejected submission can be corrected');
  }
  const refusal = error ?? (await addedPhotosError(trx, id, photos, userId));
  if (refusal) throw refusal;

  const changes = { ...columns, ...AWAITING_REVIEW, revision: before.revision + 1 };
  const after = { ...before, ...changes };
  await addEvents(trx, [before], { action: 'corrected', userId, answersBefore: before.answers });
  await updateRow(trx, 'submissions', id, changes);
  await claimPhotos(trx, [{ row: before, photos }]);
  await followChanges(trx, userId, [{ before, after }]);
  await notifyOfSubmissions(trx, [after]);
};
