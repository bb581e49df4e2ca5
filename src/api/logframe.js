import { withNode, withNodeAt, withoutNode } from '../../domain/logframe/tree.js';
import { valuesOf } from '../../domain/sync/edits.js';
import { eachChange, withChange } from './previews.js';

const urlOf = ({ projectId }) => `/projects/${projectId}/logframe`;
const nodeUrlOf = (arg) => `${urlOf(arg)}/nodes/${arg.id}`;

/** Previews a project that was made offline, whose documents the server cannot give yet. */
export const startingAs =
  (empty) =>
  (data, { project }, { projectId }) =>
    data ?? (project.id === projectId ? empty : undefined);

const onNodes = (preview) => (data, change, arg) =>
  data && change.projectId === arg.projectId
    ? { ...data, nodes: preview(data.nodes, change) }
    : data;

/** `{ revision, nodes }`. */
export const projectLogframe = {
  name: 'logframe.get',
  follows: ['logframe'],
  permission: 'viewPlan',
  request: (arg) => ({ url: urlOf(arg) }),
  preview: eachChange({
    'projects.create': startingAs({ revision: 0, nodes: [] }),
    'logframe.addNode': onNodes((nodes, { node, unsent }) => withNode(nodes, { ...node, unsent })),
    'logframe.editNode': onNodes((nodes, { id, edit, unsent }) =>
      withChange(nodes, { id, ...valuesOf(edit), unsent }),
    ),
    'logframe.moveNode': onNodes((nodes, { id, position, unsent }) =>
      nodes.some((node) => node.id === id)
        ? withChange(withNodeAt(nodes, id, position), { id, unsent })
        : nodes,
    ),
    'logframe.deleteNode': onNodes((nodes, { id }) => withoutNode(nodes, id)),
    // 0.1.0 saved the whole tree, and such a save may still wait in a device's queue.
    'logframe.save': onNodes((_, { nodes }) => nodes),
  }),
};

export const addNode = {
  name: 'logframe.addNode',
  request: (arg) => ({ method: 'POST', url: `${urlOf(arg)}/nodes`, data: arg.node }),
  record: ({ node }) => `node:${node.id}`,
  dependsOn: ({ projectId, node }) => [`project:${projectId}`, `node:${node.parentId}`],
  title: ({ node: { narrative } }) => ['logframe.sync.addNode', { narrative }],
};

const nodeWrite = (action, method, dataOf) => ({
  name: `logframe.${action}`,
  request: (arg) => ({ method, url: nodeUrlOf(arg), data: dataOf(arg) }),
  record: ({ id }) => `node:${id}`,
  title: ({ narrative }) => [`logframe.sync.${action}`, { narrative }],
  conflictTexts: 'logframe',
});

export const editNode = nodeWrite('editNode', 'PATCH', ({ edit }) => edit);

export const moveNode = nodeWrite('moveNode', 'PATCH', ({ position }) => ({ position }));

/** `nodeIds` and `indicatorIds` are all that the user agreed to lose. */
export const deleteNode = nodeWrite('deleteNode', 'DELETE', ({ nodeIds, indicatorIds }) => ({
  confirmed: { nodeIds, indicatorIds },
}));
