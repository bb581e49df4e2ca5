import { randomUUID } from 'node:crypto';
import { distinct, insertRows, now } from '../db/rows.js';
import { announce } from '../db/transactions.js';

const keyOf = ({ userId, formId }) => `${userId} ${formId}`;

/** One item for each person and form, worded as the last of its kind. */
const collapse = (items) => {
  const byKey = new Map();
  for (const item of items) {
    byKey.set(keyOf(item), { ...item, count: (byKey.get(keyOf(item))?.count ?? 0) + 1 });
  }
  return [...byKey.values()];
};

const findUnread = async (trx, formIds) => {
  const rows = await trx
    .selectFrom('notifications')
    .select(['seq', 'id', 'userId', 'formId', 'count'])
    .where('formId', 'in', formIds)
    .where('read', '=', false)
    .execute();
  return new Map(rows.map((row) => [keyOf(row), row]));
};

/** Colleagues mostly get the same words and count, so this is usually one statement. */
const addToUnread = async (trx, items, unread) => {
  const alike = new Map();
  for (const item of items) {
    const key = `${item.count} ${item.content}`;
    if (!alike.has(key)) alike.set(key, { ...item, seqs: [] });
    alike.get(key).seqs.push(unread.get(keyOf(item)).seq);
  }
  for (const { count, content, createdAt, seqs } of alike.values()) {
    await trx
      .updateTable('notifications')
      .set((eb) => ({ count: eb('count', '+', count), content, createdAt }))
      .where('seq', 'in', seqs)
      .execute();
  }
};

/**
 * Stores items `{ userId, projectId, formId, content }` about new submissions. A person's unread
 * item for the same form counts up, so an inbox grows with its forms and not with their records.
 */
export const storeNewSubmissionItems = async (trx, given) => {
  if (given.length === 0) return;
  const createdAt = now();
  const items = collapse(given).map((item) => ({ ...item, createdAt }));
  const unread = await findUnread(trx, distinct(items, 'formId'));
  const grown = items.filter((item) => unread.has(keyOf(item)));
  const added = items.flatMap((item) =>
    unread.has(keyOf(item)) ? [] : [{ ...item, id: randomUUID() }],
  );
  await addToUnread(trx, grown, unread);
  await insertRows(trx, 'notifications', added);

  const asStored = (item) => {
    const { id, count } = unread.get(keyOf(item));
    return { ...item, id, count: count + item.count };
  };
  announce(trx, 'notifications:stored', [...grown.map(asStored), ...added]);
};
