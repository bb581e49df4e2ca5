import { answerTo } from '../answers/values.js';
import { readRichText } from './richText.js';

/** The texts of a form, section, field, check or special value in one of the other languages. */
export const translationOf = ({ translations }, language) =>
  (translations && language && answerTo(translations, language)) || {};

/** One text as it is written, in `language` or else in the form's default one. */
export const textIn = (owner, property, language) =>
  translationOf(owner, language)[property] || owner[property];

/** Rich text with its marks taken out, and "…" for each answer that it quotes. */
export const withoutMarks = (text) =>
  readRichText(text)
    .map((span) => span.text ?? '…')
    .join('');

/** One text for a heading, a list or a file, where there are no styles and no answers to quote. */
export const plainTextIn = (owner, property, language) => {
  const text = textIn(owner, property, language) ?? '';
  return owner.richText || property === 'rowTitle' ? withoutMarks(text).trim() : text;
};

/** What to call a field or a section in a message. */
export const nameOf = (entry) =>
  plainTextIn(entry, 'type' in entry ? 'label' : 'title').trim() || entry.key;
