import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';

const KEPT_STATEMENTS = 500;

const bindable = (values) => values.map((value) => (typeof value === 'boolean' ? +value : value));

/** SQLite stores booleans as 0 and 1. This makes `boolean` columns behave as PostgreSQL's do. */
const withBooleans = (statement) => {
  const columns = statement.reader ? statement.columns() : [];
  const flags = columns.filter(({ type }) => type === 'boolean').map(({ name }) => name);
  return {
    reader: statement.reader,
    run: (values) => statement.run(bindable(values)),
    all: (values) => {
      const rows = statement.all(bindable(values));
      for (const name of flags) {
        for (const row of rows) if (row[name] !== null) row[name] = row[name] === 1;
      }
      return rows;
    },
  };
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
        statement = withBooleans(connection.prepare(sql === 'begin' ? 'begin immediate' : sql));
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
