/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { eventually, journey } from '#journey';
import { makeJpeg, recordFor, seedProject } from '../support/serverSeed.js';
import { workbookOf } from '../support/workbooks.js';

const row = (type, name, english, french, more) => ({
  type,
  name,
  'label::English (en)': english,
  'label::Français (fr)': french,
  ...more,
});
const SURVEY = [
  row('select_one_from_file wells.csv', 'well', 'Which well?', 'Quel puits ?', {
    image: 'map.jpg',
  }),
  row('integer', 'q4', 'Buckets a day', 'Seaux par jour', {
    constraint: '(. >= 0 and . <= 30) or . = 98 or . = 99',
  }),
  { type: 'calculate', name: 'litres', calculation: '${q4} * 20' },
  { type: 'calculate', name: 'pump', calculation: "pulldata('wells', 'pump', 'name', ${well})" },
  row('audio', 'song', 'Sing a song', 'Chantez'),
];

journey(
  'an XLSForm is imported, given its files, confirmed and published',
  async ({ app, server }) => {
    const { admin, project } = await seedProject(server);
    const save = (name, content) => {
      const file = path.join(server.dataDir, name);
      writeFileSync(file, content);
      return file;
    };
    const forms = async () => (await admin.get(`/forms?projectId=${project.id}`)).items;
    await app.signIn(admin, `projects/${project.id}/forms`);
    await app.press('New form');
    await app.press('Import an XLSForm');

    await app.pickFile('Choose a workbook', save('Budget.xlsx', workbookOf({ Costs: [['item']] })));
    await app.see('An XLSForm has a sheet named “survey”. This workbook has: Costs.');
    await app.screenshot('xlsform-refused');
    assert.deepEqual(await forms(), []);

    const workbook = save('Enquête ménages.xlsx', workbookOf({ survey: SURVEY }));
    await app.pickFile('Choose a workbook', workbook);
    await app.pickFile('Add wells.csv', save('costs.csv', 'item,cost\nrope,4'));
    await app.see('The form needs a column “name” in this file. It has: item, cost.');
    await app.screenshot('xlsform-files');
    const wells = '\ufeffPuits 2025\nName;Label;depth\nw1;Ségou nord;12,5\nw2;Kati;8';
    await app.pickFile('Add wells.csv', save('puits.csv', wells));
    await app.see('2 rows · 3 columns');
    await app.see('Ségou nord');
    await app.see(/will find them blank: pump/);
    await app.pickFile('Add map.jpg', save('scan.jpg', makeJpeg()));
    await app.notSee('Finish later');
    await app.screenshot('xlsform-files-read');
    await app.press('Done');

    await app.see(/1 row to confirm · 1 row left out/);
    await app.press('Publish');
    await app.press('Publish version 1');
    await app.see('Accept the import report first.');
    await app.screenshot('xlsform-acknowledge');
    await app.press('Read the report');
    await app.press('99 is an amount');
    await app.see('99 counts as an amount');
    await app.screenshot('xlsform-report');
    await app.press(/survey, row 3/);
    await eventually(async () => assert.equal(await app.valueOf('Maximum'), '99'));
    if ((await app.texts()).includes('Done')) await app.press('Done');

    await app.press('Publish');
    await app.press('I have read the import report and accept the differences');
    await app.press('Publish version 1');
    const form = await eventually(async () => {
      const [only] = await forms();
      assert.equal(only.status, 'published');
      return only;
    });
    assert.deepEqual([form.name, form.languages.length], ['Enquête ménages', 2]);
    assert.deepEqual(form.fields[1].specialValues, [{ value: 98, label: '98' }]);
    const send = (q4) => admin.send('POST', '/submissions', recordFor(form, { well: 'w1', q4 }));
    assert.deepEqual([(await send(99)).body.answers.litres, (await send(31)).status], [1980, 422]);

    await app.see('Version 1 published');
    await app.press('Actions for Enquête ménages');
    await app.press('Version history');
    await app.press('Import report');
    await app.see('Sing a song');
    await app.screenshot('xlsform-kept-report');
  },
  { width: 'both' },
);
