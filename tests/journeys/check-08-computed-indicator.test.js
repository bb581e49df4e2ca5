import assert from 'node:assert/strict';
import { journey } from '#journey';
import { seedLogframe, valuesOf } from '../support/planSeed.js';
import { publishForm, seedTeam, submit } from '../support/serverSeed.js';

journey('check 8: computed indicator', async ({ app, server }) => {
  const team = await seedTeam(server);
  const { manager, field, project } = team;
  const path = `projects/${project.id}`;
  await seedLogframe(team);
  const form = await publishForm(team);
  const capturedAt = `${project.startDate}T09:00:00Z`;
  for (const [village, households] of Object.entries({
    Amani: 12,
    Baraka: 8,
    Chemba: 40,
    Dodoma: 5,
  })) {
    await submit(field, form, { village, households }, { capturedAt });
  }
  await app.signIn(manager);

  await app.open(`${path}/logframe`);
  await app.press('Add indicator to Goal');
  await app.type('Name', 'Households reached');
  await app.type('Target', '80');
  await app.choose('Data source', 'Answers to a form');
  await app.choose('Form', form.name);
  await app.choose('Calculation', 'Sum');
  await app.choose('Question', 'Households');
  assert.equal(await app.valueOf('Add every period to the baseline'), true);
  await app.screenshot('indicator-source');
  await app.press('Save');
  await app.see('No data yet');

  await app.press('Reports');
  await app.see('4 awaiting review');
  await app.press('Menu');
  await app.press('Review');
  for (const village of ['Amani', 'Baraka']) {
    await app.press(village);
    await app.press('Approve');
    await app.see('Dodoma');
  }
  await app.press('Chemba');
  await app.press('Reject');
  await app.type('Reason', 'Counted twice');
  await app.press('Reject');
  await app.see('Dodoma');

  await app.press('Reports');
  await app.see('20, from 2 approved submissions; 1 awaiting review');
  await app.see('25% achieved');
  const [indicator] = (await manager.get(`/${path}/indicators`)).indicators;
  assert.deepEqual(await valuesOf(manager, indicator), { [project.startDate]: 20 });
});
