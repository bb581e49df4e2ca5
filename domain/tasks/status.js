import { can } from '../roles.js';

const MOVES = {
  todo: ['in_progress', 'blocked'],
  in_progress: ['done', 'blocked'],
  blocked: ['in_progress'],
  done: ['blocked'],
};

export const TASK_STATUSES = Object.keys(MOVES);

/** The statuses that a task may move to next, the usual one first. */
export const movesFrom = (status) => MOVES[status];

/** Whether two moves in a row lead there. Work that nobody has begun cannot be skipped. */
const isTwoMovesAway = (from, to) =>
  from !== 'todo' && MOVES[from].some((between) => MOVES[between].includes(to));

/**
 * Staying put passes, so that a move which is sent twice does no harm. Someone who has seen that a
 * colleague moved the task first (`isSeen`) may keep their own move, such as blocked to done.
 */
export const findMoveProblem = (from, to, { isSeen } = {}) =>
  from === to || MOVES[from].includes(to) || (isSeen && isTwoMovesAway(from, to))
    ? undefined
    : { code: 'wrongMove', params: { from, to } };

/** A task that is due today is not yet overdue. */
export const isOverdue = ({ dueDate, status }, today) => dueDate < today && status !== 'done';

/** How many tasks have each status. */
export const countByStatus = (tasks) =>
  Object.fromEntries(
    TASK_STATUSES.map((status) => [status, tasks.filter((task) => task.status === status).length]),
  );

/** People move their own tasks; whoever may edit tasks moves anyone's. */
export const mayMoveTask = ({ assigneeId }, userId, role) =>
  can(role, assigneeId === userId ? 'moveOwnTask' : 'editTasks');
