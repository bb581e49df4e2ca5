import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedTeam } from '../support/serverSeed.js';

/** Runs in the page. */
const cutLabels = (labels) =>
  labels.filter((label) => label.scrollWidth > label.clientWidth).map((label) => label.textContent);

for (const role of ['manager', 'field']) {
  journey(
    `the French tabs of a ${role} user are whole on small phones`,
    async ({ app, server }) => {
      const team = await seedTeam(server);
      await app.signIn(team[role], 'account');
      await app.press('Français');
      await app.open(`projects/${team.project.id}/forms`);
      await app.see('Cadre logique');
      for (const width of [360, 320]) {
        await app.page.setViewportSize({ width, height: 640 });
        const labels = app.page.getByRole('tab').locator('[dir]');
        await eventually(async () => {
          assert.ok((await labels.count()) >= 5);
          assert.deepEqual(await labels.evaluateAll(cutLabels), []);
        });
        await app.screenshot(`french-tabs-${role}`);
      }
    },
  );
}
