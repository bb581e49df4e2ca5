import { eachChange } from './previews.js';

const urlOf = ({ projectId }) => `/projects/${projectId}/logframe`;

/** Previews a project that was made offline, whose documents the server cannot give yet. */
export const startingAs =
  (empty) =>
  (data, { project }, { projectId }) =>
    data ?? (project.id === projectId ? empty : undefined);

/** `{ revision, nodes }`. Under an unsent save, `onServer` keeps the nodes that it would replace. */
export const projectLogframe = {
  name: 'logframe.get',
  follows: ['logframe'],
  permission: 'viewPlan',
  request: (arg) => ({ url: urlOf(arg) }),
  preview: eachChange({
    'projects.create': startingAs({ revision: 0, nodes: [] }),
    'logframe.save': (data, { projectId, revision, nodes, confirmed, unsent }, arg) =>
      projectId === arg.projectId
        ? { revision, nodes, confirmed, unsent, onServer: data?.onServer ?? data?.nodes }
        : data,
  }),
};

/** `confirmed` names the deleted nodes, and the indicators that the user agreed to lose with them. */
export const saveLogframe = {
  name: 'logframe.save',
  request: ({ revision, nodes, confirmed, ...arg }) => ({
    method: 'PUT',
    url: urlOf(arg),
    data: { revision, nodes, confirmed },
  }),
  record: ({ projectId }) => `logframe:${projectId}`,
  dependsOn: ({ projectId }) => [`project:${projectId}`],
  document: urlOf,
  merge: true,
  title: () => ['logframe.sync.tree'],
};
