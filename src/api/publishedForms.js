/** One published version, whole. It never changes, so it is downloaded once and kept. */
export const formVersion = {
  name: 'forms.version',
  permanent: true,
  request: ({ formId, version }) => ({ url: `/forms/${formId}/versions/${version}` }),
};

/** A project's forms, without their questions. */
export const projectForms = {
  name: 'forms.list',
  kind: 'list',
  request: ({ projectId }) => ({ url: '/forms', params: { projectId, summary: true } }),
  brings: (forms) =>
    forms
      .filter(({ publishedVersion }) => publishedVersion)
      .map(({ id, publishedVersion }) => [formVersion, { formId: id, version: publishedVersion }]),
};
