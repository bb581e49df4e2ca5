import { parentPort, Worker } from 'node:worker_threads';

/**
 * Runs a module that uses `answerCalls` in a thread, from `start()` or the first `call` until
 * `close()`. A call's `inputs` are copied, but for the buffers in its `transferList`, and its
 * `onNews` hears what the work says before its result. A thread that dies fails its calls, and the
 * next call starts another. `options` are those of Node's Worker.
 */
export const createThread = (moduleUrl, options) => {
  // A Map's outgrown tables would keep finished calls, and their results, until a full collection.
  const calls = [];
  let lastId = 0;
  let isClosing = false;
  let worker;

  const settle = ({ id, news, result, error, code }) => {
    const index = calls.findIndex((call) => call.id === id);
    const { resolve, reject, onNews } = calls[index];
    if (news) return onNews(news);
    calls.splice(index, 1);
    if (calls.length === 0 && !isClosing) worker.unref();
    return error ? reject(Object.assign(error, { code })) : resolve(result);
  };

  const start = () => {
    let fault = new Error(`The thread of ${moduleUrl} has ended`);
    worker = new Worker(moduleUrl, options)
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

/**
 * The thread's side, which calls `work(...inputs, sendNews)`. A copied error would lose its `code`,
 * so that travels beside it.
 */
export const answerCalls = (work) =>
  parentPort.on('message', async ({ id, inputs, isLast }) => {
    const sendNews = (news) => parentPort.postMessage({ id, news });
    try {
      if (isLast) parentPort.close();
      else parentPort.postMessage({ id, result: await work(...inputs, sendNews) });
    } catch ({ message, stack, code }) {
      parentPort.postMessage({ id, error: Object.assign(new Error(message), { stack }), code });
    }
  });
