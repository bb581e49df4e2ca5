import { Buffer } from 'node:buffer';
import { existsSync, mkdirSync } from 'node:fs';
import {
  appendFile,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { phone } from '../phone';

/** The path of the app's 'cache' or 'files' folder, which Android makes before the app starts. */
export const appFolder = (name) => {
  const folder = path.join(phone.folder, name);
  mkdirSync(folder, { recursive: true });
  return folder;
};

const entryOf = async (file) => {
  const stats = await stat(file);
  const mtime = Math.floor(stats.mtimeMs / 1000);
  const type = stats.isDirectory() ? 1 : 0;
  return { name: path.basename(file), path: file, size: stats.size, mtime, type };
};

export default {
  addListener: () => {},
  removeListeners: () => {},
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  get RNFSCachesDirectoryPath() {
    return appFolder('cache');
  },
  get RNFSDocumentDirectoryPath() {
    return appFolder('files');
  },
  exists: async (file) => existsSync(file),
  mkdir: (folder) => mkdir(folder, { recursive: true }),
  moveFile: (from, to) => rename(from, to),
  // Like Android's, it fails when there is no such file.
  unlink: (file) => rm(file, { recursive: true }),
  readFile: (file) => readFile(file, 'base64'),
  writeFile: (file, base64) => writeFile(file, Buffer.from(base64, 'base64')),
  appendFile: (file, base64) => appendFile(file, Buffer.from(base64, 'base64')),
  getFSInfo: async () => ({ totalSpace: 16e9, freeSpace: phone.freeBytes ?? 4e9 }),
  readDir: async (folder) =>
    Promise.all((await readdir(folder)).map((name) => entryOf(path.join(folder, name)))),
};
