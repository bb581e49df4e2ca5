import { answerAt } from '../../domain/answers/paths.js';
import { readRecord } from '../../domain/engine/index.js';
import { outlineOf, repeatsAround } from '../../domain/forms/outline.js';
import { searchFor } from '../../domain/records/search.js';
import { sortValueOfAnswer, sortValueOfText } from '../../domain/records/sorting.js';
import { findPublishedVersion } from '../forms/versions.js';
import { describeSubmission, nameOf, withNames } from './describe.js';
import { hasKeyIn } from './filters.js';

// Answers are stored once, as JSON, with no search index. To filter or sort by them, threads read
// each record and ask the engine. So there is nothing to keep in step, and no second copy to erase.

const FACTS = ['id', 'capturedAt', 'startedAt', 'language'];
const TIMES = ['capturedAt', 'syncedAt', 'startedAt'];

export const SORTED_PROPERTIES = [
  ...TIMES,
  ...['id', 'status', 'formVersion', 'submittedBy', 'submittedByName', 'rejectReason'],
  ...['openSeconds', 'language', 'lat', 'lng', 'accuracyM', 'mocked', 'clockFlagged'],
];

/** The `seq` of each record among some matches, once each and in order. */
export const keysOf = (matches) => [...new Set(matches.map(({ seq }) => seq))];

const rowPathsOf = (form, answers, repeatKey) => {
  const repeat = outlineOf(form).sectionOf(repeatKey);
  if (!repeat?.isRepeat) return [];
  const inside = (paths, { key }) =>
    paths.flatMap((path) =>
      (answerAt(answers, [...path, key]) ?? []).map((_, at) => [...path, key, at]),
    );
  return [...repeatsAround(repeat), repeat].reduce(inside, [[]]);
};

const sortValueOf = ({ key, property, language }, { form, row, answers, path }) => {
  if (property) {
    const value = TIMES.includes(property) ? Date.parse(row[property]) : row[property];
    if (typeof value === 'string') return sortValueOfText(value);
    return value === null ? null : Number(value);
  }
  const node = outlineOf(form).nodeOf(key);
  const answer = node && answerAt(answers, node.repeat ? [...path, key] : [key]);
  return node ? sortValueOfAnswer(form, node, answer, language) : null;
};

/** A thread's job: the `Match`es that a `Scan` finds among the submissions with these keys. */
export const scanRecords = async (db, keys, { q, where, repeat, sort }) => {
  const columns = new Set(['seq', 'capturedMs', 'formId', 'formVersion', ...(where ? FACTS : [])]);
  if (q || where || repeat || sort?.key) columns.add('answers');
  if (sort?.property) columns.add(sort.property);
  const needsAuthor = columns.delete('submittedByName') || Boolean(where);
  const rows = await db
    .selectFrom('submissions')
    .select([...columns])
    .$if(needsAuthor, (query) =>
      query.select((eb) => nameOf(eb, 'submittedBy').as('submittedByName')),
    )
    .where(hasKeyIn(db, keys))
    .execute();

  const holdsWords = q && searchFor(q);
  const matches = [];
  let form;
  for (const row of rows) {
    const { seq, capturedMs, formId, formVersion } = row;
    if (form?.formId !== formId || form.version !== formVersion)
      form = await findPublishedVersion(db, formId, formVersion);
    const answers = row.answers && JSON.parse(row.answers);
    const reading = where && readRecord(form, answers, { ...row, username: row.submittedByName });
    for (const [place, path] of (repeat ? rowPathsOf(form, answers, repeat) : [[]]).entries()) {
      const isMatch =
        (!where || reading.holds(where, path)) &&
        (!q || holdsWords(form, answerAt(answers, path), repeat));
      if (isMatch) {
        const value = sort ? sortValueOf(sort, { form, row, answers, path }) : null;
        matches.push({ seq, capturedMs, place, value, path: repeat && path });
      }
    }
  }
  return matches;
};

/** The `TableRow` of each match, in order. A record that has been deleted meanwhile is left out. */
export const readMatches = async (db, matches) => {
  const rows = await withNames(db.selectFrom('submissions').selectAll())
    .where(hasKeyIn(db, keysOf(matches)))
    .execute();
  const records = new Map(
    rows.map((row) => [row.seq, Object.assign(describeSubmission(row), { seq: row.seq })]),
  );
  return matches.flatMap(({ seq, path = [] }) => {
    const record = records.get(seq);
    const answers = record && answerAt(record.answers, path);
    return answers ? { record, path, answers } : [];
  });
};

/** A thread's job: what a decision must say of each of these submissions. */
export const readRevisions = (db, keys) =>
  db
    .selectFrom('submissions')
    .select(['id', 'revision', 'status'])
    .where(hasKeyIn(db, keys))
    .execute();
