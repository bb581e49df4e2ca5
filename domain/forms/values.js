/** An optional setting may be left out or null. */
export const isSet = (value) => value !== undefined && value !== null;

/** Spaces alone are not text. */
export const isBlank = (text) => !text?.trim();

/** The values that occur more than once, each named once. */
export const repeatsIn = (values) => {
  const seen = new Set();
  const repeats = new Set();
  for (const value of values) (seen.has(value) ? repeats : seen).add(value);
  return [...repeats];
};

/** A map of keys to values, and not a list or null. */
export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
