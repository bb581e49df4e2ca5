import { addIndex, belongsTo, primary, required } from '../columns.js';

const idOfUser = (column) => belongsTo('users')(column).primaryKey();

export const up = async (db) => {
  // A used code stays, so that scanning its card again is told apart from guessing.
  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', idOfUser)
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'text', required)
    .addColumn('usedAt', 'text')
    .addColumn('retryKey', 'text')
    .execute();

  await db.schema
    .createTable('lastSyncs')
    .addColumn('id', 'text', idOfUser)
    .addColumn('syncedAt', 'text', required)
    .execute();

  await db.schema.createTable('setupCodes').addColumn('id', 'text', primary).execute();

  // These are the columns that rate-limiter-flexible expects.
  await db.schema
    .createTable('failedAttempts')
    .addColumn('key', 'text', primary)
    .addColumn('points', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('expire', 'bigint')
    .execute();

  await addIndex(db, 'projectMembers', ['userId']);
  // The collector whose account an invitation turns into a full one.
  await db.schema.alterTable('memberships').addColumn('collectorId', 'text').execute();
  // The organisation whose admin made a reset link.
  await db.schema.alterTable('passwordResets').addColumn('orgId', 'text').execute();
};
