import * as SheetJS from '@e965/xlsx';
import { isSet } from '../../../domain/forms/values.js';
import { MAX_CELL_LENGTH } from '../limits.js';
import Refusal from '../Refusal.js';

const TEXT_FORMAT = '@';
const [NARROWEST, WIDEST] = [14, 50];
const ROWS_MEASURED = 200;

const isFilled = (value) => isSet(value) && value !== '';

/** Every cell is text, and formatted as text, so that `=1+1` or `007` stays so even when edited. */
const cellOf = (value, place) => {
  if (!isFilled(value)) return undefined;
  // A workbook spells control characters as _x0007_, so that spelling itself has to be escaped.
  const text = String(value).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  if (text.length > MAX_CELL_LENGTH) {
    throw new Refusal('cellTooLong', { ...place, limit: MAX_CELL_LENGTH });
  }
  return { t: 's', v: text, z: TEXT_FORMAT };
};

const sheetOf = ({ columns, rows }) => {
  const nameAt = Math.max(0, columns.indexOf('name'));
  const cells = [columns, ...rows].map((row) =>
    columns.map((column, at) => cellOf(row[at], { column, name: row[nameAt] })),
  );
  const sheet = SheetJS.utils.aoa_to_sheet(cells, { dense: true });
  const lengthsAt = (at) => cells.slice(0, ROWS_MEASURED).map((row) => row[at]?.v.length ?? 0);
  sheet['!cols'] = columns.map((_, at) => ({
    wch: Math.min(WIDEST, Math.max(NARROWEST, ...lengthsAt(at))),
  }));
  return sheet;
};

/** Writes `{ sheetName: { columns, rows } }` as an .xlsx. */
export const writeTables = (tables) => {
  const book = SheetJS.utils.book_new();
  for (const [name, table] of Object.entries(tables)) {
    SheetJS.utils.book_append_sheet(book, sheetOf(table), name);
  }
  return SheetJS.write(book, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  });
};

/** Rows that are objects as a table, which has the `usualColumns` and then any in use. */
export const tableOf = (records, usualColumns) => {
  const used = new Set(usualColumns);
  for (const record of records) {
    for (const column of Object.keys(record)) if (isFilled(record[column])) used.add(column);
  }
  const columns = [...used];
  return { columns, rows: records.map((record) => columns.map((column) => record[column])) };
};
