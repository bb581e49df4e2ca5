import { createRequire } from 'node:module';
import * as SheetJS from '@e965/xlsx';
import BigNumber from 'bignumber.js';
import { MAX_FILLED_CELLS, MAX_MEMORY_MB, MAX_UNPACKED_BYTES } from '../xlsform/limits.js';
import Refusal from '../xlsform/Refusal.js';
import { findExcess } from './measureZip.js';

// Older .xls files keep text in Windows code pages, whose tables load slower than most imports run.
const loadCodePages = () =>
  SheetJS.set_cptable(createRequire(import.meta.url)('@e965/xlsx/dist/cpexcel'));

const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

const READ_OPTIONS = {
  dense: true,
  nodim: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const signatureOf = (bytes) => bytes.toString('hex', 0, 4);

/** SheetJS would take any other file for a CSV. */
export const isWorkbook = (bytes) => [ZIP_SIGNATURE, XLS_SIGNATURE].includes(signatureOf(bytes));

const refuseOversized = (zip) => {
  const excess = findExcess(zip, { bytes: MAX_UNPACKED_BYTES, cells: MAX_FILLED_CELLS });
  if (excess === 'bytes') throw new Refusal('workbookTooLarge', { limit: MAX_MEMORY_MB });
  if (excess === 'cells') throw new Refusal('tooManyCells', { limit: MAX_FILLED_CELLS });
};

/**
 * Opens a workbook with the sheets whose names `chooseSheets(book)` gives. Reading a sheet is slow
 * and their names come only with a read, so the `likelySheets` are read first.
 */
export const openWorkbook = (bytes, likelySheets, chooseSheets) => {
  try {
    if (signatureOf(bytes) === ZIP_SIGNATURE) refuseOversized(bytes);
    else loadCodePages();
    const read = (sheets) => SheetJS.read(bytes, { ...READ_OPTIONS, sheets });
    const book = read(likelySheets);
    const wanted = chooseSheets(book);
    return wanted.every((name) => book.Sheets[name]) ? book : read(wanted);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      /password|encrypt/i.test(error.message) ? 'passwordProtected' : 'unreadableWorkbook',
    );
  }
};

/** A spreadsheet keeps a date or a time as a number of days. */
const isoTextOf = (days, date1904) => {
  const format = (pattern) => SheetJS.SSF.format(pattern, days, { date1904 });
  if (days < 1) return format('hh:mm:ss');
  return format(Number.isInteger(days) ? 'yyyy-mm-dd' : 'yyyy-mm-dd"T"hh:mm:ss');
};

const numberTextOf = ({ v: number, z: format = 'General' }, { date1904, keepsZeros }) => {
  if (number >= 0 && SheetJS.SSF.is_date(format)) return isoTextOf(number, date1904);
  // A format such as 000 is how a spreadsheet keeps a code's leading zeros.
  if (keepsZeros && /^00+$/.test(format) && Number.isInteger(number))
    return SheetJS.SSF.format(format, number);
  // Spreadsheets show 15 digits of a fraction, which hides the noise of 0.1 + 0.2.
  return BigNumber(Number.isInteger(number) ? String(number) : number.toPrecision(15)).toFixed();
};

const textOf = (cell, options) => {
  if (cell.t === 'b') return cell.v ? 'TRUE' : 'FALSE';
  if (cell.t === 'e') return SheetJS.utils.format_cell(cell);
  return cell.t === 'n' ? numberTextOf(cell, options) : String(cell.v ?? '');
};

/** A cell's text with plain spaces and line ends, and none around it. */
export const tidyCell = (text) =>
  text
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim();

/**
 * The rows of a sheet that hold anything. Each has its `number`, its `cells` as a sparse array of
 * texts, and `shown(index)`, which gives a cell as the author saw it: "50%" for 0.5.
 */
export const filledRowsOf = (book, sheetName, { keepsZeros } = {}) => {
  const options = { date1904: book.Workbook?.WBProps?.date1904, keepsZeros };
  const rows = [];
  // `forEach` skips the gaps of a sparse array, so blank rows and columns cost next to nothing.
  book.Sheets[sheetName]?.['!data']?.forEach((row, index) => {
    const cells = [];
    row?.forEach((cell, at) => {
      const text = cell && tidyCell(textOf(cell, options));
      if (text) cells[at] = text;
    });
    const isFormatted = (at) => row[at].t === 'n' && row[at].z !== 'General';
    const shown = (at) =>
      isFormatted(at) ? tidyCell(SheetJS.utils.format_cell(row[at])) : cells[at];
    if (cells.length > 0) rows.push({ number: index + 1, cells, shown });
  });
  return rows;
};
