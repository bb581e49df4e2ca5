import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import { bindable, rowMakerFor } from './sqliteValues.js';

const KEPT_STATEMENTS = 500;

const adapt = (statement) => {
  if (!statement.reader) return { run: (values) => statement.run(bindable(values)) };
  const toRow = rowMakerFor(statement.raw().columns());
  return { reader: true, all: (values) => statement.all(bindable(values)).map(toRow) };
};

/** The connection as Kysely uses it, with each statement compiled once. */
const forKysely = (connection, beforeTransaction) => {
  const statements = new LruMap(KEPT_STATEMENTS);
  return {
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => connection.close(),
    prepare: (sql) => {
      if (sql === 'begin') beforeTransaction?.();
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

export const kyselyOn = (connection, beforeTransaction) => {
  const dialect = new SqliteDialect({ database: forKysely(connection, beforeTransaction) });
  // SQLite can roll back a half-made migration, though Kysely assumes that it cannot.
  dialect.createAdapter = () =>
    Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  return new Kysely({ dialect });
};

/** A connection whose every commit is on disk before it returns. */
export const connectToWrite = (file, options) => {
  const writing = new Database(file, options);
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('fullfsync = ON');
  writing.pragma('foreign_keys = ON');
  // Each statement keeps the pages that it changes in case it fails, and need not put them on disk.
  writing.pragma('temp_store = MEMORY');
  // Most commits rewrite the same few pages, so a longer log has fewer to copy back per commit.
  writing.pragma('wal_autocheckpoint = 10000');
  // A larger cache made no write faster.
  writing.pragma('cache_size = -4000');
  // The first read makes the log file.
  writing.pragma('schema_version');
  return writing;
};
