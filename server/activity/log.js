import { insertRows, now } from '../db/rows.js';

/**
 * @typedef {object} Activity Something done with records, which admins can look up. It must hold
 *   no answer, since it outlasts an erasure.
 * @property {string} action Such as `edited`, `erased` or `downloaded`.
 * @property {string | null} userId Who did it, or null for the server's upkeep.
 * @property {string} projectId Where.
 * @property {string} [formId] The form, if it is about one.
 * @property {string} [submissionId] The record, if it is about one.
 * @property {string} [reason] Why, in the person's words.
 * @property {object} [details] More about it, such as a download's format.
 */

/** Adds each `Activity` to the log. */
export const logActivity = (trx, entries) =>
  insertRows(
    trx,
    'activity',
    entries.map(({ formId = null, submissionId = null, reason = null, details = {}, ...rest }) => ({
      ...{ ...rest, formId, submissionId, reason },
      details: JSON.stringify(details),
      createdAt: now(),
    })),
  );
