import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { addUser, storeFor, usersIn } from '../../tests/support/store.js';
import { isPostgres } from './dialect.js';
import { asOutage } from './outages.js';

const SOURCE = `
  import { isMainThread } from 'node:worker_threads';
  import { insertRows, now } from '${new URL('./rows.js', import.meta.url)}';
  import { announce } from '${new URL('./transactions.js', import.meta.url)}';
  export default async (trx, ids) => {
    for (const id of ids) {
      announce(trx, 'added', id);
      await insertRows(trx, 'users', [{ id, name: id, email: id, createdAt: now() }]);
    }
    return ids.map((id) => ({ id, call: ids.join(''), isMainThread }));
  };
`;
const ADDING = new URL(`data:text/javascript,${encodeURIComponent(SOURCE)}`);

const setUp = async (t) => {
  const store = await storeFor(t);
  const heard = [];
  store.events.on('added', (id) => heard.push(id));
  const add = await store.gather(ADDING);
  return { store, heard, add, addAll: (ids) => Promise.all([...ids].map(add)) };
};

test('gathered items go in one call, and each gets its own result', async (t) => {
  const { store, heard, addAll } = await setUp(t);
  const results = [...(await addAll('ab')), ...(await addAll('cdef')), ...(await addAll('g'))];
  assert.deepEqual(
    results.map(({ id, call }) => `${id} ${call}`),
    ['a ab', 'b ab', 'c cdef', 'd cdef', 'e cdef', 'f cdef', 'g g'],
  );
  assert.deepEqual([await usersIn(store), heard], [[...'abcdefg'], [...'abcdefg']]);
  assert.deepEqual(
    results.filter(({ isMainThread }) => isMainThread).map(({ id }) => id),
    [...(isPostgres(store.db) ? 'abcdefg' : 'ab')],
  );
});

test('a crowd that fails stores and announces nothing, and spoils no later one', async (t) => {
  const { store, heard, addAll } = await setUp(t);
  await assert.rejects(addAll('abca'), { code: /^(SQLITE_CONSTRAINT_\w+|23505)$/ });
  assert.deepEqual([await usersIn(store), heard], [[], []]);
  await addAll('abcd');
  assert.deepEqual(await usersIn(store), [...'abcd']);
});

test('gathered and other writes take turns, and none is lost', async (t) => {
  const { store, add, addAll } = await setUp(t);
  await addAll('abcd');
  const write = (id) => store.write((trx) => addUser(trx, id));
  const keepAdding = async (how, client) => {
    for (let turn = 0; turn < 30; turn += 1) await how(`${client} ${turn}`, turn);
  };
  const nowAndThen = (id, turn) => (turn % 5 === 0 ? write(id) : add(id));
  await Promise.all([add, add, add, nowAndThen].map(keepAdding));
  assert.equal((await usersIn(store)).length, 4 + 4 * 30);
});

test('a crowd is not acknowledged while the embedded database is away', async (t) => {
  const { store, addAll } = await setUp(t);
  if (isPostgres(store.db)) return t.skip('needs SQLite');
  const [home, elsewhere] = ['fieldframe.db', 'elsewhere'].map((name) => join(store.dataDir, name));
  // Before its thread has started, and after.
  for (const ids of ['abcd', 'efgh']) {
    await rename(home, elsewhere);
    await assert.rejects(addAll(ids), (error) => asOutage(error).status === 503);
    await rename(elsewhere, home);
    await addAll(ids);
  }
  return assert.deepEqual(await usersIn(store), [...'abcdefgh']);
});
