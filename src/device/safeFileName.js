// File systems allow 255 bytes, and a character takes up to 4.
const MAX_CHARACTERS = 60;

/** A name that every system accepts, from one that may hold anything a user typed. */
export const safeFileName = (name) => {
  const [, stem, extension = ''] = /^(.*?)(\.\w{1,5})?$/s.exec(name);
  const plain = [...stem].map((letter) =>
    letter < ' ' || '/\\:*?"<>|#%'.includes(letter) ? '_' : letter,
  );
  return (
    (plain
      .slice(0, MAX_CHARACTERS)
      .join('')
      .replace(/^[.\s]+/, '') || 'file') + extension
  );
};
