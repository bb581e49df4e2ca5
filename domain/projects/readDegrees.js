import { plainText } from '../typed/plainText.js';

const DEGREES = /^(?:([-−+]?) ?(\d+(?:[.,٫]\d+)?) ?°?|(\d+(?:[.,٫]\d+)?) ?°? ?([NSEWO]))$/i;

/**
 * Reads decimal degrees such as "-1,292" or "1.292° S", or gives null. No coordinate reaches a
 * thousand, so a comma here is always a decimal mark.
 */
export const readDegrees = (typed) => {
  const match = DEGREES.exec(plainText(typed));
  if (!match) return null;
  const [, sign, signed, lettered, side] = match;
  const size = Number((signed ?? lettered).replace(/\D/, '.'));
  return /[-−SWO]/i.test(sign ?? side) ? 0 - size : size;
};
