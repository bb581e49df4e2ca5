import { once } from 'node:events';
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';

const COMPRESSION_LEVEL = 3;

/**
 * Streams a ZIP of `files`, each `{ name, content }`. A Buffer, such as a photo, is stored as it is;
 * text or chunks are compressed. Each is asked for only as the reader takes the last, and a failure
 * destroys the stream.
 */
export const zipOf = (files) => {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream;
  const leaving = new AbortController();
  const { signal } = leaving;
  output.once('close', () => leaving.abort());

  const addFiles = async () => {
    for await (const { name, content } of files) {
      signal.throwIfAborted();
      if (Buffer.isBuffer(content)) {
        zip.addBuffer(content, name, { compress: false });
        if (output.writableNeedDrain) await once(output, 'drain', { signal });
      } else {
        const stream = addAbortSignal(signal, Readable.from(content, { objectMode: false }));
        zip.addReadStream(stream, name, { compressionLevel: COMPRESSION_LEVEL });
        await finished(stream);
      }
    }
    zip.end();
  };
  addFiles().catch((error) => output.destroy(error));
  return output;
};
