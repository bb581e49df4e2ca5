import { randomUUID } from 'node:crypto';
import { can } from '../../domain/roles.js';
import { accessToProject } from '../access/roles.js';
import { findRow } from '../db/rows.js';
import { breaksRule, malformed, notFound, refusalFor } from '../errors.js';
import { checkAnswers } from './answers.js';
import { AWAITING_REVIEW } from './review.js';

/**
 * @typedef {object} CheckedRecord A new submission that is ready to be stored.
 * @property {object} row Its row of `submissions`, less the columns that depend on when it is stored.
 * @property {{ path: string, url: string }[]} photos Each photo, and the answer that holds it.
 */

/** The version that a record was made on, if the user may submit to it. */
const requireVersion = async (db, findVersion, userId, { formId, formVersion }) => {
  const version = await findVersion(formId, formVersion);
  const form = version ?? (await findRow(db, 'forms', formId));
  if (!form) throw notFound('form');
  const { role } = await accessToProject(db, userId, form.projectId);
  if (!can(role, 'submit')) throw refusalFor(role);
  if (version) return version;
  throw breaksRule('not_published', `Version ${formVersion} is not published`, 'formVersion');
};

/** Makes every check on a new record that needs no transaction. Gives a `CheckedRecord`, or throws. */
export const checkRecord = async (db, findVersion, userId, record) => {
  // RFC 3339 lets a space stand for the T, which not every reader of our data would accept.
  const capturedAt = record.capturedAt.replace(/\s/, 'T').toUpperCase();
  const capturedMs = Date.parse(capturedAt);
  if (Number.isNaN(capturedMs)) {
    throw malformed('capturedAt must be an ISO 8601 time with an offset');
  }
  const version = await requireVersion(db, findVersion, userId, record);
  const { columns, photos, error } = checkAnswers(version, record.answers, capturedAt);
  if (error) throw error;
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
    ...columns,
  };
  return { row, photos };
};
