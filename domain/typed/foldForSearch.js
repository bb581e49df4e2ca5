import { plainText } from './plainText.js';

/** Latin accents, and the Hebrew and Arabic vowel signs that people leave out when typing. */
const MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0670|\u0640/g;

/** Letters that Unicode does not split into a base and an accent, with their nearest keys. */
const NEAREST = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ł: 'l',
    ı: 'i',
    ɓ: 'b',
    ɗ: 'd',
    ɖ: 'd',
    ɛ: 'e',
    ƙ: 'k',
    ŋ: 'n',
    ɲ: 'n',
    ɔ: 'o',
    ƴ: 'y',
    ς: 'σ',
    ة: 'ه',
    ى: 'ي',
    ی: 'ي',
    ک: 'ك',
    '’': "'",
    '\u02bc': "'",
  }),
);

const foldedLetters = new Map([['-', ' ']]);

/** Thousands of names are made of a few dozen letters, so each letter is worked out once. */
const foldLetter = (letter) => {
  if (!foldedLetters.has(letter)) {
    const bases = Array.from(letter.normalize('NFKD').toLowerCase().replace(MARKS, ''));
    const folded = plainText(bases.map((base) => NEAREST.get(base) ?? base).join(''));
    foldedLetters.set(letter, /\s/.test(letter) ? ' ' : folded);
  }
  return foldedLetters.get(letter);
};

/** Text as a search compares it: without case, accents, hyphens or spare spaces. */
export const foldForSearch = (text) =>
  text
    .toLowerCase()
    .replace(/[^ -,.-~]/gu, foldLetter)
    .replace(/ {2,}/g, ' ')
    .trim();
