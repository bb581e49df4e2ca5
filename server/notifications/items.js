import { hash } from 'node:crypto';
import { todayOf } from '../../domain/calendar.js';
import { fillTemplate } from '../../domain/notifications/templates.js';
import wording from '../../domain/notifications/wording.js';
import { announce } from '../db/transactions.js';
import { insertNewRows, now } from '../db/rows.js';

const LINKS = {
  task_due: ({ projectId }) => `/app/projects/${projectId}/activities`,
  indicator_below: ({ projectId }) => `/app/projects/${projectId}/reports`,
  submission_received: ({ entityId }) => `/app/submissions/${entityId}`,
  submission_rejected: ({ entityId }) => `/app/submissions/${entityId}`,
};

/**
 * A version 8 UUID that is the same for the same time and name. It starts with a time, so that rows stored
 * together lie together in the index, and a commit writes fewer pages.
 */
const idFrom = (time, name) => {
  const ms = Date.parse(time).toString(16).padStart(12, '0');
  const digest = hash('sha256', name);
  const tail = `8${digest.slice(0, 3)}-8${digest.slice(3, 6)}-${digest.slice(6, 18)}`;
  return `${ms.slice(0, 8)}-${ms.slice(8)}-${tail}`;
};

/**
 * Makes the rows that tell `recipients` of an event in a project. `details` fill the placeholders.
 * A person gets one row a day for an entity and `series`, which is the trigger unless given.
 * `since`, if given, is a time that never changes for this entity.
 */
export const itemsFor = (project, recipients, event) => {
  const { trigger, series = trigger, entityId, details, since } = event;
  const today = todayOf(project);
  return recipients.map(({ userId, rule }) => ({
    id: idFrom(since ?? today, `${userId} ${series} ${entityId} ${today}`),
    userId,
    projectId: project.id,
    content: JSON.stringify({
      trigger,
      entityId,
      ruleId: rule?.id,
      template: rule?.template || undefined,
      details: { project: project.name, ...details },
    }),
  }));
};

/** Stores the rows that are not repeats, sends them on once committed, and gives them. */
export const storeItems = async (trx, items) => {
  const createdAt = now();
  for (const item of items) item.createdAt = createdAt;
  const fresh = await insertNewRows(trx, 'notifications', ['id'], items);
  if (fresh.length > 0) announce(trx, 'notifications:stored', fresh);
  return fresh;
};

/** `title` and `body` are in English. The app words its own from `template` and `details`. */
export const describeItem = ({ id, userId, projectId, read = false, createdAt, content }) => {
  const { trigger, entityId, ruleId = null, template = null, details } = JSON.parse(content);
  return {
    ...{ id, userId, projectId, ruleId, trigger, entityId, template, details, read, createdAt },
    title: wording[trigger].title,
    body: fillTemplate(template ?? wording[trigger].body, details),
    link: LINKS[trigger]({ projectId, entityId }),
  };
};
