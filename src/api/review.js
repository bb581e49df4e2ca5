import { eachChange } from './previews.js';

const STATUS_AFTER = { approve: 'approved', reject: 'rejected' };

/** A submission as it will be once the server has this decision. */
export const afterReview = (record, { ids, decision, reason = null, unsent }) =>
  record && ids.includes(record.id)
    ? { ...record, status: STATUS_AFTER[decision], rejectReason: reason, unsent }
    : record;

/** Submissions, newest first, by `projectId`, `formId`, `status`, `from`, `to` and `onMap`. */
export const submissionPages = {
  name: 'submissions.list',
  kind: 'pages',
  request: (params) => ({ url: '/submissions', params }),
  preview: eachChange({
    'submissions.review': (rows, review, { status }) =>
      rows
        .map((row) => afterReview(row, review))
        .filter((row) => !status || row.status === status || row.unsent),
  }),
};

export const reviewSubmissions = {
  name: 'submissions.review',
  request: ({ ids, decision, reason }) =>
    ids.length === 1
      ? { method: 'POST', url: `/submissions/${ids[0]}/review`, data: { decision, reason } }
      : { method: 'POST', url: '/submissions/review', data: { ids, decision, reason } },
  // Decisions may overlap, so a project's all keep their order.
  record: ({ projectId }) => `review:${projectId}`,
  refreshes: [
    'submissions.list',
    'submissions.one',
    'submissions.mine',
    'map.points',
    'indicators.list',
    'indicators.report',
    'projects.list',
    'portfolios.list',
  ],
  title: ({ ids, decision }) => [`review.sync.${decision}`, { count: ids.length }],
};
