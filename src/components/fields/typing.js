import { dateBounds } from '../../../domain/answers/answerTypes';
import { languageCode } from '../../../domain/forms/languages';
import { entryOf } from '../../../domain/memoize';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { readDate, readYear } from '../../../domain/typed/readDate';
import { readNumber } from '../../../domain/typed/readNumber';
import { readTime } from '../../../domain/typed/readTime';
import { readTypedNumber } from '../../i18n/readTypedNumber';

// Typing that cannot be read yet is kept as the answer, so that a draft loses none of it. The engine
// knows only that it does not fit. Why not depends on the user's language, so that is worked out here.

const BETWEEN_PARTS = ' · ';

/** Holds what two boxes of one answer have in them, until both can be read. */
export const joinParts = (...parts) => (parts.some(Boolean) ? parts.join(BETWEEN_PARTS) : null);

/** The two parts of an unfinished answer. A whole one has none. */
export const partsOf = (value) =>
  value?.includes(BETWEEN_PARTS) ? value.split(BETWEEN_PARTS) : undefined;

const commaLanguages = new Map();

const writesDecimalComma = (language) =>
  entryOf(commaLanguages, language, () => {
    const code = languageCode(language);
    return Boolean(code) && new Intl.NumberFormat([code, 'en']).format(0.5).includes(',');
  });

const readWithComma = (text) => readNumber(text, { decimalMark: ',' });

/** Someone who asks in Spanish may type 12.375 for thousands, even with the app in English. */
export const numberReaderFor = (language) =>
  writesDecimalComma(language) ? readWithComma : readTypedNumber;

const problem = (code) => ({ code, params: {} });

const dateProblem = (typed, { precision }, bounds) => {
  if (isCalendarDate(typed)) return undefined;
  if (!precision) return readDate(typed, bounds).problem;
  return readYear(partsOf(typed)?.[1] ?? typed, bounds).problem ?? problem('needsMonthAndYear');
};

const dateTimeProblem = ([date, time], bounds) =>
  readDate(date, bounds).problem ?? readTime(time).problem ?? problem('notADateTime');

/** The days that a date, or a date and time, may lie between. */
export const dayBounds = (field, today) => {
  const { min, max } = dateBounds(field, today);
  return { min: min?.slice(0, 10), max: max?.slice(0, 10) };
};

/** Why what was `typed` into a field cannot be read, if it cannot. */
export const typingProblemOf = (field, typed, today) => {
  if (typeof typed !== 'string' || typed.trim() === '') return undefined;
  if (field.type === 'number') return readWithComma(typed).problem;
  if (field.type === 'date') return dateProblem(typed, field, dayBounds(field, today));
  const parts = field.type === 'datetime' && partsOf(typed);
  return parts ? dateTimeProblem(parts, dayBounds(field, today)) : undefined;
};
