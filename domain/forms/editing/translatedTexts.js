import { isSet } from '../values.js';
import { TEXTS } from './names.js';

/*
 * An owner of texts is an item, an option, a check or a special value. Beside `translations` it may
 * have `translatedFrom`, of the same shape: the wording that a translation was made from, kept only
 * while the text has since changed.
 */
const TABLES = ['translations', 'translatedFrom'];

const unlessEmpty = (object) => {
  const entries = Object.entries(object).filter(([, value]) => isSet(value));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
};

const mapLanguages = (table, change) =>
  unlessEmpty(
    Object.fromEntries(
      Object.entries(table).map(([language, texts]) => [
        language,
        unlessEmpty(change(texts ?? {}, language)),
      ]),
    ),
  );

/** An owner's two tables, with `change(texts, language)` applied to each language's texts. */
export const mapTranslations = (owner, change) =>
  Object.fromEntries(
    TABLES.filter((name) => owner[name]).map((name) => [name, mapLanguages(owner[name], change)]),
  );

/** A question's two tables, with those of its option `rows` put in as `optionLabels`. */
export const withOptionTranslations = (item, rows) => {
  const tableOf = (name) => {
    const labels = new Map();
    for (const { value, [name]: table = {} } of rows) {
      for (const [language, { label }] of Object.entries(table)) {
        if (!labels.has(language)) labels.set(language, []);
        labels.get(language).push([value, label]);
      }
    }
    const merged = Array.from(labels, ([language, pairs]) => [
      language,
      { ...item[name]?.[language], optionLabels: Object.fromEntries(pairs) },
    ]);
    return unlessEmpty({ ...item[name], ...Object.fromEntries(merged) });
  };
  return Object.fromEntries(TABLES.map((name) => [name, tableOf(name)]));
};

const withEntry = (table, language, property, text) =>
  unlessEmpty({ ...table, [language]: unlessEmpty({ ...table?.[language], [property]: text }) });

/** Sets one translation, which is then up to date. A blank one is removed. */
export const withTranslation = (owner, language, property, text) => ({
  ...owner,
  translations: withEntry(owner.translations, language, property, text || undefined),
  translatedFrom: withEntry(owner.translatedFrom, language, property, undefined),
});

/** Applies changes to an owner, and marks the translations of each text that they reword. */
export const withChanges = (owner, changes) => {
  if (!owner.translations) return { ...owner, ...changes };
  let { translatedFrom } = owner;
  for (const [language, texts] of Object.entries(owner.translations)) {
    for (const property of TEXTS.filter((name) => name in changes && texts?.[name])) {
      const from = translatedFrom?.[language]?.[property] ?? owner[property] ?? '';
      const isSame = from.trim() === (changes[property] ?? '').trim();
      translatedFrom = withEntry(translatedFrom, language, property, isSame ? undefined : from);
    }
  }
  return { ...owner, translatedFrom, ...changes };
};
