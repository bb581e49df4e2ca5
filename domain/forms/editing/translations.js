import { foldForSearch } from '../../typed/foldForSearch.js';
import { isBlank } from '../values.js';
import { mapEntries } from './links.js';
import { hasOwnOptions, namesIn, TEXTS } from './names.js';
import { labelColumnFor, listsOf } from './sharedLists.js';
import { withOptionTranslations, withTranslation } from './translatedTexts.js';

/**
 * @typedef {object} FormText One text of a form, for translating into one language.
 * @property {string} id Names it in a translator's sheet, such as `water/option/well`.
 * @property {string} home The id of its item, `list:` and the name of its list, or `form`.
 * @property {string} kind `name`, `option`, `special`, or the setting that holds it.
 * @property {string} source Its wording in the form's first language.
 * @property {string} translation Blank while it is missing.
 * @property {string} [translatedFrom] The earlier wording, if the source has changed since.
 */

const mapItemTexts = (item, visit) => {
  const name = item.kind === 'section' ? `section/${item.key}` : item.key;
  const one = (owner, property, kind, id) =>
    isBlank(owner[property])
      ? owner
      : visit(owner, property, { id: `${name}/${id}`, home: item.id, kind, item });
  const each = (setting, change) => (owner) => {
    const entries = owner[setting] && mapEntries(owner[setting], change);
    return entries === owner[setting] ? owner : { ...owner, [setting]: entries };
  };
  return [
    ...TEXTS.map((property) => (owner) => one(owner, property, property, property)),
    hasOwnOptions(item) &&
      each('options', (row) => one(row, 'label', 'option', `option/${row.value}`)),
    item.type === 'number' &&
      each('specialValues', (row) => one(row, 'label', 'special', `special/${row.value}`)),
    item.type !== 'note' &&
      each('checks', (check, at) => one(check, 'message', 'message', `check/${at + 1}`)),
  ]
    .filter(Boolean)
    .reduce((owner, change) => change(owner), item);
};

/** Each row of a list is visited as if it were an option, with its label in one language. */
const mapListTexts = (list, language, visit) => {
  const translated = labelColumnFor(language);
  if (!list.rows || !list.columns.includes('label')) return list;
  const columns = list.columns.includes(translated) ? list.columns : [...list.columns, translated];
  const [valueAt, labelAt, translationAt] = ['name', 'label', translated].map((name) =>
    columns.indexOf(name),
  );
  const marks = new Map(Object.entries(list.translatedFrom?.[language]?.optionLabels ?? {}));
  const options = list.rows.map((row) => ({
    value: row[valueAt],
    label: row[labelAt],
    translations: { [language]: { label: row[translationAt] } },
    translatedFrom: marks.has(row[valueAt])
      ? { [language]: { label: marks.get(row[valueAt]) } }
      : undefined,
  }));
  const visited = mapEntries(options, (option) => {
    const place = {
      id: `list/${list.name}/${option.value}`,
      home: `list:${list.name}`,
      kind: 'option',
    };
    return isBlank(option.label) ? option : visit(option, 'label', place);
  });
  if (visited === options) return list;

  const rows = visited.map(({ label, translations }, at) => {
    const changed = { [labelAt]: label, [translationAt]: translations?.[language]?.label ?? '' };
    return columns.map((_, column) => changed[column] ?? list.rows[at][column] ?? '');
  });
  const { translatedFrom: { [language]: old, ...others } = {}, ...rest } = list;
  const { translatedFrom } = withOptionTranslations({ translatedFrom: others }, visited);
  return { ...rest, columns, rows, ...(translatedFrom && { translatedFrom }) };
};

/**
 * Replaces each owner of a text that people read with `visit(owner, property, place)`, in the form's
 * order. Nobody reads a calculation's label while filling. `home` limits it to one item or list.
 */
