import { primary, required } from '../columns.js';
import { counterType } from '../dialect.js';

// Every write adds rows here, and they are read only in order, so there is no other index.
export const up = (db) =>
  db.schema
    .createTable('changes')
    .addColumn('seq', counterType(db), primary)
    .addColumn('loggedMs', 'bigint', required)
    .addColumn('topic', 'text', required)
    .addColumn('orgId', 'text')
    .addColumn('projectId', 'text')
    .addColumn('userId', 'text')
    .addColumn('recordId', 'text')
    .addColumn('erased', 'integer', required)
    .execute();
