import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, test } from 'node:test';
import { startStandIn } from '../scripts/stand-in/server.js';
import { startServer } from './support/server.js';
import { clientFor } from './support/serverClient.js';
import { signUp } from './support/serverSeed.js';

let standIn;
let admin;
const enter = (path, body) => clientFor(standIn).post(path, body);

before(async () => {
  standIn = await startStandIn({ HOST: '0.0.0.0', DATABASE_URL: 'postgres://127.0.0.1/none' });
  admin = clientFor(standIn, (await enter('/auth/sso', { idToken: 'anything' })).token);
});
after(() => standIn.stop());

test('it listens on loopback, whatever it is told', () => {
  assert.equal(new URL(standIn.url).hostname, '127.0.0.1');
});

test('any password signs in, as the person named or else as the fixed user', async () => {
  const sessions = await Promise.all([
    enter('/auth/login', { email: 'anyone@example.com', password: 'x' }),
    enter('/auth/sso', { idToken: 'anything' }),
    enter('/auth/login', { email: ' Field@example.org', password: 'y' }),
  ]);
  assert.deepEqual(
    sessions.map(({ user }) => [user.email, user.standIn]),
    ['admin', 'admin', 'field'].map((name) => [`${name}@example.org`, true]),
  );
});

test('the sample has something to show on every screen', async () => {
  const base = `/projects/${standIn.projectId}`;
  const distinct = (rows, pick) => [...new Set(rows.map(pick))].sort();
  const { items: records } = await admin.get(
    `/submissions?projectId=${standIn.projectId}&limit=1000`,
  );
  assert.equal(distinct(records, ({ formId }) => formId).length, 2);
  assert.deepEqual(
    distinct(
      records.flatMap(({ flags }) => flags),
      ({ code }) => code,
    ),
    ['duplicate', 'outlier', 'sameSpot', 'tooFast'],
  );
  assert.deepEqual(
    distinct(records, ({ status }) => status),
    ['approved', 'rejected', 'submitted'],
  );
  assert.equal(
    distinct((await admin.get(`${base}/logframe`)).nodes, ({ level }) => level).length,
    4,
  );
  assert.equal(
    distinct((await admin.get(`${base}/tasks`)).items, ({ status }) => status).length,
    4,
  );
  const { indicators } = await admin.get(`${base}/indicators`);
  assert.deepEqual(
    distinct(indicators, ({ progress }) => progress.status),
    ['at_risk', 'off_track', 'on_track'],
  );
  const { items } = await admin.get('/notifications');
  assert.deepEqual(
    distinct(items, ({ trigger }) => trigger),
    ['indicator_below', 'task_due'],
  );
});

test('the sample has a closed quarter, a register with coverage, and a card to sign in with', async () => {
  const base = `/projects/${standIn.projectId}`;
  assert.match((await admin.get(base)).closedThrough, /-(03-31|06-30|09-30|12-31)$/);
  const [{ id, forms }] = (await admin.get(`${base}/registers`)).items;
  const { items } = await admin.get(
    `/registers/${id}/coverage?formId=${forms[0].formId}&frequency=monthly`,
  );
  assert.equal(items.length, 9);
  assert.ok(items[0].visited > 0 && items[0].visited < items[0].expected);
  const { user } = await enter('/auth/code', { code: standIn.collectorCode });
  assert.deepEqual([user.name, user.standIn], ['Relief collector', true]);
});

test('told to, it refuses with 403 or holds a write without doing it, then works again', async () => {
  const { token } = await enter('/auth/sso', {});
  await admin.put('/stand-in/failure', { failure: '403' });
  assert.equal((await admin.send('GET', '/orgs')).status, 403);
  assert.equal((await admin.send('GET', '/health')).status, 200);

  await admin.put('/stand-in/failure', { failure: 'timeout' });
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const held = request(`${standIn.url}/orgs`, { method: 'POST', headers, timeout: 300 });
  held.on('response', () => assert.fail('The request was answered')).end('{"name":"Held"}');
  await once(held, 'timeout');
  await Promise.all([once(held, 'error'), admin.put('/stand-in/failure', { failure: 'none' })]);
  assert.equal((await admin.get('/orgs')).items.length, 1);
});

test('the real server has no switch, and checks passwords', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const { send, email, user } = await signUp(server);
  assert.equal(user.standIn, undefined);
  assert.equal((await send('PUT', '/stand-in/failure', { failure: '403' })).status, 404);
  assert.equal((await send('POST', '/auth/login', { email, password: 'any at all' })).status, 401);
});
