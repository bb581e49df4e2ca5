import { eachChange, withChange, withRow } from './previews.js';

const EMPTY = { status: 'planned', progress: 0, sites: [], members: [], memberIds: [] };

/** Every project that the user may see, each with the user's role in it. */
export const myProjects = {
  name: 'projects.list',
  follows: ['projects', 'members', 'indicators'],
  kind: 'list',
  request: () => ({ url: '/projects' }),
  preview: eachChange({
    'projects.create': (projects, { project, derived, unsent }) =>
      withRow(projects, { ...EMPTY, ...project, ...derived, unsent }),
    'projects.change': (projects, { id, change, derived, unsent }) =>
      withChange(projects, { id, ...change, ...derived, unsent }),
  }),
};

/** `derived` holds what the server will work out, for showing the project until it has. */
export const createProject = {
  name: 'projects.create',
  request: ({ project }) => ({ method: 'POST', url: '/projects', data: project }),
  record: ({ project }) => `project:${project.id}`,
  dependsOn: ({ project }) => [`portfolio:${project.portfolioId}`],
  title: ({ project }) => ['projects.sync', { name: project.name }],
};

/** `change` holds only what the user changed, so that it cannot undo somebody else's edit. */
export const changeProject = {
  name: 'projects.change',
  request: ({ id, change }) => ({ method: 'PATCH', url: `/projects/${id}`, data: change }),
  record: ({ id }) => `project:${id}`,
  title: ({ name }) => ['projects.sync', { name }],
};
