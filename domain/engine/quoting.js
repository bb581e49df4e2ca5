import { readRichText } from '../forms/richText.js';
import { textIn } from '../forms/texts.js';
import { toText } from '../formulas/values.js';

/** People read a choice's label, never its code. */
const quoteOf = (node) =>
  node
    .chosen?.()
    ?.map((choice) => node.labelOf(choice))
    .join(', ') ?? toText([node]);

/** The spans of rich text, with each quoted answer in its place. An answer is never read for marks. */
export const fillInQuotes = (text, { interview, context }) =>
  readRichText(text).map(({ formula, ...span }) => {
    if (!formula) return span;
    const value = interview.run(formula, context);
    const quotes = Array.isArray(value) ? value.map(quoteOf) : [toText(value)];
    return { ...span, text: quotes.filter(Boolean).join(', ') };
  });

export const joinSpans = (spans) =>
  spans
    .map(({ text }) => text)
    .join('')
    .trim();

/** One text of a field, section, check or special value as spans, as it reads at a slot or row. */
export const spansOf = (owner, property, place) => {
  const text = textIn(owner, property, place.interview.language.get());
  if (!text) return [];
  const isRich = ('key' in owner ? owner : place.field)?.richText || property === 'rowTitle';
  return isRich ? fillInQuotes(text, place) : [{ text }];
};
