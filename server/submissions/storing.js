import { isDeepStrictEqual } from 'node:util';
import { can } from '../../domain/roles.js';
import { distinct, findRow, findRows, inChunks, insertNewRows, now } from '../db/rows.js';
import { conflict, forbidden } from '../errors.js';
import { readAudiences } from '../notifications/audience.js';
import { notifyOfSubmissions } from '../notifications/submissionEvents.js';
import { findUploaders } from '../uploads/queries.js';
import { claimPhotos, refuseStrangePhotos } from './answers.js';
import { isWrongClock } from './clock.js';

const rowsOf = (arrivals) => arrivals.map(({ row }) => row);

const maySubmit = (userId, { people }) =>
  people.some((person) => person.userId === userId && can(person.role, 'submit'));

/** Completes the rows of the arrivals that may be stored, and gives the rest their `outcome`. */
const admit = async (trx, arrivals, projects) => {
  const uploaders = await findUploaders(
    trx,
    arrivals.flatMap(({ photoUrls }) => photoUrls ?? []),
  );
  const syncedAt = now();
  const receivedMs = Date.parse(syncedAt);
  for (const arrival of arrivals) {
    const { row, photoUrls } = arrival;
    const project = projects.get(row.projectId);
    const refusal = maySubmit(row.submittedBy, project)
      ? (arrival.refusal ?? refuseStrangePhotos(row, photoUrls, uploaders)?.pack())
      : forbidden().pack();
    if (refusal) arrival.outcome = { refusal };
    row.syncedAt = syncedAt;
    row.clockFlagged = isWrongClock(row.capturedMs, receivedMs, project);
  }
  return arrivals.filter(({ outcome }) => !outcome);
};

/** A task may be deleted while its record waits on a phone, so a wrong one costs only the link. */
const unlinkStrangeTasks = async (trx, rows) => {
  const tasks = await findRows(trx, 'tasks', distinct(rows, 'taskId').filter(Boolean), [
    'projectId',
  ]);
  for (const row of rows) if (tasks.get(row.taskId)?.projectId !== row.projectId) row.taskId = null;
};

const SAME_IN_A_REPEAT = ['submittedBy', 'formId', 'formVersion', 'capturedMs'];

/** A late copy is still a repeat after the record has been corrected. */
const judgeRepeat = async (trx, row) => {
  const stored = await findRow(trx, 'submissions', row.id);
  const earlier = await trx
    .selectFrom('earlierAnswers')
    .select('answers')
    .where('submissionId', '=', row.id)
    .execute();
  const given = JSON.parse(row.answers);
  // Between two copies, their task may have been made or deleted.
  const namesOtherTask = stored.taskId && row.taskId && stored.taskId !== row.taskId;
  const isRepeat =
    !namesOtherTask &&
    SAME_IN_A_REPEAT.every((column) => stored[column] === row[column]) &&
    [stored, ...earlier].some(({ answers }) => isDeepStrictEqual(JSON.parse(answers), given));
  if (isRepeat) return { status: 200, row: stored };
  return { refusal: conflict('id_taken', 'A different submission has this id').pack() };
};

/** Other server processes may be storing records at the same time. */
const storeTogether = async (trx, arrivals) => {
  const projects = await readAudiences(
    trx,
    distinct(rowsOf(arrivals), 'projectId'),
    distinct(rowsOf(arrivals), 'submittedBy'),
  );
  const admitted = await admit(trx, arrivals, projects);
  await unlinkStrangeTasks(trx, rowsOf(admitted));
  const inserted = new Set(await insertNewRows(trx, 'submissions', ['id'], rowsOf(admitted)));
  for (const arrival of admitted) {
    const { row } = arrival;
    arrival.outcome = inserted.has(row) ? { status: 201, row } : await judgeRepeat(trx, row);
  }
  const fresh = admitted.filter(({ row }) => inserted.has(row));
  if (fresh.length === 0) return;
  await claimPhotos(
    trx,
    fresh.map(({ row, photoUrls }) => ({ id: row.id, photoUrls })),
  );
  await notifyOfSubmissions(trx, rowsOf(fresh));
};

/** Stores each call's arrivals, and gives their outcomes. Refusals come and go packed. */
export default async (trx, calls) => {
  for (const arrivals of inChunks(calls.flat())) await storeTogether(trx, arrivals);
  return calls.map((arrivals) => arrivals.map(({ outcome }) => outcome));
};
