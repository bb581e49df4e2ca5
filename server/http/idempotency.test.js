import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { contentsOf } from '../../tests/support/operator.js';
import { publishForm, seedProject, signUp } from '../../tests/support/serverSeed.js';
import { refused, serverForFile, serverForTest } from '../../tests/support/serverTest.js';
import { clientFor } from '../../tests/support/serverClient.js';

const server = await serverForFile();
const team = await seedProject(server);
const { admin, org, project } = team;

const newKey = () => ({ 'idempotency-key': randomUUID() });

test('copies that reach two processes at once do the work once, and all get its reply', async (t) => {
  const twin = clientFor(await serverForTest(t, server.env), admin.token);
  const key = newKey();
  const body = { orgId: org.id, name: 'Once' };
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, n) =>
      [admin, twin][n % 2].send('POST', '/portfolios', body, key),
    ),
  );
  for (const reply of replies) {
    assert.deepEqual(
      [reply.status, reply.body, reply.headers['idempotency-key']],
      [201, replies[0].body, key['idempotency-key']],
    );
  }
  const { items } = await admin.get('/portfolios');
  assert.equal(items.filter(({ name }) => name === 'Once').length, 1);
});

test('a late copy undoes nothing, even after a restart', async () => {
  const key = newKey();
  const path = `/projects/${project.id}`;
  const first = await admin.patch(path, { name: 'First' }, key);
  await admin.patch(path, { name: 'Second' });
  await server.restart();
  assert.deepEqual(await admin.patch(path, { name: 'First' }, key), first);
  assert.equal((await admin.get(path)).name, 'Second');
});

test('a repeat succeeds although the first copy moved the revision or deleted the record', async () => {
  const { id, revision } = await publishForm(team);
  const draft = await admin.post('/forms', { projectId: project.id, name: 'Doomed', fields: [] });
  for (const call of [
    ['PUT', `/forms/${id}/draft`, { revision, name: 'Edited', fields: [] }, newKey()],
    ['DELETE', `/forms/${draft.id}/draft`, undefined, newKey()],
  ]) {
    const [first, second] = [await admin.send(...call), await admin.send(...call)];
    assert.deepEqual([first.status, second.status, second.body], [200, 200, first.body]);
  }
});

test('a refusal is neither echoed nor remembered', async () => {
  const key = newKey();
  const path = `/projects/${project.id}`;
  const reply = await admin.send('PATCH', path, { endDate: '2001-01-01' }, key);
  assert.deepEqual([reply.status, reply.headers['idempotency-key']], [422, undefined]);
  assert.equal((await admin.patch(path, { endDate: '2099-01-01' }, key)).endDate, '2099-01-01');
});

test('a key belongs to one user and one request', async () => {
  const key = newKey();
  const mine = await admin.post('/orgs', { name: 'Same' }, key);
  const theirs = await (await signUp(server)).post('/orgs', { name: 'Same' }, key);
  assert.notEqual(theirs.id, mine.id);
  await refused(admin.send('POST', '/orgs', { name: 'Other' }, key), 409, 'key_reused');
});

test('saves of a long form leave little behind, and a late repeat still gets its whole reply', async () => {
  const fields = Array.from({ length: 400 }, (_, n) => ({
    key: `q${n}`,
    label: `Question ${n}`,
    type: 'text',
  }));
  let form = await admin.post('/forms', { projectId: project.id, name: 'Long', fields });
  const saves = [];
  for (let count = 381; count <= 400; count += 1) {
    const body = { revision: form.revision, name: 'Long', fields: fields.slice(0, count) };
    const call = [`/forms/${form.id}/draft`, body, newKey()];
    form = await admin.put(...call);
    saves.push({ call, reply: form });
  }
  assert.deepEqual(await admin.put(...saves[0].call), saves[0].reply);
  const stored = (await contentsOf(server.env)).rememberedWrites.filter((row) =>
    row.includes(form.id),
  );
  assert.equal(stored.length, 20);
  assert.ok(stored.every((row) => row.length < 1500));
});
