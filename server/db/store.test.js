import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { administer, createStorage } from '../../tests/support/server.js';
import { idsOf } from '../../tests/support/serverTest.js';
import { addUser, storeFor, usersIn } from '../../tests/support/store.js';
import { readSettings } from '../settings.js';
import { compiledOnce } from './compiled.js';
import { isPostgres } from './dialect.js';
import { recipeOf } from './digests.js';
import { asOutage } from './outages.js';
import { insertRows, now } from './rows.js';
import { openStore } from './store.js';
import { announce } from './transactions.js';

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

test('a query that is compiled once takes new values, and lists of any length', async (t) => {
  const store = await storeFor(t);
  for (const id of 'abc') await store.write((trx) => addUser(trx, id));
  let builds = 0;
  const find = compiledOnce((db, ids, except) => {
    builds += 1;
    const users = db.selectFrom('users').select('id').where('name', '!=', 'nobody');
    return users.where('id', '!=', except).where('id', 'in', ids).orderBy('id');
  });
  const found = async (ids, except) => idsOf(await find(store.db, [...ids], except)).join('');
  assert.deepEqual(
    [await found('ab', 'a'), await found('ac', 'b'), await found('abc', 'c'), builds],
    ['b', 'ac', 'ab', 2],
  );
});

test('a digest tells where its rows end, and fails if its query or recipe does', async (t) => {
  const store = await storeFor(t);
  for (const id of 'ab') await store.write((trx) => addUser(trx, id));
  const joiner = 'export default (rows, { glue }) => rows.map(({ id }) => id).join(glue)';
  const recipeWith = (given) => recipeOf(`data:text/javascript,${joiner}`, given);
  const users = store.db.selectFrom('users').select('id').orderBy('id');
  const ends = [];
  const digest = (query, given) => store.digest(query, recipeWith(given), (end) => ends.push(end));
  const glued = await Promise.all(['+', '-', '/'].map((glue) => digest(users, { glue })));
  assert.deepEqual(glued, ['a+b', 'a-b', 'a/b']);
  assert.deepEqual(ends, Array(3).fill({ count: 2, last: { id: 'b' } }));
  await assert.rejects(digest(users, null), /glue/);
  await assert.rejects(digest(users.select('nothing'), {}), /nothing/);
});

test('a long scan holds up no read or write, and a failed one spoils no other', async (t) => {
  const store = await storeFor(t);
  let isScanned = false;
  const scanning = sql`with recursive numbers(n) as (
    select 1 union all select n + 1 from numbers where n < 3000000
  ) select count(*) as count from numbers`
    .execute(store.scanner)
    .finally(() => {
      isScanned = true;
    });
  await store.write((trx) => addUser(trx, 'a'));
  assert.deepEqual([await usersIn(store), isScanned], [['a'], false]);
  assert.deepEqual((await scanning).rows, [{ count: 3_000_000 }]);
  await assert.rejects(sql`select 1 from nowhere`.execute(store.scanner), {
    code: /^(SQLITE_ERROR|42P01)$/,
  });
  assert.deepEqual(await usersIn({ db: store.scanner }), ['a']);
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

test('a database that a later version has migrated is refused', async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const settings = readSettings(storage.env);
  const store = await openStore(settings);
  const later = { name: '999-later', timestamp: now() };
  await store.write((trx) => insertRows(trx, 'kysely_migration', [later])).finally(store.close);
  await assert.rejects(openStore(settings), /a later version of Fieldframe/);
});
