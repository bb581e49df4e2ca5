import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf } from '../access/scopes.js';
import { sendCsv } from '../http/csv.js';
import * as is from '../http/schemas.js';
import { filters } from '../submissions/schemas.js';
import { exportSubmissions } from './submissionsCsv.js';

export default async (app) => {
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
        }),
      },
    },
    handler: async ({ access, params, query }) => {
      const wanted = { formId: params.id, language: query.language };
      return { items: (await app.threads.run('readTables', [access.projectId], wanted)).tables };
    },
  });

  app.get('/submissions.csv', {
    config: needs(
      'viewAllSubmissions',
      ifGiven(inProject('query.projectId')),
      ifGiven(inProjectOf('forms', 'query.formId')),
    ),
    schema: {
      summary: 'Export submissions, or the rows of one repeat, the earliest captured first',
      querystring: is.object({}, { projectId: is.id, ...filters }),
      response: { 200: is.fileOf('text/csv') },
    },
    handler: async ({ userId, query }, reply) => {
      const { headings, chunks } = await exportSubmissions(app, userId, query);
      const fileName = `${encodeURIComponent(query.repeat ?? 'submissions')}.csv`;
      return sendCsv(reply, fileName, headings, chunks);
    },
  });
};
