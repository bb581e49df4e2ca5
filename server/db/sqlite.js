import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { createThread } from '../threads.js';
import { digestHere } from './digests.js';
import { connectToWrite, kyselyOn } from './sqliteConnections.js';
import { openScanner } from './sqliteScanner.js';
import { carryOut } from './transactions.js';

const CROWD = 4;
const LOCK_WAIT_MS = 5000;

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

/**
 * Carries out orders in a thread of their own, so that requests are read and answered while a
 * commit waits for the disk. Only a crowd is worth starting the thread for.
 */
const openOrderWriter = (file, writer, guard) => {
  const thread = createThread(new URL('./sqliteWriterThread.js', import.meta.url), file);
  return {
    carryOut: async (orders) => {
      const isCrowd = orders.flatMap(({ items }) => items).length >= CROWD;
      if (!isCrowd && !thread.isRunning()) return carryOut(writer, orders);
      guard();
      return thread.call([orders]);
    },
    close: thread.close,
  };
};

/** Opens the embedded database. Readers have their own connection, and see only what is committed. */
export const openSqlite = (file, lockWaitMs = LOCK_WAIT_MS) => {
  const writing = connectToWrite(file, { timeout: lockWaitMs });
  const guard = guardFiles(file);
  const writer = kyselyOn(writing, guard);
  const reading = writing.memory ? writing : new Database(file, { readonly: true });
  // Every commit empties the reader's cache, so a large one would only hold memory.
  reading.pragma('cache_size = -4000');
  const reader = kyselyOn(reading);
  // Other threads cannot reach a database in memory.
  const scanning = writing.memory ? undefined : openScanner(file);
  const ordering = writing.memory ? undefined : openOrderWriter(file, writer, guard);
  return {
    reader,
    scanner: scanning?.db ?? reader,
    digest: scanning?.digest ?? digestHere(reader),
    writer,
    carryOut: ordering?.carryOut,
    excludeOtherWriters: () => {},
    close: async () => {
      await Promise.all([scanning?.close(), ordering?.close()]);
      reading.close();
      writing.close();
    },
  };
};
