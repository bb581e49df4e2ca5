import { answerTo, optionLabel } from './values.js';

const NAME_PARTS = 2;
const MAX_PART_LENGTH = 40;

/** How many of these fields take an answer, and how many have one among `values`. */
export const progressOf = (fields, values) => {
  const asked = fields.filter(({ type }) => type !== 'note');
  return { answered: asked.filter(({ key }) => values.has(key)).length, total: asked.length };
};

const shortened = (text) => {
  const letters = Array.from(text);
  if (letters.length <= MAX_PART_LENGTH) return text;
  return `${letters
    .slice(0, MAX_PART_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
};

/** Tells a set of answers from its siblings by its first texts or choices: "Awa Diallo · Kati". */
export const tellingName = ({ fields }, answers) => {
  const isNamed = (type) => (field) => field.type === type && answerTo(answers, field.key);
  return [...fields.filter(isNamed('text')), ...fields.filter(isNamed('select'))]
    .slice(0, NAME_PARTS)
    .map((field) => optionLabel(field, answers[field.key]).replace(/\s+/g, ' '))
    .map(shortened)
    .join(' · ');
};
