import { addDays, addPeriods, dayInZone, todayOf } from '../../domain/calendar.js';
import { isOfEvents } from '../../domain/indicators/definition.js';
import { enteredFigure } from '../../domain/indicators/entered.js';
import { dayOfRecord } from '../../domain/indicators/entries.js';
import {
  countedResults,
  withClosedValues,
  withEmptyPeriods,
} from '../../domain/indicators/figures.js';
import { frequencyOf, periodOf, spanAround } from '../../domain/indicators/periods.js';
import { MAX_AWAITING_COUNTED } from '../../domain/indicators/report.js';
import { findRow } from '../db/rows.js';
import { findCounts } from './counts.js';
import { readEntries, recordsOf } from './records.js';
import { idsOf, joinGroups, readWhereIn, rowsBy } from './stored.js';

/** Makes a function that says whether records of a period await review. */
const findAwaitingReview = async (db, indicator) => {
  const { formId, dateKey, project } = indicator;
  const waiting = recordsOf(db, formId, 'submitted').limit(MAX_AWAITING_COUNTED);
  const rows = await (
    dateKey ? waiting.selectAll() : waiting.select(['capturedMs', 'syncedAt', 'clockFlagged'])
  ).execute();
  if (rows.length === MAX_AWAITING_COUNTED) return () => true;
  const periods = new Set();
  for (const row of rows) {
    const entries = dateKey
      ? (await readEntries(db, row, project))(indicator)
      : [{ periodStart: periodOf(indicator, dayOfRecord(row, project.timeZone)) }];
    for (const { periodStart } of entries) periods.add(periodStart);
  }
  return (periodStart) => periods.has(periodStart);
};

/** Silence means "none" only in finished periods in which the project ran and the form was open. */
const withZeros = async (db, indicator, values) => {
  const { project, formId } = indicator;
  const { retired, retiredAt } = await findRow(db, 'forms', formId);
  const finished = [addDays(todayOf(project), -1), project.closedThrough ?? ''].sort().at(-1);
  const ends = [finished, spanAround(indicator, project.endDate).to];
  // The first release did not keep the time at which a form was retired.
  if (retired) {
    ends.push(retiredAt ? dayInZone(retiredAt, project.timeZone) : values.at(-1).periodStart);
  }
  const isAwaitingReview = await findAwaitingReview(db, indicator);
  // As with a wrong clock, a date over a year before the project's start is taken for a slip.
  const earliest = addPeriods(periodOf(indicator, project.startDate), 'annual', -1);
  const firstDay = values.find(({ periodStart }) => periodStart >= earliest)?.periodStart;
  if (!firstDay) return values;
  return withEmptyPeriods(indicator, values, {
    firstDay,
    lastDay: ends.sort()[0],
    isAwaitingReview,
  });
};

/** `countedResults`, with the zeros of an indicator of events. */
export const readCounted = async (db, indicator, tallies) => {
  const counted = countedResults(indicator, tallies);
  if (!isOfEvents(indicator) || counted.values.length === 0) return counted;
  return { ...counted, values: await withZeros(db, indicator, counted.values) };
};

const talliesIn = (rows) => {
  const tallies = {};
  for (const row of rows) {
    tallies[row.series] ??= {};
    tallies[row.series][row.periodStart] = joinGroups('tally', row);
  }
  return tallies;
};

/** What was typed for a row of `indicatorValues`: `{ value, top?, bottom?, parts?, comment? }`. */
export const entryOf = ({ value, details }) => ({ value, ...JSON.parse(details) });

const withClosed = (indicator, values, rows) => {
  if (!indicator.closedThrough) return { values };
  const isPeriod = (span) => frequencyOf(span, indicator.yearStartMonth) === indicator.frequency;
  const periods = rows.filter(isPeriod).map((row) => joinGroups('figure', row));
  return {
    values: withClosedValues(indicator, values, periods),
    closedSpans: rows
      .filter((row) => !isPeriod(row))
      .map((row) => ({ ...joinGroups('figure', row), from: row.from || undefined, to: row.to })),
  };
};

/**
 * These indicators as `Results` (see domain/indicators/figures.js), also with the `rows` that
 * their values came from. One that is being recounted comes as it was before, with its `recount`.
 */
export const readResults = async (db, stored, { withGroups = true } = {}) => {
  const groups = withGroups ? ['groups'] : [];
  const countsOf = await findCounts(db, stored);
  const indicators = stored.map((indicator) => {
    const { recount } = countsOf(indicator);
    if (!recount) return indicator;
    const { before, done, total } = recount;
    return { ...indicator, ...JSON.parse(before), recount: { done: Math.min(done, total), total } };
  });
  const read = async (query, column, owners) =>
    rowsBy(column, await readWhereIn(query, column, idsOf(owners)));
  const talliesOf = await read(
    db
      .selectFrom('indicatorTallies')
      .select(['id', 'countId', 'series', 'periodStart', 'tally', ...groups]),
    'countId',
    indicators.map((indicator) => countsOf(indicator).finished).filter(Boolean),
  );
  const enteredOf = await read(
    db
      .selectFrom('indicatorValues')
      .leftJoin('users', 'users.id', 'enteredBy')
      .selectAll('indicatorValues')
      .select('users.name as enteredByName')
      .orderBy('periodStart'),
    'indicatorId',
    indicators.filter(({ source }) => source === 'manual'),
  );
  const closedOf = await read(
    db
      .selectFrom('closedFigures')
      .select(['indicatorId', 'from', 'to', 'figure', ...groups])
      .orderBy('to'),
    'indicatorId',
    indicators.filter(({ closedThrough }) => closedThrough),
  );

  const results = [];
  for (const indicator of indicators) {
    const isCounted = indicator.source === 'form';
    const rows = isCounted ? talliesOf(countsOf(indicator).finished?.id) : enteredOf(indicator.id);
    const figureOf = (row) => enteredFigure(indicator, row.periodStart, entryOf(row));
    const { values, tallies } = isCounted
      ? await readCounted(db, indicator, talliesIn(rows))
      : { values: rows.map(figureOf) };
    const shown = withClosed(indicator, values, closedOf(indicator.id));
    results.push({ ...indicator, rows, tallies, ...shown });
  }
  return results;
};

/** `readResults` without breakdowns, which is several times quicker. */
export const readTotals = (db, indicators) => readResults(db, indicators, { withGroups: false });
