import files from 'react-native-fs';
import Share from 'react-native-share';
import { toBase64 } from '../api/base64';
import { safeFileName } from './safeFileName';

/** The share sheet can read only the cache folder. */
export const shareablePath = (fileName) => `${files.CachesDirectoryPath}/${safeFileName(fileName)}`;

export const openShareSheet = (path, type) =>
  Share.open({ url: `file://${encodeURI(path)}`, type, failOnCancel: false });

/**
 * Offers a file through the share sheet. Its `parts` are texts, ArrayBuffers, or functions that
 * resolve to one, so that a large file is never in memory whole.
 */
export const shareFile = async ({ fileName, type, parts }) => {
  const path = shareablePath(fileName);
  await files.writeFile(path, '', 'utf8');
  for (const given of parts) {
    const part = typeof given === 'function' ? await given() : given;
    if (typeof part === 'string') await files.appendFile(path, part, 'utf8');
    else await files.appendFile(path, toBase64(part), 'base64');
  }
  await openShareSheet(path, type);
};
