import { addIndex, belongsTo, primary, refersTo, required } from '../columns.js';

const linksTo = (table) => (column) => column.references(`${table}.id`).onDelete('set null');

export const up = async (db) => {
  await db.schema
    .createTable('documentRevisions')
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('document', 'text', required)
    .addColumn('revision', 'integer', required)
    .addPrimaryKeyConstraint('documentRevisions_key', ['projectId', 'document'])
    .execute();

  await db.schema
    .createTable('logframeNodes')
    .addColumn('id', 'text', primary)
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('parentId', 'text')
    .addColumn('level', 'text', required)
    .addColumn('order', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('narrative', 'text', required)
    .addColumn('assumptions', 'text', required)
    .execute();
  await addIndex(db, 'logframeNodes', ['projectId']);

  // `formId` has no foreign key: discarding a form that was never published leaves the indicator.
  await db.schema
    .createTable('indicators')
    .addColumn('id', 'text', primary)
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('nodeId', 'text', belongsTo('logframeNodes'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('baseline', 'double precision', required)
    .addColumn('target', 'double precision', required)
    .addColumn('direction', 'text', required)
    .addColumn('frequency', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('formId', 'text')
    .addColumn('fieldKey', 'text')
    .addColumn('aggregation', 'text')
    .addColumn('threshold', 'double precision')
    .addColumn('cumulative', 'boolean', required)
    .execute();
  for (const column of ['projectId', 'nodeId', 'formId'])
    await addIndex(db, 'indicators', [column]);

  // Manual values have `enteredBy` and `enteredAt`. Computed ones have their tally: `total`, as a
  // decimal in text, and `submissions`.
  await db.schema
    .createTable('indicatorValues')
    .addColumn('id', 'text', required)
    .addColumn('indicatorId', 'text', belongsTo('indicators'))
    .addColumn('origin', 'text', required)
    .addColumn('periodStart', 'text', required)
    .addColumn('value', 'double precision', required)
    .addColumn('total', 'text')
    .addColumn('submissions', 'integer')
    .addColumn('enteredBy', 'text', (column) => column.references('users.id'))
    .addColumn('enteredAt', 'text')
    .addPrimaryKeyConstraint('indicatorValues_key', ['indicatorId', 'origin', 'periodStart'])
    .execute();

  // Lets a list of projects show its progress from one row per indicator, whatever their age.
  await db.schema
    .createTable('indicatorSummaries')
    .addColumn('indicatorId', 'text', (column) => belongsTo('indicators')(column).primaryKey())
    .addColumn('summary', 'text', required)
    .execute();

  await db.schema
    .createTable('tasks')
    .addColumn('id', 'text', primary)
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('nodeId', 'text', linksTo('logframeNodes'))
    .addColumn('formId', 'text', linksTo('forms'))
    .addColumn('title', 'text', required)
    .addColumn('assigneeId', 'text', refersTo('users'))
    .addColumn('dueDate', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'tasks', ['projectId', 'createdAt', 'id']);
  await addIndex(db, 'tasks', ['projectId', 'assigneeId', 'createdAt', 'id']);
  await addIndex(db, 'tasks', ['nodeId']);
  await addIndex(db, 'tasks', ['formId']);
};
