export { localPhotoName } from '../../domain/localPhotos.js';
