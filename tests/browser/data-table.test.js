import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import { seedHouseholds } from '../support/dataSeed.js';

const AT_A_DESK = { width: 'desktop' };
const IN_PANEL = { within: 'Open submission' };

const seeFirstRows = ({ page }, ...names) =>
  eventually(async () => {
    await page.locator('[role=table] > div').evaluate((box) => box.scrollBy(0, -box.scrollTop));
    const shown = await page.getByRole('rowheader').allInnerTexts();
    assert.deepEqual(shown.slice(0, names.length), names);
  });

journey(
  'the table sorts, filters and translates, and its address keeps all that',
  async ({ app, server }) => {
    const { officer, dataPath } = await seedHouseholds(server, 120);
    await app.signIn(officer, dataPath);
    await app.see('120 submissions');
    await app.screenshot('table');
    await app.press(/^Sort by Litres a day/);
    await seeFirstRows(app, 'Koné 1 · River', 'Sangaré 2 · Tap');
    await app.press('Filter by Water source');
    await app.press('Apply');
    await app.see('Finish this condition');
    await app.screenshot('table-filter');
    await app.choose('Value', 'Tap');
    await app.press('Apply');
    await app.press('Language of the questions');
    await app.press('Français');
    await app.press('Columns');
    await app.press('Collector');
    await app.press('Done');

    await app.restart();
    await app.see('40 submissions');
    await seeFirstRows(app, 'Sangaré 2 · Robinet', 'Diallo 5 · Robinet');
    await app.notSee('Test field');
    await app.press('One row per submission');
    await app.press('Rows of “Members”');
    await app.see('120 rows');
    await app.screenshot('table-rows');
    const table = app.page.getByRole('table');
    await eventually(async () => {
      await table.hover();
      await app.page.mouse.wheel(0, 3000);
      assert.equal(await table.getAttribute('aria-rowcount'), '121');
    });
  },
  AT_A_DESK,
);

journey(
  'records are reviewed by keyboard, and the rest approved past the loaded rows',
  async ({ app, server }) => {
    const { officer, manager, form, records, dataPath, stored } = await seedHouseholds(server, 120);
    const { keyboard } = app.page;
    const editAt = (at) =>
      manager.patch(`/submissions/${records[at].id}`, {
        revision: 0,
        answers: { litres: 7 },
        reason: 'Phoned',
      });
    await app.signIn(officer, `${dataPath}?status=submitted`);
    await app.press('Aïcha Traoré · Well');
    await app.see('8000', IN_PANEL);
    await app.screenshot('table-record');
    assert.deepEqual(await accessibilityFaults(app.page), []);
    await keyboard.press('r');
    await app.type('Reason', 'Is it 80?');
    await keyboard.press('Enter');
    await app.see('Koné 1', IN_PANEL);
    await keyboard.press('a');
    await app.see('Sangaré 2', IN_PANEL);
    await editAt(2);
    await app.see('Its answers changed while it was open');
    await keyboard.press('a');
    await keyboard.press('j');
    await app.see('Coulibaly 3', IN_PANEL);
    await keyboard.press('Escape');

    await app.press('Approve all that match');
    await app.see('118 submissions match');
    await editAt(119);
    await app.press('Approve 118 submissions');
    await app.see('Any submission that changed after you read it is left out');
    await eventually(async () => {
      const { total } = await officer.get(
        `/submissions?formId=${form.id}&status=approved&total=true`,
      );
      assert.equal(total, 118);
    });
    assert.deepEqual(
      [(await stored(0)).status, (await stored(119)).status],
      ['rejected', 'submitted'],
    );
  },
  AT_A_DESK,
);

journey(
  'one answer is replaced across all the records that a search finds',
  async ({ app, server }) => {
    const { officer, manager, records, dataPath, stored } = await seedHouseholds(server, 180);
    await app.signIn(officer, `${dataPath}?q=river`);
    await app.see('60 submissions');
    await app.press('Select all loaded rows');
    await app.screenshot('table-selected');
    await app.press('Select all 60');
    await app.see('60 selected');
    await manager.patch(`/submissions/${records[4].id}`, {
      revision: 0,
      answers: { litres: 7 },
      reason: 'Phoned',
    });
    await app.press('Replace an answer');
    await app.choose('Question', 'Water source');
    await app.choose('New answer', 'Tap');
    await app.type('Reason', 'The codes were swapped in training');
    await app.screenshot('table-replace');
    await app.press('Replace 60 answers');
    await app.see('59 submissions changed');
    await app.see('1 was not changed, and stays selected. Someone else has changed this');
    await app.press('Done');
    await seeFirstRows(app, 'Keïta 4 · River');
    assert.equal((await stored(178)).answers.source, 's3');
  },
  AT_A_DESK,
);

journey(
  'a calculation takes the personal mark of its source, until a manager clears it',
  async ({ app, server }) => {
    const { manager, form, dataPath } = await seedHouseholds(server, 0);
    await app.signIn(manager, dataPath.replace(/data$/, 'edit'));
    await app.press(/Litres a day/, { nth: 0 });
    await app.press('More settings');
    await app.press('Personal information');
    await app.press(/Litres a week/, { nth: 0 });
    await app.press('More settings');
    await app.see('It is worked out from a personal answer');
    await app.screenshot('personal');
    await app.press('Personal information');
    await eventually(async () => {
      const { fields } = await manager.get(`/forms/${form.id}`);
      assert.deepEqual(
        fields.slice(2, 4).map(({ personal }) => personal),
        [true, false],
      );
    });
  },
  AT_A_DESK,
);
