import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clientFor } from '../../tests/support/serverClient.js';
import {
  addCollectors,
  PASSWORD,
  publishForm,
  seedProject,
  seedTeam,
  signInWithCode,
  signUp,
  submit,
} from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile, serverForTest } from '../../tests/support/serverTest.js';
import { changeStoredRow } from '../../tests/support/store.js';

const server = await serverForFile();
const nobody = clientFor(server);
const team = await seedTeam(server);
const { admin, manager, officer, org, project } = team;
const form = await publishForm(team);
const collectors = `/projects/${project.id}/collectors`;

const tryCode = (code, retryKey) => nobody.send('POST', '/auth/code', { code, retryKey });
const renew = (person, userId) => person.send('POST', `${collectors}/codes`, { userIds: [userId] });
const signOut = (person, userId) => person.send('DELETE', `${collectors}/${userId}/sessions`);
const ownedBy = (userId) => (row) => row.userId === userId;
const statusOf = async (userId, person = manager) =>
  (await person.get(`/projects/${project.id}/team`)).items.find(ownedBy(userId));
const membershipOf = async (userId) =>
  (await admin.get(`/orgs/${org.id}/members?limit=1000`)).items.find(ownedBy(userId));

test('a manager makes accounts from names, and each code signs its holder in once', async () => {
  const names = [' First collector ', 'Second collector'];
  const once = { 'idempotency-key': randomUUID() };
  const { status, body } = await manager.send('POST', collectors, { names }, once);
  assert.equal(status, 201);
  assert.deepEqual(await manager.post(collectors, { names }, once), body);
  const [{ userId, name, code, link }, second] = body.items;
  assert.equal(link, `${server.url}/app/code/${code}`);

  await nobody.send('GET', new URL(link).pathname);
  const preview = await nobody.post('/auth/code/preview', { code: link });
  assert.deepEqual(preview, { userId, name, orgName: org.name, state: 'ready' });
  assert.equal((await statusOf(userId)).code, code);
  assert.equal((await statusOf(userId, officer)).code, undefined);

  const collector = await signInWithCode(server, code.toLowerCase().replace('-', ' '));
  const user = { id: userId, name: 'First collector', email: null, isCollector: true };
  assert.deepEqual(collector.user, { ...user, hasPassword: false });
  assert.equal((await collector.get(`/projects/${project.id}`)).role, 'field');
  assert.equal((await submit(collector, form)).submittedBy, userId);
  await refused(tryCode(code), 401, 'code_used');
  const { devices, codeState, code: shown } = await statusOf(userId);
  assert.deepEqual([devices, codeState, shown], [1, 'used', undefined]);

  const race = await Promise.all([tryCode(second.code), tryCode(second.code)]);
  assert.deepEqual(race.map((reply) => reply.status).sort(), [200, 401]);
  const blank = { email: '', password: '' };
  await refused(nobody.send('POST', '/auth/login', blank), 401, 'wrong_credentials');
});

test("a lost reply does not cost a device its code, and a lost phone's sessions can be ended", async () => {
  const [{ userId, code }] = await addCollectors(team, 'Test collector');
  const retryKey = randomUUID();
  await tryCode(code, retryKey);
  await refused(tryCode(code, randomUUID()), 401, 'code_used');
  const { token, refreshToken } = (await tryCode(code, retryKey)).body;
  await clientFor(server, token).get('/projects');

  await signOut(manager, userId);
  await refused(clientFor(server, token).send('GET', '/projects'), 401, 'not_signed_in');
  await refused(nobody.send('POST', '/auth/refresh', { refreshToken }), 401, 'session_ended');
  await refused(tryCode(code, retryKey), 401, 'code_used');

  const [card] = (await renew(manager, userId)).body.items;
  assert.equal((await signInWithCode(server, card.code)).id, userId);
});

test('a code ends when it is replaced, when it expires, and when its holder is removed', async () => {
  const [replaced, expired, removed] = await addCollectors(team, 'One', 'Two', 'Three');
  const days = (Date.parse(expired.expiresAt) - Date.now()) / 86_400_000;
  assert.equal(Math.round(days), 14);

  await renew(manager, replaced.userId);
  await refused(tryCode(replaced.code), 401, 'wrong_code');

  const past = { expiresAt: '2020-01-01T00:00:00.000Z' };
  await changeStoredRow(server, 'signInCodes', expired.userId, past);
  await refused(tryCode(expired.code), 401, 'code_expired');
  assert.equal((await statusOf(expired.userId)).codeState, 'expired');

  const invites = [{ email: 'three@example.org', role: 'field', collectorId: removed.userId }];
  const [offer] = (await admin.post(`/orgs/${org.id}/invites`, { invites })).items;
  const { id } = await membershipOf(removed.userId);
  await admin.patch(`/memberships/${id}`, { status: 'removed' });
  await refused(tryCode(removed.code), 401, 'wrong_code');
  await refused(nobody.send('POST', '/auth/invitation', offer), 422, 'invalid_invitation');
});

