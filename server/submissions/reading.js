import { can } from '../../domain/roles.js';
import { readPage } from '../db/paging.js';
import { forbidden } from '../errors.js';
import { describeSubmission } from './describe.js';
import { matchingSubmissions } from './filters.js';

const PAGE_SIZE = 250;
const NEWEST_FIRST = { by: { capturedMs: 'number', seq: 'number' }, direction: 'desc' };

const nameOf = (eb, column) =>
  eb.selectFrom('users').select('name').whereRef('users.id', '=', column);

const withNames = (db) =>
  db
    .selectFrom('submissions')
    .selectAll('submissions')
    .select((eb) => [
      nameOf(eb, 'submittedBy').as('submittedByName'),
      nameOf(eb, 'reviewedBy').as('reviewedByName'),
      eb
        .selectFrom('formVersions')
        .select('name')
        .whereRef('formVersions.formId', '=', 'submissions.formId')
        .whereRef('version', '=', 'formVersion')
        .as('formName'),
    ]);

export const listSubmissions = async (db, userId, { cursor, limit = PAGE_SIZE, ...filters }) => {
  const conditions = await matchingSubmissions(db, userId, filters);
  const query = withNames(db).where((eb) => eb.or(conditions.map((condition) => condition(eb))));
  const { items, next } = await readPage(query, { cursor, limit }, NEWEST_FIRST);
  return { items: items.map(describeSubmission), next };
};

/** One submission with its `history` of rejected answers, oldest first, if the caller may see it. */
export const readSubmission = async (db, { userId, access }, id) => {
  const row = await withNames(db).where('id', '=', id).executeTakeFirstOrThrow();
  if (row.submittedBy !== userId && !can(access.role, 'viewAllSubmissions')) throw forbidden();
  const earlier = await db
    .selectFrom('earlierAnswers')
    .select(['answers', 'rejectReason', 'reviewedBy', 'reviewedAt', 'replacedAt'])
    .select((eb) => nameOf(eb, 'reviewedBy').as('reviewedByName'))
    .where('submissionId', '=', id)
    .orderBy('position')
    .execute();
  const history = earlier.map((entry) => ({ ...entry, answers: JSON.parse(entry.answers) }));
  return { ...describeSubmission(row), history };
};
