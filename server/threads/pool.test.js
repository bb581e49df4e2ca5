import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createStorage } from '../../tests/support/server.js';
import { openStore } from '../db/store.js';
import { readSettings } from '../settings.js';
import { openThreads } from './pool.js';

test("a job's failure keeps its code, and spoils no later job", async (t) => {
  const storage = await createStorage();
  const settings = readSettings(storage.env);
  const store = await openStore(settings);
  const threads = openThreads(settings, store.db);
  t.after(() => threads.close().then(store.close).then(storage.remove));
  const rename = (from, to) =>
    store.write((trx) => sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(trx));
  const listKeys = () => threads.run('listSubmissionKeys', 'a', [{ id: 'b', role: 'admin' }], {});

  await rename('submissions', 'away');
  await assert.rejects(listKeys(), { code: /^(SQLITE_ERROR|42P01)$/, message: /submissions/ });
  await rename('away', 'submissions');
  assert.deepEqual(await listKeys(), []);
});
