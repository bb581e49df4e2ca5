import { PostgresAdapter } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The column type of a primary key that numbers rows as they are inserted. */
export const counterType = (db) => (isPostgres(db) ? 'bigserial' : 'integer');
