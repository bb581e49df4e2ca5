import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { filesUnder, inProject } from './project.js';

// A sixth smaller than the server has time to make a reply. The top level takes twice as long for 1%.
const THOROUGH = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

const compress = async (file) =>
  writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), THOROUGH));

/** Puts a Brotli copy beside each script of the web build, for the server to send as it is. */
export const compressAssets = () =>
  Promise.all(
    filesUnder('dist/assets')
      .filter((file) => file.endsWith('.js'))
      .map((file) => compress(inProject(file))),
  );
