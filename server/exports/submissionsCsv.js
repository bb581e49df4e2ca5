import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import { can } from '../../domain/roles.js';
import { cellOf } from '../../domain/tables/cells.js';
import { inChunks } from '../db/rows.js';
import { notFound } from '../errors.js';
import { csvLines } from '../http/csv.js';
import { projectsToSearch } from '../submissions/filters.js';
import { findMatches } from '../submissions/matching.js';
import { readMatches } from '../submissions/scanning.js';

// Small enough that the jobs of several people take turns.
const CELLS_PER_PAGE = 30_000;
const MIN_RECORDS_PER_PAGE = 20;

/** A thread's job: one table's CSV lines for these matches. */
export const csvLinesOf = async (db, matches, table, formNames) => {
  const rows = await readMatches(db, matches);
  for (const { record } of rows) record.formName = formNames[record.formId];
  return csvLines(rows.map((row) => table.columns.map((column) => cellOf(column, row))));
};

/** The `headings` and the `chunks` of lines for the records, or a repeat's rows, that a user may export. */
export const exportSubmissions = async (app, userId, filters) => {
  const { db, threads } = app;
  const visible = await projectsToSearch(db, userId, filters);
  const projects = visible.filter(({ role }) => can(role, 'viewAllSubmissions'));
  // The records are listed first, so that none of them uses a version that the headings lack.
  const matches = await findMatches(app, userId, filters, { needs: 'viewAllSubmissions' });
  const projectIds = projects.map(({ id }) => id);
  const { tables, formNames } = await threads.run('readTables', projectIds, filters);
  const table = tables.find(({ key }) => key === filters.repeat);
  if (!table) throw notFound('repeat');
  const fitting = Math.ceil(CELLS_PER_PAGE / tables.flatMap(({ columns }) => columns).length);
  const pages = inChunks(matches, Math.min(MIN_RECORDS_PER_PAGE + fitting, MAX_PAGE_SIZE));
  return {
    headings: table.columns.map(({ heading }) => heading),
    chunks: threads.runOnPages('csvLinesOf', pages, table, formNames),
  };
};
