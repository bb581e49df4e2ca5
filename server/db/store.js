import { EventEmitter } from 'node:events';
import fs from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely';
import { packagePath } from '../package.js';
import { createCommits } from './commits.js';

const migrate = async (db) => {
  const provider = new FileMigrationProvider({
    fs,
    // The provider imports what `join` gives it, and Windows imports only URLs.
    path: { join: (folder, file) => pathToFileURL(`${folder}/${file}`).href },
    migrationFolder: packagePath('server/db/migrations'),
  });
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    const advice = 'Install that version, or restore a backup from before it.';
    throw new Error(`a later version of Fieldframe has changed it. ${advice}`, { cause: error });
  }
  if (error) throw error;
};

const connect = async ({ databaseUrl, sqliteFile, lockWaitMs }) =>
  databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl)
    : (await import('./sqlite.js')).openSqlite(sqliteFile, lockWaitMs);

/**
 * Opens and migrates the database. `db` reads, and `scanner` and `digest` make long reads while
 * other requests go on; `write` and `gather` commit; `events` emits what writes announce; `pool`
 * and `openListener` are there on PostgreSQL only.
 */
export const openStore = async (settings) => {
  let connection;
  try {
    connection = await connect(settings);
    await migrate(connection.writer);
  } catch (cause) {
    await connection?.close();
    const place = settings.databaseUrl ? 'that DATABASE_URL names' : settings.sqliteFile;
    throw new Error(`Cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
  const events = new EventEmitter();
  const { write, gather, idle } = createCommits(connection, events);
  const close = async () => {
    // A request whose client has gone may still be a turn away from its queries.
    await nextTurn();
    await idle();
    await connection.close();
  };
  const { reader, scanner, digest, pool, openListener } = connection;
  return { db: reader, scanner, digest, pool, openListener, write, gather, events, close };
};
