import { addIndex, belongsTo, primary, refersTo, required } from '../columns.js';
import { counterType } from '../dialect.js';

export const up = async (db) => {
  await db.schema
    .createTable('registers')
    .addColumn('id', 'text', primary)
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('key', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('properties', 'text', required)
    .addColumn('personal', 'text', required)
    .addColumn('areaProperty', 'text')
    .addColumn('areas', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('erasures', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('registers_key', ['projectId', 'key'])
    .execute();

  await db.schema
    .createTable('registerForms')
    .addColumn('registerId', 'text', belongsTo('registers'))
    .addColumn('formId', 'text', belongsTo('forms'))
    .addColumn('adds', 'boolean', required)
    .addColumn('pickKey', 'text')
    .addColumn('frequency', 'text')
    .addPrimaryKeyConstraint('registerForms_key', ['registerId', 'formId'])
    .execute();

  await db.schema
    .createTable('registerEntries')
    .addColumn('seq', counterType(db), primary)
    .addColumn('registerId', 'text', belongsTo('registers'))
    .addColumn('id', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('properties', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('mergedInto', 'text')
    .addColumn('visits', 'text', required)
    .addColumn('flags', 'text', required)
    .addColumn('createdBy', 'text', refersTo('users'))
    .addColumn('sinceMs', 'bigint', required)
    .addColumn('archivedMs', 'bigint')
    .addColumn('revision', 'bigint', required)
    .addUniqueConstraint('registerEntries_key', ['registerId', 'id'])
    .execute();
  await addIndex(db, 'registerEntries', ['registerId', 'revision']);
  await addIndex(db, 'registerEntries', ['registerId', 'state', 'seq']);

  // The next two refer to no entry and no submission. A record may name an entry that has not
  // arrived yet, and its rows must outlast a delete that can be undone.
  await db.schema
    .createTable('entryChanges')
    .addColumn('seq', counterType(db), primary)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('registerId', 'text', belongsTo('registers'))
    .addColumn('entryId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('atMs', 'bigint', required)
    .addColumn('values', 'text', required)
    .addColumn('unseen', 'text', required)
    .addColumn('creates', 'boolean', required)
    .addColumn('counts', 'boolean', required)
    .addColumn('isMerged', 'boolean', required)
    .execute();
  await addIndex(db, 'entryChanges', ['registerId', 'entryId']);

  await db.schema
    .createTable('entryVisits')
    .addColumn('submissionId', 'text', required)
    .addColumn('registerId', 'text', belongsTo('registers'))
    .addColumn('entryId', 'text', required)
    .addColumn('formId', 'text', required)
    .addColumn('atMs', 'bigint', required)
    .addColumn('counts', 'boolean', required)
    .execute();
  await addIndex(db, 'entryVisits', ['submissionId']);
  await db.schema
    .createIndex('entryVisits_byEntry')
    .on('entryVisits')
    .columns(['registerId', 'entryId', 'formId', 'counts', 'atMs'])
    .execute();
};
