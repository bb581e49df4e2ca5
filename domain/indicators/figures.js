import { answerTo } from '../answers/values.js';
import { addDays, periodsBetween } from '../calendar.js';
import { addsUp, byPeriod, isRatio } from './definition.js';
import { frequenciesFrom, frequencyOf, isClosed, spanAround, within } from './periods.js';
import { isEmpty, sumOfTallies, valueOfTally } from './tally.js';

/**
 * A tally with its `value`, and a `value` in each of its groups. Null is no data. The figure of a
 * single period also has its `periodStart`.
 * @typedef {object} Figure
 * @property {?number} value What it comes to.
 * @property {boolean} [noRecords] It is 0 because no records came.
 * @property {boolean} [closed] It is as it stood when its period was closed.
 * @property {Figure} [late] What a closed period's records give today, if that differs.
 */

/**
 * An indicator with all that its figures for any span are worked out from.
 * @typedef {object} Results
 * @property {number} yearStartMonth Its project's.
 * @property {?string} closedThrough The day up to which its periods are closed.
 * @property {Figure[]} values One for each period that has any records or a value, oldest first.
 * @property {object} [tallies] With `oncePer`, the series that periods cannot give; see counting.js.
 * @property {Figure[]} [closedSpans] Closed quarters, years and totals, each with `from` and `to`.
 */

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const mapGroups = (groups, change) => mapValues(groups, (byGroup) => mapValues(byGroup, change));

const figureOfTally = (indicator, tally) => {
  const withValue = (own) => ({ ...own, value: valueOfTally(indicator, own) });
  return { ...withValue(tally), groups: mapGroups(tally.groups ?? {}, withValue) };
};

/** A figure's breakdowns as `{ KEY: { GROUP: value } }`. */
export const partsOf = ({ groups = {} }) => mapGroups(groups, ({ value }) => value);

/** One group of a figure. Where a count or sum has that breakdown, a group that is missing is 0. */
export const partOf = (indicator, figure, key, group) => {
  const byGroup = figure?.groups && answerTo(figure.groups, key);
  const isZero = figure && !isRatio(indicator) && (byGroup || figure.value === 0);
  return (byGroup && answerTo(byGroup, group)) ?? (isZero ? { value: 0 } : undefined);
};

/** How many approved submissions are behind a figure. */
export const submissionsOf = ({ repeat }, { submissions = 0, count = 0 }) =>
  repeat ? submissions : Math.abs(count);

/** The series of tallies that gives the period values. People met before add nothing to a total. */
export const seriesShown = (indicator) =>
  indicator.oncePer && addsUp(indicator) ? 'added' : indicator.frequency;

/** The `values`, and any further `tallies`, that an indicator's results get from its count. */
export const countedResults = (indicator, tallies) => {
  const { [indicator.frequency]: own = {}, ...longer } = tallies;
  const series = seriesShown(indicator);
  const values = Object.keys(own)
    .sort()
    .map((periodStart) => ({
      periodStart,
      ...figureOfTally(indicator, tallies[series]?.[periodStart] ?? {}),
    }));
  return { values, ...(indicator.oncePer && series !== 'added' && { tallies: longer }) };
};

/** The values with a 0 for each period between two days in which nothing was sent. */
export const withEmptyPeriods = (indicator, values, { firstDay, lastDay, isAwaitingReview }) => {
  const known = new Set(values.map(({ periodStart }) => periodStart));
  const { frequency, yearStartMonth } = indicator;
  const zeros = periodsBetween(firstDay, lastDay, frequency, yearStartMonth)
    .filter((start) => spanAround(indicator, start).to <= lastDay)
    .filter((start) => !known.has(start) && !isAwaitingReview(start))
    .map((periodStart) => ({ periodStart, value: 0, noRecords: true }));
  return [...values, ...zeros].sort(byPeriod);
};

const canPool = (indicator, figures) => {
  if (addsUp(indicator)) return true;
  if (indicator.source === 'form') return !indicator.oncePer;
  return figures.every(({ count }) => count > 0);
};

