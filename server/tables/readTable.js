import { MAX_LIST_ROWS } from '../../domain/limits.js';
import Refusal from '../xlsform/Refusal.js';
import { readCsvRows } from './csv.js';
import { readGeoJson } from './geoJson.js';
import { findHeader } from './header.js';
import { filledRowsOf, isWorkbook, openWorkbook } from './workbook.js';

/**
 * @typedef {object} Table
 * @property {string[]} columns The headings.
 * @property {string[][]} rows A text for each column, empty where the cell is.
 */

// Enough beyond the limit for a title and the header, so that a longer file is known to be so.
const MOST_ROWS_READ = MAX_LIST_ROWS + 100;

/** A workbook's table is on its first visible sheet that holds anything. */
const readSheetRows = (bytes) => {
  const visibleIn = ({ SheetNames: names, Workbook: about }) =>
    names.filter((_, index) => !about?.Sheets?.[index]?.Hidden);
  const book = openWorkbook(bytes, 0, (opened) => {
    const [first, ...rest] = visibleIn(opened);
    return opened.Sheets[first]?.['!data']?.length > 0 ? [first] : [first, ...rest];
  });
  for (const name of visibleIn(book)) {
    const rows = filledRowsOf(book, name, { keepsZeros: true });
    if (rows.length > 0) return rows;
  }
  return [];
};

/** Columns with neither a heading nor a value are dropped, and one with only values is numbered. */
const toTable = (header, body) => {
  const used = new Set();
  for (const { cells } of [header, ...body]) cells.forEach((cell, at) => cell && used.add(at));
  const places = [...used].sort((a, b) => a - b);
  return {
    columns: places.map((at) => header.cells[at] || `column_${at + 1}`),
    rows: body.map(({ cells }) => places.map((at) => cells[at] ?? '')),
  };
};

const readCells = (bytes) => {
  const isCsv = !isWorkbook(bytes);
  const rows = isCsv ? readCsvRows(bytes, MOST_ROWS_READ) : readSheetRows(bytes);
  if (rows.length === 0) throw new Refusal('emptyTable');
  const headerAt = findHeader(rows);
  const [header, body] = [rows[headerAt], rows.slice(headerAt + 1)];
  // A separator inside an unquoted cell would move the rest of its row under the wrong headings.
  const tooLong = isCsv && body.find(({ cells }) => cells.slice(header.cells.length).some(Boolean));
  if (tooLong) throw new Refusal('rowTooLong', { row: tooLong.number });
  return toTable(header, body);
};

/** Refuses a table that cannot be a list, and fills up its short rows. */
export const checkTable = ({ columns, rows }) => {
  if (columns.length === 0) throw new Refusal('emptyTable');
  if (rows.length > MAX_LIST_ROWS) throw new Refusal('tooManyTableRows', { limit: MAX_LIST_ROWS });
  const seen = new Set();
  const column = columns.find((name) => seen.has(name) || !seen.add(name));
  if (column !== undefined) throw new Refusal('repeatedHeading', { column });
  const tooLong = rows.findIndex((row) => row.length > columns.length);
  if (tooLong >= 0) throw new Refusal('rowTooLong', { row: tooLong + 1 });
  const filledUp = (row) => columns.map((_, at) => row[at] ?? '');
  return { columns, rows: rows.map((row) => (row.length < columns.length ? filledUp(row) : row)) };
};

/** The `Table` in a CSV file, a workbook or a GeoJSON file, whichever the bytes are. */
export const readTable = (bytes) => {
  const start = new TextDecoder().decode(bytes.subarray(0, 100)).trimStart();
  if (/^(<|%PDF)/.test(start)) throw new Refusal('notATable');
  const isJson = /^(\{|\[\s*\{)/.test(start);
  return checkTable(isJson ? readGeoJson(new TextDecoder().decode(bytes)) : readCells(bytes));
};
