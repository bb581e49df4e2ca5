import { breaksRule } from '../errors.js';
import { fileIn } from '../http/multipart.js';
import { answerCalls } from '../threads.js';
import { imageTypeOf } from './imageType.js';
import { photoIdOf, savePhoto } from './photoFolder.js';

// Unwrapping, hashing and writing a photo take longer than all the rest of its request.

answerCalls(async (photosDir, userId, upload) => {
  const { bytes } = fileIn(upload);
  const contentType = imageTypeOf(bytes);
  if (!contentType) {
    throw breaksRule('not_an_image', 'The file is not a whole JPEG, PNG or WebP image', 'file');
  }
  const id = photoIdOf(userId, bytes);
  await savePhoto(photosDir, id, bytes);
  return { id, contentType };
});
