import { sql } from 'kysely';
import { addIndex, belongsTo, primary, required } from '../columns.js';
import { counterType } from '../dialect.js';

const linksTo = (table) => (column) => column.references(`${table}.id`).onDelete('set null');
const startingAs = (value) => (column) => column.notNull().defaultTo(value);

const addColumns = async (db) => {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await add('projects', 'yearStartMonth', 'integer', startingAs(1));
  await add('projects', 'closedThrough', 'text');
  // `details` is JSON, with the properties that no query filters on.
  await add('indicators', 'details', 'text', startingAs('{}'));
  await add('indicatorValues', 'details', 'text', startingAs('{}'));
  // It lags behind the project's only while a new indicator is first counted.
  await add('indicators', 'closedThrough', 'text');

  // A baseline may now be null, and SQLite cannot take a constraint off a column.
  const indicators = db.schema.alterTable('indicators');
  await indicators.renameColumn('baseline', 'requiredBaseline').execute();
  await add('indicators', 'baseline', 'double precision');
  await sql`update "indicators" set "baseline" = "requiredBaseline"`.execute(db);
  await indicators.dropColumn('requiredBaseline').execute();
};

/** A table of required text columns, whose rows belong to a row of `owner`. */
const createOwned = (db, table, [owner, ownerColumn, ownerType], key, others) =>
  [...key, ...others]
    .reduce(
      (built, column) => built.addColumn(column, 'text', required),
      db.schema.createTable(table).addColumn(ownerColumn, ownerType, belongsTo(owner)),
    )
    .addPrimaryKeyConstraint(`${table}_key`, [ownerColumn, ...key])
    .execute();

const createCounts = async (db) => {
  // A deleted indicator leaves its count behind, to be cleared a few rows at a time.
  await db.schema
    .createTable('indicatorCounts')
    .addColumn('id', counterType(db), primary)
    .addColumn('indicatorId', 'text', linksTo('indicators'))
    .addColumn('formId', 'text', required)
    .addColumn('cursor', 'text')
    .addColumn('done', 'integer', required)
    .addColumn('total', 'integer', required)
    .addColumn('before', 'text')
    .execute();
  await addIndex(db, 'indicatorCounts', ['indicatorId']);
  await addIndex(db, 'indicatorCounts', ['cursor']);

  // A figure's `groups` are most of its size, and stand apart so that progress need not read them.
  const ofCount = ['indicatorCounts', 'countId', 'bigint'];
  await createOwned(
    db,
    'indicatorTallies',
    ofCount,
    ['periodStart', 'series'],
    ['tally', 'groups'],
  );
  // Only the values that the first release computed have an id of their own.
  await db.schema.alterTable('indicatorTallies').addColumn('id', 'text').execute();
  await db.schema
    .createTable('latestEntries')
    .addColumn('identity', 'text', primary)
    .addColumn('countId', 'bigint', belongsTo('indicatorCounts'))
    .addColumn('entries', 'text', required)
    .execute();
  await addIndex(db, 'latestEntries', ['countId']);
  await createOwned(db, 'earlierEntries', ofCount, ['identity', 'position'], ['entry']);
  await createOwned(db, 'figureStamps', ['projects', 'projectId', 'text'], [], ['stamp']);
};

const createRecords = async (db) => {
  const ofIndicator = ['indicators', 'indicatorId', 'text'];
  await createOwned(db, 'closedFigures', ofIndicator, ['to', 'from'], ['figure', 'groups']);
  await createOwned(db, 'indicatorComments', ofIndicator, ['to', 'from'], ['text', 'userId']);

  await db.schema
    .createTable('indicatorHistory')
    .addColumn('seq', counterType(db), primary)
    .addColumn('indicatorId', 'text', belongsTo('indicators'))
    .addColumn('key', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('change', 'text', required)
    .addColumn('userId', 'text', linksTo('users'))
    .addColumn('at', 'text', required)
    .addUniqueConstraint('indicatorHistory_key', ['indicatorId', 'key'])
    .execute();

  await db.schema
    .createTable('closings')
    .addColumn('seq', counterType(db), primary)
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('action', 'text', required)
    .addColumn('through', 'text')
    .addColumn('reason', 'text')
    .addColumn('userId', 'text', linksTo('users'))
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'closings', ['projectId']);

  await db.schema
    .createTable('deletedIndicators')
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('userId', 'text', linksTo('users'))
    .addColumn('deletedAt', 'text', required)
    .addColumn('rows', 'text', required)
    .addPrimaryKeyConstraint('deletedIndicators_key', ['projectId', 'id'])
    .execute();
};

/** The stored totals go on showing, while a recount adds what they lack: what was left out, and why. */
const moveComputedValues = async (db) => {
  const addCount = (cursor) => sql`
    insert into "indicatorCounts" ("indicatorId", "formId", "cursor", "done", "total")
    select "id", "formId", ${sql.lit(cursor)}, 0, (select count(*) from "submissions"
      where "submissions"."formId" = "indicators"."formId" and "status" = 'approved')
    from "indicators" where "source" = 'form'`;
  await addCount(null).execute(db);
  await sql`
    insert into "indicatorTallies" ("id", "countId", "periodStart", "series", "groups", "tally")
    select v."id", c."id", v."periodStart", i."frequency", '{}',
      '{"total":"' || v."total" || '","count":' || v."submissions" || '}'
    from "indicatorValues" v
    join "indicators" i on i."id" = v."indicatorId"
    join "indicatorCounts" c on c."indicatorId" = i."id"
    where v."origin" = 'computed'`.execute(db);
  await addCount('').execute(db);
  await db.deleteFrom('indicatorValues').where('origin', '=', 'computed').execute();
  for (const column of ['total', 'submissions']) {
    await db.schema.alterTable('indicatorValues').dropColumn(column).execute();
  }
  await db.schema.dropTable('indicatorSummaries').execute();
};

export const up = async (db) => {
  await addColumns(db);
  await createCounts(db);
  await createRecords(db);
  await moveComputedValues(db);
};
