import { DummyDriver, Kysely, SqliteDialect } from 'kysely';
import { createThread } from '../threads.js';
import { bindable, rowMakerFor } from './sqliteValues.js';

// One reads an export's next page while the other makes its lines. A third would mostly wait.
const THREADS = 2;
// Room for a few pages' garbage. Unlimited, each thread would take 48 MB for it.
const resourceLimits = { maxYoungGenerationSizeMb: 12 };

/**
 * A reader whose queries and digests run in other threads, since SQLite holds up the one that it
 * runs in. The second thread starts when it is first needed.
 */
export const openScanner = (file) => {
  const threads = Array.from({ length: THREADS }, () =>
    createThread(new URL('./sqliteScannerThread.js', import.meta.url), {
      workerData: file,
      resourceLimits,
    }),
  );
  let turn = 0;
  threads[turn].start();

  const ask = ({ sql, parameters }, recipe, onNews) => {
    if (threads[turn].isBusy()) turn = (turn + 1) % THREADS;
    return threads[turn].call([sql, bindable(parameters), recipe], { onNews });
  };

  const executeQuery = async (query) => {
    const { columns, rows } = await ask(query);
    return { rows: rows.map(rowMakerFor(columns)) };
  };
  const dialect = new SqliteDialect({});
  dialect.createDriver = () =>
    Object.assign(new DummyDriver(), { acquireConnection: async () => ({ executeQuery }) });
  return {
    db: new Kysely({ dialect }),
    digest: (query, recipe, onEnd) => ask(query.compile(), recipe, onEnd),
    close: () => Promise.all(threads.map((thread) => thread.close())),
  };
};
