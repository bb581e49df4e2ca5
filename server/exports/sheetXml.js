// A sheet of an Excel workbook, as text. A library would build every cell in the main thread. Written
// so, its rows come from threads a page at a time, and only as fast as the client takes them.
import { offsetAt } from '../../domain/calendar.js';
import { isCalendarDate } from '../../domain/typed/isCalendarDate.js';
import { plainDigits } from '../../domain/typed/plainDigits.js';
import { escaped, MAIN, PROLOGUE, STYLED } from './workbookXml.js';

const DAY_MS = 86_400_000;
const DAY_OF_1970 = 25_569;
// Excel counts a 29 February 1900, so programs disagree on earlier days.
const FIRST_AGREED_DAY = 61;
const MAX_CELL_LENGTH = 32_767;
const MAX_FORMULA_TEXT_LENGTH = 255;
// Excel shows a longer whole number with an exponent, and keeps only 15 digits of any.
const LONG_NUMBER = 1e11;
const INEXACT_NUMBER = 1e15;

// Without the text format, such a cell turns into a number or a formula as soon as it is edited.
const LOOKS_TYPED = /^[\s\d=+\-@]/;

// A cell's content is all that follows its reference.
const textContent = (text, style = LOOKS_TYPED.test(text) ? STYLED.text : '') => {
  const spaces = /^\s|\s$|\n/.test(text) ? ' xml:space="preserve"' : '';
  const fitting = escaped(text.slice(0, MAX_CELL_LENGTH));
  return `${style} t="inlineStr"><is><t${spaces}>${fitting}</t></is>`;
};

const numberContent = (number) => {
  const size = Number.isInteger(number) ? Math.abs(number) : 0;
  if (size >= INEXACT_NUMBER) return textContent(plainDigits(number));
  return `${size >= LONG_NUMBER ? STYLED.whole : ''}><v>${number}</v>`;
};

/** A click opens the first photo. Photos' names are ours, and hold no quotation marks. */
const linkContent = (paths) => {
  if (paths.length > MAX_FORMULA_TEXT_LENGTH) return textContent(paths);
  const formula = escaped(`HYPERLINK("${paths.split('; ')[0]}","${paths}")`);
  return `${STYLED.link} t="str"><f>${formula}</f><v>${escaped(paths)}</v>`;
};

const dayAt = (ms) => {
  const day = ms / DAY_MS + DAY_OF_1970;
  return day >= FIRST_AGREED_DAY ? day : NaN;
};

/** A workbook holds dates and times as numbers of days. NaN means that a value stays text. */
const DAYS_OF = {
  date: (text) => (isCalendarDate(text) ? dayAt(Date.parse(text)) : NaN),
  time: (text) => Date.parse(`1970-01-01T${/^[\d:]*/.exec(text)[0]}Z`) / DAY_MS,
  datetime: (text, timeZone) => {
    const ms = Date.parse(text);
    return Number.isNaN(ms) ? NaN : dayAt(ms + offsetAt(ms, timeZone));
  },
};

const contentOf = (value, type, { timeZone, photosAt }) => {
  if (typeof value === 'number') return numberContent(value);
  if (typeof value === 'boolean') return ` t="b"><v>${Number(value)}</v>`;
  if (type === 'heading') return textContent(value, STYLED.heading);
  if (type === 'photo' && photosAt) return linkContent(value);
  const days = DAYS_OF[type]?.(value, timeZone);
  return Number.isFinite(days) ? `${STYLED[type]}><v>${days}</v>` : textContent(value);
};

const lettersOf = (at) =>
  (at < 26 ? '' : lettersOf(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

/** Rows of cells from `firstRow` on, each typed by its value and its column. */
export const sheetRows = (rows, columns, options) => {
  const letters = rows[0]?.map((_, at) => lettersOf(at));
  const rowOf = (cells, index) => {
    const number = options.firstRow + index;
    const cellOf = (value, at) =>
      value === null
        ? ''
        : `<c r="${letters[at]}${number}"${contentOf(value, columns[at]?.type, options)}</c>`;
    return `<row r="${number}">${cells.map(cellOf).join('')}</row>`;
  };
  return rows.map(rowOf).join('');
};

const LEAST_WIDTH = { datetime: 20, text: 20, gps: 28, photo: 28, multiselect: 24, select: 16 };

/** A sheet up to its first row of data. Its headings stay in view. */
export const sheetStart = (columns) => {
  const widths = columns.map(({ heading, type }, at) => {
    const width = Math.min(Math.max(heading.length + 5, LEAST_WIDTH[type] ?? 12), 40);
    return `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`;
  });
  const asHeadings = columns.map(() => ({ type: 'heading' }));
  return [
    `${PROLOGUE}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">`,
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    `</sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>`,
    sheetRows([columns.map(({ heading }) => heading)], asHeadings, { firstRow: 1 }),
  ].join('');
};

export const sheetEnd = (columns, lastRow) =>
  `</sheetData><autoFilter ref="A1:${lettersOf(columns.length - 1)}${lastRow}"/></worksheet>`;
