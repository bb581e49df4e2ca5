import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { plainDigits } from '../../domain/typed/plainDigits.js';

// Spreadsheets run a cell that starts with one of these signs, even after spaces or in full-width
// form. A plain signed number is harmless.
const FORMULA = /^(?![+-]\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;
// Spreadsheets in many countries also split on these.
const OTHER_SEPARATOR = /[;\t]/;

const FORMAT = {
  escapeFormulae: FORMULA,
  quotes: (value) => typeof value === 'string' && OTHER_SEPARATOR.test(value),
};

const withoutExponent = (value) =>
  typeof value === 'number' && !Number.isSafeInteger(value) ? plainDigits(value) : value;

/** CSV lines for arrays of values. A number stays a number, and text can never run as a formula. */
export const csvLines = (rows) => {
  const cells = rows.map((row) => row.map(withoutExponent));
  return rows.length > 0 ? `${Papa.unparse(cells, FORMAT)}\r\n` : '';
};

export const csvLine = (values) => csvLines([values]);

/** A whole CSV file, from its headings and the `chunks` of its lines. */
export async function* withHeader(headings, chunks) {
  yield Papa.BYTE_ORDER_MARK + csvLine(headings);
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
