import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { LOCALES } from '../../domain/reports/labels.js';
import { COLORS, TONES } from './colors.js';

// Lengths are in twentieths of a point, and type sizes in half points. The page is A4, on its side.
const PAGE = { width: 11_906, height: 16_838, orientation: 'landscape' };
const MARGIN = 1000;
const TABLE_WIDTH = PAGE.height - 2 * MARGIN;

const LINE = { style: 'single', size: 4, color: COLORS.line };
const SIDES = ['top', 'bottom', 'left', 'right'];
const onEach = (sides, value) => Object.fromEntries(sides.map((side) => [side, value]));

const STYLE_OF = {
  title: 'Title',
  subtitle: 'Subtitle',
  heading: 'Heading1',
  text: 'Normal',
  note: 'Note',
};

const style = (id, run, spacing) => ({
  id,
  name: id,
  basedOn: 'Normal',
  run,
  paragraph: { spacing },
});

const stylesIn = (language) => ({
  default: {
    document: { run: { font: 'Calibri', size: 21, language: { value: LOCALES[language] } } },
    title: { run: { size: 44, bold: true, color: COLORS.ink } },
    heading1: {
      run: { size: 28, bold: true, color: COLORS.ink },
      paragraph: { keepNext: true, outlineLevel: 0, spacing: { before: 360, after: 120 } },
    },
  },
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', paragraph: { spacing: { after: 120 } } },
    style('Subtitle', { size: 26, color: COLORS.muted }),
    style('Note', { size: 18, color: COLORS.muted }, { before: 80, after: 80 }),
    style('TableText', { size: 18 }, { before: 30, after: 30 }),
  ],
});

// XML cannot hold most control characters, and Word refuses a whole file for one of them.
const printable = (text) => text.replace(/[\p{Cc}\ufffe\uffff]/gu, ' ');

const cellOf = (cell, { width, isNumber }, { fill, columnSpan, keepNext, indent, ...run }) => {
  const { label, text, tone } = typeof cell === 'string' ? { text: cell } : cell;
  const lineOf = (line, more) =>
    new Paragraph({
      style: 'TableText',
      alignment: isNumber ? 'right' : undefined,
      keepNext,
      indent,
      children: [new TextRun({ text: printable(line), ...run, ...more })],
    });
  const toned = tone && { color: TONES[tone].color, bold: true };
  const shade = TONES[tone]?.tint ?? fill;
  return new TableCell({
    width: { size: width, type: 'dxa' },
    columnSpan,
    shading: shade && { type: 'clear', fill: shade },
    children: [
      ...(label ? [lineOf(label, { bold: true, color: COLORS.ink })] : []),
      ...text.split('\n').map((line) => lineOf(line, toned)),
    ],
  });
};

const tableOf = (table) => {
  const whole = table.columns.reduce((sum, { width }) => sum + width, 0);
  const columns = table.columns.map((one) => ({
    ...one,
    width: Math.floor((one.width * TABLE_WIDTH) / whole),
  }));
  const titles = columns.map((one) =>
    cellOf(one.title, one, { fill: COLORS.ink, color: COLORS.page, bold: true, keepNext: true }),
  );
  const cellsOf = ({ heading, cells, isPart }) => {
    if (heading) {
      const look = { fill: COLORS.card, color: COLORS.ink, bold: true, keepNext: true };
      return [cellOf(heading, { width: TABLE_WIDTH }, { ...look, columnSpan: columns.length })];
    }
    const lookAt = (index) =>
      isPart ? { color: COLORS.muted, indent: index === 0 ? { left: 240 } : undefined } : {};
    return cells.map((cell, index) => cellOf(cell, columns[index], lookAt(index)));
  };
  return new Table({
    layout: 'fixed',
    width: { size: TABLE_WIDTH, type: 'dxa' },
    columnWidths: columns.map(({ width }) => width),
    borders: onEach([...SIDES, 'insideHorizontal', 'insideVertical'], LINE),
    margins: { top: 20, bottom: 20, left: 90, right: 90 },
    rows: [
      new TableRow({ tableHeader: true, cantSplit: true, children: titles }),
      ...table.rows.map(
        (row) => new TableRow({ cantSplit: fitsPage(row), children: cellsOf(row) }),
      ),
    ],
  });
};

/** Word cuts off a row that may not split and is taller than the page. */
const fitsPage = (row) => JSON.stringify(row).length < 800;

/** An editable Word file from the blocks of domain/reports/document.js. */
export const writeWordFile = (blocks, language) => {
  const [{ text: title }, { text: subtitle }] = blocks;
  const pageLine = new TextRun({
    children: [printable(`${title} · ${subtitle} · `), PageNumber.CURRENT],
  });
  const section = {
    properties: { page: { size: PAGE, margin: { ...onEach(SIDES, MARGIN), footer: MARGIN / 2 } } },
    footers: {
      default: new Footer({
        children: [new Paragraph({ style: 'Note', alignment: 'right', children: [pageLine] })],
      }),
    },
    children: blocks.map((block) =>
      block.columns
        ? tableOf(block)
        : new Paragraph({ style: STYLE_OF[block.style], text: printable(block.text) }),
    ),
  };
  const about = { title: printable(title), creator: 'Fieldframe', lastModifiedBy: 'Fieldframe' };
  return Packer.toBuffer(
    new Document({ ...about, styles: stylesIn(language), sections: [section] }),
  );
};
