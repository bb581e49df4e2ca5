import { needs } from '../access/permissions.js';
import { inProject } from '../access/scopes.js';
import { MAX_DOCUMENT_BYTES } from '../db/documents.js';
import * as is from '../http/schemas.js';
import { addNode, changeNode, deleteNode } from './nodes.js';
import { readLogframe, saveLogframe } from './queries.js';

const node = is.object(
  { level: is.text, narrative: is.text },
  { id: is.id, parentId: is.orNull(is.id), assumptions: is.orNull(is.text), order: is.count },
);
const tree = { revision: is.count, nodes: is.listOf(node) };
const logframe = is.object(tree);
const confirmed = is.object({ nodeIds: is.listOf(is.id), indicatorIds: is.listOf(is.id) });
const byNode = is.object({ id: is.id, nodeId: is.id });
const editor = needs('editLogframe', inProject());

export default async (app) => {
  app.get('/projects/:id/logframe', {
    config: needs('viewPlan', inProject()),
    schema: { summary: "Read a project's log frame", params: is.byId, response: { 200: logframe } },
    handler: ({ params }) => readLogframe(app.db, params.id),
  });

  app.put('/projects/:id/logframe', {
    config: editor,
    bodyLimit: MAX_DOCUMENT_BYTES,
    schema: {
      summary: 'Replace the log frame. A node that is left out takes its indicators with it',
      params: is.byId,
      body: is.object(tree, { confirmed }),
      response: { 200: logframe },
    },
    handler: (request) =>
      request.write((trx) => saveLogframe(trx, request.userId, request.params.id, request.body)),
  });

  app.post('/projects/:id/logframe/nodes', {
    config: editor,
    schema: {
      summary: 'Add one node, after its siblings',
      params: is.byId,
      body: node,
      response: is.createdOrRepeated(node),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const outcome = await addNode(trx, request.params.id, request.body);
        reply.code(outcome.created ? 201 : 200);
        return outcome.node;
      }),
  });

  app.patch('/projects/:id/logframe/nodes/:nodeId', {
    config: editor,
    schema: {
      summary: 'Reword one node, or move it to a position among its siblings',
      params: byNode,
      body: is.object(
        {},
        {
          narrative: is.text,
          assumptions: is.orNull(is.text),
          position: is.count,
          base: is.anyObject,
        },
      ),
      response: { 200: node },
    },
    handler: (request) =>
      request.write((trx) =>
        changeNode(trx, request.params.id, request.params.nodeId, request.body),
      ),
  });

  app.delete('/projects/:id/logframe/nodes/:nodeId', {
    config: editor,
    schema: {
      summary: 'Delete one node, with all under it and their indicators',
      params: byNode,
      body: is.object({}, { confirmed }),
      response: { 200: is.record({ id: is.id, deleted: is.flag }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { userId, params, body } = request;
        await deleteNode(trx, { userId, projectId: params.id }, params.nodeId, body.confirmed);
        return { id: params.nodeId, deleted: true };
      }),
  });
};
