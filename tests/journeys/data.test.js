/* eslint-disable no-template-curly-in-string -- Formulas name a question so. */
import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { seedHouseholds } from '../support/dataSeed.js';
import { photoFile } from '../support/filling.js';
import { publishForm, seedTeam } from '../support/serverSeed.js';

journey(
  'an officer finds a record by name, corrects it in the form, and undoes that',
  async ({ app, server }) => {
    const { officer, project, stored } = await seedHouseholds(server, 6);
    await app.signIn(officer, `projects/${project.id}/forms`);
    await app.see('6 submissions · 6 to review');
    await app.screenshot('data-forms');
    await app.press('Data of Water use');
    await app.see('Koné 1');
    await app.screenshot('data');
    await app.type('Search answers', 'TRAORE aicha');
    await app.see('1 submission');
    await app.notSee('Koné 1');
    await app.press(/^Aïcha Traoré/);

    await app.press('Edit answers');
    await app.type('Litres a day', 80_000);
    await app.press('Save');
    await app.see('10000');
    await app.screenshot('data-edit');
    await app.type('Litres a day', 80);
    await app.supplyPhotos(photoFile(server));
    await app.press('Take photo');
    await app.see('Photo 1');
    await app.press('Save');
    await app.type('Reason', 'Checked by phone');
    await app.screenshot('data-reason');
    await app.press('Save changes');
    await app.press('History (2)');
    await app.see('Reason: Checked by phone');
    await app.screenshot('data-history');
    const { litres, weekly, photos } = (await stored(0)).answers;
    assert.deepEqual([litres, weekly, photos.length], [80, 560, 1]);

    await app.press('Undo this edit');
    await app.see('Edit undone by Test officer');
    assert.equal((await stored(0)).answers.litres, 8000);
  },
  { width: 'both' },
);

journey(
  'an admin deletes a record, restores it and erases it, and the log says so',
  async ({ app, server }) => {
    const { admin, dataPath } = await seedHouseholds(server, 3);
    await app.signIn(admin, dataPath);
    await app.press(/^Aïcha Traoré/);
    await app.press('Actions for Submission');
    await app.press('Delete');
    await app.see('Delete this submission?');
    await app.press('Delete');
    await app.see('2 submissions');

    await app.press('Actions for Data');
    await app.press('Deleted submissions');
    await app.see('Deleted by Test admin');
    await app.screenshot('data-deleted');
    await app.press(/^Restore Aïcha/);
    await app.see('Nothing is deleted');
    await app.press('Back');
    await app.press(/^Aïcha Traoré/);
    await app.press('Actions for Submission');
    await app.press('Erase for good');
    await app.type('Reason', 'The household asked');
    await app.screenshot('data-erase');
    await app.press('Erase for good');
    await app.see('2 submissions');

    await app.press('Actions for Data');
    await app.press('Activity log');
    await app.see('Test admin erased a submission');
    await app.see('The household asked');
    await app.screenshot('data-activity');
    await eventually(async () => assert.doesNotMatch(await app.storedText(), /Traoré/));
  },
);

journey(
  "an erased record leaves its collector's device at the next sync",
  async ({ app, server }) => {
    const { admin, field, project } = await seedTeam(server);
    const head = {
      key: 'head',
      label: 'Head of household',
      type: 'text',
      defaultFormula: '${last-saved#head}',
    };
    const form = await publishForm({ admin, project }, { name: 'Water use', fields: [head] });
    await app.signIn(field, `projects/${project.id}/forms`);
    await app.press('Fill Water use');
    await app.type('Head of household', 'Zeinabou Quenum');
    await app.press('Review answers');
    await app.press('Submit');
    const { id } = await eventually(
      async () => (await admin.get(`/submissions?formId=${form.id}`)).items[0] ?? assert.fail(),
    );
    await app.open(`submissions/${id}`);
    await app.see('Zeinabou Quenum');
    await app.goOffline();
    await admin.post(`/submissions/${id}/erase`, { reason: 'The household asked' });
    assert.match(await app.storedText(), /Quenum/);

    await app.goOnline();
    await app.notSee('Zeinabou Quenum');
    await eventually(async () =>
      assert.equal((await app.storedText()).match(/^.*Quenum/m)?.[0], undefined),
    );
  },
);
