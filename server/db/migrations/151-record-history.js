import { sql } from 'kysely';
import { addIndex, primary, refersTo, required } from '../columns.js';
import { counterType } from '../dialect.js';

const removedTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('id', 'text', primary)
    .addColumn('seq', 'bigint', required)
    .addColumn('projectId', 'text', required)
    .addColumn('formId', 'text', required)
    .addColumn('submittedBy', 'text', refersTo('users'));

export const up = async (db) => {
  // It has no foreign key to its record, so that it outlasts a deletion.
  await db.schema
    .createTable('submissionEvents')
    .addColumn('seq', counterType(db), primary)
    .addColumn('submissionId', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('answersBefore', 'text')
    .addColumn('undoes', 'bigint')
    .execute();
  await addIndex(db, 'submissionEvents', ['submissionId', 'seq']);

  await sql`insert into "submissionEvents"
      ("submissionId", action, "userId", "createdAt", reason, "answersBefore")
    select id, action, "userId", "createdAt", reason, answers from (
      select "submissionId" as id, 2 * position as step, 'rejected' as action,
        "reviewedBy" as "userId", "reviewedAt" as "createdAt", "rejectReason" as reason,
        null as answers
      from "earlierAnswers"
      union all
      select id, 2 * position + 1, 'corrected', "submittedBy", "replacedAt", null, earlier.answers
      from "earlierAnswers" earlier join submissions on id = "submissionId"
      union all
      select id, 2 * revision, status, "reviewedBy", "reviewedAt", "rejectReason", null
      from submissions where "reviewedBy" is not null
    ) known order by id, step`.execute(db);
  await db.schema.dropTable('earlierAnswers').execute();

  // A deleted record's whole row waits here as JSON, so no query on `submissions` can find it.
  await removedTable(db, 'deletedSubmissions')
    .addColumn('deletedBy', 'text', refersTo('users'))
    .addColumn('deletedAt', 'text', required)
    .addColumn('uploadIds', 'text', required)
    .addColumn('content', 'text', required)
    .execute();
  await addIndex(db, 'deletedSubmissions', ['deletedAt', 'id']);

  // `uploadIds` is null once the record's photo files and freed pages are gone too.
  await removedTable(db, 'erasedSubmissions').addColumn('uploadIds', 'text').execute();
  for (const table of ['deletedSubmissions', 'erasedSubmissions'])
    await addIndex(db, table, ['seq']);
  await addIndex(db, 'submissionPhotos', ['submissionId']);

  await db.schema
    .createTable('activity')
    .addColumn('seq', counterType(db), primary)
    .addColumn('projectId', 'text', required)
    .addColumn('formId', 'text')
    .addColumn('submissionId', 'text')
    .addColumn('action', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('details', 'text', required)
    .execute();
  await addIndex(db, 'activity', ['submissionId']);
};
