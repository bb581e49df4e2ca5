import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readEntries, seedWaterPoints } from '../../tests/support/registers.js';
import { recordFor, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { admin, manager, officer, field } = team;
const { register, newPoint, visit } = await seedWaterPoints(team);

const hoursAgo = (hours) => ({
  capturedAt: new Date(Date.now() - hours * 3_600_000).toISOString(),
});
const urlOf = (id) => `/registers/${register.id}/entries/${id}`;
const entryOf = async (id) => (await readEntries(officer, register)).find((one) => one.id === id);
const keeperOf = async (id) => (await entryOf(id)).properties.keeper;
const flagsOf = async (id) => (await entryOf(id)).flags.map(({ code }) => code);
const addPoint = async (title = 'Spring') =>
  (await submit(field, newPoint, { title, village: 'Kibera', working: true }, hoursAgo(50))).id;
const review = (id, decision) =>
  officer.post(`/submissions/${id}/review`, { decision, reason: 'Why' });

test('a point that is registered and then visited, in one batch, gets both in that order', async () => {
  const made = recordFor(newPoint, { title: 'Tap', village: 'Kibera', working: true });
  const seen = { entrySeen: { working: 'yes' } };
  const items = [made, recordFor(visit, { point: made.id, working: false }, seen)];
  for (let copy = 0; copy < 2; copy += 1) await field.post('/submissions/batch', { items });
  const { label, properties, flags, records } = await officer.get(urlOf(made.id));
  assert.deepEqual([label, properties.village, properties.working], ['Tap', 'Kibera', 'no']);
  assert.deepEqual([flags, records.length], [[], 2]);
});

test('a visit that arrives before its entry is accepted, and applies once that comes', async () => {
  const id = randomUUID();
  await submit(field, visit, { point: id, working: false });
  assert.equal(await entryOf(id), undefined);
  await submit(field, newPoint, { title: 'Late', working: true }, { id, ...hoursAgo(1) });
  assert.equal((await entryOf(id)).properties.working, 'no');
});

test('the server looks up for a program, but keeps what a device read', async () => {
  const point = await addPoint();
  assert.equal((await submit(field, visit, { point })).answers.village, 'Kibera');
  const fromDevice = await submit(field, visit, { point }, { entrySeen: {} });
  assert.equal(fromDevice.answers.village, undefined);
});

test('a device’s changes apply in their order, even if its clock went back between them', async () => {
  const point = await addPoint();
  await submit(
    field,
    visit,
    { point, keeper: 'Ali' },
    { ...hoursAgo(1), entrySeen: { keeper: '' } },
  );
  await submit(
    field,
    visit,
    { point, keeper: 'Bea' },
    { ...hoursAgo(2), entrySeen: { keeper: 'Ali' } },
  );
  assert.deepEqual([await keeperOf(point), await flagsOf(point)], ['Bea', []]);
});

test('a phone’s second update to what the office edited keeps both values, until an officer chooses', async () => {
  const point = await addPoint();
  await officer.patch(urlOf(point), { properties: { keeper: 'Office' } });
  await submit(
    field,
    visit,
    { point, working: false },
    { ...hoursAgo(3), entrySeen: { working: 'yes' } },
  );
  await submit(
    field,
    visit,
    { point, keeper: 'Phone' },
    { ...hoursAgo(2), entrySeen: { keeper: '' } },
  );
  const { properties, flags } = await entryOf(point);
  assert.deepEqual([properties.working, properties.keeper], ['no', 'Office']);
  assert.deepEqual(
    flags.map(({ property, kept, other }) => [property, kept.value, other.value]),
    [['keeper', 'Office', 'Phone']],
  );
  await officer.patch(urlOf(point), { properties: { keeper: 'Phone' } });
  assert.deepEqual([await keeperOf(point), await flagsOf(point)], ['Phone', []]);
});

test('the later capture wins whichever arrives first, and receipt stands in for a wrong clock', async () => {
  const point = await addPoint();
  await submit(field, visit, { point, keeper: 'Later' }, hoursAgo(1));
  await submit(officer, visit, { point, keeper: 'Earlier' }, hoursAgo(5));
  assert.deepEqual([await keeperOf(point), await flagsOf(point)], ['Later', ['conflict']]);
  const reset = { capturedAt: '1980-01-06T00:00:00Z', entrySeen: { keeper: '' } };
  await submit(manager, visit, { point, keeper: 'Reset clock' }, reset);
  assert.equal(await keeperOf(point), 'Reset clock');
});

test('rejecting, correcting, editing, deleting and restoring a record each revise its effect', async () => {
  const point = await addPoint();
  await submit(field, visit, { point, keeper: 'First' }, hoursAgo(2));
  const { id } = await submit(field, visit, { point, keeper: 'Second' }, hoursAgo(1));
  await review(id, 'reject');
  assert.equal(await keeperOf(point), 'First');
  const { revision } = await field.put(`/submissions/${id}`, {
    answers: { point, keeper: 'Corrected' },
  });
  assert.equal(await keeperOf(point), 'Corrected');
  await manager.delete(`/submissions/${id}`);
  assert.equal(await keeperOf(point), 'First');
  await manager.post(`/submissions/${id}/restore`);
  assert.equal(await keeperOf(point), 'Corrected');
  const other = await addPoint();
  await officer.patch(`/submissions/${id}`, {
    revision,
    answers: { point: other },
    reason: 'Wrong well',
  });
  assert.deepEqual([await keeperOf(point), await keeperOf(other)], ['First', 'Corrected']);
  assert.deepEqual([await flagsOf(point), await flagsOf(other)], [[], []]);
});

test('an entry goes with the record that made it, unless other records name it', async () => {
  const point = await addPoint();
  await review(point, 'reject');
  assert.equal(await entryOf(point), undefined);
  await submit(field, visit, { point });
  assert.deepEqual([(await entryOf(point)).label, await flagsOf(point)], ['Spring', ['orphan']]);
  await officer.patch(urlOf(point), { keep: true });
  assert.deepEqual(await flagsOf(point), []);
});

test('records that name an archived or a merged entry are accepted, and reach the one that stays', async () => {
  const [kept, twin, archived] = [await addPoint('Kept'), await addPoint('Twin'), await addPoint()];
  await submit(field, visit, { point: twin, working: false, keeper: 'Ali' }, hoursAgo(2));
  await officer.post(`${urlOf(twin)}/merge`, { into: kept });
  await officer.patch(urlOf(archived), { archived: true });
  const { label, properties } = await entryOf(kept);
  assert.deepEqual([label, properties.working, properties.keeper], ['Kept', 'yes', 'Ali']);

  for (const point of [twin, archived]) await submit(field, visit, { point, keeper: 'Bea' });
  assert.deepEqual([await entryOf(twin), await entryOf(archived)], [undefined, undefined]);
  assert.equal(await keeperOf(kept), 'Bea');
  assert.equal((await officer.get(urlOf(kept))).records.length, 4);
  assert.equal(
    (await readEntries(officer, register, 'state=archived'))[0].properties.keeper,
    'Bea',
  );
});

test('erasing a record erases what it saved, and its entry if nothing else names that', async () => {
  const [alone, visited] = [await addPoint('Secret one'), await addPoint('Secret two')];
  await submit(field, visit, { point: visited, keeper: 'Ali' });
  for (const id of [alone, visited])
    await admin.post(`/submissions/${id}/erase`, { reason: 'Asked' });
  assert.equal(await entryOf(alone), undefined);
  const left = await officer.get(urlOf(visited));
  assert.deepEqual([left.label, left.properties.village, left.properties.keeper], ['', '', 'Ali']);
  assert.doesNotMatch(
    JSON.stringify([left, await admin.get(`/registers/${register.id}/changes`)]),
    /Secret/,
  );
});

test('erasing an entry can take its records along, and nothing brings it back', async () => {
  const [point, other] = [await addPoint(), await addPoint()];
  const { id } = await submit(field, visit, { point, keeper: 'Ali' });
  await admin.post(`${urlOf(point)}/erase`, { reason: 'Asked', withRecords: true });
  await admin.post(`${urlOf(other)}/erase`, { reason: 'Asked' });
  const statusOf = async (record) => (await admin.send('GET', `/submissions/${record}`)).status;
  assert.deepEqual(
    (await Promise.all([point, id, other].map(statusOf))).map((status) => status === 200),
    [false, false, true],
  );

  await submit(field, visit, { point, keeper: 'Bea' });
  await review(other, 'reject');
  await field.put(`/submissions/${other}`, { answers: { title: 'Again' } });
  assert.deepEqual([await entryOf(point), await entryOf(other)], [undefined, undefined]);
});

test('a look-up tells a field user nothing of an entry outside their areas', async () => {
  const own = await seedTeam(server);
  const { register: limited, points, visit: form } = await seedWaterPoints(own, 2);
  await own.manager.patch(`/registers/${limited.id}`, {
    areaProperty: 'village',
    areas: { [own.field.id]: ['Kibera'] },
  });
  const villagesFor = (person) =>
    Promise.all(
      points.map(async ({ id }) => (await submit(person, form, { point: id })).answers.village),
    );
  assert.deepEqual(await villagesFor(own.field), ['Kibera', undefined]);
  assert.deepEqual(await villagesFor(own.officer), ['Kibera', 'Mathare']);
});
