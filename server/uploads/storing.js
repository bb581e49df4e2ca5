import { now, upsertRows } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { imageTypeOf } from './imageType.js';
import { urlOfUpload } from './queries.js';

/** Stores a photo as this user's, and gives its url. The same bytes always give them the same url. */
export const storeUpload = async ({ store, threads }, userId, bytes) => {
  const contentType = imageTypeOf(bytes);
  if (!contentType) {
    throw breaksRule('not_an_image', 'The file is not a whole JPEG, PNG or WebP image', 'file');
  }
  const id = await threads.savePhoto(userId, bytes);
  // Sending a photo again renews its date.
  const upload = { id, userId, contentType, uploadedAt: now() };
  await store.write((trx) => upsertRows(trx, 'uploads', ['id'], [upload]));
  return urlOfUpload(id);
};
