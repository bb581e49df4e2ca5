import { belongsTo, required } from '../columns.js';

export const up = (db) =>
  db.schema
    .createTable('importReports')
    .addColumn('formId', 'text', (column) => belongsTo('forms')(column).primaryKey())
    .addColumn('acknowledged', 'boolean', required)
    .addColumn('report', 'text', required)
    .execute();
