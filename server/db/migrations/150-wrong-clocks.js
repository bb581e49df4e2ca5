import { sql } from 'kysely';

// Tells at once whether a project has any record with a wrong clock. It holds only those.
export const up = (db) =>
  sql`create index submissions_wrong_clock on submissions ("projectId") where "clockFlagged"`.execute(
    db,
  );
