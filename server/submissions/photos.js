import { insertNewRows } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { findUploaders, idOfUpload } from '../uploads/queries.js';

/** The refusal for photos that are not the author's own uploads, if there are any. */
export const unownedPhotosError = (photos, authorId, uploaders) => {
  const unowned = photos.filter(({ url }) => uploaders.get(url) !== authorId);
  if (unowned.length === 0) return undefined;
  const message = 'A photo has not been uploaded by you. Upload it again.';
  return new ApiError(422, 'unknown_upload', message, {
    fields: Object.fromEntries(unowned.map(({ path }) => [path, message])),
    urls: unowned.map(({ url }) => url),
  });
};

/** The ids of the uploads that a record shows, or has shown. */
export const findUploadIds = async (db, submissionId) => {
  const claims = db.selectFrom('submissionPhotos').where('submissionId', '=', submissionId);
  return (await claims.select('uploadId').execute()).map(({ uploadId }) => uploadId);
};

/** As `unownedPhotosError`, for new answers to a stored record. Photos that it has held may stay. */
export const addedPhotosError = async (db, submissionId, photos, userId) => {
  const held = await findUploadIds(db, submissionId);
  const added = photos.filter(({ url }) => !held.includes(idOfUpload(url)));
  return unownedPhotosError(added, userId, await findUploaders(db, added));
};

/** Ties uploads to the submissions that show them, which keeps them and lets reviewers see them. */
export const claimPhotos = (trx, records) => {
  const claims = records.flatMap(({ row, photos }) =>
    photos.map(({ url }) => ({ submissionId: row.id, uploadId: idOfUpload(url) })),
  );
  return insertNewRows(trx, 'submissionPhotos', ['uploadId', 'submissionId'], claims);
};
