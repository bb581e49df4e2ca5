import { parseFormula } from '../../../domain/formulas/parseFormula.js';

// Before `select_one_from_file`, a file's rows were offered through the appearance
// `search(FILE, HOW, COLUMNS, TEXT, FILTER_COLUMN, FILTER_VALUE)`. SurveyCTO still does so.

export const SEARCH = /search\s*\(.*\)/s;

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const lowerCase = (formula) => `translate(${formula}, '${LETTERS.toUpperCase()}', '${LETTERS}')`;
const inAnyCase = (name) => (column, text) => `${name}(${lowerCase(column)}, ${lowerCase(text)})`;

const TESTS = new Map([
  ['matches', (column, text) => `${column} = ${text}`],
  ['contains', inAnyCase('contains')],
  ['startswith', inAnyCase('starts-with')],
  ['endswith', inAnyCase('ends-with')],
]);

/** The `{ file, filter }` that say the same, or undefined if an answer picks the file or a column. */
export const readSearch = (appearance) => {
  const [source] = SEARCH.exec(appearance);
  const [file, how, columns, text, column, value] = parseFormula(source).tree?.args ?? [];
  const names = [file, how, columns, column].filter(Boolean);
  if (!file || names.some(({ type }) => type !== 'text')) return undefined;
  const test = TESTS.get(how?.value.toLowerCase());
  if (how && !(test && text)) return undefined;

  const written = ({ start, end }) => source.slice(start, end);
  const tests = (columns?.value.split(/[\s,]+/) ?? [])
    .filter(Boolean)
    .map((name) => test(name, written(text)));
  const searched = tests.length > 1 && value ? `(${tests.join(' or ')})` : tests.join(' or ');
  return {
    file: `${file.value.replace(/\.csv$/, '')}.csv`,
    filter: value ? `${searched} and ${column.value} = ${written(value)}` : searched,
  };
};
