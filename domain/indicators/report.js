import { periodEndOf, periodsBetween, periodStartOf } from '../calendar.js';
import { progressOf, scheduleOn, summarise } from './progress.js';

const MAX_TREND_PERIODS = 120;

/** A review backlog is counted only this far, so that its size cannot slow a report down. */
export const MAX_AWAITING_COUNTED = 1000;

const earliest = (...dates) => dates.filter(Boolean).sort()[0];
const latest = (...dates) => dates.filter(Boolean).sort().at(-1);

/** The first and last day that a project's reports cover: its life so far, and any data beyond. */
export const reportingSpan = (project, today, periodStarts) => {
  const known = [...periodStarts].sort();
  return {
    from: earliest(project.startDate, today, known[0]),
    to: latest(earliest(project.endDate, today), known.at(-1)),
  };
};

/** The values whose periods touch a range of dates. Either end may be left out. */
export const valuesWithin = (values, frequency, { from, to }) =>
  values.filter(
    ({ periodStart }) =>
      (!from || periodStart >= periodStartOf(from, frequency)) && (!to || periodStart <= to),
  );

/**
 * An indicator and its `values` (oldest first) as they stand today, or stood at the end of a
 * `range`. A period's value cannot be split, so the range is widened to whole periods. `behind`
 * holds the values that make up the actual; in `trend`, a period without data has a null value.
 */
export const reportOn = (indicator, { project, today, range }) => {
  const { frequency } = indicator;
  const values = valuesWithin(indicator.values, frequency, { to: range?.to });
  const asOf = earliest(today, range && periodEndOf(periodStartOf(range.to, frequency), frequency));
  const schedule = { ...scheduleOn(project, asOf), today };
  const progress = progressOf(indicator, summarise(values), schedule);

  const byPeriod = new Map(values.map((entry) => [entry.periodStart, entry]));
  const { from, to } = range ?? reportingSpan(project, today, byPeriod.keys());
  const periods = periodsBetween(from, earliest(to, latest(today, ...byPeriod.keys())), frequency);
  return {
    ...progress,
    asOf,
    behind: values.filter(
      ({ periodStart }) => indicator.cumulative || periodStart === progress.actualPeriod,
    ),
    trend: periods
      .slice(-MAX_TREND_PERIODS)
      .map((periodStart) => byPeriod.get(periodStart) ?? { periodStart, value: null }),
  };
};
