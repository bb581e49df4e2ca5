import { readFile } from 'node:fs/promises';
import { photoIdOf, photoPath, savePhoto } from '../uploads/photoFolder.js';

/** What a look at a file gives, or undefined when there is no such file. */
export const unlessMissing = (look) =>
  look.catch((error) => {
    if (error.code !== 'ENOENT') throw error;
  });

/** Copies a photo if it is there and its bytes still match its name, and says whether it did. */
export const copyPhoto = async (from, to, { id, userId }) => {
  const bytes = await unlessMissing(readFile(photoPath(from, id)));
  if (!bytes || photoIdOf(userId, bytes) !== id) return false;
  await savePhoto(to, id, bytes);
  return true;
};

/** Fails the command if any photo that was not copied belongs to a submission. */
export const refuseLostPhotos = (uncopied, folder) => {
  const lines = uncopied
    .filter(({ submission }) => submission)
    .map(({ id, submission }) => `${photoPath(folder, id)} of submission ${submission}`);
  if (lines.length === 0) return;
  const heading = 'All else was copied, but these photos are missing or damaged:';
  throw new Error([heading, ...lines].join('\n'));
};
