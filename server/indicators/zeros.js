import { addDays, addPeriods, dayInZone, todayOf } from '../../domain/calendar.js';
import { isOfEvents } from '../../domain/indicators/definition.js';
import { dayOfRecord } from '../../domain/indicators/entries.js';
import { countedResults, withEmptyPeriods } from '../../domain/indicators/figures.js';
import { periodOf, spanAround } from '../../domain/indicators/periods.js';
import { MAX_AWAITING_COUNTED } from '../../domain/indicators/report.js';
import { findRow } from '../db/rows.js';
import { readEntries, recordsOf } from './records.js';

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
    ends.push(
      retiredAt ? addDays(dayInZone(retiredAt, project.timeZone), -1) : values.at(-1).periodStart,
    );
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
