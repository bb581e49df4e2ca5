import { EXPORT_TYPES, holdsEveryTable } from '../../domain/tables/exportFormats.js';
import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf } from '../access/scopes.js';
import { logActivity } from '../activity/log.js';
import * as is from '../http/schemas.js';
import { keysOf } from '../submissions/matching.js';
import { sendExport } from './files.js';
import { planExport } from './plan.js';
import { exportChoices, personal } from './schemas.js';
import { estimateExport } from './size.js';
import { requireFitsWorkbook } from './workbook.js';

const SUMMARIES = {
  xlsx: "Export a form's submissions as a workbook, with a sheet for each repeat and a codebook",
  geojson: "Export a form's submissions, or the rows of one repeat, as points",
  zip: "Export a form's submissions as a workbook and CSV files, with their photos",
};

/** While the database cannot be written, data can still be taken out, but no personal answers. */
const logDownload = async ({ server, userId, query, log }, plan, format) => {
  const isPersonal = Boolean(query.personal);
  const details = { format, personal: isPersonal, count: keysOf(plan.matches).length };
  const entry = { action: 'downloaded', userId, formId: query.formId, details };
  const entries = plan.projects.map(({ id }) => ({ ...entry, projectId: id }));
  try {
    await server.store.write((trx) => logActivity(trx, entries));
  } catch (error) {
    if (isPersonal) throw error;
    log.warn(error, 'A download could not be logged');
  }
};

const planFor = async ({ server, userId }, query, format) => {
  const plan = await planExport(server, userId, query);
  if (holdsEveryTable(format)) requireFitsWorkbook(plan);
  return plan;
};

const exporting = (format) => async (request, reply) => {
  const plan = await planFor(request, request.query, format);
  if (request.method === 'GET') await logDownload(request, plan, format);
  return sendExport(request, reply, plan, format);
};

export default async (app) => {
  const inForm = inProjectOf('forms', 'query.formId');

  app.get('/forms/:id/tables', {
    config: needs('viewProject', inProjectOf('forms')),
    schema: {
      summary: "Describe the columns of a form's records and of each repeat, across its versions",
      params: is.byId,
      querystring: is.object({}, { language: is.text }),
      response: {
        200: is.record({
          items: is.listOf(
            is.record({ key: is.text, title: is.text, columns: is.listOf(is.anyObject) }),
          ),
          languages: is.listOf(is.text),
        }),
      },
    },
    handler: async ({ access, params, query }) => {
      const wanted = { formId: params.id, language: query.language };
      const { tables, languages } = await app.threads.run('readTables', [access.projectId], wanted);
      return { items: tables, languages };
    },
  });

  app.get('/forms/:id/export-size', {
    config: needs('viewAllSubmissions', inProjectOf('forms')),
    schema: {
      summary: 'Count the records of an export, and estimate its size',
      params: is.byId,
      querystring: is.object(
        {},
        { format: is.oneOf(Object.keys(EXPORT_TYPES)), ...exportChoices, personal },
      ),
      response: { 200: is.record({ count: is.count, bytes: is.number }) },
    },
    handler: async (request) => {
      const { format = 'csv', ...query } = request.query;
      const plan = await planFor(request, { ...query, formId: request.params.id }, format);
      return estimateExport(app, plan, format);
    },
  });

  app.get('/submissions.csv', {
    config: needs('viewAllSubmissions', ifGiven(inProject('query.projectId')), ifGiven(inForm)),
    schema: {
      summary: 'Export submissions, or the rows of one repeat, the earliest captured first',
      querystring: is.object({}, { projectId: is.id, formId: is.id, ...exportChoices, personal }),
      response: { 200: is.fileOf(EXPORT_TYPES.csv) },
    },
    handler: exporting('csv'),
  });

  for (const [format, summary] of Object.entries(SUMMARIES)) {
    app.get(`/submissions.${format}`, {
      config: needs('viewAllSubmissions', inForm),
      schema: {
        summary,
        querystring: is.object({ formId: is.id }, { ...exportChoices, personal }),
        response: { 200: is.fileOf(EXPORT_TYPES[format]) },
      },
      handler: exporting(format),
    });
  }
};
