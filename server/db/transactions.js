import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';

// Every write of the server goes through one queue. Writes that wait together share a transaction,
// because syncing to disk costs much the same whatever a commit holds.

const eventsOf = new WeakMap();

/** Has `store.events` emit this once the write is committed, and never if it is rolled back. */
export const announce = (trx, name, payload) => eventsOf.get(trx).push([name, payload]);

const runWrite = async (trx, work) => {
  const events = [];
  eventsOf.set(trx, events);
  return { value: await work(trx), events };
};

/** Runs one of several writes that share a transaction, so that its failure undoes only itself. */
const runInSavepoint = async (trx, work) => {
  await sql`savepoint one_write`.execute(trx);
  const outcome = await runWrite(trx, work).catch(async (error) => {
    // If this fails too, the transaction is gone, and the first error says why.
    await sql`rollback to one_write`.execute(trx).catch(() => Promise.reject(error));
    return { error };
  });
  await sql`release one_write`.execute(trx);
  return outcome;
};

const commitTogether = ({ writer, beginWriting }, writes) =>
  writer.transaction().execute(async (trx) => {
    await beginWriting(trx);
    if (writes.length === 1) return [await runWrite(trx, writes[0].work)];
    const outcomes = [];
    for (const { work } of writes) outcomes.push(await runInSavepoint(trx, work));
    return outcomes;
  });

/**
 * Makes `write(work)`, which runs `work(trx)` atomically and resolves once its commit is on disk.
 * Writes run one after another, across all server processes, so a rule that reads and then writes
 * needs no lock of its own.
 */
export const createWriteQueue = (connection, emitter) => {
  const waiting = [];
  let draining;
  let lastTurn = Promise.resolve();

  /** Runs `work()` while no transaction of this queue is open. Writes wait for it. */
  const betweenWrites = (work) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  };

  const drain = async () => {
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join this commit.
      await nextTurn();
      const writes = waiting.splice(0);
      const outcomes = await betweenWrites(() => commitTogether(connection, writes)).catch(
        (error) => writes.map(() => ({ error })),
      );
      writes.forEach(({ resolve }, index) => resolve(outcomes[index]));
    }
    draining = undefined;
  };

  const write = async (work) => {
    const { value, error, events } = await new Promise((resolve) => {
      waiting.push({ work, resolve });
      draining ??= drain();
    });
    if (error) throw error;
    for (const [name, payload] of events) emitter.emit(name, payload);
    return value;
  };

  return { write, betweenWrites, idle: () => draining };
};

/**
 * Turns `work(trx, items)`, which gives a result for each item, into a write of one item. Items that
 * wait for the same commit go to `work` as one list, and so share its statements.
 */
export const writeInBatches = (write, work) => {
  let open;
  const startBatch = () => {
    const items = [];
    const close = () => {
      if (open?.items === items) open = undefined;
    };
    const results = write((trx) => {
      close();
      return work(trx, items);
    }).finally(close);
    return { items, results };
  };
  return async (item) => {
    open ??= startBatch();
    const index = open.items.push(item) - 1;
    return (await open.results)[index];
  };
};
