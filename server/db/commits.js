import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';

const MAX_GATHER_MS = 5;

const announcements = new WeakMap();

/** Has `store.events` emit this once the write is committed, and never if it is rolled back. */
export const announce = (trx, name, payload) => announcements.get(trx).push([name, payload]);

const attempt = async (trx, work) => {
  const announced = [];
  announcements.set(trx, announced);
  return { value: await work(trx), announced };
};

/** Runs one of several writes that share a transaction, so that its failure undoes only itself. */
const attemptApart = async (trx, work) => {
  await sql`savepoint one_write`.execute(trx);
  const outcome = await attempt(trx, work).catch(async (error) => {
    // If this fails too, the transaction is gone, and the first error says why.
    await sql`rollback to one_write`.execute(trx).catch(() => Promise.reject(error));
    return { error };
  });
  await sql`release one_write`.execute(trx);
  return outcome;
};

/**
 * Writes run one after another, across all server processes, so that a rule which reads and then
 * writes needs no lock of its own. Those that arrive while a commit is under way share the next.
 */
export const createCommits = ({ writer, excludeOtherWriters }, events) => {
  let waiting = [];
  let draining = null;
  let arrivals = 0;
  let lastShared = 0;

  /**
   * A commit costs much the same whatever it holds, so it waits while writes keep arriving. After
   * a crowded commit it also waits through a lull, since those clients are about to write again.
   */
  const letWritesArrive = async () => {
    const deadline = performance.now() + MAX_GATHER_MS;
    let seen;
    do {
      seen = arrivals;
      await nextTurn();
    } while ((arrivals > seen || arrivals < lastShared / 2) && performance.now() < deadline);
    lastShared = arrivals;
    arrivals = 0;
  };

  const runTogether = (jobs) =>
    writer.transaction().execute(async (trx) => {
      if (jobs.some((job) => job.exclusive)) await excludeOtherWriters(trx);
      if (jobs.length === 1) return [await attempt(trx, jobs[0].work)];
      const outcomes = [];
      for (const { work } of jobs) outcomes.push(await attemptApart(trx, work));
      return outcomes;
    });

  const drain = async () => {
    do {
      await letWritesArrive();
      const jobs = waiting;
      waiting = [];
      const outcomes = await runTogether(jobs).catch((error) => jobs.map(() => ({ error })));
      jobs.forEach(({ resolve }, index) => resolve(outcomes[index]));
    } while (waiting.length > 0);
    draining = null;
  };

  const enqueue = async (work, exclusive) => {
    const { value, error, announced } = await new Promise((resolve) => {
      arrivals += 1;
      waiting.push({ work, exclusive, resolve });
      draining ??= drain();
    });
    if (error) throw error;
    for (const [name, payload] of announced) events.emit(name, payload);
    return value;
  };

  return {
    /** Runs `work(trx)` atomically, and resolves with its result once that is on disk. */
    write: (work) => enqueue(work, true),

    /**
     * Turns `work(trx, items) → results` into a write of one item, gathering those that arrive
     * together. Other processes may write meanwhile, so `work` must rely on constraints alone.
     */
    gather: (work) => {
      let open = null;
      const start = () => {
        const group = { items: [] };
        const seal = () => {
          if (open === group) open = null;
        };
        group.results = enqueue((trx) => {
          seal();
          return work(trx, group.items);
        }, false).finally(seal);
        return group;
      };
      return async (item) => {
        arrivals += 1;
        open ??= start();
        const index = open.items.push(item) - 1;
        return (await open.results)[index];
      };
    },

    idle: () => draining,
  };
};
