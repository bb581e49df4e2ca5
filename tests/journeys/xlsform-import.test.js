/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { eventually, journey } from '#journey';
import { seedProject } from '../support/serverSeed.js';
import { workbookOf } from '../support/workbooks.js';

const row = (type, name, english, french, more) => ({
  type,
  name,
  'label::English (en)': english,
  'label::Français (fr)': french,
  ...more,
});
const SURVEY = [
  row('integer', 'born', 'Year of birth', 'Année de naissance', { required: 'yes' }),
  { type: 'calculate', name: 'age', calculation: '2025 - ${born}' },
  row('text', 'job', 'Occupation', 'Métier', { required: 'yes', relevant: '${born} < 2011' }),
  row('audio', 'song', 'Sing a song', 'Chantez'),
];

journey(
  'an XLSForm is imported, its report is accepted, and the form is published',
  async ({ app, server }) => {
    const { admin, project } = await seedProject(server);
    const save = (name, sheets) => {
      const file = path.join(server.dataDir, name);
      writeFileSync(file, workbookOf(sheets));
      return file;
    };
    const forms = async () => (await admin.get(`/forms?projectId=${project.id}`)).items;
    await app.signIn(admin, `projects/${project.id}/forms`);
    await app.press('New form');
    await app.screenshot('xlsform-new');
    await app.press('Import an XLSForm');

    await app.pickFile('Choose a workbook', save('Budget.xlsx', { Costs: [['item']] }));
    await app.see('An XLSForm has a sheet named “survey”. This workbook has: Costs.');
    await app.screenshot('xlsform-refused');
    assert.deepEqual(await forms(), []);

    await app.pickFile('Choose a workbook', save('Enquête ménages.xlsx', { survey: SURVEY }));
    await app.see(/1 row left out/);

    await app.press('Publish');
    await app.press('Publish version 1');
    await app.see('Accept the import report first.');
    await app.screenshot('xlsform-acknowledge');
    await app.press('I have read the import report and accept the differences');
    await app.press('Publish version 1');
    const form = await eventually(async () => {
      const [only] = await forms();
      assert.equal(only.status, 'published');
      return only;
    });
    assert.equal(form.name, 'Enquête ménages');
    assert.deepEqual(form.fields[2].showIf, { field: 'born', op: 'lt', value: 2011 });
  },
  { width: 'both' },
);
