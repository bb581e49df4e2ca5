import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { conflict, forbidden } from '../errors.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { findUploaders } from '../uploads/queries.js';
import { claimPhotos, examineAnswers, refuseStrangePhotos } from './answers.js';
import { AWAITING_REVIEW } from './review.js';

/** Replaces the answers of the caller's own rejected submission, and keeps the earlier ones. */
export const correctSubmission = async (trx, userId, id, version, given) => {
  const stored = await findRow(trx, 'submissions', id);
  if (stored.submittedBy !== userId) throw forbidden();
  const { columns, photoUrls, refusal } = examineAnswers(version, given, stored.capturedAt);
  if (stored.status !== 'rejected') {
    if (stored.revision > 0 && columns?.answers === stored.answers) return;
    throw conflict('not_rejected', 'Only a rejected submission can be corrected');
  }
  if (refusal) throw refusal;
  const uploaders = await findUploaders(trx, photoUrls);
  const strangePhotos = refuseStrangePhotos({ ...stored, ...columns }, photoUrls, uploaders);
  if (strangePhotos) throw strangePhotos;

  const { answers, rejectReason, reviewedBy, reviewedAt } = stored;
  const earlier = { answers, rejectReason, reviewedBy, reviewedAt, replacedAt: now() };
  await insertRows(trx, 'earlierAnswers', [
    { submissionId: id, position: stored.revision, ...earlier },
  ]);
  const changes = { ...columns, ...AWAITING_REVIEW, revision: stored.revision + 1 };
  await updateRow(trx, 'submissions', id, changes);
  await claimPhotos(trx, [{ id, photoUrls }]);
  await notifyOfSubmissions(trx, [{ ...stored, ...changes }]);
};
