import { randomUUID } from 'node:crypto';
import { todayOf } from '../../domain/calendar.js';
import { changedProperties, definitionOf } from '../../domain/indicators/definition.js';
import { can } from '../../domain/roles.js';
import { readPage } from '../db/paging.js';
import { now, upsertRows } from '../db/rows.js';

const NEWEST_FIRST = { by: { at: 'string', seq: 'number' }, direction: 'desc' };

/** Keeps changes, `{ indicatorId, kind, ...change }`. One with a `key` replaces its namesake. */
export const logChanges = (trx, userId, changes) => {
  const at = now();
  const rows = changes.map(({ indicatorId, kind, key = randomUUID(), ...change }) => ({
    indicatorId,
    key,
    kind,
    change: JSON.stringify(change),
    userId,
    at,
  }));
  return upsertRows(trx, 'indicatorHistory', ['indicatorId', 'key'], rows);
};

/** Each period whose value differs between two lists, as `{ periodStart, before, after }`. */
const differencesOf = (before, after) => {
  const byPeriod = (list) => new Map(list.map(({ periodStart, value }) => [periodStart, value]));
  const [was, is] = [byPeriod(before), byPeriod(after)];
  return [...new Set([...was.keys(), ...is.keys()])]
    .sort()
    .map((periodStart) => ({
      periodStart,
      before: was.get(periodStart) ?? null,
      after: is.get(periodStart) ?? null,
    }))
    .filter((change) => change.before !== change.after);
};

/** The changes to log for a saved definition. A new indicator has no `before`. */
export const definitionChanges = (before, after) => {
  const { targets, ...definition } = definitionOf(after);
  const properties = changedProperties(before ?? definition, definition).map((property) => ({
    property,
    before: before[property],
    after: after[property],
  }));
  return [
    !before && { kind: 'created', definition },
    properties.length > 0 && { kind: 'definition', properties },
    ...differencesOf(before?.targets ?? [], targets).map((change) => ({
      kind: 'target',
      ...change,
    })),
  ]
    .filter(Boolean)
    .map((change) => ({ indicatorId: after.id, ...change }));
};

/**
 * Keeps what reviews and edits made of period values. A line for each approval would bury the rest,
 * so a period has one for each person and day, with the value at which they left it.
 */
export const logCountedValues = (trx, userId, changes) => {
  const lineOf = ({ indicator, periodStart, isLate, after }) => {
    const kind = isLate ? 'late' : 'counted';
    const key = [kind, periodStart, todayOf(indicator.project), userId].join(' ');
    return { indicatorId: indicator.id, kind, key, periodStart, after };
  };
  return logChanges(trx, userId, changes.map(lineOf));
};

/** Keeps what a recount changed, given the same indicators' results before and after it. */
export const logRecountedValues = (trx, before, after) => {
  const changes = after.flatMap(({ id, values }, index) =>
    differencesOf(before[index].values, values).map((change) => ({
      indicatorId: id,
      kind: 'recounted',
      ...change,
    })),
  );
  return logChanges(trx, null, changes);
};

/** A page of an indicator's history, newest first. Only the team is told who made each change. */
export const readHistory = async (db, { role }, indicatorId, paging) => {
  const query = db
    .selectFrom('indicatorHistory')
    .leftJoin('users', 'users.id', 'userId')
    .select(['seq', 'kind', 'change', 'at'])
    .$if(can(role, 'viewTeam'), (lines) => lines.select(['userId', 'users.name as userName']))
    .where('indicatorId', '=', indicatorId);
  const { items, next } = await readPage(query, paging, NEWEST_FIRST);
  return { items: items.map(({ change, ...line }) => ({ ...line, ...JSON.parse(change) })), next };
};
