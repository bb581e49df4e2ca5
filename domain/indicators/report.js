import { periodsBetween } from '../calendar.js';
import { standingOf } from './actual.js';
import { addsUp, buildsUp } from './definition.js';
import { figureOf, presentFigure } from './figures.js';
import { frequenciesFrom, isClosed, periodOf, spanAround, within } from './periods.js';
import { achievedOf, progressOf } from './progress.js';
import { sumOf } from './tally.js';

const MAX_PERIODS_SHOWN = 120;
// Fifty years of months, in case an end date is mistyped.
const MAX_COLUMNS = 600;

/** A review backlog is counted only this far, so that its size cannot slow a report down. */
export const MAX_AWAITING_COUNTED = 1000;

const earliest = (...dates) => dates.filter(Boolean).sort()[0];

/**
 * The spans of a calendar's periods from `from` to `to`, and of any others in which these indicators
 * have a value. A mistyped date adds its own period, but not the years in between.
 */
export const spansOf = (calendar, { from, to }, indicators = []) => {
  const withValues = indicators.flatMap(({ values }) => values.map((one) => one.periodStart));
  const starts = new Set([
    ...periodsBetween(from, to, calendar.frequency, calendar.yearStartMonth),
    ...[...new Set(withValues)].map((start) => periodOf(calendar, start)),
  ]);
  return [...starts].sort().map((start) => spanAround(calendar, start));
};

/** The days of a project's life so far. */
export const lifeSoFar = ({ startDate, endDate }, today) => ({
  from: earliest(startDate, today),
  to: earliest(endDate, today),
});

/**
 * An indicator's results as they stand today, or stood at the end of a `range`: its standing and its
 * progress. A period's value cannot be split, so the range is widened to whole periods.
 */
export const reportOn = (results, { project, today, range }) => {
  const asOf = earliest(today, range && spanAround(results, range.to).to);
  const standing = standingOf(results, today, range);
  return { ...standing, ...progressOf(results, standing, project, asOf), asOf };
};

/**
 * Each period so far, as its figure with its `span`. A chart has what is `drawn`, which for a total
 * is the total by then, and what was `planned`: the period's target, or the line that status follows.
 */
export const trendOf = (results, { project, today, range }) => {
  const { baseline, target } = results;
  const spans = range
    ? spansOf(results, { from: range.from, to: earliest(range.to, today) })
    : spansOf(results, lifeSoFar(project, today), [results]);
  // Parts make each total much dearer to add up, and a chart has no use for them.
  const totals = { ...results, values: results.values.map(({ groups, ...figure }) => figure) };
  return spans.slice(-MAX_PERIODS_SHOWN).map((span) => {
    const [figure = { periodStart: span.from, value: null }] = within(results.values, span);
    const standing = addsUp(results)
      ? standingOf(totals, today, span)
      : { actual: figure.value, actualPeriod: span.from };
    const { expected } = progressOf(results, standing, project, earliest(span.to, today));
    const planned = baseline === null ? target : baseline + expected * (target - baseline);
    return { ...figure, span, drawn: standing.actual, planned };
  });
};

/** The periods that a tracking table has columns for: those of a range, or of the whole project. */
export const trackingColumns = (indicators, { project, range, frequency }) => {
  const calendar = { frequency, yearStartMonth: project.yearStartMonth };
  return spansOf(calendar, { from: project.startDate, to: project.endDate }, indicators)
    .filter(({ from, to }) => !range || (to >= range.from && from <= range.to))
    .slice(0, MAX_COLUMNS);
};

/** The shortest periods that any of these indicators has. */
export const shortestFrequency = (indicators) =>
  frequenciesFrom('monthly').find((name) => indicators.some((one) => one.frequency === name)) ??
  'quarterly';

/**
 * An indicator's own span for a column. One with longer periods stands in the column where its
 * period ends, or in the last one, and has nothing in the others.
 */
const spanInColumn = (indicator, column, isLast) => {
  const own = spanAround(indicator, column.to);
  if (own.from >= column.from && own.to === column.to) return column;
  return own.to === column.to || isLast ? own : undefined;
};

/** A span's target, and the value from which progress towards it is measured. */
const targetOf = (indicator, span) => {
  const targets = within(indicator.targets, span).map(({ value }) => value);
  if (targets.length === 0) return {};
  if (addsUp(indicator)) return { target: sumOf(targets), start: 0 };
  // These are the indicators whose periods are added, and their baseline is that of one period.
  if (buildsUp(indicator) && !indicator.oncePer) {
    return { target: sumOf(targets), start: indicator.baseline * targets.length };
  }
  return { target: targets.at(-1), start: indicator.baseline };
};

/**
 * What a tracking table shows for a span: its `figure`, its `target`, the `percent` of that which
 * was achieved, and for a `closed` span the `lateValue` that its records now give, if it differs.
 */
export const cellOf = (results, span) => {
  const figure = figureOf(results, span);
  const { target, start } = targetOf(results, span);
  const isRated = figure && target !== undefined && target !== start && results.baseline !== null;
  const closed = isClosed(results, span);
  const present = closed ? presentFigure(results, span) : figure;
  return {
    span,
    figure,
    target,
    closed,
    ...(isRated && achievedOf(figure.value, start, target)),
    ...((present?.value ?? null) !== (figure?.value ?? null) && {
      lateValue: present?.value ?? null,
    }),
  };
};

/** An indicator's cell for each of a table's columns, or for those that are `shown`. Some have none. */
export const cellsOf = (results, columns, shown = columns) =>
  shown.map((column) => {
    const span = spanInColumn(results, column, column === columns.at(-1));
    return span && cellOf(results, span);
  });

/** The comments that were made for a range or any part of it, or all of them, oldest first. */
export const commentsIn = ({ comments = [], values, ...indicator }, range) => {
  const onValues = values
    .filter(({ entry }) => entry?.comment)
    .map(({ periodStart, entry }) => ({
      ...spanAround(indicator, periodStart),
      text: entry.comment,
    }));
  return [...onValues, ...comments]
    .filter(({ from, to }) => !range || (from >= range.from && to <= range.to))
    .sort((a, b) => ((a.to ?? '9') < (b.to ?? '9') ? -1 : 1));
};
