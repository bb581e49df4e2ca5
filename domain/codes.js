/** Crockford's base 32 has no letters that pass for digits, so a code can be read out or retyped. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** That is 80 bits, so guessing one needs no throttle. */
export const INVITATION_CODE_LENGTH = 16;

/** The length of a collector's code: nine random characters, and one that checks them. */
export const SIGN_IN_CODE_LENGTH = 10;

/** A code as people pass it on: in its link, in any case, or broken up by spaces and dashes. */
export const readCode = (typed) =>
  typed
    .replace(/^.*\/(?:join|code)\/([^?#]*).*$/s, '$1')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Adds Luhn's check character, which shows any one wrong character and nearly any swap of two. */
export const withCheckCharacter = (characters) => {
  const base = CODE_ALPHABET.length;
  const sum = [...characters].reverse().reduce((total, character, index) => {
    const weighted = CODE_ALPHABET.indexOf(character) * (index % 2 === 0 ? 2 : 1);
    return total + Math.floor(weighted / base) + (weighted % base);
  }, 0);
  return characters + CODE_ALPHABET[(base - (sum % base)) % base];
};

/**
 * Whether a code from `readCode` could be a collector's. The app asks this first, so that a
 * roomful of people's slips on one Wi-Fi do not count against them all as guessing.
 */
export const isSignInCode = (code) =>
  code.length === SIGN_IN_CODE_LENGTH &&
  [...code].every((character) => CODE_ALPHABET.includes(character)) &&
  withCheckCharacter(code.slice(0, -1)) === code;

/** A collector's code as it is shown, in two groups. */
export const formatSignInCode = (code) => `${code.slice(0, 5)}-${code.slice(5)}`;
