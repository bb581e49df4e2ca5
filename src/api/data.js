// What the office reads and does in the data table. Its writes are not queued: each is a choice
// made on the record as it is now, and the server's verdict is wanted at once.

const follows = ['submissions'];

/** How many submissions, or rows of a repeat, the filters keep. */
export const submissionTotal = {
  name: 'submissions.total',
  follows,
  request: (filters) => ({ url: '/submissions', params: { ...filters, limit: 1, total: true } }),
  decode: ({ data }) => ({ total: data.total }),
};

export const submissionCounts = {
  name: 'submissions.counts',
  follows,
  request: ({ projectId }) => ({ url: `/projects/${projectId}/submission-counts` }),
};

export const formSubmitters = {
  name: 'submissions.submitters',
  follows,
  request: ({ formId }) => ({ url: `/forms/${formId}/submitters` }),
};

export const deletedSubmissions = {
  name: 'submissions.deleted',
  follows,
  kind: 'pages',
  request: ({ formId }) => ({ url: `/forms/${formId}/deleted-submissions` }),
};

export const activityPages = {
  name: 'activity.list',
  kind: 'pages',
  request: ({ orgId, action }) => ({ url: `/orgs/${orgId}/activity`, params: { action } }),
};

/** The `{ id, revision, status }` of every submission that the filters keep, as they are now. */
export const fetchRevisions = async (client, filters) =>
  (await client.request({ url: '/submissions/revisions', params: filters })).data.items;

const changeOf = (name, method, action = '') => ({
  name: `submissions.${name}`,
  needsConnection: true,
  request: ({ id, ...data }) => ({ method, url: `/submissions/${id}${action}`, data }),
});

export const editSubmission = changeOf('edit', 'patch');
export const undoEdit = changeOf('undo', 'post', '/undo');
export const deleteSubmission = {
  name: 'submissions.delete',
  needsConnection: true,
  request: ({ id }) => ({ method: 'delete', url: `/submissions/${id}` }),
};
export const restoreSubmission = changeOf('restore', 'post', '/restore');
export const eraseSubmission = changeOf('erase', 'post', '/erase');
