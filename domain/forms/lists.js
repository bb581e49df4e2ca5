import { answerTo, optionLabel } from '../answers/values.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { factsAmong } from '../registers/register.js';
import { translationOf, withoutMarks } from './texts.js';

/**
 * @typedef {object} List A table that questions choose from, and that formulas look things up in.
 * @property {string} name What `list`, `instance()` and `pulldata()` call it.
 * @property {string} [file] The version's file that holds it, until `withListRows` has read that.
 * @property {string} [register] The key of the register that it stands for.
 * @property {Map<string, string>} [unlistedLabels] By id, a register's entries that have no row.
 * @property {string[]} [columns] `name`, `label`, `label::LANGUAGE`, `picture` and any others.
 * @property {string[][]} [rows] A cell for each column.
 */

export const OTHER_CHOICE = 'other';

/** The form with the rows of its list files in place. `readFile(entry)` gives `{ columns, rows }`. */
export const withListRows = async (form, readFile) => {
  if (!form.lists?.some(({ file }) => file)) return form;
  const load = async (list) => {
    const entry = form.files?.find(({ name }) => name === list.file);
    if (!entry) return list;
    const { columns, rows } = await readFile(entry);
    return { ...list, columns, rows };
  };
  return { ...form, lists: await Promise.all(form.lists.map(load)) };
};

const byName = oncePerObject((lists) => new Map(lists.map((list) => [list.name, list])));

export const listNamed = ({ lists }, name) => (lists ? byName(lists).get(name) : undefined);

/** A list's `{ columns, rowCount }`, also before its file is read; undefined if that is missing. */
export const tableOf = (form, name) => {
  const list = listNamed(form, name);
  if (list?.file) return form.files?.find((entry) => entry.name === list.file);
  return list && { columns: list.columns, rowCount: list.rows?.length ?? 0 };
};

// Kept by the rows, which the versions of a form share when their file is the same.
const indexesOf = oncePerObject(() => new Map());

/** The positions of the rows whose cell in `column` is `wanted`, once both have been through `read`. */
export const findRows = (list, column, wanted, read = String) => {
  const at = list?.rows ? list.columns.indexOf(column) : -1;
  if (at < 0) return [];
  const indexes = entryOf(indexesOf(list.rows), read, () => new Map());
  const index = entryOf(indexes, at, () => {
    const positions = new Map();
    list.rows.forEach((row, position) => {
      entryOf(positions, read(row[at] ?? ''), () => []).push(position);
    });
    return positions;
  });
  return index.get(read(wanted)) ?? [];
};

export const valueColumnOf = (field) => field.valueColumn || 'name';

const readable = (label) => (/[*_#[<&\\$]/.test(label) ? withoutMarks(label).trim() : label);

/** Gives `(row) => choice` for a list. A label that quotes an answer is also kept as `richLabel`. */
export const choiceReaderFor = ({ columns, register }, field, language) => {
  const cellReader = (name) => {
    const [own, usual] = [`${name}::${language}`, name].map((one) => columns.indexOf(one));
    // A file may name every language, and so have no plain column.
    const first = columns.findIndex((column) => column.startsWith(`${name}::`));
    return (row) => row[own] || row[usual < 0 ? first : usual];
  };
  const valueAt = columns.indexOf(valueColumnOf(field));
  const [labelOf, pictureOf] = [field.labelColumn || 'label', 'picture'].map(cellReader);
  // An entry's label is what somebody typed, and two entries may share one.
  if (register) {
    return (row) => ({
      value: row[valueAt] ?? '',
      label: labelOf(row) || row[0],
      hint: factsAmong(row.slice(2)).join(' · '),
    });
  }
  return (row) => {
    const value = row[valueAt] ?? '';
    const [written, picture] = [labelOf(row), pictureOf(row)];
    const choice = { value, label: written ? readable(written) : value };
    if (picture) choice.picture = picture;
    if (written?.includes('${')) choice.richLabel = written;
    return choice;
  };
};

/** One of a field's own `options`, or its "other", as a choice. */
export const ownChoice = (field, value, language) => {
  const translated = answerTo(translationOf(field, language).optionLabels ?? {}, value);
  const written = translated || optionLabel(field, value);
  if (field.orOther && written === OTHER_CHOICE) return { value, label: 'Other' };
  if (!field.richText) return { value, label: written };
  return { value, label: readable(written), ...(written.includes('${') && { richLabel: written }) };
};

/** All of a select's choices, before any filter, as `{ value, label, picture? }`. */
export const choicesOf = (form, field, language) => {
  const list = field.list ? listNamed(form, field.list) : undefined;
  const choices = field.list
    ? (list?.rows?.map(choiceReaderFor(list, field, language)) ?? [])
    : (field.options ?? []).map((value) => ownChoice(field, value, language));
  return field.orOther ? [...choices, ownChoice(field, OTHER_CHOICE, language)] : choices;
};

/** What people read for a stored choice. */
export const choiceLabel = (form, field, value, language) => {
  const list = field.list ? listNamed(form, field.list) : undefined;
  const [position] = findRows(list, valueColumnOf(field), value);
  if (position === undefined)
    return list?.unlistedLabels?.get(value) || ownChoice(field, value, language).label;
  return choiceReaderFor(list, field, language)(list.rows[position]).label;
};
