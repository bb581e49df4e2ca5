import { photoIdOf, savePhoto } from '../uploads/photoFolder.js';
import { keepingErrorCodes } from './keepingErrorCodes.js';

export default keepingErrorCodes(async ({ photosDir, userId, bytes }) => {
  const id = photoIdOf(userId, bytes);
  await savePhoto(photosDir, id, bytes);
  return id;
});
