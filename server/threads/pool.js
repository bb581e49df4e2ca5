import { Readable } from 'node:stream';
import { Piscina } from 'piscina';
import jobs from './jobs.js';

const READING_THREADS = 2;
// Results are taken in order, so with fewer a thread would wait for the other's page.
const PAGES_AT_ONCE = 2 * READING_THREADS + 1;

/** Threads start when they are needed, and end after an idle minute to give back their memory. */
const startPool = (file, options) => {
  const pool = new Piscina({
    filename: new URL(file, import.meta.url).href,
    minThreads: 0,
    idleTimeout: 60_000,
    // Otherwise a thread sleeps between jobs, and never notices that its connection has closed.
    atomics: 'disabled',
    // Room for a few jobs' garbage. Unlimited, each thread would take 48 MB for it.
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 },
    ...options,
  });
  const run = (task) =>
    pool.run(task).catch((error) => {
      throw Object.assign(error, error.cause);
    });
  return { run, size: () => pool.threads.length, close: () => pool.close() };
};

/**
 * What a task resolves to stays in memory until a full garbage collection, and a long export's pages
 * would pile up. Taken out of its list, a result is freed as soon as it has been used.
 */
const takeResult = (list) => list.pop();

/**
 * @typedef {object} Threads The work that is done beside the main thread, to hold up no request.
 * @property {(name: string, ...args: unknown[]) => Promise} run Runs a long read from `jobs.js`.
 * @property {(name: string, pages: unknown[], ...args: unknown[]) => Readable} runOnPages Runs one on
 *   each page, a few at once and only as fast as the results are taken. They come in order.
 * @property {(name: string, pages: unknown[], ...args: unknown[]) => Readable} runOnPagesSparingly
 *   The same for a download, which mostly waits for the network: it starts no second thread, since
 *   that takes about 50 MiB.
 * @property {(userId: string, bytes: Buffer) => Promise<string>} savePhoto Gives a photo's id once
 *   its file is on disk.
 * @property {() => Promise<boolean>} compact Clears deleted rows out of the embedded database's files.
 * @property {() => Promise} close Waits for the work under way.
 */

/** Gives the `Threads` of a server. Other threads cannot reach a database in memory, so `db` reads that. */
export const openThreads = ({ databaseUrl, sqliteFile, photosDir }, db) => {
  const workerData = { databaseUrl, sqliteFile };
  const reading = startPool('./readingThread.js', { maxThreads: READING_THREADS, workerData });
  // Photos mostly wait for the disk, and must never wait for an export.
  const saving = startPool('./photoThread.js', { maxThreads: 1, concurrentTasksPerWorker: 32 });
  const compacting = startPool('./compactingThread.js', { maxThreads: 1 });

  const run = (name, ...args) =>
    sqliteFile === ':memory:'
      ? jobs[name](db, ...args)
      : reading.run({ name, args }).then(takeResult);
  const mapPages = (concurrency, name, pages, ...args) =>
    Readable.from(pages).map((page) => run(name, page, ...args), { concurrency });
  return {
    run,
    runOnPages: (...job) => mapPages(PAGES_AT_ONCE, ...job),
    runOnPagesSparingly: (...job) =>
      mapPages(reading.size() < READING_THREADS ? 1 : PAGES_AT_ONCE, ...job),
    savePhoto: (userId, bytes) => saving.run({ photosDir, userId, bytes }),
    compact: async () =>
      Boolean(databaseUrl) || sqliteFile === ':memory:' || compacting.run(sqliteFile),
    close: () => Promise.all([reading, saving, compacting].map((pool) => pool.close())),
  };
};
