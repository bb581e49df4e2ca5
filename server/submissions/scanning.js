import { LruMap } from 'toad-cache';
import { answerAt } from '../../domain/answers/paths.js';
import { comparisonsIn } from '../../domain/forms/conditions.js';
import { rowFinderFor } from '../../domain/records/finding.js';
import { sortValueOfText } from '../../domain/records/sorting.js';
import { findPublishedVersion } from '../forms/versions.js';
import { withEntryLabels } from '../registers/labels.js';
import { nameOf, parseSubmission, withNames } from './describe.js';
import { hasKeyIn } from './filters.js';

// Answers are stored once, as JSON, with no search index. To filter or sort by them, threads read
// each record and ask the engine. So there is nothing to keep in step, and no second copy to erase.

const FACTS = ['id', 'capturedAt', 'startedAt', 'language', 'submittedByName'];
const TIMES = ['capturedAt', 'syncedAt', 'startedAt'];

export const SORTED_PROPERTIES = [
  ...TIMES,
  ...['id', 'status', 'formVersion', 'submittedBy', 'submittedByName', 'rejectReason'],
  ...['openSeconds', 'language', 'lat', 'lng', 'accuracyM', 'mocked', 'clockFlagged'],
];

/** The `seq` of each record among some matches, once each and in order. */
export const keysOf = (matches) => [...new Set(matches.map(({ seq }) => seq))];

const sortValueOfProperty = (row, property) => {
  const value = TIMES.includes(property) ? Date.parse(row[property]) : row[property];
  if (typeof value === 'string') return sortValueOfText(value);
  return value === null ? null : Number(value);
};

/** Each column adds to the time of a scan, so it reads only those that it needs. */
const readScanned = (db, keys, { q, where, repeat, sort }) => {
  const hasFormula = where && comparisonsIn(where).some((part) => 'formula' in part);
  const columns = new Set([
    'seq',
    'capturedMs',
    'formId',
    'formVersion',
    ...(hasFormula ? FACTS : []),
  ]);
  if (q || where || repeat || sort?.key) columns.add('answers');
  if (sort?.property) columns.add(sort.property);
  const needsAuthor = columns.delete('submittedByName');
  return db
    .selectFrom('submissions')
    .select([...columns])
    .$if(needsAuthor, (query) =>
      query.select((eb) => nameOf(eb, 'submittedBy').as('submittedByName')),
    )
    .where(hasKeyIn(db, keys))
    .execute();
};

const findersByRun = new LruMap(2);

/**
 * A thread's job: the `Match`es that a `Scan` finds among the submissions with these keys. Jobs with
 * the same `runId` share what they have worked out.
 */
export const scanRecords = async (db, keys, scan, runId) => {
  const property = scan.sort?.property;
  const finders = findersByRun.get(runId) ?? {};
  findersByRun.set(runId, finders);
  const matches = [];
  for (const row of await readScanned(db, keys, scan)) {
    const { seq, capturedMs, formId, formVersion } = row;
    finders[formId] ??= [];
    if (!finders[formId][formVersion]) {
      const form = await findPublishedVersion(db, formId, formVersion);
      finders[formId][formVersion] = rowFinderFor(
        await withEntryLabels(db, form, { personal: true }),
        scan,
      );
    }
    for (const { place, path, value } of finders[formId][formVersion](row.answers, row)) {
      matches.push({
        seq,
        capturedMs,
        place,
        path,
        value: property ? sortValueOfProperty(row, property) : value,
      });
    }
  }
  return matches;
};

/** The `TableRow` of each match, in order. A record that has been deleted meanwhile is left out. */
export const readMatches = async (db, matches) => {
  const rows = await withNames(db.selectFrom('submissions').selectAll())
    .where(hasKeyIn(db, keysOf(matches)))
    .execute();
  const records = new Map(rows.map((row) => [row.seq, parseSubmission(row)]));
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
