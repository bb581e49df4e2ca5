import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';
import { digestHere } from './digests.js';
import { openScanner } from './sqliteScanner.js';
import { bindable, rowMakerFor } from './sqliteValues.js';

const KEPT_STATEMENTS = 500;

const adapt = (statement) => {
  if (!statement.reader) return { run: (values) => statement.run(bindable(values)) };
  const toRow = rowMakerFor(statement.raw().columns());
  return { reader: true, all: (values) => statement.all(bindable(values)).map(toRow) };
};

/** SQLite goes on committing to a file that was deleted or replaced, where nobody will find it. */
const guardFiles = (file) => {
  const identityOf = (path) => statSync(path, { bigint: true, throwIfNoEntry: false })?.ino;
  const opened = [file, `${file}-wal`].map((path) => [path, identityOf(path)]);
  return () => {
    if (opened.every(([path, identity]) => identityOf(path) === identity)) return;
    const error = new Error(`${file} has been moved, deleted or replaced`);
    throw Object.assign(error, { code: 'SQLITE_READONLY_DBMOVED' });
  };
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

const kyselyOn = (connection, beforeTransaction) => {
  const dialect = new SqliteDialect({ database: forKysely(connection, beforeTransaction) });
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
  writing.pragma('wal_autocheckpoint = 10000');
  // The first read makes the log file.
  writing.pragma('schema_version');
  const reading = writing.memory ? writing : new Database(file, { readonly: true });
  // Every commit empties the reader's cache, so a large one would only hold memory.
  reading.pragma('cache_size = -4000');
  const reader = kyselyOn(reading);
  const scanning = writing.memory ? undefined : openScanner(file);
  return {
    reader,
    scanner: scanning?.db ?? reader,
    digest: scanning?.digest ?? digestHere(reader),
    writer: kyselyOn(writing, guardFiles(file)),
    excludeOtherWriters: () => {},
    close: async () => {
      await scanning?.close();
      reading.close();
      writing.close();
    },
  };
};
