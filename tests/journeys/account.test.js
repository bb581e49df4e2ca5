import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { clientFor } from '../support/serverClient.js';
import { seedProject } from '../support/serverSeed.js';

const NEW_PASSWORD = 'rain after the dry season';

const WITH_MAIL = {
  start: async ({ load, startServer }) => {
    const mailbox = await (await load('tests/support/mailbox.js')).startMailbox();
    return { server: await startServer(mailbox.env), mailbox, stop: mailbox.stop };
  },
};

const pathOf = (link) => link.split('/app/')[1];

journey('a user changes their password and language, and signs out', async ({ app, server }) => {
  const { admin } = await seedProject(server);
  await app.signIn(admin);
  await app.press('Menu');
  await app.press('Account');
  await app.see(admin.email);
  await app.screenshot('account');

  await app.press('Change password');
  await app.type('Current password', 'a guess');
  await app.type('New password', NEW_PASSWORD);
  await app.press('Save');
  await app.see('This is not your current password');
  await app.screenshot('change-password');
  await app.type('Current password', admin.password);
  await app.press('Save');
  await app.see('Your password is changed');

  await app.press('Français');
  await app.see('Changer le mot de passe');
  await app.restart();
  await app.open('account');
  await app.see('Se déconnecter');
  await app.press('English');
  await app.press('Sign out');
  await app.signIn({ ...admin, password: NEW_PASSWORD });
  await app.see('Test organisation');
});

journey('signing out warns of unsent work, and keeps it', async ({ app, server }) => {
  const { admin, org } = await seedProject(server);
  await app.signIn(admin);
  await app.see('Water');
  await app.goOffline();
  await app.press('Add portfolio');
  await app.type('Portfolio name', 'Schools');
  await app.press('Create');
  await app.see('1 item queued');
  await app.press('Menu');
  await app.press('Account');
  await app.press('Sign out');
  await app.see('Sign out with unsent work?');
  await app.screenshot('sign-out-warning');
  await app.press('Sign out anyway');
  await app.see('Welcome');

  await app.goOnline();
  await app.signIn(admin);
  await eventually(async () => {
    const { items } = await admin.get(`/portfolios?orgId=${org.id}`);
    assert.deepEqual(items.map(({ name }) => name).sort(), ['Schools', 'Water']);
  });
});

journey(
  'a forgotten password is reset from the mailed link',
  async ({ app, server, mailbox }) => {
    const { admin } = await seedProject(server);
    await app.open();
    await app.press('Forgot your password?');
    await app.see('Reset your password');
    await app.type('Email', admin.email);
    await app.screenshot('forgot-password');
    await app.press('Send the link');
    await app.see('a link is on its way');

    const { link } = await mailbox.receive(admin.email);
    await app.open(pathOf(link));
    await app.type('New password', NEW_PASSWORD);
    await app.screenshot('reset-password');
    await app.press('Save and sign in');
    await app.see('Test organisation');
    await clientFor(server).post('/auth/login', { email: admin.email, password: NEW_PASSWORD });

    await app.open(pathOf(link));
    await app.type('New password', 'a second use of the link');
    await app.press('Save and sign in');
    await app.see('This link is used or expired');
  },
  WITH_MAIL,
);

journey('with no mail server, a forgotten password leads to the admin', async ({ app }) => {
  await app.open('forgot-password');
  await app.see('Ask your organisation’s admin');
  await app.notSee('We will email you');
});

journey(
  'an admin sees which invitations were emailed',
  async ({ app, server, mailbox }) => {
    const { admin, org } = await seedProject(server);
    await app.signIn(admin, `organisations/${org.id}/members`);
    await app.press('Invite people');
    await app.type('Email addresses', 'one@example.org, unknown@example.org');
    await app.press('Invite');
    await app.see('Sent by email');
    await app.see('The email did not go out');
    await app.screenshot('invitations-emailed');
    await app.see((await mailbox.receive('one@example.org')).link);
  },
  WITH_MAIL,
);
