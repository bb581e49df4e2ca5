import { sql } from 'kysely';
import { addIndex, belongsTo, primary, required } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  // An address names one password account. Accounts without a password may share it.
  await db.schema
    .createIndex('users_email')
    .unique()
    .on('users')
    .column('email')
    .where(sql.ref('passwordHash'), 'is not', null)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('accessTokens')
    .addColumn('id', 'text', primary)
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('userId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'accessTokens', ['sessionId']);

  await db.schema
    .createTable('rememberedWrites')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('key', 'text', required)
    .addColumn('requestHash', 'text', required)
    .addColumn('status', 'integer', required)
    .addColumn('reply', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('rememberedWrites_key', ['userId', 'key'])
    .execute();
  await addIndex(db, 'rememberedWrites', ['createdAt']);
};
