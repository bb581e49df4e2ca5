import { visibleProjects } from '../access/roles.js';
import { readPage } from '../db/paging.js';
import { notFound } from '../errors.js';
import { describeItem } from './items.js';

const PAGE_SIZE = 100;
const MAX_COUNTED = 1000;
const NEWEST_FIRST = { by: { createdAt: 'string', seq: 'number' }, direction: 'desc' };

/** Items quote a project's data, so they are hidden from someone who has left it. */
const inboxOf = (db, userId) =>
  db
    .selectFrom('notifications')
    .where('notifications.userId', '=', userId)
    .where('projectId', 'in', visibleProjects(db, userId).select('projects.id'));

export const listItems = async (db, userId, { read, cursor, limit = PAGE_SIZE }) => {
  const query = inboxOf(db, userId)
    .selectAll()
    .where((eb) => eb.and({ read }));
  const { items, next } = await readPage(query, { cursor, limit }, NEWEST_FIRST);
  return { items: items.map(describeItem), next };
};

/**
 * Counting stops at 1,000, so that a neglected inbox costs no more than a tidy one. `newestIds`
 * lets the app keep the count right while it marks items offline.
 */
export const countUnread = async (db, userId) => {
  const rows = await inboxOf(db, userId)
    .select(['id', 'createdAt'])
    .where('read', '=', false)
    .orderBy('seq', 'desc')
    .limit(MAX_COUNTED)
    .execute();
  rows.sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));
  return { count: rows.length, newestIds: rows.slice(0, PAGE_SIZE).map(({ id }) => id) };
};

const findOwn = (db, userId, id) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('notification'));

// An item about new submissions takes a later `createdAt` with each one. A caller who gives the
// `createdAt` that they saw leaves unread what has arrived since.

export const markItem = async (trx, userId, id, { read, createdAt }) => {
  const row = await inboxOf(trx, userId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('notification'));
  if (read && Date.parse(row.createdAt) > Date.parse(createdAt)) return describeItem(row);
  await trx.updateTable('notifications').set({ read }).where('seq', '=', row.seq).execute();
  return describeItem({ ...row, read });
};

/** Marks an item and all older ones as read. */
export const markReadUpTo = async (trx, userId, { upTo, createdAt }) => {
  const row = await findOwn(trx, userId, upTo);
  const seenAt = new Date(createdAt ?? row.createdAt).toISOString();
  await trx
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId, read: false }))
    .where((eb) => eb(eb.refTuple('createdAt', 'seq'), '<=', eb.tuple(seenAt, row.seq)))
    .execute();
};
