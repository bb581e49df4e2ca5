import { specialValueOf } from '../answers/values.js';
import { hasOptions } from '../forms/fieldTypes.js';
import { choiceLabel } from '../forms/lists.js';
import { foldForSearch } from '../typed/foldForSearch.js';

// A record is sorted by a sort value: a number, a text that `<` puts in dictionary order, or null.

const SORTED_LENGTH = 200;
const PADDED_DIGITS = 20;

/** Padded, "Round 2" stands before "Round 10". */
export const sortValueOfText = (text) =>
  foldForSearch(text.slice(0, SORTED_LENGTH))
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGITS, '0'))
    .slice(0, SORTED_LENGTH);

/** The sort value of the answer to a node of the outline. A code such as 99 is no amount. */
export const sortValueOfAnswer = (form, { field }, answer, language) => {
  if (answer === undefined) return null;
  if (field && hasOptions(field)) {
    const labels = [answer].flat().map((choice) => choiceLabel(form, field, choice, language));
    return sortValueOfText(labels.join(' '));
  }
  if (typeof answer === 'object') return answer.length ?? answer.lat;
  if (typeof answer !== 'string') return specialValueOf(field, answer) ? null : Number(answer);
  return field.type === 'datetime' ? Date.parse(answer) : sortValueOfText(answer);
};

/** `sign` is 1 to sort upwards and -1 downwards. Blanks come last either way. */
export const compareSortValues = (one, other, sign) => {
  if (one === other) return 0;
  if (one === null || other === null) return one === null ? 1 : -1;
  // Versions may disagree on a question's type.
  if (typeof one !== typeof other) return typeof one === 'number' ? -sign : sign;
  return one < other ? -sign : sign;
};

/** Splits `age` or `-age` into what is sorted by and its `sign`. */
export const readSort = (sort) =>
  sort.startsWith('-') ? { key: sort.slice(1), sign: -1 } : { key: sort, sign: 1 };
