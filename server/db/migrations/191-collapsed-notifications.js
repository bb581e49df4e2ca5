import { addIndex } from '../columns.js';

// One unread item stands for `count` new submissions of a form. Its `createdAt` is that of the
// latest, so the inbox is now ordered by time.
export const up = async (db) => {
  const notifications = db.schema.alterTable('notifications');
  await notifications.addColumn('formId', 'text').execute();
  await notifications.addColumn('count', 'integer', (it) => it.notNull().defaultTo(1)).execute();
  await addIndex(db, 'notifications', ['formId', 'read']);
  await addIndex(db, 'notifications', ['userId', 'createdAt', 'seq']);
};
