import * as SheetJS from '@e965/xlsx';
import { isWorkbook, openWorkbook } from '../../tables/workbook.js';
import Refusal from '../Refusal.js';
import { readHeader } from './headers.js';

/** The sheets that are read, and the columns by which each one's header row is known. */
const KEY_COLUMNS = {
  survey: ['type', 'name'],
  choices: ['list_name', 'name'],
  external_choices: ['list_name', 'name'],
  settings: ['form_title', 'form_id', 'default_language', 'public_key'],
  entities: ['list_name', 'dataset'],
};

const ROWS_ABOVE_HEADER = 20;

const roleOf = (sheetName) => sheetName.trim().toLowerCase().replace(/\s+/g, '_');

const open = (bytes) => {
  if (!isWorkbook(bytes)) {
    const isXForm = /<(\?xml|h:html)[^]*xforms/.test(bytes.toString('latin1', 0, 1000));
    throw new Refusal(isXForm ? 'isAnXForm' : 'notAWorkbook');
  }
  const isWanted = (name, _, names) =>
    names.length === 1 || Object.hasOwn(KEY_COLUMNS, roleOf(name));
  return openWorkbook(bytes, Object.keys(KEY_COLUMNS), (book) => book.SheetNames.filter(isWanted));
};

/** Names and expressions take a number's value, as in pyxform. Labels take what the author saw. */
const textOf = (cell, column) => {
  if (cell.t === 'b') return cell.v ? 'TRUE' : 'FALSE';
  const isShown = cell.t === 'n' && cell.z !== 'General' && ['label', 'hint'].includes(column);
  const text = isShown || cell.t === 'e' ? SheetJS.utils.format_cell(cell) : String(cell.v ?? '');
  return text
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim();
};

/** Rows are sparse arrays, so blank rows and columns cost next to nothing. */
const filledRows = (sheet) =>
  Object.entries(sheet?.['!data'] ?? [])
    .map(([index, cells]) => ({
      number: Number(index) + 1,
      cells: Object.entries(cells ?? []).filter(([, cell]) => cell && textOf(cell) !== ''),
    }))
    .filter(({ cells }) => cells.length > 0);

const readSheet = (role, sheet) => {
  const rows = filledRows(sheet);
  const headersOf = ({ cells }) =>
    new Map(cells.map(([at, cell]) => [at, readHeader(role, textOf(cell))]));
  const score = (row) => {
    const columns = [...headersOf(row).values()].map(({ column }) => column);
    return KEY_COLUMNS[role].filter((column) => columns.includes(column)).length;
  };
  const scores = rows.slice(0, ROWS_ABOVE_HEADER).map(score);
  const headerAt = scores.indexOf(Math.max(...scores));
  if (headerAt < 0) return { name: role, headerRow: 1, columns: [], repeated: [], rows: [] };

  const headers = headersOf(rows[headerAt]);
  const repeated = new Set();
  const toRow = ({ number, cells }) => {
    const texts = new Map();
    for (const [at, cell] of cells.filter(([place]) => headers.has(place))) {
      const { column, language } = headers.get(at);
      if (!texts.has(column)) texts.set(column, new Map());
      const text = textOf(cell, column);
      const earlier = texts.get(column).get(language);
      if (earlier === undefined) texts.get(column).set(language, text);
      else if (earlier !== text) repeated.add(column);
    }
    const values = [...texts].map(([column, byLanguage]) => [column, [...byLanguage.values()][0]]);
    return { sheet: role, number, cells: Object.fromEntries(values), texts };
  };
  const body = rows.slice(headerAt + 1).map(toRow);
  return {
    name: role,
    headerRow: rows[headerAt].number,
    columns: [...headers.values()].map(({ column }) => column),
    repeated: [...repeated],
    rows: body.filter(({ texts }) => texts.size > 0),
  };
};

const requireColumns = ({ name, columns }) => {
  const column = KEY_COLUMNS[name].find((wanted) => !columns.includes(wanted));
  if (column) throw new Refusal('missingColumn', { sheet: name, column });
};

/**
 * The XLSForm sheets of a workbook, by name; one that is missing has no rows. A row has its
 * `sheet`, its `number`, its `cells` by column, and its `texts` by column and then language.
 */
export const readWorkbook = (bytes) => {
  const { SheetNames: names, Sheets: sheets } = open(bytes);
  const named = (role) => sheets[names.find((name) => roleOf(name) === role)];
  const book = Object.fromEntries(
    Object.keys(KEY_COLUMNS).map((role) => [role, readSheet(role, named(role))]),
  );
  if (!named('survey')) {
    // Like pyxform, take a workbook's only sheet for its survey.
    if (names.length === 1) book.survey = readSheet('survey', sheets[names[0]]);
    if (!book.survey.columns.includes('type')) {
      throw new Refusal('noSurveySheet', { sheets: names.join(', ') });
    }
  }
  requireColumns(book.survey);
  if (book.choices.rows.length > 0) requireColumns(book.choices);
  return book;
};
