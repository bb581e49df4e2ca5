// The look that the sheets of the tracking workbook share.
import { entryOf } from '../../domain/memoize.js';
import { decimalsFor, wholePercentOf } from '../../domain/reports/labels.js';
import { COLORS } from './colors.js';

const LINE_HEIGHT = 13.5;
// Excel's own limits.
const MAX_ROW_HEIGHT = 409;
const MAX_CELL_LENGTH = 32_767;

const argb = (color) => ({ argb: `FF${color}` });
const LINE = { style: 'thin', color: argb(COLORS.line) };

export const HEADER = { fill: COLORS.ink, color: COLORS.page, bold: true };

/** An indicator's value as a cell. A percentage is a true one, which Excel holds as a fraction. */
export const valueCell = ({ aggregation }, value) => {
  if (typeof value !== 'number') return null;
  if (aggregation === 'percent')
    return { value: Number((value / 100).toPrecision(15)), numFmt: '0.0%' };
  const decimals = Number.isInteger(value) ? '' : `.0${'#'.repeat(decimalsFor(value) - 1)}`;
  return { value, numFmt: `#,##0${decimals}` };
};

export const achievedCell = ({ percent, beyond } = {}) =>
  typeof percent === 'number'
    ? { value: wholePercentOf(percent) / 100, numFmt: beyond ? '0%"+"' : '0%' }
    : null;

const styleOf = ({ numFmt, fill, color = '000000', bold, indent, horizontal }) => ({
  numFmt: numFmt && `${numFmt}_)`,
  font: { name: 'Calibri', size: 10, bold, color: argb(color) },
  alignment: { vertical: 'top', wrapText: true, indent, horizontal: indent ? 'left' : horizontal },
  border: { top: LINE, left: LINE, bottom: LINE, right: LINE },
  ...(fill && { fill: { type: 'pattern', pattern: 'solid', fgColor: argb(fill) } }),
});

// The library works out each style object once, so cells that look alike share one.
const styles = new Map();

/**
 * Adds a row. A cell is a value, or `{ value, numFmt, across, ...look }`, where `across` merges so
 * many columns. A look has a `fill`, a `color`, `bold`, `indent` and `horizontal`.
 */
export const addRow = (sheet, cells, rowLook) => {
  const row = sheet.addRow([]);
  let [at, lines] = [1, 1];
  for (const given of cells) {
    const own = given !== null && typeof given === 'object' ? given : { value: given };
    const { value, across = 1, ...look } = { ...rowLook, ...own };
    const isText = typeof value === 'string';
    const cell = row.getCell(at);
    cell.value = isText ? value.slice(0, MAX_CELL_LENGTH) || null : value;
    cell.style = entryOf(styles, JSON.stringify(look), () => styleOf(look));
    if (across > 1) sheet.mergeCells(row.number, at, row.number, at + across - 1);
    if (isText) {
      const room = sheet.columns
        .slice(at - 1, at - 1 + across)
        .reduce((sum, { width }) => sum + width, 0);
      const needed = value
        .split('\n')
        .reduce((sum, line) => sum + Math.ceil(line.length / room || 1), 0);
      lines = Math.max(lines, needed);
    }
    at += across;
  }
  // Spreadsheets do not fit a row to merged cells, and not all of them do to any in a new file.
  row.height = Math.min(lines * LINE_HEIGHT + 3, MAX_ROW_HEIGHT);
  return row;
};

/** Adds a sheet that prints across A4 pages, under the project's name and a `note`. */
export const addSheet = (
  workbook,
  { project, period },
  { title, note, widths, pagesAcross = 1 },
) => {
  const sheet = workbook.addWorksheet(title, {
    views: [{ showGridLines: false }],
    pageSetup: {
      ...{ paperSize: 9, orientation: 'landscape' },
      ...{ fitToPage: true, fitToWidth: pagesAcross, fitToHeight: 0 },
      margins: { left: 0.4, right: 0.4, top: 0.5, bottom: 0.6, header: 0.3, footer: 0.3 },
    },
    headerFooter: { oddFooter: '&L&A&R&P / &N' },
  });
  sheet.columns = widths.map((width) => ({ width }));
  const addLine = (text, font) => {
    sheet.addRow([text]).font = { name: 'Calibri', color: argb(COLORS.muted), ...font };
  };
  addLine(project.name, { size: 16, bold: true, color: argb(COLORS.ink) });
  addLine(`${title} · ${period}`, { size: 12 });
  addLine(note, { size: 9 });
  return sheet;
};
