import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';

// Photos are compressed too, since some programs cannot find the end of a streamed, uncompressed file.
const OPTIONS = { compressionLevel: 3 };

/** yazl keeps whatever it was given until the ZIP ends, so this lets go of the stream once asked. */
const givingOnce =
  (...streams) =>
  (give) =>
    give(null, streams.pop());

/**
 * Streams a ZIP of `files`, each `{ name, content }`. Each file, and each chunk of its content, is
 * asked for only as the reader takes the last. A failure destroys the stream.
 */
export const zipOf = (files) => {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream;
  const leaving = new AbortController();
  output.once('close', () => leaving.abort());

  const addFiles = async () => {
    for await (const { name, content } of files) {
      const stream = addAbortSignal(leaving.signal, Readable.from(content, { objectMode: false }));
      zip.addReadStreamLazy(name, OPTIONS, givingOnce(stream));
      await finished(stream);
    }
    zip.end();
  };
  addFiles().catch((error) => output.destroy(error));
  return output;
};
