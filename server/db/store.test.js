import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ON_POSTGRES } from '../../tests/support/operator.js';
import { administer, createStorage } from '../../tests/support/server.js';
import { addUser, storeFor, usersIn } from '../../tests/support/store.js';
import { readSettings } from '../settings.js';
import { isPostgres } from './dialect.js';
import { asOutage } from './outages.js';
import { insertRows, now } from './rows.js';
import { openStore } from './store.js';
import { announce, writeInBatches } from './transactions.js';

test('writes share a commit, and one that fails undoes only itself', async (t) => {
  const store = await storeFor(t);
  const [heard, transactions] = [[], new Set()];
  store.events.on('added', (id) => heard.push(id));
  const add = (...ids) =>
    store.write(async (trx) => {
      transactions.add(trx);
      for (const id of ids) {
        announce(trx, 'added', id);
        await addUser(trx, id);
      }
    });
  const outcomes = await Promise.allSettled([add('a'), add('b', 'a'), add('c')]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual([await usersIn(store), heard, transactions.size], [['a', 'c'], ['a', 'c'], 1]);
});

test('readers and listeners see a write only once it is committed', async (t) => {
  const store = await storeFor(t);
  let isHeard = false;
  store.events.on('added', () => {
    isHeard = true;
  });
  await store.write(async (trx) => {
    await addUser(trx, 'a');
    announce(trx, 'added');
    assert.deepEqual([await usersIn(store), isHeard], [[], false]);
  });
  assert.deepEqual([await usersIn(store), isHeard], [['a'], true]);
});

test('items that wait together are written as one batch, which fails as one', async (t) => {
  const store = await storeFor(t);
  const add = writeInBatches(store.write, async (trx, ids) => {
    for (const id of ids) await addUser(trx, id);
    return ids.map((id) => `${id} of ${ids.join('')}`);
  });
  const addAll = (ids) => Promise.all([...ids].map(add));
  assert.deepEqual(await addAll('ab'), ['a of ab', 'b of ab']);
  await assert.rejects(addAll('ca'), { code: /^(SQLITE_CONSTRAINT_\w+|23505)$/ });
  assert.deepEqual(await addAll('d'), ['d of d']);
  assert.deepEqual(await usersIn(store), [...'abd']);
});

test('batched and other writes take turns, and none is lost', async (t) => {
  const store = await storeFor(t);
  const add = writeInBatches(store.write, async (trx, ids) => {
    for (const id of [...ids]) await addUser(trx, id);
    return ids;
  });
  const keepAdding = async (how, client) => {
    for (let turn = 0; turn < 30; turn += 1) await how(`${client} ${turn}`);
  };
  await Promise.all(
    [add, add, add, (id) => store.write((trx) => addUser(trx, id))].map(keepAdding),
  );
  assert.equal((await usersIn(store)).length, 4 * 30);
});

/** Makes a write fail as an outage would: a lost connection, or a database that cannot grow. */
const sufferOutage = async (trx) => {
  if (isPostgres(trx)) {
    const { rows } = await sql`select pg_backend_pid() as pid`.execute(trx);
    await administer(`select pg_terminate_backend(${rows[0].pid}, 5000)`);
  } else await sql`pragma max_page_count = 1`.execute(trx);
  await addUser(trx, 'large', 'x'.repeat(1_000_000));
};

test('an outage is a 503 or 507, acknowledges only what is stored, and passes', async (t) => {
  const store = await storeFor(t);
  const [neighbour, struck] = await Promise.allSettled([
    store.write((trx) => addUser(trx, 'neighbour')),
    store.write(sufferOutage),
  ]);
  assert.equal(asOutage(struck.reason).status, isPostgres(store.db) ? 503 : 507);
  assert.deepEqual(await usersIn(store), neighbour.status === 'fulfilled' ? ['neighbour'] : []);
  await store.write((trx) => addUser(trx, 'after'));
  assert.ok((await usersIn(store)).includes('after'));
});

test(
  'a process that stops in mid-write holds up the others only for a while',
  ON_POSTGRES,
  async (t) => {
    const { env, remove } = await createStorage();
    const [paused, other] = [
      await openStore(readSettings(env)),
      await openStore(readSettings(env)),
    ];
    t.after(() => Promise.all([paused.close(), other.close()]).then(remove));
    const interrupted = paused.write(async (trx) => {
      await addUser(trx, 'interrupted');
      await other.write((next) => addUser(next, 'meanwhile'));
    });
    await assert.rejects(interrupted, (error) => asOutage(error).status === 503);
    await paused.write((trx) => addUser(trx, 'resumed'));
    assert.deepEqual(await usersIn(other), ['meanwhile', 'resumed']);
  },
);

test('a database that a later version has migrated is refused', async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const settings = readSettings(storage.env);
  const store = await openStore(settings);
  const later = { name: '999-later', timestamp: now() };
  await store.write((trx) => insertRows(trx, 'kysely_migration', [later])).finally(store.close);
  await assert.rejects(openStore(settings), /a later version of Fieldframe/);
});
