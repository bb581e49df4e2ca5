import { finished } from 'node:stream/promises';
import { malformed } from '../errors.js';
import { fileIn, fileTooLarge, noFile } from './multipart.js';

const MULTIPART = 'multipart/form-data';
// Room for the boundaries, the part's headers and any small fields that a client adds.
const ENVELOPE_BYTES = 100_000;
// Handing chunks to a thread takes time by the square of their number.
const MAX_CHUNKS = 1000;

/** Lets these routes take files. The body stays unread until the caller has been authorised. */
export const acceptFiles = (routes) =>
  routes.addContentTypeParser(MULTIPART, (request, payload, done) => done(null));

/** What a route that takes a file puts in its schema. */
export const takesFile = {
  consumes: [MULTIPART],
  description: 'The body is multipart, with the file in a part named `file`.',
};

/** Reads a multipart body without parsing it, in the form that `fileIn` takes. */
export const receiveUpload = ({ raw, headers }, maxBytes) =>
  new Promise((resolve, reject) => {
    const contentType = headers['content-type'];
    if (!contentType?.toLowerCase().startsWith(MULTIPART)) throw noFile();
    const chunks = [];
    let room = maxBytes + ENVELOPE_BYTES;
    // The excess is read and dropped, since many clients see no reply until they have sent it all.
    raw.on('data', (chunk) => {
      room -= chunk.length;
      if (room >= 0) chunks.push(chunk);
      else if (chunks.splice(0).length > 0) reject(fileTooLarge(maxBytes));
      if (chunks.length > MAX_CHUNKS) chunks.push(Buffer.concat(chunks.splice(0)));
    });
    finished(raw).then(
      () => resolve({ contentType, chunks, maxBytes }),
      () => reject(malformed('The upload was cut short')),
    );
  });

/** The one file in a multipart request, as `{ bytes, filename }`. */
export const readUploadedFile = async (request, maxBytes) =>
  fileIn(await receiveUpload(request, maxBytes));
