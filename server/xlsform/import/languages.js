import { foldForSearch } from '../../../domain/typed/foldForSearch.js';
import Refusal from '../Refusal.js';

const TRANSLATED = ['label', 'hint', 'constraint_message'];
const UNNAMED = 'default';

/** "English (en)" answers to that, to "english" and to "en". */
const spellingsOf = (language) => {
  const whole = foldForSearch(language);
  const [, name, code] = /^([^(]*)\(([^()]*)\)$/.exec(language) ?? [];
  return name ? [whole, foldForSearch(name.trim()), foldForSearch(code)] : [whole];
};

const findIn = (languages, wanted) =>
  languages.find((language) => language === wanted) ??
  languages.find((language) => spellingsOf(language).includes(foldForSearch(wanted))) ??
  languages.find((language) => spellingsOf(wanted).includes(foldForSearch(language)));

const suffixesIn = (rows, columns) => [
  ...new Set(
    rows.flatMap(({ texts }) => columns.flatMap((one) => [...(texts.get(one)?.keys() ?? [])])),
  ),
];

/**
 * The languages that a workbook's questions are labelled in, and its default. Columns that name no
 * language are in the default one.
 */
export const languagesOf = ({ survey, settings }) => {
  const suffixes = suffixesIn(survey.rows, ['label']);
  const named = suffixes.filter(Boolean);
  const declared = settings.rows[0]?.cells.default_language;
  const match = declared && findIn(named, declared);
  if (match) return { languages: named, defaultLanguage: match };
  const unnamed = suffixes.includes('') || named.length === 0 ? [declared ?? UNNAMED] : [];
  const languages = [...new Set([...unnamed, ...named])];
  return { languages, defaultLanguage: languages[0] };
};

/**
 * Chooses the language to import. `textOf(row, column)` gives `{ text, isBorrowed }`, borrowing
 * from another language where the chosen one has nothing.
 */
export const chooseLanguage = (book, wanted) => {
  const { languages, defaultLanguage } = languagesOf(book);
  const language = wanted ? findIn(languages, wanted) : defaultLanguage;
  if (!language) {
    throw new Refusal('unknownLanguage', { language: wanted, languages: languages.join(', ') });
  }
  // Sheets often spell one language differently.
  const suffixes = suffixesIn([...book.survey.rows, ...book.choices.rows], TRANSLATED);
  const spelt = (one) => suffixes.filter((suffix) => suffix && findIn(languages, suffix) === one);
  const own = [...spelt(language), ...(language === defaultLanguage ? [''] : [])];
  const preferred = [...own, '', ...spelt(defaultLanguage)];

  const textOf = (row, column) => {
    const texts = row.texts.get(column);
    if (!texts) return { text: '' };
    const suffix = preferred.find((one) => texts.has(one)) ?? [...texts.keys()][0];
    return { text: texts.get(suffix), isBorrowed: languages.length > 1 && !own.includes(suffix) };
  };
  return { language, languages, textOf };
};
