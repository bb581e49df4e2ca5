import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import AjvCompiler from '@fastify/ajv-compiler';
import { LOWEST_ROLE_FOR, ROLES, STAFF_ROLES } from '../../domain/roles.js';
import {
  addTask,
  indicatorOn,
  saveIndicators,
  seedLogframe,
} from '../../tests/support/planSeed.js';
import { seedWaterPoints } from '../../tests/support/registers.js';
import { clientFor } from '../../tests/support/serverClient.js';
import {
  addCollectors,
  addPerson,
  publishForm,
  seedProject,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

// These tests walk the OpenAPI document, so a new route is covered without being listed here.
// One on a new kind of record needs an entry in ID_UNDER.

const server = await serverForFile();
const team = await seedTeam(server);
const { org, portfolio, project, field } = team;
const form = await publishForm(team);
const photo = await uploadPhoto(field);
const submission = await submit(field, form, { village: 'Kibera', photos: [photo] });
const task = await addTask(team, field);
const [indicator] = await saveIndicators(team, indicatorOn((await seedLogframe(team)).output));

const [collector] = await addCollectors(team, 'Test collector');
team.viewer = await addPerson(team, 'viewer');

const { register, points } = await seedWaterPoints(team);
const link = await team.officer.post(`/forms/${form.id}/data-links`, { keys: [] });

const ID_UNDER = {
  'data-links': link.id,
  registers: register.id,
  orgs: org.id,
  memberships: field.membershipId,
  portfolios: portfolio.id,
  projects: project.id,
  forms: form.id,
  submissions: submission.id,
  uploads: photo.split('/').at(-1),
  tasks: task.id,
  indicators: indicator.id,
  notifications: randomUUID(),
};
const NAMED = {
  entryId: points[0].id,
  orgId: org.id,
  portfolioId: portfolio.id,
  projectId: project.id,
  formId: form.id,
  ids: [submission.id],
  userId: collector.userId,
  userIds: [collector.userId],
};
const FORMATS = { uuid: randomUUID(), date: '2026-01-01', 'date-time': '2026-01-01T00:00:00Z' };

/** The smallest value that fits a schema, naming the team's own records wherever it can. */
const exampleOf = (schema, name) => {
  if (name in NAMED) return NAMED[name];
  if (schema.type !== 'object') {
    const byType = { string: 'text', integer: 1, number: 1, boolean: true, array: [] };
    return schema.enum?.[0] ?? FORMATS[schema.format] ?? byType[schema.type];
  }
  const entries = (schema.required ?? []).map((key) => [
    key,
    exampleOf(schema.properties[key], key),
  ]);
  return Object.fromEntries(entries);
};

/** A call for each filter that a route takes, or one call if it takes none. */
const callsOf = (
  pattern,
  method,
  { parameters = [], requestBody, responses, 'x-permission': permission },
) => {
  const valueOf = (name) => exampleOf(parameters.find((one) => one.name === name).schema, name);
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) =>
    name === 'id' ? ID_UNDER[pattern.split('/')[1]] : valueOf(name),
  );
  const schema = requestBody?.content['application/json']?.schema;
  const filters = parameters.filter(({ name }) => name in NAMED);
  const queries = filters.length > 0 ? filters.map(({ name }) => `?${name}=${NAMED[name]}`) : [''];
  return queries.map((query) => ({
    route: `${method} ${pattern}`,
    permission,
    replySchema: responses[200]?.content?.['application/json']?.schema,
    isAboutOrg:
      /^\/(orgs|portfolios)|orgId=|portfolioId=/.test(path + query) ||
      `${method} ${pattern}` === 'POST /projects',
    request: [method, path + query, schema && exampleOf(schema)],
  }));
};

const { paths } = await clientFor(server).get('/openapi.json');
const calls = Object.entries(paths).flatMap(([pattern, operations]) =>
  Object.entries(operations).flatMap(([method, operation]) =>
    callsOf(pattern, method.toUpperCase(), operation),
  ),
);

// A batch answers 200 and refuses each record by itself, which the ingest tests cover.
const guarded = calls.filter(
  ({ permission, route }) => permission in LOWEST_ROLE_FOR && route !== 'POST /submissions/batch',
);

/** The calls on which a person gets a status that `isExpected` does not allow. */
const surprises = async (person, chosen, isExpected) => {
  const found = [];
  for (const { route, request } of chosen) {
    const { status } = await person.send(...request);
    if (!isExpected(status)) found.push(`${route} gave ${status} for ${request[1]}`);
  }
  return found;
};

const routesWith = (wanted) =>
  calls.filter(({ permission }) => permission === wanted).map(({ route }) => route);

test('only sign-in, data links and the description of the server are public', () => {
  const others = routesWith('public').filter(
    (route) => !/ \/auth\/|^GET \/data-links\/\{secret\}\//.test(route),
  );
  assert.deepEqual(others.sort(), ['GET /config', 'GET /health', 'GET /openapi.json']);
});

