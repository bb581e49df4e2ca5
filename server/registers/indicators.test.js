import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPeriods, periodStartOf } from '../../domain/calendar.js';
import {
  indicatorOn,
  reading,
  saveIndicators,
  seedLogframe,
  valuesOf,
} from '../../tests/support/planSeed.js';
import { readEntries, seedWaterPoints } from '../../tests/support/registers.js';
import { publishForm, recordFor, seedProject } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const team = await seedProject(await serverForFile());
const { admin, project } = team;
const { output } = await seedLogframe(team);

const monthOf = (round) =>
  addPeriods(periodStartOf(project.startDate, 'monthly'), 'monthly', round);
const on = (round, day) => ({ capturedAt: `${monthOf(round).slice(0, 8)}${day}T10:00:00Z` });

const submitAndApprove = async (items) => {
  await admin.post('/submissions/batch', { items });
  await admin.post('/submissions/review', { ids: items.map(({ id }) => id), decision: 'approve' });
};

test('six monthly rounds of 80 water points give the right coverage and share working', async () => {
  const { register, points, visit } = await seedWaterPoints(team, 80);
  await admin.patch(`/registers/${register.id}`, { due: { [visit.id]: 'monthly' } });
  const numerator = { field: 'working', op: 'eq', value: true };
  const share = { ...reading(visit, 'percent'), numerator, oncePer: 'point' };
  const [indicator] = await saveIndicators(team, indicatorOn(output, share));

  // Of the points visited, the first few worked on the 3rd, and were found broken on the 20th.
  const rounds = [
    [0, 4],
    [5, 15],
    [16, 16],
    [30, 5],
    [0, 20],
    [8, 18],
  ];
  for (const [round, [skipped, broken]] of rounds.entries()) {
    const visited = points.slice(skipped);
    await submitAndApprove([
      ...visited
        .slice(0, broken)
        .map(({ id }) => recordFor(visit, { point: id, working: false }, on(round, '20'))),
      ...visited.map(({ id }) => recordFor(visit, { point: id, working: true }, on(round, '03'))),
    ]);
  }

  const { items } = await admin.get(
    `/registers/${register.id}/coverage?formId=${visit.id}&missedIn=${monthOf(1)}`,
  );
  assert.deepEqual(
    items.slice(0, 7).map(({ visited, expected }) => `${visited} of ${expected}`),
    ['80 of 80', '75 of 80', '64 of 80', '50 of 80', '80 of 80', '72 of 80', '0 of 80'],
  );
  assert.deepEqual(new Set(items[1].missedIds), new Set(points.slice(0, 5).map(({ id }) => id)));
  const values = await valuesOf(admin, indicator);
  assert.deepEqual(
    [...rounds.keys()].map((round) => values[monthOf(round)]),
    [95, 80, 75, 90, 75, 75],
  );
});

test('sixty people at three trainings count as 60, split by their properties as these are now', async () => {
  const rows = Array.from({ length: 60 }, (_, at) => [
    `Person ${at}`,
    at < 35 ? 'F' : 'M',
    `${15 + at}`,
  ]);
  const sheet = { columns: ['name', 'sex', 'age'], rows, labelColumn: 'name' };
  const register = await admin.post(`/projects/${project.id}/registers`, { name: 'People', sheet });
  const ids = (await readEntries(admin, register)).map(({ id }) => id);
  const training = await publishForm(team, {
    lists: [{ name: 'people', register: 'people' }],
    fields: [{ key: 'present', label: 'Present', type: 'multiselect', list: 'people' }],
  });
  const breakdowns = [{ key: 'present/sex' }, { key: 'present/age', bands: [25] }];
  const trained = {
    ...reading(training, 'count'),
    frequency: 'quarterly',
    oncePer: 'present',
    breakdowns,
  };
  const [indicator] = await saveIndicators(team, indicatorOn(output, trained));
  const groups = [ids.slice(0, 40), ids.slice(20), ids.slice(10, 50)];
  await submitAndApprove(
    groups.map((present, round) => recordFor(training, { present }, on(round, '10'))),
  );

  const shows = async (value, parts) => {
    const [first] = (await admin.get(`/indicators/${indicator.id}/values`)).items;
    assert.deepEqual([first.value, first.parts], [value, parts]);
  };
  const byAge = { 'present/age': { '<25': 10, '25+': 50 } };
  await shows(60, { 'present/sex': { F: 35, M: 25 }, ...byAge });

  const urlOf = (at) => `/registers/${register.id}/entries/${ids[at]}`;
  await admin.patch(urlOf(0), { properties: { sex: 'M' } });
  await shows(60, { 'present/sex': { F: 34, M: 26 }, ...byAge });
  await admin.post(`${urlOf(59)}/merge`, { into: ids[58] });
  await admin.patch(`/registers/${register.id}`, { personal: ['age'] });
  await shows(59, { 'present/sex': { F: 34, M: 25 } });

  for (const key of ['present', 'present/age', 'present/height']) {
    await assert.rejects(
      saveIndicators(team, indicatorOn(output, { ...trained, breakdowns: [{ key }] })),
      /422/,
    );
  }
});
