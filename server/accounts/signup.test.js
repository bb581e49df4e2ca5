import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventually } from '../../tests/support/journey/eventually.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { PASSWORD } from '../../tests/support/serverSeed.js';
import { refused, serverForTest } from '../../tests/support/serverTest.js';

const register = (server, email, inviteCode, headers) => {
  const body = { name: 'Test', email, password: PASSWORD, inviteCode };
  return clientFor(server).send('POST', '/auth/register', body, headers);
};

const printedLinks = (server) => server.log.match(/(?<=set-up link: )\S+/g) ?? [];
const printedLink = (server, count = 1) =>
  eventually(() => printedLinks(server)[count - 1] ?? assert.fail('No link was printed'));

test('on a public server the first account needs the printed link, and others an invitation', async (t) => {
  const server = await serverForTest(t, { PUBLIC_URL: 'https://me.example.org/' });
  const visitor = clientFor(server);
  const link = await printedLink(server);
  assert.match(link, /^https:\/\/me\.example\.org\/app\/join\/\w{16}$/);
  assert.equal((await visitor.get('/config')).signup, 'setup');
  await refused(register(server, 'a@example.org'), 403, 'setup_needed');
  await refused(register(server, 'a@example.org', 'WRONG'), 422, 'invalid_invitation');

  await server.restart();
  assert.equal(await printedLink(server, 2), link);
  assert.deepEqual(await visitor.post('/auth/invitation', { code: link }), { isSetup: true });
  const race = await Promise.all(
    ['a', 'b'].map((who) => register(server, `${who}@example.org`, link)),
  );
  assert.deepEqual(race.map(({ status }) => status).sort(), [201, 422]);
  assert.equal((await visitor.get('/config')).signup, 'invitation');

  const admin = clientFor(server, race.find(({ status }) => status === 201).body.token);
  const org = await admin.post('/orgs', { name: 'Hosted' });
  const invites = [{ email: 'c@example.org', role: 'field' }];
  const [invitation] = (await admin.post(`/orgs/${org.id}/invites`, { invites })).items;
  const { code } = invitation;
  assert.equal(invitation.link, `https://me.example.org/app/join/${code}`);
  const offer = { orgName: 'Hosted', ...invites[0] };
  assert.deepEqual(await visitor.post('/auth/invitation', { code }), offer);
  await refused(register(server, 'c@example.org'), 403, 'invitation_needed');
  assert.equal((await register(server, 'c@example.org', code)).status, 201);
  await refused(visitor.send('POST', '/auth/invitation', { code }), 422, 'invalid_invitation');
});

test('with default settings, sign-up is open on this machine and not through a proxy', async (t) => {
  const server = await serverForTest(t);
  const signsOfProxy = [
    { 'x-forwarded-for': '203.0.113.7' },
    { 'x-forwarded-proto': 'https' },
    { 'x-real-ip': '203.0.113.7' },
    { forwarded: 'for=203.0.113.7' },
    { via: '1.1 Caddy' },
    { host: 'data.example.org' },
    { origin: 'https://data.example.org' },
  ];
  const refusesAll = async (code) => {
    for (const headers of signsOfProxy) {
      await refused(register(server, 'far@example.org', undefined, headers), 403, code);
    }
  };
  await refusesAll('setup_needed');
  const link = await printedLink(server);
  assert.equal((await register(server, 'first@example.org', link, signsOfProxy[0])).status, 201);
  await refusesAll('invitation_needed');

  const bare = connect(new URL(server.url).port, '127.0.0.1');
  bare.write('GET /config HTTP/1.0\r\nHost: 127.0.0.1\r\n\r\n');
  assert.match(await text(bare), /"signup":"invitation"/);

  const ownPage = { origin: server.url };
  assert.equal((await register(server, 'near@example.org', undefined, ownPage)).status, 201);
});
