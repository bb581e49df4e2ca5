import { toBase64 } from './base64.js';

/** A form's list, as `{ columns, rows }`, or its picture, as `{ uri }`. Forms share it by hash. */
export const formFile = {
  name: 'forms.file',
  permanent: true,
  key: ({ hash }) => hash,
  request: ({ formId, hash, kind }) => ({
    url: `/forms/${formId}/file-contents/${hash}`,
    ...(kind === 'picture' && { responseType: 'arraybuffer' }),
  }),
  decode: ({ data, headers }) =>
    data.rows ? data : { uri: `data:${headers['content-type']};base64,${toBase64(data)}` },
};

/** One published version, whole. It never changes, so it is downloaded once and kept. */
export const formVersion = {
  name: 'forms.version',
  permanent: true,
  request: ({ formId, version }) => ({ url: `/forms/${formId}/versions/${version}` }),
  brings: ({ id, files }) =>
    (files ?? []).map(({ hash, kind }) => [formFile, { formId: id, hash, kind }]),
};

/** A project's forms, without their questions. */
export const projectForms = {
  name: 'forms.list',
  sortsByName: true,
  follows: ['forms'],
  kind: 'list',
  request: ({ projectId }) => ({ url: '/forms', params: { projectId, summary: true } }),
  brings: (forms) =>
    forms
      .filter(({ publishedVersion }) => publishedVersion)
      .map(({ id, publishedVersion }) => [formVersion, { formId: id, version: publishedVersion }]),
};