/** One figure for several periods. Where their records cannot be put together, it is the latest. */
const pool = (indicator, figures) => {
  const known = figures.filter(({ value }) => value !== null);
  if (figures.length < 2 || known.length === 0 || !canPool(indicator, known)) return known.at(-1);
  // The parts of a percentage entered by hand have no top and bottom of their own.
  const hasGroups = indicator.source === 'form' || !isRatio(indicator);
  const tallies = figures.map(({ total, count, submissions, leftOut, groups }) => ({
    ...{ total, count, submissions, leftOut },
    groups: hasGroups ? groups && mapGroups(groups, ({ value, ...tally }) => tally) : undefined,
  }));
  const noRecords = known.every((figure) => figure.noRecords);
  return { ...figureOfTally(indicator, sumOfTallies(tallies)), ...(noRecords && { noRecords }) };
};

const keptTally = ({ tallies, yearStartMonth }, span) => {
  if (span.from) return tallies[frequencyOf(span, yearStartMonth)]?.[span.from];
  const added = Object.entries(tallies.added ?? {}).filter(([start]) => start <= span.to);
  return sumOfTallies(added.map(([, tally]) => tally));
};

/** What the records and values of a span give today, whether or not it is closed. */
export const presentFigure = (results, span) => {
  const tally = results.tallies && keptTally(results, span);
  if (tally && !isEmpty(tally)) return figureOfTally(results, tally);
  const figures = within(results.values, span).map((figure) => figure.late ?? figure);
  return pool(results, figures);
};

/**
 * The figure of a span, or undefined if it has no data. A closed span's never moves. An open one
 * is what its records give today, so it takes in the late adjustments of its closed periods.
 */
export const figureOf = (results, span) => {
  // A total is kept only for the periods that moved it.
  const isKept = ({ from, to }) =>
    span.from ? from === span.from && to === span.to : !from && to <= span.to;
  const figure = isClosed(results, span)
    ? (results.closedSpans?.filter(isKept).at(-1) ?? pool(results, within(results.values, span)))
    : presentFigure(results, span);
  return figure?.value === null ? undefined : figure;
};

/** The figures, each with its `from` and `to`, that closing up to a later day fixes for good. */
export const figuresToClose = (results, through) => {
  const starts = results.values.map(({ periodStart }) => periodStart);
  const periods = frequenciesFrom(results.frequency).flatMap((frequency) =>
    starts.map((start) => spanAround({ ...results, frequency }, start)),
  );
  // The first open period takes in the late adjustments, even if it has no records of its own.
  const firstOpen = results.closedThrough ? [addDays(results.closedThrough, 1)] : [];
  const totals = [...starts, ...firstOpen].map((day) => ({ to: spanAround(results, day).to }));
  const spans = new Map([...periods, ...totals].map((span) => [`${span.from} ${span.to}`, span]));
  return [...spans.values()]
    .filter((span) => span.to <= through && !isClosed(results, span))
    .map((span) => ({ span, figure: figureOf(results, span) }))
    .filter(({ figure }) => figure);
};

const textOf = ({ groups = {}, ...rest }) => JSON.stringify([rest, groups]);

/** Today's period values with the closed ones in their place, which keep today's as `late`. */
export const withClosedValues = (indicator, present, closed) => {
  const byStart = (values) => new Map(values.map((figure) => [figure.periodStart, figure]));
  const [presentAt, closedAt] = [byStart(present), byStart(closed)];
  return [...new Set([...presentAt.keys(), ...closedAt.keys()])].sort().map((periodStart) => {
    const none = { periodStart, value: null };
    const late = presentAt.get(periodStart) ?? none;
    if (!isClosed(indicator, spanAround(indicator, periodStart))) return late;
    const kept = closedAt.get(periodStart) ?? none;
    // A zero is withheld while a record awaits review, which is no adjustment until it is approved.
    const isSame = (kept.noRecords && late === none) || textOf(kept) === textOf(late);
    return { ...kept, closed: true, ...(!isSame && { late }) };
  });
};

/** A closed period's value as its records now give it, or undefined when that is no different. */
export const lateValueOf = ({ value, late }) => (late?.value === value ? undefined : late?.value);
