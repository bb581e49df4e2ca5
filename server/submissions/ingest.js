import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { can } from '../../domain/roles.js';
import { accessToProject, projectAccess } from '../access/roles.js';
import { findRow, inChunks, now } from '../db/rows.js';
import { breaksRule, conflict, forbidden, malformed, notFound } from '../errors.js';
import { findUploaders } from '../uploads/queries.js';
import { claimPhotos, examineAnswers, refuseStrangePhotos } from './answers.js';
import { isWrongClock } from './clock.js';
import { afterReceiving } from './consequences.js';
import { AWAITING_REVIEW } from './review.js';

const refuseUnknownVersion = async (db, userId, { formId, formVersion }) => {
  const form = await findRow(db, 'forms', formId);
  if (!form) return notFound('form');
  if (!can((await accessToProject(db, userId, form.projectId)).role, 'submit')) return forbidden();
  return breaksRule('not_published', `Version ${formVersion} is not published`, 'formVersion');
};

/** The work on one record that needs no transaction. It gives an arrival, or `{ outcome }`. */
const examine = async (db, findVersion, userId, given) => {
  // RFC 3339 lets a space stand for the T, which not every reader of our data would accept.
  const record = { ...given, capturedAt: given.capturedAt.replace(/\s/, 'T').toUpperCase() };
  const capturedMs = Date.parse(record.capturedAt);
  if (Number.isNaN(capturedMs)) {
    return {
      outcome: { refusal: malformed('capturedAt must be an ISO 8601 time with an offset') },
    };
  }
  const version = await findVersion(record.formId, record.formVersion);
  if (!version) return { outcome: { refusal: await refuseUnknownVersion(db, userId, record) } };
  const content = examineAnswers(version, record.answers, record.capturedAt);
  return { userId, record, capturedMs, projectId: version.projectId, content };
};

/** The projects that each arrival's author may submit to, by `${userId} ${projectId}`. */
const findOpenProjects = async (trx, arrivals) => {
  const distinct = (name) => [...new Set(arrivals.map((arrival) => arrival[name]))];
  const rows = await projectAccess(trx)
    .select(['projects.id', 'startDate', 'timeZone', 'memberships.userId', 'role'])
    .where('projects.id', 'in', distinct('projectId'))
    .where('memberships.userId', 'in', distinct('userId'))
    .execute();
  const open = rows.filter(({ role }) => can(role, 'submit'));
  return new Map(open.map((row) => [`${row.userId} ${row.id}`, row]));
};

const toRow = ({ userId, record, capturedMs, content }, project, syncedAt) => ({
  id: record.id ?? randomUUID(),
  projectId: project.id,
  formId: record.formId,
  formVersion: record.formVersion,
  taskId: record.taskId ?? null,
  submittedBy: userId,
  status: 'submitted',
  revision: 0,
  capturedAt: record.capturedAt,
  capturedMs,
  syncedAt,
  clockFlagged: isWrongClock(capturedMs, Date.parse(syncedAt), project),
  ...content.columns,
});

/** Gives each arrival its `row`, or else its `outcome`. */
const admit = async (trx, arrivals) => {
  const projects = await findOpenProjects(trx, arrivals);
  const uploaders = await findUploaders(
    trx,
    arrivals.flatMap(({ content }) => content.photoUrls ?? []),
  );
  const syncedAt = now();
  for (const arrival of arrivals) {
    const { userId, content } = arrival;
    const project = projects.get(`${userId} ${arrival.projectId}`);
    const refusal = project
      ? (content.refusal ?? refuseStrangePhotos(content, userId, uploaders))
      : forbidden();
    if (refusal) arrival.outcome = { refusal };
    else arrival.row = toRow(arrival, project, syncedAt);
  }
};

/** Inserts rows in order, and gives those arrivals whose id was new. */
const insertNew = async (trx, arrivals) => {
  const inserted = await trx
    .insertInto('submissions')
    .values(arrivals.map(({ row }) => row))
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id')
    .execute();
  const ids = new Set(inserted.map(({ id }) => id));
  // Of two copies in one statement, the first was stored.
  return arrivals.filter(({ row }) => ids.delete(row.id));
};

const SAME_IN_A_REPEAT = ['submittedBy', 'formId', 'formVersion', 'taskId', 'capturedMs'];

/** A late copy is still a repeat after the record has been corrected. */
const judgeRepeat = async (trx, { row, content }) => {
  const stored = await findRow(trx, 'submissions', row.id);
  const earlier = await trx
    .selectFrom('earlierAnswers')
    .select('answers')
    .where('submissionId', '=', row.id)
    .execute();
  const given = JSON.parse(content.columns.answers);
  const isRepeat =
    SAME_IN_A_REPEAT.every((column) => stored[column] === row[column]) &&
    [stored, ...earlier].some(({ answers }) => isDeepStrictEqual(JSON.parse(answers), given));
  if (isRepeat) return { status: 200, row: stored };
  return { refusal: conflict('id_taken', 'A different submission has this id') };
};

const storeTogether = async (trx, arrivals) => {
  await admit(trx, arrivals);
  const admitted = arrivals.filter(({ row }) => row);
  const fresh = admitted.length > 0 ? await insertNew(trx, admitted) : [];
  for (const arrival of fresh)
    arrival.outcome = { status: 201, row: { ...arrival.row, ...AWAITING_REVIEW } };
  for (const arrival of admitted) arrival.outcome ??= await judgeRepeat(trx, arrival);
  if (fresh.length === 0) return;
  await claimPhotos(
    trx,
    fresh.map(({ row, content }) => ({ id: row.id, photoUrls: content.photoUrls })),
  );
  await afterReceiving(
    trx,
    fresh.map(({ outcome }) => outcome.row),
  );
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
