// Opens what the real 0.1.0 stored. scripts/freeze-server.js made the fixtures: never remake them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, mock, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { review, valuesOf } from '../../tests/support/planSeed.js';
import { administer, createStorage } from '../../tests/support/server.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { startServerHere } from '../../tests/support/serverHere.js';
import { signUp } from '../../tests/support/serverSeed.js';
import { packagePath } from '../package.js';
import { readSettings } from '../settings.js';
import { photoPath } from '../uploads/photoFolder.js';
import { idOfUpload } from '../uploads/queries.js';
import { openReader } from './store.js';

const { env, remove } = await createStorage();
const frozen = packagePath(
  `tests/fixtures/server-0.1.0/${env.DATABASE_URL ? 'postgres' : 'sqlite'}`,
);
const unzip = async (name) => gunzipSync(await readFile(join(frozen, name)));
const known = JSON.parse(await unzip('known.json.gz'));
const database = await unzip('database.gz');

await cp(join(frozen, 'photos'), join(env.DATA_DIR, 'photos'), { recursive: true });
// A dump's lines that start with a backslash are for psql.
if (env.DATABASE_URL) await administer(`${database}`.replace(/^\\.*/gm, ''), env.DATABASE_URL);
else await writeFile(join(env.DATA_DIR, 'fieldframe.db'), database);

// Sessions, links and notifications expire, so the upgrade happens a minute after the freeze.
mock.timers.enable({ apis: ['Date'], now: known.frozenAt + 60_000 });
const server = await startServerHere(env);
after(() => server.stop().then(remove));

const nobody = clientFor(server);
const [admin, officer, field] = ['admin', 'officer', 'field'].map((role) =>
  clientFor(server, known.people[role].token),
);

// These are worked out for each reply, from today's rules and the server's address.
const NOT_STORED = ['progress', 'link'];

/** A reply without the properties that it has gained since `old`. */
const asKnownTo = (old, reply) => {
  if (!old || !reply || typeof reply !== 'object') return reply;
  if (Array.isArray(reply)) return reply.map((item, index) => asKnownTo(old[index], item));
  const valueOf = (key) => (NOT_STORED.includes(key) ? old[key] : asKnownTo(old[key], reply[key]));
  return Object.fromEntries(Object.keys(old).map((key) => [key, valueOf(key)]));
};

test('everyone reads what they read before the upgrade', async () => {
  for (const { token, replies } of Object.values(known.people)) {
    for (const [path, old] of Object.entries(replies)) {
      const reply = await clientFor(server, token).get(path);
      // 0.1.0 gave points that were captured at the same time in any order.
      for (const { features } of [old, reply]) {
        features?.sort((a, b) => a.properties.id.localeCompare(b.properties.id));
      }
      assert.deepEqual({ [path]: asKnownTo(old, reply) }, { [path]: old });
    }
  }
  const csv = await officer.get(`/submissions.csv?formId=${known.records[0].formId}`);
  const [old, rows] = [known.csv, csv].map((text) => parse(text, { bom: true, columns: true }));
  assert.deepEqual(asKnownTo(old, rows), old);
  for (const url of known.photos) {
    const bytes = await readFile(photoPath(join(frozen, 'photos'), idOfUpload(url)));
    assert.deepEqual((await officer.send('GET', url)).bytes, bytes);
  }
});

test('rows that no reply shows are kept', async (t) => {
  const db = await openReader(readSettings(env));
  t.after(() => db.destroy());
  const rowOf = (table) => db.selectFrom(table).selectAll().executeTakeFirst();
  assert.equal((await rowOf('identities')).userId, known.ssoUserId);
  assert.equal((await rowOf('devices')).pushToken, 'phone');
});

test('a write whose reply was lost before the upgrade counts once', async () => {
  for (const record of known.records) {
    assert.equal((await field.send('POST', '/submissions', record)).status, 200);
  }
  assert.deepEqual(await admin.post(...known.keyedRequest), known.keyedReply);
});

test('work goes on, with an earlier upload, an earlier version and an earlier sum', async () => {
  const [{ answers, ...approved }] = known.records;
  const record = await field.post('/submissions', {
    ...approved,
    id: randomUUID(),
    answers: { ...answers, members: 3, photos: [known.unclaimedPhoto] },
  });
  await review(officer, record, 'approve');
  const march = `${approved.capturedAt.slice(0, 7)}-01`;
  assert.equal((await valuesOf(officer, { id: known.sumId }))[march], 10);
});

test('passwords, sessions, an invitation and a reset link still work', async () => {
  for (const { email, password, refreshToken } of Object.values(known.people)) {
    assert.equal((await nobody.post('/auth/login', { email, password })).user.email, email);
    assert.equal((await nobody.post('/auth/refresh', { refreshToken })).user.email, email);
  }
  const invited = await signUp(server, { inviteCode: known.inviteCode });
  assert.equal((await invited.get('/orgs')).items[0].role, 'officer');
  const reset = { code: known.resetCode, password: 'a new and longer walk' };
  assert.equal(
    (await nobody.post('/auth/password/reset', reset)).email,
    known.people.officer.email,
  );
});
