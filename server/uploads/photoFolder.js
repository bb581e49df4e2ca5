import { createHash } from 'node:crypto';
import { rmSync, statSync } from 'node:fs';
import { constants, mkdir, open, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

// eslint-disable-next-line no-bitwise -- open(2) takes its flags as bits
const WITHOUT_TRUNCATING = constants.O_WRONLY | constants.O_CREAT;

const RECENT_MS = 86_400_000;

export const photoIdOf = (userId, bytes) =>
  createHash('sha256').update(userId).update(bytes).digest('hex');

/** Photos are spread over 256 folders, which keeps each quick to list and to back up. */
export const photoPath = (photosDir, id) => join(photosDir, id.slice(0, 2), id);

/** A new name survives a power cut only once its folder is synced. Windows cannot open folders. */
export const syncFolder = async (path) => {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
};

/**
 * Resolves once the photo is on disk. A file's name fixes its bytes, so writing over it in place
 * harms no earlier copy and completes a broken one. Only a file with a row in `uploads` is whole.
 */
export const savePhoto = async (photosDir, id, bytes) => {
  const path = photoPath(photosDir, id);
  const write = () => writeFile(path, bytes, { flag: WITHOUT_TRUNCATING, flush: true });
  await write().catch(async (error) => {
    if (error.code !== 'ENOENT') throw error;
    await mkdir(dirname(path), { recursive: true });
    await syncFolder(photosDir);
    await write();
  });
  await syncFolder(dirname(path));
};

/** Removes the file of an upload whose row has gone, unless it has just been sent again. */
export const removePhotoUnlessRewritten = (photosDir, id) => {
  const path = photoPath(photosDir, id);
  const written = statSync(path, { throwIfNoEntry: false })?.mtimeMs;
  if (written < Date.now() - RECENT_MS) rmSync(path, { force: true });
};
