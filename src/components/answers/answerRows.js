import { sectionsOf } from '../../../domain/answers/pages';

/** What a list of answers shows: `{ key, title }` for each section and `{ key, field }` below it. */
export const answerRows = (form, shownKeys) =>
  sectionsOf(form).flatMap(({ title, fields }) => {
    const rows = fields
      .filter(({ key, type }) => type !== 'note' && shownKeys.has(key))
      .map((field) => ({ key: field.key, field }));
    return title && rows.length > 0 ? [{ key: `#${rows[0].key}`, title }, ...rows] : rows;
  });
