// File systems allow 255 bytes, and a browser adds to a name while it downloads.
const MAX_BYTES = 220;
// A character takes up to 4 bytes.
const KEPT_AT_EACH_END = 27;

/** The middle goes, since the end tells one period's export from another's. */
const shortened = (letters) =>
  new TextEncoder().encode(letters.join('')).length > MAX_BYTES
    ? [...letters.slice(0, KEPT_AT_EACH_END), '…', ...letters.slice(-KEPT_AT_EACH_END)]
    : letters;

/** A name that every system accepts, from one that may hold anything a user typed. */
export const safeFileName = (name) => {
  const [, stem, extension = ''] = /^(.*?)(\.\w{1,5})?$/s.exec(name);
  const plain = [...stem.replace(/^[.\s]+/, '')].map((letter) =>
    letter < ' ' || '/\\:*?"<>|#%'.includes(letter) ? '_' : letter,
  );
  return (shortened(plain).join('') || 'file') + extension;
};
