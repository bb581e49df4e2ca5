import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { closeSettings, openBuilder, publish, textField } from '../support/building.js';
import {
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
  valuesOf,
} from '../support/planSeed.js';
import { publishForm, seedTeam, submit } from '../support/serverSeed.js';

const FIELDS = [textField('Village'), textField('Households', { type: 'number' })];
const labelsOf = ({ fields }) => fields.map(({ label }) => label);

const relabel = async (app, row, label) => {
  await app.press(row);
  await app.type('Label', label);
  await closeSettings(app);
};

journey(
  'a relabelled question keeps feeding its indicator, and removing it warns by name',
  async (context) => {
    const { app } = context;
    const team = await openBuilder(context, { fields: FIELDS, published: true });
    const { admin, form, formsPath, stored } = team;
    const { output } = await seedLogframe(team);
    const [indicator] = await saveIndicators(
      team,
      indicatorOn(output, reading(form, 'sum', 'households')),
    );

    await relabel(app, '2. Households', 'Homes');
    await app.press('Publish');
    await app.see('Was “Households”');
    await app.notSee('Households served');
    await app.press('Publish version 2');
    await app.see('Version 2 is published');
    await review(admin, await submit(admin, form, { households: 12 }), 'approve');
    await review(admin, await submit(admin, await stored(), { households: 8 }), 'approve');
    assert.deepEqual(Object.values(await valuesOf(admin, indicator)), [20]);

    await app.press('Well visit');
    await app.press('2. Homes');
    await app.press('Date', { within: 'Type' });
    await app.see('The key “households” was published as Number.');
    await app.press('Use a new key');
    await closeSettings(app);
    await app.press('Publish');
    await app.see('The indicator “Households served” reads the question with key “households”');
    await app.see('Question removed');
    await app.screenshot('builder-publish');
    await app.press('Close');

    await app.press('Actions for This form');
    await app.press('Version history');
    await app.see('2. Homes');
    await app.screenshot('builder-history');
    await app.press('Changes');
    await app.see('Was “Households”');
    await app.open(`${formsPath}/${form.id}/history?version=1`);
    await app.see('2. Households');
  },
);

journey('two managers editing at once get a conflict, and choose what to keep', async (context) => {
  const { app } = context;
  const { admin, form, stored, saved } = await openBuilder(context, { fields: FIELDS });
  const editElsewhere = async (label) => {
    const { revision, name } = await stored();
    await admin.put(`/forms/${form.id}/draft`, {
      revision,
      name,
      fields: [{ ...FIELDS[0], label }],
    });
  };

  await relabel(app, '1. Village', 'Hamlet');
  await saved(labelsOf, ['Hamlet', 'Households']);
  await editElsewhere('Town');
  await app.press('Publish');
  await app.press('Publish version 1');
  await app.see('Someone else changed this');
  await app.screenshot('builder-conflict');
  await saved((current) => [current.status, ...labelsOf(current)], ['draft', 'Town']);
  await app.press('Use their version');
  await app.press('Use their version', { within: 'Use their version?' });
  await app.see('1. Town');

  await relabel(app, '1. Town', 'City');
  await saved(labelsOf, ['City']);
  await editElsewhere('Suburb');
  await relabel(app, '1. City', 'Ward');
  await app.press('Keep my version');
  await app.press('Keep my version', { within: 'Keep your version?' });
  await saved(labelsOf, ['Ward']);
  await publish(app, 1);
});

journey(
  'a form is renamed, its draft discarded, and it is retired, reopened and duplicated',
  async (context) => {
    const { app } = context;
    const { admin, saved } = await openBuilder(context, { fields: FIELDS, published: true });
    const act = async (name, action) => {
      await app.press(`Actions for ${name}`);
      await app.press(action);
    };

    await app.press('Publish');
    await app.see('There is nothing new to publish.');
    await app.press('Close');

    await act('This form', 'Rename');
    await app.type('Form name', 'Pump visit');
    await app.press('Save');
    await saved(({ name, version }) => [name, version], ['Pump visit', 2]);
    await act('This form', 'Discard draft');
    await app.press('Discard draft');
    await saved(({ name, version }) => [name, version], ['Well visit', 1]);

    await act('Well visit', 'Retire');
    await app.press('Retire', { within: 'Retire “Well visit”?' });
    await app.see('Retired');
    await app.notSee('Fill Well visit');
    await act('Well visit', 'Reopen');
    await app.see('Fill Well visit');

    await act('Well visit', 'Duplicate');
    await app.press('Create');
    await app.see('2. Households');
    await eventually(async () => {
      const [, copy] = (await admin.get('/forms')).items;
      assert.deepEqual(
        [copy.name, copy.status, copy.fields],
        ['Copy of Well visit', 'draft', FIELDS],
      );
    });
    await act('This form', 'Delete form');
    await app.press('Delete form');
    await app.see('Fill Well visit');
    await app.notSee('Copy of Well visit');
  },
);

journey(
  'field staff see only the forms that they can fill, and open one with a tap',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const { admin, project } = team;
    await publishForm(team, { fields: FIELDS });
    await admin.post('/forms', { projectId: project.id, name: 'Unfinished', fields: [] });
    const old = await publishForm(team, { name: 'Last year' });
    await admin.post(`/forms/${old.id}/retire`);

    await app.signIn(team.field, `projects/${project.id}/forms`);
    await app.see('Well visit');
    for (const hidden of ['Unfinished', 'Last year', 'New form', 'Review'])
      await app.notSee(hidden);
    await app.screenshot('builder-forms-field');
    await app.press('Fill Well visit');
    await app.see('Households');
  },
);
