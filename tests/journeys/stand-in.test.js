import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { clientFor } from '../support/serverClient.js';

const FORBIDDEN = "You don't have access to this project";
const TASK = 'Visit the Kabati boreholes';
const MONITOR = { email: 'field@example.org', password: 'anything' };

const start = async ({ load }) => ({
  server: await (await load('scripts/stand-in/server.js')).startStandIn(),
});

const openTasks = async (app, server) => {
  await app.signIn(MONITOR);
  await app.see('nothing is kept');
  await app.open(`projects/${server.projectId}/activities`);
  await app.see(TASK);
  // The task may be the device's copy. A read still under way would be the first thing to fail.
  await app.page?.waitForLoadState('networkidle');
};

journey(
  'told to fail with 403, the stand-in makes writes and reads say that there is no access',
  async ({ app, server }) => {
    await openTasks(app, server);
    server.failWith('403');
    await app.press('Start', { near: TASK });
    await app.see(FORBIDDEN);

    await app.restart();
    await app.open(`projects/${server.projectId}/activities`);
    await app.see(FORBIDDEN);
    await app.notSee(TASK);
  },
  { start },
);

journey(
  'told to time out, the stand-in makes the app queue writes and show stored copies',
  async ({ app, server }) => {
    const { token } = await clientFor(server).post('/auth/login', MONITOR);
    await app.page?.clock.install();
    await openTasks(app, server);
    // Held requests use up a browser's connections, so its pages must come from the device.
    await app.page?.evaluate(() => globalThis.navigator.serviceWorker.ready.then(() => true));
    server.failWith('timeout');
    await app.restart();
    await app.open(`projects/${server.projectId}/activities`);
    await app.press('Start', { near: TASK });
    await app.see('Not sent yet');
    await app.see('Sending 1 of 1');
    if (app.platform === 'browser') {
      // Giving up takes 30 seconds without progress, which only a browser's clock can skip.
      await eventually(async () => {
        await app.page.clock.fastForward(5000);
        assert.ok((await app.texts()).includes('Offline – 1 item queued'));
      });
      await app.see('Showing the copy saved');
    }

    server.failWith('none');
    await app.restart();
    await eventually(async () => {
      const { items } = await clientFor(server, token).get(`/projects/${server.projectId}/tasks`);
      assert.equal(items.find(({ title }) => title === TASK).status, 'in_progress');
    });
  },
  { start },
);
