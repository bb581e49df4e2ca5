import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { PASSWORD } from '../support/serverSeed.js';

journey(
  "a public server's first account is made from its printed link",
  async ({ app, server }) => {
    await server.restart({ PUBLIC_URL: server.url });
    const createAccount = async () => {
      await app.type('Your name', 'Test admin');
      await app.type('Email', 'admin@example.org');
      await app.type('Password', PASSWORD);
      await app.press('Create account');
    };
    await app.open('register');
    await createAccount();
    await app.see('The first account needs the set-up link');

    const [path] = await eventually(() => /join\/\w+/.exec(server.log) ?? assert.fail('No link'));
    await app.open(path);
    await app.see('Create this server’s first account');
    await createAccount();
    await app.see('Organisation name');
  },
);
