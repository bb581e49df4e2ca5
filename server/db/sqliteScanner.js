import { statSync } from 'node:fs';
import { DummyDriver, Kysely, SqliteDialect } from 'kysely';
import { createThreads } from '../threads.js';
import { bindable, rowMakerFor } from './sqliteValues.js';

// One reads an export's next page while the other makes its lines. A third would mostly wait.
const THREADS = 2;
// A scan of less is so quick that it can wait for its thread to start.
const LARGE_BYTES = 10_000_000;

/**
 * A reader whose queries and digests run in other threads, since SQLite holds up the one that it
 * runs in.
 */
export const openScanner = (file) => {
  const threads = createThreads(
    THREADS,
    new URL('./sqliteScannerThread.js', import.meta.url),
    file,
  );
  if (statSync(file).size > LARGE_BYTES) threads.keepReady();

  const ask = ({ sql, parameters }, recipe, onNews) =>
    threads.call([sql, bindable(parameters), recipe], { onNews });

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
    close: threads.close,
  };
};
