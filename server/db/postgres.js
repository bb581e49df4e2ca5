import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const WRITERS_LOCK = 7_311_001;
const CONNECT_TIMEOUT_MS = 5000;

// Counts, sums and bigints arrive as strings unless told otherwise. Ours all fit in a number.
const { INT8, NUMERIC } = pg.types.builtins;
const types = {
  getTypeParser: (oid, format) =>
    oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
};

/** A connection for LISTEN. It is outside the pool, which would never get a broken one back. */
const openListener = async (options) => {
  const client = new pg.Client(options);
  client.on('error', () => {});
  await client.connect();
  client.unref();
  return Object.assign(client, { release: () => client.end() });
};

/** Opens a pool on a PostgreSQL database. */
export const openPostgres = (connectionString) => {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    pool,
    openListener: () => openListener(pool.options),
    reader: db,
    scanner: db,
    writer: db,
    writesInParallel: true,
    excludeOtherWriters: (trx) => sql`select pg_advisory_xact_lock(${WRITERS_LOCK})`.execute(trx),
    close: () => pool.end(),
  };
};
