import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { seedProject, signUp } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

test('a bad body gets a clear refusal and stores nothing', async () => {
  const person = await signUp(server);
  const post = (text, headers) => person.send('POST', '/orgs', Buffer.from(text), headers);
  for (const [text, message] of [
    ['{"name": "Cut', /not valid JSON/],
    ['{"name": "x", "__proto__": {"admin": true}}', /not valid JSON/],
    ['', /name is required/],
    ['null', /body must be object/],
    ['["x"]', /body must be object/],
    ['{"name": 12}', /name must be string/],
    ['{"name": ["x"]}', /name must be string/],
    ['{"name": "x", "id": "12"}', /id must be a valid uuid/],
  ]) {
    assert.match((await refused(post(text), 400, 'malformed')).message, message);
  }
  await refused(post('<name/>', { 'content-type': 'text/xml' }), 400, 'malformed');
  const empty = post('', { 'content-type': 'application/x-www-form-urlencoded' });
  assert.match((await refused(empty, 400, 'malformed')).message, /name is required/);
  await refused(post('not gzip', { 'content-encoding': 'gzip' }), 400, 'malformed');
  await refused(post(JSON.stringify({ name: 'x'.repeat(201) })), 422, 'invalid');
  const huge = JSON.stringify({ name: 'x'.repeat(1_100_000) });
  assert.match((await refused(post(huge), 413, 'too_large')).message, /1048576 bytes/);
  await refused(post(gzipSync(huge), { 'content-encoding': 'gzip' }), 413, 'too_large');
  assert.deepEqual((await person.get('/orgs')).items, []);
});

test('a body that is too deep or too wide is refused unparsed, whatever its texts hold', async () => {
  const person = await signUp(server);
  const post = (item) =>
    person.send('POST', '/submissions/batch', Buffer.from(`{"items":[${item}]}`));
  const keys = Array.from({ length: 100_000 }, (_, n) => `"k${n}":1`);
  for (const [item, message] of [
    [`{"answers":{${keys}}}`, /^.{0,60}\{"k0":1,"k1":1,.{0,80}$/],
    ['['.repeat(100_000) + ']'.repeat(100_000), /over 100 levels/],
    [`[${'{},'.repeat(1_000_000)}{}]`, /objects and lists/],
  ]) {
    assert.match((await refused(post(item), 413, 'too_large')).message, message);
  }
  const name = `\\"${'['.repeat(150)}\\`;
  assert.equal((await person.post('/orgs', { name })).name, name);
});

test('the largest log frame that the limits allow is saved, in any script', async () => {
  const { admin, project } = await seedProject(server);
  const texts = { narrative: '水'.repeat(2000), assumptions: '井'.repeat(2000) };
  const goal = { id: randomUUID(), level: 'goal', ...texts };
  const nodes = [goal, ...Array(999).fill({ level: 'outcome', parentId: goal.id, ...texts })];
  const saved = await admin.put(`/projects/${project.id}/logframe`, { revision: 0, nodes });
  assert.equal(saved.nodes.filter(({ narrative }) => narrative === texts.narrative).length, 1000);
});

test('a bad address gets the same shape of error', async () => {
  const person = await signUp(server);
  await refused(person.send('GET', '/nothing'), 404, 'not_found');
  await refused(person.send('GET', '/projects/not-an-id'), 404, 'not_found');
  for (const path of ['/projects/%E0%A4%A', '/projects/a%00', '/forms?projectId=a&projectId=b']) {
    await refused(person.send('GET', path), 400, 'malformed');
  }
});

test('a blank filter is no filter, and no reply with data may be cached', async () => {
  const person = await signUp(server);
  const { body, headers } = await person.send('GET', '/submissions?formId=&from=&to=&cursor=');
  assert.deepEqual([body, headers['cache-control']], [{ items: [], next: null }, 'no-store']);
});

test('text stays as typed, less what no database can store', async () => {
  const person = await signUp(server);
  const name = `'); drop table orgs; -- <b>"مياه" 💧 \\u0000`;
  assert.equal((await person.post('/orgs', { name })).name, name);
  assert.equal((await person.post('/orgs', { name: 'a\0b\ud83d' })).name, 'ab\ufffd');
});

test('replies carry security headers, which admit Google only with a maps key', async () => {
  const person = await signUp(server);
  const { headers } = await person.send('GET', '/health');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['content-security-policy'], /script-src 'self';.*img-src 'self' blob:/);
  assert.doesNotMatch(headers['content-security-policy'], /https:|upgrade/);
  assert.equal((await person.send('GET', '/')).headers.location, '/app/');

  await server.restart({ GOOGLE_MAPS_API_KEY: 'test-key' });
  const config = await person.send('GET', '/config');
  assert.equal(config.body.googleMapsApiKey, 'test-key');
  assert.match(config.headers['content-security-policy'], /script-src [^;]*googleapis\.com/);
  assert.match(config.headers['content-security-policy'], /style-src [^;.]*;.*font-src [^;.]*;/);
});
