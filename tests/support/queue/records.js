import { randomUUID } from 'node:crypto';
import { makeJpeg } from '../serverSeed.js';

/** Puts new photos on the device, and gives the answer that holds them. */
export const photosOn = (device, count, bytes = 500) =>
  Array.from({ length: count }, () => {
    const name = `${randomUUID()}.jpg`;
    device.photos.set(name, makeJpeg(bytes));
    return `local:${name}`;
  });

/** A draft of a published form, with new photos. */
export const draftOn = (device, form, answers = {}, photoCount = 0, photoBytes = 500) => {
  const photos = photosOn(device, photoCount, photoBytes);
  return {
    id: randomUUID(),
    projectId: form.projectId,
    formId: form.id,
    formVersion: form.version,
    formName: form.name,
    answers: { village: 'Kibera', ...answers, ...(photoCount > 0 && { photos }) },
  };
};

export const submitDraft = (app, form, draft, now = Date.now()) =>
  app.drafts.submit(draft, {
    form,
    answers: draft.answers,
    capturedAt: new Date(now).toISOString(),
  });

/** A whole-document write, declared as the builder declares its drafts. */
export const renameDraft = {
  name: 'test.renameDraft',
  request: ({ id, revision, name, fields = [] }) => ({
    method: 'PUT',
    url: `/forms/${id}/draft`,
    data: { revision, name, fields },
  }),
  record: ({ id }) => `form:${id}`,
  document: ({ id }) => `/forms/${id}`,
  title: ({ name }) => ['sync.submission', { formName: name }],
};
