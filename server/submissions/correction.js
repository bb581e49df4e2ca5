import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { conflict, notYourRecord } from '../errors.js';
import { findPublishedVersion } from '../forms/versions.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { findUploaders } from '../uploads/queries.js';
import { areSameAnswers, checkAnswers } from './answers.js';
import { claimPhotos, unownedPhotosError } from './photos.js';
import { AWAITING_REVIEW } from './review.js';

/** Checks new answers to the caller's own submission, under the version that it was made on. */
export const checkCorrection = async (db, userId, id, answers) => {
  const stored = await findRow(db, 'submissions', id);
  if (stored.submittedBy !== userId) throw notYourRecord();
  const version = await findPublishedVersion(db, stored.formId, stored.formVersion);
  return { version, ...(await checkAnswers(db, version, stored, answers)) };
};

/** Replaces the answers of a rejected submission, and keeps the earlier ones. */
export const storeCorrection = async (trx, id, { version, columns, photos, error }) => {
  const stored = await findRow(trx, 'submissions', id);
  if (stored.status !== 'rejected') {
    const wasCorrected = stored.revision > 0 && !error;
    if (wasCorrected && areSameAnswers(version, columns.answers, stored.answers)) return;
    throw conflict('not_rejected', 'Only a rejected submission can be corrected');
  }
  const refusal =
    error ?? unownedPhotosError(photos, stored.submittedBy, await findUploaders(trx, photos));
  if (refusal) throw refusal;

  const { answers, rejectReason, reviewedBy, reviewedAt } = stored;
  const earlier = { answers, rejectReason, reviewedBy, reviewedAt, replacedAt: now() };
  await insertRows(trx, 'earlierAnswers', [
    { submissionId: id, position: stored.revision, ...earlier },
  ]);
  const changes = { ...columns, ...AWAITING_REVIEW, revision: stored.revision + 1 };
  await updateRow(trx, 'submissions', id, changes);
  await claimPhotos(trx, [{ row: stored, photos }]);
  await notifyOfSubmissions(trx, [{ ...stored, ...changes }]);
};
