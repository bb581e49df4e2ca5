import { safeFileName } from './safeFileName';

// The browser reads the address after the click has returned.
const KEEP_MS = 60_000;

/** Saves a file as a download. Its `parts` are texts, ArrayBuffers, or functions giving one. */
export const shareFile = async ({ fileName, type, parts }) => {
  const blobs = [];
  for (const part of parts)
    blobs.push(new Blob([typeof part === 'function' ? await part() : part]));
  const href = URL.createObjectURL(new Blob(blobs, { type }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(fileName) }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
