import { foldForSearch } from './foldForSearch.js';
import { isCalendarDate } from './isCalendarDate.js';
import { plainText } from './plainText.js';

// In each of the app's languages, since a date box shows its date with the month in letters.
const MONTH_NAMES = [
  'january janvier enero januari يناير',
  'february fevrier febrero februari فبراير',
  'march mars marzo machi مارس',
  'april avril abril aprili أبريل',
  'may mai mayo mei مايو',
  'june juin junio juni يونيو',
  'july juillet julio julai يوليو',
  'august aout agosto agosti أغسطس',
  'september septembre septiembre setiembre septemba سبتمبر',
  'october octobre octubre oktoba أكتوبر',
  'november novembre noviembre novemba نوفمبر',
  'december decembre diciembre desemba ديسمبر',
].map((names) => foldForSearch(names).split(' '));

const LIKELY_YEARS = { min: 1850, max: 2150 };

const refusal = (code, params = {}) => ({ problem: { code, params } });

const isDigits = (part) => /^\d+$/.test(part);

/** The month that a name or its first three letters or more stand for; "jui" stands for none. */
const monthNamed = (word) => {
  const matches = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(word)));
  return word.length >= 3 && matches.length === 1 ? `${MONTH_NAMES.indexOf(matches[0]) + 1}` : '';
};

const split = (text) =>
  text
    .replace(/(\d)(?:st|nd|rd|th|er)\b/g, '$1')
    .replace(/\b(?:of|le|the|del?)\b/g, '')
    .replace(/([a-z\u0621-\u064a]+)/g, ' $1 ')
    .split(/[ /.,،]+/)
    .filter(Boolean);

/** Every [year, month, day] that three parts could mean. */
const readingsOf = ([first, second, third]) => {
  const month = isDigits(second) ? second : monthNamed(second);
  if (!isDigits(first)) return [[third, monthNamed(first), second]];
  if (first.length === 4) return [[first, month, third]];
  if (!isDigits(second)) return [[third, month, first]];
  return [
    [third, second, first],
    [third, first, second],
  ];
};

const existingDates = (parts) => {
  if (parts.length !== 3) return [];
  const dates = readingsOf(parts).map((reading) =>
    reading.map((part) => part.padStart(2, '0')).join('-'),
  );
  return [...new Set(dates.filter(isCalendarDate))];
};

/** Eight bare digits have their year first or last; only a recent century tells which. */
const datesInDigits = (text) =>
  [/^((?:19|20)\d\d)(\d\d)(\d\d)$/, /^(\d\d)(\d\d)((?:19|20)\d\d)$/].flatMap((pattern) =>
    existingDates(pattern.exec(text)?.slice(1) ?? []),
  );

/** A year such as 1026 is a slip of the finger, unless a bound on that side judges it. */
const hasLikelyYear = (date, { min, max }) =>
  (Boolean(min) || date >= `${LIKELY_YEARS.min}`) &&
  (Boolean(max) || date < `${LIKELY_YEARS.max + 1}`);

const isWithin = (date, { min, max }) => (min ?? date) <= date && date <= (max ?? date);

/**
 * Reads a date as people type it: `{ value: "YYYY-MM-DD" }`, undefined when blank, or `{ problem }`.
 * Where day and month could be swapped and only one reading lies within `bounds`, that one is meant.
 */
export const readDate = (typed, bounds = {}) => {
  const text = foldForSearch(typed);
  if (typed.trim() === '') return { value: undefined };

  const parts = split(text);
  const dates = isDigits(text) ? datesInDigits(text) : existingDates(parts);
  const allowed = dates.filter((date) => isWithin(date, bounds));
  const [first, second] = allowed.length === 1 ? allowed : dates;
  if (first && !hasLikelyYear(first, bounds)) return refusal('unlikelyYear', LIKELY_YEARS);
  if (second) return refusal('ambiguousDate', { first, second });
  if (first) return { value: first };
  const hasShortYear = parts.length === 3 && /^\d\d$/.test(parts[2]) && parts[0].length !== 4;
  return refusal(hasShortYear ? 'shortYear' : 'notADate');
};

/** Reads a year alone, as the date of its first day. */
export const readYear = (typed, bounds) => {
  const text = plainText(typed);
  if (text === '') return { value: undefined };
  return /^[1-9]\d{3}$/.test(text) ? readDate(`${text}-01-01`, bounds) : refusal('shortYear');
};
