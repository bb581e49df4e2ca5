import { hasOptions } from '../fieldTypes.js';
import { foldKey, suggestKey } from '../keys.js';
import { changeSettings } from './items.js';
import { asWritten, linkTo, mapLinks } from './links.js';
import { namesIn } from './names.js';
import { valueSuggesterFor } from './optionValues.js';
import { replacedAt } from './replacedAt.js';

export const listsOf = ({ settings }) => settings.lists ?? [];
export const listCalled = (draft, name) => listsOf(draft).find((list) => list.name === name);

/** The column that holds a list's labels in one of the form's other languages. */
export const labelColumnFor = (language) => `label::${language}`;

/** A name for a new list, which none of `lists` has. */
export const freeListName = (label, lists) =>
  suggestKey(label, new Set(lists.map(({ name }) => foldKey(name))), 'list');

/** Whether an item chooses from a list, or looks something up in it. */
export const readsList = (item, name) => {
  if ((hasOptions(item) && item.list === name) || item.recipe?.list === name) return true;
  const calls = JSON.stringify({ ...item, options: undefined }).matchAll(
    /(?:instance|pulldata)\(\s*\\?["']([^"'\\]+)/g,
  );
  return Array.from(calls).some(([, called]) => called === name);
};

const withNamed = (entries = [], entry = {}) =>
  entries.some(({ name }) => name === entry.name)
    ? entries.map((old) => (old.name === entry.name ? entry : old))
    : [...entries, entry];

/** Adds a stored file to the form, in the place of any with its name. */
export const putFile = (draft, file) =>
  changeSettings(draft, { files: withNamed(draft.settings.files, file) });

const withLists = (draft, lists) => {
  const [before, after] = [listsOf(draft), lists].map(
    (all) => new Set(all.map(({ file }) => file)),
  );
  const files = draft.settings.files?.filter(({ name }) => after.has(name) || !before.has(name));
  return changeSettings(draft, { lists, files });
};

/** Adds a list, in the place of any with its name. With a stored `file`, its rows are kept there. */
export const putList = (draft, list, file) =>
  file
    ? withLists(
        putFile(draft, file),
        withNamed(listsOf(draft), { name: list.name, file: file.name }),
      )
    : withLists(draft, withNamed(listsOf(draft), list));

export const removeList = (draft, name) =>
  withLists(
    draft,
    listsOf(draft).filter((list) => list.name !== name),
  );

/** Puts `change(list)` in the place of a list that is kept in the form. */
export const updateList = (draft, name, change) => ({
  ...draft,
  settings: {
    ...draft.settings,
    lists: listsOf(draft).map((list) => (list.name === name ? change(list) : list)),
  },
});

/** A list's `translatedFrom`, if it needs one, once a row has this label. */
const marksAfterRewording = ({ columns, translatedFrom }, row, label) => {
  const cell = (column) => row[columns.indexOf(column)] ?? '';
  const marks = columns
    .filter((column) => column.startsWith(labelColumnFor('')) && cell(column))
    .map((column) => {
      const language = column.slice(labelColumnFor('').length);
      const labels = new Map(Object.entries(translatedFrom?.[language]?.optionLabels ?? {}));
      if (!labels.has(cell('name'))) labels.set(cell('name'), cell('label'));
      if (labels.get(cell('name')) === label) labels.delete(cell('name'));
      return [language, { optionLabels: Object.fromEntries(labels) }];
    });
  return (
    marks.length > 0 && { translatedFrom: { ...translatedFrom, ...Object.fromEntries(marks) } }
  );
};

/** Sets the cell of a `row`, given by its position, in a `column`, which is added if need be. */
export const setListCell = (draft, name, { row, column }, text) =>
  updateList(draft, name, (list) => {
    const [cell] = namesIn(draft.items).link({ rows: [text] }).rows;
    const columns = list.columns.includes(column) ? list.columns : [...list.columns, column];
    const rows =
      columns === list.columns
        ? list.rows
        : list.rows.map((cells) => columns.map((_, at) => cells[at] ?? ''));
    const cells = columns.map((heading, at) => (heading === column ? cell : (rows[row][at] ?? '')));
    const marks = column === 'label' && marksAfterRewording(list, list.rows[row], cell);
    return { ...list, ...marks, columns, rows: replacedAt(rows, row, cells) };
  });

/** Gives a row the value that its label suggests, which no row has here or in the `published` list. */
export const renewListRow = (draft, name, row, published) => {
  const list = listCalled(draft, name);
  const valuesOf = ({ columns, rows = [] } = {}) =>
    rows.map((cells) => ({ value: cells[columns.indexOf('name')], label: '' }));
  const label = asWritten(list.rows[row][list.columns.indexOf('label')]);
  return setListCell(
    draft,
    name,
    { row, column: 'name' },
    valueSuggesterFor([list, published].flatMap((one) => valuesOf(one)))(label),
  );
};

/** Has conditions, formulas and the lists under this one follow a value that has been changed. */
export const followListValue = (draft, name, from, to) => {
  const { columns, rows } = listCalled(draft, name);
  if (!from || !to || rows.some((row) => row[columns.indexOf('name')] === from)) return draft;
  const users = new Set(draft.items.filter(({ list }) => list === name).map(({ id }) => id));
  const follow = (link) =>
    users.has(link.id) && link.choice === `=${from}`
      ? linkTo({ ...link, choice: `=${to}` })
      : undefined;
  const lists = listsOf(draft).map((list) => {
    const at = list.rows && list.name !== name ? list.columns.indexOf(name) : -1;
    return at < 0
      ? list
      : {
          ...list,
          rows: list.rows.map((row) => (row[at] === from ? replacedAt(row, at, to) : row)),
        };
  });
  return { ...draft, items: mapLinks(draft.items, follow), settings: { ...draft.settings, lists } };
};

/** A list with the translations that the `old` one has for its rows, in languages that it lacks. */
export const withTranslationsOf = (list, old) => {
  const kept = old?.rows
    ? old.columns.filter((name) => name.includes('::') && !list.columns.includes(name))
    : [];
  if (kept.length === 0) return list;
  const identityOf = ({ columns }, row) =>
    ['name', 'label'].map((name) => row[columns.indexOf(name)]).join('\n');
  const oldRows = new Map(old.rows.map((row) => [identityOf(old, row), row]));
  const cellsFor = (row) =>
    kept.map((name) => oldRows.get(identityOf(list, row))?.[old.columns.indexOf(name)] ?? '');
  return {
    ...list,
    columns: [...list.columns, ...kept],
    rows: list.rows.map((row) => [...row, ...cellsFor(row)]),
  };
};

/** Takes a picture out of the form's files once nothing shows it, so that no phone downloads it. */
export const dropUnusedPicture = (draft, name) =>
  !name || JSON.stringify([draft.items, listsOf(draft)]).includes(JSON.stringify(name))
    ? draft
    : changeSettings(draft, { files: draft.settings.files?.filter((file) => file.name !== name) });
