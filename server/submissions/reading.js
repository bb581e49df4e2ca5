import { can } from '../../domain/roles.js';
import { findRow } from '../db/rows.js';
import { notFound, notYourRecord } from '../errors.js';
import { describeSubmission, withNames } from './describe.js';
import { readEvents } from './history.js';

/** A row of `submissions`. It may have been deleted since the route's guard found it. */
export const requireSubmission = async (db, id) => {
  const row = await findRow(db, 'submissions', id);
  if (!row) throw notFound();
  return row;
};

/** The answers that each correction replaced, with the rejection that led to it. */
const correctionsIn = (events) =>
  events.flatMap(({ action, answersBefore: answers, createdAt: replacedAt }, at) => {
    if (action !== 'corrected') return [];
    const rejection = events.slice(0, at).findLast((event) => event.action === 'rejected');
    const { reason, userId, userName, createdAt } = rejection;
    const review = { reviewedBy: userId, reviewedByName: userName, reviewedAt: createdAt };
    return { answers, rejectReason: reason, ...review, replacedAt };
  });

/** One submission with its `events`, and its `history` of rejected answers, if the caller may see it. */
export const readSubmission = async (db, { userId, access }, id) => {
  const row = await withNames(db.selectFrom('submissions').selectAll())
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());
  if (row.submittedBy !== userId && !can(access.role, 'viewAllSubmissions')) throw notYourRecord();
  const events = await readEvents(db, row);
  return { ...describeSubmission(row), history: correctionsIn(events), events };
};
