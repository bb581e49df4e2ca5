import { foldForSearch } from '../typed/foldForSearch.js';

/** How many collectors one request may make. */
export const MAX_NEW_COLLECTORS = 500;

const HEADING =
  /^((full |first |last |given |family |sur)?names?|(pre)?noms?( complets?| de famille| et prenoms?)?|(enumerator|collector|enqueteur|collecteur)s?( names?)?|(tele)?phone|n[o°]?\.?)$/;
const LIST_MARK = /^(\d+\s*[.)-]\s*|[-*•]\s+)/;

const hasLetter = (text) => /\p{L}/u.test(text);
const tidy = (text) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/^[ ,;]+|[ ,;]+$/g, '')
    .replace(/^"([^"]*)"$/, '$1');

/**
 * The names in a list typed by hand, or pasted from a spreadsheet or a message. Each line is a
 * person, so "Diallo, Awa" stays whole; only a single line is split at its commas. A row's cells
 * are joined, less those with no letter, such as a row number or a phone number.
 */
export const splitNames = (text) => {
  const lines = text.split(/[\r\n]+/).filter(hasLetter);
  return (lines.length === 1 ? lines[0].split(/[,;]/) : lines)
    .map((line) => line.trim().replace(LIST_MARK, '').split(/[\t;]/).map(tidy).filter(hasLetter))
    .filter((cells) => !cells.every((cell) => HEADING.test(foldForSearch(cell))))
    .map((cells) => cells.join(' '));
};

/** Those of the `names` that come twice, or are already `taken`, ignoring case and accents. */
export const repeatedNames = (names, taken) => {
  const seen = new Set(taken.map(foldForSearch));
  const repeated = names.filter((name) => seen.size === seen.add(foldForSearch(name)).size);
  return [...new Set(repeated)];
};
