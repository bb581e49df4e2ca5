import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { folderForTest } from '../tests/support/operator.js';
import { createThread } from './threads.js';

const SOURCE = `
  import { answerCalls, importOrEndThread } from '${new URL('./threads.js', import.meta.url)}';
  answerCalls(async (value, moduleUrl) => {
    if (typeof moduleUrl === 'string') await importOrEndThread(moduleUrl);
    return value === 'crash' ? process.exit() : value * 2;
  });
`;
const DOUBLER = new URL(`data:text/javascript,${encodeURIComponent(SOURCE)}`);

test('a thread that dies fails its calls, and the next call starts another', async (t) => {
  const thread = createThread(DOUBLER);
  t.after(thread.close);
  assert.deepEqual(await Promise.all([thread.call([1]), thread.call([2])]), [2, 4]);
  const calls = [thread.call(['crash']), thread.call([3])];
  await Promise.all(calls.map((call) => assert.rejects(call, /has ended/)));
  assert.equal(await thread.call([4]), 8);
});

test('a module that could not be loaded once is loaded the next time', async (t) => {
  const thread = createThread(DOUBLER);
  t.after(thread.close);
  const file = join(await folderForTest(t), 'work.mjs');
  await writeFile(file, 'throw new Error("not now")');
  await assert.rejects(thread.call([1, pathToFileURL(file).href]), /not now/);
  await writeFile(file, '');
  assert.equal(await thread.call([1, pathToFileURL(file).href]), 2);
});

test('a thread ends after an idle minute, unless it is kept ready', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const threads = [createThread(DOUBLER), createThread(DOUBLER)];
  t.after(() => Promise.all(threads.map((thread) => thread.close())));
  threads[1].keepReady();
  const callAll = () => Promise.all(threads.map((thread) => thread.call([1])));
  const runningAfter = (ms) => {
    t.mock.timers.tick(ms);
    return threads.map((thread) => thread.isRunning());
  };
  await callAll();
  const underWay = callAll();
  assert.deepEqual(runningAfter(60_000), [true, true]);
  await underWay;
  assert.deepEqual(runningAfter(59_999), [true, true]);
  assert.deepEqual(runningAfter(1), [false, true]);
  assert.deepEqual(await callAll(), [2, 2]);
});

test('a closed thread never starts again, which would keep the process from ending', async () => {
  const [used, unused] = [createThread(DOUBLER), createThread(DOUBLER)];
  await used.call([1]);
  for (const thread of [used, unused]) {
    await thread.close();
    await assert.rejects(thread.call([1]), /is closed/);
  }
});
