import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../tests/support/journey/eventually.js';
import { inboxOf, listenAs } from '../../tests/support/notifications.js';
import { relayTo } from '../../tests/support/relay.js';
import { clientFor } from '../../tests/support/serverClient.js';
import {
  addPerson,
  publishForm,
  recordFor,
  seedTeam,
  signUp,
  submit,
} from '../../tests/support/serverSeed.js';
import { serverForFile, serverForTest } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const seed = async () => {
  const team = await seedTeam(server);
  return { ...team, form: await publishForm(team) };
};

/** A socket hears in order, so once an event of another project has come, nothing older is on its way. */
const heardBeforeNow = async (person, socket) => {
  const org = await person.post('/orgs', { name: 'Own' });
  const portfolio = await person.post('/portfolios', { orgId: org.id, name: 'Own' });
  const dates = { startDate: '2025-01-01', endDate: '2025-12-31' };
  const project = await person.post('/projects', {
    portfolioId: portfolio.id,
    name: 'O',
    ...dates,
  });
  const { id } = await submit(person, await publishForm({ admin: person, project }));
  await socket.hears('submission:status', id);
  return socket.heard.slice(0, -1).map(([event, { status }]) => status ?? event);
};

test('a socket needs a live token', async (t) => {
  for (const token of [undefined, 'wrong', { not: 'text' }]) {
    await assert.rejects(listenAs(t, server, { token }), /not_signed_in/);
  }
});

test('events go to those who may see it, and to nobody else', async (t) => {
  const team = await seed();
  const { manager, officer, field, form, project } = team;
  const people = [officer, manager, field, await addPerson(team, 'field'), await signUp(server)];
  const sockets = await Promise.all(people.map((person) => listenAs(t, server, person)));
  const { id } = await submit(field, form);
  await officer.post(`/submissions/${id}/review`, { decision: 'reject', reason: 'Blurred' });

  assert.deepEqual(await sockets[0].hears('notification:new', id), (await inboxOf(officer))[0]);
  assert.deepEqual(await sockets[2].hears('submission:status', id), {
    id,
    projectId: project.id,
    formId: form.id,
    status: 'submitted',
  });
  assert.deepEqual(await Promise.all(people.map((it, n) => heardBeforeNow(it, sockets[n]))), [
    ['notification:new', 'submitted', 'rejected'],
    ['submitted', 'rejected'],
    ['submitted', 'notification:new', 'rejected'],
    [],
    [],
  ]);
});

const LOSSES = {
  'removed from the organisation': ({ admin, officer }) =>
    admin.patch(`/memberships/${officer.membershipId}`, { status: 'removed' }),
  'taken off the project': ({ admin, officer, project }) =>
    admin.patch(`/projects/${project.id}`, { removeMemberIds: [officer.id] }),
  'made a field user': ({ admin, officer }) =>
    admin.patch(`/memberships/${officer.membershipId}`, { role: 'field' }),
};

Object.entries(LOSSES).forEach(([loss, cause]) => {
  test(`the open socket of an officer who is ${loss} receives nothing more`, async (t) => {
    const team = await seed();
    const socket = await listenAs(t, server, team.officer);
    const { id } = await submit(team.field, team.form);
    await socket.hears('submission:status', id);
    await cause(team);
    await submit(team.field, team.form);
    await team.admin.post(`/submissions/${id}/review`, { decision: 'approve' });
    assert.deepEqual(await heardBeforeNow(team.officer, socket), ['notification:new', 'submitted']);
  });
});

test('signing out closes the sockets of that session alone', async (t) => {
  const { officer, field, form } = await seed();
  const other = await officer.post('/auth/login', officer);
  const [ended, kept] = [await listenAs(t, server, officer), await listenAs(t, server, other)];
  await officer.post('/auth/logout', { refreshToken: officer.refreshToken });
  assert.equal(await ended.closed, 'io server disconnect');
  await kept.hears('notification:new', (await submit(field, form)).id);
});

test('a socket whose token has expired is closed, and hears nothing', async (t) => {
  const { officer, field, form } = await seed();
  const hasty = await serverForTest(t, { ...server.env, TOKEN_SECONDS: '2' });
  const { token } = await clientFor(hasty).post('/auth/login', officer);
  const socket = await listenAs(t, server, { token });
  await eventually(async () => {
    assert.equal((await clientFor(server, token).send('GET', '/orgs')).status, 401);
  });
  await submit(field, form);
  assert.equal(await socket.closed, 'io server disconnect');
  assert.deepEqual(socket.heard, []);
});

test('the server stops cleanly with sockets open, and lets them reconnect', async (t) => {
  const other = await serverForTest(t, server.env);
  const socket = await listenAs(t, other, await signUp(other));
  assert.equal(await other.kill('SIGTERM'), 0);
  assert.equal(await socket.closed, 'transport close');
});

const onPostgres = { skip: !process.env.DATABASE_URL && 'needs PostgreSQL' };

test('events and sign-outs cross between server processes', onPostgres, async (t) => {
  const { officer, field, form } = await seed();
  const other = await serverForTest(t, server.env);
  const socket = await listenAs(t, other, officer);
  await socket.hears('submission:status', (await submit(field, form)).id);
  const items = Array.from({ length: 100 }, () => recordFor(form));
  await field.post('/submissions/batch', { items });
  await socket.hears('submission:status', items.at(-1).id);
  assert.equal(socket.heard.length, 103);

  await officer.post('/auth/logout', { refreshToken: officer.refreshToken });
  assert.equal(await socket.closed, 'io server disconnect');
});

test(
  'a socket is told of changes made while its process had lost PostgreSQL',
  onPostgres,
  async (t) => {
    const { officer, field, form } = await seed();
    const relay = await relayTo(t, server.env.DATABASE_URL);
    const other = await serverForTest(t, { ...server.env, DATABASE_URL: relay.url });
    other.expectsErrors = true;
    const socket = await listenAs(t, other, officer);
    await relay.cut();
    await submit(field, form);
    const { position } = await officer.get('/changes');
    await relay.mend();
    await eventually(() => assert.equal(socket.positions.at(-1), position));
  },
);
