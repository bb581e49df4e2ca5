export const up = (db) =>
  db.schema
    .alterTable('submissions')
    .addColumn('deliveredBy', 'text', (column) => column.references('users.id'))
    .execute();
