import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { newSigningKey, startWithProvider } from '../../tests/support/identityProvider.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { seedProject, signUp } from '../../tests/support/serverSeed.js';
import { serverForTest } from '../../tests/support/serverTest.js';
import { readSettings } from '../settings.js';

const start = async (cleanUp, options) => {
  const { server, provider, stop } = await startWithProvider(options);
  cleanUp(() => server.stop().then(stop));
  return { server, provider, nobody: clientFor(server) };
};
const shared = await start(after);
const { server, provider, nobody } = shared;

const visitProvider = async (setUp, form, returnTo = 'web') => {
  const { url, ...secrets } = await setUp.nobody.post('/auth/sso/start', { returnTo });
  const link = await setUp.provider.visit(url, form);
  return { url, link, kept: { ...secrets, answer: link.split('answer=')[1] } };
};

const refusal = async (client, path, body) => {
  const reply = await client.send('POST', path, body);
  return `${reply.status} ${reply.body.error?.code}`;
};

test('the whole flow makes an account once, and signs in to it again', async () => {
  const signIn = async (returnTo) => {
    const { url, link, kept } = await visitProvider(shared, { login: 'one' }, returnTo);
    assert.equal(new URL(url).searchParams.get('code_challenge_method'), 'S256');
    assert.match(link, returnTo === 'web' ? /^\/app\// : /^fieldframe:\/\/app\//);
    return nobody.post('/auth/sso', await nobody.post('/auth/sso/finish', kept));
  };
  const { user, token } = await signIn('web');
  assert.deepEqual(user, {
    id: user.id,
    name: 'Staff one',
    email: 'one@example.org',
    hasPassword: false,
  });
  assert.deepEqual((await clientFor(server, token).get('/orgs')).items, []);
  assert.equal((await signIn('phone')).user.id, user.id);
});

test('a client with no secret works too', async (t) => {
  const own = await start((end) => t.after(end), { isPublic: true });
  const { kept } = await visitProvider(own, { login: 'two' });
  assert.equal(decodeJwt((await own.nobody.post('/auth/sso/finish', kept)).idToken).sub, 'two');
});

test("an answer is worth nothing without its own sign-in's secrets, or twice", async () => {
  const other = await nobody.post('/auth/sso/start', { returnTo: 'web' });
  for (const name of ['state', 'nonce', 'verifier']) {
    const { kept } = await visitProvider(shared, { login: 'one' });
    const mixed = { ...kept, [name]: other[name] };
    assert.equal(await refusal(nobody, '/auth/sso/finish', mixed), '401 sso_refused', name);
  }
  const { kept } = await visitProvider(shared, { login: 'one' });
  await nobody.post('/auth/sso/finish', kept);
  assert.equal(await refusal(nobody, '/auth/sso/finish', kept), '401 sso_refused');
  const garbled = { ...kept, answer: '%%' };
  assert.equal(await refusal(nobody, '/auth/sso/finish', garbled), '401 sso_refused');
});

test('forged, expired and misdirected tokens are refused', async () => {
  const good = await provider.sign('three');
  const tokens = {
    forged: await provider.sign('three', {}, newSigningKey()),
    unsigned: new UnsecuredJWT(decodeJwt(good)).encode(),
    expired: await provider.sign('three', { exp: Math.round(Date.now() / 1000) - 60 }),
    endless: await provider.sign('three', { exp: undefined }),
    'wrong audience': await provider.sign('three', { aud: 'payroll' }),
    "another client's": await provider.sign('three', {
      aud: ['payroll', 'fieldframe'],
      azp: 'payroll',
    }),
    'wrong issuer': await provider.sign('three', { iss: 'https://other.example.org' }),
    'not a token': 'hello',
  };
  for (const [kind, idToken] of Object.entries(tokens)) {
    assert.equal(await refusal(nobody, '/auth/sso', { idToken }), '401 sso_refused', kind);
  }
  assert.equal((await nobody.post('/auth/sso', { idToken: good })).user.name, 'Staff three');
});

test('an identity never joins another account because the email matches', async () => {
  const owner = await signUp(server, { email: 'four@example.org' });
  const first = await nobody.post('/auth/sso', { idToken: await provider.sign('four') });
  const idToken = await provider.sign('five', { email: 'four@example.org' });
  const second = await nobody.post('/auth/sso', { idToken });
  assert.equal(new Set([owner.id, first.user.id, second.user.id]).size, 3);
  assert.equal((await nobody.post('/auth/login', owner)).user.id, owner.id);
});

test('the address may come from preferred_username, but must come', async () => {
  const bare = { email: undefined, name: undefined };
  const without = { idToken: await provider.sign('six', bare) };
  assert.equal(await refusal(nobody, '/auth/sso', without), '422 sso_no_email');
  const idToken = await provider.sign('six', { ...bare, preferred_username: 'Six@Example.org' });
  assert.equal((await nobody.post('/auth/sso', { idToken })).user.email, 'six@example.org');
});

test('on a public server a new identity needs an invitation, and a known one does not', async (t) => {
  const own = await start((end) => t.after(end), {
    env: { PUBLIC_URL: 'https://data.example.org', OPEN_SIGNUP: 'true' },
  });
  const { admin, org } = await seedProject(own.server);
  await own.server.restart({ OPEN_SIGNUP: 'false' });
  const invite = async (email) =>
    (await admin.post(`/orgs/${org.id}/invites`, { invites: [{ email, role: 'field' }] })).items[0];
  const idToken = await own.provider.sign('seven');
  assert.equal(await refusal(own.nobody, '/auth/sso', { idToken }), '403 invitation_needed');

  const inviteCode = (await invite('seven@example.org')).code;
  const { token } = await own.nobody.post('/auth/sso', { idToken, inviteCode });
  assert.equal((await clientFor(own.server, token).get('/orgs')).items[0].role, 'field');
  await own.nobody.post('/auth/sso', { idToken });
  await own.nobody.post('/auth/sso', { idToken, inviteCode: (await invite('x@example.org')).code });
});

test("a provider's outage is told apart from a refusal, and passes without a restart", async (t) => {
  const own = await start((end) => t.after(end));
  const body = { idToken: await own.provider.sign('eight') };
  own.provider.isDown = true;
  assert.equal(await refusal(own.nobody, '/auth/sso', body), '503 sso_unavailable');
  own.provider.isDown = false;
  const { kept } = await visitProvider(own, { login: 'eight' });
  own.provider.isDown = true;
  assert.equal(await refusal(own.nobody, '/auth/sso/finish', kept), '503 sso_unavailable');
  assert.equal(await refusal(own.nobody, '/auth/sso', body), '503 sso_unavailable');
  own.provider.isDown = false;
  assert.equal((await own.nobody.post('/auth/sso', body)).user.name, 'Staff eight');
});

test('what the provider sends back stays text in the page for phones', async () => {
  const { body } = await nobody.send('GET', '/auth/sso/callback?state=phone-1&code="><b>');
  assert.match(body, /<a href="fieldframe:\/\/app\/single-sign-on\?answer=[\w-]+"/);
  assert.doesNotMatch(body, /<b>/);
});

test('with no provider, the server says so', async (t) => {
  const plain = await serverForTest(t);
  assert.equal((await clientFor(plain).get('/config')).sso, null);
  assert.deepEqual((await nobody.get('/config')).sso, { name: 'Staff login' });
  assert.equal(await refusal(clientFor(plain), '/auth/sso', { idToken: 'x' }), '422 no_sso');
});

test('settings that could not work, or would be unsafe, are refused at the start', () => {
  const both = { OIDC_ISSUER: 'https://login.example.org', OIDC_CLIENT_ID: 'fieldframe' };
  assert.throws(() => readSettings({ ...both, OIDC_CLIENT_ID: '' }), /Set both/);
  assert.throws(() => readSettings({ ...both, OIDC_ISSUER: 'http://login.example.org' }), /https/);
  assert.throws(() => readSettings({ ...both, HOST: '0.0.0.0' }), /PUBLIC_URL/);
  const entra = (tenant) => ({
    ...both,
    OIDC_ISSUER: `https://login.microsoftonline.com/${tenant}/v2.0`,
  });
  assert.throws(() => readSettings(entra('common')), /your tenant's own/);
  assert.throws(() => readSettings(entra('organizations')), /your tenant's own/);
  assert.ok(readSettings(entra('0b0e5a52-7d6f-4a0c-9a43-3f1c2d4e5f60')).oidc);
  assert.throws(() => readSettings({ SMTP_URL: 'smtp://localhost', HOST: '::' }), /PUBLIC_URL/);
});
