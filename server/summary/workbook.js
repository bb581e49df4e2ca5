import { describeSummary, tableOfQuestion } from '../../domain/summary/table.js';
import wording from '../../domain/summary/wording.js';
import { plainDigits } from '../../domain/typed/plainDigits.js';
import { COLORS } from '../reports/colors.js';
import { addRow, addSheet, HEADER, valueCell } from '../reports/sheets.js';

const write = (value) => (typeof value === 'number' ? plainDigits(value) : value);

/** A figure and its share, each in a typed cell. The only figures that are text are dates. */
const cellsOf = ({ value, share } = {}) => [
  typeof value === 'string'
    ? { value: new Date(value), numFmt: 'yyyy-mm-dd' }
    : valueCell({}, value),
  share === undefined ? null : { value: share, numFmt: '0.0%' },
];

/** A thread's job: a summary as an Excel file, with a table for each question. */
export const makeSummaryWorkbook = async (db, summary, { locale, isFiltered, ...filters }) => {
  const { default: ExcelJS } = await import('exceljs');
  const words = wording[Object.hasOwn(wording, locale) ? locale : 'en'];
  const { count, note } = describeSummary(summary, filters, words, write);
  const pairs = Array(1 + (summary.by?.groups.length ?? 0)).fill([13, 9]);
  const workbook = new ExcelJS.Workbook();
  const sheet = addSheet(
    workbook,
    { project: summary, period: count },
    {
      title: words.title,
      note: isFiltered ? `${words.filtered} ${note}` : note,
      widths: [60, ...pairs.flat()],
    },
  );
  for (const question of summary.questions) {
    const { headings, lines } = tableOfQuestion(question, summary.by, words, write);
    const titles = headings.map((value) => ({ value, across: 2, horizontal: 'center' }));
    sheet.addRow([]);
    addRow(sheet, [`${question.label} (${question.key})`, ...titles], HEADER);
    for (const { label, cells, isBase } of lines) {
      const look = isBase ? { color: COLORS.muted } : {};
      addRow(sheet, [label, ...headings.flatMap((_, at) => cellsOf(cells[at]))], look);
    }
  }
  return workbook.xlsx.writeBuffer();
};
