import { addIndex, belongsTo, primary, required } from '../columns.js';
import { isPostgres } from '../dialect.js';

export const up = async (db) => {
  // `extras` holds a version's lists, files, languages and the rest, as one JSON object.
  await db.schema
    .alterTable('formVersions')
    .addColumn('extras', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
  await db.schema
    .alterTable('forms')
    .addColumn('publishedFormat', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await db.schema.alterTable('forms').addColumn('retiredAt', 'text').execute();

  await db.schema
    .createTable('fileContents')
    .addColumn('hash', 'text', primary)
    .addColumn('description', 'text', required)
    .addColumn('content', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
  await db.schema
    .createTable('formFiles')
    .addColumn('formId', 'text', belongsTo('forms'))
    .addColumn('hash', 'text', (column) => column.notNull().references('fileContents.hash'))
    .addColumn('published', 'boolean', required)
    .addPrimaryKeyConstraint('formFiles_key', ['formId', 'hash'])
    .execute();
  await addIndex(db, 'formFiles', ['hash']);
};
