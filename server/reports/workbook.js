import ExcelJS from 'exceljs';
import { addsUp } from '../../domain/indicators/definition.js';
import { partOf } from '../../domain/indicators/figures.js';
import { cellsOf, shortestFrequency, trackingColumns } from '../../domain/indicators/report.js';
import { fillIn } from '../../domain/reports/labels.js';
import { COLORS, TONES } from './colors.js';
import { achievedCell, addRow, addSheet, HEADER, valueCell } from './sheets.js';

const PERIODS_PER_PAGE = 5;
const RIGHT = { horizontal: 'right' };

const addIndicator = (sheet, { labels, words }, columns, row) => {
  const { indicator, standing, form, tone } = row;
  const value = (number) => valueCell(indicator, number);
  const cells = cellsOf(indicator, columns);
  addRow(sheet, [
    ...[indicator.code, indicator.name, indicator.unit, words.frequencies[indicator.frequency]],
    value(indicator.baseline) ?? { value: labels.words.notMeasured, ...RIGHT },
    ...cells.flatMap((cell) => [
      value(cell?.target),
      value(cell?.figure?.value),
      achievedCell(cell),
    ]),
    ...[value(indicator.target), { ...value(standing.actual), bold: true }, achievedCell(standing)],
    {
      value: row.status,
      ...(tone && { fill: TONES[tone].tint, color: TONES[tone].color, bold: true }),
    },
    row.basis,
    row.comments.map((comment) => fillIn(words.labelled, comment)).join('\n'),
  ]);
  const figures = [...cells.map((cell) => cell?.figure), standing.figure];
  for (const { key, title, groups } of labels.breakdowns(indicator, form, figures)) {
    for (const { group, label } of groups) {
      const name = { value: fillIn(words.labelled, { label: title, text: label }), indent: 1 };
      const parts = figures.map((figure) => partOf(indicator, figure, key, group));
      const values = parts.flatMap((part) => [null, value(part?.value), null]);
      const basis = row.basisOfPart(parts.at(-1));
      const added = addRow(sheet, [null, name, null, null, null, ...values, null, basis, null], {
        color: COLORS.muted,
      });
      added.outlineLevel = 1;
    }
  }
};

const addTrackingTable = (workbook, report, by) => {
  const { project, range, rows, entries, labels, words } = report;
  const indicators = rows.map(({ indicator }) => indicator);
  const frequency = by ?? shortestFrequency(indicators);
  const columns = trackingColumns(indicators, { project, range, frequency });
  const periods = [...columns.map((span) => labels.range(span, project)), words.toDate];
  const widths = [6, 36, 9, 11, 9, ...periods.flatMap(() => [8, 8, 7]), 11, 18, 36];
  const pagesAcross = Math.ceil(periods.length / PERIODS_PER_PAGE);
  const sheet = addSheet(workbook, report, {
    title: words.tracking,
    note: fillIn(words.made, { date: labels.date(report.today) }),
    widths,
    pagesAcross,
  });

  const top = periods.map((value) => ({ value, across: 3, horizontal: 'center' }));
  const { number: first } = addRow(sheet, [{ across: 5 }, ...top, { across: 3 }], HEADER);
  const numberTitles = [
    words.baseline,
    ...columns.flatMap(() => [words.target, words.actual, '%']),
    ...[words.endTarget, words.actual, '%'],
  ].map((value) => ({ value, ...RIGHT }));
  addRow(
    sheet,
    [
      words.code,
      words.indicator,
      words.unit,
      words.frequency,
      ...numberTitles,
      words.status,
      words.basis,
      words.comments,
    ],
    HEADER,
  );
  Object.assign(sheet.views[0], { state: 'frozen', xSplit: 2, ySplit: first + 1 });
  Object.assign(sheet.pageSetup, {
    printTitlesRow: `${first}:${first + 1}`,
    printTitlesColumn: 'A:B',
  });
  // Breakdowns fold under the row above them, and start unfolded.
  Object.assign(sheet.properties, {
    outlineLevelRow: 2,
    outlineProperties: { summaryBelow: false },
  });

  for (const { heading, rows: own } of entries.filter((entry) => entry.rows.length > 0)) {
    const cells = [{ value: heading, across: 2 }, { across: widths.length - 2 }];
    addRow(sheet, cells, { fill: COLORS.card, color: COLORS.ink, bold: true });
    for (const row of own) addIndicator(sheet, report, columns, row);
  }
  addRow(sheet, [{ value: `${report.dates}\n${words.method} ${words.periodMethod}`, across: 2 }], {
    color: COLORS.muted,
  });
  // A number that is wider than its column shows only as ###.
  for (const column of sheet.columns) {
    const largest = column.values
      .filter(Number.isFinite)
      .reduce((a, b) => Math.max(a, Math.abs(b)), 0);
    column.width = Math.max(column.width, labels.number(Math.round(largest)).length + 4);
  }
};

const addDefinitions = (workbook, report) => {
  const { entries, words } = report;
  const widths = [14, 42, 56, 36, 28];
  const sheet = addSheet(workbook, report, {
    title: words.definitions,
    note: report.dates,
    widths,
  });
  const titles = ['entry', 'indicator', 'definition', 'verification', 'toDate'];
  addRow(
    sheet,
    titles.map((name) => words[name]),
    HEADER,
  );
  for (const entry of entries) {
    for (const { indicator, title, verification } of entry.rows) {
      const { definition, cumulative } = indicator;
      const actualIs =
        words.actualIs[(addsUp(indicator) && 'added') || (cumulative ? 'pooled' : 'latest')];
      addRow(sheet, [entry.title, title, definition, verification, actualIs]);
    }
  }
};

const addLateAdjustments = (workbook, report) => {
  const { rows, words } = report;
  const sheet = addSheet(workbook, report, {
    title: words.late,
    note: words.lateNote,
    widths: [70, 16, 16, 24],
  });
  const numberTitles = [words.reported, words.nowGives].map((value) => ({ value, ...RIGHT }));
  addRow(sheet, [words.indicator, words.period, ...numberTitles], HEADER);
  for (const { indicator, title, late } of rows) {
    for (const { period, values } of late) {
      addRow(sheet, [title, period, ...values.map((value) => valueCell(indicator, value))]);
    }
  }
};

/** The tracking table of a report from `prepareReport` as an Excel file, with columns `by` a frequency. */
export const writeWorkbook = (report, by) => {
  const workbook = new ExcelJS.Workbook();
  workbook.creator = 'Fieldframe';
  addTrackingTable(workbook, report, by);
  addDefinitions(workbook, report);
  if (report.rows.some(({ late }) => late.length > 0)) addLateAdjustments(workbook, report);
  return workbook.xlsx.writeBuffer();
};
