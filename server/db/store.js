import { EventEmitter } from 'node:events';
import fs from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely';
import { packagePath } from '../package.js';
import { createWriteQueue } from './transactions.js';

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

const driverFor = ({ databaseUrl }) =>
  databaseUrl ? import('./postgres.js') : import('./sqlite.js');

/** Another thread's connection to a database that `openStore` has opened. */
export const openReader = async (settings) => (await driverFor(settings)).openReader(settings);

/**
 * @typedef {object} Store
 * @property {import('kysely').Kysely} db Reads what is committed.
 * @property {(work: (trx: object) => Promise) => Promise} write See `createWriteQueue`.
 * @property {(work: () => Promise) => Promise} betweenWrites Holds back writes while `work` runs.
 * @property {EventEmitter} events Emits what writes announce, after their commit.
 * @property {import('pg').Pool} [pool] On PostgreSQL only, as is `openListener`.
 * @property {() => Promise} [openListener] Opens a connection for LISTEN.
 * @property {() => Promise} close Waits for the writes under way.
 */

/** Opens and migrates the database, and gives a `Store`. */
export const openStore = async (settings) => {
  let connection;
  try {
    connection = (await driverFor(settings)).open(settings);
    await migrate(connection.writer);
  } catch (cause) {
    await connection?.close();
    const place = settings.databaseUrl ? 'that DATABASE_URL names' : settings.sqliteFile;
    throw new Error(`Cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
  const events = new EventEmitter();
  const { write, betweenWrites, idle } = createWriteQueue(connection, events);
  const close = async () => {
    // A request whose client has gone may still be a turn away from its queries.
    await nextTurn();
    await idle();
    await connection.close();
  };
  const { reader, pool, openListener } = connection;
  return { db: reader, write, betweenWrites, events, pool, openListener, close };
};
