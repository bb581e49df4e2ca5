import { can } from '../../domain/roles.js';
import { findTaskProblems } from '../../domain/tasks/findTaskProblems.js';
import messages from '../../domain/tasks/messages.js';
import { findMoveProblem, mayMoveTask } from '../../domain/tasks/status.js';
import { accessToProject } from '../access/roles.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { findRow, insertOnce, now, updateRow } from '../db/rows.js';
import { notAllowed, notFound, refusalFor, refuseProblems } from '../errors.js';
import { notifyOfTask } from '../notifications/taskEvents.js';
import { requireTaskUnchanged } from './conflicts.js';

const namedTasks = (db) =>
  db
    .selectFrom('tasks')
    .innerJoin('users', 'users.id', 'tasks.assigneeId')
    .selectAll('tasks')
    .select('users.name as assigneeName');

const readTask = (db, id) =>
  namedTasks(db)
    .where('tasks.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('task'));

export const listTasks = (db, { userId, projectId, role }, { assigneeId, status, ...paging }) => {
  const query = namedTasks(db)
    .where((eb) => eb.and({ projectId, assigneeId, status }))
    .$if(!can(role, 'viewAllTasks'), (all) => all.where('assigneeId', '=', userId));
  return readPage(query, paging, oldestFirst('tasks'));
};

/** Checks only the links given, so a task whose assignee has left can still be changed. */
const findLinkProblems = async (trx, projectId, { assigneeId, nodeId, formId }) => {
  const isStray = async (table, id) =>
    id && (await findRow(trx, table, id))?.projectId !== projectId;
  const isOutsider =
    assigneeId && !can((await accessToProject(trx, assigneeId, projectId)).role, 'moveOwnTask');
  return {
    ...(isOutsider && { assigneeId: { code: 'assigneeNotOnTeam' } }),
    ...((await isStray('logframeNodes', nodeId)) && { nodeId: { code: 'unknownNode' } }),
    ...((await isStray('forms', formId)) && { formId: { code: 'unknownForm' } }),
  };
};

/** Gives `{ task, created }`; `created` is false for a repeat. */
export const createTask = async (trx, { userId, projectId }, { status = 'todo', ...given }) => {
  const task = { ...given, projectId, status, title: given.title.trim() };
  const isRepeat = task.id && (await findRow(trx, 'tasks', task.id));
  refuseProblems('invalid_task', messages, {
    ...(!isRepeat && (await findLinkProblems(trx, projectId, task))),
    ...findTaskProblems(task),
  });
  const row = { ...task, createdAt: now(), updatedAt: now() };
  const { id, created } = await insertOnce(trx, 'tasks', row, ['projectId']);
  const stored = await readTask(trx, id);
  if (created) await notifyOfTask(trx, stored, { isHandedOver: task.assigneeId !== userId });
  return { task: stored, created };
};

export const changeTask = async (trx, { userId, role }, id, { base, ...given }) => {
  const before = await readTask(trx, id);
  const wanted = Object.entries({ ...given, title: given.title?.trim() ?? before.title });
  const changes = Object.fromEntries(wanted.filter(([key, value]) => value !== before[key]));
  const onlyMoves = Object.keys(changes).every((key) => key === 'status');
  if (!mayMoveTask(before, userId, role)) {
    throw notAllowed('not_your_task', 'This task is assigned to someone else');
  }
  if (!onlyMoves && !can(role, 'editTasks')) throw refusalFor(role);
  await requireTaskUnchanged(trx, before, { ...changes, base });

  const after = { ...before, ...changes };
  const wrongMove = findMoveProblem(before.status, after.status, { isSeen: Boolean(base?.status) });
  refuseProblems('invalid_task', messages, {
    ...(wrongMove && { status: wrongMove }),
    ...(await findLinkProblems(trx, before.projectId, changes)),
    ...findTaskProblems(after),
  });
  if (Object.keys(changes).length === 0) return before;
  await updateRow(trx, 'tasks', id, { ...changes, updatedAt: now() });
  const stored = await readTask(trx, id);
  const isHandedOver = Boolean(changes.assigneeId) && changes.assigneeId !== userId;
  await notifyOfTask(trx, stored, { isHandedOver });
  return stored;
};

/** Gives the task as it was. Submissions that were filled from it are kept. */
export const deleteTask = async (trx, id) => {
  const task = await readTask(trx, id);
  await trx.deleteFrom('tasks').where('id', '=', id).execute();
  return task;
};

/** The same, but a task that is already gone is no fault. */
export const deleteTaskIfThere = async (trx, projectId, id) => {
  await trx
    .deleteFrom('tasks')
    .where((eb) => eb.and({ id, projectId }))
    .execute();
  return { id, deleted: true };
};