export const mapTexts = (draft, { language, home }, visit) => {
  const visits = (at) => !home || home === at;
  const own = { name: draft.name, translations: draft.settings.translations };
  const { name, translations } = visits('form')
    ? visit(own, 'name', { id: 'form/name', home: 'form', kind: 'name' })
    : own;
  const items = mapEntries(draft.items, (item) =>
    visits(item.id) && item.type !== 'calculated' ? mapItemTexts(item, visit) : item,
  );
  const offered = new Set(draft.items.map(({ list }) => list));
  const lists = mapEntries(listsOf(draft), (list) =>
    visits(`list:${list.name}`) && offered.has(list.name)
      ? mapListTexts(list, language, visit)
      : list,
  );
  const { translations: old, ...settings } = draft.settings;
  return {
    ...draft,
    name,
    items,
    settings: {
      ...settings,
      ...(translations && { translations }),
      ...(settings.lists && { lists }),
    },
  };
};

/** Every text of a draft, as a `FormText` for one language. */
export const textsOf = (draft, language) => {
  const { spell } = namesIn(draft.items);
  const texts = [];
  const seen = new Map();
  mapTexts(draft, { language }, (owner, property, { id, home, kind }) => {
    // Two rows of a list may share a value, so the position tells texts apart.
    seen.set(home, (seen.get(home) ?? -1) + 1);
    texts.push({
      ...{ id, home, kind, position: seen.get(home) },
      source: spell(owner[property]),
      translation: spell(owner.translations?.[language]?.[property] ?? ''),
      translatedFrom: spell(owner.translatedFrom?.[language]?.[property]),
    });
    return owner;
  });
  return texts;
};

/** A text with no words, such as "12" or a quoted answer alone, needs no translation. */
export const isMissing = ({ source, translation }) =>
  isBlank(translation) && /\p{L}/u.test(source.replace(/\$\{[^{}]*\}/g, ''));
export const isOutdated = (text) => !isBlank(text.translation) && text.translatedFrom !== undefined;

/** Stores the `translation` of each of these texts, which is then up to date. */
export const setTranslations = (draft, language, texts) => {
  const { link } = namesIn(draft.items);
  const given = new Map(
    texts.map(({ home, position, translation }) => [`${home} ${position}`, translation]),
  );
  const seen = new Map();
  const only = texts.length === 1 ? texts[0].home : undefined;
  return mapTexts(draft, { language, home: only }, (owner, property, { home, item }) => {
    seen.set(home, (seen.get(home) ?? -1) + 1);
    const text = given.get(`${home} ${seen.get(home)}`);
    if (text === undefined) return owner;
    const linked = text.includes('${')
      ? link({ [property]: text }, item ?? { richText: true })[property]
      : text;
    return withTranslation(owner, language, property, linked);
  });
};

/** The sheet for a translator. `words` has the headings `id` and `remark`, and `changedFrom(text)`. */
export const translatorSheet = (draft, language, words) => ({
  columns: [words.id, draft.settings.languages[0], language, words.remark],
  rows: textsOf(draft, language).map((text) => [
    ...[text.id, text.source, text.translation],
    isOutdated(text) ? words.changedFrom(text.translatedFrom) : '',
  ]),
});

const squeezed = (text = '') => text.replace(/\s+/g, ' ').trim();

/**
 * Reads a translator's sheet: `{ texts, skipped }`, or undefined if it lacks a column for either
 * language. A row counts only if its source is still the form's wording; the rest are `skipped`.
 */
export const readTranslatorSheet = (draft, language, { columns, rows }) => {
  const [sourceAt, translationAt] = [draft.settings.languages[0], language].map((name) =>
    columns.findIndex((heading) => foldForSearch(heading) === foldForSearch(name)),
  );
  if (sourceAt < 0 || translationAt < 0) return undefined;
  const written = rows.filter((row) => !isBlank(row[translationAt]));
  const bySource = new Map(written.map((row) => [squeezed(row[sourceAt]), row]));
  const byId = new Map(rows.map((row) => [`${squeezed(row[0])}\n${squeezed(row[sourceAt])}`, row]));
  const all = textsOf(draft, language);
  const sources = new Set(all.map(({ source }) => squeezed(source)));

  const texts = all.flatMap((text) => {
    // A key may have been renamed since the sheet was made.
    const row =
      byId.get(`${text.id}\n${squeezed(text.source)}`) ?? bySource.get(squeezed(text.source));
    const translation = row?.[translationAt]?.trim();
    return translation && squeezed(translation) !== squeezed(text.translation)
      ? { ...text, translation }
      : [];
  });
  return { texts, skipped: written.filter((row) => !sources.has(squeezed(row[sourceAt]))).length };
};
