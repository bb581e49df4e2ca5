import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from '../../tests/support/serverClient.js';
import {
  makeJpeg,
  publishForm,
  seedProject,
  seedTeam,
  submit,
} from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';
import {
  choicesOf,
  longQuestionnaire,
  sheetsOf,
  workbookOf,
} from '../../tests/support/workbooks.js';

const server = await serverForFile();
const team = await seedTeam(server);

const WORKBOOK = workbookOf(longQuestionnaire(10));
const send = (bytes, { as = team.manager, path = '/forms/import', query = '' } = {}) =>
  as.sendFile(`${path}?projectId=${team.project.id}${query}`, bytes, 'Homes.xlsx');
const countForms = async () =>
  (await team.manager.get(`/forms?projectId=${team.project.id}`)).items.length;

test('an import makes a draft whose report is kept with its version', async () => {
  const { manager } = team;
  const { status, body } = await send(WORKBOOK, { query: '&language=fr' });
  const { form, report } = body;
  assert.deepEqual([status, form.name, form.status, form.version], [201, 'Homes', 'draft', 1]);
  assert.match(form.fields[0].label, /^Quel est/);
  const { sheet, row, name, label, effect } = report.at(-1);
  assert.deepEqual(
    [sheet, row, name, label, effect],
    ['survey', 4, 'members0', 'Quel est le members0 de ce ménage ?', 'toConfirm'],
  );

  const path = `/forms/${form.id}/import-report`;
  assert.deepEqual(await manager.get(path), { report, acknowledged: false });
  await manager.post(`${path}/acknowledge`);
  assert.deepEqual(await manager.get(path), { report, acknowledged: true });

  const published = await manager.post(`/forms/${form.id}/publish`);
  assert.deepEqual((await manager.get(path)).report, report);
  assert.equal((await submit(team.field, published, { asked0: 'no' })).status, 'submitted');
});

test('listing languages, and refusing a file, create nothing', async () => {
  const count = await countForms();
  const { body } = await send(WORKBOOK, { path: '/forms/import/languages' });
  assert.deepEqual(body, {
    languages: ['English (en)', 'Français (fr)'],
    defaultLanguage: 'English (en)',
  });
  const refused = await send(workbookOf({ Budget: [['item', 'cost']] }));
  assert.equal(refused.status, 422);
  assert.match(refused.body.error.message, /sheet named “survey”/);
  assert.equal((await send(Buffer.alloc(10_000_001))).status, 413);
  assert.equal(await countForms(), count);
});

test('only managers import, read a report or export a draft', async () => {
  const { form } = (await send(WORKBOOK)).body;
  const { officer } = team;
  const statuses = [
    await send(WORKBOOK, { as: officer }),
    await send(WORKBOOK, { as: officer, path: '/forms/import/languages' }),
    await officer.send('GET', `/forms/${form.id}/import-report`),
    await officer.send('POST', `/forms/${form.id}/import-report/acknowledge`),
    await officer.send('GET', `/forms/${form.id}/versions/1/xlsform`),
  ].map(({ status }) => status);
  assert.deepEqual(statuses, [403, 403, 403, 403, 404]);
  assert.equal((await team.manager.delete(`/forms/${form.id}/draft`)).deleted, true);
});

test('each version exports as it stands', async () => {
  const { manager } = team;
  const fields = [{ key: 'wells', label: 'Wells', type: 'number' }];
  const { id, revision } = await publishForm(team, { name: 'آبار', fields });
  await manager.put(`/forms/${id}/draft`, {
    revision,
    name: 'Pumps',
    fields: [{ ...fields[0], label: 'Pumps' }],
  });
  const [first, second] = await Promise.all(
    [1, 2].map((n) => manager.send('GET', `/forms/${id}/versions/${n}/xlsform`)),
  );
  assert.match(first.headers['content-type'], /spreadsheetml/);
  assert.match(decodeURIComponent(first.headers['content-disposition']), /آبار_v1\.xlsx$/);
  assert.deepEqual(
    [first, second].map(({ bytes }) => sheetsOf(bytes).survey[0].label),
    ['Wells', 'Pumps'],
  );
});

test('the report asks for each missing file, and an export brings them back', async () => {
  const { manager } = team;
  const survey = [
    { type: 'select_one_from_file wells.csv', name: 'well', label: 'Well', image: 'map.jpg' },
    { type: 'select_one towns', name: 'town', label: 'Town' },
  ];
  const choices = choicesOf({ towns: Array.from({ length: 600 }, (_, at) => `town${at}`) });
  const { form, report } = (await send(workbookOf({ survey, choices }))).body;
  const askedIn = (entries) => entries.map(({ effect, params }) => `${effect} ${params.file}`);
  assert.deepEqual(askedIn(report), ['mustFix wells.csv', 'info map.jpg']);
  assert.deepEqual([form.files[0].name, form.files[0].rowCount], ['towns', 600]);

  for (const [name, content] of [
    ['wells.csv', 'name;label\n1;North'],
    ['map.jpg', makeJpeg()],
  ]) {
    const { body, headers } = fileForm(content, name);
    await manager.put(`/forms/${form.id}/files/${name}`, body, headers);
  }
  assert.deepEqual((await manager.get(`/forms/${form.id}/import-report`)).report, []);
  const published = await manager.post(`/forms/${form.id}/publish`);
  const answers = { well: '1', town: 'town599' };
  assert.deepEqual((await submit(team.field, published, answers)).answers, answers);

  const { bytes } = await manager.send('GET', `/forms/${form.id}/versions/1/xlsform`);
  const again = (await send(bytes)).body;
  assert.deepEqual([again.report, again.form.files], [[], published.files]);
  assert.deepEqual([again.form.fields, again.form.lists], [published.fields, published.lists]);
  const other = await seedProject(server);
  const elsewhere = await other.admin.sendFile(
    `/forms/import?projectId=${other.project.id}`,
    bytes,
  );
  assert.deepEqual(askedIn(elsewhere.body.report), ['info map.jpg']);
});
