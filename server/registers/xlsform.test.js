/* eslint-disable no-template-curly-in-string -- these are formulas */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEntries } from '../../tests/support/registers.js';
import { seedProject, submit } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';
import { sheetsOf, workbookOf } from '../../tests/support/workbooks.js';

const { admin, project } = await seedProject(await serverForFile());

const importBook = async (bytes) =>
  (await admin.sendFile(`/forms/import?projectId=${project.id}`, bytes, 'form.xlsx')).body;
const publish = ({ form }) => admin.post(`/forms/${form.id}/publish`);

const PLANTING = {
  survey: [
    { type: 'today', name: 'day', save_to: 'planted' },
    { type: 'text', name: 'species', label: 'Species', save_to: 'species' },
    { type: 'integer', name: 'height', label: 'Height', save_to: 'height' },
    { type: 'geopoint', name: 'place', label: 'Place', save_to: 'geometry' },
  ],
  entities: [
    { list_name: 'trees', label: "concat(${species}, ' ', ${height})", create_if: '${height} > 0' },
  ],
};
const MEASURING = {
  survey: [
    { type: 'select_one_from_file trees.csv', name: 'tree', label: 'Tree' },
    {
      type: 'calculate',
      name: 'was',
      calculation: "instance('trees')/root/item[name=${tree}]/height",
    },
    {
      type: 'integer',
      name: 'height',
      label: 'Height',
      constraint: '. >= ${was}',
      save_to: 'height',
    },
    { type: 'calculate', name: 'growth', calculation: '${height} - ${was}', save_to: 'growth' },
    {
      type: 'text',
      name: 'kind',
      label: 'Species',
      relevant: '${height} > 99',
      save_to: 'species',
    },
    { type: 'geopoint', name: 'place', label: 'Place', save_to: 'geometry' },
  ],
  entities: [{ list_name: 'trees', entity_id: '${tree}' }],
};
const READING = { survey: [MEASURING.survey[0]] };

const early = await importBook(workbookOf(READING));
const imports = [await importBook(workbookOf(PLANTING)), await importBook(workbookOf(MEASURING))];
const [planting, measuring] = [await publish(imports[0]), await publish(imports[1])];

test('an entities sheet makes a register that records fill, and a follow-up form updates', async () => {
  assert.deepEqual(
    imports.flatMap(({ report }) => report),
    [],
  );
  const { items } = await admin.get(`/projects/${project.id}/registers`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['trees'],
  );

  const place = { lat: -1.25, lng: 36.5, accuracyM: 4 };
  const { id, capturedAt } = await submit(admin, planting, { species: 'Neem', height: 12, place });
  await submit(admin, planting, { species: 'Seed', height: 0 });
  const entries = async () =>
    (await readEntries(admin, items[0])).map((one) => [one.id, one.label, one.properties]);
  const planted = { species: 'Neem', planted: capturedAt.slice(0, 10) };
  assert.deepEqual(await entries(), [
    [id, 'Neem 12', { ...planted, height: '12', growth: '', geometry: '-1.25 36.5 0 4' }],
  ]);

  await submit(admin, measuring, { tree: id, height: 15 });
  // The hidden species stays, and the place that was asked and left blank is cleared.
  assert.deepEqual(await entries(), [
    [id, 'Neem 12', { ...planted, height: '15', growth: '3', geometry: '' }],
  ]);
});

test('a form that only chooses from trees.csv finds the register, whenever it was imported', async () => {
  const late = await importBook(workbookOf(READING));
  assert.deepEqual([early.report.map(({ code }) => code), late.report], [['listFileMissing'], []]);
  for (const imported of [early, late])
    assert.equal((await publish(imported)).lists[0].register, 'trees');
});

test('an export has the entities sheet and save_to, and imports as the same form', async () => {
  for (const [form, source] of [
    [planting, PLANTING],
    [measuring, MEASURING],
  ]) {
    const { bytes } = await admin.send('GET', `/forms/${form.id}/versions/1/xlsform`);
    const savedIn = ({ survey }) => survey.map((row) => row.save_to);
    assert.deepEqual(sheetsOf(bytes).entities, source.entities);
    assert.deepEqual(savedIn(sheetsOf(bytes)), savedIn(source));
    const again = (await importBook(bytes)).form;
    for (const name of ['fields', 'entry', 'lists', 'metadata'])
      assert.deepEqual(again[name], form[name]);
  }
});

test('what a register cannot do is reported', async () => {
  const codesFor = async (sheets) =>
    (await importBook(workbookOf(sheets))).report.map(({ code }) => code);
  const question = { type: 'text', name: 'who', label: 'Who', save_to: 'name' };
  assert.deepEqual(await codesFor({ survey: [question], entities: [{ list_name: 'people' }] }), [
    'invalidProperty',
    'entryUnlabelled',
  ]);
  const survey = [
    { type: 'begin_repeat', name: 'rows', label: 'Rows' },
    question,
    { type: 'end_repeat' },
  ];
  assert.deepEqual(
    await codesFor({ survey, entities: [{ list_name: 'people', label: '${who}' }] }),
    ['entities'],
  );
});
