import { createHash } from 'node:crypto';
import {
  closeSync,
  constants,
  fsync,
  mkdirSync,
  openSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

// eslint-disable-next-line no-bitwise -- open(2) takes its flags as bits
const WITHOUT_TRUNCATING = constants.O_WRONLY | constants.O_CREAT;

const RECENT_MS = 86_400_000;

export const photoIdOf = (userId, bytes) =>
  createHash('sha256').update(userId).update(bytes).digest('hex');

/** Photos are spread over 256 folders, which keeps each quick to list and to back up. */
export const photoPath = (photosDir, id) => join(photosDir, id.slice(0, 2), id);

// A server saves photos in threads of their own, so only the waits for the disk need Node's pool.
const flush = promisify(fsync);

const withOpen = async (path, flags, work) => {
  const file = openSync(path, flags);
  try {
    await work(file);
  } finally {
    closeSync(file);
  }
};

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
  if (mkdirSync(dirname(path), { recursive: true })) await syncFolder(photosDir);
  await withOpen(path, WITHOUT_TRUNCATING, (file) => {
    writeFileSync(file, bytes);
    return Promise.all([flush(file), syncFolder(dirname(path))]);
  });
};

/** Removes the file of an upload whose row has gone, unless it has just been sent again. */
export const removePhotoUnlessRewritten = (photosDir, id) => {
  const path = photoPath(photosDir, id);
  const written = statSync(path, { throwIfNoEntry: false })?.mtimeMs;
  if (written < Date.now() - RECENT_MS) rmSync(path, { force: true });
};
