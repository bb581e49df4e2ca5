import { MAX_FORM_BYTES } from '../../domain/limits.js';
import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf } from '../access/scopes.js';
import { changing, creating } from '../http/replies.js';
import * as is from '../http/schemas.js';
import { warningsFor } from './checks.js';
import {
  createForm,
  discardDraft,
  publishDraft,
  reopenForm,
  retireForm,
  saveDraft,
} from './editing.js';
import fileRoutes from './fileRoutes.js';
import { FIRST_FORMAT, isFromFirstApp, requireKnownFormat } from './olderApps.js';
import { listForms, readForm } from './reading.js';
import { extras, form, ifAtRevision, storedFile, versionParams } from './schemas.js';

// A form at the limit may arrive indented or with its letters escaped.
const bodyLimit = 3 * MAX_FORM_BYTES;

/** Properties that the schema does not name get through, so that the reply can warn of them. */
const draftBody = (required, optional) => ({
  ...is.object(
    { ...required, name: is.name, fields: is.listOf(is.anyObject) },
    { ...optional, sections: is.orNull(is.listOf(is.anyObject)), ...extras },
  ),
  additionalProperties: true,
});

const reader = needs('viewProject', inProjectOf('forms'));
const editor = needs('editForms', inProjectOf('forms'));
const aboutForm = (summary, more) => ({
  summary,
  params: is.byId,
  response: { 200: form },
  ...more,
});

const NOT_CONTENT = { ...form.properties, ...storedFile, dropIfUnchanged: true };

const withWarnings = (handler) => async (request, reply) => {
  const saved = await handler(request, reply);
  // A program may save a form as it was read, so a reply's properties are not unknown.
  const unknown = Object.keys(request.body).filter(
    (name) => !Object.hasOwn(saved, name) && !Object.hasOwn(NOT_CONTENT, name),
  );
  const warnings = warningsFor(saved, unknown);
  return warnings.length > 0 ? { ...saved, warnings } : saved;
};

export default async (app) => {
  await app.register(fileRoutes);
  const readForCaller = async (request) => {
    const { userId, params } = request;
    return requireKnownFormat(request, await readForm(app.db, userId, params.id, params.n));
  };
  // An app that cannot read a draft would save it with parts missing, or discard it unseen.
  const refuseOlderApp = async (request) => {
    if (isFromFirstApp(request)) await readForCaller(request);
  };

  app.get('/forms', {
    config: needs('viewProject', ifGiven(inProject('query.projectId'))),
    schema: {
      summary: 'List forms; `summary` leaves out their fields and sections',
      querystring: is.listQuery({ projectId: is.id, summary: is.flag }),
      response: { 200: is.pageOf(form) },
    },
    handler: (request) => {
      const publishedFormat = isFromFirstApp(request) ? FIRST_FORMAT : undefined;
      return listForms(app.db, request.userId, { ...request.query, publishedFormat });
    },
  });

  app.post('/forms', {
    config: needs('editForms', inProject('body.projectId')),
    bodyLimit,
    schema: {
      summary: 'Create a form as a draft',
      body: draftBody({ projectId: is.id }, { id: is.id }),
      response: is.createdOrRepeated(form),
    },
    handler: withWarnings(creating(createForm, readForm)),
  });

  app.get('/forms/:id', {
    config: reader,
    schema: aboutForm('Read the newest version that the caller may see'),
    handler: readForCaller,
  });

  app.get('/forms/:id/versions/:n', {
    config: reader,
    schema: aboutForm('Read one version', { params: versionParams }),
    handler: readForCaller,
  });

  app.put('/forms/:id/draft', {
    config: editor,
    bodyLimit,
    schema: aboutForm('Save the draft, starting the next version if there is none', {
      body: draftBody({ revision: is.count }, { dropIfUnchanged: is.flag }),
    }),
    preHandler: refuseOlderApp,
    handler: withWarnings(changing(saveDraft, readForm)),
  });

  app.delete('/forms/:id/draft', {
    config: editor,
    schema: aboutForm('Discard the draft, and with it a form that was never published', {
      querystring: ifAtRevision,
      body: ifAtRevision,
    }),
    preHandler: refuseOlderApp,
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
    preHandler: refuseOlderApp,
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
