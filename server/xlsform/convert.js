import { fork } from 'node:child_process';
import { ApiError } from '../errors.js';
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

const runConverter = async (order, seconds) => {
  const converter = fork(new URL('./converter.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      const refuse = (code, limit) => () => reject(new Refusal(code, { limit }));
      timer = setTimeout(refuse('workbookTooSlow', seconds), seconds * 1000);
      converter.on('message', resolve).on('error', reject);
      // It ends unasked only for lack of memory: by its own hand, V8's or the system's.
      converter.on('exit', refuse('workbookTooLarge', order.memoryMb));
      converter.send(order);
    });
  } finally {
    clearTimeout(timer);
    converter.kill('SIGKILL');
  }
};

/**
 * Runs one of the worker's jobs in a process of its own, under caps on time and memory, so that no
 * workbook can hold up other requests. Throws a `Refusal` when the job does, or passes a cap.
 */
export const convert = async (
  job,
  input,
  { seconds = MAX_SECONDS, memoryMb = MAX_MEMORY_MB } = {},
) => {
  await takeTurn();
  const order = { job, input, memoryMb };
  const { result, refusal, error } = await runConverter(order, seconds).finally(passTurn);
  if (error) throw error;
  if (refusal) throw new Refusal(refusal.code, refusal.params);
  return result;
};

const STATUSES = {
  workbookTooLarge: 413,
  tooManyCells: 413,
  tooManyTableRows: 413,
  formTooLarge: 413,
  converterBusy: 429,
};

/** `convert` for a route, where a refusal becomes the reply. */
export const convertOrRefuse = (job, input) =>
  convert(job, input).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    const { code, params, message } = error;
    throw new ApiError(STATUSES[code] ?? 422, 'not_converted', message, {
      problems: [{ code, params }],
    });
  });
