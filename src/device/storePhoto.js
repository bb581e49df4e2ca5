import { MAX_PHOTO_BYTES } from '../../domain/limits';
import { newId } from '../services/newId';
import { keep } from './photoFiles';

/**
 * Encoders cannot aim at a file size, so these are tried in turn. The first keeps a register's
 * handwriting legible; the last fits whatever the picture shows.
 */
const STEPS = [
  { side: 1920, quality: 80 },
  { side: 1600, quality: 70 },
  { side: 1280, quality: 60 },
  { side: 800, quality: 60 },
];

const smallEnough = async (encode) => {
  for (const step of STEPS) {
    const { size, file, discard } = await encode(step);
    if (size <= MAX_PHOTO_BYTES) return file;
    await discard?.();
  }
  throw new Error('The photo does not compress');
};

/**
 * Compresses a photo with `encode({ side, quality })` and keeps the result.
 * Gives `{ name }`, or `{ failure }`: 'unreadable' or 'notSaved'.
 */
export const storePhoto = async (encode) => {
  const file = await smallEnough(encode).catch(() => null);
  if (!file) return { failure: 'unreadable' };

  const name = `${newId()}.jpg`;
  return keep(name, file).then(
    () => ({ name }),
    () => ({ failure: 'notSaved' }),
  );
};
