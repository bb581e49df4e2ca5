import { MAX_FORM_BYTES } from '../../domain/limits.js';
import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf } from '../access/scopes.js';
import { changing, creating } from '../http/replies.js';
import * as is from '../http/schemas.js';
import {
  createForm,
  discardDraft,
  publishDraft,
  reopenForm,
  retireForm,
  saveDraft,
} from './editing.js';
import { listForms, readForm } from './reading.js';
import { form, versionParams } from './schemas.js';

// A form at the limit may arrive indented or with its letters escaped.
const bodyLimit = 3 * MAX_FORM_BYTES;

const content = { name: is.name, fields: is.listOf(is.anyObject) };
const sections = is.orNull(is.listOf(is.anyObject));
const ifAtRevision = is.object({}, { revision: is.count });

const reader = needs('viewProject', inProjectOf('forms'));
const editor = needs('editForms', inProjectOf('forms'));
const aboutForm = (summary, more) => ({
  summary,
  params: is.byId,
  response: { 200: form },
  ...more,
});

export default async (app) => {
  app.get('/forms', {
    config: needs('viewProject', ifGiven(inProject('query.projectId'))),
    schema: {
      summary: 'List forms; `summary` leaves out their fields and sections',
      querystring: is.listQuery({ projectId: is.id, summary: is.flag }),
      response: { 200: is.pageOf(form) },
    },
    handler: ({ userId, query }) => listForms(app.db, userId, query),
  });

  app.post('/forms', {
    config: needs('editForms', inProject('body.projectId')),
    bodyLimit,
    schema: {
      summary: 'Create a form as a draft',
      body: is.object({ projectId: is.id, ...content }, { id: is.id, sections }),
      response: is.createdOrRepeated(form),
    },
    handler: creating(createForm, readForm),
  });

  app.get('/forms/:id', {
    config: reader,
    schema: aboutForm('Read the newest version that the caller may see'),
    handler: ({ userId, params }) => readForm(app.db, userId, params.id),
  });

  app.get('/forms/:id/versions/:n', {
    config: reader,
    schema: aboutForm('Read one version', { params: versionParams }),
    handler: ({ userId, params }) => readForm(app.db, userId, params.id, params.n),
  });

  app.put('/forms/:id/draft', {
    config: editor,
    bodyLimit,
    schema: aboutForm('Save the draft, starting the next version if there is none', {
      body: is.object({ revision: is.count, ...content }, { sections }),
    }),
    handler: changing(saveDraft, readForm),
  });

  app.delete('/forms/:id/draft', {
    config: editor,
    schema: aboutForm('Discard the draft, and with it a form that was never published', {
      querystring: ifAtRevision,
      body: ifAtRevision,
    }),
    handler: (request) =>
      request.write(async (trx) => {
        const { userId, params, query, body } = request;
        const deleted = await discardDraft(trx, params.id, body.revision ?? query.revision);
        return deleted ? { id: params.id, deleted } : readForm(trx, userId, params.id);
      }),
  });

  app.post('/forms/:id/publish', {
    config: editor,
    schema: aboutForm('Publish the draft, which freezes it', { body: ifAtRevision }),
    handler: changing(publishDraft, readForm),
  });

  app.post('/forms/:id/retire', {
    config: editor,
    schema: aboutForm('Stop new fills; records already begun are still accepted'),
    handler: changing(retireForm, readForm),
  });

  app.post('/forms/:id/reopen', {
    config: editor,
    schema: aboutForm('Allow new fills again'),
    handler: changing(reopenForm, readForm),
  });
};
