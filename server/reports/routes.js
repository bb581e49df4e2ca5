import { FREQUENCIES } from '../../domain/calendar.js';
import { REPORT_FILES } from '../../domain/reports/files.js';
import { REPORT_LANGUAGES } from '../../domain/reports/labels.js';
import { needs } from '../access/permissions.js';
import { inOrgOf, inProject } from '../access/scopes.js';
import { malformed } from '../errors.js';
import { sendCsv } from '../http/csv.js';
import * as is from '../http/schemas.js';
import { requireNoRecount } from '../indicators/closings.js';
import { COLUMNS, valueLines } from '../indicators/csv.js';
import { readReport } from '../indicators/reading.js';
import { awaitSmallRecounts } from '../indicators/recounting.js';
import * as shapes from '../indicators/schemas.js';
import { listPortfolioResults } from './portfolio.js';

const range = { from: is.date, to: is.date };
const language = is.oneOf(REPORT_LANGUAGES);

const projectResults = is.record({
  id: is.id,
  name: is.text,
  startDate: is.date,
  endDate: is.date,
  progress: is.number,
  indicators: is.listOf(shapes.indicator),
});

export default async (app) => {
  const addFileRoute = ({ name, type }, job, summary, options) =>
    app.get(`/projects/:id/${name}`, {
      config: needs('viewReports', inProject()),
      schema: {
        summary,
        params: is.byId,
        querystring: is.object({}, { ...range, language, ...options }),
        response: { 200: is.fileOf(type) },
      },
      handler: async ({ access, query }, reply) => {
        if (query.from > query.to) throw malformed('from must not be after to');
        await awaitSmallRecounts(app.db, access.projectId);
        await requireNoRecount(app.db, access.projectId);
        const bytes = await app.threads.run(job, access, { ...query });
        reply.type(type).header('content-disposition', `attachment; filename="${name}"`);
        return reply.send(Buffer.from(bytes));
      },
    });

  app.get('/projects/:id/report', {
    config: needs('viewReports', inProject()),
    schema: {
      summary: "Read a project's indicators with all their period values",
      params: is.byId,
      response: { 200: shapes.report },
    },
    handler: ({ access }) => readReport(app.db, access),
  });

  app.get('/projects/:id/indicators.csv', {
    config: needs('viewReports', inProject()),
    schema: {
      summary: 'Export indicator values, one row for each period',
      params: is.byId,
      querystring: is.object({}, range),
      response: { 200: is.fileOf('text/csv') },
    },
    handler: ({ access, query }, reply) =>
      sendCsv(reply, 'indicators.csv', COLUMNS, valueLines(app.db, access, query)),
  });

  addFileRoute(
    REPORT_FILES.workbook,
    'makeTrackingWorkbook',
    'Export the tracking table for Excel',
    {
      by: is.oneOf(FREQUENCIES),
    },
  );

  addFileRoute(REPORT_FILES.document, 'makeWordReport', 'Export the progress report for Word');

  app.get('/portfolios/:id/results', {
    config: needs('viewReports', inOrgOf('portfolios')),
    schema: {
      summary: "List the results of the caller's projects in a portfolio",
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(projectResults) },
    },
    handler: ({ userId, params, query }) => listPortfolioResults(app.db, userId, params.id, query),
  });
};
