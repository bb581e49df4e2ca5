import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { act, closeSettings, openBuilder, publish, textField } from '../support/building.js';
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

    await app.press('Publish');
    await app.see('There is nothing new to publish.');
    await app.press('Close');

    await act(app, 'This form', 'Rename');
    await app.type('Form name', 'Pump visit');
    await app.press('Save');
    await saved(({ name, version }) => [name, version], ['Pump visit', 2]);
    await act(app, 'This form', 'Discard draft');
    await app.press('Discard draft');
    await saved(({ name, version }) => [name, version], ['Well visit', 1]);

    await act(app, 'Well visit', 'Retire');
    await app.press('Retire', { within: 'Retire “Well visit”?' });
    await app.see('Retired');
    await app.notSee('Fill Well visit');
    await act(app, 'Well visit', 'Reopen');
    await app.see('Fill Well visit');

    await act(app, 'Well visit', 'Duplicate');
    await app.press('Create');
    await app.see('2. Households');
    await eventually(async () => {
      const [, copy] = (await admin.get('/forms')).items;
      assert.deepEqual(
        [copy.name, copy.status, copy.fields],
        ['Copy of Well visit', 'draft', FIELDS],
      );
    });
    await act(app, 'This form', 'Delete form');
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

journey(
  'a reworded published option is asked about, and the summary gives old and new',
  async (context) => {
    const { app } = context;
    const sex = {
      type: 'select',
      options: ['male', 'female'],
      optionLabels: { male: 'Male', female: 'Female' },
    };
    const fields = [textField('Sex', sex), textField('Age', { type: 'number', max: 99 })];
    const { saved } = await openBuilder(context, { fields, published: true });

    await relabel(app, '2. Age', 'Years');
    await saved(({ version }) => version, 2);
    await app.press('Undo');
    await saved(({ version, status }) => [version, status], [1, 'published']);

    await act(app, 'Sex', 'Duplicate');
    await app.type('Label', 'Speaker');
    await app.type('Option 1', 'Women');
    await app.type('Option 2', 'Men');
    await closeSettings(app);
    await app.press('1. Sex');
    await app.type('Option 1', 'Man');
    await app.screenshot('builder-reworded');
    await app.press('The same answer');
    await app.type('Option 2', 'Not said');
    await app.press('A new answer');
    await closeSettings(app);
    await app.press('3. Age');
    await app.type('Maximum', '120');
    await closeSettings(app);
    await saved(
      (form) => form.fields.map(({ options }) => options?.join()),
      ['male,not_said', 'women,men', undefined],
    );

    await app.press('Publish');
    await app.see('Options reworded (1): “Male” is now “Man”');
    await app.see('Options removed (1): Female');
    await app.see('Before – Maximum: 99');
    await app.see('Now – Maximum: 120');
    await app.screenshot('builder-changes');
  },
);

journey('a form is not deleted once a colleague has saved a newer draft', async (context) => {
  const { app } = context;
  const { admin, form, stored, saved } = await openBuilder(context, { fields: FIELDS });
  const addElsewhere = async (label) => {
    const { revision, name, fields } = await stored();
    await admin.put(`/forms/${form.id}/draft`, {
      revision,
      name,
      fields: [...fields, textField(label)],
    });
  };
  const CONFIRMATION = { within: 'Delete “Well visit”?' };

  await relabel(app, '1. Village', 'Hamlet');
  await saved(labelsOf, ['Hamlet', 'Households']);
  await addElsewhere('Pump');
  await act(app, 'This form', 'Delete form');
  await app.press('Delete form', CONFIRMATION);
  await app.see('Pump – Question added');
  await app.press('See their version');
  await app.see('3. Pump');

  await app.press('Back');
  await act(app, 'Well visit', 'Delete form');
  await addElsewhere('Depth');
  await app.press('Delete form', CONFIRMATION);
  await app.see('It now has 4 questions.');
  await app.press('See their version');
  await app.see('4. Depth');
});
