import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointsSheet, readEntries, seedWaterPoints } from '../../tests/support/registers.js';
import { seedTeam, submit } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { manager, officer, field, project } = team;
const { register, points, newPoint, visit } = await seedWaterPoints(team, 4);
const [listUrl, url] = [`/projects/${project.id}/registers`, `/registers/${register.id}`];

const labelsOf = (entries) => entries.map(({ label }) => label);

test('a sheet with bad rows names each of them, and imports nothing', async () => {
  const sheet = pointsSheet(4);
  sheet.rows[1][1] = ' ';
  sheet.rows[3][0] = 'wp-1';
  const call = manager.send('POST', listUrl, { name: 'Bad', sheet });
  const { problems } = await refused(call, 422, 'invalid_sheet');
  assert.deepEqual(
    problems.map(({ row, code }) => [row, code]),
    [
      [3, 'noLabel'],
      [5, 'repeatedCode'],
    ],
  );
  assert.deepEqual(
    (await manager.get(listUrl)).items.map(({ name }) => name),
    ['Water points'],
  );
});

test('field staff get only the registers that forms use, and others can be deleted', async () => {
  const staff = await manager.post(listUrl, { name: 'Staff', sheet: pointsSheet(1) });
  assert.deepEqual(
    (await field.get(listUrl)).items.map(({ id }) => id),
    [register.id],
  );
  await refused(field.send('GET', `/registers/${staff.id}/entries`), 404, 'not_found');
  await refused(field.send('GET', `/registers/${staff.id}/changes`), 404, 'not_found');
  await manager.delete(`/registers/${staff.id}`);
  await refused(manager.send('DELETE', url), 409, 'register_in_use');
});

test('a person who is limited to an area gets only its entries, and hears of one that leaves', async () => {
  const { scope } = await field.get(url);
  await manager.patch(url, { areaProperty: 'village', areas: { [field.id]: ['Kibera'] } });
  assert.notEqual((await field.get(url)).scope, scope);
  await submit(field, newPoint, { title: 'Mine, with no village' });
  await submit(officer, newPoint, { title: 'Theirs, with no village' });
  const own = ['Well 1', 'Well 3', 'Mine, with no village'];
  assert.deepEqual(labelsOf(await readEntries(field, register)), own);

  const { revision } = await field.get(url);
  assert.deepEqual(labelsOf((await field.get(`${url}/changes?startedAt=${revision}`)).items), own);
  await officer.patch(`${url}/entries/${points[0].id}`, { properties: { village: 'Mathare' } });
  const { items } = await field.get(`${url}/changes?after=${revision}`);
  assert.deepEqual(items, [{ id: points[0].id, gone: true }]);
});

test('uploading again updates by the chosen column, and adds the rest', async () => {
  const sheet = {
    columns: ['Code', 'Name', 'Depth (m)'],
    rows: [
      ['wp-2 ', '', '-12.5'],
      ['WP-3', 'Well 3', ''],
      ['WP-9', '=Well 9', '30'],
    ],
    labelColumn: 'Name',
    matchColumn: 'Code',
  };
  assert.deepEqual(await manager.post(`${url}/sheets`, sheet), {
    added: 1,
    updated: 1,
    unchanged: 1,
  });
  const { label, properties } = await officer.get(`${url}/entries/${points[1].id}`);
  assert.deepEqual([label, properties.code, properties.depth_m], ['Well 2', 'WP-2', '-12.5']);
});

test('an export leaves out personal properties unless asked, and uploads again unchanged', async () => {
  await manager.patch(url, { personal: ['label', 'village'] });
  assert.doesNotMatch(await officer.get(`${url}/entries.csv`), /Well|Kibera/);
  const csv = await officer.get(`${url}/entries.csv?personal=true`);
  assert.match(csv, /'=Well 9/);
  const table = (
    await manager.sendFile(`/forms/import/table?projectId=${project.id}`, csv, 'a.csv')
  ).body;
  const sheet = { ...table, labelColumn: 'label', matchColumn: 'entry_id' };
  assert.deepEqual(await manager.post(`${url}/sheets`, sheet), {
    added: 0,
    updated: 0,
    unchanged: 7,
  });
});

test('what a form looks up in a personal property is personal too', async () => {
  await manager.patch(url, { personal: ['village'] });
  await submit(officer, visit, { point: points[2].id, keeper: 'Ali' });
  const csvUrl = `/submissions.csv?formId=${visit.id}`;
  assert.match(await officer.get(`${csvUrl}&personal=true`), /Kibera/);
  const shown = JSON.stringify([
    await officer.get(csvUrl),
    await officer.get(`/forms/${visit.id}/summary`),
  ]);
  assert.match(shown, /Ali/);
  assert.doesNotMatch(shown, /Kibera/);
});
