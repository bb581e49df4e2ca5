import { setImmediate as nextTurn } from 'node:timers/promises';
import { inOneTransaction, withoutTransaction, workOf } from './transactions.js';

const MAX_GATHER_MS = 8;

/** A line of writes. Those that arrive while a commit is under way share the next. */
const createLine = (runTogether, events) => {
  let waiting = [];
  let draining = null;
  let arrivals = 0;

  /** A commit costs much the same whatever it holds, so it waits while writes keep arriving. */
  const letWritesArrive = async () => {
    const deadline = performance.now() + MAX_GATHER_MS;
    let seen;
    do {
      seen = arrivals;
      await nextTurn();
    } while (arrivals > seen && performance.now() < deadline);
  };

  const drain = async () => {
    await letWritesArrive();
    while (waiting.length > 0) {
      const jobs = waiting;
      waiting = [];
      const outcomes = await runTogether(jobs).catch((error) => jobs.map(() => ({ error })));
      jobs.forEach(({ resolve }, index) => resolve(outcomes[index]));
      // Gathered items leave at once, so that they are stored while these replies go out.
      if (waiting.some((job) => job.exclusive)) await letWritesArrive();
    }
    draining = null;
  };

  const enqueue = async (job) => {
    const { value, error, announced } = await new Promise((resolve) => {
      waiting.push({ ...job, resolve });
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

const gatherIn = (line, moduleUrl) => {
  let open = null;
  const start = () => {
    const group = { items: [] };
    const seal = () => {
      if (open === group) open = null;
    };
    const takeOrder = () => {
      seal();
      return { moduleUrl, items: group.items };
    };
    const work = (trx) => workOf(takeOrder())(trx);
    group.results = line.enqueue({ work, takeOrder }).finally(seal);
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
  const common = createLine(
    (jobs) =>
      connection.carryOut && !jobs.some((job) => job.exclusive)
        ? connection.carryOut(jobs.map((job) => job.takeOrder()))
        : inOneTransaction(connection)(jobs),
    events,
  );
  const lines = new Set([common]);
  return {
    /**
     * Runs `work(trx)` atomically. Such writes run one after another, across all server processes,
     * so that a rule which reads and then writes needs no lock of its own.
     */
    write: (work) => {
      common.countArrival();
      return common.enqueue({ work, exclusive: true });
    },

    /**
     * Turns a module's default export, `(trx, items) → results`, into a write of one item, gathering
     * those that arrive together. It may run in another thread, so items, results and announcements
     * are plain data. Other writes may run meanwhile, so it must rely on constraints alone. Work that
     * announces nothing and does no harm if half done may say that it need not be `atomic`.
     */
    gather: async (moduleUrl, { atomic = true } = {}) => {
      // Loaded now, so that a failure stops the start instead of every write.
      await import(moduleUrl);
      const run = (atomic ? inOneTransaction : withoutTransaction)(connection);
      const line = connection.writesInParallel ? createLine(run, events) : common;
      lines.add(line);
      return gatherIn(line, moduleUrl.href);
    },

    idle: () => Promise.all([...lines].map((line) => line.idle())),
  };
};
