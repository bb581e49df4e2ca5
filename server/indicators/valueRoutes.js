import { needs } from '../access/permissions.js';
import { inProject, inProjectOf } from '../access/scopes.js';
import { notFound } from '../errors.js';
import * as is from '../http/schemas.js';
import { closeReporting, readClosings, reopenReporting } from './closings.js';
import { readHistory } from './history.js';
import { listValues, readValues } from './reading.js';
import { awaitSmallRecounts } from './recounting.js';
import * as shapes from './schemas.js';
import { setComment, setValue } from './values.js';

const byPeriod = is.object({ id: is.id, periodStart: is.date });

const findValue = async (db, { access, params }, periodStart) =>
  (await readValues(db, access, params.id)).find((value) => value.periodStart === periodStart);

const lastClosing = async (db, access) => (await readClosings(db, access, { limit: 1 })).items[0];

/** The routes for period values, comments, history and closings. */
export const addValueRoutes = (app) => {
  app.get('/indicators/:id/values', {
    config: needs('viewReports', inProjectOf('indicators')),
    schema: {
      summary: "List an indicator's period values, oldest first",
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(shapes.value) },
    },
    handler: ({ access, params, query }) => listValues(app.db, access, params.id, query),
  });

  app.post('/indicators/:id/values', {
    config: needs('enterIndicatorValue', inProjectOf('indicators')),
    schema: {
      summary: "Enter a period's value by hand, or replace it",
      params: is.byId,
      body: is.object({ periodStart: is.text }, { id: is.id, ...shapes.entry }),
      response: is.createdOrRepeated(shapes.value),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const { id, periodStart, ...entry } = request.body;
        const given = { id, periodStart, entry };
        const isReplaced = await setValue(trx, request.userId, request.params.id, given);
        reply.code(isReplaced ? 200 : 201);
        return findValue(trx, request, periodStart);
      }),
  });

  app.patch('/indicators/:id/values/:periodStart', {
    config: needs('enterIndicatorValue', inProjectOf('indicators')),
    schema: {
      summary: "Set or remove a period's entry, unless someone else has changed it since `base`",
      params: byPeriod,
      body: shapes.entryEdit,
      response: { 200: is.record({ periodStart: is.date }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { id, periodStart } = request.params;
        await setValue(trx, request.userId, id, { periodStart, ...request.body });
        return { periodStart };
      }),
  });

  app.delete('/indicators/:id/values/:periodStart', {
    config: needs('enterIndicatorValue', inProjectOf('indicators')),
    schema: {
      summary: 'Take back a value that was entered by hand',
      params: byPeriod,
      response: { 200: shapes.value },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { id, periodStart } = request.params;
        const removed = await findValue(trx, request, periodStart);
        if (removed?.origin !== 'manual') throw notFound('value');
        await setValue(trx, request.userId, id, { periodStart, entry: null });
        return removed;
      }),
  });

  app.patch('/indicators/:id/comments', {
    config: needs('enterIndicatorValue', inProjectOf('indicators')),
    schema: {
      summary: 'Set the comment on the variance for a range of dates, or for the whole project',
      params: is.byId,
      body: shapes.commentEdit,
      response: { 200: is.record({ id: is.id }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await setComment(trx, request.userId, request.params.id, request.body);
        return request.params;
      }),
  });

  app.get('/indicators/:id/history', {
    config: needs('viewReports', inProjectOf('indicators')),
    schema: {
      summary: "List the changes to an indicator's definition, targets and values, newest first",
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(shapes.change) },
    },
    handler: ({ access, params, query }) => readHistory(app.db, access, params.id, query),
  });

  app.get('/projects/:id/closings', {
    config: needs('viewReports', inProject()),
    schema: {
      summary: 'List when reporting was closed and reopened, newest first',
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(shapes.closing) },
    },
    handler: ({ access, query }) => readClosings(app.db, access, query),
  });

  app.post('/projects/:id/closings', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'Close reporting: the values of periods that have ended by then never move again',
      params: is.byId,
      body: is.object({ through: is.date }),
      response: is.createdOrRepeated(shapes.closing),
    },
    handler: async (request, reply) => {
      const { userId, params, body, access } = request;
      await awaitSmallRecounts(app.db, params.id);
      return request.write(async (trx) => {
        reply.code((await closeReporting(trx, userId, params.id, body)) ? 201 : 200);
        return lastClosing(trx, access);
      });
    },
  });

  app.post('/projects/:id/closings/reopen', {
    config: needs('editIndicators', inProject()),
    schema: {
      summary: 'Reopen the periods that end after `through`, or all of them',
      params: is.byId,
      body: is.object({}, { through: is.orNull(is.date), reason: is.text }),
      response: { 200: shapes.closing },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await reopenReporting(trx, request.userId, request.params.id, request.body);
        return lastClosing(trx, request.access);
      }),
  });
};
