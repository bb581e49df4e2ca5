import axios from 'axios';
import files from 'react-native-fs';
import { openShareSheet, shareablePath } from './share';

const PROGRESS_EVERY_MS = 250;
// Longer than the client's own wait for progress, which is what ends a stalled download.
const SILENCE_MS = 60_000;
// The downloader drops the body of a refusal.
const REFUSALS = { 401: 'not_signed_in', 403: 'forbidden', 404: 'not_found' };

/**
 * An axios adapter for a file too large to hold in memory: it goes straight to the cache folder.
 * The reply's data is `{ share(type) }`, or else the server's refusal.
 */
export const largeDownload = async (config, fileName) => {
  const toFile = shareablePath(fileName);
  let received = {};
  const { jobId, promise } = files.downloadFile({
    fromUrl: axios.getUri(config),
    toFile,
    headers: { Authorization: config.headers.Authorization },
    connectionTimeout: SILENCE_MS,
    readTimeout: SILENCE_MS,
    progressInterval: PROGRESS_EVERY_MS,
    progress: ({ bytesWritten }) => config.onDownloadProgress({ loaded: bytesWritten }),
    begin: ({ headers }) => {
      received = headers;
    },
  });
  // On iOS, a download that was stopped may never settle.
  const { statusCode: status } = await new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    config.signal.addEventListener('abort', () => {
      files.stopDownload(jobId);
      reject(new Error('The download was stopped'));
    });
  }).catch(async (error) => {
    await files.unlink(toFile).catch(() => {});
    throw error;
  });

  const headers = Object.fromEntries(
    Object.entries(received).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const share = (type) => openShareSheet(toFile, type);
  return {
    status,
    headers,
    data: status < 300 ? { share } : { error: { code: REFUSALS[status] } },
  };
};
