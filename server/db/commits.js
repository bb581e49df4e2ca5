import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';

const MAX_GATHER_MS = 8;
const SHARE_EXPECTED_BACK = 0.8;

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

const inOneTransaction =
  ({ writer, excludeOtherWriters }) =>
  (jobs) =>
    writer.transaction().execute(async (trx) => {
      if (jobs.some((job) => job.exclusive)) await excludeOtherWriters(trx);
      if (jobs.length === 1) return [await attempt(trx, jobs[0].work)];
      const outcomes = [];
      for (const { work } of jobs) outcomes.push(await attemptApart(trx, work));
      return outcomes;
    });

/** Each statement commits itself, which saves the round trips of `begin` and `commit`. */
const withoutTransaction =
  ({ writer }) =>
  (jobs) =>
    Promise.all(jobs.map(async ({ work }) => ({ value: await work(writer), announced: [] })));

/** A line of writes. Those that arrive while a commit is under way share the next. */
const createLine = (runTogether, events) => {
  let waiting = [];
  let draining = null;
  let arrivals = 0;
  let expected = 0;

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
    } while ((arrivals > seen || arrivals < expected) && performance.now() < deadline);
    expected = Math.floor(arrivals * SHARE_EXPECTED_BACK);
    arrivals = 0;
  };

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
      waiting.push({ work, exclusive, resolve });
      draining ??= drain();
    });
    if (error) throw error;
    for (const [name, payload] of announced) events.emit(name, payload);
    return value;
  };

  const countArrival = () => {
    arrivals += 1;
  };

  return { enqueue, countArrival, idle: () => draining };
};

const gatherIn = (line, work) => {
  let open = null;
  const start = () => {
    const group = { items: [] };
    const seal = () => {
      if (open === group) open = null;
    };
    group.results = line
      .enqueue((trx) => {
        seal();
        return work(trx, group.items);
      }, false)
      .finally(seal);
    return group;
  };
  return async (item) => {
    line.countArrival();
    open ??= start();
    const index = open.items.push(item) - 1;
    return (await open.results)[index];
  };
};

/** The two ways to write. Each resolves only once its commit is on disk. */
export const createCommits = (connection, events) => {
  const common = createLine(inOneTransaction(connection), events);
  const lines = new Set([common]);
  return {
    /**
     * Runs `work(trx)` atomically. Such writes run one after another, across all server processes,
     * so that a rule which reads and then writes needs no lock of its own.
     */
    write: (work) => {
      common.countArrival();
      return common.enqueue(work, true);
    },

    /**
     * Turns `work(trx, items) → results` into a write of one item, gathering those that arrive
     * together. Other writes may run meanwhile, so `work` must rely on constraints alone. Work that
     * announces nothing and does no harm if half done may say that it need not be `atomic`.
     */
    gather: (work, { atomic = true } = {}) => {
      const run = (atomic ? inOneTransaction : withoutTransaction)(connection);
      const line = connection.writesInParallel ? createLine(run, events) : common;
      lines.add(line);
      return gatherIn(line, work);
    },

    idle: () => Promise.all([...lines].map((line) => line.idle())),
  };
};
