import assert from 'node:assert/strict';
import { journey } from '#journey';
import { backToQuestions, closeSettings, openBuilder, publish } from '../support/building.js';
import { buildHouseholdSurvey, householdAnswers } from '../support/householdSurvey.js';
import { submit } from '../support/serverSeed.js';

journey(
  'a household survey in two languages is built with no formula, and scores its records',
  async ({ app, server }) => {
    const { admin, stored } = await openBuilder({ app, server });
    await buildHouseholdSurvey(app);
    await publish(app, 1);

    const form = await stored();
    const frenchOf = (key) =>
      form.fields.find((field) => field.key === key).translations['Français (fr)'].label;
    assert.deepEqual(['age', 'fcs_fruit'].map(frenchOf), ['Âge', 'Fruits']);
    const { id } = await submit(
      admin,
      form,
      householdAnswers([34, 5, 4, 0, -1], [7, 4, 0, 0, 7, 0, 3, 0]),
    );
    const { answers } = await admin.get(`/submissions/${id}`);
    assert.deepEqual(
      [answers.children_under_five, answers.fcs, answers.fcs_group],
      [2, 34.5, 'Borderline'],
    );

    // Each recipe opens again as itself.
    await app.press('Well visit');
    await app.type('Search questions', 'consumption');
    await app.press(/^16\. Food consumption score/);
    assert.equal(await app.valueOf('Weight of 9. Pulses and nuts'), '3');
    await app.screenshot('survey-sum');
    await closeSettings(app);
    await app.press(/^17\. Food consumption group/);
    await app.type('Limit 1', '28');
    await app.see('up to 28 is Poor, up to 35 is Borderline, and anything higher is Acceptable');
    await app.screenshot('survey-bands');
    await closeSettings(app);

    // The next version has other villages. Those that stay keep their stored values.
    await app.press('Lists');
    await app.screenshot('survey-lists');
    await app.press('village');
    await app.screenshot('survey-list');
    await app.type('Option 1', 'Toukoto');
    await app.press('A new answer');
    assert.equal(await app.valueOf('Value 1'), 'toukoto');
    await app.press('Replace from a sheet');
    await app.type(
      'Rows to add',
      'Region;District;Village\nKayes;Nioro;Badinko\nKayes;Nioro;Gavinané',
    );
    await app.press('Replace');
    assert.equal(await app.valueOf('Value 1'), 'nioro_badinko');
    await backToQuestions(app);
    await app.press('Publish');
    await app.see('Options added (1): Gavinané');
  },
  { width: 'both' },
);
