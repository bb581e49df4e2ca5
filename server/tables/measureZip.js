import { inflateRawSync } from 'node:zlib';

const END_OF_DIRECTORY = Buffer.from('PK\x05\x06', 'latin1');
const DEFLATED = 8;
// An empty cell is one self-closing tag.
const END_OF_CELL = Buffer.from('</c>');

const countCells = (xml, most) => {
  let count = 0;
  for (let at = xml.indexOf(END_OF_CELL); at >= 0 && count <= most; count += 1) {
    at = xml.indexOf(END_OF_CELL, at + 1);
  }
  return count;
};

/**
 * Which of the limits on an .xlsx file's unpacked `bytes` and filled `cells` it passes, if either.
 * The sizes that a zip declares may be wrong, so each entry is really unpacked.
 */
export const findExcess = (zip, limits) => {
  const short = (at) => zip.readUInt16LE(at);
  const end = zip.lastIndexOf(END_OF_DIRECTORY);
  let entry = zip.readUInt32LE(end + 16);
  let { bytes, cells } = limits;
  for (let count = short(end + 8); count > 0; count -= 1) {
    const header = zip.readUInt32LE(entry + 42);
    if (short(header + 8) === DEFLATED) {
      const start = header + 30 + short(header + 26) + short(header + 28);
      try {
        const unpacked = inflateRawSync(zip.subarray(start), { maxOutputLength: bytes });
        bytes -= unpacked.length;
        cells -= countCells(unpacked, cells);
      } catch (error) {
        if (error.code === 'ERR_BUFFER_TOO_LARGE') return 'bytes';
        throw error;
      }
      if (cells < 0) return 'cells';
      if (bytes <= 0) return 'bytes';
    }
    entry += 46 + short(entry + 28) + short(entry + 30) + short(entry + 32);
  }
  return undefined;
};
