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
import { get } from 'node:http';
import path from 'node:path';
import { emit } from '../nativeEvents';
import { canReach, phone } from '../phone';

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

const stopped = new Set();

/** As Android's does, it says nothing of a refusal but its status, and stops between two chunks. */
const downloadFile = async ({ jobId, fromUrl, toFile, headers }) => {
  if (!canReach(fromUrl)) throw new Error(`Failed to connect to ${fromUrl}`);
  const response = await new Promise((resolve, reject) => {
    get(fromUrl, { headers, agent: false }, resolve).on('error', reject);
  });
  const { statusCode } = response;
  const contentLength = Number(response.headers['content-length'] ?? -1);
  let bytesWritten = 0;
  if (statusCode < 300) {
    emit('DownloadBegin', { jobId, statusCode, contentLength, headers: response.headers });
    await writeFile(toFile, '');
    for await (const chunk of response) {
      if (stopped.has(jobId)) throw new Error('Download has been aborted');
      bytesWritten += chunk.length;
      emit('DownloadProgress', { jobId, contentLength, bytesWritten });
      await appendFile(toFile, chunk);
    }
  }
  response.destroy();
  return { jobId, statusCode, bytesWritten };
};

export default {
  downloadFile,
  stopDownload: (jobId) => stopped.add(jobId),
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
