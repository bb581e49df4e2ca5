import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';
import { LOGGED } from './tables.js';

const PREFIX = 'log_change_';
const KEYS = ['orgId', 'projectId', 'userId', 'recordId'];
const LOG_LOCK = 7_311_002;

const quoted = (names) => names.map((name) => `"${name}"`).join(', ');

/** The SQL for one of a table's `KEYS`, read from the trigger's `row`: "old" or "new". */
const valueIn = (row, key, source) => {
  if (!source) return 'null';
  if (typeof source === 'string') return `${row}."${source}"`;
  const match = `"${source.key}" = ${row}."${source.column}"`;
  return `(select "${key}" from "${source.table}" where ${match} limit 1)`;
};

const statementsFor = (event, logged, nowMs) => {
  const keysIn = (row) => KEYS.map((key) => valueIn(row, key, logged[key])).join(', ');
  const log = (row, isErasure) =>
    `insert into changes ("loggedMs", topic, erased, ${quoted(KEYS)})
      select ${nowMs}, '${logged.topic}', ${isErasure ? 1 : 0}, ${keysIn(row)}`;
  if (event === 'insert') return `${log('new', logged.erases)};`;
  if (event === 'delete') return `${log('old', logged.recordId === 'id')};`;
  // A row that has moved, such as a task given to someone else, also changes the list that it left.
  const hasMoved = `(${keysIn('old')}) is distinct from (${keysIn('new')})`;
  return `${log('old')} where ${hasMoved}; ${log('new')};`;
};

const SQLITE = {
  nowMs: "cast(unixepoch('subsec') * 1000 as integer)",
  list: sql`select name from sqlite_schema where type = 'trigger'`,
  drop: (name) => `drop trigger "${name}"`,
  create: (name, when, statements) => `create trigger "${name}" ${when} begin ${statements} end`,
};

// The lock lasts until the commit, so rows are numbered in the order in which they become visible.
// Without it a device could move its cursor past a number whose transaction was still open.
const POSTGRES = {
  nowMs: '(extract(epoch from clock_timestamp()) * 1000)::bigint',
  list: sql`select tgname as name from pg_trigger where pg_table_is_visible(tgrelid)`,
  drop: (name) => `drop function "${name}" cascade`,
  create: (name, when, statements) =>
    `create or replace function "${name}"() returns trigger language plpgsql as $$ begin
      perform pg_advisory_xact_lock(${LOG_LOCK}); ${statements} return null;
    end $$;
    create trigger "${name}" ${when} for each row execute function "${name}"()`,
};

/** The statement that makes each trigger, by name. A name ends in a digest of what it does. */
const wantedTriggers = ({ nowMs, create }) =>
  new Map(
    Object.entries(LOGGED).flatMap(([table, logged]) =>
      ['insert', 'update', 'delete'].map((event) => {
        const columns = event === 'update' && logged.columns ? `of ${quoted(logged.columns)}` : '';
        const when = `after ${event} ${columns} on "${table}"`;
        const statements = statementsFor(event, logged, nowMs);
        const name = `${PREFIX}${table}_${hash('sha1', create('', when, statements)).slice(0, 8)}`;
        return [name, create(name, when, statements)];
      }),
    ),
  );

const findStatementsToRun = async (db) => {
  const dialect = isPostgres(db) ? POSTGRES : SQLITE;
  const wanted = wantedTriggers(dialect);
  const present = (await dialect.list.execute(db)).rows.map(({ name }) => name);
  return [
    ...present.filter((name) => name.startsWith(PREFIX) && !wanted.has(name)).map(dialect.drop),
    ...[...wanted].flatMap(([name, create]) => (present.includes(name) ? [] : [create])),
  ];
};

/** Makes the database's triggers agree with tables.js. It writes nothing if they already do. */
export const installTriggers = async ({ db, write }) => {
  if ((await findStatementsToRun(db)).length === 0) return;
  await write(async (trx) => {
    for (const statement of await findStatementsToRun(trx)) await sql.raw(statement).execute(trx);
  });
};
