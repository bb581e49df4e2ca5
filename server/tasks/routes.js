import { TASK_STATUSES } from '../../domain/tasks/status.js';
import { needs } from '../access/permissions.js';
import { inProject, inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { changeTask, createTask, deleteTask, deleteTaskIfThere, listTasks } from './queries.js';

const essentials = { title: is.text, assigneeId: is.id, dueDate: is.text };
const extras = { nodeId: is.orNull(is.id), formId: is.orNull(is.id), status: is.text };
const task = is.record({
  id: is.id,
  projectId: is.id,
  ...essentials,
  ...extras,
  assigneeName: is.text,
  createdAt: is.timestamp,
  updatedAt: is.timestamp,
});

const callerOf = ({ userId, access }) => ({ userId, ...access });

export default async (app) => {
  app.get('/projects/:id/tasks', {
    config: needs('viewProject', inProject()),
    schema: {
      summary: "List a project's tasks. Field staff get only their own",
      params: is.byId,
      querystring: is.listQuery({ assigneeId: is.id, status: is.oneOf(TASK_STATUSES) }),
      response: { 200: is.pageOf(task) },
    },
    handler: (request) => listTasks(app.db, callerOf(request), request.query),
  });

  app.post('/projects/:id/tasks', {
    config: needs('editTasks', inProject()),
    schema: {
      summary: 'Create a task',
      params: is.byId,
      body: is.object(essentials, { id: is.id, ...extras }),
      response: is.createdOrRepeated(task),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const outcome = await createTask(trx, callerOf(request), request.body);
        reply.code(outcome.created ? 201 : 200);
        return outcome.task;
      }),
  });

  app.patch('/tasks/:id', {
    config: needs('moveOwnTask', inProjectOf('tasks')),
    schema: {
      summary: 'Move your own task to another status or, as a manager, change any task',
      params: is.byId,
      body: is.object({}, { ...essentials, ...extras, base: is.anyObject }),
      response: { 200: task },
    },
    handler: (request) =>
      request.write((trx) => changeTask(trx, callerOf(request), request.params.id, request.body)),
  });

  app.delete('/tasks/:id', {
    config: needs('editTasks', inProjectOf('tasks')),
    schema: { summary: 'Delete a task', params: is.byId, response: { 200: task } },
    handler: (request) => request.write((trx) => deleteTask(trx, request.params.id)),
  });

  app.delete('/projects/:id/tasks/:taskId', {
    config: needs('editTasks', inProject()),
    schema: {
      summary: 'Delete a task, unless it is already gone',
      params: is.object({ id: is.id, taskId: is.id }),
      response: { 200: is.record({ id: is.id, deleted: is.flag }) },
    },
    handler: (request) =>
      request.write((trx) => deleteTaskIfThere(trx, request.params.id, request.params.taskId)),
  });
};
