import ImageResizer from '@bam.tech/react-native-image-resizer';
import files from 'react-native-fs';
import { launchCamera } from 'react-native-image-picker';
import { cameraAccess } from './permissions';
import { storePhoto } from './storePhoto';

/** How the picker names the file in the cache folder that Android's camera app writes to. */
const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

// A cache file that cannot be deleted is no reason to lose the photo.
const tidyAway = (path) => files.unlink(path).catch(() => {});

/** Keeps the picture at `uri` as a photo. The resizer turns it upright, and writes no metadata. */
export const storePicture = async (uri) => {
  const result = await storePhoto(async ({ side, quality }) => {
    const { path, size } = await ImageResizer.createResizedImage(
      uri,
      side,
      side,
      'JPEG',
      quality,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { size, file: path, discard: () => tidyAway(path) };
  });
  await tidyAway(uri);
  return result;
};

/**
 * Opens the camera. Gives `{ name }` of the stored photo, `{}` when cancelled, or `{ failure }`:
 * 'denied', 'unavailable', 'unreadable' or 'notSaved'. Android may kill the app behind the camera,
 * so it opens only once the promise `draftSaved` has given true. `onTaken` is called when
 * there is a picture, before the slow work of compressing it.
 */
export const takePhoto = async ({ draftSaved = true, onTaken } = {}) => {
  if (!(await draftSaved)) return { failure: 'notSaved' };
  // The picker does not ask for the permission, and reports its lack as just any error.
  if ((await cameraAccess({ ask: true })) !== 'granted') return { failure: 'denied' };

  const { didCancel, errorCode, assets } = await launchCamera({ mediaType: 'photo' });
  if (didCancel) return {};
  if (errorCode) return { failure: 'unavailable' };
  onTaken?.();
  return storePicture(assets[0].uri);
};

/** Stores the photo that was taken after `openedAt`, when Android killed the app meanwhile. */
export const recoverPhoto = async (openedAt) => {
  const cached = await files.readDir(files.CachesDirectoryPath).catch(() => []);
  const taken = cached.filter(
    ({ name, size, mtime }) => name.startsWith(PICKER_PREFIX) && size > 0 && mtime >= openedAt,
  );
  return taken.length === 1 ? storePicture(`file://${taken[0].path}`) : {};
};
