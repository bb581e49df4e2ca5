/**
 * A calendar date is a "YYYY-MM-DD" string: it names the same day everywhere and sorts as text.
 * An instant is milliseconds since 1970, a Date, or an ISO string with an offset.
 */
const DAY_MS = 86_400_000;
const MONTHS_IN = { monthly: 1, quarterly: 3, annual: 12 };
const MAX_REMEMBERED_DAYS = 4000;

export const FREQUENCIES = Object.keys(MONTHS_IN);

const utcMidnight = (date) => Date.parse(`${date}T00:00:00Z`);
const utcDate = (ms) => new Date(ms).toISOString().slice(0, 10);

export { isCalendarDate } from './typed/isCalendarDate.js';

/** The date so many days later, or earlier for a negative number. */
export const addDays = (date, days) => utcDate(utcMidnight(date) + days * DAY_MS);

/** How many days `to` lies after `from`: 0 for the same day, negative when it lies before. */
export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

const zones = new Map();

const zoneNamed = (timeZone) => {
  // Zone names ignore case; folding it keeps this map as small as the list of zones.
  const name = timeZone.toLowerCase();
  if (!zones.has(name)) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    zones.set(name, { clock, offsetsByDay: new Map() });
  }
  return zones.get(name);
};

/** Whether this names a time zone, such as "Africa/Nairobi". */
export const isTimeZone = (name) => {
  try {
    return Boolean(zoneNamed(name));
  } catch {
    return false;
  }
};

const usableZones = new Map();

/**
 * The zone, or else undefined for the device's own. A phone knows only its system's list of zones,
 * which may lack a newer name such as Europe/Kyiv. Its user is most likely in the project's zone.
 */
export const zoneIfKnown = (name) => {
  if (!usableZones.has(name)) usableZones.set(name, isTimeZone(name) ? name : undefined);
  return usableZones.get(name);
};

const readOffset = ({ clock }, ms) => {
  const [, day, hour, minute, second] = clock.format(ms).match(/\d+/g).map(Number);
  const utcSeconds = Math.floor((ms - Math.floor(ms / DAY_MS) * DAY_MS) / 1000);
  // On Android, Hermes asks for hours from 1 to 24 whatever `hourCycle` says.
  const gap = ((hour % 24) * 3600 + minute * 60 + second - utcSeconds) * 1000;
  return day === new Date(ms).getUTCDate() ? gap : gap - Math.sign(gap) * DAY_MS;
};

/**
 * How many milliseconds a zone's clocks are ahead of UTC at an instant. Asking Intl is slow, so that
 * is remembered for each day on which the clocks do not change.
 */
export const offsetAt = (ms, timeZone) => {
  if (!zoneIfKnown(timeZone)) return -new Date(ms).getTimezoneOffset() * 60_000;
  const zone = zoneNamed(timeZone);
  const day = Math.floor(ms / DAY_MS);
  if (!zone.offsetsByDay.has(day)) {
    if (zone.offsetsByDay.size >= MAX_REMEMBERED_DAYS) zone.offsetsByDay.clear();
    const atStart = readOffset(zone, day * DAY_MS);
    zone.offsetsByDay.set(day, atStart === readOffset(zone, (day + 1) * DAY_MS) ? atStart : null);
  }
  return zone.offsetsByDay.get(day) ?? readOffset(zone, ms);
};

/** The date that a calendar in that zone shows at an instant. */
export const dayInZone = (instant, timeZone) => {
  const ms = new Date(instant).getTime();
  return utcDate(ms + offsetAt(ms, timeZone));
};

/** "Today" is always the project's, wherever the reader is. */
export const todayOf = ({ timeZone }, now = Date.now()) => dayInZone(now, timeZone);

// Where the clocks change at midnight, 00:00 comes twice or never: take the day's first instant.
const firstInstantFrom = (midnight, timeZone) =>
  Math.min(
    ...[midnight - DAY_MS, midnight + DAY_MS]
      .map((nearby) => midnight - offsetAt(nearby, timeZone))
      .filter((ms) => ms + offsetAt(ms, timeZone) >= midnight),
  );

/** The instants of a date in a zone, in milliseconds: from `start`, up to but not including `end`. */
export const dayBounds = (date, timeZone) => ({
  start: firstInstantFrom(utcMidnight(date), timeZone),
  end: firstInstantFrom(utcMidnight(date) + DAY_MS, timeZone),
});

const monthNumber = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

const firstOfMonth = (number) =>
  `${String(Math.floor(number / 12)).padStart(4, '0')}-${String((number % 12) + 1).padStart(2, '0')}-01`;

/** The first day of the month, quarter or year that holds a date. A year may start in any month. */
export const periodStartOf = (date, frequency, yearStartMonth = 1) => {
  const month = monthNumber(date);
  return firstOfMonth(Math.max(month - ((month + 13 - yearStartMonth) % MONTHS_IN[frequency]), 0));
};

/** The first day of the period so many periods later, or earlier for a negative number. */
export const addPeriods = (periodStart, frequency, count) =>
  firstOfMonth(monthNumber(periodStart) + count * MONTHS_IN[frequency]);

/** The last day of a period. */
export const periodEndOf = (periodStart, frequency) => {
  const next = addPeriods(periodStart, frequency, 1);
  // Programs write "no end" as the year 9999, which has no next one.
  return next.length > 10 ? '9999-12-31' : addDays(next, -1);
};

/** The first days of all periods that touch the dates `from` to `to`, oldest first. */
export const periodsBetween = (from, to, frequency, yearStartMonth = 1) => {
  const first = periodStartOf(from, frequency, yearStartMonth);
  const count = Math.floor((monthNumber(to) - monthNumber(first)) / MONTHS_IN[frequency]) + 1;
  return Array.from({ length: Math.max(count, 0) }, (_, n) => addPeriods(first, frequency, n));
};
