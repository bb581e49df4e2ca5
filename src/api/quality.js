const aboutForm = (name, follows, more) => ({
  name: `forms.${name}`,
  follows,
  request: ({ projectId, formId, ...params }) => ({ url: `/forms/${formId}/${name}`, params }),
  ...more,
});

/** A form's summary, by the data screen's filters, `by`, `first` and `language`. It can be too long to store. */
export const formSummary = aboutForm('summary', ['submissions', 'forms'], { cache: false });

export const formProgress = aboutForm('progress', ['submissions', 'forms', 'members', 'results']);

export const saveSampleTarget = {
  name: 'forms.target',
  needsConnection: true,
  request: ({ formId, ...data }) => ({ method: 'PUT', url: `/forms/${formId}/target`, data }),
};

const flagWrite = (action) => ({
  name: `flags.${action}`,
  needsConnection: true,
  request: ({ id, ...data }) => ({
    method: 'POST',
    url: `/submissions/${id}/flags/${action}`,
    data,
  }),
});

export const dismissFlag = flagWrite('dismiss');
export const raiseFlag = flagWrite('raise');