test('a manager reaches only collectors who are wholly within their projects', async () => {
  const [{ userId }] = await addCollectors(team, 'On two projects');
  await manager.patch(`${collectors}/${userId}`, { name: 'Renamed' });
  assert.equal((await membershipOf(userId)).name, 'Renamed');

  const { portfolioId, startDate, endDate } = project;
  await admin.post('/projects', {
    portfolioId,
    startDate,
    endDate,
    name: 'B',
    memberIds: [userId],
  });
  const [stranger] = await addCollectors(await seedProject(server), 'Elsewhere');
  for (const id of [userId, team.field.id, admin.id, stranger.userId]) {
    await refused(renew(manager, id), 403, 'not_your_collector');
    await refused(signOut(manager, id), 403, 'not_your_collector');
    const renaming = manager.send('PATCH', `${collectors}/${id}`, { name: 'Mine' });
    await refused(renaming, 403, 'not_your_collector');
  }
  assert.equal((await statusOf(userId)).code, undefined);
  assert.equal((await renew(admin, userId)).status, 200);
  await refused(renew(admin, team.field.id), 403, 'not_your_collector');
  await refused(renew(admin, stranger.userId), 403, 'not_your_collector');
});

test('a collector joins no other organisation', async () => {
  const [{ code, userId }] = await addCollectors(team, 'Test collector');
  const collector = await signInWithCode(server, code);
  const other = await seedProject(server);
  const invite = (more) => {
    const invites = [{ email: 'c@example.org', role: 'admin', ...more }];
    return other.admin.send('POST', `/orgs/${other.org.id}/invites`, { invites });
  };
  const [offer] = (await invite()).body.items;
  await refused(collector.send('POST', '/invites/accept', offer), 403, 'collector_account');
  await refused(collector.send('POST', '/orgs', { name: 'Mine' }), 403, 'collector_account');
  await refused(invite({ collectorId: userId }), 422, 'not_a_collector');
});

test('a collector takes a higher role only with a password, and keeps their records', async () => {
  const [{ code, userId }] = await addCollectors(team, 'Test collector');
  const collector = await signInWithCode(server, code);
  const record = await submit(collector, form);
  const path = `/memberships/${(await membershipOf(userId)).id}`;
  await refused(admin.send('PATCH', path, { role: 'officer' }), 422, 'collector_role');

  const [spare] = (await renew(manager, userId)).body.items;
  const email = 'promoted@example.org';
  const invites = [{ email, role: 'officer', collectorId: userId }];
  const [offer] = (await admin.post(`/orgs/${org.id}/invites`, { invites })).items;
  const promoted = await signUp(server, { email, inviteCode: offer.code });
  assert.equal(promoted.id, userId);
  assert.equal((await promoted.get(`/projects/${project.id}`)).role, 'officer');
  assert.deepEqual(idsOf((await promoted.get('/submissions?mine=true')).items), [record.id]);
  await nobody.post('/auth/login', { email, password: PASSWORD });

  await refused(collector.send('GET', '/projects'), 401, 'not_signed_in');
  await refused(tryCode(spare.code), 401, 'wrong_code');
  await refused(renew(admin, userId), 403, 'not_your_collector');
});

test('guessing is held back, but a roomful of real cards is not', async (t) => {
  const own = await serverForTest(t);
  const names = Array.from({ length: 30 }, (_, index) => `Collector ${index}`);
  const [last, ...cards] = await addCollectors(await seedProject(own), ...names);
  const send = (path, code) => clientFor(own).send('POST', path, { code });
  const statuses = async (path, codes) =>
    (await Promise.all(codes.map((code) => send(path, code)))).map(({ status }) => status).sort();

  const codes = cards.map(({ code }) => code);
  assert.deepEqual(await statuses('/auth/code', codes), Array(29).fill(200));
  assert.deepEqual(await statuses('/auth/code', codes), Array(29).fill(401));
  assert.deepEqual(await statuses('/auth/code/preview', names.slice(0, 16)), Array(16).fill(401));
  assert.deepEqual(await statuses('/auth/code', names.slice(0, 6)), [401, 401, 401, 401, 429, 429]);
  await refused(send('/auth/code', last.code), 429, 'too_many_attempts');
});
