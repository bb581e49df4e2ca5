import { needs } from '../access/permissions.js';
import { inProject } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { readLogframe, saveLogframe } from './queries.js';

const node = is.object(
  { level: is.text, narrative: is.text },
  { id: is.id, parentId: is.orNull(is.id), assumptions: is.orNull(is.text), order: is.count },
);
const tree = { revision: is.count, nodes: is.listOf(node) };
const logframe = is.object(tree);
const confirmed = is.object({ nodeIds: is.listOf(is.id), indicatorIds: is.listOf(is.id) });

export default async (app) => {
  app.get('/projects/:id/logframe', {
    config: needs('viewPlan', inProject()),
    schema: { summary: "Read a project's log frame", params: is.byId, response: { 200: logframe } },
    handler: ({ params }) => readLogframe(app.db, params.id),
  });

  app.put('/projects/:id/logframe', {
    config: needs('editLogframe', inProject()),
    schema: {
      summary: 'Replace the log frame. A node that is left out takes its indicators with it',
      params: is.byId,
      body: is.object(tree, { confirmed }),
      response: { 200: logframe },
    },
    handler: (request) =>
      request.write((trx) => saveLogframe(trx, request.params.id, request.body)),
  });
};
