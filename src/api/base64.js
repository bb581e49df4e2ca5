// Each call takes this many bytes as arguments. A multiple of 3 needs no padding between pieces.
const PIECE_BYTES = 3 * 8192;

/** Bytes as base64 text. */
export const toBase64 = (buffer) => {
  const bytes = new Uint8Array(buffer);
  let text = '';
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    text += btoa(String.fromCharCode.apply(null, bytes.subarray(start, start + PIECE_BYTES)));
  }
  return text;
};
