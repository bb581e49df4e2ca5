import { randomUUID } from 'node:crypto';
import { todayOf } from '../../domain/calendar.js';
import { findValueProblems } from '../../domain/indicators/definition.js';
import messages from '../../domain/indicators/messages.js';
import { summarise, summaryAfter } from '../../domain/indicators/progress.js';
import { findRow, now, upsertRows } from '../db/rows.js';
import { notFound, refuseProblems } from '../errors.js';
import { tellOfChangedValues } from '../notifications/lowIndicators.js';

const KEY = ['indicatorId', 'origin', 'periodStart'];

/** Manual values are kept while an indicator reads a form, and count again if it is switched back. */
const valuesInUse = (db) =>
  db
    .selectFrom('indicators')
    .innerJoin('indicatorValues', (join) =>
      join
        .onRef('indicatorId', '=', 'indicators.id')
        .on((eb) =>
          eb('origin', '=', eb.case('source').when('form').then('computed').else('manual').end()),
        ),
    );

/** A query on the values in use, as replies show them. */
export const describedValues = (db) =>
  valuesInUse(db)
    .leftJoin('users', 'users.id', 'enteredBy')
    .select(['indicatorValues.id', ...KEY, 'value', 'submissions', 'enteredBy', 'enteredAt'])
    .select('users.name as enteredByName');

/** Runs a query on values, and gives each indicator's, oldest first, by its id. */
export const byIndicator = async (query, indicators) => {
  const groups = new Map(indicators.map(({ id }) => [id, []]));
  if (groups.size === 0) return groups;
  const rows = await query
    .where('indicators.id', 'in', [...groups.keys()])
    .orderBy('periodStart')
    .execute();
  for (const row of rows) groups.get(row.indicatorId).push(row);
  return groups;
};

export const storeValues = (trx, rows) =>
  upsertRows(
    trx,
    'indicatorValues',
    KEY,
    rows.map((row) => ({ id: randomUUID(), ...row })),
  );

export const deleteValues = (trx, which) =>
  trx
    .deleteFrom('indicatorValues')
    .where((eb) => eb.and(which))
    .execute();

const storeSummaries = (trx, summaries) =>
  upsertRows(
    trx,
    'indicatorSummaries',
    ['indicatorId'],
    summaries.map(([indicatorId, summary]) => ({ indicatorId, summary: JSON.stringify(summary) })),
  );

/** Makes these indicators' summaries afresh, from all their values. */
export const refreshSummaries = async (trx, indicators) => {
  const query = valuesInUse(trx).select(['indicatorId', 'periodStart', 'value']);
  const groups = [...(await byIndicator(query, indicators))];
  await storeSummaries(
    trx,
    groups.map(([id, values]) => [id, summarise(values)]),
  );
};

const adjustSummaries = async (trx, changes) => {
  const rows = await trx
    .selectFrom('indicatorSummaries')
    .selectAll()
    .where('indicatorId', 'in', [...new Set(changes.map(({ indicator }) => indicator.id))])
    .execute();
  const summaries = new Map(rows.map((row) => [row.indicatorId, JSON.parse(row.summary)]));
  for (const change of changes) {
    const { id } = change.indicator;
    summaries.set(id, summaryAfter(summaries.get(id), change));
  }
  await storeSummaries(trx, [...summaries]);
};

/**
 * The one way in which an entry or a review moves values. A change is `{ indicator, periodStart,
 * before, after, columns }`, where a null `before` or `after` means that the period has no data.
 */
export const changeValues = async (trx, changes) => {
  const rows = [];
  for (const { indicator, periodStart, before, after, columns } of changes) {
    const place = { indicatorId: indicator.id, periodStart, origin: columns.origin };
    if (after !== null) rows.push({ ...place, ...columns, value: after });
    else if (before !== null) await deleteValues(trx, place);
  }
  await storeValues(trx, rows);
  // When a period loses its value, an older one that the summary does not hold may become recent.
  if (rows.length < changes.length)
    await refreshSummaries(
      trx,
      changes.map(({ indicator }) => indicator),
    );
  else if (rows.length > 0) await adjustSummaries(trx, changes);
  await tellOfChangedValues(trx, changes);
};

const findManualValue = (db, indicatorId, periodStart) =>
  describedValues(db)
    .where((eb) => eb.and({ indicatorId, origin: 'manual', periodStart }))
    .executeTakeFirst();

const requireIndicator = async (db, id) => {
  const indicator = await findRow(db, 'indicators', id);
  if (!indicator) throw notFound('indicator');
  return indicator;
};

/** Stores a period's manual value. Gives it as `entered`, and the one that it `replaced`, if any. */
export const enterValue = async (trx, { userId, timeZone }, indicatorId, given) => {
  const indicator = await requireIndicator(trx, indicatorId);
  const problems = findValueProblems(indicator, given, todayOf({ timeZone }));
  refuseProblems('invalid_value', messages, problems);
  const { periodStart, value: after, ...ownId } = given;
  const replaced = await findManualValue(trx, indicatorId, periodStart);
  const before = replaced?.value ?? null;
  const columns = { ...ownId, origin: 'manual', enteredBy: userId, enteredAt: now() };
  await changeValues(trx, [{ indicator, periodStart, before, after, columns }]);
  return { entered: await findManualValue(trx, indicatorId, periodStart), replaced };
};

/** Takes back a manual value, and gives it as it was. */
export const removeValue = async (trx, indicatorId, periodStart) => {
  const removed = await findManualValue(trx, indicatorId, periodStart);
  if (!removed) throw notFound('value');
  const indicator = await requireIndicator(trx, indicatorId);
  await changeValues(trx, [
    { indicator, periodStart, before: removed.value, after: null, columns: { origin: 'manual' } },
  ]);
  return removed;
};
