import multipart from '@fastify/multipart';
import { malformed, tooLarge } from '../errors.js';

/** Lets these routes take files. The body stays unread until the caller has been authorised. */
export const acceptFiles = (routes) =>
  routes.register(multipart, { limits: { parts: 100, fieldSize: 1000 } });

/** What a route that takes a file puts in its schema. */
export const takesFile = {
  consumes: ['multipart/form-data'],
  description: 'The body is multipart, with the file in a part named `file`.',
};

/** The whole body is read, since many clients see no reply until they have sent it all. */
const readFirstFile = async (request, fileSize) => {
  let first;
  for await (const part of request.files({ limits: { fileSize } })) {
    if (first) part.file.resume();
    else first = { bytes: await part.toBuffer(), filename: part.filename };
  }
  return first;
};

/** The one file in a multipart request, as `{ bytes, filename }`. */
export const readUploadedFile = async (request, maxBytes) => {
  const refuse = ({ code, message }) => {
    if (code !== 'FST_REQ_FILE_TOO_LARGE') throw malformed(`Bad upload: ${message}`);
    throw tooLarge(`A file can have at most ${maxBytes.toLocaleString('en')} bytes`);
  };
  const file = request.isMultipart() && (await readFirstFile(request, maxBytes).catch(refuse));
  if (!file) throw malformed('Send the file as multipart/form-data, in a part named "file"');
  return file;
};
