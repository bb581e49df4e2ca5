import { sql } from 'kysely';
import { importOrEndThread } from '../threads.js';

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

/** Runs jobs `{ work, exclusive }` in one transaction, and gives `{ value, announced }` or `{ error }` of each. */
export const inOneTransaction =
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
export const withoutTransaction =
  ({ writer }) =>
  (jobs) =>
    Promise.all(jobs.map(async ({ work }) => ({ value: await work(writer), announced: [] })));

/** An order names a module and its items. Being plain data, it can go to another thread. */
export const workOf =
  ({ moduleUrl, items }) =>
  async (trx) =>
    (await importOrEndThread(moduleUrl)).default(trx, items);

/** Carries out all of these orders, or none. */
export const carryOut = (writer, orders) =>
  writer.transaction().execute(async (trx) => {
    const outcomes = [];
    for (const order of orders) outcomes.push(await attempt(trx, workOf(order)));
    return outcomes;
  });
