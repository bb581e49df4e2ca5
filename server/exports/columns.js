import { sql } from 'kysely';
import { EXPORT_COLUMNS } from '../../domain/forms/keys.js';
import { POINT_PARTS, versionIdOf } from './lines.js';

// No key can hold a slash or be "meta", so these names and the parts below collide with none.
const META_COLUMNS = ['mocked', 'clockFlagged', 'formName', 'submittedByName', 'rejectReason'];

const partsOf = ({ type, options }) => {
  if (type === 'gps') return POINT_PARTS;
  return type === 'multiselect' ? options : [];
};

/** For each version that lacks some of the parts, a digit per part: 1 if it has it, and 0 if not. */
const offersOf = (parts, uses) =>
  Object.fromEntries(
    uses
      .filter(({ has }) => has.size > 0 && has.size < parts.length)
      .map(({ versionId, has }) => [versionId, parts.map((part) => +has.has(part)).join('')]),
  );

/** Each key that any of the versions asks, in order of first use, with its parts in all of them. */
const questionsOf = (versions) => {
  const usesByKey = new Map();
  for (const { formId, version, fields } of versions) {
    const versionId = versionIdOf(formId, version);
    for (const field of fields.filter(({ type }) => type !== 'note')) {
      if (!usesByKey.has(field.key)) usesByKey.set(field.key, []);
      usesByKey.get(field.key).push({ versionId, has: new Set(partsOf(field)) });
    }
  }
  return [...usesByKey].map(([key, uses]) => {
    const parts = [...new Set(uses.flatMap(({ has }) => [...has]))];
    return { key, parts, blanks: ','.repeat(parts.length), offers: offersOf(parts, uses) };
  });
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
  ...['answers', 'formId', 'formVersion', 'mocked', 'clockFlagged', 'rejectReason'],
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
