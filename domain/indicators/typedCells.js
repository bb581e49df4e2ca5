// Reads what is typed or pasted into the tracking table.
import { addPeriods } from '../calendar.js';
import { plainText } from '../typed/plainText.js';
import { readNumber } from '../typed/readNumber.js';
import { periodOf, spanAround } from './periods.js';

/**
 * A cell's `numbers`, as `{ value }`, or as `{ top, bottom }` for "17/25" where it `takesFraction`;
 * or else its `problem`. A percent sign is ignored. `reading` says whether "1,200" is 'whole' or
 * 'decimal', once the user has been asked.
 */
export const readCell = (text, { decimalMark, takesFraction, reading }) => {
  const sides = takesFraction && /^[^/]+\/[^/]+$/.test(text.trim()) ? text.split('/') : [text];
  const read = sides.map((side) => {
    const { value, problem } = readNumber(side.trim().replace(/(.)[%٪]$/, '$1'), { decimalMark });
    return problem?.code === 'ambiguousNumber' && reading
      ? { value: problem.params[reading] }
      : { value, problem };
  });
  const problem = read.find((side) => side.problem)?.problem;
  if (problem) return { problem };
  const [top, bottom] = read.map(({ value }) => value);
  return { numbers: read.length === 1 ? { value: top } : { top, bottom } };
};

const isEmptyCell = (text) => /^[-–—]?$/.test(plainText(text));

/**
 * Where the cells of a block from a spreadsheet go, as `{ indicator, span, text }`. Each line is the
 * next of `indicators`, and each cell that indicator's next period, from the one where `span` ends.
 * An empty cell or a dash changes nothing. `spareRows` counts the lines with no indicator left.
 */
export const placePasted = (block, indicators, span) => {
  const rows = block.split(/\r\n|\r|\n/).map((line) => line.split('\t'));
  const cells = rows.slice(0, indicators.length).flatMap((texts, row) => {
    const indicator = indicators[row];
    const spanAt = (column) =>
      spanAround(indicator, addPeriods(periodOf(indicator, span.to), indicator.frequency, column));
    return texts.flatMap((text, column) =>
      isEmptyCell(text) ? [] : [{ indicator, span: spanAt(column), text }],
    );
  });
  const spareRows = rows
    .slice(indicators.length)
    .filter((texts) => !texts.every(isEmptyCell)).length;
  return { cells, spareRows };
};
