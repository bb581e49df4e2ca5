import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { plainDigits } from '../../domain/typed/plainDigits.js';

const BYTE_ORDER_MARK = '\uFEFF';

// Spreadsheets run a cell that starts with one of these, even after spaces or in full-width form.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
const SIGNED_NUMBER = /^[+-]\d+(\.\d+)?$/;

const withoutFormula = (text) =>
  FORMULA.test(text) && !SIGNED_NUMBER.test(text) ? `'${text}` : text;

const FORMAT = {
  record_delimiter: 'windows',
  // Spreadsheets in many countries also split on semicolons.
  quoted_match: /[;\t\r\n]/,
  cast: { string: withoutFormula, number: plainDigits, boolean: String },
};

/** CSV lines for arrays of values. A number stays a number, and text can never run as a formula. */
export const csvLines = (rows) => stringify(rows, FORMAT);

export const csvLine = (values) => csvLines([values]);

async function* withHeader(headings, chunks) {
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
