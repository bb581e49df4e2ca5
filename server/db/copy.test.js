import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inboxOf } from '../../tests/support/notifications.js';
import {
  contentsOf,
  fieldframe,
  ON_POSTGRES,
  seedWork,
  seenOn,
} from '../../tests/support/operator.js';
import { review, valuesOf } from '../../tests/support/planSeed.js';
import { createStorage } from '../../tests/support/server.js';
import { recordFor, submit } from '../../tests/support/serverSeed.js';
import { serverForTest } from '../../tests/support/serverTest.js';

test('the embedded database is copied whole, and work goes on there', ON_POSTGRES, async (t) => {
  const { env: postgres, remove } = await createStorage();
  const embedded = { ...postgres, DATABASE_URL: '' };
  const server = await serverForTest(t, embedded);
  t.after(remove);
  const work = await seedWork(server);
  const { field, officer, form, indicator } = work;
  for (const size of [100, 100, 50]) {
    const items = Array.from({ length: size }, () => recordFor(form));
    await field.post('/submissions/batch', { items });
  }
  const seen = await seenOn(server, work);
  const copy = () => fieldframe(['copy-to-postgres'], postgres);

  assert.match((await copy()).stderr, /Stop the server first/);
  await server.kill();
  const { stdout, stderr } = await copy();
  assert.match(stdout, /submissions: 252\n/, stderr);
  assert.deepEqual(await contentsOf(postgres), await contentsOf(embedded));
  assert.match((await copy()).stderr, /is not empty/);

  await server.restart({ ...postgres, PORT: '0' });
  assert.deepEqual(await seenOn(server, work), seen);
  const record = await submit(field, form, { village: 'After', households: 8 });
  await review(officer, record, 'approve');
  assert.deepEqual(Object.values(await valuesOf(officer, indicator)), [20.5]);
  assert.equal((await inboxOf(officer))[0].entityId, record.id);
});
