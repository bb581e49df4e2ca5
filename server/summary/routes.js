import { REPORT_FILES } from '../../domain/reports/files.js';
import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { filters } from '../submissions/schemas.js';
import { readSummary } from './counting.js';

const XLSX = REPORT_FILES.workbook.type;
const LEAVES_NOTHING_OUT = ['formId', 'sort', 'repeat', 'language', 'by'];

const by = { ...is.text, description: 'The key of a question to split every figure by' };
const first = { ...is.count, description: 'Counts only so many questions, which is quicker' };

const question = is.record({
  key: is.text,
  answered: is.count,
  counts: is.anyObject,
  mean: is.orNull(is.number),
  median: is.orNull(is.number),
});

export default async (app) => {
  const config = needs('viewAllSubmissions', inProjectOf('forms'));

  app.get('/forms/:id/summary', {
    config,
    schema: {
      summary: 'Sum up each question, without rejected records unless `status` asks for them',
      params: is.byId,
      querystring: is.object({}, { by, first, ...filters }),
      response: { 200: is.record({ total: is.count, questions: is.listOf(question) }) },
    },
    handler: ({ userId, params, query }) =>
      readSummary(app, userId, { ...query, formId: params.id }),
  });

  app.get('/forms/:id/summary.xlsx', {
    config,
    schema: {
      summary: 'Export the summary for Excel',
      params: is.byId,
      querystring: is.object({}, { by, locale: is.text, ...filters }),
      response: { 200: is.fileOf(XLSX) },
    },
    handler: async ({ userId, params, query: { locale, ...query } }, reply) => {
      const summary = await readSummary(app, userId, { ...query, formId: params.id });
      const isFiltered = Object.keys(query).some((name) => !LEAVES_NOTHING_OUT.includes(name));
      const bytes = await app.threads.run('makeSummaryWorkbook', summary, {
        ...query,
        locale,
        isFiltered,
      });
      reply.type(XLSX).header('content-disposition', 'attachment; filename="summary.xlsx"');
      return reply.send(Buffer.from(bytes));
    },
  });
};
