import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';

const KEPT_STATEMENTS = 500;

const bindable = (values) => values.map((value) => (typeof value === 'boolean' ? +value : value));

/**
 * A statement whose `boolean` columns behave as PostgreSQL's do, where SQLite has only 0 and 1.
 * Rows are fetched as arrays, because the driver takes twice as long to make objects as we do.
 */
const adapt = (statement) => {
  if (!statement.reader) return { run: (values) => statement.run(bindable(values)) };
  const columns = statement.raw().columns();
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const toRow = (cells) => {
    const row = { ...blank };
    for (let index = 0; index < cells.length; index += 1) {
      const { name, type } = columns[index];
      const cell = cells[index];
      row[name] = cell !== null && type === 'boolean' ? cell === 1 : cell;
    }
    return row;
  };
  return { reader: true, all: (values) => statement.all(bindable(values)).map(toRow) };
};

/** The connection as Kysely uses it, with each statement compiled once. */
const forKysely = (connection) => {
  const statements = new LruMap(KEPT_STATEMENTS);
  return {
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => connection.close(),
    prepare: (sql) => {
      let statement = statements.get(sql);
      if (!statement) {
        // A plain "begin" fails, without waiting, if another process writes before it does.
        statement = adapt(connection.prepare(sql === 'begin' ? 'begin immediate' : sql));
        statements.set(sql, statement);
      }
      return statement;
    },
  };
};

const kyselyOn = (connection) => {
  const dialect = new SqliteDialect({ database: forKysely(connection) });
  // SQLite can roll back a half-made migration, though Kysely assumes that it cannot.
  dialect.createAdapter = () =>
    Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  return new Kysely({ dialect });
};

/** Opens the embedded database. Readers have their own connection, and see only what is committed. */
export const openSqlite = (file) => {
  const writing = new Database(file);
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('fullfsync = ON');
  writing.pragma('foreign_keys = ON');
  // Each statement keeps the pages that it changes in case it fails, and need not put them on disk.
  writing.pragma('temp_store = MEMORY');
  // Most commits rewrite the same few pages, so a longer log has fewer to copy back per commit.
  writing.pragma('wal_autocheckpoint = 4000');
  const reading = writing.memory ? writing : new Database(file, { readonly: true });
  return {
    reader: kyselyOn(reading),
    writer: kyselyOn(writing),
    excludeOtherWriters: () => {},
    close: () => {
      reading.close();
      writing.close();
    },
  };
};
