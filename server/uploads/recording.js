import { compiledForLists } from '../db/rows.js';

const upsertUploads = compiledForLists((trx, uploads) =>
  trx
    .insertInto('uploads')
    .values(uploads)
    .onConflict((clash) => clash.column('id').doUpdateSet({ uploadedAt: uploads[0].uploadedAt })),
);

/** Records uploads whose files are on disk. Sending one again renews its date. */
export default async (trx, uploads) => {
  await upsertUploads(trx, [...new Map(uploads.map((upload) => [upload.id, upload])).values()]);
  return [];
};
