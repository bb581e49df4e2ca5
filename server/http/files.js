import multipart from '@fastify/multipart';
import { malformed, tooLarge } from '../errors.js';

/** Lets these routes take files. Its hooks would slow every other route. */
export const acceptFiles = (routes) => routes.register(multipart);

/** What a route that takes a file puts in its schema. */
export const takesFile = {
  consumes: ['multipart/form-data'],
  description: 'The body is multipart, with the file in a part named `file`.',
};

/** The one file in a multipart request, as `{ bytes, filename }`. */
export const readUploadedFile = async (request, maxBytes) => {
  const missing = () => malformed('Send the file as multipart/form-data, in a part named "file"');
  if (!request.isMultipart()) throw missing();
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: 10 };
    // The file is wanted whole, so its streams need not pause and resume at every chunk.
    const part = await request.file({ limits, highWaterMark: maxBytes, fileHwm: maxBytes });
    if (part) return { bytes: await part.toBuffer(), filename: part.filename };
  } catch (error) {
    if (error.code !== 'FST_REQ_FILE_TOO_LARGE') throw malformed(`Bad upload: ${error.message}`);
    throw tooLarge(`A file can have at most ${maxBytes.toLocaleString('en')} bytes`);
  }
  throw missing();
};
