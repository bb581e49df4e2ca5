import { eachChange, withChange, withoutRow, withRow } from './previews';
import { projectForms } from './publishedForms';

const urlOf = ({ id }) => `/forms/${id}`;

const NEW_FORM = {
  version: 1,
  status: 'draft',
  revision: 1,
  publishedVersion: null,
  publishedTypes: {},
  versions: [],
  retired: false,
};

const asDraft = (form, change) => ({
  ...form,
  ...change,
  status: 'draft',
  version: (form.publishedVersion ?? 0) + 1,
});

const ifSame =
  (preview) =>
  (form, change, { id }) =>
    change.id === id ? preview(form, change) : form;

/** A form's newest version, whole: for a manager, the draft if there is one. */
export const wholeForm = {
  name: 'forms.one',
  follows: ['forms'],
  request: (arg) => ({ url: urlOf(arg) }),
  preview: eachChange({
    'forms.create': ifSame((form, change) => form ?? { ...NEW_FORM, ...change }),
    'forms.saveDraft': ifSame((form, change) => form && asDraft(form, change)),
    // A copy of the discarded draft must not be edited or duplicated.
    'forms.discardDraft': ifSame((form) =>
      form?.version === form?.publishedVersion ? form : undefined,
    ),
  }),
};

/** The forms of all the user's projects, without their questions. */
export const formsEverywhere = {
  name: 'forms.everywhere',
  kind: 'list',
  follows: ['forms'],
  request: () => ({ url: '/forms', params: { summary: true } }),
};

/** A project's forms, with the manager's unsent changes over them. */
export const listedForms = {
  ...projectForms,
  preview: eachChange({
    'forms.create': (forms, { id, projectId, name, unsent }, arg) =>
      projectId === arg.projectId && !forms.some((form) => form.id === id)
        ? withRow(forms, { ...NEW_FORM, id, projectId, name, unsent })
        : forms,
    'forms.saveDraft': (forms, { id, name, unsent }) =>
      forms.map((form) => (form.id === id ? asDraft(form, { name, unsent }) : form)),
    'forms.discardDraft': (forms, { id, publishedVersion, unsent }) =>
      publishedVersion
        ? withChange(forms, { id, status: 'published', version: publishedVersion, unsent })
        : withoutRow(forms, id),
    'forms.setRetired': (forms, { id, retired, unsent }) =>
      withChange(forms, { id, retired, unsent }),
  }),
};

const formWrite = (action) => ({
  name: `forms.${action}`,
  record: ({ id }) => `form:${id}`,
  title: ({ name }) => [`builder.sync.${action}`, { name }],
});

export const createForm = {
  ...formWrite('create'),
  request: (data) => ({ method: 'POST', url: '/forms', data }),
  dependsOn: ({ projectId }) => [`project:${projectId}`],
};

/** A save that undoes every edit since the published version leaves no draft. */
export const saveDraft = {
  ...formWrite('saveDraft'),
  request: ({ id, ...data }) => ({
    method: 'PUT',
    url: `/forms/${id}/draft`,
    data: { ...data, dropIfUnchanged: true },
  }),
  document: urlOf,
  merge: true,
};

/** Discards the draft that its author has seen, and with it a form that was never published. */
export const discardDraft = {
  ...formWrite('discardDraft'),
  request: ({ id, revision }) => ({
    method: 'DELETE',
    url: `/forms/${id}/draft`,
    data: { revision },
  }),
  document: urlOf,
};

export const setRetired = {
  ...formWrite('setRetired'),
  request: ({ id, retired }) => ({
    method: 'POST',
    url: `/forms/${id}/${retired ? 'retire' : 'reopen'}`,
  }),
  title: ({ name, retired }) => [`builder.sync.${retired ? 'retire' : 'reopen'}`, { name }],
};

/** The revision makes sure that what is published is what its author has seen. */
export const publishForm = {
  name: 'forms.publish',
  request: ({ id, revision }) => ({
    method: 'POST',
    url: `/forms/${id}/publish`,
    data: { revision },
  }),
  needsConnection: true,
};
