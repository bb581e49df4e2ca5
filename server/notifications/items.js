import { hash } from 'node:crypto';
import { todayOf } from '../../domain/calendar.js';
import { fillTemplate } from '../../domain/notifications/templates.js';
import wording, { wordingKeyOf } from '../../domain/notifications/wording.js';
import { announce } from '../db/transactions.js';
import { insertNewRows, now } from '../db/rows.js';

const toTask = ({ projectId, entityId }) =>
  `/app/projects/${projectId}/activities?taskId=${entityId}`;
const toSubmission = ({ entityId }) => `/app/submissions/${entityId}`;
const toSubmissions = ({ projectId, formId, isReceipt }) =>
  `/app/projects/${projectId}/${isReceipt ? 'mine' : `review?formId=${formId}`}`;

const LINKS = {
  task_assigned: toTask,
  task_due: toTask,
  task_overdue: toTask,
  indicator_below: ({ projectId }) => `/app/projects/${projectId}/reports`,
  submission_received: (item) => (item.count > 1 ? toSubmissions : toSubmission)(item),
  submission_rejected: toSubmission,
};

/**
 * A version 8 UUID that is the same for the same day and name. It starts with the day, so that rows
 * stored together lie together in the index.
 */
const idFrom = (day, name) => {
  const ms = Date.parse(day).toString(16).padStart(12, '0');
  const digest = hash('sha256', `${name} ${day}`);
  const tail = `8${digest.slice(0, 3)}-8${digest.slice(3, 6)}-${digest.slice(6, 18)}`;
  return `${ms.slice(0, 8)}-${ms.slice(8)}-${tail}`;
};

/** What an item says, as it is stored. `details` fill the placeholders of the rule's message. */
export const contentFor = (project, rule, { details, ...about }) =>
  JSON.stringify({
    ...about,
    ruleId: rule?.id,
    template: rule?.template || undefined,
    details: { project: project.name, ...details },
  });

/**
 * Makes the rows that tell `recipients` of an event, `{ trigger, entityId, details }`, in a project.
 * A person gets one row a day for an entity and `series`, which is the trigger unless given.
 */
export const itemsFor = (project, recipients, { series, ...event }) =>
  recipients.map(({ userId, rule }) => ({
    id: idFrom(todayOf(project), `${userId} ${series ?? event.trigger} ${event.entityId}`),
    userId,
    projectId: project.id,
    content: contentFor(project, rule, event),
  }));

/** Stores the rows that are not repeats, sends them on once committed, and gives them. */
export const storeItems = async (trx, items) => {
  const createdAt = now();
  for (const item of items) item.createdAt = createdAt;
  const fresh = await insertNewRows(trx, 'notifications', ['id'], items);
  if (fresh.length > 0) announce(trx, 'notifications:stored', fresh);
  return fresh;
};

/** `title` and `body` are in English. The app words its own from `template` and `details`. */
export const describeItem = (row) => {
  const { id, userId, projectId, count = 1, read = false, createdAt } = row;
  const content = JSON.parse(row.content);
  const { trigger, entityId, ruleId = null, template = null, details } = content;
  const { title, body } = wording[wordingKeyOf({ trigger, count })];
  return {
    ...{ id, userId, projectId, ruleId, trigger, entityId, template, details },
    ...{ count, read, createdAt },
    title: fillTemplate(title, { count }),
    body: fillTemplate(template ?? body, details),
    link: LINKS[trigger]({ ...row, ...content }),
  };
};