test("routes that need no role are about the caller's own things", () => {
  const own = / \/(auth\/.*|orgs|invites\/accept|uploads.*|notifications.*|devices|changes|reads)$/;
  assert.deepEqual(
    routesWith('signedIn').filter((route) => !own.test(route)),
    [],
  );
});

test('every other route gives 401 to a signed-out caller and to a made-up token', async () => {
  const closed = calls.filter(({ permission }) => permission !== 'public');
  assert.ok(closed.length > 40);
  for (const caller of [clientFor(server), clientFor(server, 'made-up')]) {
    assert.deepEqual(await surprises(caller, closed, (status) => status === 401), []);
  }
});

const isForbidden = (status) => status === 403;

test('the admin of another organisation, and a removed admin, get 403 everywhere', async () => {
  const { admin: outsider } = await seedProject(server);
  const removed = await addPerson(team, 'admin');
  await team.admin.patch(`/memberships/${removed.membershipId}`, { status: 'removed' });
  const withPhoto = [...guarded, ...calls.filter(({ route }) => route === 'GET /uploads/{id}')];
  for (const person of [outsider, removed]) {
    assert.deepEqual(await surprises(person, withPhoto, isForbidden), []);
  }
});

test('a manager who is not on the project gets 403 on all of it', async () => {
  const manager = await addPerson({ ...team, project: undefined }, 'manager');
  const inProject = guarded.filter(({ isAboutOrg }) => !isAboutOrg);
  assert.deepEqual(await surprises(manager, inProject, isForbidden), []);
});

// Written apart from the routes' own declarations, so that a wrong declaration is caught.
const LOWEST_ROLE = [
  ['admin', /\/(erase|activity)$/],
  ['officer', /\/(flags\/\w+|progress|summary(\.xlsx)?)$/],
  ['officer', /\/data-links|\/export-size$| \/submissions\./],
  ['manager', /^(PATCH|DELETE) \/registers\/\{id\}$|\/sheets$/],
  ['officer', /\{entryId\}|\/coverage$|entries\.xlsx$|^POST .*\/entries$/],
  ['manager', /submissions\/\{id\}\/restore$|deleted-submissions$/],
  ['officer', /^PATCH \/submissions|\/(undo|revisions|submitters|submission-counts)$/],
  ['admin', /^(POST|PATCH) \/(portfolios|memberships|orgs\/\{id\}\/invites)/],
  [
    'manager',
    /^PATCH \/indicators\/\{id\}(\/targets|$)|\/indicators\/(deleted|preview)$|\{indicatorId\}/,
  ],
  ['officer', /\/(report.docx|tracking.xlsx|results)$|^GET .*\/closings$/],
  ['officer', /review$|rescue$|\.csv$|\/(members|team)$|\/report$| \/indicators\//],
  ['manager', / \/rules|import|^DELETE |^(POST|PUT|PATCH) \/(projects|forms)/],
  ['field', /^GET |^(POST|PUT) \/submissions|^PATCH \/tasks/],
];
const FOR_VIEWERS =
  /^GET \/(portfolios(\/\{id\}\/results)?|projects(\/\{id\}(\/(logframe|indicators(.csv)?|report(.docx)?|tracking.xlsx|closings))?)?|indicators\/\{id\}\/(values|history))$/;
const allows = (role, { route }) => {
  if (role === 'viewer') return FOR_VIEWERS.test(route);
  const [lowest] =
    LOWEST_ROLE.find(([, pattern]) => pattern.test(route)) ?? assert.fail(`Who may ${route}?`);
  // Only its author corrects a record, whatever the role.
  if (route === 'PUT /submissions/{id}') return role === 'field';
  // The task is the field user's, and only managers change another person's.
  if (route === 'PATCH /tasks/{id}') return role !== 'officer';
  return STAFF_ROLES.indexOf(role) >= STAFF_ROLES.indexOf(lowest);
};

test('each role is refused the routes above it', async () => {
  for (const role of ROLES) {
    const above = guarded.filter((call) => !allows(role, call));
    assert.deepEqual(await surprises(team[role], above, isForbidden), [], role);
  }
});

test('what can be read fits the schema that describes it', async () => {
  const compile = AjvCompiler()({}, { customOptions: { coerceTypes: false } });
  for (const { route, request, replySchema } of calls) {
    const { status, body } =
      route.startsWith('GET') && replySchema ? await team.admin.send(...request) : {};
    const fits = status === 200 && compile({ schema: replySchema });
    if (fits) assert.ok(fits(body), `${route}: ${JSON.stringify(fits.errors)}`);
  }
});

// This comes last, since the calls that it makes may change or delete the records.
test('each role gets past the guard on its own routes, and none fails', async () => {
  const isAdmitted = (status) => status < 500 && status !== 401 && status !== 403;
  for (const role of ['viewer', ...STAFF_ROLES]) {
    const own = guarded.filter((call) => allows(role, call));
    assert.deepEqual(await surprises(team[role], own, isAdmitted), [], role);
  }
});
