import { todayOf } from '../../domain/calendar.js';
import { figuresToClose } from '../../domain/indicators/figures.js';
import messages from '../../domain/indicators/messages.js';
import { findClosingProblems, findReopeningProblems } from '../../domain/indicators/problems.js';
import { can } from '../../domain/roles.js';
import { readPage } from '../db/paging.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { conflict, refuseProblems } from '../errors.js';
import { recountsIn } from './counts.js';
import { readResults } from './results.js';
import { findIndicators, splitGroups, stampFigures } from './stored.js';

const NEWEST_FIRST = { by: { seq: 'number' }, direction: 'desc' };

/** Lets an indicator's periods that end after a day, or all of them, move again. */
export const reopenIndicator = async (trx, indicatorId, through) => {
  const figures = trx.deleteFrom('closedFigures').where('indicatorId', '=', indicatorId);
  await figures.where('to', '>', through ?? '').execute();
  await updateRow(trx, 'indicators', indicatorId, { closedThrough: through });
};

/**
 * Closes or reopens these indicators' periods to agree with their project. A new indicator's past
 * is closed as it is first counted.
 */
export const followClosing = async (trx, indicators) => {
  const behind = indicators.filter((one) => one.closedThrough !== one.project.closedThrough);
  for (const results of await readResults(trx, behind)) {
    const { id: indicatorId, closedThrough, recount } = results;
    const through = results.project.closedThrough;
    if ((through ?? '') < (closedThrough ?? '')) await reopenIndicator(trx, indicatorId, through);
    else if (!recount) {
      const rowOf = ({ span: { from = '', to }, figure }) => ({
        indicatorId,
        from,
        to,
        ...splitGroups('figure', figure),
      });
      await insertRows(trx, 'closedFigures', figuresToClose(results, through).map(rowOf));
      await updateRow(trx, 'indicators', indicatorId, { closedThrough: through });
    }
  }
};

/** Refuses what would fix or send figures that a recount is about to replace. */
export const requireNoRecount = async (db, projectId) => {
  if (await recountsIn(db, projectId).limit(1).executeTakeFirst()) {
    throw conflict('recount_running', 'Indicators are being recounted. Try again when that ends.');
  }
};

const moveClosing = async (trx, userId, projectId, { action, through, reason = null }) => {
  const line = { projectId, action, through, reason, userId, at: now() };
  await insertRows(trx, 'closings', [line]);
  await updateRow(trx, 'projects', projectId, { closedThrough: through });
  await followClosing(trx, await findIndicators(trx, 'projectId', [projectId]));
  await stampFigures(trx, projectId);
};

/** Fixes the figures of every period that has ended by a day. Gives whether that was news. */
export const closeReporting = async (trx, userId, projectId, { through }) => {
  const project = await findRow(trx, 'projects', projectId);
  if (through === project.closedThrough) return false;
  const problems = findClosingProblems(project, { through }, todayOf(project));
  refuseProblems('invalid_closing', messages, problems);
  await requireNoRecount(trx, projectId);
  await moveClosing(trx, userId, projectId, { action: 'closed', through });
  return true;
};

/** Reopens the periods that end after `through`, or all of them. They take today's figures. */
export const reopenReporting = async (trx, userId, projectId, { through = null, reason = '' }) => {
  const project = await findRow(trx, 'projects', projectId);
  refuseProblems('invalid_closing', messages, findReopeningProblems(project, { through, reason }));
  await moveClosing(trx, userId, projectId, { action: 'reopened', through, reason: reason.trim() });
};

/** A page of a project's closings and reopenings, newest first. */
export const readClosings = (db, { projectId, role }, paging) => {
  const query = db
    .selectFrom('closings')
    .leftJoin('users', 'users.id', 'userId')
    .select(['seq', 'action', 'through', 'reason', 'at'])
    .$if(can(role, 'viewTeam'), (lines) => lines.select(['userId', 'users.name as userName']))
    .where('projectId', '=', projectId);
  return readPage(query, paging, NEWEST_FIRST);
};
