import { Readable } from 'node:stream';

const BYTE_ORDER_MARK = '\uFEFF';

// Spreadsheets run a cell that starts with one of these, even after spaces or in full-width form.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
// Spreadsheets in many countries also split on semicolons.
const NEEDS_QUOTES = /[",;\t\r\n]/;
const PLAIN = /^\w[^",;\t\r\n]*$/;

/**
 * V8 caches the text of numbers in long-lived memory, so coordinates and sums of money would pile up
 * there through a whole export. JSON gives the same text without the cache.
 */
const numberCell = (value) =>
  Number.isInteger(value) && Math.abs(value) < 1000 ? value : JSON.stringify(value);

/** One CSV cell. Nothing is blank, a number stays a number, and text can never run as a formula. */
export const csvCell = (value) => {
  if (typeof value === 'number') return numberCell(value);
  if (typeof value !== 'string') return value ?? '';
  if (PLAIN.test(value)) return value;
  const text = FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
};

export const csvLine = (values) => `${values.map(csvCell).join(',')}\r\n`;

async function* withHeader(columns, chunks) {
  yield BYTE_ORDER_MARK + csvLine(columns);
  yield* chunks;
}

/**
 * Streams a CSV download, asking `chunks` for more lines only as the client takes them. A failure
 * midway cuts the connection, so that a part is never taken for the whole.
 */
export const sendCsv = (reply, fileName, columns, chunks) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(withHeader(columns, chunks), { highWaterMark: 1 }));
