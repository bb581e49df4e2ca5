import { requireEmbeddedDatabase } from '../backup/embedded.js';
import { withDatabase } from '../backup/snapshots.js';
import { copyToPostgres } from '../db/copy.js';
import { openStore } from '../db/store.js';

export const summary = 'Copy the embedded database into the empty one at DATABASE_URL';

/** What a running server accepted after the copy would be left behind. */
const requireStopped = ({ sqliteFile }) =>
  withDatabase(sqliteFile, { timeout: 0 }, (connection) => {
    connection.pragma('locking_mode = EXCLUSIVE');
    connection.exec('begin exclusive; commit');
  }).catch((cause) => {
    if (cause.code !== 'SQLITE_BUSY') throw cause;
    throw new Error(`${sqliteFile} is in use. Stop the server first.`, { cause });
  });

const withStore = async (settings, work) => {
  const store = await openStore(settings);
  return store.write(work).finally(store.close);
};

export const run = async (settings) => {
  if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to an empty PostgreSQL database');
  requireEmbeddedDatabase(settings);
  await requireStopped(settings);
  const counts = await withStore({ ...settings, databaseUrl: undefined }, (sqlite) =>
    withStore(settings, (postgres) => copyToPostgres(sqlite, postgres)),
  );
  const lines = Object.entries(counts).map(([table, count]) => `  ${table}: ${count}\n`);
  const next = 'Serve with this DATABASE_URL, and the same DATA_DIR for the photos.';
  process.stdout.write(`Copied these rows:\n${lines.join('')}${next}\n`);
};
