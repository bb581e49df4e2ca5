import BigNumber from 'bignumber.js';
import { daysBetween, periodStartOf } from '../calendar.js';
import { buildsUp, byPeriod } from './periodValues.js';

const MAX_PERCENT_SHOWN = 150;
const LOWEST_PACE_FOR = { on_track: 90, at_risk: 60 };
// The last finished period, the running one, and the next, which a fast phone clock can reach.
const RECENT_PERIODS = 3;

const clamp = (number, min, max) => Math.min(Math.max(number, min), max);

/** All that progress needs from an indicator's values (oldest first), small enough to store. */
export const summarise = (values) => ({
  total: values.reduce((sum, { value }) => sum.plus(value), BigNumber(0)).toFixed(),
  recent: values.slice(-RECENT_PERIODS).map(({ periodStart, value }) => ({ periodStart, value })),
});

/** The summary once a period's value has gone from `before`, which is null for none, to `after`. */
export const summaryAfter = ({ total, recent }, { periodStart, before, after }) => ({
  total: BigNumber(total)
    .minus(before ?? 0)
    .plus(after)
    .toFixed(),
  recent: [
    ...recent.filter((entry) => entry.periodStart !== periodStart),
    { periodStart, value: after },
  ]
    .sort(byPeriod)
    .slice(-RECENT_PERIODS),
});

/** Where a project stands on a day. Both of its end dates count, and so does the day itself. */
export const scheduleOn = ({ startDate, endDate }, today) => {
  const days = daysBetween(startDate, endDate) + 1;
  return { today, days, daysElapsed: clamp(daysBetween(startDate, today) + 1, 0, days) };
};

const actualOf = (indicator, { total, recent }, today) => {
  if (indicator.cumulative) {
    return { actual: recent.length ? BigNumber(total).plus(indicator.baseline).toNumber() : null };
  }
  const running = buildsUp(indicator) && periodStartOf(today, indicator.frequency);
  const latest = recent.filter(({ periodStart }) => !running || periodStart < running).at(-1);
  return {
    actual: latest?.value ?? null,
    actualPeriod: latest?.periodStart,
    soFar: recent.find(({ periodStart }) => periodStart === running)?.value,
  };
};

// Subtracting in binary can spoil many digits, so fractions are subtracted as decimals.
const minus = (a, b) =>
  Number.isInteger(a) && Number.isInteger(b) ? a - b : BigNumber(a).minus(b).toNumber();

// Dividing spoils only the last digits, but that would put an exact 90% a hair to either side.
const percentOf = (share) => Number((share * 100).toPrecision(14));

const statusOf = (pace) =>
  Object.keys(LOWEST_PACE_FOR).find((status) => pace >= LOWEST_PACE_FOR[status]) ?? 'off_track';

/**
 * How an indicator is doing. `percent` is held to 0-150 and `expected` is a share from 0 to 1.
 * When `status` is null, `reason` says why.
 */
export const progressOf = (indicator, summary, schedule) => {
  const { baseline, target } = indicator;
  const { actual, actualPeriod, soFar } = actualOf(indicator, summary, schedule.today);
  const expected = schedule.daysElapsed / schedule.days;
  const outcome = (percent, status, reason) => ({
    actual,
    percent,
    expected,
    status,
    reason,
    actualPeriod,
    soFar,
  });
  if (target === baseline) return outcome(null, null, 'target_undefined');
  if (actual === null) return outcome(null, null, 'no_data');

  // For a decrease both differences change sign, which leaves their ratio as it is.
  const share = minus(actual, baseline) / minus(target, baseline);
  const percent = clamp(percentOf(share), 0, MAX_PERCENT_SHOWN);
  if (expected === 0) return outcome(percent, null, 'not_started');
  return outcome(percent, statusOf(percentOf(share / expected)));
};

/** A project's progress bar. Overshooting one target does not make up for missing another. */
export const meanPercent = (progresses) =>
  progresses.reduce((sum, { percent }) => sum + Math.min(percent ?? 0, 100), 0) /
  Math.max(progresses.length, 1);

/** The percentage of indicators with a status that are on track; null when none has one. */
export const percentOnTrack = (progresses) => {
  const rated = progresses.filter(({ status }) => status);
  const onTrack = rated.filter(({ status }) => status === 'on_track');
  return rated.length ? (onTrack.length * 100) / rated.length : null;
};
