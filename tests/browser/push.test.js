import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { driveApp } from '../support/browser/app.js';
import { publishForm, seedTeam, submit } from '../support/serverSeed.js';

journey(
  'two tabs both update, one without WebSockets, and share one push',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const form = await publishForm(team);
    await app.signIn(team.officer, 'inbox');

    const page = await app.page.context().newPage();
    await page.addInitScript(() => {
      window.WebSocket = class Blocked extends WebSocket {
        constructor(url) {
          super(url.replace('transport=websocket', 'transport=blocked'));
        }
      };
    });
    const polled = page.waitForRequest(/transport=polling.*sid=/);
    const other = await driveApp(page, server.url);
    await other.open('inbox');
    await polled;

    for (const text of ['1 unread', '2 new submissions']) {
      await submit(team.field, form);
      await Promise.all([app, other].map((tab) => tab.see(text)));
    }
    await eventually(async () => assert.equal((await app.pushes()).length, 2));
    assert.equal(new Set((await app.pushes()).map(({ title, id }) => `${title} ${id}`)).size, 2);
  },
);

const openInboxUndecided = async ({ app, server }, answer) => {
  const team = await seedTeam(server);
  const form = await publishForm(team);
  await app.answerPushPrompt(answer);
  await app.signIn(team.officer, 'inbox');
  await app.see('This device can alert you');
  return () => submit(team.field, form);
};

journey('alerts start once they are turned on', async ({ app, server }) => {
  const sendRecord = await openInboxUndecided({ app, server }, 'granted');
  await app.press('Turn on alerts');
  await app.notSee('This device can alert you');
  await sendRecord();
  await eventually(async () => {
    const titles = (await app.pushes()).map(({ title }) => title);
    assert.deepEqual(titles, ['New submission']);
  });
});

journey('the inbox says so when the browser’s prompt is refused', async ({ app, server }) => {
  const sendRecord = await openInboxUndecided({ app, server }, 'denied');
  await app.press('Turn on alerts');
  await app.see('Alerts are off in this device’s settings');
  await app.notSee('Turn on alerts');
  await sendRecord();
  await app.see('1 unread');
  assert.deepEqual(await app.pushes(), []);
});
