import { STATUS_AFTER } from '../../domain/reviews.js';
import { can } from '../../domain/roles.js';
import { accessToProject } from '../access/roles.js';
import { distinct, now } from '../db/rows.js';
import { breaksRule, conflict, notFound, refusalFor } from '../errors.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { followChanges } from './followers.js';
import { addEvents } from './history.js';

export const AWAITING_REVIEW = {
  status: 'submitted',
  rejectReason: null,
  reviewedBy: null,
  reviewedAt: null,
};

const findReviewable = async (trx, userId, ids) => {
  const rows = await trx.selectFrom('submissions').selectAll().where('id', 'in', ids).execute();
  for (const projectId of distinct(rows, 'projectId')) {
    const { role } = await accessToProject(trx, userId, projectId);
    if (!can(role, 'review')) throw refusalFor(role);
  }
  if (rows.length < new Set(ids).size) throw notFound('submission');
  return rows;
};

/** A decision made offline, or on an old screen, must not land on what its maker never read. */
const requireAsSeen = (rows, seen, wantedStatus) => {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const { id, revision, status } of seen) {
    const row = byId.get(id);
    if (row && row.revision !== revision) {
      const message = 'A submission was changed after you read it. Read it again, then decide.';
      throw conflict('corrected_since', message);
    }
    if (row && row.status !== status && row.status !== wantedStatus) {
      const message = 'A submission was reviewed after you read it. Read it again, then decide.';
      throw conflict('reviewed_since', message);
    }
  }
};

/** Approves or rejects all of these submissions or none. A decision that already stands is kept. */
export const reviewSubmissions = async (trx, userId, ids, { decision, reason, seen = [] }) => {
  const rows = await findReviewable(trx, userId, ids);
  const status = STATUS_AFTER[decision];
  const rejectReason = status === 'rejected' ? (reason ?? '').trim() : null;
  if (rejectReason === '') throw breaksRule('reason_needed', 'Say why it is rejected', 'reason');

  requireAsSeen(rows, seen, status);

  const review = { status, rejectReason, reviewedBy: userId, reviewedAt: now() };
  const altered = rows.filter((row) => row.status !== status || row.rejectReason !== rejectReason);
  if (altered.length > 0) {
    const keys = altered.map(({ seq }) => seq);
    await trx.updateTable('submissions').set(review).where('seq', 'in', keys).execute();
    const reviewed = altered.map((row) => ({ ...row, ...review, previousStatus: row.status }));
    const createdAt = review.reviewedAt;
    await addEvents(trx, altered, { action: status, userId, reason: rejectReason, createdAt });
    await followChanges(
      trx,
      userId,
      altered.map((before, index) => ({ before, after: reviewed[index] })),
    );
    await notifyOfSubmissions(trx, reviewed);
  }
  return rows.map(({ id }) => ({ id, status }));
};
