/** A deleted indicator leaves every table, and its rows wait as JSON in `deletedIndicators`. */
import messages from '../../domain/indicators/messages.js';
import { periodOf } from '../../domain/indicators/periods.js';
import { DAYS_TO_RESTORE } from '../../domain/indicators/problems.js';
import { readPage } from '../db/paging.js';
import { findRow, insertRows, now, upsertRows } from '../db/rows.js';
import { announce } from '../db/transactions.js';
import { conflict, notFound, refuseProblems } from '../errors.js';
import { repeatWhileServing } from '../upkeep/repeat.js';
import { reopenIndicator } from './closings.js';
import { COUNTS_CHANGED } from './counts.js';
import { logChanges } from './history.js';
import { findIndicators, requireIndicator, stampFigures } from './stored.js';

const DAY_MS = 86_400_000;
const OWN_TABLES = ['indicatorValues', 'closedFigures', 'indicatorComments', 'indicatorHistory'];
const NEWEST_FIRST = {
  by: { deletedAt: 'string', 'deletedIndicators.id': 'string' },
  direction: 'desc',
};

const oldestKept = () => new Date(Date.now() - DAYS_TO_RESTORE * DAY_MS).toISOString();

export const deleteIndicators = async (trx, userId, indicators) => {
  for (const { id, projectId, name } of indicators) {
    await logChanges(trx, userId, [{ indicatorId: id, kind: 'deleted' }]);
    const rows = { indicator: await findRow(trx, 'indicators', id) };
    for (const table of OWN_TABLES) {
      rows[table] = await trx.selectFrom(table).selectAll().where('indicatorId', '=', id).execute();
    }
    const deleted = { projectId, id, name, userId, deletedAt: now(), rows: JSON.stringify(rows) };
    await upsertRows(trx, 'deletedIndicators', ['projectId', 'id'], [deleted]);
    await trx.deleteFrom('indicators').where('id', '=', id).execute();
    await stampFigures(trx, projectId);
  }
  if (indicators.length > 0) announce(trx, COUNTS_CHANGED);
};

/** Call this before deleting log frame nodes, so that their indicators can be restored. */
export const deleteIndicatorsOn = async (trx, userId, nodeIds) =>
  deleteIndicators(trx, userId, await findIndicators(trx, 'nodeId', nodeIds));

/** The node that is asked for, or else the indicator's own if it is still there, or else the goal. */
const findHome = async (trx, { projectId, nodeId: own }, asked) => {
  const query = trx.selectFrom('logframeNodes').select(['id', 'level']);
  const nodes = await query.where('projectId', '=', projectId).execute();
  const home =
    nodes.find(({ id }) => id === (asked ?? own)) ??
    nodes.find(({ level }) => !asked && level === 'goal');
  if (!home) refuseProblems('invalid_indicator', messages, { nodeId: { code: 'unknownNode' } });
  return home.id;
};

/** While an indicator was deleted, periods may have been reopened, and the project's year moved. */
const catchUp = async (trx, indicator, values, deletedAt) => {
  const isMoved = ({ periodStart }) => periodOf(indicator, periodStart) !== periodStart;
  if ([...values, ...indicator.targets].some(isMoved)) {
    refuseProblems('invalid_indicator', messages, { frequency: { code: 'yearMoved' } });
  }
  const reopenings = await trx
    .selectFrom('closings')
    .select('through')
    .where((eb) => eb.and({ projectId: indicator.projectId, action: 'reopened' }))
    .where('at', '>=', deletedAt)
    .execute();
  const [earliest] = reopenings.map(({ through }) => through ?? '').sort();
  if (earliest < indicator.closedThrough)
    await reopenIndicator(trx, indicator.id, earliest || null);
};

export const takeOutOfBin = async (trx, userId, which, { nodeId, position }) => {
  const deleted = await trx
    .deleteFrom('deletedIndicators')
    .where((eb) => eb.and(which))
    .where('deletedAt', '>=', oldestKept())
    .returning(['rows', 'deletedAt'])
    .executeTakeFirst();
  if (!deleted) throw notFound('indicator');
  if (await findRow(trx, 'indicators', which.id)) {
    throw conflict('id_taken', 'Another record has this id');
  }
  const { indicator, ...rows } = JSON.parse(deleted.rows);
  const home = await findHome(trx, indicator, nodeId);
  await insertRows(trx, 'indicators', [{ ...indicator, nodeId: home, position }]);
  // SQLite may have given the history's numbers to other rows meanwhile.
  rows.indicatorHistory = rows.indicatorHistory
    .sort((a, b) => a.seq - b.seq)
    .map(({ seq, ...line }) => line);
  for (const table of OWN_TABLES) await insertRows(trx, table, rows[table]);
  await logChanges(trx, userId, [{ indicatorId: which.id, kind: 'restored' }]);
  await catchUp(
    trx,
    await requireIndicator(trx, which.id),
    rows.indicatorValues,
    deleted.deletedAt,
  );
};

/** A page of the indicators that can still be restored, the last deleted first. */
export const listDeleted = (db, projectId, paging) => {
  const query = db
    .selectFrom('deletedIndicators')
    .leftJoin('users', 'users.id', 'userId')
    .select(['deletedIndicators.id', 'deletedIndicators.name', 'deletedAt'])
    .select('users.name as deletedByName')
    .where('projectId', '=', projectId)
    .where('deletedAt', '>=', oldestKept());
  return readPage(query, paging, NEWEST_FIRST);
};

export const emptyBinRegularly = (app) =>
  repeatWhileServing(app, { name: 'clearing deleted indicators', everyMs: DAY_MS }, () =>
    app.store.write((trx) =>
      trx.deleteFrom('deletedIndicators').where('deletedAt', '<', oldestKept()).execute(),
    ),
  );
