import { parentPort, Worker } from 'node:worker_threads';

/**
 * Runs a module that uses `answerCalls` in a thread, from `start()` or the first `call` until
 * `close()`. A call's `inputs` are copied, but for the buffers in its `transferList`. A thread that
 * dies fails its calls, and the next call starts another.
 */
export const createThread = (moduleUrl, workerData) => {
  const calls = new Map();
  let lastId = 0;
  let isClosing = false;
  let worker;

  const settle = ({ id, result, error, code }) => {
    const { resolve, reject } = calls.get(id);
    calls.delete(id);
    if (calls.size === 0 && !isClosing) worker.unref();
    if (error) reject(Object.assign(error, { code }));
    else resolve(result);
  };

  const start = () => {
    let fault = new Error(`The thread of ${moduleUrl} has ended`);
    worker = new Worker(moduleUrl, { workerData })
      .on('message', settle)
      .on('error', (error) => {
        fault = error;
      })
      .on('exit', () => {
        worker = undefined;
        for (const { reject } of calls.values()) reject(fault);
        calls.clear();
      });
    // Only a thread that is awaited keeps the process alive.
    worker.unref();
  };

  const call = (inputs, transferList) =>
    new Promise((resolve, reject) => {
      if (!worker) start();
      lastId += 1;
      worker.postMessage({ id: lastId, inputs }, transferList);
      worker.ref();
      calls.set(lastId, { resolve, reject });
    });

  // Asked to end, not terminated: native code that is cut short can crash the process.
  const close = async () => {
    if (!worker) return;
    isClosing = true;
    worker.ref();
    worker.postMessage({ isLast: true });
    await new Promise((resolve) => {
      worker.once('exit', resolve);
    });
  };

  return { start, call, close };
};

/** The thread's side. A copied error would lose its `code`, so that travels beside it. */
export const answerCalls = (work) =>
  parentPort.on('message', async ({ id, inputs, isLast }) => {
    try {
      if (isLast) parentPort.close();
      else parentPort.postMessage({ id, result: await work(...inputs) });
    } catch ({ message, stack, code }) {
      parentPort.postMessage({ id, error: Object.assign(new Error(message), { stack }), code });
    }
  });
