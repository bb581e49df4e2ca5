import {
  getMultipartBoundary,
  MaxFileSizeExceededError,
  parseMultipart,
} from '@remix-run/multipart-parser';
import { malformed, tooLarge } from '../errors.js';

export const noFile = () =>
  malformed('Send the file as multipart/form-data, in a part named "file"');

export const fileTooLarge = (maxBytes) =>
  tooLarge(`A file can have at most ${maxBytes.toLocaleString('en')} bytes`);

/** `{ filename }` if the part is a file. */
const fileHeadersOf = (part) => {
  try {
    return part.isFile ? { filename: part.filename } : undefined;
  } catch {
    // The parser reads headers only as UTF-8. A file named in another encoding loses just its name.
    return {};
  }
};

/** The first file in what `receiveUpload` gave, as `{ bytes, filename }`. It runs in any thread. */
export const fileIn = ({ contentType, chunks, maxBytes }) => {
  const boundary = getMultipartBoundary(contentType);
  if (!boundary) throw malformed('Bad upload: its Content-Type names no boundary');
  try {
    for (const part of parseMultipart(chunks, { boundary, maxFileSize: maxBytes })) {
      const headers = fileHeadersOf(part);
      if (headers) return { ...headers, bytes: Buffer.concat(part.content) };
    }
  } catch (error) {
    if (error instanceof MaxFileSizeExceededError) throw fileTooLarge(maxBytes);
    throw malformed(`Bad upload: ${error.message}`);
  }
  throw noFile();
};
