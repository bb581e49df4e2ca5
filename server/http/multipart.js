import Busboy from '@fastify/busboy';
import { ApiError, malformed, tooLarge } from '../errors.js';

export const noFile = () =>
  malformed('Send the file as multipart/form-data, in a part named "file"');

export const fileTooLarge = (maxBytes) =>
  tooLarge(`A file can have at most ${maxBytes.toLocaleString('en')} bytes`);

const parse = ({ contentType, chunks, maxBytes }) =>
  new Promise((resolve, reject) => {
    const parser = new Busboy({
      headers: { 'content-type': contentType },
      limits: { fileSize: maxBytes, files: 1 },
      // The file is wanted whole, so its streams need not pause and resume at every chunk.
      highWaterMark: maxBytes,
      fileHwm: maxBytes,
    });
    const refuseEmpty = () => reject(noFile());
    parser.on('error', reject).on('finish', refuseEmpty);
    parser.on('file', (name, file, filename) => {
      parser.off('finish', refuseEmpty);
      const pieces = [];
      file
        .on('data', (piece) => pieces.push(piece))
        .on('error', reject)
        .on('limit', () => reject(fileTooLarge(maxBytes)))
        .on('end', () => resolve({ bytes: Buffer.concat(pieces), filename }));
    });
    for (const chunk of chunks) parser.write(chunk);
    parser.end();
  });

/** The first file in what `receiveUpload` gave, as `{ bytes, filename }`. It runs in any thread. */
export const fileIn = (upload) =>
  parse(upload).catch((error) => {
    throw error instanceof ApiError ? error : malformed(`Bad upload: ${error.message}`);
  });
