import { translationOf } from '../../../domain/forms/texts.js';
import { literalToWorkbookText, toWorkbookText } from '../markup.js';

/** A column's heading for a language. XLSForm's language "default" is the one with no name. */
export const headingIn = (column, language) =>
  language && language !== 'default' ? `${column}::${language}` : column;

/** The form's languages. A form that names none has one. */
export const languagesOf = ({ languages }) => (languages?.length > 0 ? languages : [undefined]);

/** One of a field's or a section's texts, as a workbook holds it. */
export const wordingOf = (entry, text) =>
  text && (entry.richText ? toWorkbookText(text) : literalToWorkbookText(text));

/**
 * A column's cell in each language. `cellIn(textsOf)` makes one, where `textsOf(owner)` gives the
 * texts that a field, a section or a check has in that language.
 */
export const cellsInLanguages = (form, column, cellIn) =>
  Object.fromEntries(
    languagesOf(form).map((language, index) => [
      headingIn(column, language),
      cellIn((owner) => (index === 0 ? owner : translationOf(owner, language)), index),
    ]),
  );
