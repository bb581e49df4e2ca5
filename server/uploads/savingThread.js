import { answerCalls } from '../threads.js';
import { photoIdOf, savePhoto } from './photoFolder.js';

// Hashing and writing a photo take longer than all the rest of its request, so they happen here.

answerCalls(async (photosDir, userId, bytes) => {
  const id = photoIdOf(userId, bytes);
  await savePhoto(photosDir, id, bytes);
  return id;
});
