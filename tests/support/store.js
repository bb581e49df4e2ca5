import { insertRows, now, updateRow } from '../../server/db/rows.js';
import { openStore } from '../../server/db/store.js';
import { readSettings } from '../../server/settings.js';
import { createStorage } from './server.js';
import { idsOf } from './serverTest.js';

/** The database layer alone, on empty storage that lasts as long as one test. */
export const storeFor = async (t) => {
  const storage = await createStorage();
  const store = await openStore(readSettings(storage.env));
  t.after(() => store.close().then(storage.remove));
  return { ...store, dataDir: storage.env.DATA_DIR };
};

/** Changes a row behind a running server's back, such as to make it as old as a test needs. */
export const changeStoredRow = async (server, table, id, changes) => {
  const store = await openStore(readSettings(server.env));
  await store.write((trx) => updateRow(trx, table, id, changes)).finally(store.close);
};

export const addUser = (trx, id, name = id) =>
  insertRows(trx, 'users', [{ id, name, email: id, createdAt: now() }]);

export const usersIn = async ({ db }) =>
  idsOf(await db.selectFrom('users').select('id').orderBy('id').execute());
