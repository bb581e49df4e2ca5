import { MAX_NEW_COLLECTORS } from '../../domain/collectors/names.js';
import { anyone, needs } from '../access/permissions.js';
import { inProject } from '../access/scopes.js';
import { secret, session } from '../accounts/schemas.js';
import { startSession } from '../accounts/sessions.js';
import { createThrottle } from '../accounts/throttle.js';
import { updateRow } from '../db/rows.js';
import { originOf } from '../http/replies.js';
import * as is from '../http/schemas.js';
import { createCollectors, requireManagedCollectors, signOutCollector } from './accounts.js';
import {
  describeCode,
  findCode,
  issueCodes,
  refuseCode,
  spendCode,
  stateOfCode,
} from './signInCodes.js';
import { readTeamStatus } from './team.js';

// More than for a password, since a whole team may share one address.
const MAX_WRONG_CODES = 20;

const manages = needs('manageCollectors', inProject());
const batchOf = (item) => is.listOf(item, { minItems: 1, maxItems: MAX_NEW_COLLECTORS });
const oneCollector = is.object({ id: is.id, userId: is.id });
const codeState = is.oneOf(['ready', 'used', 'expired']);
const unusedCode = { code: is.text, link: is.text, expiresAt: is.timestamp };
const cards = is.record({
  items: is.listOf(is.record({ userId: is.id, name: is.text, ...unusedCode })),
});
const status = is.record({
  userId: is.id,
  devices: is.count,
  syncedAt: is.orNull(is.timestamp),
  codeState: is.orNull(is.text),
  canManage: is.flag,
  ...unusedCode,
});

const issueCards = async (trx, request, people) => {
  const codes = await issueCodes(
    trx,
    people.map(({ id }) => id),
  );
  const items = people.map(({ id, name }, index) => ({
    userId: id,
    name,
    ...describeCode(codes[index], originOf(request)),
  }));
  return { items };
};

const addSignInRoutes = (app) => {
  const throttled = createThrottle(app.store, { name: 'code', maxFailures: MAX_WRONG_CODES });
  const requireKnownCode = async ({ ip, body }, reply) => {
    const stored = await throttled([ip], reply, () => findCode(app.db, body.code));
    if (!stored) throw refuseCode('unknown');
    return stored;
  };

  app.post('/auth/code', {
    config: anyone,
    schema: {
      summary: "Sign in with a collector's code, which uses it up",
      body: is.object({ code: secret }, { retryKey: is.id }),
      response: { 200: session },
    },
    handler: async (request, reply) => {
      await requireKnownCode(request, reply);
      return request.write(async (trx) =>
        startSession(trx, app.settings, await spendCode(trx, request.body)),
      );
    },
  });

  app.post('/auth/code/preview', {
    config: anyone,
    schema: {
      summary: 'Say whose a code is, without using it up',
      body: is.object({ code: secret }),
      response: {
        200: is.record({ userId: is.id, name: is.text, orgName: is.text, state: codeState }),
      },
    },
    handler: async (request, reply) => {
      const { id, name, orgName, ...stored } = await requireKnownCode(request, reply);
      return { userId: id, name, orgName, state: stateOfCode(stored) };
    },
  });
};

export default async (app) => {
  addSignInRoutes(app);

  app.get('/projects/:id/team', {
    config: needs('viewTeam', inProject()),
    schema: {
      summary: 'Who on a project has signed in, and when each last synced',
      params: is.byId,
      response: { 200: is.pageOf(status) },
    },
    handler: async (request) => ({
      items: await readTeamStatus(app.db, request, originOf(request)),
      next: null,
    }),
  });

  app.post('/projects/:id/collectors', {
    config: manages,
    schema: {
      summary: 'Make collector accounts on a project, each with a sign-in code',
      params: is.byId,
      body: is.object({ names: batchOf(is.name) }),
      response: { 201: cards },
    },
    handler: (request, reply) => {
      reply.code(201);
      return request.write(async (trx) =>
        issueCards(trx, request, await createCollectors(trx, request.access, request.body.names)),
      );
    },
  });

  app.post('/projects/:id/collectors/codes', {
    config: manages,
    schema: {
      summary: 'Give collectors new codes in place of their last',
      params: is.byId,
      body: is.object({ userIds: batchOf(is.id) }),
      response: { 200: cards },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const people = await requireManagedCollectors(trx, request, request.body.userIds);
        return issueCards(trx, request, people);
      }),
  });

  app.patch('/projects/:id/collectors/:userId', {
    config: manages,
    schema: {
      summary: 'Rename a collector',
      params: oneCollector,
      body: is.object({ name: is.name }),
      response: { 200: is.record({ userId: is.id, name: is.text }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const [{ id }] = await requireManagedCollectors(trx, request, [request.params.userId]);
        const name = request.body.name.trim();
        await updateRow(trx, 'users', id, { name });
        return { userId: id, name };
      }),
  });

  app.delete('/projects/:id/collectors/:userId/sessions', {
    config: manages,
    schema: {
      summary: 'Sign a collector out on every device',
      params: oneCollector,
      response: { 200: is.anyObject },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const [{ id }] = await requireManagedCollectors(trx, request, [request.params.userId]);
        await signOutCollector(trx, id);
        return {};
      }),
  });
};
