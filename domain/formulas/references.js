const REFERENCE = /\$\{\s*(?:last-saved#)?([^{}\s]+)\s*\}/g;

/** How a formula or a text refers to a question. */
export const referenceTo = (key) => `\${${key}}`;

/** The keys that a formula or a text refers to, each once. */
export const keysIn = (text) => [
  ...new Set(Array.from(text.matchAll(REFERENCE), ([, key]) => key)),
];
