import { visibleProjects } from '../access/roles.js';
import { readMergedPage } from '../db/paging.js';
import { notFound } from '../errors.js';
import { describeItem } from './items.js';

const PAGE_SIZE = 100;
const MAX_COUNTED = 1000;
const NEWEST_FIRST = { by: { seq: 'number' }, direction: 'desc' };

/** Items quote a project's data, so they are hidden from someone who has left it. */
const inboxOf = (db, userId) =>
  db
    .selectFrom('notifications')
    .where('notifications.userId', '=', userId)
    // Without `is true` PostgreSQL plans a join, expects few rows, and sorts the whole inbox.
    .where((eb) =>
      eb(
        eb.parens('projectId', 'in', visibleProjects(db, userId).select('projects.id')),
        'is',
        true,
      ),
    );

/** Read and unread items are two runs of one index, so a page is merged from the top of each. */
export const listItems = async (db, userId, { read, cursor, limit = PAGE_SIZE }) => {
  const states = read === undefined ? [false, true] : [read];
  const runs = states.map((isRead) => inboxOf(db, userId).where('read', '=', isRead));
  const rows = db.selectFrom('notifications').selectAll();
  const { items, next } = await readMergedPage(runs, rows, { cursor, limit }, NEWEST_FIRST);
  return { items: items.map(describeItem), next };
};

/**
 * Counting stops at 1,000, so that a neglected inbox costs no more than a tidy one. `newestIds`
 * lets the app keep the count right while it marks items offline.
 */
export const countUnread = async (db, userId) => {
  const rows = await inboxOf(db, userId)
    .select('id')
    .where('read', '=', false)
    .orderBy('seq', 'desc')
    .limit(MAX_COUNTED)
    .execute();
  return { count: rows.length, newestIds: rows.slice(0, PAGE_SIZE).map(({ id }) => id) };
};

const findOwn = (db, userId, id) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('notification'));

export const markItem = async (trx, userId, id, read) => {
  const row = await inboxOf(trx, userId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('notification'));
  await trx.updateTable('notifications').set({ read }).where('seq', '=', row.seq).execute();
  return describeItem({ ...row, read });
};

/** Marks an item and all older ones as read. What came later, unseen, stays unread. */
export const markReadUpTo = async (trx, userId, id) => {
  const { seq } = await findOwn(trx, userId, id);
  await trx
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId, read: false }))
    .where('seq', '<=', seq)
    .execute();
};
