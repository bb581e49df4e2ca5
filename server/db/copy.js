import { sql } from 'kysely';
import { insertRows } from './rows.js';

// Few, because one row can hold a whole form.
const ROWS_AT_ONCE = 200;

/** SQLite lists tables as they were made, and migrations make each after those it refers to. */
const tablesOf = async (sqlite) => {
  const { rows } = await sql`select name from sqlite_schema
    where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
};

const countRows = async (db, table) => {
  const counting = db.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
  return (await counting.executeTakeFirst()).count;
};

const copyTable = async (sqlite, postgres, table) => {
  const pageAfter = (place) =>
    sqlite
      .selectFrom(table)
      .selectAll()
      .select('rowid as placeInTable')
      .where('rowid', '>', place)
      .orderBy('rowid')
      .limit(ROWS_AT_ONCE)
      .execute();
  let page = await pageAfter(0);
  while (page.length > 0) {
    const rows = page.map(({ placeInTable, ...row }) => row);
    await insertRows(postgres, table, rows);
    page = await pageAfter(page.at(-1).placeInTable);
  }
};

/** Rows came with their numbers, so each counter must go on from the highest. */
const advanceCounters = async (postgres, tables) => {
  const described = await postgres.introspection.getTables();
  for (const { name: table, columns } of described.filter(({ name }) => tables.includes(name))) {
    for (const { name } of columns.filter(({ isAutoIncrementing }) => isAutoIncrementing)) {
      const counter = sql`pg_get_serial_sequence(${`"${table}"`}, ${name})`;
      const highest = sql`max(${sql.id(name)})`;
      await sql`select setval(${counter}, ${highest}) from ${sql.id(table)}`.execute(postgres);
    }
  }
  // A deleted record takes its number back when it is restored.
  await sql`select setval(pg_get_serial_sequence('submissions', 'seq'), max(seq)) from
    (select seq from submissions union all select seq from "deletedSubmissions") used`.execute(
    postgres,
  );
};

/** Copies every row between two transactions on the same schema. Gives the count by table. */
export const copyToPostgres = async (sqlite, postgres) => {
  const tables = await tablesOf(sqlite);
  // A server that was only started on the new database has left its set-up code there.
  await postgres.deleteFrom('setupCodes').execute();
  for (const table of tables) {
    if ((await countRows(postgres, table)) > 0) {
      throw new Error(`The PostgreSQL database is not empty: it has ${table}. Nothing was copied.`);
    }
  }
  const counts = {};
  for (const table of tables) {
    await copyTable(sqlite, postgres, table);
    await sql`analyze ${sql.id(table)}`.execute(postgres);
    counts[table] = await countRows(postgres, table);
  }
  await advanceCounters(postgres, tables);
  return counts;
};
