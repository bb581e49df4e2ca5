import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../tests/support/journey/eventually.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { PASSWORD, signUp } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile({ LOG_LEVEL: 'debug' });
const nobody = clientFor(server);
const logIn = (email, password) => nobody.send('POST', '/auth/login', { email, password });

test('an email address ignores case and spaces, and names one account', async () => {
  const { user } = await signUp(server, { email: ' Case@Example.org ', name: ' Test user ' });
  assert.deepEqual([user.name, user.email], ['Test user', 'case@example.org']);
  assert.deepEqual((await logIn('CASE@example.org ', PASSWORD)).body.user, user);
  const twin = { name: 'Twin', email: 'case@EXAMPLE.org', password: PASSWORD };
  await refused(nobody.send('POST', '/auth/register', twin), 409, 'email_taken');
});

test('a short password, a blank name and a bad address are each named', async () => {
  const good = { name: 'Test user', email: 'new@example.org', password: PASSWORD };
  for (const bad of [{ password: 'short' }, { name: '  ' }, { email: 'example.org' }]) {
    const call = nobody.send('POST', '/auth/register', { ...good, ...bad });
    assert.deepEqual(Object.keys((await refused(call, 422, 'invalid')).fields), Object.keys(bad));
  }
  await refused(logIn(good.email, PASSWORD), 401, 'wrong_credentials');
});

test('a password is the same however a keyboard composes its accents', async () => {
  const { email } = await signUp(server, { password: 'à la fontaine'.normalize('NFD') });
  assert.equal((await logIn(email, 'à la fontaine'.normalize('NFC'))).status, 200);
});

test('ten failures hold back that account alone, even when sent together', async () => {
  const [target, other] = [await signUp(server), await signUp(server)];
  const guesses = await Promise.all(
    Array.from({ length: 15 }, (_, n) => logIn(target.email, `${n}`)),
  );
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  const blocked = await logIn(target.email, PASSWORD);
  await refused(blocked, 429, 'too_many_attempts');
  assert.ok(blocked.headers['retry-after'] > 0);
  const others = await Promise.all(Array.from({ length: 15 }, () => logIn(other.email, PASSWORD)));
  assert.ok(others.every(({ status }) => status === 200));
});

test('a refresh survives a lost reply, and signing out ends that session alone', async () => {
  const person = await signUp(server);
  const elsewhere = (await logIn(person.email, PASSWORD)).body;
  const { refreshToken } = person;
  await nobody.post('/auth/refresh', { refreshToken });
  const renewed = await nobody.post('/auth/refresh', { refreshToken });
  await clientFor(server, renewed.token).get('/orgs');

  await nobody.post('/auth/logout', { refreshToken });
  await refused(nobody.send('POST', '/auth/refresh', { refreshToken }), 401, 'session_ended');
  await refused(clientFor(server, renewed.token).send('GET', '/orgs'), 401, 'not_signed_in');
  await clientFor(server, elsewhere.token).get('/orgs');
});

test('a refresh token is not an access token', async () => {
  const { refreshToken } = await signUp(server);
  await refused(clientFor(server, refreshToken).send('GET', '/orgs'), 401, 'not_signed_in');
});

test('the log holds no password, token or invitation code', async () => {
  const person = await signUp(server);
  await nobody.send('GET', '/app/join/SECRETCODE');
  await logIn(person.email, 'a mistyped password');
  await server.restart();
  assert.match(server.log, /"route":"\/auth\/login","status":401/);
  for (const secret of [PASSWORD, 'mistyped', 'SECRETCODE', person.token, person.refreshToken]) {
    assert.ok(!server.log.includes(secret), secret);
  }
});

test('an access token expires, and a refresh replaces it', async () => {
  await server.restart({ TOKEN_SECONDS: '1' });
  const person = await signUp(server);
  await server.restart();
  await eventually(() => refused(person.send('GET', '/orgs'), 401, 'not_signed_in'));
  const { token } = await nobody.post('/auth/refresh', { refreshToken: person.refreshToken });
  await clientFor(server, token).get('/orgs');
});
