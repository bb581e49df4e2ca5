import { TRIGGERS } from '../../domain/notifications/rules.js';
import { STAFF_ROLES } from '../../domain/roles.js';
import { needs, signedIn } from '../access/permissions.js';
import { inProject } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { registerDevice } from './devices.js';
import { countUnread, listItems, markItem, markReadUpTo } from './inbox.js';
import { readRules, saveRules } from './rules.js';
import { sweepProject, sweepRegularly } from './sweep.js';

const MAX_PUSH_TOKEN_LENGTH = 600;

const notification = is.record({
  id: is.id,
  userId: is.id,
  projectId: is.id,
  ruleId: is.orNull(is.id),
  trigger: is.oneOf([...TRIGGERS, 'task_assigned', 'task_overdue']),
  entityId: is.id,
  title: is.text,
  body: is.text,
  link: is.text,
  template: is.orNull(is.text),
  details: is.anyObject,
  count: is.count,
  read: is.flag,
  createdAt: is.timestamp,
});
const asSeen = { createdAt: is.timestamp };
const unread = is.record({ count: is.count, newestIds: is.listOf(is.id) });

const rule = is.object(
  { trigger: is.text },
  {
    id: is.id,
    daysBefore: is.orNull(is.number),
    recipientRoles: is.listOf(is.oneOf(STAFF_ROLES)),
    template: is.orNull(is.text),
    enabled: is.flag,
  },
);
const ruleList = { revision: is.count, rules: is.listOf(rule) };
const editsRules = needs('editRules', inProject('query.projectId'));
const aboutRules = {
  querystring: is.object({ projectId: is.id }),
  response: { 200: is.record(ruleList) },
};

const device = { pushToken: { ...is.name, maxLength: MAX_PUSH_TOKEN_LENGTH }, platform: is.name };

export default async (app) => {
  sweepRegularly(app);

  app.get('/notifications', {
    config: signedIn,
    schema: {
      summary: "List the caller's notifications, newest first",
      querystring: is.listQuery({ read: is.flag }),
      response: { 200: is.pageOf(notification) },
    },
    handler: ({ userId, query }) => listItems(app.db, userId, query),
  });

  app.get('/notifications/unread', {
    config: signedIn,
    schema: { summary: 'Count unread notifications, up to 1,000', response: { 200: unread } },
    handler: ({ userId }) => countUnread(app.db, userId),
  });

  app.patch('/notifications/:id', {
    config: signedIn,
    schema: {
      summary: 'Mark a notification as read or unread',
      params: is.byId,
      body: is.object({ read: is.flag }, asSeen),
      response: { 200: notification },
    },
    handler: (request) =>
      request.write((trx) => markItem(trx, request.userId, request.params.id, request.body)),
  });

  app.post('/notifications/read', {
    config: signedIn,
    schema: {
      summary: 'Mark a notification and all older ones as read',
      body: is.object({ upTo: is.id }, asSeen),
      response: { 200: unread },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await markReadUpTo(trx, request.userId, request.body);
        return countUnread(trx, request.userId);
      }),
  });

  app.get('/rules', {
    config: editsRules,
    schema: { summary: "Read a project's notification rules", ...aboutRules },
    handler: ({ query }) => readRules(app.db, query.projectId),
  });

  app.put('/rules', {
    config: editsRules,
    schema: {
      summary: "Replace a project's notification rules",
      body: is.object(ruleList),
      ...aboutRules,
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { projectId } = request.query;
        await saveRules(trx, projectId, request.body);
        await sweepProject(trx, projectId);
        return readRules(trx, projectId);
      }),
  });

  app.put('/devices', {
    config: signedIn,
    schema: {
      summary: "Record this device's push token",
      body: is.object(device),
      response: { 200: is.record({ userId: is.id, ...device, updatedAt: is.timestamp }) },
    },
    handler: (request) => request.write((trx) => registerDevice(trx, request, request.body)),
  });
};
