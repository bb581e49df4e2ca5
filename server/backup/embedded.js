import { existsSync } from 'node:fs';

/** Refuses to go on without an embedded database, which opening it would otherwise create. */
export const requireEmbeddedDatabase = ({ sqliteFile }) => {
  if (existsSync(sqliteFile)) return;
  throw new Error(`There is no database at ${sqliteFile}. Set DATA_DIR as it is for the server.`);
};

export const refusePostgres = ({ databaseUrl }, tool) => {
  if (!databaseUrl) return;
  throw new Error(`DATABASE_URL is set. For PostgreSQL, use ${tool} and copy the photos folder.`);
};
