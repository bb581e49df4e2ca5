import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Photos are spread over 256 folders, which keeps each quick to list and to back up. */
export const photoPath = (photosDir, id) => join(photosDir, id.slice(0, 2), id);

/** A new name survives a power cut only once its folder is synced. Windows cannot open folders. */
const syncFolder = async (path) => {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
};

/** Resolves once the photo is on disk. It appears under its name whole, or not at all. */
export const savePhoto = async (photosDir, id, bytes) => {
  const path = photoPath(photosDir, id);
  const partial = `${path}.${randomUUID()}.part`;
  if (await mkdir(dirname(path), { recursive: true })) await syncFolder(photosDir);
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
  await syncFolder(dirname(path));
};
