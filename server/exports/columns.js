import { EXPORT_COLUMNS } from '../../domain/forms/keys.js';

// No key can hold a slash or be "meta", so these names and the parts below collide with none.
const META_COLUMNS = ['mocked', 'clockFlagged', 'formName', 'submittedByName', 'rejectReason'];
const POINT_PARTS = ['lat', 'lng', 'accuracyM'];

/** A point is written as WKT, which GIS tools read. */
const wholeAnswer = (answer) => {
  if (typeof answer !== 'object') return answer;
  return Array.isArray(answer) ? answer.join('; ') : `POINT (${answer.lng} ${answer.lat})`;
};

const partsOf = ({ type, options }) => {
  if (type === 'gps') return POINT_PARTS;
  return type === 'multiselect' ? options : [];
};

const partOfAnswer = (answer, part) => {
  if (Array.isArray(answer)) return answer.includes(part) ? 1 : 0;
  return typeof answer === 'object' && Object.hasOwn(answer, part) ? answer[part] : undefined;
};

/** Each key that any of the versions asks, in order of first use, with its parts in all of them. */
const questionsOf = (versions) => {
  const questions = new Map();
  for (const field of versions.flatMap(({ fields }) => fields)) {
    if (field.type !== 'note') {
      questions.set(field.key, new Set([...(questions.get(field.key) ?? []), ...partsOf(field)]));
    }
  }
  return [...questions].map(([key, parts]) => ({ key, parts: [...parts] }));
};

/** The `names` of an export's columns, and `valuesOf(row)`, which fills them for one submission. */
export const columnsFor = (versions) => {
  const questions = questionsOf(versions);
  const names = [
    ...EXPORT_COLUMNS,
    ...questions.flatMap(({ key, parts }) => [key, ...parts.map((part) => `${key}/${part}`)]),
    ...META_COLUMNS.map((name) => `meta/${name}`),
  ];
  const valuesOf = (row) => {
    const answers = JSON.parse(row.answers);
    const values = EXPORT_COLUMNS.map((name) => row[name]);
    for (const { key, parts } of questions) {
      values.push(wholeAnswer(answers[key]));
      for (const part of parts) values.push(partOfAnswer(answers[key], part));
    }
    for (const name of META_COLUMNS) values.push(row[name]);
    return values;
  };
  return { names, valuesOf };
};
