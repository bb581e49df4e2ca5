import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { publishForm, seedTeam, submit } from '../support/serverSeed.js';

journey(
  'a push that is pressed after the app has closed opens its record',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    await submit(team.field, await publishForm(team), { village: 'Mutomo' });
    await app.signIn(team.officer);
    await eventually(async () => assert.equal((await app.pushesShowing()).length, 1));

    await app.close();
    await app.pressPush((await app.pushesShowing())[0]);
    await app.see('Mutomo');
  },
);
