import { addDays, daysBetween } from '../calendar.js';
import { addsUp } from './definition.js';
import { spanAround } from './periods.js';
import { plus, sumOf } from './tally.js';

const MAX_PERCENT_SHOWN = 150;
const LOWEST_PACE_FOR = { on_track: 90, at_risk: 60 };
const UNRATED = ['target_undefined', 'no_baseline'];

const clamp = (number, min, max) => Math.min(Math.max(number, min), max);

// Subtracting in binary can spoil many digits, so fractions are subtracted as decimals.
const minus = (a, b) => Number(plus(a, b, -1));

// Dividing spoils only the last digits, but that would put an exact 90% a hair to either side.
const percentOf = (share) => Number((share * 100).toPrecision(14));

/** The share of some days that has passed. Both ends count, and so does the day itself. */
export const shareElapsed = (from, to, day) =>
  clamp((daysBetween(from, day) + 1) / (daysBetween(from, to) + 1), 0, 1);

/**
 * How much of the way from `start` to `target` a value has come: `percent`, held to 0-150, and
 * whether it is really `beyond` that. For a decrease both differences change sign, which leaves
 * their ratio as it is.
 */
export const achievedOf = (value, start, target) => {
  const percent = percentOf(minus(value, start) / minus(target, start));
  return {
    percent: clamp(percent, 0, MAX_PERCENT_SHOWN),
    ...(percent > MAX_PERCENT_SHOWN && { beyond: true }),
  };
};

/** The finished periods' targets, and the running one's as far as its project days have passed. */
const addedTargets = (indicator, { startDate, endDate }, day) =>
  sumOf(
    indicator.targets.map(({ periodStart, value }) => {
      const { from, to } = spanAround(indicator, periodStart);
      const holds = (date) => from <= date && date <= to;
      const elapsed = shareElapsed(
        holds(startDate) ? startDate : from,
        holds(endDate) ? endDate : to,
        day,
      );
      return value * elapsed;
    }),
  );

/** A point on the line from the baseline to the target, bent through each period's at its end. */
const levelOnLine = (indicator, { startDate, endDate }, day) => {
  const bends = indicator.targets
    .map(({ periodStart, value }) => ({ date: spanAround(indicator, periodStart).to, value }))
    .filter(({ date }) => date >= startDate && date < endDate);
  const first = { date: addDays(startDate, -1), value: indicator.baseline };
  const last = { date: endDate, value: indicator.target };
  const before = bends.filter(({ date }) => date < day).at(-1) ?? first;
  const after = bends.find(({ date }) => date >= day) ?? last;
  const share = shareElapsed(addDays(before.date, 1), after.date, day);
  return before.value + minus(after.value, before.value) * share;
};

/** The share of the way from the baseline to the target that should be done by a day. */
const expectedOf = (indicator, { actualPeriod }, project, day) => {
  const { baseline, target, targets } = indicator;
  if (targets.length === 0 || baseline === null || baseline === target) {
    return shareElapsed(project.startDate, project.endDate, day);
  }
  const own = targets.find(({ periodStart }) => periodStart === actualPeriod);
  const gain = addsUp(indicator)
    ? addedTargets(indicator, project, day)
    : minus(own?.value ?? levelOnLine(indicator, project, day), baseline);
  return gain / minus(target, baseline) || 0;
};

const statusOf = (share, expected) => {
  // A period's target may ask for no gain yet, or allow for a lean season.
  if (expected <= 0) return percentOf(share) >= percentOf(expected) ? 'on_track' : 'off_track';
  const pace = percentOf(share / expected);
  return Object.keys(LOWEST_PACE_FOR).find((name) => pace >= LOWEST_PACE_FOR[name]) ?? 'off_track';
};

/**
 * How an indicator with this standing is doing on a day. `expected` is the share that should be
 * done by then. When `status` is null, `reason` says why.
 */
export const progressOf = (indicator, standing, project, day) => {
  const { baseline, target } = indicator;
  const { actual, actualPeriod, soFar, isSoFar } = standing;
  const expected = expectedOf(indicator, standing, project, day);
  const unrated = { actual, percent: null, expected, status: null, actualPeriod, soFar, isSoFar };
  if (baseline === null) return { ...unrated, reason: 'no_baseline' };
  if (target === baseline) return { ...unrated, reason: 'target_undefined' };
  if (actual === null) return { ...unrated, reason: 'no_data' };

  const achieved = { ...unrated, ...achievedOf(actual, baseline, target) };
  if (day < project.startDate) return { ...achieved, reason: 'not_started' };
  const share = minus(actual, baseline) / minus(target, baseline);
  return { ...achieved, status: statusOf(share, expected) };
};

/**
 * A project's progress bar. Overshooting one target does not make up for missing another, and an
 * indicator that can have no percentage is left out.
 */
export const meanPercent = (progresses) => {
  const rated = progresses.filter(({ reason }) => !UNRATED.includes(reason));
  const sum = rated.reduce((total, { percent }) => total + Math.min(percent ?? 0, 100), 0);
  return sum / Math.max(rated.length, 1);
};

/** The percentage of indicators with a status that are on track; null when none has one. */
export const percentOnTrack = (progresses) => {
  const rated = progresses.filter(({ status }) => status);
  const onTrack = rated.filter(({ status }) => status === 'on_track');
  return rated.length ? (onTrack.length * 100) / rated.length : null;
};
