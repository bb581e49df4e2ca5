import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** One property of a column that holds a JSON object, as text. Its name must have no quotes. */
export const textInJson = (db, column, name) =>
  isPostgres(db)
    ? sql`(${sql.ref(column)}::json ->> ${name}::text)`
    : sql`(${sql.ref(column)} ->> ${`$."${name}"`})`;

/** The column type of a primary key that numbers rows as they are inserted. */
export const counterType = (db) => (isPostgres(db) ? 'bigserial' : 'integer');
