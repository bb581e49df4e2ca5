import { needs } from '../access/permissions.js';
import { ifGiven, inOrg, inOrgOf } from '../access/scopes.js';
import { changing, creating } from '../http/replies.js';
import * as is from '../http/schemas.js';
import { changePortfolio, createPortfolio, listPortfolios, readPortfolio } from './queries.js';

const portfolio = is.record({
  id: is.id,
  orgId: is.id,
  name: is.text,
  archived: is.flag,
  projectCount: is.count,
  shareOnTrack: is.orNull(is.number),
  createdAt: is.timestamp,
});

export default async (app) => {
  app.get('/portfolios', {
    config: needs('viewPlan', ifGiven(inOrg('query.orgId'))),
    schema: {
      summary: 'List portfolios, archived ones included',
      querystring: is.listQuery({ orgId: is.id }),
      response: { 200: is.pageOf(portfolio) },
    },
    handler: ({ userId, query }) => listPortfolios(app.db, userId, query),
  });

  app.post('/portfolios', {
    config: needs('managePortfolios', inOrg('body.orgId')),
    schema: {
      summary: 'Create a portfolio',
      body: is.object({ orgId: is.id, name: is.name }, { id: is.id }),
      response: is.createdOrRepeated(portfolio),
    },
    handler: creating(createPortfolio, readPortfolio),
  });

  app.patch('/portfolios/:id', {
    config: needs('managePortfolios', inOrgOf('portfolios')),
    schema: {
      summary: 'Rename, archive or restore a portfolio',
      params: is.byId,
      body: is.object({}, { name: is.name, archived: is.flag, base: is.anyObject }),
      response: { 200: portfolio },
    },
    handler: changing(changePortfolio, readPortfolio),
  });
};
