import { PROJECT_STATUSES } from '../../domain/projects/findProjectProblems.js';
import { needs } from '../access/permissions.js';
import { ifGiven, inOrg, inOrgOf, inProject } from '../access/scopes.js';
import { address } from '../accounts/schemas.js';
import { creating } from '../http/replies.js';
import * as is from '../http/schemas.js';
import { writeAndRecount } from '../indicators/recounting.js';
import { changeProject, createProject, listProjects, readProject } from './queries.js';
import { addSite, changeSite, deleteSite, MAX_SITES } from './sites.js';

// Room for that many sites with long names, when JSON spells each character in six bytes.
const bodyLimit = 2_000_000;

const place = { name: is.name, lat: is.number, lng: is.number };
const site = is.object(place, { id: is.id });
const bySite = is.object({ id: is.id, siteId: is.id });

const essentials = { portfolioId: is.id, name: is.name, startDate: is.date, endDate: is.date };
const extras = {
  timeZone: is.name,
  yearStartMonth: { type: 'integer', minimum: 1, maximum: 12 },
  status: is.oneOf(PROJECT_STATUSES),
  memberIds: is.listOf(is.id),
  sites: is.listOf(site, { maxItems: MAX_SITES }),
};
const project = is.record({
  id: is.id,
  orgId: is.id,
  ...essentials,
  ...extras,
  members: is.listOf(is.record({ id: is.id, name: is.text, ...address, role: is.role })),
  role: is.role,
  progress: is.number,
  closedThrough: is.orNull(is.date),
});

export default async (app) => {
  app.get('/projects', {
    config: needs(
      'viewPlan',
      ifGiven(inOrg('query.orgId')),
      ifGiven(inOrgOf('portfolios', 'query.portfolioId')),
    ),
    schema: {
      summary: "List the caller's projects",
      querystring: is.listQuery({ orgId: is.id, portfolioId: is.id }),
      response: { 200: is.pageOf(project) },
    },
    handler: ({ userId, query }) => listProjects(app.db, userId, query),
  });

  app.post('/projects', {
    config: needs('createProject', inOrgOf('portfolios', 'body.portfolioId')),
    bodyLimit,
    schema: {
      summary: 'Create a project',
      body: is.object(essentials, { id: is.id, ...extras }),
      response: is.createdOrRepeated(project),
    },
    handler: creating(createProject, readProject),
  });

  app.get('/projects/:id', {
    config: needs('viewPlan', inProject()),
    schema: { summary: 'Read a project', params: is.byId, response: { 200: project } },
    handler: ({ userId, params }) => readProject(app.db, userId, params.id),
  });

  app.patch('/projects/:id', {
    config: needs('editProject', inProject()),
    bodyLimit,
    schema: {
      summary: "Change a project's details, team or sites",
      params: is.byId,
      body: is.object(
        {},
        {
          ...essentials,
          ...extras,
          addMemberIds: is.listOf(is.id),
          removeMemberIds: is.listOf(is.id),
          base: is.anyObject,
        },
      ),
      response: { 200: project },
    },
    handler: (request) => {
      const { userId, params, body } = request;
      const change = (trx) => changeProject(trx, userId, params.id, body);
      return writeAndRecount(request, change, (db) => readProject(db, userId, params.id));
    },
  });

  app.post('/projects/:id/sites', {
    config: needs('editProject', inProject()),
    schema: {
      summary: 'Add one site',
      params: is.byId,
      body: site,
      response: is.createdOrRepeated(site),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const outcome = await addSite(trx, request.params.id, request.body);
        reply.code(outcome.created ? 201 : 200);
        return outcome.site;
      }),
  });

  app.patch('/projects/:id/sites/:siteId', {
    config: needs('editProject', inProject()),
    schema: {
      summary: 'Change one site',
      params: bySite,
      body: is.object({}, { ...place, base: is.anyObject }),
      response: { 200: site },
    },
    handler: (request) =>
      request.write((trx) =>
        changeSite(trx, request.params.id, request.params.siteId, request.body),
      ),
  });

  app.delete('/projects/:id/sites/:siteId', {
    config: needs('editProject', inProject()),
    schema: {
      summary: 'Remove one site, unless it is already gone',
      params: bySite,
      response: { 200: is.record({ id: is.id, deleted: is.flag }) },
    },
    handler: (request) =>
      request.write((trx) => deleteSite(trx, request.params.id, request.params.siteId)),
  });
};
