import { referenceTo } from '../../formulas/references.js';
import { hasOptions } from '../fieldTypes.js';
import { foldKey, suggestKey } from '../keys.js';
import { valueColumnOf } from '../lists.js';
import { escapeRichText } from '../richText.js';
import {
  allowRichText,
  BLANK_OPTION,
  changeSettings,
  itemOf,
  newIdIn,
  updateItem,
} from './items.js';
import { linkTo, mapLinks } from './links.js';
import { choiceIdOf, choiceValueOf, namesIn } from './names.js';
import { isValueOfLabel } from './optionValues.js';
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

const NO_SOURCE = Object.fromEntries(
  ['list', 'choicesFrom', 'filter', 'valueColumn', 'labelColumn', 'exclusiveOptions'].map(
    (name) => [name, undefined],
  ),
);

/**
 * Changes where a question's choices come from: `{ list }`, `{ choicesFrom }`, or else its own
 * options. Conditions on a choice go on to the new choice that has its value.
 */
export const setChoiceSource = (draft, id, source) => {
  const before = itemOf(draft, id);
  const options =
    before.options.length > 0 ? before.options : [{ ...BLANK_OPTION, id: newIdIn(draft) }];
  const changed = updateItem({ ...draft, nextId: draft.nextId + 1 }, id, {
    ...NO_SOURCE,
    options,
    ...source,
  });
  const follow = (link) => {
    const value = link.id === id && link.choice && choiceValueOf(before, link.choice);
    const choice = value && choiceIdOf(itemOf(changed, id), value);
    return choice ? linkTo({ ...link, choice }) : undefined;
  };
  return { ...changed, items: mapLinks(changed.items, follow) };
};

/** Turns a question's own options into a list, which other questions can then use. */
export const shareOptions = (draft, id) => {
  const { key, options, richText } = itemOf(draft, id);
  const others = draft.settings.languages?.slice(1) ?? [];
  const name = freeListName(key, listsOf(draft));
  const cellOf = (label = '') => (richText ? label : escapeRichText(label));
  const rows = options
    .filter(({ value }) => value.trim())
    .map(({ value, label, translations }) => [
      value.trim(),
      ...[label, ...others.map((language) => translations?.[language]?.label)].map((text) =>
        cellOf(text),
      ),
    ]);
  const listed = putList(draft, {
    name,
    columns: ['name', 'label', ...others.map(labelColumnFor)],
    rows,
  });
  const exclusiveOptions = options
    .filter((row) => row.exclusive)
    .map((row) => linkTo({ id, choice: row.id }));
  return setChoiceSource(listed, id, { list: name, exclusiveOptions });
};

/** Gives a question its own options: a copy of its list, if that is kept in the form. */
export const takeOwnOptions = (draft, id) => {
  const item = itemOf(draft, id);
  const { columns, rows } = listCalled(draft, item.list) ?? {};
  if (!rows?.length) return setChoiceSource(draft, id, {});
  const exclusive = new Set(item.exclusiveOptions);
  const options = rows.map((row, at) => {
    const cell = (column) => row[columns.indexOf(column)] ?? '';
    const [value, label] = [cell(valueColumnOf(item)), cell(item.labelColumn ?? 'label')];
    const translations = (draft.settings.languages ?? [])
      .filter((language) => cell(labelColumnFor(language)))
      .map((language) => [language, { label: cell(labelColumnFor(language)) }]);
    return {
      ...{ id: newIdIn(draft, at), value, label, suggested: isValueOfLabel(value, label) },
      exclusive: exclusive.has(linkTo({ id, choice: `=${value}` })),
      ...(translations.length > 0 && { translations: Object.fromEntries(translations) }),
    };
  });
  const hasMarks = rows.some((row) => row.some((cell) => escapeRichText(cell) !== cell));
  const ready = {
    ...(hasMarks ? allowRichText(draft, id) : draft),
    nextId: draft.nextId + rows.length,
  };
  return setChoiceSource(ready, id, { options });
};

/** The filter that keeps the rows whose cell in `column` is the answer to `field`. */
export const filterOf = ({ column, field }) => `${column} = ${referenceTo(field)}`;

/** `{ column, field }` of a filter that does no more than that. */
export const readFilter = (filter = '') => {
  const [, column, field] =
    /^\s*([\p{L}_][\p{L}\p{N}_.-]*)\s*=\s*\$\{([^\s{}#]+)\}\s*$/u.exec(filter) ?? [];
  return column && { column, field };
};

/** Takes a picture out of the form's files once nothing shows it, so that no phone downloads it. */
export const dropUnusedPicture = (draft, name) =>
  !name || JSON.stringify([draft.items, listsOf(draft)]).includes(JSON.stringify(name))
    ? draft
    : changeSettings(draft, { files: draft.settings.files?.filter((file) => file.name !== name) });
