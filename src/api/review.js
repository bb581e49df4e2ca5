import { keepsStatus, STATUS_AFTER } from '../../domain/reviews.js';
import { eachChange } from './previews.js';

/** A submission as it will be once the server has this decision, unless it has changed since. */
export const afterReview = (record, { seen, decision, reason = null, unsent }) => {
  const read = record && seen.find(({ id }) => id === record.id);
  return read && read.revision === record.revision && read.status === record.status
    ? { ...record, status: STATUS_AFTER[decision], rejectReason: reason, unsent }
    : record;
};

const latestCapturedFirst = (one, other) =>
  Date.parse(other.capturedAt) - Date.parse(one.capturedAt);

/** Submissions, newest first, by the filters of `GET /submissions`. */
export const submissionPages = {
  name: 'submissions.list',
  follows: ['submissions'],
  // Under these filters, only the server knows a row's place, or one record's change moves others.
  byRow: {
    order: ({ sort, repeat, flag, figure }) =>
      sort || repeat || flag || figure ? undefined : latestCapturedFirst,
  },
  kind: 'pages',
  request: (params) => ({ url: '/submissions', params }),
  preview: eachChange({
    'submissions.review': (rows, review, { status }) =>
      rows
        .map((row) => afterReview(row, review))
        .filter((row) => keepsStatus(status, row.status) || row.unsent),
  }),
};

/** What a decision says of a submission, so that the server can refuse a stale one. */
export const asSeen = ({ id, revision, status }) => ({ id, revision, status });

export const reviewSubmissions = {
  name: 'submissions.review',
  request: ({ seen, decision, reason }) => {
    const ids = seen.map(({ id }) => id);
    const data = { decision, reason, seen };
    return ids.length === 1
      ? { method: 'POST', url: `/submissions/${ids[0]}/review`, data }
      : { method: 'POST', url: '/submissions/review', data: { ...data, ids } };
  },
  // A refused decision must not hold up those on other answers. `seen` guards any that overlap.
  record: ({ seen: [{ id, revision }] }) => `review:${id}:${revision}`,
  splitsBy: 'seen',
  title: ({ seen, decision }) => [`review.sync.${decision}`, { count: seen.length }],
};
