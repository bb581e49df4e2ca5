import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { newId } from './newId.js';

export const PIN_LENGTH = 4;
const FREE_TRIES = 3;
const FIRST_WAIT_SECONDS = 5;
const LONGEST_WAIT_SECONDS = 120;

const hashOf = (digits, salt) => bytesToHex(sha256(utf8ToBytes(salt + digits)));

/**
 * What is stored of a PIN. The hash only keeps it from being read off the device, since no hash can
 * protect four digits from someone who has a copy of the storage.
 */
export const makePin = (digits) => {
  const salt = newId();
  return { salt, hash: hashOf(digits, salt) };
};

export const isRightPin = (digits, { salt, hash }) => hashOf(digits, salt) === hash;

/** How long to wait before the next try. Guessing all 10,000 takes two weeks of typing. */
export const secondsToWait = (wrongTries) =>
  wrongTries < FREE_TRIES
    ? 0
    : Math.min(FIRST_WAIT_SECONDS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_SECONDS);
