import { can } from '../../domain/roles.js';
import { anyone, needs, signedIn } from '../access/permissions.js';
import { inOrg, inOrgOf } from '../access/scopes.js';
import { address, secret } from '../accounts/schemas.js';
import { isSetupCode } from '../accounts/signup.js';
import { findRow } from '../db/rows.js';
import { creating, originOf } from '../http/replies.js';
import * as is from '../http/schemas.js';
import { mailInvitations } from '../mail/invitations.js';
import { language } from '../mail/wording.js';
import { acceptInvitation, createInvitations, findOpenInvitation } from './invitations.js';
import { changeMembership, listMemberships, readMemberships } from './memberships.js';
import { createOrg, listOrgs, readOrg } from './queries.js';

const MAX_INVITES = 500;

const status = is.oneOf(['invited', 'active', 'removed']);
const invite = is.object({ email: is.emailAddress, role: is.role }, { collectorId: is.id });
const org = is.record({ id: is.id, name: is.text, role: is.role, createdAt: is.timestamp });
const membership = is.record({
  id: is.id,
  orgId: is.id,
  userId: is.orNull(is.id),
  name: is.orNull(is.text),
  ...address,
  role: is.role,
  status,
  code: is.text,
  link: is.text,
  emailed: is.flag,
  expiresAt: is.timestamp,
});

export default async (app) => {
  app.get('/orgs', {
    config: signedIn,
    schema: {
      summary: "List the caller's organisations, or those that removed them",
      querystring: is.listQuery({ status: is.oneOf(['active', 'removed']) }),
      response: { 200: is.pageOf(org) },
    },
    handler: ({ userId, query }) => listOrgs(app.db, userId, query),
  });

  app.post('/orgs', {
    config: signedIn,
    schema: {
      summary: 'Create an organisation',
      body: is.object({ name: is.name }, { id: is.id }),
      response: is.createdOrRepeated(org),
    },
    handler: creating(createOrg, readOrg),
  });

  app.post('/orgs/:id/invites', {
    config: needs('manageMembers', inOrg()),
    schema: {
      summary: 'Invite people',
      params: is.byId,
      body: is.object(
        {
          invites: is.listOf(invite, {
            minItems: 1,
            maxItems: MAX_INVITES,
          }),
        },
        { language },
      ),
      response: { 201: is.record({ items: is.listOf(membership) }) },
    },
    handler: async (request, reply) => {
      reply.code(201);
      const { items } = await request.write(async (trx) => {
        const ids = await createInvitations(trx, request.params.id, request.body.invites);
        return { items: await readMemberships(trx, ids, originOf(request)) };
      });
      return { items: await mailInvitations(request, items) };
    },
  });

  app.post('/auth/invitation', {
    config: anyone,
    schema: {
      summary: 'Say what an invitation code offers, without using it up',
      body: is.object({ code: secret }),
      response: {
        200: is.record({ orgName: is.text, role: is.role, email: is.text, isSetup: is.flag }),
      },
    },
    handler: async ({ body }) => {
      if (await isSetupCode(app.db, body.code)) return { isSetup: true };
      const { orgId, role, email } = await findOpenInvitation(app.db, body.code);
      return { orgName: (await findRow(app.db, 'orgs', orgId)).name, role, email };
    },
  });

  app.post('/invites/accept', {
    config: signedIn,
    schema: {
      summary: 'Join an organisation with an invitation code',
      body: is.object({ code: secret }),
      response: { 200: membership },
    },
    handler: (request) =>
      request.write(async (trx) => {
        const id = await acceptInvitation(trx, request.userId, request.body.code);
        return (await readMemberships(trx, [id]))[0];
      }),
  });

  app.get('/orgs/:id/members', {
    config: needs('viewTeam', inOrg()),
    schema: {
      summary: 'List members and invitations; admins also get the codes',
      params: is.byId,
      querystring: is.listQuery({ status }),
      response: { 200: is.pageOf(membership) },
    },
    handler: (request) => {
      const origin = can(request.access.role, 'manageMembers') ? originOf(request) : undefined;
      return listMemberships(app.db, request.params.id, request.query, origin);
    },
  });

  app.patch('/memberships/:id', {
    config: needs('manageMembers', inOrgOf('memberships')),
    schema: {
      summary: "Change a member's role, or remove them",
      params: is.byId,
      body: is.object({}, { role: is.role, status }),
      response: { 200: membership },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await changeMembership(trx, request.params.id, request.body);
        return (await readMemberships(trx, [request.params.id], originOf(request)))[0];
      }),
  });
};
