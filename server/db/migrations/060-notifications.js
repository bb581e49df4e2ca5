import { sql } from 'kysely';
import { addIndex, belongsTo, primary, required } from '../columns.js';
import { counterType, isPostgres } from '../dialect.js';

export const up = async (db) => {
  await db.schema
    .createTable('ruleLists')
    .addColumn('projectId', 'text', (column) => belongsTo('projects')(column).primaryKey())
    .addColumn('revision', 'integer', required)
    .addColumn('rules', 'text', required)
    .execute();

  // Every submission adds rows here, so there are few indexes and no foreign keys. An id is a
  // digest of who is told of what on which day, so its constraint is the once-a-day limit.
  await db.schema
    .createTable('notifications')
    .addColumn('seq', counterType(db), primary)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', required)
    .addColumn('projectId', 'text', required)
    .addColumn('read', 'boolean', (column) => column.notNull().defaultTo(false))
    .addColumn('createdAt', 'text', required)
    .addColumn('content', 'text', required)
    .execute();
  await addIndex(db, 'notifications', ['userId', 'read', 'seq']);

  // What a rule may say only once, however many days it stays true.
  await db.schema
    .createTable('spentOccasions')
    .addColumn('entityId', 'text', required)
    .addColumn('occasion', 'text', required)
    .addPrimaryKeyConstraint('spentOccasions_key', ['entityId', 'occasion'])
    .execute();

  await addIndex(db, 'tasks', ['projectId', 'dueDate']);

  await db.schema
    .createTable('devices')
    .addColumn('pushToken', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('sessionId', 'text', (column) => belongsTo('sessions')(column).unique())
    .addColumn('platform', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  // Where socket.io's adapter passes on messages that are too large for NOTIFY.
  if (isPostgres(db)) {
    await sql`create unlogged table socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
};
