import { foldForSearch } from '../../../domain/typed/foldForSearch.js';
import Refusal from '../Refusal.js';

/** The columns that may be given in several languages. */
export const TEXT_COLUMNS = [
  'label',
  'hint',
  'guidance_hint',
  'constraint_message',
  'required_message',
  'image',
];
const UNNAMED = 'default';

/** "English (en)" answers to that, to "english" and to "en". */
const spellingsOf = (language) => {
  const [, name, code] = /^([^(]*)\(([^()]*)\)$/.exec(language) ?? [];
  const spellings = name ? [`${name.trim()} (${code})`, name.trim(), code] : [language];
  return spellings.map(foldForSearch);
};

const findIn = (languages, wanted) =>
  languages.find((language) => language === wanted) ??
  languages.find((language) => spellingsOf(language).includes(spellingsOf(wanted)[0])) ??
  languages.find((language) => spellingsOf(wanted).includes(spellingsOf(language)[0]));

/** The languages named by those of a sheet's columns that hold any text. */
const suffixesIn = ({ headers, rows }, columns) =>
  headers
    .filter(({ at, column }) => columns.includes(column) && rows.some(({ texts }) => texts[at]))
    .map(({ language }) => language);

/** A workbook's languages, and its default. Columns that name no language are in the default one. */
export const languagesOf = ({ survey, choices, settings }) => {
  const ofLabels = suffixesIn(survey, ['label']);
  const named = [...new Set(ofLabels)].filter(Boolean);
  // A heading such as `hint::english` means a language that the labels spell another way.
  for (const suffix of [...suffixesIn(survey, TEXT_COLUMNS), ...suffixesIn(choices, ['label'])]) {
    if (suffix && !findIn(named, suffix)) named.push(suffix);
  }
  const declared = settings.rows[0]?.cells.default_language;
  const match = declared && findIn(named, declared);
  if (match) return { languages: named, defaultLanguage: match };
  const unnamed = ofLabels.includes('') || named.length === 0 ? [declared ?? UNNAMED] : [];
  const languages = [...new Set([...unnamed, ...named])];
  return { languages, defaultLanguage: languages[0] };
};

/**
 * The form's `languages`, with the `wanted` one or else the workbook's default first, and
 * `textsOf(row, column)`, which gives a cell's text in each of them. The first always has a label if
 * any has, since the others fall back on it.
 */
export const readLanguages = (book, wanted) => {
  const { languages: all, defaultLanguage } = languagesOf(book);
  const first = wanted ? findIn(all, wanted) : defaultLanguage;
  if (!first) throw new Refusal('unknownLanguage', { language: wanted, languages: all.join(', ') });
  const languages = [...new Set([first, ...all])];

  const places = new Map();
  const placesOf = ({ sheet, headers }, column) => {
    const id = `${sheet} ${column}`;
    if (places.has(id)) return places.get(id);
    const own = headers.filter((header) => header.column === column);
    const placesFor = (language) =>
      [
        ...own.filter((header) => header.language && findIn(all, header.language) === language),
        ...own.filter((header) => !header.language && language === defaultLanguage),
      ].map(({ at }) => at);
    places.set(id, languages.map(placesFor));
    return places.get(id);
  };
  const textsOf = (row, column) => {
    const texts = placesOf(row, column).map((own) => row.texts[own.find((at) => row.texts[at])]);
    texts[0] ??= texts[languages.indexOf(defaultLanguage)];
    if (column === 'label') texts[0] ??= texts.find(Boolean);
    return texts;
  };
  const areNamed = languages.length > 1 || first !== UNNAMED;
  return { languages, areNamed, textsOf };
};
