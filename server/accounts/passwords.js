import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

export const MAX_WRONG_PASSWORDS = 10;

const KEY_BYTES = 32;

// With the default cost of 2^14, these are one of OWASP's equally strong scrypt settings, and the
// one that lets a small server sign in several people at once: each takes 16 MiB.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
    N: 2 ** cost,
    r: 8,
    p: 5,
    maxmem: 2 ** (cost + 11),
  });

export const hashPassword = async (password, { scryptCost }) => {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, scryptCost);
  return ['scrypt', scryptCost, salt, key.toString('base64url')].join('$');
};

/** With no hash to check, this takes as long as with one, so timing reveals no account. */
export const isRightPassword = async (password, hash, { scryptCost }) => {
  const [, cost, salt, key] = hash?.split('$') ?? [null, scryptCost, 'no account'];
  const derived = await derive(password, salt, Number(cost));
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'base64url'));
};
