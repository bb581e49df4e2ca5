import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMoveProblem, isOverdue, TASK_STATUSES } from './status.js';

test('a task moves forward one step, can always be blocked, and resumes from there', () => {
  const allowed = TASK_STATUSES.flatMap((from) =>
    TASK_STATUSES.filter((to) => to !== from && !findMoveProblem(from, to)).map(
      (to) => `${from} > ${to}`,
    ),
  );
  assert.deepEqual(allowed.sort(), [
    'blocked > in_progress',
    'done > blocked',
    'in_progress > blocked',
    'in_progress > done',
    'todo > blocked',
    'todo > in_progress',
  ]);
});

test('a task is overdue from the day after it was due, until it is done', () => {
  const dueDate = '2025-03-01';
  assert.equal(isOverdue({ dueDate, status: 'todo' }, '2025-03-01'), false);
  assert.equal(isOverdue({ dueDate, status: 'blocked' }, '2025-03-02'), true);
  assert.equal(isOverdue({ dueDate, status: 'done' }, '2025-03-02'), false);
});
