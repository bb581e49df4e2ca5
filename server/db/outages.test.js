import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventually } from '../../tests/support/journey/eventually.js';
import { listenAs } from '../../tests/support/notifications.js';
import { folderForTest, ON_POSTGRES } from '../../tests/support/operator.js';
import { relayTo } from '../../tests/support/relay.js';
import { createStorage } from '../../tests/support/server.js';
import { clientFor } from '../../tests/support/serverClient.js';
import {
  makeJpeg,
  publishForm,
  recordFor,
  seedProject,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForTest } from '../../tests/support/serverTest.js';
import { packagePath } from '../package.js';

const ON_LINUX = { skip: process.platform !== 'linux' && 'needs prlimit and /dev/full' };

const setUp = async (t, settings) => {
  const server = Object.assign(await serverForTest(t, settings), { expectsErrors: true });
  const team = await seedProject(server);
  const { admin } = team;
  const form = await publishForm(team);
  const first = await submit(admin, form);
  const record = recordFor(form);
  const storedIds = async () => idsOf((await admin.get('/submissions')).items).sort();
  const writesAreRefused = () =>
    Promise.all(
      [
        admin.send('POST', '/submissions', record),
        admin.send('POST', '/submissions/batch', { items: [record] }),
        admin.send('POST', `/submissions/${first.id}/review`, { decision: 'approve' }),
      ].map((call) => refused(call, 503, 'unavailable')),
    );
  const hasRecovered = async () => {
    assert.deepEqual(await storedIds(), [first.id]);
    assert.equal((await admin.send('POST', '/submissions', record)).status, 201);
    await server.kill();
    await server.restart({ PORT: '0' });
    assert.deepEqual(await storedIds(), [first.id, record.id].sort());
  };
  return { server, admin, form, writesAreRefused, hasRecovered };
};

const embedded = async (t) => ({ DATA_DIR: await folderForTest(t), DATABASE_URL: '' });

test('while the disk takes no more, only reads go on', ON_LINUX, async (t) => {
  const { server, admin, writesAreRefused, hasRecovered } = await setUp(t, await embedded(t));
  const limitFiles = (bytes) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const photo = makeJpeg(50_000);
  const { email, password } = admin;
  const { refreshToken } = await admin.post('/auth/login', { email, password });
  limitFiles(1000);
  await refused(admin.sendFile('/uploads', photo), 507, 'disk_full');
  await writesAreRefused();
  const { token } = await admin.post('/auth/refresh', { refreshToken });
  const refreshed = clientFor(server, token);
  assert.equal((await refreshed.get('/submissions')).items.length, 1);
  assert.match(await refreshed.get('/submissions.csv'), /Kibera/);

  limitFiles('unlimited');
  await admin.post('/auth/logout', { refreshToken });
  await refused(refreshed.send('GET', '/submissions'), 401, 'not_signed_in');
  assert.deepEqual((await admin.send('GET', await uploadPhoto(admin, photo))).bytes, photo);
  await hasRecovered();
});

test('a log that cannot be written does not end the server', ON_LINUX, async (t) => {
  const full = await open('/dev/full', 'w');
  t.after(() => full.close());
  const child = spawn(process.execPath, [packagePath('server/cli.js'), 'serve'], {
    env: { ...(await embedded(t)), PORT: '0' },
    stdio: ['ignore', 'pipe', full.fd],
  });
  t.after(() => child.kill('SIGKILL'));
  const [greeting] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
  const nobody = clientFor({ url: /http:\S+/.exec(greeting)[0] });
  await refused(nobody.send('GET', '/nowhere'), 404, 'not_found');
  await refused(nobody.send('GET', '/nowhere'), 404, 'not_found');
  assert.deepEqual(await nobody.get('/health'), { status: 'ok' });
});

test('while the embedded database is away from its place, nothing is acknowledged', async (t) => {
  const { server, writesAreRefused, hasRecovered } = await setUp(t, await embedded(t));
  const elsewhere = join(server.dataDir, 'elsewhere');
  for (const name of ['fieldframe.db', 'fieldframe.db-wal']) {
    await rename(join(server.dataDir, name), elsewhere);
    await writesAreRefused();
    await rename(elsewhere, join(server.dataDir, name));
  }
  await hasRecovered();
});

test('while PostgreSQL is out of reach, nothing is acknowledged', ON_POSTGRES, async (t) => {
  const { env, remove } = await createStorage();
  const relay = await relayTo(t, env.DATABASE_URL);
  const outage = await setUp(t, { ...env, DATABASE_URL: relay.url });
  const peer = await serverForTest(t, env);
  t.after(remove);
  const { server, admin, form } = outage;
  await relay.cut();
  await outage.writesAreRefused();
  await refused(admin.send('GET', '/health'), 503, 'unavailable');

  await relay.mend();
  const socket = await listenAs(t, server, admin);
  const throughPeer = clientFor(peer, admin.token);
  const [{ id }] = (await admin.get(`/submissions?formId=${form.id}`)).items;
  await eventually(async () => {
    for (const decision of ['reject', 'approve']) {
      await throughPeer.post(`/submissions/${id}/review`, { decision, reason: 'Checking' });
    }
    assert.ok(socket.heard.length > 0, 'news from the other process is heard again');
  });
  await outage.hasRecovered();
});
