import { sql } from 'kysely';
import { EXPORT_COLUMNS } from '../../domain/forms/keys.js';
import { csvCell } from '../http/csv.js';

// No key can hold a slash or be "meta", so these names and the parts below collide with none.
const META_COLUMNS = ['mocked', 'clockFlagged', 'formName', 'submittedByName', 'rejectReason'];
const POINT_PARTS = ['lat', 'lng', 'accuracyM'];

const partsOf = ({ type, options }) => {
  if (type === 'gps') return POINT_PARTS;
  return type === 'multiselect' ? options : [];
};

/** Each key that any of the versions asks, in order of first use, with its parts in all of them. */
const questionsOf = (versions) => {
  const questions = new Map();
  for (const field of versions.flatMap(({ fields }) => fields)) {
    if (field.type !== 'note') {
      questions.set(field.key, new Set([...(questions.get(field.key) ?? []), ...partsOf(field)]));
    }
  }
  return [...questions].map(([key, parts]) => ({
    key,
    parts: [...parts],
    blanks: ','.repeat(parts.size),
  }));
};

// Lines are joined as text, cell by cell, which is faster than going through arrays.

/** The cells of one question, each after a comma. A point is written as WKT, which GIS tools read. */
const answerCells = (answer, { parts, blanks }) => {
  if (typeof answer !== 'object') return `,${csvCell(answer)}${blanks}`;
  if (Array.isArray(answer)) {
    const ticks = (cells, option) => cells + (answer.includes(option) ? ',1' : ',0');
    return parts.reduce(ticks, `,${csvCell(answer.join('; '))}`);
  }
  const coordinates = (cells, part) =>
    `${cells},${POINT_PARTS.includes(part) ? (answer[part] ?? '') : ''}`;
  return parts.reduce(coordinates, `,POINT (${answer.lng} ${answer.lat})`);
};

const LEADING = EXPORT_COLUMNS.filter((name) => !POINT_PARTS.includes(name));

/**
 * What a line needs of `submissions`. Each value costs time to fetch, so the database joins the
 * leading ones: ids, a status and timestamps, none of which can be null or need quoting.
 */
export const READ_FOR_A_LINE = [
  sql`concat_ws(',', ${sql.join(LEADING.map(sql.ref))})`.as('leading'),
  ...POINT_PARTS,
  ...['answers', 'formId', 'submittedBy', 'mocked', 'clockFlagged', 'rejectReason'],
];

const fixedCells = (row) =>
  `${row.leading},${row.lat ?? ''},${row.lng ?? ''},${row.accuracyM ?? ''}`;

const metaCells = (row, formCell, authorCell) =>
  `,${row.mocked},${row.clockFlagged},${formCell},${authorCell},${csvCell(row.rejectReason)}\r\n`;

/** The `names` of an export's columns, and `lineOf(row, formCell, authorCell)`, given the names as cells. */
export const columnsFor = (versions) => {
  const questions = questionsOf(versions);
  const names = [
    ...EXPORT_COLUMNS,
    ...questions.flatMap(({ key, parts }) => [key, ...parts.map((part) => `${key}/${part}`)]),
    ...META_COLUMNS.map((name) => `meta/${name}`),
  ];
  const lineOf = (row, formCell, authorCell) => {
    const answers = JSON.parse(row.answers);
    let line = fixedCells(row);
    for (const question of questions) line += answerCells(answers[question.key], question);
    return line + metaCells(row, formCell, authorCell);
  };
  return { names, lineOf };
};
