import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { makeJpeg } from '../../serverSeed';
import { phone } from '../phone';
import { appFolder } from './RNFSManager';

const CAMERA_SIDE = 4000;
const SMALLEST_BYTES = 500;

/**
 * It decodes nothing. It refuses what does not start as a JPEG or a PNG, and writes a grey JPEG whose
 * size falls with the area and the quality asked for. `phone.resizings` records each call.
 */
export default {
  createResizedImage: async (uri, width, height, format, quality, ...rest) => {
    const [mode, onlyScaleDown, rotation, outputPath, keepMeta] = rest;
    const call = { width, height, format, quality, mode, onlyScaleDown, rotation, keepMeta };
    phone.resizings = [...(phone.resizings ?? []), call];

    const source = uri.startsWith('data:')
      ? Buffer.from(uri.split(',')[1], 'base64')
      : await readFile(fileURLToPath(uri));
    if (!['ffd8', '8950'].includes(source.toString('hex', 0, 2))) {
      throw new Error('Unable to load source image from path');
    }
    const share = (width / CAMERA_SIDE) ** 2 * (quality / 100);
    const size = Math.max(SMALLEST_BYTES, Math.round(source.length * share));
    const name = `${randomUUID()}.${format}`;
    const path = `${outputPath ?? appFolder('cache')}/${name}`;
    await writeFile(path, makeJpeg(size));
    return { path, uri: `file://${path}`, name, size, width, height };
  },
};
