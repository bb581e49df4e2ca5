import { addIndex, belongsTo, refersTo, required } from '../columns.js';

export const up = async (db) => {
  // It has no foreign key to its record, so that it outlasts a deletion that is undone.
  await db.schema
    .createTable('dismissedFlags')
    .addColumn('submissionId', 'text', required)
    .addColumn('flag', 'text', required)
    .addColumn('projectId', 'text', required)
    .addColumn('formId', 'text', belongsTo('forms'))
    .addColumn('note', 'text', required)
    .addColumn('dismissedBy', 'text', refersTo('users'))
    .addColumn('dismissedAt', 'text', required)
    .addPrimaryKeyConstraint('dismissedFlags_key', ['submissionId', 'flag'])
    .execute();
  await addIndex(db, 'dismissedFlags', ['formId']);

  await db.schema
    .createTable('sampleTargets')
    .addColumn('id', 'text', (column) => belongsTo('forms')(column).primaryKey())
    .addColumn('projectId', 'text', required)
    .addColumn('target', 'text', required)
    .execute();
};
