import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';

const LOCK_WAIT_MS = 5000;
const KEPT_STATEMENTS = 500;

/** SQLite has only 0 and 1. This makes its `boolean` columns behave as PostgreSQL's do. */
const withBooleans = (statement) => {
  const bind = (values) => values.map((value) => (typeof value === 'boolean' ? +value : value));
  if (!statement.reader) return { run: (values) => statement.run(bind(values)) };
  // Rows come as arrays, because the driver takes twice as long to make objects as this.
  const columns = statement.raw().columns();
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const toRow = (cells) => {
    const row = { ...blank };
    columns.forEach(({ name, type }, at) => {
      if (cells[at] !== null) row[name] = type === 'boolean' ? cells[at] === 1 : cells[at];
    });
    return row;
  };
  return { reader: true, all: (values) => statement.all(bind(values)).map(toRow) };
};

const kyselyOn = (connection) => {
  // Every commit empties a reader's cache, and a larger one made no write faster.
  connection.pragma('cache_size = -4000');
  const statements = new LruMap(KEPT_STATEMENTS);
  const database = {
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => connection.close(),
    prepare: (text) => {
      // A plain "begin" fails, without waiting, if another process writes before it does.
      const sql = text === 'begin' ? 'begin immediate' : text;
      if (!statements.get(sql)) statements.set(sql, withBooleans(connection.prepare(sql)));
      return statements.get(sql);
    },
  };
  const dialect = new SqliteDialect({ database });
  // SQLite can roll back a half-made migration, though Kysely assumes that it cannot.
  dialect.createAdapter = () =>
    Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  return new Kysely({ dialect });
};

/** A connection whose every commit is on disk before it returns. */
const connectToWrite = (file, timeout) => {
  const writing = new Database(file, { timeout });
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
  return writing;
};

/** SQLite goes on committing to a file that was deleted or replaced, where nobody will find it. */
const watchFiles = (file) => {
  const identityOf = (path) => statSync(path, { bigint: true, throwIfNoEntry: false })?.ino;
  const opened = [file, `${file}-wal`].map((path) => [path, identityOf(path)]);
  return () => {
    if (opened.every(([path, identity]) => identityOf(path) === identity)) return;
    const error = new Error(`${file} has been moved, deleted or replaced`);
    throw Object.assign(error, { code: 'SQLITE_READONLY_DBMOVED' });
  };
};

/**
 * Rewrites the database and empties its log, so that no deleted row stays in either. `secure_delete`
 * would miss what was freed before it was on. Gives false if a reader kept the log in use.
 */
export const compact = (file) => {
  const connection = new Database(file, { timeout: LOCK_WAIT_MS, fileMustExist: true });
  try {
    connection.pragma('synchronous = FULL');
    connection.exec('vacuum');
    return connection.pragma('wal_checkpoint(TRUNCATE)')[0].busy === 0;
  } finally {
    connection.close();
  }
};

const connectToRead = (file) => new Database(file, { readonly: true });

export const openReader = ({ sqliteFile }) => kyselyOn(connectToRead(sqliteFile));

/** Opens the embedded database. Readers have their own connection, and see only what is committed. */
export const open = ({ sqliteFile, lockWaitMs = LOCK_WAIT_MS }) => {
  const writing = connectToWrite(sqliteFile, lockWaitMs);
  const reading = writing.memory ? writing : connectToRead(sqliteFile);
  return {
    reader: kyselyOn(reading),
    writer: kyselyOn(writing),
    beginWriting: watchFiles(sqliteFile),
    close: () => {
      reading.close();
      writing.close();
    },
  };
};
