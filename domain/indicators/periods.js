/**
 * An indicator's periods follow its `frequency` and its project's `yearStartMonth`; a "calendar"
 * here is anything that has both. A span is `{ from, to }`, the first and last day of some whole
 * periods. With no `from`, it holds everything up to `to`.
 */
import { FREQUENCIES, periodEndOf, periodStartOf } from '../calendar.js';

/** The first day of the period that holds a date. */
export const periodOf = ({ frequency, yearStartMonth }, date) =>
  periodStartOf(date, frequency, yearStartMonth);

/** The span of the period that holds a date. */
export const spanAround = (calendar, date) => {
  const from = periodOf(calendar, date);
  return { from, to: periodEndOf(from, calendar.frequency) };
};

/** A range of dates as whole periods, since a period's value cannot be split. */
export const widen = (calendar, { from, to }) => ({
  from: periodOf(calendar, from),
  to: spanAround(calendar, to).to,
});

/** This frequency and the longer ones, which are made of its periods. */
export const frequenciesFrom = (frequency) => FREQUENCIES.slice(FREQUENCIES.indexOf(frequency));

/** Whether a span is exactly a month, a quarter or a year: that frequency, or undefined. */
export const frequencyOf = ({ from, to }, yearStartMonth) =>
  FREQUENCIES.find((frequency) => {
    const period = spanAround({ frequency, yearStartMonth }, to);
    return period.from === from && period.to === to;
  });

/** Those of a list whose `periodStart` lies in a span. */
export const within = (list, { from = '', to }) =>
  list.filter(({ periodStart }) => periodStart >= from && (!to || periodStart <= to));

/** Whether a span ended by the day up to which reporting is closed. */
export const isClosed = ({ closedThrough }, { to }) =>
  Boolean(closedThrough) && to <= closedThrough;
