import { columnsReadFrom } from '../../domain/xlsform/columnsRead.js';
import Refusal from '../xlsform/Refusal.js';
import { checkTable, readTable } from './readTable.js';
import { YEAR_LAST } from './spellings.js';

const ROWS_SHOWN = 5;

const fold = (heading) => heading.toLowerCase().replace(/\s*::\s*/, '::');

/**
 * Gives a table's headings the letter case in which the form names them, so that `Name` serves for
 * `name`. Refuses a table that lacks the column from which a question takes its answers.
 */
const headingsFor = ({ languages }, { answers, labels, formulas }, columns) => {
  const translated = (languages ?? []).map((language) => `label::${language}`);
  const wanted = new Set([...answers, ...labels, ...formulas, ...translated]);
  const missing = [...wanted].filter((name) => !columns.includes(name));
  const byFolded = new Map(missing.map((name) => [fold(name), name]));
  const headings = columns.map((name) =>
    wanted.has(name) ? name : (byFolded.get(fold(name)) ?? name),
  );
  const column = answers.find((name) => !headings.includes(name));
  if (column) throw new Refusal('fileLacksColumn', { column, columns: columns.join(', ') });
  return headings;
};

/** Dates that are still written like 05/01/2027 could not be read, and a formula would get a blank. */
const refuseUnclearDates = ({ formulas }, { columns, rows }) => {
  for (const [at, column] of columns.entries()) {
    const cells = formulas.includes(column) ? rows.map((row) => row[at]).filter(Boolean) : [];
    if (cells.length > 0 && cells.every((cell) => YEAR_LAST.test(cell))) {
      throw new Refusal('unclearDates', { column, value: cells[0] });
    }
  }
};

/**
 * The stored `content` of a list, with what describes it. It is read from uploaded `bytes`, or is
 * given as a `table`. With a `form`, it is that form's file `name`.
 */
export const makeListFile = ({ bytes, table, form, name }) => {
  const read = table ?? readTable(Buffer.from(bytes));
  const used = form && columnsReadFrom(form, name);
  const headings = form ? headingsFor(form, used, read.columns) : read.columns;
  const { columns, rows } = checkTable({ columns: headings, rows: read.rows });
  if (form) refuseUnclearDates(used, { columns, rows });
  return {
    content: Buffer.from(JSON.stringify({ columns, rows })),
    columns,
    rowCount: rows.length,
    firstRows: rows.slice(0, ROWS_SHOWN),
  };
};
