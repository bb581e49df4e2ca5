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

const NOT_ASCII = /[^ -~]/g;

/** Text as a search compares it: without case, accents, hyphens or spare spaces. */
export const foldForSearch = (text) =>
  plainText(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(MARKS, '')
      .replace(/-/g, ' ')
      .replace(NOT_ASCII, (letter) => NEAREST.get(letter) ?? letter),
  );
