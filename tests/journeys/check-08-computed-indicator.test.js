import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedLogframe, valuesOf } from '../support/planSeed.js';
import { publishForm, seedTeam, submit } from '../support/serverSeed.js';

journey('check 8: computed indicator', async ({ app, server }) => {
  const team = await seedTeam(server);
  const { manager, field, project } = team;
  const path = `projects/${project.id}`;
  await seedLogframe(team);
  const form = await publishForm(team);
  const capturedAt = `${project.startDate}T09:00:00Z`;
  const send = (village, households) =>
    submit(field, form, { village, households }, { capturedAt });
  const sent = [await send('Amani', 12), await send('Baraka', 8), await send('Chemba', 40)];
  await send('Dodoma', 5);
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

  const decide = async ({ id }, decision) => {
    await app.open(`submissions/${id}`);
    await app.press(decision);
    if (decision === 'Reject') {
      await app.type('Reason', 'Counted twice');
      await app.press('Reject');
    }
    await eventually(async () => {
      const { status } = await manager.get(`/submissions/${id}`);
      assert.equal(status, decision === 'Reject' ? 'rejected' : 'approved');
    });
  };
  await decide(sent[0], 'Approve');
  await decide(sent[1], 'Approve');
  await decide(sent[2], 'Reject');

  await app.open(`${path}/reports`);
  await app.see('20, from 2 approved submissions; 1 awaiting review');
  await app.see('25% achieved');
  const [indicator] = (await manager.get(`/${path}/indicators`)).indicators;
  assert.deepEqual(await valuesOf(manager, indicator), { [project.startDate]: 20 });
});
