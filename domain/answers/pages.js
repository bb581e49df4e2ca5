import { prepareForm } from './prepareForm.js';

/** A longer page is slow to draw on a cheap phone, and easy to get lost on. */
export const MAX_PAGE_LENGTH = 30;

/** The runs of neighbouring questions that share a section, as `{ title, fields }`. */
export const sectionsOf = (form) => {
  const runs = [];
  prepareForm(form).questions.forEach(({ field, section }, index, all) => {
    if (index === 0 || all[index - 1].section !== section) {
      runs.push({ title: section?.title, fields: [] });
    }
    runs.at(-1).fields.push(field);
  });
  return runs;
};

/** One page per section, as `{ title, fields, part, parts }`. A very long one is split evenly. */
export const pagesOf = (form) =>
  sectionsOf(form).flatMap(({ title, fields }) => {
    const parts = Math.ceil(fields.length / MAX_PAGE_LENGTH);
    const startOf = (index) => Math.ceil((index * fields.length) / parts);
    return Array.from({ length: parts }, (_, index) => ({
      title,
      fields: fields.slice(startOf(index), startOf(index + 1)),
      part: index + 1,
      parts,
    }));
  });
