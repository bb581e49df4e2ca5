/*
 * A spreadsheet writes numbers and dates into a CSV file as its country spells them, but formulas
 * read only 1300.25 and 2025-01-31. A column is respelt when all its cells agree on one spelling.
 */
import { isCalendarDate } from '../../domain/typed/isCalendarDate.js';

const numbersWith = (mark, pattern) => (cells) =>
  // Without a decimal mark, "221 770 123" and "101,102" are more likely codes than amounts.
  cells.every((cell) => pattern.test(cell)) && cells.some((cell) => cell.includes(mark))
    ? (cell) => cell.replace(/[^\d-]/g, (sign) => (sign === mark ? '.' : ''))
    : undefined;

const withDecimalComma = numbersWith(',', /^-?(\d+|\d{1,3}([\s.]\d{3})+)(,\d+)?$/);
const withDecimalPoint = numbersWith('.', /^-?(\d+|\d{1,3}([\s,]\d{3})+)(\.\d+)?$/);

/** A date with its year last, whose day and month could be either way round. */
export const YEAR_LAST = /^(\d\d?)[/.-](\d\d?)[/.-]((?:19|20)\d\d)$/;

const dateReader = (pattern, order) => (cell) =>
  pattern.test(cell) && cell.replace(pattern, order).replace(/\b\d\b/g, '0$&');

const DATE_READERS = [
  dateReader(/^((?:19|20)\d\d)[/.](\d\d?)[/.](\d\d?)$/, '$1-$2-$3'),
  dateReader(YEAR_LAST, '$3-$2-$1'),
  // No country puts the month first between dots.
  dateReader(/^(\d\d?)[/-](\d\d?)[/-]((?:19|20)\d\d)$/, '$3-$1-$2'),
];

const asDates = (cells) => {
  const fitting = DATE_READERS.filter((read) => cells.every((cell) => isCalendarDate(read(cell))));
  const agree = fitting.every((read) => cells.every((cell) => read(cell) === fitting[0](cell)));
  return agree ? fitting[0] : undefined;
};

/** Respells the columns of a CSV file's rows, in place. */
export const respellColumns = (rows, separator) => {
  // Spreadsheets separate cells with semicolons where the comma is the decimal mark.
  const spellings = [separator === ';' && withDecimalComma, withDecimalPoint, asDates].filter(
    Boolean,
  );
  rows[0]?.forEach((_, at) => {
    const filled = rows.filter((row) => row[at]);
    const cells = filled.map((row) => row[at]);
    const respell = spellings.map((spelling) => spelling(cells)).find(Boolean);
    if (respell) for (const row of filled) row[at] = respell(row[at]);
  });
};
