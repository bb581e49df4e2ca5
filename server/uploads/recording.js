import { upsertRows } from '../db/rows.js';

/** Records uploads whose files are on disk. Sending one again renews its date. */
export default async (trx, uploads) => {
  await upsertRows(
    trx,
    'uploads',
    ['id'],
    [...new Map(uploads.map((upload) => [upload.id, upload])).values()],
  );
  return [];
};
