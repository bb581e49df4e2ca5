import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { eventually, journey } from '#journey';
import { indicatorOn, saveIndicators, seedLogframe } from '../support/planSeed.js';
import { seedProject } from '../support/serverSeed.js';

journey('the indicator CSV goes to the share sheet, byte for byte', async ({ app, server }) => {
  const team = await seedProject(server);
  const { admin, project } = team;
  const { goal } = await seedLogframe(team);
  const [{ id }] = await saveIndicators(team, indicatorOn(goal, { name: 'Ménages desservis' }));
  await admin.post(`/indicators/${id}/values`, { periodStart: project.startDate, value: 12.5 });
  await app.signIn(admin, `projects/${project.id}/reports`);
  await app.press('Export CSV');
  await app.press('Export');

  const { url } = await eventually(() => app.phone.shared[0]);
  const { bytes } = await admin.send('GET', `/projects/${project.id}/indicators.csv`);
  assert.match(String(bytes), /Ménages desservis/);
  assert.ok(readFileSync(fileURLToPath(url)).equals(bytes));
});
