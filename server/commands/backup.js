import { chmod, mkdir, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { refusePostgres, requireEmbeddedDatabase } from '../backup/embedded.js';
import { copyPhoto, refuseLostPhotos, unlessMissing } from '../backup/photos.js';
import {
  copyUploads,
  countSubmissions,
  newSnapshotIn,
  photosBeside,
  withDatabase,
  writeDatabase,
} from '../backup/snapshots.js';
import { photoPath } from '../uploads/photoFolder.js';

export const summary = 'Add a backup to a folder; safe while serving';
export const parameters = ['FOLDER'];

const sizeOf = async (folder, id) => (await unlessMissing(stat(photoPath(folder, id))))?.size;

/** A photo never changes, so an earlier backup's copy will do unless it was cut short. */
const copyIfNew = (from, to) => async (upload) => {
  const [size, keptSize] = await Promise.all([sizeOf(from, upload.id), sizeOf(to, upload.id)]);
  if (keptSize !== undefined && keptSize === size) return true;
  return copyPhoto(from, to, upload);
};

/** The database is copied first: each photo that it names was on disk before its row was. */
export const run = async (settings, folder) => {
  refusePostgres(settings, 'pg_dump');
  requireEmbeddedDatabase(settings);
  if (resolve(folder) === settings.dataDir) throw new Error('Choose a folder other than DATA_DIR');
  const snapshot = newSnapshotIn(resolve(folder));
  await mkdir(photosBeside(snapshot), { recursive: true, mode: 0o700 });
  const [submissions, uncopied] = await writeDatabase(snapshot, async (unfinished) => {
    await withDatabase(settings.sqliteFile, { readonly: true }, (live) =>
      live.prepare('vacuum into ?').run(unfinished),
    );
    await chmod(unfinished, 0o600);
    return withDatabase(unfinished, {}, async (copy) => [
      countSubmissions(copy),
      await copyUploads(copy, copyIfNew(settings.photosDir, photosBeside(snapshot))),
    ]);
  });
  process.stdout.write(`Backed up to ${snapshot}\nSubmissions: ${submissions}\n`);
  refuseLostPhotos(uncopied, settings.photosDir);
};
