import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailbox } from '../../tests/support/mailbox.js';
import { signUp } from '../../tests/support/serverSeed.js';
import { serverForFile, serverForTest } from '../../tests/support/serverTest.js';
import { readSettings } from '../settings.js';

const mailbox = await startMailbox();
const server = await serverForFile({ ...mailbox.env, MAIL_FROM: 'M&E <data@example.org>' });
after(mailbox.stop);

const invite = async (emails, { on = server, orgName = 'Water Trust', language, headers } = {}) => {
  const admin = await signUp(on, { name: 'Test admin' });
  const org = await admin.post('/orgs', { name: orgName });
  const invites = emails.map((email) => ({ email, role: 'field' }));
  return (await admin.post(`/orgs/${org.id}/invites`, { invites, language }, headers)).items;
};

const joins = async (on, inviteCode) =>
  (await (await signUp(on, { inviteCode })).get('/orgs')).items.length === 1;

test('each person is mailed their own link, which makes them a member', async () => {
  const items = await invite(['one@example.org', 'Two@example.org']);
  for (const { email, link, code, emailed } of items) {
    const [message] = mailbox.messagesTo(email);
    assert.equal(emailed, true);
    assert.deepEqual(message.to, [email]);
    assert.equal(message.link, link);
    assert.match(message.headers, /^From: .*data@example\.org/m);
    assert.match(message.headers, /^Subject: Join Water Trust on Fieldframe$/m);
    assert.match(message.body, new RegExp(`Test admin invites you[^]*code: ${code}`));
    assert(await joins(server, message.link));
  }
});

test("mail is in the inviter's language, and names cannot add headers", async () => {
  await invite(['three@example.org'], { orgName: 'Eau\r\nBcc: x@example.org', language: 'fr' });
  const [message] = mailbox.messagesTo('three@example.org');
  assert.match(message.body, /vous invite à rejoindre Eau/);
  assert.doesNotMatch(message.headers, /^Bcc/m);
  assert.deepEqual(message.to, ['three@example.org']);
});

test("a mailed link leads to this server, whatever the request's Host says", async () => {
  await invite(['four@example.org'], { headers: { host: 'other.example.org' } });
  assert(mailbox.messagesTo('four@example.org')[0].link.startsWith(server.url));
});

test('a refused address keeps its invitation, and does not hold back the others', async () => {
  const items = await invite(['unknown@example.org', 'five@example.org']);
  assert.deepEqual(
    items.map(({ emailed }) => emailed),
    [false, true],
  );
  assert(await joins(server, items[0].code));
});

test('with the mail server down the invitation stands, and the log holds no secret', async (t) => {
  const gone = await startMailbox();
  await gone.stop();
  const own = await serverForTest(t, gone.env);
  const [{ emailed, code }] = await invite(['six@example.org'], { on: own });
  assert.equal(emailed, false);
  assert(await joins(own, code));
  assert.match(own.log, /mail not sent/);
  assert.doesNotMatch(own.log, new RegExp(`${code}|ss(%20| )word`));
});

test('mail to another machine requires TLS, unless the operator turns that off', async (t) => {
  const queryOf = (SMTP_URL) => new URL(readSettings({ SMTP_URL }).mail.smtpUrl).search;
  assert.equal(queryOf('smtp://mail.example.org?requireTLS=false'), '?requireTLS=false');
  assert.equal(queryOf('smtp://localhost:25'), '');

  // The mailbox offers no TLS. It is given the options that another machine would get.
  const SMTP_URL = mailbox.env.SMTP_URL + queryOf('smtp://mail.example.org:587');
  const on = await serverForTest(t, { SMTP_URL });
  assert.equal((await invite(['seven@example.org'], { on }))[0].emailed, false);
  assert.deepEqual(mailbox.messagesTo('seven@example.org'), []);
});
