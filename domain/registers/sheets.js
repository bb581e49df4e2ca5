import { firstFree, slugOf } from '../forms/keys.js';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { entryOf } from '../memoize.js';
import { plainText } from '../typed/plainText.js';
import {
  isPropertyName,
  LABEL,
  MAX_ENTRIES,
  MAX_PROPERTIES,
  valueOf,
  withNames,
} from './register.js';

// What a sheet would do to a register. The app shows this as a preview, and the server carries it out.

/** The columns that an export has beside the label and the properties. */
export const ID_COLUMN = 'entry_id';
export const STATE_COLUMN = 'entry_state';

// Enough beside those two and the label to know that a sheet has too many properties.
const MOST_COLUMNS_NAMED = MAX_PROPERTIES + 4;

const LABEL_HEADINGS = [/^label$/, /^(name|nom|libelle)$/, /(^|_)(name|nom)(_|$)/];
const CODE_HEADING =
  /^(id|code|no|number|numero)$|^(?!admin|village|district|region|ward).*_(id|code)$/;

const slug = (heading) => slugOf(heading, 60);

/** Codes are compared without case or spare spaces, in any script's digits. */
const fold = (text) => plainText(text).normalize('NFC').toLowerCase();

// An export puts an apostrophe before text that a spreadsheet would run.
const tidy = (cell = '') => cell.trim().replace(/^'(?=[=+\-@])/, '');

/**
 * The likeliest column of labels, and of codes by which to know rows again. With no codes, labels
 * serve, except in a register's first sheet, where two people may well share a name.
 */
export const suggestColumns = (columns, register) => {
  const among = (headings) => (pattern) => headings.find((one) => pattern.test(slug(one)));
  const known = [ID_COLUMN, ...(register?.properties ?? [])].map(slug);
  const unknown = columns.filter((heading) => !known.includes(slug(heading)));
  const labelColumn =
    LABEL_HEADINGS.map(among(unknown)).find(Boolean) ?? (register ? null : columns[0]);
  const codeColumn = [/^entry_id$/, CODE_HEADING].map(among(columns)).find(Boolean);
  return { labelColumn, matchColumn: codeColumn ?? (register ? labelColumn : null) };
};

/** A property's name for a heading or a question's key. */
export const propertyNameFor = (text) =>
  [text, slug(text), `${slug(text)}_`, `_${slug(text)}`].find(isPropertyName);

/** What each column sets. A heading finds its property whatever its case, accents and spacing. */
const namesOfColumns = (columns, labelColumn, properties) => {
  const names = [];
  for (const heading of columns) {
    const own = [ID_COLUMN, STATE_COLUMN].find((name) => name === slug(heading));
    const known = properties.find((name) => slug(name) === slug(heading));
    const exact = properties.includes(heading) ? heading : undefined;
    const name =
      heading === labelColumn ? LABEL : (own ?? exact ?? known ?? propertyNameFor(heading));
    names.push(firstFree(name, (one) => names.includes(one)));
  }
  return names;
};

const problem = (code, params = {}) => ({ code, params });

const indexBy = (entries, name) => {
  const index = new Map();
  for (const entry of entries) {
    const code = name === ID_COLUMN ? entry.id : fold(valueOf(entry, name));
    entryOf(index, code, () => []).push(entry);
  }
  return index;
};

/** Gives `(code, row) => { entry }` or `{ problem }`. A code that no entry has gives neither. */
const matcherFor = (entries, name, column) => {
  const index = indexBy(entries, name);
  const firstRows = new Map();
  return (value, row) => {
    const code = fold(value);
    if (!code) return name === ID_COLUMN ? {} : { problem: problem('blankCell', { column }) };
    const first = entryOf(firstRows, code, () => row);
    if (first !== row) return { problem: problem('repeatedCode', { value, row: first }) };
    const [entry, second] = index.get(code) ?? [];
    if (second) return { problem: problem('severalEntries', { value }) };
    return !entry && name === ID_COLUMN ? { problem: problem('unknownEntry') } : { entry };
  };
};

/**
 * Gives `{ properties, added, updated, unchanged, problems }` for a register's active and archived
 * `entries`. A row updates the entry with its `matchColumn`'s value, or else adds one. A blank cell
 * changes nothing, so an old sheet never wipes what was collected since. A problem with a row has
 * its number, counting the headings as row 1, and its first cells as `text`.
 */
export const planSheet = ({ columns, rows, labelColumn, matchColumn }, register, entries) => {
  const names = namesOfColumns(
    columns.slice(0, MOST_COLUMNS_NAMED),
    labelColumn,
    register.properties,
  );
  const isSaved = (name) => name !== ID_COLUMN && name !== STATE_COLUMN;
  const properties = withNames(
    register.properties,
    names.filter((name) => isSaved(name) && name !== LABEL),
  );
  const plan = { properties, added: [], updated: [], unchanged: 0, problems: [] };
  const column = [labelColumn, matchColumn].find((one) => one && !columns.includes(one));
  if (column) return { ...plan, problems: [problem('noSuchColumn', { column })] };
  if (properties.length > MAX_PROPERTIES) {
    return { ...plan, problems: [problem('tooManyProperties', { limit: MAX_PROPERTIES })] };
  }
  const tooMany = problem('tooManyEntries', { limit: MAX_ENTRIES });
  const filledRows = rows.filter((cells) => cells.some(Boolean)).length;
  if (filledRows > Math.max(MAX_ENTRIES, entries.length)) return { ...plan, problems: [tooMany] };

  const matchAt = columns.indexOf(matchColumn);
  const match = matchColumn ? matcherFor(entries, names[matchAt], matchColumn) : () => ({});
  const planRow = (cells, row) => {
    const { entry, problem: unmatched } = match(cells[matchAt], row);
    if (unmatched) return unmatched;
    const long = cells.findIndex((cell) => cell.length > MAX_TEXT_LENGTH);
    if (long >= 0) return problem('cellTooLong', { column: columns[long], limit: MAX_TEXT_LENGTH });
    const values = {};
    names.forEach((name, at) => {
      const isNew = cells[at] && cells[at] !== valueOf(entry, name) && !(entry && at === matchAt);
      if (isNew && isSaved(name)) values[name] = cells[at];
    });
    if (!entry && !values[LABEL]) return problem('noLabel');
    if (!entry) plan.added.push(values);
    else if (Object.keys(values).length > 0) plan.updated.push({ entryId: entry.id, values });
    else plan.unchanged += 1;
    return undefined;
  };
  rows.forEach((given, at) => {
    const cells = columns.map((_, place) => tidy(given[place]));
    const found = cells.some(Boolean) && planRow(cells, at + 2);
    const text = found && cells.filter(Boolean).slice(0, 3).join(', ').slice(0, 100);
    if (found) plan.problems.push({ ...found, row: at + 2, text });
  });
  if (plan.added.length > 0 && entries.length + plan.added.length > MAX_ENTRIES) {
    plan.problems.unshift(tooMany);
  }
  return plan;
};
