import { DummyDriver, Kysely, SqliteDialect } from 'kysely';
import { createThread } from '../threads.js';
import { bindable, rowMakerFor } from './sqliteValues.js';

/** A reader whose queries run in another thread, since SQLite holds up the one that it runs in. */
export const openScanner = (file) => {
  const thread = createThread(new URL('./sqliteScannerThread.js', import.meta.url), file);
  thread.start();
  const executeQuery = async ({ sql, parameters }) => {
    const { columns, rows } = await thread.call([sql, bindable(parameters)]);
    return { rows: rows.map(rowMakerFor(columns)) };
  };
  const dialect = new SqliteDialect({});
  dialect.createDriver = () =>
    Object.assign(new DummyDriver(), { acquireConnection: async () => ({ executeQuery }) });
  return { db: new Kysely({ dialect }), close: thread.close };
};
