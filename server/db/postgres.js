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

/**
 * Takes the lock that writers share, until the commit. A process that is paused or cut off while it
 * holds the lock loses its connection after 10 s, so that the others can go on. Nobody waits for the
 * lock longer than 20 s.
 */
const lockOutOtherWriters = (trx) =>
  sql`select set_config('idle_in_transaction_session_timeout', '10s', true),
    set_config('tcp_user_timeout', '10s', true),
    set_config('lock_timeout', '20s', true),
    pg_advisory_xact_lock(${WRITERS_LOCK})`.execute(trx);

/** A connection for LISTEN. It is outside the pool, which would never get a broken one back. */
const openListener = async (options) => {
  const client = new pg.Client(options);
  client.on('error', () => {});
  await client.connect();
  client.unref();
  return Object.assign(client, { release: () => client.end() });
};

/** Opens a pool on a PostgreSQL database. */
export const open = ({ databaseUrl }) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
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
    writer: db,
    beginWriting: lockOutOtherWriters,
    close: () => pool.end(),
  };
};

export const openReader = (settings) => open(settings).reader;
