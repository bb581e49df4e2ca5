import { referencesIn, withoutMarkup } from '../markup.js';

/** Reads columns of a row as plain text in the chosen language, and reports what that loses. */
export const readTexts = (row, columns, { textOf, language, report }, list = {}) => {
  const found = columns.map((column) => textOf(row, column));
  const names = new Set([
    ...found.flatMap(({ text }) => referencesIn(text)),
    ...(list.references ?? []),
  ]);
  if (names.size > 0) {
    report.changed(row, 'referenceInText', {
      names: [...names].map((name) => `[${name}]`).join(', '),
    });
  }
  if (list.isBorrowed || found.some(({ isBorrowed }) => isBorrowed)) {
    report.changed(row, 'untranslated', { language });
  }
  return found.map(({ text }) => withoutMarkup(text));
};
