import { can } from '../../domain/roles.js';
import { withWordedHeadings } from '../../domain/tables/labels.js';
import { notFound } from '../errors.js';
import { projectsToSearch } from '../submissions/filters.js';
import { findMatches, needsScan } from '../submissions/matching.js';

/**
 * @typedef {object} ExportPlan What an export holds, whatever its format.
 * @property {object[]} projects Those that it draws on.
 * @property {object[]} tables The form's `Table`s, with only the columns to write.
 * @property {object} table The one of them that a file of a single table holds.
 * @property {object[]} matches The `Match`es of its filters, in order.
 * @property {string} [matchedRepeat] The repeat whose rows those are, if they are not records.
 * @property {number} width How many columns the form has in all, as a measure of a record's size.
 * @property {CellOptions} options How cells are written.
 */

/**
 * @typedef {object} CellOptions
 * @property {boolean} [labels] Whether labels stand in place of codes.
 * @property {boolean} [keepsNumbers] Whether a number's special values keep their codes even so.
 * @property {boolean} [personal] Whether a register's labels are given even if they are personal.
 * @property {string} [language] The language of labels.
 * @property {string} [timeZone] The project's, in which a workbook shows times.
 * @property {{ [formId: string]: string }} formNames Each form's newest name.
 * @property {string} [photosAt] The folder or address that leads to photos by their names. Without
 *   it, a cell holds each photo's address in the API.
 */

const NEEDED = 'viewAllSubmissions';

/**
 * The `ExportPlan` for a query, within what the user may export. `keeps` picks the columns. Unless
 * it is given, they are all but the personal ones, which the query must ask for.
 */
export const planExport = async (app, userId, query, keeps) => {
  const { labels, headings, personal, ...filters } = query;
  const visible = await projectsToSearch(app.db, userId, filters);
  const projects = visible.filter(({ role }) => can(role, NEEDED));
  // A list of rows is several times as long as one of records, so it is made only to filter or sort.
  const matchedRepeat = needsScan({ ...filters, repeat: undefined }) ? filters.repeat : undefined;
  const wanted = { ...filters, repeat: matchedRepeat };
  // The records are listed first, so that none of them uses a version that the headings lack.
  const matches = await findMatches(app, userId, wanted, { needs: NEEDED });
  const projectIds = projects.map(({ id }) => id);
  const described = await app.threads.run('readTables', projectIds, filters);

  const isKept = keeps ?? ((column) => personal || !column.isPersonal);
  const tables = described.tables
    .map((table) => ({ ...table, columns: table.columns.filter(isKept) }))
    .map((table) => (headings === 'labels' ? withWordedHeadings(table) : table));
  const table = tables.find(({ key }) => key === filters.repeat);
  if (!table) throw notFound('repeat');
  const { formNames, language } = described;
  const options = { labels, personal, language, formNames, timeZone: projects[0]?.timeZone };
  const width = described.tables.flatMap(({ columns }) => columns).length;
  return { projects, tables, table, matches, matchedRepeat, width, options };
};
