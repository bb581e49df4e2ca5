import { valuesOf } from '../../domain/sync/edits.js';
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
    // An item that 0.1.0 queued has `changes`.
    'tasks.change': (tasks, { id, changes, edit = changes, assignee, unsent }) => {
      const named = assignee && edit.assigneeId === assignee.id && { assigneeName: assignee.name };
      return withChange(tasks, { id, ...valuesOf(edit), ...named, unsent });
    },
    'tasks.delete': (tasks, { id }) => withoutRow(tasks, id),
  }),
};

const linksOf = ({ nodeId, formId }) =>
  [nodeId && `node:${nodeId}`, formId && `form:${formId}`].filter(Boolean);

export const createTask = {
  name: 'tasks.create',
  request: ({ projectId, task }) => ({
    method: 'POST',
    url: `/projects/${projectId}/tasks`,
    data: task,
  }),
  record: ({ task }) => `task:${task.id}`,
  dependsOn: ({ projectId, task }) => [`project:${projectId}`, ...linksOf(task)],
  title: ({ task }) => ['tasks.sync.create', { title: task.title }],
};

export const changeTask = {
  name: 'tasks.change',
  request: ({ id, edit }) => ({ method: 'PATCH', url: `/tasks/${id}`, data: edit }),
  record: ({ id }) => `task:${id}`,
  dependsOn: ({ edit }) => linksOf(edit),
  title: ({ title, edit }) => [`tasks.sync.${edit.status ?? 'change'}`, { title }],
  conflictTexts: 'tasks.conflict',
};

export const deleteTask = {
  name: 'tasks.delete',
  request: ({ projectId, id }) => ({ method: 'DELETE', url: `/projects/${projectId}/tasks/${id}` }),
  record: ({ id }) => `task:${id}`,
  title: ({ title }) => ['tasks.sync.delete', { title }],
};
