import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedProject, signUp } from '../support/serverSeed.js';

journey('a portfolio is renamed offline, archived and restored', async ({ app, server }) => {
  const { admin } = await seedProject(server);
  const stored = async () => (await admin.get('/portfolios')).items[0];
  await app.signIn(admin);
  await app.see('1 project');

  await app.goOffline();
  await app.press('Actions for Water');
  await app.press('Rename');
  await app.type('Portfolio name', 'Eau et assainissement');
  await app.press('Save');
  await app.see('Not sent yet');
  await app.screenshot('portfolios-offline');
  await app.goOnline();
  await eventually(async () => assert.equal((await stored()).name, 'Eau et assainissement'));

  await app.press('Actions for Eau et assainissement');
  await app.press('Archive');
  await app.press('Show archived');
  await app.see('Archived');
  await app.press('Actions for Eau et assainissement');
  await app.press('Restore');
  await app.see('1 project');
  await app.notSee('Archived');
  await eventually(async () => assert.equal((await stored()).archived, false));
});

journey('a project’s status, time zone and sites are edited', async ({ app, server }) => {
  const { admin, project } = await seedProject(server);
  await app.signIn(admin, `projects/${project.id}/settings`);
  await app.choose('Status', 'Active');
  await app.type('Time zone', 'Nairobi time');
  await app.press('Save');
  await app.see('Enter a time zone such as Africa/Nairobi');
  await app.type('Time zone', 'Africa/Nairobi');
  await app.press('Save');
  await app.see('Saved');

  await app.press('Add site');
  await app.type('Name', 'Kisumu office');
  await app.type('Latitude', '0,102 S');
  await app.type('Longitude', '34.7617');
  await app.press('Save');
  await app.see('-0.10200, 34.76170');
  await app.screenshot('project-settings');
  await eventually(async () => {
    const { status, timeZone, sites } = await admin.get(`/projects/${project.id}`);
    assert.deepEqual([status, timeZone, sites[0]?.lat], ['active', 'Africa/Nairobi', -0.102]);
  });
});

journey('another organisation’s project says that there is no access', async ({ app, server }) => {
  const { project } = await seedProject(server);
  await app.signIn(await signUp(server), `projects/${project.id}/forms`);
  await app.see("You don't have access to this project");
});

journey('leaving project settings asks about unsaved edits', async ({ app, server }) => {
  const { admin, project } = await seedProject(server);
  await app.signIn(admin, `projects/${project.id}/settings`);
  await app.type('Project name', 'Town wells');
  await app.press('Back');
  await app.press('Keep editing');
  assert.equal(await app.valueOf('Project name'), 'Town wells');
  await app.press('Back');
  await app.press('Discard');
  await app.see('Search projects');
  await app.see(project.name);
});
