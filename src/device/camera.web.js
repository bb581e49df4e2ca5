import { chooseFile } from './chooseFile.web';
import { storePhoto } from './storePhoto';

// Asked for ahead, since there is no time to ask within a tap. The browser keeps its state current.
// Some browsers cannot be asked about the camera.
let permission;
navigator.permissions?.query({ name: 'camera' }).then(
  (status) => {
    permission = status;
  },
  () => {},
);

/** Phones open their camera for this input, and computers their file dialog. */
const chooseImage = () => chooseFile({ accept: 'image/*', capture: 'environment' });

/** Decoding turns the picture upright, and a canvas holds none of its metadata. */
const encode = async (picture, { side, quality }) => {
  const scale = Math.min(1, side / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);

  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const file = await new Promise((resolve) => {
    canvas.toBlob(resolve, 'image/jpeg', quality / 100);
  });
  return { size: file.size, file };
};

/** Keeps a file or a canvas as a photo. */
export const storePicture = async (source) => {
  const picture = await createImageBitmap(source).catch(() => null);
  if (!picture) return { failure: 'unreadable' };
  return storePhoto((step) => encode(picture, step)).finally(() => picture.close());
};

/**
 * Opens the camera. Gives `{ name }` of the stored photo, `{}` when cancelled, or `{ failure }`:
 * 'denied', 'unreadable' or 'notSaved'. `onTaken` is called before the picture is compressed.
 *
 * Call this within the user's tap, with no `await` before it: WebKit opens a file input at no
 * other time. So, unlike a phone, a browser saves the draft while the camera opens.
 */
export const takePhoto = async ({ onTaken } = {}) => {
  if (permission?.state === 'denied') return { failure: 'denied' };
  const file = await chooseImage();
  if (!file) return {};
  onTaken?.();
  return storePicture(file);
};

/** A page that was closed behind the camera has no way to reach the photo. */
export const recoverPhoto = async () => ({});
