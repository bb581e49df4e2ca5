import { parse } from 'csv-parse/sync';
import Refusal from '../xlsform/Refusal.js';
import { findHeader } from './header.js';
import { respellColumns } from './spellings.js';
import { tidyCell } from './workbook.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 50;

const parseRows = (bytes, delimiter, most) => {
  const toRow = (record, { lines }) => {
    const cells = record.map(tidyCell);
    return cells.some(Boolean) ? { number: lines, cells } : null;
  };
  return parse(bytes, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record: toRow,
    to: most,
  });
};

/** How well a separator cuts the first rows: into several cells, as many in each as in the header. */
const fitOf = (bytes, separator) => {
  try {
    const rows = parseRows(bytes, separator, SAMPLE_ROWS);
    const width = rows[findHeader(rows)]?.cells.length ?? 0;
    const alike = rows.filter(({ cells }) => cells.length === width).length;
    return width > 1 ? alike + 1 - 1 / width : 0;
  } catch {
    return 0;
  }
};

/** Up to `most` of a CSV file's rows that hold anything, each with its line's `number`. */
export const readCsvRows = (bytes, most) => {
  const fits = SEPARATORS.map((separator) => fitOf(bytes, separator));
  const separator = SEPARATORS[fits.indexOf(Math.max(...fits))];
  let rows;
  try {
    rows = parseRows(bytes, separator, most);
  } catch (error) {
    throw new Refusal(error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'unclosedQuote' : 'notATable');
  }
  const rowWith = (character) =>
    rows.find(({ cells }) => cells.some((cell) => cell.includes(character)));
  if (rowWith('\0')) throw new Refusal('notATable');
  const garbled = rowWith('\ufffd');
  if (garbled) throw new Refusal('notUtf8', { row: garbled.number });
  respellColumns(
    rows.slice(findHeader(rows) + 1).map(({ cells }) => cells),
    separator,
  );
  return rows;
};
