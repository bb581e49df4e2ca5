import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { clientFor } from '../../tests/support/serverClient.js';
import { seedProject } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const [proxied, direct] = await Promise.all([
  serverForFile({ TRUST_PROXY: 'true', OPEN_SIGNUP: 'true' }),
  serverForFile(),
]);

const FORWARDED = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'data.example.org' };

/** Fails ten sign-ins, each with a made-up address before the one that the proxy adds. */
const lockOut = async (server, address) => {
  const { admin } = await seedProject(server);
  const signIn = async (from, password = admin.password) => {
    const body = { email: admin.email, password };
    return (await admin.send('POST', '/auth/login', body, { 'x-forwarded-for': from })).status;
  };
  for (let n = 0; n < 10; n += 1) await signIn(`192.0.2.${n}, ${address}`, 'a wrong guess');
  return signIn;
};

const invitationLink = async (server) => {
  const { admin, org } = await seedProject(server);
  const invites = [{ email: 'new@example.org', role: 'field' }];
  return (await admin.post(`/orgs/${org.id}/invites`, { invites }, FORWARDED)).items[0].link;
};

test('behind a proxy, guesses lock out the guesser and not the owner', async () => {
  const signIn = await lockOut(proxied, '203.0.113.7');
  assert.deepEqual([await signIn('203.0.113.7'), await signIn('203.0.113.8')], [429, 200]);
});

test('behind a proxy, links lead to the proxy', async () => {
  assert.match(await invitationLink(proxied), /^https:\/\/data\.example\.org\/app\//);
});

test('without TRUST_PROXY, forwarded headers change nothing', async () => {
  const signIn = await lockOut(direct, '203.0.113.7');
  assert.equal(await signIn('203.0.113.8'), 429);
  assert.ok((await invitationLink(direct)).startsWith(direct.url));
});

test('the API and the web app are compressed on request, and carry security headers', async () => {
  const nobody = clientFor(direct);
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(await nobody.get('/app/'));
  for (const path of ['/openapi.json', script]) {
    const plain = await nobody.send('GET', path);
    for (const [encoding, unpack] of Object.entries({
      gzip: gunzipSync,
      br: brotliDecompressSync,
    })) {
      const { headers, bytes } = await nobody.send('GET', path, undefined, {
        'accept-encoding': encoding,
      });
      assert.ok(unpack(bytes).equals(plain.bytes));
      assert.equal(headers.vary, 'accept-encoding');
      assert.match(headers['strict-transport-security'], /^max-age=\d+$/);
      assert.equal(headers['x-content-type-options'], 'nosniff');
    }
  }
});

test('a browser gets the small copy of a script that the build made', async () => {
  const nobody = clientFor(direct);
  const [path, file] = /\/app\/(assets\/[^"]+\.js)/.exec(await nobody.get('/app/'));
  const { headers, bytes } = await nobody.send('GET', path, undefined, {
    'accept-encoding': 'gzip, deflate, br, zstd',
  });
  assert.ok(bytes.equals(await readFile(`dist/${file}.br`)));
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /immutable/);
});
