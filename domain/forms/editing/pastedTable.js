import { foldForSearch } from '../../typed/foldForSearch.js';

/** The cells of each line that has any text. A spreadsheet quotes a cell that holds a break or a quote. */
const splitBy = (text, separator) => {
  const cell = new RegExp(
    `(?:"((?:[^"]|"")*)"(?=[${separator}\\r\\n]|$)|([^${separator}\\r\\n]*))(${separator}|\\r\\n|\\r|\\n|$)`,
    'g',
  );
  const rows = [[]];
  for (const [, quoted, plain, end] of text.matchAll(cell)) {
    rows.at(-1).push((quoted?.replace(/""/g, '"') ?? plain).replace(/\s+/g, ' ').trim());
    if (end !== separator) rows.push([]);
  }
  return rows.filter((cells) => cells.some(Boolean));
};

const filledIn = (cells) => cells.filter(Boolean).length;

/**
 * Pasted text as rows of equal length, without empty columns or a title above them. Tabs part the
 * cells. So do semicolons or commas, if they give every line the same `fewestColumns` or more.
 */
export const readPastedTable = (text, fewestColumns = 2) => {
  const isTable = ([first, ...rest]) =>
    rest.length > 0 &&
    first.length >= fewestColumns &&
    rest.every(({ length }) => length === first.length);
  const byMark = text.trim().includes('\t')
    ? undefined
    : [';', ','].map((mark) => splitBy(text, mark)).find(isTable);
  const lines = byMark ?? splitBy(text, '\t');
  const start = lines.findIndex((cells) => filledIn(cells) > 1);
  if (start < 0) return lines.map((cells) => cells.filter(Boolean));

  const rows = looksLikeHeader(lines[start]) ? lines.slice(start) : lines;
  const width = rows.reduce((widest, { length }) => Math.max(widest, length), 0);
  const used = Array.from({ length: width }, (_, at) => at).filter((at) =>
    rows.some((cells) => cells[at]),
  );
  return rows.map((cells) => used.map((at) => cells[at] ?? ''));
};

/** The words of a column's heading, folded: "Admin1_PCODE" is admin1 and pcode. */
export const wordsOf = (heading) =>
  foldForSearch(heading.replace(/([a-z\d])([A-Z])/g, '$1 $2'))
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

export const CODE_WORDS = ['value', 'code', 'pcode', 'key', 'id', 'valeur', 'cle'];
const LABEL_WORDS = ['label', 'libelle', 'etiquette'];
export const NAME_WORDS = [...LABEL_WORDS, 'name', 'nom'];
/** Kinds of place that are in this order, from broad to narrow, wherever they are used together. */
export const PLACE_WORDS = ['region', 'district', 'ward', 'village'];

const hasWord = (heading, words) => wordsOf(heading).some((word) => words.includes(word));

/** Whether a row names its columns. "Village" does, but "Village 7" and "Kayes region" do not. */
const looksLikeHeader = (cells) =>
  cells.length > 1 &&
  !cells.some((cell) => /^[\d.-]+$/.test(cell)) &&
  (cells.some(
    (cell) => wordsOf(cell).length <= 2 && hasWord(cell, [...CODE_WORDS, ...NAME_WORDS]),
  ) ||
    cells.filter((cell) => PLACE_WORDS.includes(foldForSearch(cell))).length > 1);

/** How much a column looks like codes: numbers most, then single words without capitals. */
const codeScore = (rows, column) =>
  rows.reduce((score, { [column]: cell }) => {
    if (/^-?\d+$/.test(cell)) return score + 2;
    return cell === '' || (/[\s\p{Lu}]/u.test(cell) && !/\d/.test(cell)) ? score : score + 1;
  }, 0);

/** The likeliest reading of a table of options: `{ hasHeader, label, value }`, with columns by position. */
export const guessOptionColumns = (table) => {
  const [first = []] = table;
  if (first.length < 2) return { hasHeader: false, label: 0 };
  const hasHeader = looksLikeHeader(first);
  const rows = table.slice(hasHeader ? 1 : 0);
  const positions = first.map((_, at) => at);
  const headed = (words, taken) =>
    positions.find((at) => hasHeader && at !== taken && hasWord(first[at], words));
  // Each option has its own value and label, so a column that repeats itself is neither.
  const variety = positions.map((at) => new Set(rows.map((cells) => cells[at])).size);
  const [one, other] = [...positions]
    .reverse()
    .sort((a, b) => variety[b] - variety[a])
    .slice(0, 2)
    .sort((a, b) => a - b);

  const named =
    headed(LABEL_WORDS) === undefined ? undefined : headed(NAME_WORDS, headed(LABEL_WORDS));
  const coded = positions
    .filter((at) => hasHeader && hasWord(first[at], CODE_WORDS))
    .sort((a, b) => variety[b] - variety[a]);
  const value = named ?? coded[0] ?? (codeScore(rows, other) > codeScore(rows, one) ? other : one);
  const label = headed(LABEL_WORDS, value) ?? (value === other ? one : other);
  return { hasHeader, label, value: variety[value] < variety[label] ? undefined : value };
};

/** The `{ label, value? }` options in a table, read by the given columns. */
export const optionsInTable = (table, { hasHeader, label, value } = guessOptionColumns(table)) =>
  table.slice(hasHeader ? 1 : 0).flatMap((cells) => {
    // A line that has only one cell is a label, whichever column it stands in.
    if (filledIn(cells) === 1) return { label: cells.find(Boolean) };
    return cells[label]
      ? { label: cells[label], ...(cells[value] && { value: cells[value] }) }
      : [];
  });
