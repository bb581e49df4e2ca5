import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import XLSX from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import { EXPORTED_FORM, seedExports } from '../../tests/support/exportSeed.js';
import { publishForm, recordFor, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';
import { photoPath } from '../uploads/photoFolder.js';
import { idOfUpload } from '../uploads/queries.js';

const server = await serverForFile();
const team = await seedTeam(server, { timeZone: 'Africa/Nairobi' });
const { admin, officer, field, org, project } = team;
const { form, full, sparse, pictures } = await seedExports(team, field);

const download = async (format, query, { id } = form) => {
  const path = `/submissions.${format}?${new URLSearchParams({ formId: id, ...query })}`;
  const { status, bytes } = await officer.send('GET', path);
  assert.equal(status, 200, String(bytes));
  return bytes;
};

/** The rows of each sheet, as read by a library that shares no code with the writer. */
const sheetsOf = async (bytes) => {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(bytes);
  const rowsOf = (sheet) => {
    const [, headings, ...rows] = sheet.getSheetValues();
    return rows.map((row) => Object.fromEntries(row.flatMap((cell, at) => [[headings[at], cell]])));
  };
  return Object.fromEntries(worksheets.map((sheet) => [sheet.name, rowsOf(sheet)]));
};

const workbookOf = async (query) => sheetsOf(await download('xlsx', query));

const filesOf = (zip) => {
  const { FullPaths, FileIndex } = XLSX.CFB.read(zip, { type: 'buffer' });
  const files = FullPaths.map((path, at) => [
    path.replace('Root Entry/', ''),
    FileIndex[at].content,
  ]);
  return Object.fromEntries(
    files.filter(([name]) => name.includes('.')).map(([name, bytes]) => [name, Buffer.from(bytes)]),
  );
};

const only = (row, ...names) => names.map((name) => row[name]);

test('a workbook has typed cells, linked sheets and a codebook', async () => {
  const { submissions, members, illnesses, codebook, ...others } = await workbookOf();
  assert.deepEqual(others, {});
  const [first, second] = submissions;
  assert.deepEqual(only(first, 'id', 'card', 'remark', 'litres', 'source', 'uses/w', 'treated'), [
    ...[full.id, '00123', full.answers.remark, 12.5, '02', 1, true],
  ]);
  assert.deepEqual(first.visited, new Date('2024-02-29'));
  assert.match(first.fetched.toISOString(), /T06:30:00/);
  // Half past ten at night in UTC is the next day in Nairobi.
  assert.deepEqual(first.capturedAt, new Date(`${project.startDate.slice(0, 8)}02T01:30:15Z`));
  assert.deepEqual(only(second, 'id', 'litres', 'source'), [sparse.id, 999, undefined]);

  assert.deepEqual(
    members.map((row) => only(row, 'submissionId', 'age')),
    [
      [full.id, 34],
      [full.id, 6],
      [sparse.id, 70],
    ],
  );
  const ageOf = (row) => members.find((one) => one['meta/rowId'] === row['meta/parentId']).age;
  assert.deepEqual(illnesses.map(ageOf), [6, 6, 70]);

  const entries = (name) => codebook.filter(({ column }) => column === name);
  assert.deepEqual(
    [...entries('source'), ...entries('litres')].map((row) =>
      only(row, 'question', 'code', 'label'),
    ),
    [
      ['Water source', '01', 'Well'],
      ['Water source', '02', 'River'],
      ['Litres a day', 999, 'Does not know'],
    ],
  );
  assert.equal(entries('capturedAt')[0].note, 'time zone Africa/Nairobi');
  assert.equal(entries('days')[0].sheet, 'illnesses');
});

test('labels and headings come in the language asked for', async () => {
  const { submissions } = await workbookOf({ labels: true, language: 'fr' });
  assert.deepEqual(
    submissions.map((row) => only(row, 'source', 'uses', 'treated', 'litres')),
    [
      ['Rivière', 'Drinking; Washing', 'Oui', 12.5],
      [undefined, undefined, undefined, 'Does not know'],
    ],
  );
  const query = { labels: true, headings: 'labels', language: 'French (fr)' };
  const [row] = parse(await download('csv', query), { bom: true, columns: true });
  assert.deepEqual(only(row, 'id', 'Source d’eau', 'Uses / Washing'), [full.id, 'Rivière', '1']);
});

test('a record keeps the labels of its own version', async () => {
  const choice = { key: 'crop', label: 'Crop', type: 'select', options: ['1'] };
  const first = await publishForm(team, { fields: [{ ...choice, optionLabels: { 1: 'Maize' } }] });
  const fields = [{ ...choice, optionLabels: { 1: 'Rice' } }];
  await admin.put(`/forms/${first.id}/draft`, { revision: first.revision, name: 'Crops', fields });
  await submit(field, first, { crop: '1' });
  await submit(field, await admin.post(`/forms/${first.id}/publish`), { crop: '1' });
  assert.match(String(await download('csv', { labels: true }, first)), /Maize.*Rice/s);
});

test('filters and order hold on every sheet, also a filter on the rows of a repeat', async () => {
  const summarise = ({ submissions, members, illnesses }) => [
    submissions.map(({ card }) => card),
    members.map(({ age }) => age),
    illnesses.map(({ days }) => days),
  ];
  const where = JSON.stringify({ field: 'age', op: 'gt', value: 18 });
  for (const [query, expected] of [
    [{ q: 'sao tome' }, [['00123'], [34, 6], [3, 5]]],
    [
      { sort: 'card' },
      [
        ['007', '00123'],
        [70, 34, 6],
        [9, 3, 5],
      ],
    ],
    [{ repeat: 'members', where }, [['00123', '007'], [34, 70], [9]]],
    [{ status: 'approved' }, [[], [], []]],
  ]) {
    assert.deepEqual(summarise(await workbookOf(query)), expected);
  }
  await refused(officer.send('GET', '/submissions.xlsx'), 400, 'malformed');
});

test('GeoJSON has a feature for each record, at its point if it has one', async () => {
  const { features } = JSON.parse(await download('geojson'));
  assert.deepEqual(
    features.map(({ geometry, properties }) => [geometry, ...only(properties, 'card', 'treated')]),
    [
      [{ type: 'Point', coordinates: [36.8, -1.25] }, '00123', true],
      [null, '007', null],
    ],
  );
  assert.deepEqual(JSON.parse(await download('geojson', { q: 'nothing' })).features, []);
});

test('the cells in a ZIP lead to its photos', async () => {
  const files = filesOf(await download('zip', { personal: true }));
  const rowsIn = (name) => parse(files[name], { bom: true, columns: true });
  const cells = [rowsIn('submissions.csv')[0].photos, rowsIn('members.csv')[1].portrait];
  const paths = cells.flatMap((cell) => cell.split('; '));
  assert.equal(paths[2], `photos/${full.id}_portrait_2-1.jpg`);
  assert.deepEqual(
    paths.map((path) => files[path]),
    pictures,
  );
  const { members } = await sheetsOf(files['submissions.xlsx']);
  const formula = `HYPERLINK("${paths[2]}","${paths[2]}")`;
  assert.deepEqual(members[1].portrait, { formula, result: paths[2] });
});

test('personal answers, places and photos come only when asked for, and that is logged', async () => {
  const hidden = /Aïcha|Dear|Amina|Head of household|portrait/;
  const textOf = async (format, query) => {
    const bytes = await download(format, query);
    if (format === 'xlsx') return JSON.stringify(await sheetsOf(bytes));
    return String(format === 'zip' ? Object.entries(filesOf(bytes)) : bytes);
  };
  for (const format of ['csv', 'xlsx', 'geojson', 'zip']) {
    assert.doesNotMatch(await textOf(format, { labels: true }), hidden);
    assert.match(await textOf(format, { personal: true }), /Dear Aïcha/);
    const { items } = await admin.get(`/orgs/${org.id}/activity?action=downloaded&limit=2`);
    assert.deepEqual(
      items.map((entry) => only(entry, 'userId', 'formId', 'details')),
      [true, false].map((personal) => [officer.id, form.id, { format, personal, count: 2 }]),
    );
  }

  const fields = EXPORTED_FORM.fields.map((one) =>
    one.type === 'gps' ? { ...one, personal: true } : one,
  );
  const guarded = await publishForm(team, { ...EXPORTED_FORM, fields });
  await submit(field, guarded, { place: { lat: 12.3456, lng: 65.4321, accuracyM: 4 } });
  assert.doesNotMatch(String(await download('geojson', {}, guarded)), /12\.3456|65\.4321/);
  assert.match(
    String(await download('geojson', { personal: true }, guarded)),
    /\[65.4321,12.3456]/,
  );
});

test('the estimate of a long export is near its size, and it has each record once', async () => {
  const long = await publishForm(team);
  const records = Array.from({ length: 700 }, (_, at) => recordFor(long, { village: `V${at}` }));
  for (let start = 0; start < records.length; start += 100)
    await field.post('/submissions/batch', { items: records.slice(start, start + 100) });
  const readers = {
    xlsx: async (bytes) => (await sheetsOf(bytes)).submissions,
    geojson: (bytes) => JSON.parse(bytes).features.map(({ properties }) => properties),
  };
  for (const [format, read] of Object.entries(readers)) {
    const file = await download(format, { sort: 'village' }, long);
    assert.deepEqual(
      (await read(file)).map(({ id }) => id),
      records.map(({ id }) => id),
    );
    const { count, bytes } = await officer.get(`/forms/${long.id}/export-size?format=${format}`);
    assert.equal(count, 700);
    assert.ok(Math.abs(bytes / file.length - 1) < 0.15, `${bytes} for ${file.length}`);
  }
});

test('a photo whose file is lost is named, and the rest still come', async () => {
  await rm(photoPath(join(server.dataDir, 'photos'), idOfUpload(full.answers.photos[0])));
  const files = filesOf(await download('zip'));
  assert.equal(String(files['missing-photos.txt']).trim(), `photos/${full.id}_photos_1.jpg`);
  assert.deepEqual(files[`photos/${full.id}_photos_2.jpg`], pictures[1]);
});
