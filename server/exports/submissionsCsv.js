import { can } from '../../domain/roles.js';
import { recipeOf } from '../db/digests.js';
import { contentOf } from '../forms/versions.js';
import { csvCell } from '../http/csv.js';
import { matchingIn, projectsToSearch } from '../submissions/filters.js';
import { digestsOf } from '../submissions/pagesOf.js';
import { columnsFor, READ_FOR_A_LINE } from './columns.js';

// Small enough that other requests hardly wait, and that a chunk is collected while still young.
const CELLS_PER_CHUNK = 8000;
const LINES = new URL('./lines.js', import.meta.url);

const readVersions = async (db, projectIds, formId) => {
  if (projectIds.length === 0) return [];
  const rows = await db
    .selectFrom('formVersions')
    .innerJoin('forms', 'forms.id', 'formVersions.formId')
    .select(['formId', 'version', 'name', 'fields', 'sections'])
    .where('projectId', 'in', projectIds)
    .where('publishedAt', 'is not', null)
    .where((eb) => eb.and({ formId }))
    .orderBy('forms.createdAt')
    .orderBy('version')
    .execute();
  return rows.map((row) => ({ ...row, ...contentOf(row) }));
};

/** The `columns` and the `chunks` of lines for the submissions that a user may export. */
export const exportSubmissions = async ({ scanner: db, digest }, userId, filters) => {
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
  const { names, questions } = columnsFor(versions);
  const formCells = Object.fromEntries(versions.map(({ formId, name }) => [formId, csvCell(name)]));
  const recipe = recipeOf(LINES, { questions, formCells, lastSeq });
  const limit = Math.ceil(CELLS_PER_CHUNK / names.length);

  async function* chunks() {
    for (const project of projects) {
      const query = matchingIn(db, userId, [project], filters).select(READ_FOR_A_LINE);
      yield* digestsOf(query, limit, (page, onEnd) => digest(page, recipe, onEnd));
    }
  }
  return { columns: names, chunks: chunks() };
};
