import { hash } from 'node:crypto';
import { isCalendarDate } from '../../domain/calendar.js';
import { definitionOf } from '../../domain/indicators/definition.js';
import { lateValueOf, partsOf, submissionsOf } from '../../domain/indicators/figures.js';
import { MAX_AWAITING_COUNTED } from '../../domain/indicators/report.js';
import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import { can } from '../../domain/roles.js';
import { readRevision } from '../db/documents.js';
import { distinct } from '../db/rows.js';
import { malformed } from '../errors.js';
import { readExcerpts } from './labels.js';
import { progressToday } from './progress.js';
import { countRecords, recordsOf } from './records.js';
import { entryOf, readResults, readTotals } from './results.js';
import { findIndicators, idsOf, readWhereIn, requireIndicator, rowsBy } from './stored.js';

const describe = (indicator) => ({ ...definitionOf(indicator), projectId: indicator.projectId });

/** Whoever may not see reports gets the definitions alone. */
const describeAll = async (db, { role }, indicators) => {
  if (!can(role, 'viewReports')) return indicators.map(describe);
  return (await readTotals(db, indicators)).map((results, index) => ({
    ...describe(indicators[index]),
    progress: progressToday(results),
    recount: results.recount,
  }));
};

export const readIndicators = async (db, access) => {
  const revision = await readRevision(db, 'indicators', access.projectId);
  const indicators = await findIndicators(db, 'projectId', [access.projectId]);
  return { revision, indicators: await describeAll(db, access, indicators) };
};

export const readIndicator = async (db, access, id) =>
  (await describeAll(db, access, [await requireIndicator(db, id)]))[0];

/** Each of an indicator's period values with the row that it came from, if there is one. */
const valuesWithRows = ({ values, rows }) => {
  const rowsIn = rowsBy('periodStart', rows);
  return values.map((figure) => [figure, rowsIn(figure.periodStart)[0] ?? {}]);
};

/** A UUID that is the same whenever this period's value is worked out. */
const idOfValue = (indicatorId, periodStart) =>
  hash('sha256', `${indicatorId} ${periodStart}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

/** An indicator's period values as programs get them, oldest first. */
export const describeValues = (results, { role }) =>
  valuesWithRows(results)
    .filter(([figure]) => figure.value !== null || lateValueOf(figure) !== undefined)
    .map(([figure, row]) => {
      const { periodStart, value, count, leftOut, noRecords, closed = false } = figure;
      const isCounted = results.source === 'form';
      const { enteredBy = null, enteredByName = null } = can(role, 'viewTeam') ? row : {};
      return {
        id: row.id ?? idOfValue(results.id, periodStart),
        indicatorId: results.id,
        origin: isCounted ? 'computed' : 'manual',
        ...(row.details && entryOf(row)),
        ...{ periodStart, value, closed, noRecords, enteredBy, enteredByName },
        enteredAt: row.enteredAt ?? null,
        parts: partsOf(figure),
        lateValue: lateValueOf(figure),
        submissions: isCounted ? submissionsOf(results, figure) : null,
        ...(isCounted && { count: count ?? 0, leftOut: leftOut ?? {} }),
      };
    });

export const readValues = async (db, access, id) => {
  const [results] = await readResults(db, [await requireIndicator(db, id)]);
  return describeValues(results, access);
};

/** A page of an indicator's values. The cursor is the last period that was given. */
export const listValues = async (db, access, id, { cursor, limit = MAX_PAGE_SIZE }) => {
  if (cursor && !isCalendarDate(cursor))
    throw malformed('The cursor is not one that this list gave');
  const rest = (await readValues(db, access, id)).filter((one) => one.periodStart > (cursor ?? ''));
  const items = rest.slice(0, limit);
  return { items, next: rest.length > limit ? items.at(-1).periodStart : null };
};

/** A project's results, each with its `comments` and backlog, and the `forms` that name their parts. */
export const readProjectResults = async (db, { projectId, role }) => {
  const all = await readResults(db, await findIndicators(db, 'projectId', [projectId]));
  const comments = db.selectFrom('indicatorComments').selectAll();
  const commentsOn = rowsBy('indicatorId', await readWhereIn(comments, 'indicatorId', idsOf(all)));
  const awaiting = new Map();
  for (const formId of distinct(all, 'formId').filter(Boolean)) {
    const waiting = recordsOf(db, formId, 'submitted').limit(MAX_AWAITING_COUNTED);
    awaiting.set(formId, await countRecords(db, waiting));
  }
  const indicators = all.map((results) => {
    const { id, formId, yearStartMonth, closedThrough, closedSpans, tallies, recount } = results;
    const withOrigin = ([figure, row]) => ({
      ...figure,
      ...(formId && { submissions: submissionsOf(results, figure) }),
      ...(row.details && { entry: entryOf(row) }),
      ...(row.details && can(role, 'viewTeam') && { enteredByName: row.enteredByName }),
    });
    return {
      ...describe(results),
      ...{ yearStartMonth, closedThrough, closedSpans, tallies, recount },
      awaitingReview: awaiting.get(formId),
      values: valuesWithRows(results).map(withOrigin),
      comments: commentsOn(id).map(({ from, to, text }) => ({ ...(from && { from, to }), text })),
    };
  });
  return { indicators, forms: await readExcerpts(db, all) };
};

/** The results as the API gives them: the periods that have records but no value stand apart. */
export const readReport = async (db, access) => {
  const { indicators, forms } = await readProjectResults(db, access);
  const split = ({ values, ...indicator }) => ({
    ...indicator,
    values: values.filter(({ value }) => value !== null),
    withoutValue: values.filter(({ value }) => value === null),
  });
  return { indicators: indicators.map(split), forms };
};
