import { randomUUID } from 'node:crypto';
import { can } from '../../domain/roles.js';
import { accessToProject } from '../access/roles.js';
import { findRow } from '../db/rows.js';
import { ApiError, breaksRule, forbidden, malformed, notFound } from '../errors.js';
import { examineAnswers } from './answers.js';
import { AWAITING_REVIEW } from './review.js';

const refuseUnknownVersion = async (db, userId, { formId, formVersion }) => {
  const form = await findRow(db, 'forms', formId);
  if (!form) return notFound('form');
  if (!can((await accessToProject(db, userId, form.projectId)).role, 'submit')) return forbidden();
  return breaksRule('not_published', `Version ${formVersion} is not published`, 'formVersion');
};

/** The work on one record that needs no transaction. It gives an arrival, or `{ refusal }` with no row. */
const examine = async (db, findVersion, userId, record) => {
  // RFC 3339 lets a space stand for the T, which not every reader of our data would accept.
  const capturedAt = record.capturedAt.replace(/\s/, 'T').toUpperCase();
  const capturedMs = Date.parse(capturedAt);
  if (Number.isNaN(capturedMs)) {
    return { refusal: malformed('capturedAt must be an ISO 8601 time with an offset') };
  }
  const version = await findVersion(record.formId, record.formVersion);
  if (!version) return { refusal: await refuseUnknownVersion(db, userId, record) };
  const { columns, photoUrls, refusal } = examineAnswers(version, record.answers, capturedAt);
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
  // Faults in the answers are told only to someone who may submit, which the transaction settles.
  return { row, photoUrls, refusal: refusal?.pack(), formName: version.name };
};

const unpacked = (outcome) =>
  outcome.refusal ? { refusal: ApiError.unpack(outcome.refusal) } : outcome;

/**
 * Makes `ingest(userId, records)`, which stores records in order and gives each one's outcome:
 * `{ status, row }` or `{ refusal }`. Calls that arrive together share their statements.
 */
export const createIngest = async ({ db, gather }, findVersion) => {
  const store = await gather(new URL('./storing.js', import.meta.url));
  return async (userId, records) => {
    const examined = [];
    for (const record of records) examined.push(await examine(db, findVersion, userId, record));
    const arrivals = examined.filter(({ row }) => row);
    const outcomes = arrivals.length > 0 ? await store(arrivals) : [];
    return examined.map((found) => (found.row ? unpacked(outcomes.shift()) : found));
  };
};
