import assert from 'node:assert/strict';
import { journey } from '#journey';
import { signUp } from '../support/serverSeed.js';

journey('check 1: create organisation', async ({ app, server }) => {
  const person = await signUp(server);
  await app.signIn(person);
  await app.type('Organisation name', 'Water Access Coalition');
  await app.screenshot('create-organisation');
  await app.press('Create organisation');

  await app.see('Portfolios');
  await app.see('No portfolios yet – create one');
  await app.screenshot('portfolios-empty');
  const { items } = await person.get('/orgs');
  assert.deepEqual(
    items.map(({ name, role }) => [name, role]),
    [['Water Access Coalition', 'admin']],
  );
});
