import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, INVITATION_CODE_LENGTH } from '../../domain/codes.js';

/** A code that people can retype. */
export const randomCode = (length = INVITATION_CODE_LENGTH) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
