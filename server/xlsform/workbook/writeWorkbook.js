import * as SheetJS from '@e965/xlsx';
import { isSet } from '../../../domain/forms/values.js';
import { MAX_CELL_LENGTH } from '../limits.js';
import Refusal from '../Refusal.js';

const TEXT_FORMAT = '@';
const WIDE_COLUMNS = [
  'label',
  'hint',
  'relevant',
  'constraint',
  'constraint_message',
  'form_title',
];

const isFilled = (value) => isSet(value) && value !== '';

/** Every cell is text, and formatted as text, so that `=1+1` or `007` stays so even when edited. */
const cellOf = (row, column) => {
  if (!isFilled(row[column])) return undefined;
  // A workbook spells control characters as _x0007_, so that spelling itself has to be escaped.
  const text = String(row[column]).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  if (text.length > MAX_CELL_LENGTH) {
    throw new Refusal('cellTooLong', { column, name: row.name, limit: MAX_CELL_LENGTH });
  }
  return { t: 's', v: text, z: TEXT_FORMAT };
};

/** Writes `{ sheetName: rows }` as an .xlsx. A sheet has its `usualColumns`, then any in use. */
export const writeWorkbook = (sheets, usualColumns) => {
  const book = SheetJS.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const used = rows.flatMap((row) => Object.keys(row).filter((column) => isFilled(row[column])));
    const columns = [...new Set([...usualColumns[name], ...used])];
    const cells = rows.map((row) => columns.map((column) => cellOf(row, column)));
    const sheet = SheetJS.utils.aoa_to_sheet([columns, ...cells], { dense: true });
    sheet['!cols'] = columns.map((column) => ({ wch: WIDE_COLUMNS.includes(column) ? 45 : 24 }));
    SheetJS.utils.book_append_sheet(book, sheet, name);
  }
  return SheetJS.write(book, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  });
};
