import { hash } from 'node:crypto';
import { dayOfRecord } from '../../domain/indicators/entries.js';
import { aboutAnswer, flagsAgainstNorms } from '../../domain/quality/flags.js';
import { measureInterview, uniqueAnswersOf } from '../../domain/quality/interview.js';
import { normsOf } from '../../domain/quality/norms.js';
import { readWithForms } from '../summary/records.js';

// The reads behind flags and field progress. Each can run in a thread.

const TIMED = ['capturedAt', 'startedAt', 'openSeconds', 'answers'];
const PLACED = ['id', 'status', 'revision', 'submittedBy', 'capturedMs', 'lat', 'lng'];
const DATED = ['id', 'status', 'submittedBy', 'capturedMs', 'syncedAt', 'clockFlagged'];

const withAnswers = (row) => ({ ...row, answers: JSON.parse(row.answers) });

// Only a digest stays in memory, since the answer may be a person's number.
const digestOf = ({ identity }) => hash('sha1', identity, 'base64');

/** The keys of a form's records, or of those that changed between two positions of the log, with their `ids`. */
export const listChangedRecords = async (db, { formId, projectId }, after, upTo) => {
  const records = db.selectFrom('submissions').select('seq');
  if (after === undefined) {
    const rows = await records.where('formId', '=', formId).execute();
    return { ids: [], keys: rows.map(({ seq }) => seq).sort((one, other) => one - other) };
  }
  const rows = await db
    .selectFrom('changes')
    .leftJoin('submissions', 'submissions.id', 'recordId')
    .select(['recordId', 'submissions.seq', 'formId'])
    .distinct()
    .where((eb) => eb.between('changes.seq', after + 1, upTo))
    .where((eb) => eb.and({ topic: 'submissions', 'changes.projectId': projectId }))
    .execute();
  return {
    ids: rows.map(({ recordId }) => recordId),
    keys: rows.filter((row) => row.formId === formId).map(({ seq }) => seq),
  };
};

/** The `Trace` of each of these records. */
export const readTraces = async (db, keys, uniqueKeys) => {
  const columns = uniqueKeys.length > 0 ? [...PLACED, 'answers'] : PLACED;
  return (await readWithForms(db, keys, columns)).map(({ form, row }) => {
    const { id, seq, revision, submittedBy, capturedMs, lat, lng, status, answers } = row;
    const digests = answers && uniqueAnswersOf(form, JSON.parse(answers), uniqueKeys).map(digestOf);
    const isRejected = status === 'rejected';
    return { id, seq, revision, submittedBy, capturedMs, lat, lng, isRejected, digests };
  });
};

/** The `norms` of these records, and the ids of those that are `unusual` by them. */
export const readNorms = async (db, keys, uniqueKeys) => {
  const rows = await readWithForms(db, keys, ['id', ...TIMED]);
  const sample = rows.map(({ form, row }) => ({ form, record: withAnswers(row) }));
  const norms = normsOf(sample, uniqueKeys);
  const unusual = sample.filter(
    ({ form, record }) => flagsAgainstNorms(form, record, norms).length,
  );
  return { norms, unusual: new Set(unusual.map(({ record }) => record.id)) };
};

/**
 * @typedef {object} Inspection What a record's own answers tell.
 * @property {string} id The record's id.
 * @property {object[]} flags Its flags by the form's norms.
 * @property {object[]} uniques Its unique answers, each with the `digest` to look for in others.
 */

/** The `Inspection` of a record whose answers are parsed. */
export const inspect = (form, record, { norms, uniqueKeys }, measures) => ({
  id: record.id,
  flags: flagsAgainstNorms(form, record, norms, measures),
  uniques: uniqueAnswersOf(form, record.answers, uniqueKeys).map((answer) => ({
    digest: digestOf(answer),
    about: aboutAnswer(form, answer),
  })),
});

/** The `Inspection` of each of these records, with what field progress counts. */
export const inspectRecords = async (db, keys, rules, timeZone) =>
  (await readWithForms(db, keys, [...TIMED, ...DATED])).map(({ form, row }) => {
    const { seq, status, submittedBy, syncedAt } = row;
    const record = withAnswers(row);
    const measures = measureInterview(form, record);
    const day = timeZone && dayOfRecord(row, timeZone);
    return {
      seq,
      status,
      submittedBy,
      syncedAt,
      day,
      ...measures,
      ...inspect(form, record, rules, measures),
    };
  });
