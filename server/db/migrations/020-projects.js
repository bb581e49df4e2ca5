import { addIndex, belongsTo, primary, refersTo, required } from '../columns.js';

export const up = async (db) => {
  await db.schema
    .createTable('orgs')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('createdBy', 'text', refersTo('users'))
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('memberships')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('userId', 'text', (column) => column.references('users.id'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('code', 'text', (column) => column.unique())
    .addColumn('codeExpiresAt', 'text')
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('memberships_person', ['userId', 'orgId'])
    .execute();
  await addIndex(db, 'memberships', ['orgId']);

  await db.schema
    .createTable('portfolios')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('name', 'text', required)
    .addColumn('archived', 'boolean', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'portfolios', ['orgId']);

  await db.schema
    .createTable('projects')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('portfolioId', 'text', refersTo('portfolios'))
    .addColumn('name', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('sites', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'projects', ['orgId']);
  await addIndex(db, 'projects', ['portfolioId']);

  await db.schema
    .createTable('projectMembers')
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('projectMembers_key', ['projectId', 'userId'])
    .execute();
};
