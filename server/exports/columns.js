import { sql } from 'kysely';
import { EXPORT_COLUMNS } from '../../domain/forms/keys.js';
import { POINT_PARTS } from './lines.js';

// No key can hold a slash or be "meta", so these names and the parts below collide with none.
const META_COLUMNS = ['mocked', 'clockFlagged', 'formName', 'submittedByName', 'rejectReason'];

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

const LEADING = EXPORT_COLUMNS.filter((name) => !POINT_PARTS.includes(name));

/**
 * What a line needs of `submissions`. Each value costs time to fetch, so the database joins the
 * leading ones: ids, a status and timestamps, none of which can be null or need quoting.
 */
export const READ_FOR_A_LINE = [
  sql`concat_ws(',', ${sql.join(LEADING.map(sql.ref))})`.as('leading'),
  sql`(select name from users where users.id = ${sql.ref('submittedBy')})`.as('author'),
  ...POINT_PARTS,
  ...['answers', 'formId', 'mocked', 'clockFlagged', 'rejectReason'],
];

/** The `names` of an export's columns, and the `questions` that fill them. */
export const columnsFor = (versions) => {
  const questions = questionsOf(versions);
  const names = [
    ...EXPORT_COLUMNS,
    ...questions.flatMap(({ key, parts }) => [key, ...parts.map((part) => `${key}/${part}`)]),
    ...META_COLUMNS.map((name) => `meta/${name}`),
  ];
  return { names, questions };
};
