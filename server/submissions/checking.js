import { randomUUID } from 'node:crypto';
import { can } from '../../domain/roles.js';
import { accessToProject } from '../access/roles.js';
import { findRow } from '../db/rows.js';
import { breaksRule, malformed, notFound, refusalFor } from '../errors.js';
import { findPublishedVersion } from '../forms/versions.js';
import { listsChosenIn } from '../registers/namedEntries.js';
import { checkAnswers } from './answers.js';
import { AWAITING_REVIEW } from './review.js';

/**
 * @typedef {object} CheckedRecord A new submission that is ready to be stored.
 * @property {object} row Its row of `submissions`, less the columns that depend on when it is stored.
 * @property {object} version The form that it was made on.
 * @property {{ path: string, url: string }[]} photos Each photo, and the answer that holds it.
 * @property {object} [seen] What its device saw of the properties that it saves to an entry.
 */

/** The version that a record was made on, if the user may submit to it. */
const requireVersion = async (db, userId, { formId, formVersion }) => {
  const version = await findPublishedVersion(db, formId, formVersion);
  const form = version ?? (await findRow(db, 'forms', formId));
  if (!form) throw notFound('form');
  const { role } = await accessToProject(db, userId, form.projectId);
  if (!can(role, 'submit')) throw refusalFor(role);
  if (version) return version;
  throw breaksRule('not_published', `Version ${formVersion} is not published`, 'formVersion');
};

const readTime = (name, text) => {
  // RFC 3339 lets a space stand for the T, which not every reader of our data would accept.
  const time = text.replace(/\s/, 'T').toUpperCase();
  if (Number.isNaN(Date.parse(time)))
    throw malformed(`${name} must be an ISO 8601 time with an offset`);
  return time;
};

/** Makes every check on a new record that needs no transaction. Gives a `CheckedRecord`, or throws. */
export const checkRecord = async (db, userId, record, authorId = userId) => {
  const capturedAt = readTime('capturedAt', record.capturedAt);
  const version = await requireVersion(db, userId, record);
  const row = {
    id: record.id ?? randomUUID(),
    projectId: version.projectId,
    formId: record.formId,
    formVersion: record.formVersion,
    taskId: record.taskId ?? null,
    submittedBy: authorId,
    deliveredBy: null,
    revision: 0,
    capturedAt,
    capturedMs: Date.parse(capturedAt),
    startedAt: readTime('startedAt', record.startedAt ?? capturedAt),
    // A clock that was set back during the interview must not cost the record.
    openSeconds: record.openSeconds >= 0 ? record.openSeconds : null,
    language: record.language || null,
    ...AWAITING_REVIEW,
  };
  const { answers, entrySeen: seen } = record;
  // A device has read its own copy of the register. A program may leave its look-ups to the server.
  const registers = seen ? undefined : await listsChosenIn(db, version, answers, userId);
  const { columns, photos, error } = await checkAnswers(db, version, row, answers, registers);
  if (error) throw error;
  return { row: Object.assign(row, columns), version, photos, seen };
};
