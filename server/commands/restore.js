import { existsSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import { refusePostgres } from '../backup/embedded.js';
import { copyPhoto, refuseLostPhotos } from '../backup/photos.js';
import {
  copyUploads,
  countSubmissions,
  findSnapshot,
  photosBeside,
  withDatabase,
  writeDatabase,
} from '../backup/snapshots.js';

export const summary = 'Fill a new DATA_DIR from a backup folder, or a .db file in one';
export const parameters = ['BACKUP'];

const requireSound = (snapshot) =>
  withDatabase(snapshot, { readonly: true }, (connection) => {
    const verdict = connection.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    countSubmissions(connection);
  }).catch((cause) => {
    throw new Error(`${snapshot} is damaged, or is not a backup: ${cause.message}`, { cause });
  });

/** A device that still holds such a photo is then asked for it again. */
const forgetUnclaimed = (connection, uncopied) => {
  const forget = connection.prepare('delete from uploads where id = ?');
  connection.transaction(() => {
    for (const { id, submission } of uncopied) if (!submission) forget.run(id);
  })();
};

export const run = async (settings, path) => {
  const { dataDir, sqliteFile, photosDir } = settings;
  refusePostgres(settings, 'pg_restore');
  // SQLite would apply a log that was left behind to the restored file.
  if ([sqliteFile, `${sqliteFile}-wal`].some(existsSync)) {
    const advice = 'Stop the server and move that folder aside, or set DATA_DIR to a new one.';
    throw new Error(`${dataDir} already holds a database. ${advice}`);
  }
  const snapshot = await findSnapshot(path);
  await requireSound(snapshot);
  await mkdir(photosDir, { recursive: true, mode: 0o700 });
  const [submissions, uncopied] = await writeDatabase(sqliteFile, async (unfinished) => {
    await copyFile(snapshot, unfinished);
    return withDatabase(unfinished, {}, async (copy) => {
      const failed = await copyUploads(copy, (upload) =>
        copyPhoto(photosBeside(snapshot), photosDir, upload),
      );
      forgetUnclaimed(copy, failed);
      return [countSubmissions(copy), failed];
    });
  });
  process.stdout.write(`Restored ${snapshot} into ${dataDir}\nSubmissions: ${submissions}\n`);
  refuseLostPhotos(uncopied, photosBeside(snapshot));
};
