const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
const START_OF_SCAN = 0xda;
const PNG_START = Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1');
const PNG_END = Buffer.from('\0\0\0\0IEND', 'latin1');

const startsWith = (bytes, start) => bytes.subarray(0, start.length).equals(start);

// C4, C8 and CC lie among the frame markers, and mean other things.
const isFrameMarker = (marker) =>
  marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);

/** Follows the segments to a frame and its scan. Cameras may add data after the end marker. */
const isWholeJpeg = (bytes) => {
  if (!startsWith(bytes, JPEG_START)) return false;
  let hasFrame = false;
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff) {
    const marker = bytes[at + 1];
    if (marker === START_OF_SCAN) return hasFrame && bytes.lastIndexOf(JPEG_END) > at;
    hasFrame ||= isFrameMarker(marker);
    at += marker === 0xff ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return false;
};

const isWholePng = (bytes) => startsWith(bytes, PNG_START) && bytes.lastIndexOf(PNG_END) > 0;

const isWholeWebp = (bytes) =>
  /^RIFF.{4}WEBPVP8/s.test(bytes.toString('latin1', 0, 15)) &&
  bytes.length >= bytes.readUInt32LE(4) + 8;

/** The media type of a complete image that browsers can show, judged by its content alone. */
export const imageTypeOf = (bytes) => {
  if (isWholeJpeg(bytes)) return 'image/jpeg';
  if (isWholePng(bytes)) return 'image/png';
  return isWholeWebp(bytes) ? 'image/webp' : undefined;
};
