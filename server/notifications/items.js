import { hash } from 'node:crypto';
import { todayOf } from '../../domain/calendar.js';
import { fillTemplate } from '../../domain/notifications/templates.js';
import wording from '../../domain/notifications/wording.js';
import { announce } from '../db/commits.js';
import { inChunks, now } from '../db/rows.js';

const LINKS = {
  task_due: ({ projectId }) => `/app/projects/${projectId}/activities`,
  indicator_below: ({ projectId }) => `/app/projects/${projectId}/reports`,
  submission_received: ({ entityId }) => `/app/submissions/${entityId}`,
  submission_rejected: ({ entityId }) => `/app/submissions/${entityId}`,
};

/**
 * A version 8 UUID that is the same for the same parts. It starts with a time, so that rows stored
 * together lie together in the index, and a commit writes fewer pages.
 */
const idFrom = (time, ...parts) => {
  const seconds = Math.floor(Date.parse(time) / 1000)
    .toString(16)
    .padStart(8, '0');
  const digest = hash('sha256', parts.join(' '));
  return `${seconds}-${digest.replace(/^(.{4})(.{3})(.{3})(.{12}).*/, '$1-8$2-8$3-$4')}`;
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
    id: idFrom(since ?? today, userId, series, entityId, today),
    userId,
    projectId: project.id,
    content: JSON.stringify({
      trigger,
      entityId,
      ruleId: rule?.id,
      template: rule?.template || undefined,
      details: { ...details, project: project.name },
    }),
  }));
};

/** Stores the rows that are not repeats, sends them on once committed, and gives their ids. */
export const storeItems = async (trx, items) => {
  const createdAt = now();
  const rows = items.map((item) => ({ ...item, createdAt }));
  const stored = new Set();
  for (const chunk of inChunks(rows)) {
    const inserted = await trx
      .insertInto('notifications')
      .values(chunk)
      .onConflict((clash) => clash.column('id').doNothing())
      .returning('id')
      .execute();
    for (const { id } of inserted) stored.add(id);
  }
  const unannounced = new Set(stored);
  const fresh = rows.filter(({ id }) => unannounced.delete(id));
  if (fresh.length > 0) announce(trx, 'notifications:stored', fresh);
  return stored;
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
