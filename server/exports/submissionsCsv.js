import { can } from '../../domain/roles.js';
import { distinct } from '../db/rows.js';
import { contentOf } from '../forms/versions.js';
import { csvCell } from '../http/csv.js';
import { matchingIn, projectsToSearch } from '../submissions/filters.js';
import { pagesOf } from '../submissions/pagesOf.js';
import { columnsFor, READ_FOR_A_LINE } from './columns.js';

// Small enough that other requests hardly wait, and that a chunk is collected while still young.
const CELLS_PER_CHUNK = 8000;

const readVersions = async (db, projectIds, formId) => {
  if (projectIds.length === 0) return [];
  const rows = await db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .select(['formId', 'name', 'fields', 'sections'])
    .where('projectId', 'in', projectIds)
    .where('publishedAt', 'is not', null)
    .where((eb) => eb.and({ formId }))
    .orderBy('forms.createdAt')
    .orderBy('version')
    .execute();
  return rows.map((row) => ({ ...row, ...contentOf(row) }));
};

const learnNames = async (db, names, rows) => {
  const unknown = distinct(rows, 'submittedBy').filter((id) => !names.has(id));
  if (unknown.length === 0) return;
  const users = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', 'in', unknown)
    .execute();
  for (const { id, name } of users) names.set(id, csvCell(name));
};

/** The `columns` and the `chunks` of lines for the submissions that a user may export. */
export const exportSubmissions = async (db, userId, filters) => {
  const visible = await projectsToSearch(db, userId, filters);
  const projects = visible.filter(({ role }) => can(role, 'viewReports'));
  // Later records stay out, since they may use a version whose columns the header lacks.
  const { lastSeq } = await db
    .selectFrom('submissions')
    .select((eb) => eb.fn.max('seq').as('lastSeq'))
    .executeTakeFirst();
  const versions = await readVersions(
    db,
    projects.map(({ id }) => id),
    filters.formId,
  );
  const { names, lineOf } = columnsFor(versions);
  const formNames = new Map(versions.map(({ formId, name }) => [formId, csvCell(name)]));
  const userNames = new Map();
  const limit = Math.ceil(CELLS_PER_CHUNK / names.length);

  const lineFor = (row) =>
    row.seq <= lastSeq
      ? lineOf(row, formNames.get(row.formId), userNames.get(row.submittedBy))
      : '';

  async function* chunks() {
    for (const project of projects) {
      const query = matchingIn(db, userId, [project], filters).select(READ_FOR_A_LINE);
      for await (const rows of pagesOf(query, limit)) {
        await learnNames(db, userNames, rows);
        yield rows.map(lineFor).join('');
      }
    }
  }
  return { columns: names, chunks: chunks() };
};
