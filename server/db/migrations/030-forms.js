import { addIndex, belongsTo, primary, required } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('forms')
    .addColumn('id', 'text', primary)
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('revision', 'integer', required)
    .addColumn('newestVersion', 'integer', required)
    .addColumn('publishedVersion', 'integer')
    .addColumn('publishedTypes', 'text', required)
    .addColumn('retired', 'boolean', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'forms', ['projectId']);

  // The large columns come last, so that SQLite reads the others without passing through them.
  await db.schema
    .createTable('formVersions')
    .addColumn('formId', 'text', belongsTo('forms'))
    .addColumn('version', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('fieldCount', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('publishedAt', 'text')
    .addColumn('publishedBy', 'text', (column) => column.references('users.id'))
    .addColumn('sections', 'text', required)
    .addColumn('fields', 'text', required)
    .addPrimaryKeyConstraint('formVersions_key', ['formId', 'version'])
    .execute();
};
