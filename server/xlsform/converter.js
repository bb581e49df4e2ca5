import { Worker } from 'node:worker_threads';

// The process of one conversion. A heap limit leaves out buffers and large strings, so the job runs
// in a thread while this one watches the memory of the whole process.

const WATCH_MS = 10;
const MB = 2 ** 20;
// A lower limit on the heap makes V8 collect garbage before the process nears its cap.
const HEAP_SHARE = 0.75;

const end = () => process.kill(process.pid, 'SIGKILL');

process.once('disconnect', end);
process.once('message', ({ job, input, memoryMb }) => {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { job, input },
    resourceLimits: { maxOldGenerationSizeMb: memoryMb * HEAP_SHARE },
  });
  const reply = (outcome) => process.send(outcome);
  worker.on('message', reply);
  worker.on('error', (error) =>
    error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? end() : reply({ error }),
  );
  setInterval(() => process.memoryUsage.rss() > memoryMb * MB && end(), WATCH_MS);
});
