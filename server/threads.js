import { isMainThread, parentPort, Worker } from 'node:worker_threads';
import { ApiError } from './errors.js';

// Room for a few calls' garbage. Unlimited, each thread would take 48 MB for it.
const resourceLimits = { maxYoungGenerationSizeMb: 12 };
const IDLE_MS = 60_000;

/** One life of a thread. `onIdle` runs whenever its last call has been answered. */
const launch = (moduleUrl, workerData, onIdle) => {
  // A Map's outgrown tables would keep finished calls, and their results, until a full collection.
  const calls = [];
  let lastId = 0;
  let fault = new Error(`The thread of ${moduleUrl} has ended`);
  const worker = new Worker(moduleUrl, { workerData, resourceLimits });
  const life = { isOpen: true, isBusy: () => calls.length > 0 };

  worker.on('message', ({ id, news, result, refusal, error, code }) => {
    const index = calls.findIndex((call) => call.id === id);
    const { resolve, reject, onNews } = calls[index];
    if (news) return onNews(news);
    calls.splice(index, 1);
    if (calls.length === 0 && life.isOpen) {
      worker.unref();
      onIdle();
    }
    if (refusal) return reject(ApiError.unpack(refusal));
    return error ? reject(Object.assign(error, { code })) : resolve(result);
  });
  worker.on('error', (error) => {
    fault = error;
  });
  const ended = new Promise((resolve) => {
    worker.on('exit', () => {
      life.isOpen = false;
      for (const { reject } of calls.splice(0)) reject(fault);
      resolve();
    });
  });
  // Only a thread that is awaited keeps the process alive.
  worker.unref();

  life.call = (inputs, { transferList, onNews } = {}) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      worker.postMessage({ id: lastId, inputs }, transferList);
      worker.ref();
      calls.push({ id: lastId, resolve, reject, onNews });
    });

  // Asked to end, not terminated: native code that is cut short can crash the process.
  life.end = () => {
    life.isOpen = false;
    worker.ref();
    worker.postMessage({ isLast: true });
    return ended;
  };
  return life;
};

/**
 * Runs a module that uses `answerCalls` in a thread. A call's `inputs` are copied, but for the
 * buffers in its `transferList`, and its `onNews` hears what the work says before its result. A
 * call starts the thread if need be. It ends after an idle minute, to give back its memory, unless
 * told to `keepReady`. One that dies fails its calls.
 */
export const createThread = (moduleUrl, workerData) => {
  let life;
  let endings;
  let idleTimer;
  let isKept = false;
  let isClosed = false;

  const end = () => {
    clearTimeout(idleTimer);
    endings = Promise.all([endings, life?.end()]).then(() => {});
    return endings;
  };
  const endUnlessNeeded = () => {
    clearTimeout(idleTimer);
    if (!isKept) idleTimer = setTimeout(() => life.isBusy() || end(), IDLE_MS).unref();
  };
  const running = () => {
    if (isClosed) throw new Error(`The thread of ${moduleUrl} is closed`);
    if (!life?.isOpen) life = launch(moduleUrl, workerData, endUnlessNeeded);
    return life;
  };

  return {
    call: async (inputs, options) => running().call(inputs, options),
    keepReady: () => {
      isKept = true;
      running();
    },
    close: () => {
      isClosed = true;
      return end();
    },
    isRunning: () => Boolean(life?.isOpen),
    isBusy: () => Boolean(life?.isBusy()),
  };
};

/** Shares calls among `count` such threads. Each is used only while those before it are busy. */
export const createThreads = (count, moduleUrl, workerData) => {
  const threads = Array.from({ length: count }, () => createThread(moduleUrl, workerData));
  let turn = 0;
  return {
    keepReady: threads[0].keepReady,
    call: (inputs, options) => {
      const firstFree = threads.findIndex((thread) => !thread.isBusy());
      turn = firstFree < 0 ? (turn + 1) % count : firstFree;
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
