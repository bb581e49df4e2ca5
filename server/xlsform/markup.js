import { escapeRichText, readRichText } from '../../domain/forms/richText.js';

// Our rich text is XLSForm's, but for escapes: other tools know a backslash only before \ * _ and #.
// In a workbook, the other marks are broken up by a word joiner, which is not seen.
const JOINER = '\u2060';

/** A workbook's text as rich text. */
export const fromWorkbookText = (text) =>
  text
    .replace(/([$<&[])\u2060/g, '\\$1')
    .replace(/\u2060\(/g, '\\(')
    .replaceAll(JOINER, '');

/** Rich text as a workbook holds it. */
export const toWorkbookText = (rich) =>
  rich.replace(/\\([\\$<&[(])/g, (escape, mark) => {
    if (mark === '\\') return escape;
    return mark === '(' ? JOINER + mark : mark + JOINER;
  });

/** Literal text as a workbook holds it. ODK, unlike us, reads marks inside a word, as in 2*3*4. */
export const literalToWorkbookText = (literal) => {
  const escaped = escapeRichText(literal);
  const hasPair = escaped === literal && /\*.*\*/.test(literal);
  return toWorkbookText(hasPair ? literal.replace(/[\\*]/g, '\\$&') : escaped);
};

/** Breaks up each `${` that starts no reference to a key that `isKnown`. pyxform refuses those. */
export const breakStrayReferences = (text, isKnown) =>
  text.replace(/\$(?=\{(?:(?:last-saved#)?([^{}]*)\})?)/g, (dollar, key) =>
    isKnown(key) ? dollar : dollar + JOINER,
  );

/** A label that shows nothing. Converters refuse a question that has none. */
export const BLANK_LABEL = JOINER;

/** What rich text reads as, if it has no styles and quotes no answers. */
export const asLiteral = (rich) => {
  const spans = readRichText(rich);
  const isPlain = spans.every((span) => Object.keys(span).join() === 'text');
  return isPlain ? spans.map(({ text }) => text).join('') : undefined;
};
