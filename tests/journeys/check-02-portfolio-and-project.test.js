import assert from 'node:assert/strict';
import { journey } from '#journey';
import { signUp } from '../support/serverSeed.js';

journey('check 2: portfolio and project', async ({ app, server }) => {
  const admin = await signUp(server);
  await admin.post('/orgs', { name: 'Water Access Coalition' });
  await app.signIn(admin);

  await app.press('Add portfolio');
  await app.type('Portfolio name', 'Rural Health');
  await app.press('Create');
  await app.see('0 projects');
  await app.screenshot('portfolios');
  await app.press(/^Rural Health/);

  await app.press('Add project');
  await app.type('Project name', 'Clinic Outreach 2025');
  await app.pickDate('Start date', '2025-01-01');
  await app.pickDate('End date', '2024-12-31');
  await app.press('Create');
  await app.see('The end date cannot be before the start date');
  await app.screenshot('new-project');
  await app.pickDate('End date', '2025-12-31');
  await app.press('Create');

  await app.see('Clinic Outreach 2025');
  await app.see('Planned');
  await app.see('0%');
  await app.screenshot('projects');
  const [project] = (await admin.get('/projects')).items;
  assert.deepEqual(
    [project.status, project.progress, project.endDate],
    ['planned', 0, '2025-12-31'],
  );
});
