import { needs } from '../access/permissions.js';
import { inProject, inProjectOf } from '../access/scopes.js';
import { readPage } from '../db/paging.js';
import { sendCsv } from '../http/csv.js';
import * as is from '../http/schemas.js';
import { COLUMNS, valueLines } from './csv.js';
import { readIndicators, readReport } from './reading.js';
import { saveIndicators } from './saving.js';
import * as shapes from './schemas.js';
import { describedValues, enterValue, removeValue } from './values.js';

const BY_PERIOD = { by: { periodStart: 'string' }, direction: 'asc' };

export default async (app) => {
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
    schema: {
      summary: 'Replace the indicators. One that is left out is deleted, with its values',
      params: is.byId,
      body: shapes.indicatorSave,
      response: { 200: shapes.indicatorList },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await saveIndicators(trx, request.params.id, request.body);
        return readIndicators(trx, request.access);
      }),
  });

  app.get('/projects/:id/report', {
    config: needs('viewReports', inProject()),
    schema: {
      summary: "Read a project's indicators with all their period values",
      params: is.byId,
      response: { 200: shapes.report },
    },
    handler: ({ params }) => readReport(app.db, params.id),
  });

  app.get('/projects/:id/indicators.csv', {
    config: needs('viewReports', inProject()),
    schema: {
      summary: 'Export indicator values, one row for each period',
      params: is.byId,
      querystring: is.object({}, { from: is.date, to: is.date }),
      response: { 200: is.fileOf('text/csv') },
    },
    handler: ({ params, query }, reply) =>
      sendCsv(reply, 'indicators.csv', COLUMNS, valueLines(app.db, params.id, query)),
  });

  app.get('/indicators/:id/values', {
    config: needs('viewReports', inProjectOf('indicators')),
    schema: {
      summary: "List an indicator's period values, oldest first",
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(shapes.value) },
    },
    handler: ({ params, query }) =>
      readPage(describedValues(app.db).where('indicators.id', '=', params.id), query, BY_PERIOD),
  });

  app.post('/indicators/:id/values', {
    config: needs('enterIndicatorValue', inProjectOf('indicators')),
    schema: {
      summary: "Enter a period's value by hand, or replace it",
      params: is.byId,
      body: is.object({ periodStart: is.text, value: is.orNull(is.number) }, { id: is.id }),
      response: is.createdOrRepeated(shapes.value),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const { userId, access, params, body } = request;
        const { entered, replaced } = await enterValue(trx, { userId, ...access }, params.id, body);
        reply.code(replaced ? 200 : 201);
        return entered;
      }),
  });

  app.delete('/indicators/:id/values/:periodStart', {
    config: needs('enterIndicatorValue', inProjectOf('indicators')),
    schema: {
      summary: 'Take back a value that was entered by hand',
      params: is.object({ id: is.id, periodStart: is.date }),
      response: { 200: shapes.value },
    },
    handler: (request) =>
      request.write((trx) => removeValue(trx, request.params.id, request.params.periodStart)),
  });
};
