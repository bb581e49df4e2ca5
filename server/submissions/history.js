import { logActivity } from '../activity/log.js';
import { insertRows, now } from '../db/rows.js';
import { nameOf } from './describe.js';

/**
 * @typedef {object} RecordEvent One step in a record's history. Only an erasure removes any.
 * @property {number} id Rises with time. The first submission's is 0.
 * @property {string} action `submitted`, `approved`, `rejected`, `corrected`, `edited`, `deleted` or
 *   `restored`.
 * @property {string} userId Who did it. `userName` has their name.
 * @property {string} createdAt When.
 * @property {string | null} [reason] Why.
 * @property {object | null} [answersBefore] The answers that a correction or an edit replaced.
 * @property {number | null} [undoes] The id of the edit that this one took back.
 */

/** Adds the same event to the history of each of these rows of `submissions`. */
export const addEvents = (trx, rows, event) =>
  insertRows(
    trx,
    'submissionEvents',
    rows.map(({ id }) => ({ submissionId: id, createdAt: now(), ...event })),
  );

/** Tells the activity log of something done to each of these records. */
export const logRecordActivity = (trx, rows, activity) =>
  logActivity(
    trx,
    rows.map(({ id, projectId, formId }) => ({ submissionId: id, projectId, formId, ...activity })),
  );

/** A record's `RecordEvent`s, oldest first. Its arrival is not stored as one, since its row says it all. */
export const readEvents = async (db, { id, submittedBy, submittedByName, syncedAt }) => {
  const later = await db
    .selectFrom('submissionEvents')
    .select(['seq as id', 'action', 'userId', 'createdAt', 'reason', 'answersBefore', 'undoes'])
    .select((eb) => nameOf(eb, 'userId').as('userName'))
    .where('submissionId', '=', id)
    .orderBy('seq')
    .execute();
  const author = { userId: submittedBy, userName: submittedByName };
  return [
    { id: 0, action: 'submitted', ...author, createdAt: syncedAt },
    ...later.map((event) => ({ ...event, answersBefore: JSON.parse(event.answersBefore) })),
  ];
};

/** Each change of a stored row's answers, as `{ id, action, before, after }` with both as JSON text. */
export const readAnswerChanges = async (db, { id, answers }) => {
  const changes = await db
    .selectFrom('submissionEvents')
    .select(['seq as id', 'action', 'answersBefore as before'])
    .where('submissionId', '=', id)
    .where('answersBefore', 'is not', null)
    .orderBy('seq')
    .execute();
  return changes.map((change, at) => ({ ...change, after: changes[at + 1]?.before ?? answers }));
};
