import { encode } from 'uqr';

/** The blank margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

/** A text's QR code, as the SVG `path` of its dark modules on a square of side `size`. */
export const qrPath = (text) => {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
};
