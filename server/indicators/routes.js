import { needs } from '../access/permissions.js';
import { inProject, inProjectOf } from '../access/scopes.js';
import { MAX_DOCUMENT_BYTES } from '../db/documents.js';
import { isFromFirstApp } from '../forms/olderApps.js';
import * as is from '../http/schemas.js';
import { emptyBinRegularly, listDeleted } from './deleting.js';
import { checkPreview } from './preview.js';
import { readIndicator, readIndicators } from './reading.js';
import { recountInBackground, writeAndRecount } from './recounting.js';
import {
  changeIndicator,
  createIndicator,
  removeIndicator,
  requireFirstFormat,
  restoreIndicator,
  saveIndicators,
  setTarget,
} from './saving.js';
import * as shapes from './schemas.js';
import { addValueRoutes } from './valueRoutes.js';

const oneInProject = is.object({ id: is.id, indicatorId: is.id });

export default async (app) => {
  recountInBackground(app);
  emptyBinRegularly(app);
  addValueRoutes(app);

  app.get('/projects/:id/indicators', {
    config: needs('viewPlan', inProject()),
    schema: {
      summary: "Read a project's indicators, with their progress for those who may see reports",
      params: is.byId,
      response: { 200: shapes.indicatorList },
    },
    handler: ({ access }) => readIndicators(app.db, access),
  });

  app.put('/projects/:id/indicators', {
    config: needs('editIndicators', inProject()),
    bodyLimit: MAX_DOCUMENT_BYTES,
    schema: {
      summary: 'Replace the indicators. One that is left out is deleted',
      params: is.byId,
      body: shapes.indicatorSave,
      response: { 200: shapes.indicatorList },
    },
    handler: (request) => {
      const { userId, params, body, access } = request;
      const save = async (trx) => {
        if (isFromFirstApp(request)) await requireFirstFormat(trx, params.id);
        await saveIndicators(trx, userId, params.id, body);
      };
      return writeAndRecount(request, save, (db) => readIndicators(db, access));
    },
  });

  app.post('/projects/:id/indicators', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'Add an indicator',
      params: is.byId,
      body: shapes.newIndicator,
      response: is.createdOrRepeated(shapes.indicator),
    },
    handler: (request, reply) => {
      const { userId, params, body, access } = request;
      const create = async (trx) => {
        const { id, created } = await createIndicator(trx, userId, params.id, body);
        reply.code(created ? 201 : 200);
        return id;
      };
      return writeAndRecount(request, create, (db, id) => readIndicator(db, access, id));
    },
  });

  app.post('/projects/:id/indicators/preview', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'Work out a definition on the latest approved records, without saving it',
      params: is.byId,
      body: shapes.indicatorEdit,
      response: { 200: shapes.preview },
    },
    handler: async ({ params, body }) =>
      app.threads.run('previewIndicator', await checkPreview(app.db, params.id, body)),
  });

  app.patch('/indicators/:id', {
    config: needs('editIndicators', inProjectOf('indicators')),
    schema: {
      summary: 'Change some properties of an indicator',
      params: is.byId,
      body: shapes.indicatorEdit,
      response: { 200: shapes.indicator },
    },
    handler: (request) => {
      const { userId, params, body, access } = request;
      const change = (trx) => changeIndicator(trx, userId, params.id, body);
      return writeAndRecount(request, change, (db) => readIndicator(db, access, params.id));
    },
  });

  app.patch('/indicators/:id/targets/:periodStart', {
    config: needs('editIndicators', inProjectOf('indicators')),
    schema: {
      summary: "Set one period's target, or remove it with null",
      params: is.object({ id: is.id, periodStart: is.date }),
      body: shapes.targetEdit,
      response: { 200: is.record({ periodStart: is.date, value: is.orNull(is.number) }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { userId, params, body } = request;
        await setTarget(trx, userId, params, body);
        return { periodStart: params.periodStart, value: body.value };
      }),
  });

  app.delete('/projects/:id/indicators/:indicatorId', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'Delete an indicator. It can be restored for 30 days',
      params: oneInProject,
      response: { 200: is.record({ id: is.id, deleted: is.flag }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { userId, params } = request;
        await removeIndicator(trx, userId, params.id, params.indicatorId);
        return { id: params.indicatorId, deleted: true };
      }),
  });

  app.get('/projects/:id/indicators/deleted', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'List the deleted indicators that can still be restored',
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(shapes.deletedIndicator) },
    },
    handler: ({ params, query }) => listDeleted(app.db, params.id, query),
  });

  app.post('/projects/:id/indicators/:indicatorId/restore', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'Restore a deleted indicator. If its node has gone, it goes on the goal',
      params: oneInProject,
      body: is.object({}, { nodeId: is.id }),
      response: { 200: shapes.indicator },
    },
    handler: (request) => {
      const { userId, params, body, access } = request;
      const restore = (trx) => restoreIndicator(trx, userId, params.id, params.indicatorId, body);
      return writeAndRecount(request, restore, (db) =>
        readIndicator(db, access, params.indicatorId),
      );
    },
  });
};
