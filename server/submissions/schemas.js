import { MAX_NAME_LENGTH } from '../../domain/limits.js';
import { NOT_REJECTED } from '../../domain/reviews.js';
import { versionNumber } from '../forms/schemas.js';
import * as is from '../http/schemas.js';
import { NARROWINGS } from './narrowings.js';

export const status = is.oneOf(['submitted', 'approved', 'rejected']);

const described = (description, more) => ({ ...is.text, description, ...more });

/** What the list, exports, the summary and the map all take. */
export const filters = {
  formId: is.id,
  status: is.oneOf([...status.enum, NOT_REJECTED]),
  from: is.date,
  to: is.date,
  mine: is.flag,
  submittedBy: is.id,
  q: described('Words in any answer or choice label', { maxLength: MAX_NAME_LENGTH }),
  where: described('A condition, as JSON'),
  sort: described("KEY or -KEY: a question's key, or meta/PROPERTY"),
  repeat: described('The key of a repeat, for its rows in place of records'),
  language: described('The language of choice labels'),
  ...Object.fromEntries(Object.entries(NARROWINGS).map(([name, { schema }]) => [name, schema])),
};

export const newSubmission = is.object(
  { formId: is.id, formVersion: versionNumber, answers: is.anyObject, capturedAt: is.timestamp },
  {
    id: is.id,
    taskId: is.orNull(is.id),
    startedAt: is.orNull(is.timestamp),
    openSeconds: is.orNull(is.number),
    entrySeen: is.orNull(is.anyObject),
    language: is.orNull({ ...is.text, maxLength: MAX_NAME_LENGTH }),
  },
);

export const submission = is.record({
  ...newSubmission.properties,
  projectId: is.id,
  formName: is.text,
  status,
  revision: is.count,
  submittedBy: is.id,
  submittedByName: is.text,
  deliveredBy: is.orNull(is.id),
  deliveredByName: is.orNull(is.text),
  syncedAt: is.timestamp,
  lat: is.orNull(is.number),
  lng: is.orNull(is.number),
  accuracyM: is.orNull(is.number),
  photoUrls: is.listOf(is.text),
  clockFlagged: is.flag,
  mocked: is.flag,
  rejectReason: is.orNull(is.text),
  reviewedBy: is.orNull(is.id),
  reviewedByName: is.orNull(is.text),
  reviewedAt: is.orNull(is.timestamp),
  flags: is.listOf(is.record({ code: is.text, key: is.text, message: is.text })),
  dismissedFlags: is.listOf(is.anyObject),
  history: is.listOf(is.anyObject),
  events: is.listOf(is.anyObject),
});
