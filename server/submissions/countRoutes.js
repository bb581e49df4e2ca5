import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { countByForm } from './counts.js';
import { findMatches, keysOf } from './matching.js';
import { filters, status } from './schemas.js';

const listReply = (properties) => ({ 200: is.record({ items: is.listOf(is.record(properties)) }) });

/** The routes that tell about many records without giving their answers. */
export default (app) => {
  app.get('/submissions/revisions', {
    config: needs(
      'review',
      ifGiven(inProject('query.projectId')),
      ifGiven(inProjectOf('forms', 'query.formId')),
    ),
    schema: {
      summary: "List all that the filters keep, as a review's `seen` takes them",
      querystring: is.object({}, { projectId: is.id, ...filters }),
      response: listReply({ id: is.id, revision: is.count, status }),
    },
    handler: async ({ userId, query }) => {
      const matches = await findMatches(app, userId, query, { needs: 'review' });
      return { items: await app.threads.run('readRevisions', keysOf(matches)) };
    },
  });

  app.get('/projects/:id/submission-counts', {
    config: needs('viewAllSubmissions', inProject()),
    schema: {
      summary: "Count each form's submissions by status",
      params: is.byId,
      response: listReply({
        formId: is.id,
        submitted: is.count,
        approved: is.count,
        rejected: is.count,
      }),
    },
    handler: async ({ params }) => ({ items: await countByForm(app.db, params.id) }),
  });

  app.get('/forms/:id/submitters', {
    config: needs('viewAllSubmissions', inProjectOf('forms')),
    schema: {
      summary: 'List the people who have a submission in a form',
      params: is.byId,
      response: listReply({ id: is.id, name: is.text }),
    },
    handler: async ({ params }) => ({ items: await app.threads.run('listSubmitters', params.id) }),
  });
};
