import { addIndex, belongsTo, primary, refersTo, required } from '../columns.js';
import { counterType, isPostgres } from '../dialect.js';

export const up = async (db) => {
  await db.schema
    .createTable('uploads')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('contentType', 'text', required)
    .addColumn('uploadedAt', 'text', required)
    .execute();

  // `capturedAt` is kept as the device wrote it, with its offset; `capturedMs` sorts and filters.
  await db.schema
    .createTable('submissions')
    .addColumn('seq', counterType(db), primary)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('projectId', 'text', required)
    .addColumn('formId', 'text', required)
    .addColumn('formVersion', 'integer', required)
    .addColumn('taskId', 'text')
    .addColumn('submittedBy', 'text', refersTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('rejectReason', 'text')
    .addColumn('reviewedBy', 'text', (column) => column.references('users.id'))
    .addColumn('reviewedAt', 'text')
    .addColumn('capturedAt', 'text', required)
    .addColumn('capturedMs', 'bigint', required)
    .addColumn('syncedAt', 'text', required)
    .addColumn('clockFlagged', 'boolean', required)
    .addColumn('mocked', 'boolean', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('photoUrls', 'text', required)
    .addColumn('answers', 'text', required)
    .addForeignKeyConstraint('submissions_version', ['formId', 'formVersion'], 'formVersions', [
      'formId',
      'version',
    ])
    .execute();
  // Every filter has an index in list order, and the map reads nothing but an index.
  const order = ['capturedMs', 'seq'];
  await addIndex(db, 'submissions', ['submittedBy', ...order, 'status']);
  // SQLite merges several projects' indexes to list them together, and PostgreSQL cannot.
  if (isPostgres(db)) await addIndex(db, 'submissions', order);
  for (const owner of ['projectId', 'formId']) {
    await addIndex(db, 'submissions', [owner, ...order]);
    await addIndex(db, 'submissions', [owner, 'status', ...order, 'lat', 'lng']);
  }

  await db.schema
    .createTable('submissionPhotos')
    .addColumn('uploadId', 'text', refersTo('uploads'))
    .addColumn('submissionId', 'text', belongsTo('submissions'))
    .addPrimaryKeyConstraint('submissionPhotos_key', ['uploadId', 'submissionId'])
    .execute();

  await db.schema
    .createTable('earlierAnswers')
    .addColumn('submissionId', 'text', belongsTo('submissions'))
    .addColumn('position', 'integer', required)
    .addColumn('rejectReason', 'text', required)
    .addColumn('reviewedBy', 'text', refersTo('users'))
    .addColumn('reviewedAt', 'text', required)
    .addColumn('replacedAt', 'text', required)
    .addColumn('answers', 'text', required)
    .addPrimaryKeyConstraint('earlierAnswers_key', ['submissionId', 'position'])
    .execute();
};
