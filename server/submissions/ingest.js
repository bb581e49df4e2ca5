import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { can } from '../../domain/roles.js';
import { accessToProject } from '../access/roles.js';
import { compiledForLists, distinct, findRow, inChunks, insertingNew, now } from '../db/rows.js';
import { breaksRule, conflict, forbidden, malformed, notFound } from '../errors.js';
import { readAudiencesOf, tellOfArrivals } from '../notifications/submissionEvents.js';
import { findUploaders } from '../uploads/queries.js';
import { claimPhotos, examineAnswers, refuseStrangePhotos } from './answers.js';
import { isWrongClock } from './clock.js';
import { AWAITING_REVIEW } from './review.js';

const refuseUnknownVersion = async (db, userId, { formId, formVersion }) => {
  const form = await findRow(db, 'forms', formId);
  if (!form) return notFound('form');
  if (!can((await accessToProject(db, userId, form.projectId)).role, 'submit')) return forbidden();
  return breaksRule('not_published', `Version ${formVersion} is not published`, 'formVersion');
};

/** The work on one record that needs no transaction. It gives an arrival, or `{ outcome }`. */
const examine = async (db, findVersion, userId, record) => {
  // RFC 3339 lets a space stand for the T, which not every reader of our data would accept.
  const capturedAt = record.capturedAt.replace(/\s/, 'T').toUpperCase();
  const capturedMs = Date.parse(capturedAt);
  if (Number.isNaN(capturedMs)) {
    return {
      outcome: { refusal: malformed('capturedAt must be an ISO 8601 time with an offset') },
    };
  }
  const version = await findVersion(record.formId, record.formVersion);
  if (!version) return { outcome: { refusal: await refuseUnknownVersion(db, userId, record) } };
  const content = examineAnswers(version, record.answers, capturedAt);
  const row = {
    id: record.id ?? randomUUID(),
    projectId: version.projectId,
    formId: record.formId,
    formVersion: record.formVersion,
    taskId: record.taskId ?? null,
    submittedBy: userId,
    revision: 0,
    capturedAt,
    capturedMs,
    ...AWAITING_REVIEW,
    ...content.columns,
  };
  return { row, content, formName: version.name };
};

const rowsOf = (arrivals) => arrivals.map(({ row }) => row);

const maySubmit = (userId, { people }) =>
  people.some((person) => person.userId === userId && can(person.role, 'submit'));

/** Completes the rows of the arrivals that may be stored, and gives the rest their `outcome`. */
const admit = async (trx, arrivals, projects) => {
  const uploaders = await findUploaders(
    trx,
    arrivals.flatMap(({ content }) => content.photoUrls ?? []),
  );
  const syncedAt = now();
  const receivedMs = Date.parse(syncedAt);
  for (const arrival of arrivals) {
    const { row, content } = arrival;
    const project = projects.get(row.projectId);
    const refusal = maySubmit(row.submittedBy, project)
      ? (content.refusal ?? refuseStrangePhotos(content, row.submittedBy, uploaders))
      : forbidden();
    if (refusal) arrival.outcome = { refusal };
    row.syncedAt = syncedAt;
    row.clockFlagged = isWrongClock(row.capturedMs, receivedMs, project);
  }
  return arrivals.filter(({ outcome }) => !outcome);
};

const findTasks = compiledForLists((db, ids) =>
  db.selectFrom('tasks').select(['id', 'projectId']).where('id', 'in', ids),
);

/** A task may be deleted while its record waits on a phone, so a wrong one costs only the link. */
const unlinkStrangeTasks = async (trx, rows) => {
  const tasks = await findTasks(trx, distinct(rows, 'taskId').filter(Boolean));
  const projectIds = new Map(tasks.map(({ id, projectId }) => [id, projectId]));
  for (const row of rows) if (projectIds.get(row.taskId) !== row.projectId) row.taskId = null;
};

const insertNewRows = insertingNew('submissions', ['id']);

const SAME_IN_A_REPEAT = ['submittedBy', 'formId', 'formVersion', 'capturedMs'];

/** A late copy is still a repeat after the record has been corrected. */
const judgeRepeat = async (trx, { row, content }) => {
  const stored = await findRow(trx, 'submissions', row.id);
  const earlier = await trx
    .selectFrom('earlierAnswers')
    .select('answers')
    .where('submissionId', '=', row.id)
    .execute();
  const given = JSON.parse(content.columns.answers);
  // Between two copies, their task may have been made or deleted.
  const namesOtherTask = stored.taskId && row.taskId && stored.taskId !== row.taskId;
  const isRepeat =
    !namesOtherTask &&
    SAME_IN_A_REPEAT.every((column) => stored[column] === row[column]) &&
    [stored, ...earlier].some(({ answers }) => isDeepStrictEqual(JSON.parse(answers), given));
  if (isRepeat) return { status: 200, row: stored };
  return { refusal: conflict('id_taken', 'A different submission has this id') };
};

/** Other server processes may be storing records at the same time. */
const storeTogether = async (trx, arrivals) => {
  const projects = await readAudiencesOf(trx, rowsOf(arrivals));
  const admitted = await admit(trx, arrivals, projects);
  await unlinkStrangeTasks(trx, rowsOf(admitted));
  const inserted = new Set(await insertNewRows(trx, rowsOf(admitted)));
  for (const arrival of admitted) {
    const { row } = arrival;
    arrival.outcome = inserted.has(row) ? { status: 201, row } : await judgeRepeat(trx, arrival);
  }
  const fresh = admitted.filter(({ row }) => inserted.has(row));
  if (fresh.length === 0) return;
  await claimPhotos(
    trx,
    fresh.map(({ row, content }) => ({ id: row.id, photoUrls: content.photoUrls })),
  );
  await tellOfArrivals(trx, new Map(fresh.map(({ row, formName }) => [row, formName])), projects);
};

/**
 * Makes `ingest(userId, records)`, which stores records in order and gives each one's outcome:
 * `{ status, row }` or `{ refusal }`. Calls that arrive together share their statements.
 */
export const createIngest = ({ db, gather }, findVersion) => {
  const store = gather(async (trx, calls) => {
    for (const arrivals of inChunks(calls.flat())) await storeTogether(trx, arrivals);
    return calls;
  });
  return async (userId, records) => {
    const arrivals = [];
    for (const record of records) arrivals.push(await examine(db, findVersion, userId, record));
    const undecided = arrivals.filter(({ outcome }) => !outcome);
    if (undecided.length > 0) await store(undecided);
    return arrivals.map(({ outcome }) => outcome);
  };
};
