import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MAX_MEMORY_MB, MAX_SECONDS } from './limits.js';
import Refusal from './Refusal.js';

const MAX_RUNNING = 2;
const MAX_WAITING = 20;

const waiting = [];
let running = 0;

const takeTurn = async () => {
  if (running < MAX_RUNNING) running += 1;
  else if (waiting.length >= MAX_WAITING) throw new Refusal('converterBusy');
  else {
    await new Promise((resolve) => {
      waiting.push(resolve);
    });
  }
};

const passTurn = () => {
  if (waiting.length > 0) waiting.shift()();
  else running -= 1;
};

const runWorker = async (workerData, { seconds, memoryMb }) => {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: memoryMb },
  });
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(seconds * 1000) });
    return reply;
  } catch (error) {
    if (error.name === 'AbortError') throw new Refusal('workbookTooSlow', { limit: seconds });
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal('workbookTooLarge', { limit: memoryMb });
  } finally {
    // A worker that is being stopped may still run out of memory.
    await worker.on('error', () => {}).terminate();
  }
};

/**
 * Runs one of the worker's jobs in a thread of its own, under caps on time and memory, so that no
 * workbook can hold up other requests. Throws a `Refusal` when the job does, or passes a cap.
 */
export const convert = async (
  job,
  input,
  { seconds = MAX_SECONDS, memoryMb = MAX_MEMORY_MB } = {},
) => {
  await takeTurn();
  const { result, refusal } = await runWorker({ job, input }, { seconds, memoryMb }).finally(
    passTurn,
  );
  if (refusal) throw new Refusal(refusal.code, refusal.params, refusal.message);
  return result;
};
