import { addIndex, belongsTo, primary, required } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('identities')
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('identities_key', ['issuer', 'subject'])
    .execute();

  await db.schema
    .createTable('passwordResets')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'passwordResets', ['userId']);
};
