import { addIndex, belongsTo, primary, required } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('dataLinks')
    .addColumn('id', 'text', primary)
    .addColumn('digest', 'text', (column) => column.notNull().unique())
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('formId', 'text', belongsTo('forms'))
    .addColumn('createdBy', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('usedAt', 'text')
    .addColumn('name', 'text')
    .addColumn('keys', 'text', required)
    .addColumn('filters', 'text', required)
    .execute();
  await addIndex(db, 'dataLinks', ['formId']);
};
