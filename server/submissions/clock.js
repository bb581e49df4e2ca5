import { addPeriods, dayInZone } from '../../domain/calendar.js';

const DAY_MS = 86_400_000;

const yearBefore = (date) => `${addPeriods(date, 'annual', -1).slice(0, 7)}${date.slice(7)}`;

/** A capture time over a day ahead of receipt, or over a year before the project's start. */
export const isWrongClock = (capturedMs, receivedMs, { startDate, timeZone }) =>
  capturedMs > receivedMs + DAY_MS || dayInZone(capturedMs, timeZone) < yearBefore(startDate);
