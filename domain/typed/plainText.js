/** The code point of zero in each script's run of ten digits. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0xff10,
];

const ASCII_DIGITS = new Map(
  ZEROS.flatMap((zero) =>
    Array.from('0123456789', (digit, offset) => [String.fromCharCode(zero + offset), digit]),
  ),
);

/** Zero-width and direction marks, which right-to-left keyboards and pasting add unseen. */
const UNSEEN = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Whether a text shows nothing at all. */
export const isBlankText = (text) => text.replace(UNSEEN, '').trim() === '';

/** Typed text with ASCII digits, single plain spaces, and nothing unseen in or around it. */
export const plainText = (text) =>
  text
    .replace(UNSEEN, '')
    .replace(/[\u0660-\uff19]/g, (character) => ASCII_DIGITS.get(character) ?? character)
    .replace(/\s+/g, ' ')
    .trim();
