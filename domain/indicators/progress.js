import BigNumber from 'bignumber.js';
import { daysBetween, periodStartOf } from '../calendar.js';

const MAX_PERCENT_SHOWN = 150;
const LOWEST_PACE_FOR = { on_track: 90, at_risk: 60 };
// The last finished period, the running one, and the next, which a fast phone clock can reach.
const RECENT_PERIODS = 3;

const clamp = (number, min, max) => Math.min(Math.max(number, min), max);

/** Whether period values build up as submissions come in, and so are low until the period ends. */
export const buildsUp = ({ source, aggregation }) => source === 'form' && aggregation !== 'average';

/** All that progress needs from an indicator's values (oldest first), small enough to store. */
export const summarise = (values) => ({
  total: values.reduce((sum, { value }) => sum.plus(value), BigNumber(0)).toFixed(),
  recent: values.slice(-RECENT_PERIODS).map(({ periodStart, value }) => ({ periodStart, value })),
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

// Multiplied out in decimals, because dividing would put an exact 90% a hair to either side.
const statusOf = (gained, span, { days, daysElapsed }) => {
  const pace = gained.times(days * 100);
  const reaches = (status) => pace.gte(span.times(daysElapsed * LOWEST_PACE_FOR[status]));
  return Object.keys(LOWEST_PACE_FOR).find(reaches) ?? 'off_track';
};

/**
 * How an indicator is doing. `percent` is held to 0-150 and `expected` is a share from 0 to 1.
 * When `status` is null, `reason` says why.
 */
export const progressOf = (indicator, summary, schedule) => {
  const { baseline, target, direction } = indicator;
  const progress = {
    ...actualOf(indicator, summary, schedule.today),
    percent: null,
    expected: schedule.daysElapsed / schedule.days,
    status: null,
  };
  if (target === baseline) return { ...progress, reason: 'target_undefined' };
  if (progress.actual === null) return { ...progress, reason: 'no_data' };

  const movedTo = (value) =>
    direction === 'increase' ? BigNumber(value).minus(baseline) : BigNumber(baseline).minus(value);
  const [gained, span] = [movedTo(progress.actual), movedTo(target)];
  const percent = clamp(gained.times(100).div(span).toNumber(), 0, MAX_PERCENT_SHOWN);
  return schedule.daysElapsed === 0
    ? { ...progress, percent, reason: 'not_started' }
    : { ...progress, percent, status: statusOf(gained, span, schedule) };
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
