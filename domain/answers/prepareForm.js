import { ANSWER_TYPES } from './answerTypes.js';

const prepared = new WeakMap();

const prepare = ({ fields, sections }) => {
  const sectionsByKey = new Map((sections ?? []).map((section) => [section.key, section]));
  const questions = fields.map((field) => ({
    key: field.key,
    field,
    type: ANSWER_TYPES[field.type] ?? ANSWER_TYPES.note,
    section: sectionsByKey.get(field.section),
    options: new Set(field.options),
  }));
  return { questions, byKey: new Map(questions.map((question) => [question.key, question])) };
};

/** A form's questions with their lookups, worked out once per form object. */
export const prepareForm = (form) => {
  if (!prepared.has(form)) prepared.set(form, prepare(form));
  return prepared.get(form);
};
