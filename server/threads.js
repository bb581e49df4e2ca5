import { isMainThread, parentPort, Worker } from 'node:worker_threads';
import { ApiError } from './errors.js';

// Room for a few calls' garbage. Unlimited, each thread would take 48 MB for it.
const resourceLimits = { maxYoungGenerationSizeMb: 12 };

/**
 * Runs a module that uses `answerCalls` in a thread, from `start()` or the first `call` until
 * `close()`. A call's `inputs` are copied, but for the buffers in its `transferList`, and its
 * `onNews` hears what the work says before its result. A thread that dies fails its calls, and the
 * next call starts another. The module finds `workerData` as in any Worker.
 */
export const createThread = (moduleUrl, workerData) => {
  // A Map's outgrown tables would keep finished calls, and their results, until a full collection.
  const calls = [];
  let lastId = 0;
  let isClosing = false;
  let worker;

  const settle = ({ id, news, result, refusal, error, code }) => {
    const index = calls.findIndex((call) => call.id === id);
    const { resolve, reject, onNews } = calls[index];
    if (news) return onNews(news);
    calls.splice(index, 1);
    if (calls.length === 0 && !isClosing) worker.unref();
    if (refusal) return reject(ApiError.unpack(refusal));
    return error ? reject(Object.assign(error, { code })) : resolve(result);
  };

  const start = () => {
    let fault = new Error(`The thread of ${moduleUrl} has ended`);
    worker = new Worker(moduleUrl, { workerData, resourceLimits })
      .on('message', settle)
      .on('error', (error) => {
        fault = error;
      })
      .on('exit', () => {
        worker = undefined;
        for (const { reject } of calls.splice(0)) reject(fault);
      });
    // Only a thread that is awaited keeps the process alive.
    worker.unref();
  };

  const call = (inputs, { transferList, onNews } = {}) =>
    new Promise((resolve, reject) => {
      if (isClosing) throw new Error(`The thread of ${moduleUrl} is closed`);
      if (!worker) start();
      lastId += 1;
      worker.postMessage({ id: lastId, inputs }, transferList);
      worker.ref();
      calls.push({ id: lastId, resolve, reject, onNews });
    });

  // Asked to end, not terminated: native code that is cut short can crash the process.
  const close = async () => {
    isClosing = true;
    if (!worker) return;
    worker.ref();
    worker.postMessage({ isLast: true });
    await new Promise((resolve) => {
      worker.once('exit', resolve);
    });
  };

  return { start, call, close, isBusy: () => calls.length > 0 };
};

/** Shares calls among `count` such threads. Each starts only when a call finds the last one busy. */
export const createThreads = (count, moduleUrl, workerData) => {
  const threads = Array.from({ length: count }, () => createThread(moduleUrl, workerData));
  let turn = 0;
  return {
    start: threads[0].start,
    call: (inputs, options) => {
      if (threads[turn].isBusy()) turn = (turn + 1) % count;
      return threads[turn].call(inputs, options);
    },
    close: () => Promise.all(threads.map((thread) => thread.close())),
  };
};

/** Node remembers a failed import, so a thread that suffers one ends, and the next starts afresh. */
export const importOrEndThread = (moduleUrl) =>
  import(moduleUrl).catch((error) => {
    if (isMainThread) throw error;
    return new Promise(() => {
      queueMicrotask(() => {
        throw error;
      });
    });
  });

/** A copied error would lose its `code`, so that travels beside it. */
const packFailure = (failure) => {
  if (failure instanceof ApiError) return { refusal: failure.pack() };
  const { message, stack, code } = failure;
  return { error: Object.assign(new Error(message), { stack }), code };
};

/** The thread's side, which calls `work(...inputs, sendNews)`. */
export const answerCalls = (work) =>
  parentPort.on('message', async ({ id, inputs, isLast }) => {
    const sendNews = (news) => parentPort.postMessage({ id, news });
    try {
      if (isLast) parentPort.close();
      else parentPort.postMessage({ id, result: await work(...inputs, sendNews) });
    } catch (failure) {
      parentPort.postMessage({ id, ...packFailure(failure) });
    }
  });
