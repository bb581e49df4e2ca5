import { rolesThatCan, visibleProjects } from '../access/roles.js';
import { findRows } from '../db/rows.js';

export const urlOfUpload = (id) => `/uploads/${id}`;

export const idOfUpload = (url) => /^\/uploads\/([0-9a-f]{64})$/.exec(url)?.[1];

/** Who uploaded each of these photos, as a map by url. Unknown ones are left out. */
export const findUploaders = async (db, photos) => {
  const ids = photos.flatMap(({ url }) => idOfUpload(url) ?? []);
  const uploads = await findRows(db, 'uploads', ids, ['userId']);
  return new Map([...uploads.values()].map(({ id, userId }) => [urlOfUpload(id), userId]));
};

/** Whether the user may submit records in some organisation, and so has a use for photos. */
export const mayUpload = (db, userId) =>
  db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ userId, status: 'active' }))
    .where('role', 'in', rolesThatCan('submit'))
    .executeTakeFirst();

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
    .$if(!isOwn, (query) =>
      query.where((eb) =>
        eb.or([
          eb('role', 'in', rolesThatCan('viewAllSubmissions')),
          eb('projects.id', 'in', uses.where('submittedBy', '=', userId)),
        ]),
      ),
    )
    .limit(1)
    .executeTakeFirst();
  return Boolean(project) || (isOwn && !(await uses.limit(1).executeTakeFirst()));
};
