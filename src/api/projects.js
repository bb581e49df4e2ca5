import { valuesOf } from '../../domain/sync/edits.js';
import { eachChange, withChange, withoutRow, withRow } from './previews.js';

const EMPTY = { status: 'planned', progress: 0, sites: [], members: [], memberIds: [] };

const onSites = (preview) => (projects, change) =>
  projects.map((project) =>
    project.id === change.projectId
      ? { ...project, sites: preview(project.sites, change) }
      : project,
  );

/** Every project that the user may see, each with the user's role in it. */
export const myProjects = {
  name: 'projects.list',
  sortsByName: true,
  follows: ['projects', 'members', 'indicators', 'results'],
  kind: 'list',
  request: () => ({ url: '/projects' }),
  preview: eachChange({
    'projects.create': (projects, { project, derived, unsent }) =>
      withRow(projects, { ...EMPTY, ...project, ...derived, unsent }),
    'projects.change': (projects, { id, change, derived, unsent }) =>
      withChange(projects, { id, ...change, ...derived, unsent }),
    'projects.edit': (projects, { id, edit, unsent }) =>
      withChange(projects, { id, ...valuesOf(edit), unsent }),
    'sites.add': onSites((sites, { site, unsent }) => withRow(sites, { ...site, unsent })),
    'sites.edit': onSites((sites, { id, edit, unsent }) =>
      withChange(sites, { id, ...valuesOf(edit), unsent }),
    ),
    'sites.remove': onSites((sites, { id }) => withoutRow(sites, id)),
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

/** Adds people to the team or removes them, which cannot undo a change to anyone else. */
export const changeProject = {
  name: 'projects.change',
  request: ({ id, change }) => ({ method: 'PATCH', url: `/projects/${id}`, data: change }),
  record: ({ id }) => `project:${id}`,
  title: ({ name }) => ['projects.sync', { name }],
};

export const editProject = {
  ...changeProject,
  name: 'projects.edit',
  request: ({ id, edit }) => ({ method: 'PATCH', url: `/projects/${id}`, data: edit }),
  conflictTexts: 'projects.conflict',
};

export const addSite = {
  name: 'sites.add',
  request: ({ projectId, site }) => ({
    method: 'POST',
    url: `/projects/${projectId}/sites`,
    data: site,
  }),
  record: ({ site }) => `site:${site.id}`,
  dependsOn: ({ projectId }) => [`project:${projectId}`],
  title: ({ site }) => ['projects.syncSite', { name: site.name }],
};

const siteUrlOf = ({ projectId, id }) => `/projects/${projectId}/sites/${id}`;

export const editSite = {
  name: 'sites.edit',
  request: (arg) => ({ method: 'PATCH', url: siteUrlOf(arg), data: arg.edit }),
  record: ({ id }) => `site:${id}`,
  title: ({ name }) => ['projects.syncSite', { name }],
  conflictTexts: 'projects.conflict',
};

export const removeSite = {
  name: 'sites.remove',
  request: (arg) => ({ method: 'DELETE', url: siteUrlOf(arg) }),
  record: ({ id }) => `site:${id}`,
  title: ({ name }) => ['projects.removeSite', { name }],
};
