import { foldForSearch } from '../../typed/foldForSearch.js';
import { optionRowsFor } from './options.js';

// A spreadsheet puts quotes around a cell that holds a line break, a tab or a quote.
const CELL = /(?:"((?:[^"]|"")*)"(?=[\t\r\n]|$)|([^\t\r\n]*))(\t|\r\n|\r|\n|$)/g;

const tidy = (text) => text.replace(/\s+/g, ' ').trim();

/** The cells of each line that has any text. */
const rowsOf = (text) => {
  const rows = [[]];
  for (const [, quoted, plain, end] of text.matchAll(CELL)) {
    const cell = tidy(quoted?.replace(/""/g, '"') ?? plain);
    if (cell !== '') rows.at(-1).push(cell);
    if (end !== '\t') rows.push([]);
  }
  return rows.filter((cells) => cells.length > 0);
};

const VALUE_HEADERS = ['value', 'name', 'code', 'key', 'id', 'valeur'];
const LABEL_HEADER = /^(label|libelle|name|nom|etiquette)($|:)/;

const headsColumns = (value, label) =>
  VALUE_HEADERS.includes(foldForSearch(value)) && LABEL_HEADER.test(foldForSearch(label));

/** How much a column looks like codes: numbers most, then single words without capitals. */
const codeScore = (pairs, column) =>
  pairs.reduce((score, cells) => {
    if (/^-?\d+$/.test(cells[column])) return score + 2;
    return /[\s\p{Lu}]/u.test(cells[column]) && !/\d/.test(cells[column]) ? score : score + 1;
  }, 0);

/**
 * The `{ label, value? }` options in pasted text: one label per line, or two spreadsheet columns.
 * Values come first, unless a header or the look of the columns says that labels do.
 */
export const readPastedOptions = (text) => {
  const rows = rowsOf(text);
  const pairs = rows.filter((cells) => cells.length > 1);
  const [first] = pairs;
  const headed = first && [0, 1].find((column) => headsColumns(first[column], first[1 - column]));
  const valueColumn = headed ?? (codeScore(pairs, 1) > codeScore(pairs, 0) ? 1 : 0);
  // Whatever stands above a header is a title.
  return rows
    .slice(headed === undefined ? 0 : rows.indexOf(first) + 1)
    .map((cells) =>
      cells.length > 1
        ? { value: cells[valueColumn], label: cells[1 - valueColumn] }
        : { label: cells[0] },
    );
};

// "# of children" is a question.
const HEADING = /^(?!# ?(?:of |de |d['’]))#+ ?(.+)$/;
const TICK_BOX = /^(?:[☐□▢]|\[ ?\]) ?(.+)$/;
const BULLET = /^(?:[-–•◦○●▪]|\* |\( ?\)|\(?[a-z]\)|[a-z]\. ) ?(.+)$/;
// With no mark after it, a number that the sentence goes on from is a word: "CD4 count".
const NUMBERING =
  /^(?:[A-Z]{0,2}\d+(?:\.\d+)*[a-z]?[.):] |(?:[A-Z]{1,2}\d+|\d+(?:\.\d+)+) (?!\p{Ll}))/u;
const YES_NO = ['yes no', 'oui non'];

const withOptions = ({ labels, ...entry }) => {
  if (!labels?.length) return entry;
  if (YES_NO.includes(foldForSearch(labels.join(' ')))) return { ...entry, type: 'yesno' };
  const options = labels.map((label) => ({ label }));
  return { ...entry, options: optionRowsFor(options, (offset) => `o${offset}`) };
};

/**
 * The questions and sections in a pasted questionnaire, for `addItems`. Each line is a question,
 * required if it ends in "*". Bulleted lines are its options, and "#" starts a section.
 */
export const readPastedQuestions = (text) => {
  const entries = [];
  for (const line of text
    .split(/[\r\n]+/)
    .map(tidy)
    .filter(Boolean)) {
    const [heading, tickBox, bullet] = [HEADING, TICK_BOX, BULLET].map((at) => at.exec(line)?.[1]);
    const question = entries.at(-1)?.labels && entries.at(-1);
    if (heading) {
      entries.push({ kind: 'section', label: heading });
    } else if (question && (tickBox ?? bullet)) {
      question.type = tickBox ? 'multiselect' : 'select';
      question.labels.push(tickBox ?? bullet);
    } else {
      const label = line.replace(NUMBERING, '').replace(/ ?\*$/, '');
      entries.push({ kind: 'question', label, required: line.endsWith('*'), labels: [] });
    }
  }
  return entries.map(withOptions);
};
