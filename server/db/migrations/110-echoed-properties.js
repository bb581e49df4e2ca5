export const up = (db) =>
  db.schema.alterTable('rememberedWrites').addColumn('echoed', 'text').execute();
