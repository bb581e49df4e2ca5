export const MAX_KEY_LENGTH = 100;

// Stata cuts variable names at 32 characters; this leaves room for a number at the end.
const SUGGESTED_LENGTH = 28;

export const EXPORT_COLUMNS = [
  'id',
  'formVersion',
  'status',
  'submittedBy',
  'capturedAt',
  'syncedAt',
  'lat',
  'lng',
  'accuracyM',
];

// XForms keep their own data under "meta".
const RESERVED_KEYS = new Set(['meta', 'prototype']);

// A key is also an XML name, as XLSForm requires. XML leaves out the letters ª, µ and º.
const KEY_PATTERN = /^(?!.*[ªµº])[\p{L}_][\p{L}\p{M}\p{Nd}_.-]*$/u;

/** Keys are letters of any script, digits, "_", "-" and ".", and start with a letter or "_". */
export const isValidKey = (key) =>
  typeof key === 'string' && key.length <= MAX_KEY_LENGTH && KEY_PATTERN.test(key);

/** Names that XForms use, or that every JavaScript object already answers to. */
export const isReservedKey = (key) => RESERVED_KEYS.has(key) || key in Object.prototype;

/** XLSForm and most statistics packages take keys that differ only in case for the same. */
export const foldKey = (key) => key.toLowerCase();

/** The words of a label, lower case and joined by "_". Only Latin letters lose their accents. */
export const slugOf = (label, maxLength = SUGGESTED_LENGTH) => {
  const slug = label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{Nd}]+/gu, '_')
    .replace(/^_|_$/g, '');
  if (slug.length <= maxLength) return slug;
  const lastBreak = slug.lastIndexOf('_', maxLength);
  return slug.slice(0, lastBreak > 0 ? lastBreak : maxLength).replace(/[\ud800-\udbff]$/, '');
};

// English and French words that say little about a question, as a slug spells them.
const FILLER_WORDS = new Set(
  `a an and any are at by did do does for from has have how in is it its many much of on s the there
  this to was were what which with you your au aux avez ce cette combien d dans de des du elle en est
  et il l la le les ont pour qu que quel quelle quelles quels sont t un une vos votre vous y`.split(
    /\s+/,
  ),
);

/** A label that is too long loses its filler first, so that the cut is less likely to take its subject. */
const shortSlugOf = (label) => {
  const whole = slugOf(label, Infinity);
  if (whole.length <= SUGGESTED_LENGTH) return whole;
  const telling = whole.split('_').filter((word) => !FILLER_WORDS.has(word));
  return slugOf(telling.join(' ') || label);
};

/** `base`, or else the first of `base_2`, `base_3`… that is not taken. */
export const firstFree = (base, isTaken) => {
  let name = base;
  for (let count = 2; isTaken(name); count += 1) name = `${base}_${count}`;
  return name;
};

/** A valid key for a label, outside `takenKeys`: a Set of keys that went through `foldKey`. */
export const suggestKey = (label, takenKeys, fallback = 'question') => {
  const slug = shortSlugOf(label) || fallback;
  return firstFree(
    isValidKey(slug) ? slug : `q${slug}`,
    (key) => takenKeys.has(foldKey(key)) || isReservedKey(key) || EXPORT_COLUMNS.includes(key),
  );
};
