import { can } from '../../domain/roles.js';
import { readMergedPage } from '../db/paging.js';
import { notYourRecord } from '../errors.js';
import { describeSubmission } from './describe.js';
import { BY_CAPTURE, groupAlike, matchingIn, projectsToSearch } from './filters.js';

const PAGE_SIZE = 250;
const NEWEST_FIRST = { by: BY_CAPTURE, direction: 'desc' };

const nameOf = (eb, column) =>
  eb.selectFrom('users').select('name').whereRef('users.id', '=', column);

/** Adds the names of the form and the people to a query on submissions. */
export const withNames = (query) =>
  query.select((eb) => [
    nameOf(eb, 'submittedBy').as('submittedByName'),
    nameOf(eb, 'deliveredBy').as('deliveredByName'),
    nameOf(eb, 'reviewedBy').as('reviewedByName'),
    eb
      .selectFrom('formVersions')
      .select('name')
      .whereRef('formVersions.formId', '=', 'submissions.formId')
      .whereRef('version', '=', 'formVersion')
      .as('formName'),
  ]);

/** One page of the list. */
export const listSubmissions = async (db, userId, { cursor, limit = PAGE_SIZE, ...filters }) => {
  const groups = groupAlike(await projectsToSearch(db, userId, filters), filters);
  const runs = groups.map((projects) => matchingIn(db, userId, projects, filters));
  const rows = withNames(db.selectFrom('submissions').selectAll());
  const { items, next } = await readMergedPage(runs, rows, { cursor, limit }, NEWEST_FIRST);
  return { items: items.map(describeSubmission), next };
};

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
  return { ...describeSubmission(row), history };
};
