import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { conflict, notYourRecord } from '../errors.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { findUploaders } from '../uploads/queries.js';
import { checkAnswers } from './answers.js';
import { claimPhotos, unownedPhotosError } from './photos.js';
import { AWAITING_REVIEW } from './review.js';

/** Replaces the answers of the caller's own rejected submission, and keeps the earlier ones. */
export const correctSubmission = async (trx, userId, id, version, given) => {
  const stored = await findRow(trx, 'submissions', id);
  if (stored.submittedBy !== userId) throw notYourRecord();
  const { columns, photos, error } = checkAnswers(version, given, stored.capturedAt);
  if (stored.status !== 'rejected') {
    if (stored.revision > 0 && columns?.answers === stored.answers) return;
    throw conflict('not_rejected', 'Only a rejected submission can be corrected');
  }
  const refusal = error ?? unownedPhotosError(photos, userId, await findUploaders(trx, photos));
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
