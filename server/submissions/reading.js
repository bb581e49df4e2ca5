import { can } from '../../domain/roles.js';
import { notYourRecord } from '../errors.js';
import { describeSubmission, nameOf, withNames } from './describe.js';
import { addDetails } from './followers.js';

/** One submission with its `history` of rejected answers, oldest first, if the caller may see it. */
export const readSubmission = async (db, { userId, access }, id) => {
  const row = await withNames(db.selectFrom('submissions').selectAll())
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (row.submittedBy !== userId && !can(access.role, 'viewAllSubmissions')) throw notYourRecord();
  const earlier = await db
    .selectFrom('earlierAnswers')
    .select(['answers', 'rejectReason', 'reviewedBy', 'reviewedAt', 'replacedAt'])
    .select((eb) => nameOf(eb, 'reviewedBy').as('reviewedByName'))
    .where('submissionId', '=', id)
    .orderBy('position')
    .execute();
  const history = earlier.map((entry) => ({ ...entry, answers: JSON.parse(entry.answers) }));
  const record = { ...describeSubmission(row), seq: row.seq };
  await addDetails(db, [record], userId);
  return { ...record, seq: undefined, history };
};
