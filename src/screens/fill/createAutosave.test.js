import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createAutosave } from './createAutosave.js';

const onSlowDisk = () => {
  const writes = [];
  const states = [];
  const save = (draft) =>
    new Promise((finish, fail) => {
      writes.push({ draft, finish, fail });
    });
  const onStatus = ({ state }) => states.push(state);
  return { writes, states, ...createAutosave({ draft: { id: 'a' }, save, onStatus }) };
};

test('changes during a write share the next, and "saved" waits for the last', async () => {
  const { writes, states, update } = onSlowDisk();
  const results = ['A', 'Aw', 'Awa'].map((name) => update({ name }));
  writes[0].finish();
  await nextTurn();
  assert.deepEqual(
    writes.map(({ draft }) => draft.name),
    ['A', 'Awa'],
  );
  assert.deepEqual(states, ['saving']);

  writes[1].finish();
  assert.deepEqual(await Promise.all(results), [true, true, true]);
  assert.deepEqual(states, ['saving', 'saved']);
});

test('a failed write is reported, and the next one carries its change', async () => {
  const { writes, states, update } = onSlowDisk();
  const failed = update({ name: 'Awa' });
  writes[0].fail(new Error('full'));
  assert.equal(await failed, false);
  assert.equal(states.at(-1), 'failed');

  update({ age: 30 });
  assert.deepEqual(writes[1].draft, { id: 'a', name: 'Awa', age: 30 });
});
