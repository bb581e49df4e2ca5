import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addPerson,
  publishForm,
  recordFor,
  seedProject,
  seedTeam,
  signUp,
  submit,
} from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';
import { openStore } from '../db/store.js';
import { readSettings } from '../settings.js';

const server = await serverForFile();

const invite = async ({ admin, org }, email, role = 'officer') =>
  (await admin.post(`/orgs/${org.id}/invites`, { invites: [{ email, role }] })).items[0];
const accept = (person, code) => person.send('POST', '/invites/accept', { code });

test('an organisation has its creator as admin, and is created once under its own id', async () => {
  const [creator, other] = [await signUp(server), await signUp(server)];
  const org = { id: randomUUID(), name: 'Water Access Coalition' };
  const copies = await Promise.all([1, 2].map(() => creator.send('POST', '/orgs', org)));
  assert.deepEqual(copies.map(({ status }) => status).sort(), [200, 201]);
  assert.equal(copies[0].body.role, 'admin');
  assert.deepEqual(await creator.get('/orgs'), { items: [copies[0].body], next: null });
  await refused(other.send('POST', '/orgs', org), 409, 'id_taken');
});

test('only the code grants membership, to one person, who may repeat it', async () => {
  const team = await seedProject(server);
  const [invited, holder] = [await signUp(server), await signUp(server)];
  const { code } = await invite(team, invited.email);
  assert.deepEqual((await invited.get('/orgs')).items, []);

  await refused(accept(team.admin, code), 422, 'already_member');
  const { body } = await accept(holder, code);
  assert.deepEqual([body.orgId, body.email, body.role], [team.org.id, holder.email, 'officer']);
  assert.deepEqual((await accept(holder, code)).body, body);
  await refused(accept(invited, code), 422, 'invalid_invitation');
});

test('a code is read from its link, in any case, and with spaces or dashes', async () => {
  const team = await seedProject(server);
  const person = await signUp(server);
  const { code, link } = await invite(team, person.email);
  const retyped = code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
  for (const typed of [` ${link}\n`, retyped, code.match(/.{4}/g).join(' - ')]) {
    assert.equal((await accept(person, typed)).status, 200, typed);
  }
});

test('a replaced, withdrawn or expired code is refused', async (t) => {
  const team = await seedProject(server);
  const person = await signUp(server);
  const replaced = await invite(team, person.email);
  const withdrawn = await invite(team, ` ${person.email.toUpperCase()}`);
  assert.equal(withdrawn.id, replaced.id);
  await team.admin.patch(`/memberships/${withdrawn.id}`, { status: 'removed' });
  const expired = await invite(team, person.email);
  const store = await openStore(readSettings(server.env));
  t.after(store.close);
  await store.write((trx) =>
    trx
      .updateTable('memberships')
      .set({ codeExpiresAt: '2020-01-01' })
      .where('id', '=', expired.id)
      .execute(),
  );
  for (const { code } of [replaced, withdrawn, expired]) {
    await refused(accept(person, code), 422, 'invalid_invitation');
  }
  const activate = team.admin.send('PATCH', `/memberships/${expired.id}`, { status: 'active' });
  await refused(activate, 422, 'needs_invitation');
});

test('only admins see the codes of pending invitations', async () => {
  const team = await seedTeam(server);
  const { code } = await invite(team, 'next@example.org', 'admin');
  const listFor = async (person) =>
    JSON.stringify(await person.get(`/orgs/${team.org.id}/members`));
  assert.ok((await listFor(team.admin)).includes(code));
  assert.ok(!(await listFor(team.manager)).includes(code));
  assert.ok((await listFor(team.manager)).includes('next@example.org'));
});

test('the last admin stays, even when two step down at once', async () => {
  const team = await seedProject(server);
  const [{ id }] = (await team.admin.get(`/orgs/${team.org.id}/members`)).items;
  for (const change of [{ role: 'manager' }, { status: 'removed' }]) {
    await refused(team.admin.send('PATCH', `/memberships/${id}`, change), 422, 'last_admin');
  }
  const second = await addPerson(team, 'admin');
  const replies = await Promise.all([
    team.admin.send('PATCH', `/memberships/${id}`, { role: 'field' }),
    second.send('PATCH', `/memberships/${second.membershipId}`, { status: 'removed' }),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
});

test('removal takes effect at once, past work keeps its name, and a new code lets them back', async () => {
  const team = await seedTeam(server);
  const { admin, field, project } = team;
  const form = await publishForm(team);
  const { id } = await submit(field, form);
  await admin.patch(`/memberships/${field.membershipId}`, { status: 'removed' });

  await refused(field.send('POST', '/submissions', recordFor(form)), 403, 'forbidden');
  await refused(field.send('GET', `/submissions/${id}`), 403, 'forbidden');
  assert.deepEqual((await field.get('/submissions')).items, []);
  assert.equal((await admin.get(`/submissions/${id}`)).submittedByName, 'Test field');
  assert.ok(!(await admin.get(`/projects/${project.id}`)).memberIds.includes(field.id));

  await accept(field, (await invite(team, field.email)).code);
  assert.deepEqual(idsOf((await field.get('/orgs')).items), [team.org.id]);
  assert.deepEqual((await field.get('/projects')).items, []);
});
