import { can } from '../../domain/roles.js';
import { inChunks } from '../db/rows.js';
import { contentOf } from '../forms/versions.js';
import { csvLines } from '../http/csv.js';
import { projectsToSearch } from '../submissions/filters.js';
import { cellsOf, headingsOf, questionsOf } from './columns.js';

// Small enough that the jobs of several people take turns.
const CELLS_PER_PAGE = 30_000;

const readVersions = async (db, projectIds, formId) => {
  if (projectIds.length === 0) return [];
  const rows = await db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .selectAll('formVersions')
    .where('projectId', 'in', projectIds)
    .where('publishedAt', 'is not', null)
    .where((eb) => eb.and({ formId }))
    .orderBy('forms.createdAt')
    .orderBy('version')
    .execute();
  return rows.map((row) => ({ ...row, ...contentOf(row) }));
};

/** A thread's job: the CSV lines of the submissions with these keys, in that order. */
export const csvLinesOf = async (db, keys, { questions, formNames }) => {
  const rows = await db
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'submittedBy')
    .select(['seq', 'submissions.id', 'formId', 'formVersion', 'status', 'submittedBy'])
    .select(['capturedAt', 'syncedAt', 'lat', 'lng', 'accuracyM', 'answers', 'mocked'])
    .select(['clockFlagged', 'rejectReason', 'users.name as submittedByName'])
    .where('seq', 'in', keys)
    .execute();
  for (const row of rows) row.formName = formNames[row.formId];
  const byKey = new Map(rows.map((row) => [row.seq, row]));
  return csvLines(keys.map((key) => cellsOf(byKey.get(key), questions)));
};

/** The `headings` and the `chunks` of lines for the submissions that a user may export. */
export const exportSubmissions = async ({ db, threads }, userId, filters) => {
  const visible = await projectsToSearch(db, userId, filters);
  const projects = visible.filter(({ role }) => can(role, 'viewAllSubmissions'));
  // The records are listed first, so that none of them uses a version that the headings lack.
  const keys = await threads.run('listSubmissionKeys', userId, projects, filters);
  const versions = await readVersions(
    db,
    projects.map(({ id }) => id),
    filters.formId,
  );
  const questions = questionsOf(versions);
  const headings = headingsOf(questions);
  const formNames = Object.fromEntries(versions.map(({ formId, name }) => [formId, name]));
  const pages = inChunks(keys, Math.ceil(CELLS_PER_PAGE / headings.length));
  return { headings, chunks: threads.runOnPages('csvLinesOf', pages, { questions, formNames }) };
};
