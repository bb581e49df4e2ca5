import { isCalendarDate } from '../typed/isCalendarDate.js';

// As a number, a date is the days since 1970, and a time is a fraction of a day. A date is always a
// whole number, so time zones and daylight saving never enter the days between two of them. A date
// with a time is read on the record's own clock, which is `offset` minutes ahead of UTC.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const TIME = String.raw`([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(Z|[-+]\d\d(?::?\d\d)?)?`;
const ONLY_TIME = new RegExp(`^${TIME}$`);
const DATE_AND_TIME = new RegExp(String.raw`^(\d{4})-(\d\d?)-(\d\d?)(?:[T ]${TIME})?$`);

const twoDigits = (number) => String(number).padStart(2, '0');
const millisecondsOf = (hours, minutes, seconds = 0) =>
  (hours * 60 + Number(minutes)) * MINUTE_MS + Math.round(seconds * 1000);

/** How many minutes ahead of UTC a timestamp says that it is. */
export const offsetOf = (timestamp) => {
  const [, sign, hours = 0, minutes = 0] = /:.*([-+])(\d\d):?(\d\d)?$/.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
};

export const isTime = (text) => typeof text === 'string' && ONLY_TIME.test(text);

/** A date, a time or both as a number of days; NaN for any other text. */
export const daysOf = (text, offset = 0) => {
  const time = ONLY_TIME.exec(text);
  if (time) return millisecondsOf(...time.slice(1)) / DAY_MS;
  const [, year, month, day, hours, minutes, seconds, zone] = DATE_AND_TIME.exec(text) ?? [];
  if (!year || !isCalendarDate(`${year}-${twoDigits(month)}-${twoDigits(day)}`)) return NaN;
  const clock =
    Date.UTC(year, month - 1, day) + (hours ? millisecondsOf(hours, minutes, seconds) : 0);
  return (clock + (zone ? offset - offsetOf(text) : 0) * MINUTE_MS) / DAY_MS;
};

/** What the clock shows after so many days, as "YYYY-MM-DDTHH:MM:SS.sss"; blank outside four-digit years. */
export const clockAt = (days) => {
  const clock = new Date(Math.round(days * DAY_MS));
  const year = clock.getUTCFullYear();
  return year >= 1000 && year <= 9999 ? clock.toISOString().slice(0, -1) : '';
};

export const dateAt = (days) => clockAt(days).slice(0, 10);

/** A number of days as a timestamp on the clock that is `offset` minutes ahead of UTC. */
export const timestampAt = (days, offset) => {
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  const clock = clockAt(days);
  return clock && `${clock}${offset < 0 ? '-' : '+'}${twoDigits(hours)}:${twoDigits(minutes)}`;
};

/** The same for an instant, given in milliseconds since 1970. */
export const timestampOf = (milliseconds, offset) =>
  timestampAt((milliseconds + offset * MINUTE_MS) / DAY_MS, offset);

// In English on every device, since the result may be stored.
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

/** Fills in the codes of XLSForm's `format-date-time`, such as %Y and %m. */
export const formatDays = (days, format) => {
  const clock = clockAt(days);
  if (!clock) return '';
  const [Y, m, d, H, M, S, thousandths] = clock.split(/\D/);
  const names = { b: MONTHS[m - 1], a: WEEKDAYS[new Date(`${clock}Z`).getUTCDay()] };
  const parts = { Y, y: Y.slice(2), m, n: +m, d, e: +d, H, h: +H, M, S, 3: thousandths, ...names };
  return format.replace(/%(.)/g, (code, letter) => parts[letter] ?? code);
};
