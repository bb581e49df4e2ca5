import { Readable } from 'node:stream';
import { Piscina } from 'piscina';
import jobs from './jobs.js';

const THREADS = 2;

const startPool = ({ databaseUrl, sqliteFile }) => {
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    workerData: { databaseUrl, sqliteFile },
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 60_000,
    // Otherwise a thread sleeps between jobs, and never notices that its connection has closed.
    atomics: 'disabled',
    // Room for a few jobs' garbage. Unlimited, each thread would take 48 MB for it.
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  const run = (name, ...args) =>
    pool.run({ name, args }).catch((error) => {
      throw Object.assign(error, error.cause);
    });
  return { run, close: () => pool.close() };
};

/** Other threads cannot reach a database in memory. */
const inThisThread = (db) => ({ run: (name, ...args) => jobs[name](db, ...args), close: () => {} });

/**
 * Runs the long reads of `jobs.js` in other threads, each with a connection of its own, so that they
 * hold up no request. `run(name, ...args)` gives a job's result. `runOnPages(name, pages, ...args)`
 * runs it on each page, a few at once and only as fast as the results are taken, in order.
 */
export const openThreads = (settings, db) => {
  const { run, close } =
    settings.sqliteFile === ':memory:' ? inThisThread(db) : startPool(settings);
  const runOnPages = (name, pages, ...args) =>
    Readable.from(pages).map((page) => run(name, page, ...args), { concurrency: THREADS + 1 });
  return { run, runOnPages, close };
};
