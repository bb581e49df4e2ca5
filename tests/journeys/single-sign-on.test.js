import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedProject } from '../support/serverSeed.js';

const WITH_PROVIDER = {
  start: async ({ load }) => (await load('tests/support/identityProvider.js')).startWithProvider(),
};

/** Signs in at the provider as `login`, or refuses. A phone's system browser is outside the app. */
const visitProvider = async ({ app, provider }, login, whileAway) => {
  await app.press('Continue with Staff login');
  if (app.platform === 'browser') {
    await app.type('Staff name', login ?? '');
    await app.press(login ? 'Continue' : 'Refuse');
    return;
  }
  await eventually(() => assert.equal(app.phone.openedUrls.length, 1));
  await whileAway?.();
  const form = login ? { login } : { cancel: 'yes' };
  const link = await provider.visit(app.phone.openedUrls.pop(), form);
  await app.open(link.replace('fieldframe://app/', ''));
};

journey(
  'single sign-on signs a new person in, after they first refuse, and asks the next one',
  async (given) => {
    const { app } = given;
    await app.open();
    await app.see('Continue with Staff login');
    await app.screenshot('sign-in-with-sso');
    await visitProvider(given, null);
    await app.see('Single sign-on was cancelled');
    await app.screenshot('sso-refused');
    await app.press('Back to sign-in');

    await visitProvider(given, 'one');
    await app.see('Organisation name');
    await app.open('account');
    await app.see('one@example.org');
    await app.see('You use single sign-on');
    await app.notSee('Change password');

    await app.press('Sign out');
    await visitProvider(given, 'next');
    await app.see('Organisation name');
    await app.open('account');
    await app.see('next@example.org');
  },
  WITH_PROVIDER,
);

journey(
  'an invitation link carries through single sign-on, even if the phone kills the app',
  async (given) => {
    const { app, server } = given;
    const { admin, org } = await seedProject(server);
    const invites = [{ email: 'two@example.org', role: 'admin' }];
    const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites });

    await app.open(`join/${items[0].code}`);
    await visitProvider(given, 'two', app.close);
    await app.see('Test organisation');
  },
  WITH_PROVIDER,
);

journey(
  'a server that needs an invitation asks for its code after single sign-on',
  async (given) => {
    const { app, server } = given;
    const { admin, org } = await seedProject(server);
    await server.restart({ PUBLIC_URL: server.url });
    const invites = [{ email: 'three@example.org', role: 'admin' }];
    const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites });

    await app.open();
    await visitProvider(given, 'three');
    await app.see('You need an invitation');
    await app.screenshot('sso-needs-invitation');
    await app.type('Invitation code', items[0].code);
    await app.press('Join');
    await app.see('Test organisation');
  },
  WITH_PROVIDER,
);

journey(
  'without a provider there is no button, and a stray link signs nobody in',
  async ({ app }) => {
    await app.open('single-sign-on?answer=P2NvZGU9eA');
    await app.see('could not be verified');
    await app.press('Back to sign-in');
    await app.type('Email', 'one@example.org');
    await app.type('Password', 'not the password');
    await app.press('Sign in');
    await app.see('Wrong email address or password');
    await app.notSee(/Continue with|Single sign-on/);
  },
);
