import { journey } from '#journey';
import { seedLogframe } from '../support/planSeed.js';
import { seedTeam } from '../support/serverSeed.js';

journey('check 4: indicator formula', async ({ app, server }) => {
  const team = await seedTeam(server);
  await seedLogframe(team);
  await app.signIn(team.manager, `projects/${team.project.id}/logframe`);

  await app.press('Add indicator to Goal');
  await app.type('Name', 'Water points in use');
  await app.type('Baseline', '20');
  await app.type('Target', '80');
  await app.choose('Direction', 'Decrease');
  await app.press('Save');
  await app.see('The target is above the baseline, so the direction must be increase');
  await app.screenshot('indicator-editor');
  await app.choose('Direction', 'Increase');
  await app.press('Save');
  await app.see('No data yet');

  await app.press('Actions for Water points in use');
  await app.press('Enter value');
  await app.type('Value', '50');
  await app.screenshot('indicator-value');
  await app.press('Save');
  await app.see('50% achieved');

  await app.press('Reports');
  await app.see('50, entered by Test manager');
  await app.see('50% achieved', { within: 'Water points in use' });
});
