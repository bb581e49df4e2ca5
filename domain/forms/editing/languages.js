import { changeSettings } from './items.js';
import { mapEntries } from './links.js';
import { listsOf } from './sharedLists.js';
import { withTranslation } from './translatedTexts.js';

const TABLES = ['translations', 'translatedFrom'];

/** Applies `change(owner)` to everything, at any depth, that has translations. */
const mapOwners = (value, change) => {
  if (typeof value !== 'object' || value === null) return value;
  const inner = mapEntries(value, (entry, name) =>
    name === 'rows' ? entry : mapOwners(entry, change),
  );
  return TABLES.some((name) => inner[name]) ? change(inner) : inner;
};

/** Calls a language `to` in every translation and column or, with no `to`, takes it out. */
const moveLanguage = (draft, from, to) => {
  const inOwner = (owner) => {
    const moved = { ...owner };
    for (const name of TABLES.filter((table) => owner[table]?.[from])) {
      const { [from]: texts, ...others } = owner[name];
      moved[name] = to ? { ...others, [to]: texts } : others;
      if (Object.keys(moved[name]).length === 0) delete moved[name];
    }
    return moved;
  };
  const inList = (list) => {
    const isIts = (column) => column.endsWith(`::${from}`);
    if (!list.columns?.some(isIts)) return list;
    if (to)
      return {
        ...list,
        columns: list.columns.map((one) => (isIts(one) ? one.slice(0, -from.length) + to : one)),
      };
    const without = (cells) => cells.filter((_, at) => !isIts(list.columns[at] ?? ''));
    return { ...list, columns: without(list.columns), rows: list.rows?.map(without) };
  };
  const settings = mapOwners({ ...draft.settings, lists: listsOf(draft).map(inList) }, inOwner);
  return changeSettings(
    { ...draft, items: mapOwners(draft.items, inOwner), settings },
    {
      lists: settings.lists,
      languages: settings.languages.flatMap((name) => (name === from ? (to ?? []) : name)),
    },
  );
};

export const renameLanguage = (draft, from, to) => moveLanguage(draft, from, to);

/** Removes one of the form's other languages, with its translations. */
export const removeLanguage = (draft, name) => moveLanguage(draft, name);

/** Adds languages after those that the form has. The first that it gets is the one it is written in. */
export const addLanguages = (draft, names) =>
  changeSettings(draft, { languages: [...(draft.settings.languages ?? []), ...names] });

/** Whether a list's file has a column for this language, which no edit of the form can rename. */
export const isLanguageInFile = ({ settings }, name) =>
  Boolean(
    settings.files?.some(({ columns }) => columns?.some((column) => column.endsWith(`::${name}`))),
  );

/** Makes another language the first. Its texts become the form's own, where it has them. */
export const makeFirstLanguage = (draft, language) => {
  const [first, ...others] = draft.settings.languages;
  const swap = (owner) =>
    Object.entries(owner.translations?.[language] ?? {}).reduce((swapped, [property, text]) => {
      const kept = withTranslation(
        withTranslation(swapped, language, property),
        first,
        property,
        owner[property],
      );
      return text ? { ...kept, [property]: text } : swapped;
    }, owner);
  const inList = (list) => {
    const pairs = (list.columns ?? [])
      .map((column, at) => [at, list.columns.indexOf(`${column}::${language}`)])
      .filter(([, translated]) => translated >= 0);
    if (pairs.length === 0) return list;
    const columns = list.columns.map((column) =>
      column.replace(`::${language}`, () => `::${first}`),
    );
    const swapCells = (row) =>
      pairs.reduce(
        (cells, [own, other]) =>
          Object.assign(cells, { [own]: row[other] || (row[own] ?? ''), [other]: row[own] ?? '' }),
        columns.map((_, at) => row[at] ?? ''),
      );
    return { ...list, columns, rows: list.rows?.map(swapCells) };
  };
  const { name, translations } = swap({
    name: draft.name,
    translations: draft.settings.translations,
  });
  return changeSettings(
    { ...draft, name, items: mapOwners(draft.items, swap) },
    {
      translations,
      lists: listsOf(draft).map(inList),
      languages: [language, first, ...others.filter((other) => other !== language)],
    },
  );
};
