import { createHash } from 'node:crypto';
import { constants, rmSync, statSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import { dirname, join } from 'node:path';

// eslint-disable-next-line no-bitwise -- open(2) takes its flags as bits
const WITHOUT_TRUNCATING = constants.O_WRONLY | constants.O_CREAT;

const RECENT_MS = 86_400_000;

export const photoIdOf = (userId, bytes) =>
  createHash('sha256').update(userId).update(bytes).digest('hex');

/** Photos are spread over 256 folders, which keeps each quick to list and to back up. */
export const photoPath = (photosDir, id) => join(photosDir, id.slice(0, 2), id);

const withOpen = async (path, flags, work) => {
  const file = await open(path, flags);
  await work(file).finally(() => file.close());
};

const flush = (file) => file.sync();

export const syncFile = (path) => withOpen(path, 'r+', flush);

/** A new name survives a power cut only once its folder is synced. Windows cannot open folders. */
export const syncFolder = async (path) => {
  if (process.platform !== 'win32') await withOpen(path, 'r', flush);
};

/**
 * Resolves once the photo is on disk. A file's name fixes its bytes, so writing over it in place
 * harms no earlier copy and completes a broken one. Only a file with a row in `uploads` is whole.
 */
export const savePhoto = async (photosDir, id, bytes) => {
  const path = photoPath(photosDir, id);
  if (await mkdir(dirname(path), { recursive: true })) await syncFolder(photosDir);
  await withOpen(path, WITHOUT_TRUNCATING, async (file) => {
    await file.writeFile(bytes);
    await Promise.all([flush(file), syncFolder(dirname(path))]);
  });
};

/** Removes the file of an upload whose row has gone, unless it has just been sent again. */
export const removePhotoUnlessRewritten = (photosDir, id) => {
  const path = photoPath(photosDir, id);
  const written = statSync(path, { throwIfNoEntry: false })?.mtimeMs;
  if (written < Date.now() - RECENT_MS) rmSync(path, { force: true });
};
