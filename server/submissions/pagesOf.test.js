import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { openSqlite } from '../db/sqlite.js';
import { endOf } from '../db/digests.js';
import { digestsOf } from './pagesOf.js';

const LIMIT = 3;

/** Collects the digests of `length` rows. `make(numbers)` stands for the recipe. */
const digestAll = async (t, length, make, seen = []) => {
  const { writer: db, close } = openSqlite(':memory:');
  t.after(close);
  await sql`create table submissions as with recursive numbers(n) as (
    select 1 union all select n + 1 from numbers where n < 20
  ) select n as seq, n / 4 as "capturedMs" from numbers where n <= ${length}`.execute(db);
  const digest = async (page, onEnd) => {
    const rows = await page.execute();
    onEnd(endOf(rows));
    return make(rows.map(({ seq }) => seq));
  };
  for await (const numbers of digestsOf(db.selectFrom('submissions'), LIMIT, digest)) {
    seen.push(...numbers);
  }
  return seen;
};

const upTo = (length) => Array.from({ length }, (_, index) => index + 1);

test('digests come in order and cover each row once, however they overtake each other', async (t) => {
  const oddPagesLate = async (numbers) => {
    if (numbers[0] % 2) await nextTurn();
    return numbers;
  };
  for (let length = 0; length <= 20; length += 1) {
    assert.deepEqual(await digestAll(t, length, oddPagesLate), upTo(length));
  }
});

test('a digest that fails ends the run, with no later page given', async (t) => {
  for (const faulty of [1, 7, 19]) {
    const seen = [];
    const failing = (numbers) => (numbers[0] === faulty ? assert.fail('bad page') : numbers);
    await assert.rejects(digestAll(t, 20, failing, seen), /bad page/);
    assert.deepEqual(seen, upTo(faulty - 1));
  }
});
