import { inflateRawSync } from 'node:zlib';

const END_OF_DIRECTORY = Buffer.from('PK\x05\x06', 'latin1');
const DEFLATED = 8;

/**
 * Whether a zip file unpacks to more than `limit` bytes. A worker's memory cap does not cover
 * buffers, and the sizes that a zip declares may be wrong, so each entry is really unpacked.
 */
export const unpacksBeyond = (zip, limit) => {
  const short = (at) => zip.readUInt16LE(at);
  const end = zip.lastIndexOf(END_OF_DIRECTORY);
  let entry = zip.readUInt32LE(end + 16);
  let room = limit;
  for (let count = short(end + 8); count > 0 && room > 0; count -= 1) {
    const header = zip.readUInt32LE(entry + 42);
    if (short(header + 8) === DEFLATED) {
      const start = header + 30 + short(header + 26) + short(header + 28);
      try {
        room -= inflateRawSync(zip.subarray(start), { maxOutputLength: room }).length;
      } catch (error) {
        if (error.code === 'ERR_BUFFER_TOO_LARGE') return true;
        throw error;
      }
    }
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
  }
  return room <= 0;
};
