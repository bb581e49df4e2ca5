import { Readable } from 'node:stream';
import { plainDigits } from '../../domain/typed/plainDigits.js';

// Spreadsheets run a cell that starts with one of these signs, even after spaces or in full-width
// form. A plain signed number is harmless.
const FORMULA = /^(?![+-]\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;
// Spreadsheets in many countries also split on a semicolon or a tab.
const NEEDS_QUOTES = /[",;\t\r\n\ufeff]|^ | $/;
const BYTE_ORDER_MARK = '\ufeff';

const csvCell = (value) => {
  if (typeof value === 'number') return Number.isSafeInteger(value) ? value : plainDigits(value);
  if (value === null || value === undefined) return '';
  const text = String(value);
  if (FORMULA.test(text)) return `"'${text.replaceAll('"', '""')}"`;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
};

/** A CSV line for an array of values. A number stays a number, and text can never run as a formula. */
export const csvLine = (values) => `${values.map(csvCell).join(',')}\r\n`;

export const csvLines = (rows) => rows.map(csvLine).join('');

/** A whole CSV file, from its headings and the `chunks` of its lines. */
export async function* withHeader(headings, chunks) {
  yield BYTE_ORDER_MARK + csvLine(headings);
  yield* chunks;
}

/**
 * Streams a CSV download, asking `chunks` for more lines only as the client takes them. A failure
 * midway cuts the connection, so that a part is never taken for the whole.
 */
export const sendCsv = (reply, fileName, headings, chunks) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(withHeader(headings, chunks), { highWaterMark: 1 }));
