import { rolesThatCan, visibleProjects } from '../access/roles.js';
import { inChunks } from '../db/rows.js';

export const urlOfUpload = (id) => `/uploads/${id}`;

export const idOfUpload = (url) => /^\/uploads\/([0-9a-f]{64})$/.exec(url)?.[1];

/** Records uploads whose files are on disk. Sending one again renews its date. */
export const recordUploads = async (trx, uploads) => {
  const distinct = [...new Map(uploads.map((upload) => [upload.id, upload])).values()];
  for (const chunk of inChunks(distinct)) {
    await trx
      .insertInto('uploads')
      .values(chunk)
      .onConflict((clash) => clash.column('id').doUpdateSet({ uploadedAt: chunk[0].uploadedAt }))
      .execute();
  }
  return uploads;
};

/** Who uploaded each of these urls, as a map. Unknown ones are left out. */
export const findUploaders = async (db, urls) => {
  const uploaders = new Map();
  for (const ids of inChunks(urls.flatMap((url) => idOfUpload(url) ?? []))) {
    const rows = await db
      .selectFrom('uploads')
      .select(['id', 'userId'])
      .where('id', 'in', ids)
      .execute();
    for (const { id, userId } of rows) uploaders.set(urlOfUpload(id), userId);
  }
  return uploaders;
};

/** A photo is for whoever may see a submission that holds it, and until one does, its uploader. */
export const maySeeUpload = async (db, userId, upload) => {
  const uses = db
    .selectFrom('submissionPhotos')
    .innerJoin('submissions', 'submissions.id', 'submissionPhotos.submissionId')
    .select('submissions.projectId')
    .where('uploadId', '=', upload.id);
  const isOwn = upload.userId === userId;
  const project = await visibleProjects(db, userId)
    .select('projects.id')
    .where('projects.id', 'in', uses)
    .$if(!isOwn, (query) => query.where('role', 'in', rolesThatCan('viewAllSubmissions')))
    .limit(1)
    .executeTakeFirst();
  return Boolean(project) || (isOwn && !(await uses.limit(1).executeTakeFirst()));
};
