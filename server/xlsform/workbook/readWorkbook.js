import { filledRowsOf, isWorkbook, openWorkbook } from '../../tables/workbook.js';
import Refusal from '../Refusal.js';
import { readHeaders } from './headers.js';

/**
 * @typedef {object} Row One row of a workbook.
 * @property {string} sheet Which of XLSForm's sheets it is on.
 * @property {number} number Its number, as a spreadsheet shows it.
 * @property {object[]} headers Its sheet's headers, from `readHeaders`.
 * @property {string[]} texts Its filled cells, by their place.
 * @property {object} cells The first filled cell of each column, whatever its language.
 */

/** The sheets that are read, and the columns by which each one's header row is known. */
const KEY_COLUMNS = {
  survey: ['type', 'name'],
  choices: ['list_name', 'name'],
  external_choices: ['list_name', 'name'],
  settings: ['form_title', 'form_id', 'default_language', 'public_key', 'instance_name'],
  entities: ['list_name', 'dataset'],
  fieldframe: ['about', 'json'],
};

const ROWS_ABOVE_HEADER = 20;

/** Our exports put each list that other tools read from a file on a sheet with such a name. */
export const LIST_SHEET_PREFIX = 'file_';

const roleOf = (sheetName) => sheetName.trim().toLowerCase().replace(/\s+/g, '_');

/** A `Row` with other `texts`. */
export const withTexts = ({ sheet, number, headers }, texts) => {
  const cells = Object.create(null);
  for (const { at, column } of headers) if (texts[at]) cells[column] ??= texts[at];
  return { sheet, number, headers, texts, cells };
};

const readSheet = (role, rows) => {
  const score = ({ cells }) => {
    const columns = readHeaders(role, cells).map(({ column }) => column);
    return KEY_COLUMNS[role].filter((column) => columns.includes(column)).length;
  };
  const scores = rows.slice(0, ROWS_ABOVE_HEADER).map(score);
  const headerAt = scores.indexOf(Math.max(...scores));
  if (headerAt < 0) return { name: role, headerRow: 1, headers: [], rows: [] };

  const headers = readHeaders(role, rows[headerAt].cells);
  const toRow = ({ number, cells, shown }) => {
    const texts = [];
    for (const { at, column } of headers) {
      // Names and formulas take a number's value, as in pyxform. Labels take what the author saw.
      const isWording = column === 'label' || column === 'hint';
      if (cells[at]) texts[at] = isWording && shown ? shown(at) : cells[at];
    }
    return withTexts({ sheet: role, number, headers }, texts);
  };
  const body = rows.slice(headerAt + 1).map(toRow);
  const filled = body.filter(({ texts }) => texts.length > 0);
  return { name: role, headerRow: rows[headerAt].number, headers, rows: filled };
};

const hasColumn = ({ headers }, wanted) => headers.some(({ column }) => column === wanted);

const requireColumns = (sheet) => {
  const column = KEY_COLUMNS[sheet.name].find((wanted) => !hasColumn(sheet, wanted));
  if (column) throw new Refusal('missingColumn', { sheet: sheet.name, column });
};

/**
 * The XLSForm sheets among those `names`, each with its `headers` and `rows`; one that is missing
 * has none. `rowsOf(name)` gives any sheet's filled rows.
 */
export const bookOf = (names, rowsOf) => {
  const named = (role) => names.find((name) => roleOf(name) === role);
  const book = Object.fromEntries(
    Object.keys(KEY_COLUMNS).map((role) => [role, readSheet(role, rowsOf(named(role)))]),
  );
  if (!named('survey')) {
    // Like pyxform, take a workbook's only sheet for its survey.
    if (names.length === 1) book.survey = readSheet('survey', rowsOf(names[0]));
    if (!hasColumn(book.survey, 'type')) {
      throw new Refusal('noSurveySheet', { sheets: names.join(', ') });
    }
  }
  requireColumns(book.survey);
  if (book.choices.rows.length > 0) requireColumns(book.choices);
  return { ...book, rowsOf };
};

/** `bookOf` for the bytes of an .xlsx or .xls file. */
export const readWorkbook = (bytes) => {
  if (!isWorkbook(bytes)) {
    const isXForm = /<(\?xml|h:html)[^]*xforms/.test(bytes.toString('latin1', 0, 1000));
    throw new Refusal(isXForm ? 'isAnXForm' : 'notAWorkbook');
  }
  const isWanted = (name, _, names) =>
    names.length === 1 ||
    Object.hasOwn(KEY_COLUMNS, roleOf(name)) ||
    name.startsWith(LIST_SHEET_PREFIX);
  const chooseSheets = ({ SheetNames: names }) => names.filter(isWanted);
  const opened = openWorkbook(bytes, Object.keys(KEY_COLUMNS), chooseSheets);
  return bookOf(opened.SheetNames, (name) => filledRowsOf(opened, name));
};
