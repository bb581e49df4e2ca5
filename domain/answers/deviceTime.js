import { timestampOf } from '../formulas/dates.js';

/** An instant as the device's own clock shows it, with its offset, such as "…T00:30:00.000+05:30". */
export const deviceTimestamp = (instant = new Date()) =>
  timestampOf(instant.getTime(), -instant.getTimezoneOffset());

/** The date on the device's own calendar. */
export const deviceDate = (instant) => deviceTimestamp(instant).slice(0, 10);
