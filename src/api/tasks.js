import { eachChange, withChange, withoutRow, withRow } from './previews.js';

/** Every task of a project that the user may see. */
export const projectTasks = {
  name: 'tasks.list',
  follows: ['tasks', 'members'],
  kind: 'list',
  request: ({ projectId }) => ({ url: `/projects/${projectId}/tasks` }),
  preview: eachChange({
    'tasks.create': (tasks, { projectId, task, assigneeName, unsent }, arg) =>
      projectId === arg.projectId ? withRow(tasks, { ...task, assigneeName, unsent }) : tasks,
    'tasks.change': (tasks, { id, changes, assigneeName, unsent }) =>
      withChange(tasks, { id, ...changes, ...(assigneeName && { assigneeName }), unsent }),
    'tasks.delete': (tasks, { id }) => withoutRow(tasks, id),
  }),
};

const linksOf = (projectId, { nodeId, formId }) =>
  [nodeId && `logframe:${projectId}`, formId && `form:${formId}`].filter(Boolean);

export const createTask = {
  name: 'tasks.create',
  request: ({ projectId, task }) => ({
    method: 'POST',
    url: `/projects/${projectId}/tasks`,
    data: task,
  }),
  record: ({ task }) => `task:${task.id}`,
  dependsOn: ({ projectId, task }) => [`project:${projectId}`, ...linksOf(projectId, task)],
  title: ({ task }) => ['tasks.sync.create', { title: task.title }],
};

/** Sends only the `changes`, so that it never undoes what someone else did to the rest. */
export const changeTask = {
  name: 'tasks.change',
  request: ({ id, changes }) => ({ method: 'PATCH', url: `/tasks/${id}`, data: changes }),
  record: ({ id }) => `task:${id}`,
  dependsOn: ({ projectId, changes }) => linksOf(projectId, changes),
  title: ({ title }) => ['tasks.sync.change', { title }],
};

export const deleteTask = {
  name: 'tasks.delete',
  request: ({ id }) => ({ method: 'DELETE', url: `/tasks/${id}` }),
  record: ({ id }) => `task:${id}`,
  title: ({ title }) => ['tasks.sync.delete', { title }],
};
