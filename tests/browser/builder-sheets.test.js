import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import * as XLSX from '@e965/xlsx';
import { journey } from '#journey';
import { backToQuestions, openBuilder, publish, textField } from '../support/building.js';

const DESK = { width: 'desktop' };
const PREVIEW = { within: 'Preview' };
const LANGUAGES = ['English (en)', 'Français (fr)'];

const csv = (name, rows) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.map((cells) => cells.join(';')).join('\r\n')),
});

journey(
  'a translator’s sheet goes out and comes back, and a changed text is marked',
  async ({ app, server }) => {
    const fields = [
      textField('Roof', { type: 'select', options: ['tin'], optionLabels: { tin: 'Tin' } }),
    ];
    const { saved } = await openBuilder({ app, server }, { fields, languages: LANGUAGES });
    await app.press('Languages');
    await app.see('Missing (3)');
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.press('Download for a translator'),
    ]);
    const { Sheets } = XLSX.read(await readFile(await download.path()));
    const [header, ...rows] = XLSX.utils.sheet_to_json(Object.values(Sheets)[0], { header: 1 });
    const french = { 'Well visit': 'Visite du puits', Roof: 'Toit', Tin: 'Tôle' };
    await app.pickFile(
      'Upload their sheet',
      csv('french.csv', [header, ...rows.map(([id, text]) => [id, text, french[text], ''])]),
    );
    await app.see('3 translations were taken in.');
    await app.see('Tôle', PREVIEW);

    await backToQuestions(app);
    await app.type('Label', 'Main roof');
    await app.press('Languages');
    await app.press('To check (1)');
    await app.see('It was: Roof');
    await app.screenshot('languages-outdated');
    await app.type('Translation of Main roof', 'Toit principal');
    await app.see('To check (0)');
    await saved((form) => form.fields[0].translations, {
      [LANGUAGES[1]]: { label: 'Toit principal', optionLabels: { tin: 'Tôle' } },
    });
  },
  DESK,
);

journey(
  'a long sheet of places becomes a file, and its questions are copied into another form',
  async ({ app, server }) => {
    const { admin, stored } = await openBuilder({ app, server });
    const villages = Array.from({ length: 1500 }, (_, at) => [
      `V${at}`,
      ['Kita', 'Nara', 'Koro'][at % 3],
      `Village ${at}`,
    ]);
    await app.press('Lists');
    await app.press('Add lists from a sheet');
    await app.pickFile(
      'Upload a file',
      csv('places.csv', [['Code', 'District', 'Village'], ...villages]),
    );
    await app.see('Village · 1,500 rows');
    await app.screenshot('lists-upload');
    await app.press('Add 2 questions');
    await app.press('Nara', PREVIEW);
    await app.see('Search 500 options', PREVIEW);
    await app.press('2. Village');
    await app.screenshot('lists-question');
    await publish(app, 1);
    assert.deepEqual((await stored()).lists[1], { name: 'village', file: 'village.csv' });

    await app.press('New form');
    await app.type('Form name', 'Follow-up');
    await app.press('Create');
    await app.press('Insert…');
    await app.press('From another form');
    await app.press('Well visit');
    await app.press('District');
    await app.press('Village');
    await app.screenshot('lists-copy');
    await app.press('Copy 2 questions');
    await app.press('Koro', PREVIEW);
    await app.see('Search 500 options', PREVIEW);

    await app.press('Add question');
    await app.type('Label', 'Market');
    await app.press('Select one', { within: 'Type' });
    await app.press('Paste options');
    await app.type('Options to add', 'Code\tDistrict\tMarket\n7\tKita\tBadinko\n8\tKita\tToukoto');
    await app.screenshot('lists-paste-options');
    await app.press('Add 2 options');
    await publish(app, 1);
    const [, { fields }] = (await admin.get('/forms')).items;
    assert.deepEqual(fields[2].optionLabels, { 7: 'Badinko', 8: 'Toukoto' });
  },
  DESK,
);
