import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, test } from 'node:test';
import { startMailbox } from '../../tests/support/mailbox.js';
import { ON_POSTGRES } from '../../tests/support/operator.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { addPerson, seedProject, signUp } from '../../tests/support/serverSeed.js';
import { refused, serverForFile, serverForTest } from '../../tests/support/serverTest.js';
import { openStore } from '../db/store.js';
import { readSettings } from '../settings.js';
import { createResetLink } from './resets.js';

const NEW_PASSWORD = 'rain after the dry season';

const mailbox = await startMailbox();
const server = await serverForFile(mailbox.env);
after(mailbox.stop);
const nobody = clientFor(server);

const statusOf = async (client, ...request) => (await client.send(...request)).status;
const signsIn = async ({ email }, password) =>
  (await statusOf(nobody, 'POST', '/auth/login', { email, password })) === 200;
const reset = (link, password = NEW_PASSWORD) =>
  statusOf(nobody, 'POST', '/auth/password/reset', { code: link.split('/').at(-1), password });

const askForLink = async ({ email }, headers) => {
  const count = mailbox.messagesTo(email).length + 1;
  await nobody.post('/auth/password/forgot', { email: email.toUpperCase() }, headers);
  return (await mailbox.receive(email, count)).link;
};

test('a mailed link sets the password once, and ends every session and older link', async () => {
  const person = await signUp(server);
  const older = await askForLink(person);
  const link = await askForLink(person, { host: 'other.example.org' });
  assert(link.startsWith(`${server.url}/app/reset-password/`));
  assert(await signsIn(person, person.password));

  assert.equal(await reset(link, 'short'), 422);
  assert.deepEqual((await Promise.all([reset(link), reset(link)])).sort(), [200, 422]);
  assert.equal(await reset(older), 422);
  assert(await signsIn(person, NEW_PASSWORD));
  assert(!(await signsIn(person, person.password)));
  assert.equal(await statusOf(person, 'GET', '/orgs'), 401);
  assert.equal(await statusOf(nobody, 'POST', '/auth/refresh', person), 401);
});

test('an expired link is refused', async () => {
  const { id } = await signUp(server);
  const store = await openStore(readSettings(server.env));
  const link = await store
    .write((trx) => createResetLink(trx, { userId: id, origin: '', validSeconds: -1 }))
    .finally(store.close);
  assert.equal(await reset(link), 422);
});

test('the reply does not show who has an account, and an inbox cannot be flooded', async () => {
  const [person, last] = [await signUp(server), await signUp(server)];
  for (const email of ['nobody@example.org', ...Array(6).fill(person.email)]) {
    assert.deepEqual(await nobody.post('/auth/password/forgot', { email }), {});
  }
  await mailbox.receive(person.email, 3);
  await askForLink(last);
  assert.equal(mailbox.messagesTo(person.email).length, 3);
  assert.equal(mailbox.messagesTo('nobody@example.org').length, 0);
});

test('the reset-password command prints a working link while the server runs', async () => {
  const person = await signUp(server);
  const env = { ...process.env, ...server.env, PUBLIC_URL: 'https://data.example.org' };
  const command = (email) =>
    spawnSync(process.execPath, ['server/cli.js', 'reset-password', email], {
      env,
      encoding: 'utf8',
    });
  const [link] = /^https:\/\/data\.example\.org\/\S+/m.exec(command(person.email).stdout);
  assert.equal(await reset(link), 200);
  assert(await signsIn(person, NEW_PASSWORD));

  const { status, stderr } = command('nobody@example.org');
  assert.equal(status, 1);
  assert.equal(stderr, 'fieldframe: Nobody signs in with a password as nobody@example.org\n');
});

test('changing a password needs the current one, and keeps only this session', async () => {
  const person = await signUp(server);
  const elsewhere = clientFor(server, (await nobody.post('/auth/login', person)).token);
  const link = await askForLink(person);
  const change = (currentPassword) =>
    statusOf(person, 'PUT', '/auth/password', { currentPassword, password: NEW_PASSWORD });

  assert.equal(await change('a guess'), 422);
  assert.equal(await change(person.password), 200);
  assert(await signsIn(person, NEW_PASSWORD));
  assert.equal(await statusOf(person, 'GET', '/orgs'), 200);
  assert.equal(await statusOf(elsewhere, 'GET', '/orgs'), 401);
  assert.equal(await reset(link), 422);

  await Promise.all(Array.from({ length: 10 }, () => change('a guess')));
  assert.equal(await change(NEW_PASSWORD), 429);
});

const guess = (on, { email }, password = 'a wrong guess') =>
  statusOf(clientFor(on), 'POST', '/auth/login', { email, password });

test('after ten wrong passwords, a reset lets its owner in at once', async () => {
  const person = await signUp(server);
  for (let tries = 0; tries < 10; tries += 1) await guess(server, person);
  assert.equal(await guess(server, person, person.password), 429);
  assert.equal(await reset(await askForLink(person)), 200);
  assert.ok(await signsIn(person, NEW_PASSWORD));
});

test('two processes keep one count of wrong passwords', ON_POSTGRES, async (t) => {
  const both = [server, await serverForTest(t, server.env)];
  const person = await signUp(server);
  const statuses = await Promise.all(
    Array.from({ length: 16 }, (_, n) => guess(both[n % 2], person)),
  );
  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), ...Array(6).fill(429)]);
});

test("an admin's reset link opens only an account that is in no other organisation", async () => {
  const [ours, theirs] = [await seedProject(server), await seedProject(server)];
  const linkFor = ({ membershipId }) =>
    ours.admin.send('POST', `/memberships/${membershipId}/reset-link`);
  const [forgetful, shared] = [await addPerson(ours, 'field'), await addPerson(ours, 'field')];
  assert.equal(await reset((await linkFor(forgetful)).body.link), 200);
  assert.ok(await signsIn(forgetful, NEW_PASSWORD));

  const madeBefore = (await linkFor(shared)).body.link;
  const invites = [{ email: shared.email, role: 'manager' }];
  const [offer] = (await theirs.admin.post(`/orgs/${theirs.org.id}/invites`, { invites })).items;
  await shared.post('/invites/accept', offer);
  await refused(linkFor(shared), 403, 'shared_account');
  assert.equal(await reset(madeBefore), 422);
  await theirs.admin.patch(`/memberships/${offer.id}`, { status: 'removed' });
  await refused(linkFor(shared), 403, 'shared_account');

  await ours.admin.patch(`/memberships/${forgetful.membershipId}`, { status: 'removed' });
  await refused(linkFor(forgetful), 422, 'no_password');
});
