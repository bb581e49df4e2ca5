/** A project's registers, without their entries: src/services/registers keeps those. */
export const projectRegisters = {
  name: 'registers.list',
  kind: 'list',
  sortsByName: true,
  follows: ['registers', 'forms'],
  request: ({ projectId }) => ({ url: `/projects/${projectId}/registers` }),
};

const entryUrl = ({ registerId, entryId }) => `/registers/${registerId}/entries/${entryId}`;

/** An entry's records and changes. It is not stored, so that an erasure has no copy to find. */
export const entryTimeline = {
  name: 'registers.timeline',
  cache: false,
  follows: ['registers', 'submissions'],
  request: (arg) => ({ url: entryUrl(arg) }),
};

export const registerCoverage = {
  name: 'registers.coverage',
  follows: ['registers', 'submissions', 'projects'],
  request: ({ registerId, formId, frequency, missedIn }) => ({
    url: `/registers/${registerId}/coverage`,
    params: { formId, frequency, missedIn },
  }),
};

const online = (name, request) => ({ name: `registers.${name}`, needsConnection: true, request });

export const createRegister = online('create', ({ projectId, ...data }) => ({
  method: 'post',
  url: `/projects/${projectId}/registers`,
  data,
}));

export const changeRegister = online('change', ({ id, ...data }) => ({
  method: 'patch',
  url: `/registers/${id}`,
  data,
}));

export const deleteRegister = online('delete', ({ id }) => ({
  method: 'delete',
  url: `/registers/${id}`,
}));

export const importSheet = online('import', ({ id, sheet }) => ({
  method: 'post',
  url: `/registers/${id}/sheets`,
  data: sheet,
}));

export const mergeEntry = online('merge', ({ into, ...arg }) => ({
  method: 'post',
  url: `${entryUrl(arg)}/merge`,
  data: { into },
}));

export const eraseEntry = online('erase', ({ reason, withRecords, ...arg }) => ({
  method: 'post',
  url: `${entryUrl(arg)}/erase`,
  data: { reason, withRecords },
}));

// These two take `{ projectId, registerId, entryId, label, body, entryEffects }`.
const queued = {
  record: ({ entryId }) => `entry:${entryId}`,
  // An entry that a record made has that record's id.
  dependsOn: ({ entryId }) => [`submission:${entryId}`],
};

export const addEntry = {
  ...queued,
  name: 'registers.addEntry',
  request: ({ registerId, entryId, body }) => ({
    method: 'post',
    url: `/registers/${registerId}/entries`,
    data: { ...body, id: entryId },
  }),
  title: ({ label }) => ['registers.sync.add', { label }],
};

export const editEntry = {
  ...queued,
  name: 'registers.editEntry',
  request: (arg) => ({ method: 'patch', url: entryUrl(arg), data: arg.body }),
  title: ({ label }) => ['registers.sync.edit', { label }],
};
