import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import { can } from '../../domain/roles.js';
import { cellOf, tableRowsOf } from '../../domain/tables/cells.js';
import { inChunks } from '../db/rows.js';
import { notFound } from '../errors.js';
import { csvLines } from '../http/csv.js';
import { projectsToSearch } from '../submissions/filters.js';

// Small enough that the jobs of several people take turns.
const CELLS_PER_PAGE = 30_000;
const MIN_RECORDS_PER_PAGE = 20;

/** The submissions with these keys, in that order, with all that a table's columns need. */
const readRecords = async (db, keys, formNames) => {
  const records = await db
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'submittedBy')
    .select(['seq', 'submissions.id', 'formId', 'formVersion', 'status', 'rejectReason'])
    .select(['submittedBy', 'users.name as submittedByName', 'submissions.language'])
    .select(['startedAt', 'capturedAt', 'syncedAt', 'openSeconds', 'clockFlagged'])
    .select(['lat', 'lng', 'accuracyM', 'mocked', 'answers'])
    .where('seq', 'in', keys)
    .execute();
  for (const record of records) {
    record.answers = JSON.parse(record.answers);
    record.formName = formNames[record.formId];
  }
  const byKey = new Map(records.map((record) => [record.seq, record]));
  return keys.flatMap((key) => byKey.get(key) ?? []);
};

/** A thread's job: one table's CSV lines for the submissions with these keys. */
export const csvLinesOf = async (db, keys, table, formNames) => {
  const records = await readRecords(db, keys, formNames);
  const rows = records.flatMap((record) => tableRowsOf(table, record));
  return csvLines(rows.map((row) => table.columns.map((column) => cellOf(column, row))));
};

/** The `headings` and the `chunks` of lines for the records, or a repeat's rows, that a user may export. */
export const exportSubmissions = async ({ db, threads }, userId, { repeat, ...filters }) => {
  const visible = await projectsToSearch(db, userId, filters);
  const projects = visible.filter(({ role }) => can(role, 'viewAllSubmissions'));
  // The records are listed first, so that none of them uses a version that the headings lack.
  const keys = await threads.run('listSubmissionKeys', userId, projects, filters);
  const projectIds = projects.map(({ id }) => id);
  const { tables, formNames } = await threads.run('readTables', projectIds, filters);
  const table = tables.find(({ key }) => key === repeat);
  if (!table) throw notFound('repeat');
  const fitting = Math.ceil(CELLS_PER_PAGE / tables.flatMap(({ columns }) => columns).length);
  const pages = inChunks(keys, Math.min(MIN_RECORDS_PER_PAGE + fitting, MAX_PAGE_SIZE));
  return {
    headings: table.columns.map(({ heading }) => heading),
    chunks: threads.runOnPages('csvLinesOf', pages, table, formNames),
  };
};
