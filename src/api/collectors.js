const collectorsOf = (projectId) => `/projects/${projectId}/collectors`;

/** Who on a project has signed in, when each last synced, and the cards that are still unused. */
export const teamStatus = {
  name: 'projects.team',
  kind: 'list',
  request: ({ projectId }) => ({ url: `/projects/${projectId}/team` }),
};

/** The same `key` again makes no second set of accounts, as after a lost reply. */
export const addCollectors = {
  name: 'collectors.add',
  needsConnection: true,
  request: ({ projectId, names, key }) => ({
    method: 'POST',
    url: collectorsOf(projectId),
    data: { names },
    headers: { 'Idempotency-Key': key },
  }),
};

export const renewCodes = {
  name: 'collectors.renewCodes',
  needsConnection: true,
  request: ({ projectId, userIds }) => ({
    method: 'POST',
    url: `${collectorsOf(projectId)}/codes`,
    data: { userIds },
  }),
};

export const renameCollector = {
  name: 'collectors.rename',
  needsConnection: true,
  request: ({ projectId, userId, name }) => ({
    method: 'PATCH',
    url: `${collectorsOf(projectId)}/${userId}`,
    data: { name },
  }),
};

export const signOutCollector = {
  name: 'collectors.signOut',
  needsConnection: true,
  request: ({ projectId, userId }) => ({
    method: 'DELETE',
    url: `${collectorsOf(projectId)}/${userId}/sessions`,
  }),
};
