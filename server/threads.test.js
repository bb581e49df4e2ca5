import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createThread } from './threads.js';

const DOUBLER = `
  import { answerCalls } from '${new URL('./threads.js', import.meta.url)}';
  answerCalls((value) => (value === 'crash' ? process.exit() : value * 2));
`;

test('a thread that dies fails its calls, and the next call starts another', async (t) => {
  const thread = createThread(new URL(`data:text/javascript,${encodeURIComponent(DOUBLER)}`));
  t.after(thread.close);
  assert.deepEqual(await Promise.all([thread.call([1]), thread.call([2])]), [2, 4]);
  const calls = [thread.call(['crash']), thread.call([3])];
  await Promise.all(calls.map((call) => assert.rejects(call, /has ended/)));
  assert.equal(await thread.call([4]), 8);
});
