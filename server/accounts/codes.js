import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '../../domain/codes.js';

/** A code that people can retype. At the default 80 bits, guessing needs no throttle. */
export const randomCode = (length = 16) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
