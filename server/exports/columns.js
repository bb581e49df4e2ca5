import { EXPORT_COLUMNS } from '../../domain/forms/keys.js';

const POINT_PARTS = ['lat', 'lng', 'accuracyM'];
// No key can hold a slash or be "meta", so these names and the parts below collide with none.
const META_COLUMNS = ['mocked', 'clockFlagged', 'formName', 'submittedByName', 'rejectReason'];

const partsOf = ({ type, options }) => {
  if (type === 'gps') return POINT_PARTS;
  return type === 'multiselect' ? options : [];
};

/** Each key that any of the versions asks, in order of first use, with its parts in each of them. */
export const questionsOf = (versions) => {
  const questions = new Map();
  for (const { formId, version, fields } of versions) {
    for (const field of fields.filter(({ type }) => type !== 'note')) {
      const { key } = field;
      if (!questions.has(key)) questions.set(key, { key, parts: [], offered: {} });
      const question = questions.get(key);
      question.parts = [...new Set([...question.parts, ...partsOf(field)])];
      question.offered[`${formId} ${version}`] = new Set(partsOf(field));
    }
  }
  return [...questions.values()];
};

export const headingsOf = (questions) => [
  ...EXPORT_COLUMNS,
  ...questions.flatMap(({ key, parts }) => [key, ...parts.map((part) => `${key}/${part}`)]),
  ...META_COLUMNS.map((name) => `meta/${name}`),
];

const answerCells = (answer, { parts, offered }, { formId, formVersion }) => {
  if (typeof answer !== 'object') return [answer, ...parts.map(() => null)];
  if (!Array.isArray(answer)) {
    return [`POINT (${answer.lng} ${answer.lat})`, ...parts.map((part) => answer[part])];
  }
  const unticked = (part) => (offered[`${formId} ${formVersion}`].has(part) ? 0 : null);
  return [answer.join('; '), ...parts.map((part) => (answer.includes(part) ? 1 : unticked(part)))];
};

export const cellsOf = (row, questions) => {
  const answers = JSON.parse(row.answers);
  const cells = EXPORT_COLUMNS.map((name) => row[name]);
  for (const question of questions)
    cells.push(...answerCells(answers[question.key], question, row));
  return cells.concat(META_COLUMNS.map((name) => row[name]));
};
