import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevice } from '../../tests/support/queue/device.js';
import { SPARE_FOLDERS } from './recordStore.js';

const COPY = `${Object.values(SPARE_FOLDERS)[0]}list`;

const deviceWithCopy = async (value = 'a list') => {
  const device = createDevice({ url: 'http://127.0.0.1' });
  const start = () => device.launch({ id: 'amina' }).store;
  await start().commit({ put: { [COPY]: value } });
  return { device, store: start() };
};

const failWrites = (device, message, times) => {
  let left = times;
  device.intercept = ({ name, run }) => {
    if (name !== 'setMany' || left === 0) return run();
    left -= 1;
    throw new Error(message);
  };
};

test('writes that fail for a passing reason drop nothing, and are not called full', async () => {
  const { device, store } = await deviceWithCopy();
  failWrites(device, 'database is locked (code 5 SQLITE_BUSY)', 3);
  await assert.rejects(store.commit({ put: { 'draft/1': {} } }), { code: 'storageFailed' });
  await store.commit({ put: { 'draft/1': {} } });
  assert.equal(await store.read(COPY), 'a list');
});

test('a full device makes room, however its system words it', async () => {
  for (const message of [
    'database or disk is full (code 13 SQLITE_FULL)',
    'The current transaction exceeded its quota limitations.',
    '',
  ]) {
    const { device, store } = await deviceWithCopy();
    failWrites(device, message, 1);
    await store.commit({ put: { 'draft/1': {} } });
    assert.deepEqual(await store.readMany([COPY, 'draft/1']), [undefined, {}]);
  }
});

test('a long value that was never read goes whole, when removed or replaced', async () => {
  for (const [change, keysLeft] of [
    [{ remove: [COPY] }, 0],
    [{ put: { [COPY]: 'short' } }, 1],
  ]) {
    const { device, store } = await deviceWithCopy('x'.repeat(1_200_000));
    assert.equal(device.disk.size, 4);
    await store.commit(change);
    assert.equal(device.disk.size, keysLeft);
  }
});

test('a queue item in format 1 gets its state as it is read, with nothing written', async () => {
  const { device, store } = await deviceWithCopy();
  const key = [...device.disk.keys()][0].replace(COPY, 'queue/1');
  failWrites(device, 'database or disk is full', Infinity);
  for (const [state, value] of Object.entries({
    waiting: { write: 'submissions.create' },
    sent: { write: 'submissions.create', sent: 2 },
    refused: { write: 'submissions.create', refusal: { status: 409 } },
    noAccess: { write: 'submissions.create', refusal: { status: 403 } },
    conflict: { write: 'rules.save', document: '/rules', refusal: { status: 409 } },
  })) {
    device.disk.set(key, Buffer.from(JSON.stringify({ format: 1, value })));
    assert.deepEqual(await store.read('queue/1'), { ...value, state });
  }
});
