const linksOf = (formId) => `/forms/${formId}/data-links`;

/** The `count` of an export's records, and about how many `bytes` its file has. */
export const exportSize = {
  name: 'exports.size',
  follows: ['forms'],
  request: ({ projectId, formId, ...params }) => ({ url: `/forms/${formId}/export-size`, params }),
};

export const dataLinks = {
  name: 'dataLinks.list',
  kind: 'list',
  follows: ['members', 'projects'],
  request: ({ formId }) => ({ url: linksOf(formId) }),
};

export const createDataLink = {
  name: 'dataLinks.create',
  needsConnection: true,
  request: ({ formId, ...data }) => ({ method: 'POST', url: linksOf(formId), data }),
};

export const revokeDataLink = {
  name: 'dataLinks.revoke',
  needsConnection: true,
  request: ({ id }) => ({ method: 'DELETE', url: `/data-links/${id}` }),
};
