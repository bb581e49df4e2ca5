import { needs } from '../access/permissions.js';
import { inOrg } from '../access/scopes.js';
import { readPage } from '../db/paging.js';
import * as is from '../http/schemas.js';
import { nameOf } from '../submissions/describe.js';

const LATEST_FIRST = { by: { 'activity.seq': 'number' }, direction: 'desc' };

const entry = is.record({
  id: is.count,
  action: is.text,
  createdAt: is.timestamp,
  userId: is.orNull(is.id),
  userName: is.orNull(is.text),
  projectId: is.id,
  projectName: is.text,
  formId: is.orNull(is.id),
  formName: is.orNull(is.text),
  submissionId: is.orNull(is.id),
  reason: is.orNull(is.text),
  details: is.anyObject,
});

const formNameOf = (eb) =>
  eb
    .selectFrom('formVersions')
    .select('formVersions.name')
    .whereRef('formVersions.formId', '=', 'activity.formId')
    .orderBy('version', 'desc')
    .limit(1);

const listActivity = async (db, orgId, { cursor, limit, ...filters }) => {
  const query = db
    .selectFrom('activity')
    .innerJoin('projects', 'projects.id', 'activity.projectId')
    .selectAll('activity')
    .select('projects.name as projectName')
    .select((eb) => [nameOf(eb, 'userId').as('userName'), formNameOf(eb).as('formName')])
    .where((eb) => eb.and({ orgId, ...filters }));
  const { items, next } = await readPage(query, { cursor, limit }, LATEST_FIRST);
  const describe = ({ seq, details, ...row }) => ({
    id: seq,
    ...row,
    details: JSON.parse(details),
  });
  return { items: items.map(describe), next };
};

export default async (app) => {
  app.get('/orgs/:id/activity', {
    config: needs('viewActivity', inOrg()),
    schema: {
      summary: 'List who edited, deleted, erased or downloaded records, the latest first',
      params: is.byId,
      querystring: is.listQuery({ projectId: is.id, submissionId: is.id, action: is.text }),
      response: { 200: is.pageOf(entry) },
    },
    handler: ({ params, query }) => listActivity(app.db, params.id, query),
  });
};
