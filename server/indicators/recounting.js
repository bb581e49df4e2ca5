import { setTimeout as sleep } from 'node:timers/promises';
import { repeatWhileServing } from '../upkeep/repeat.js';
import { COUNTS_CHANGED, recountsIn } from './counts.js';
import { findSteps } from './recountSteps.js';

const SMALL = { records: 5000, waitMs: 10_000 };
// Long enough for a request that arrived during a step to get ahead of the next one.
const REST_MS = 2;
// Also takes over the recounts of a process that has stopped.
const SCHEDULE = { name: 'recount', everyMs: 10_000 };

/** Carries out recounts while the server runs. One that fails is tried again, and stops no other. */
export const recountInBackground = (app) => {
  let queue = Promise.resolve();
  let serving;
  const takeSteps = async () => {
    const { isClosing, report } = serving;
    let hasMoved = true;
    while (hasMoved && !isClosing()) {
      hasMoved = false;
      for (const step of await findSteps(app.db)) {
        hasMoved = (await app.store.write(step).then(() => true, report)) || hasMoved;
        await sleep(REST_MS);
      }
    }
  };
  const run = () => {
    queue = queue.then(takeSteps).catch(serving.report);
    return queue;
  };
  repeatWhileServing(app, SCHEDULE, (context) => {
    serving = context;
    return run();
  });
  app.store.events.on(COUNTS_CHANGED, () => serving && run());
  app.addHook('preClose', async () => queue);
};

/** Lets a reply wait for the project's small recounts, so that it already has their figures. */
export const awaitSmallRecounts = async (db, projectId) => {
  const small = recountsIn(db, projectId).where('total', '<=', SMALL.records).limit(1);
  const deadline = performance.now() + SMALL.waitMs;
  while ((await small.executeTakeFirst()) && performance.now() < deadline) await sleep(10);
};

/**
 * Carries out a request's `write(trx)`, which may start recounts, and gives the reply that
 * `read(db, written)` makes once the small ones are done.
 */
export const writeAndRecount = async (request, write, read) => {
  const { server, access } = request;
  let written;
  let isRecounting;
  const reply = await request.write(async (trx) => {
    written = await write(trx);
    isRecounting = await recountsIn(trx, access.projectId).limit(1).executeTakeFirst();
    return read(trx, written);
  });
  if (!isRecounting) return reply;
  await awaitSmallRecounts(server.db, access.projectId);
  return read(server.db, written);
};
