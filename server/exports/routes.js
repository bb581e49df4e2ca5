import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf } from '../access/scopes.js';
import { sendCsv } from '../http/csv.js';
import * as is from '../http/schemas.js';
import { filters } from '../submissions/schemas.js';
import { exportSubmissions } from './submissionsCsv.js';

export default async (app) => {
  app.get('/submissions.csv', {
    config: needs(
      'viewAllSubmissions',
      ifGiven(inProject('query.projectId')),
      ifGiven(inProjectOf('forms', 'query.formId')),
    ),
    schema: {
      summary: 'Export submissions, the earliest captured first',
      querystring: is.object({}, { projectId: is.id, ...filters }),
      response: { 200: is.fileOf('text/csv') },
    },
    handler: async ({ userId, query }, reply) => {
      const { headings, chunks } = await exportSubmissions(app, userId, query);
      return sendCsv(reply, 'submissions.csv', headings, chunks);
    },
  });
};
