import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indicatorOn, seedLogframe, valuesOf } from '../../tests/support/planSeed.js';
import { addPerson, seedTeam } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const MARCH = '2025-03-01';

const setUp = async (details) => {
  const team = await seedTeam(server, { startDate: '2025-01-01', endDate: '2025-12-31' });
  const nodes = await seedLogframe(team);
  const list = `/projects/${team.project.id}/indicators`;
  const indicator = await team.manager.post(list, indicatorOn(nodes.output, details));
  return { ...team, ...nodes, team, list, indicator, url: `/indicators/${indicator.id}` };
};

test('edits to different things are all kept, and two edits to one thing ask the later person', async () => {
  const { admin, manager, list, url, goal } = await setUp({ name: 'Wells' });
  const read = await manager.get(list);
  await admin.post(list, indicatorOn(goal, { name: 'Taps' }));
  await admin.patch(url, { target: 200, base: { target: 100 } });
  await manager.patch(url, {
    name: 'Boreholes',
    target: 200,
    base: { name: 'Wells', target: 100 },
  });
  await admin.patch(`${url}/targets/${MARCH}`, { value: 5, base: { value: null } });
  await manager.patch(`${url}/targets/2025-02-01`, { value: 4, base: { value: null } });

  const stale = (path, edit) => refused(manager.send('PATCH', path, edit), 409, 'edit_conflict');
  const { conflicts } = await stale(url, { target: 300, base: { target: 100 } });
  assert.deepEqual(conflicts, [{ property: 'target', base: 100, yours: 300, theirs: 200 }]);
  await stale(`${url}/targets/${MARCH}`, { value: 6, base: { value: null } });
  await refused(manager.send('PUT', list, read), 409, 'stale_revision');
  assert.deepEqual(
    (await manager.get(list)).indicators.map(({ name, target, targets }) => [
      name,
      target,
      ...targets.map(({ value }) => value),
    ]),
    [
      ['Boreholes', 200, 4, 5],
      ['Taps', 100],
    ],
  );
});

test('a value typed without seeing a colleague’s does not replace it unasked', async () => {
  const { officer, manager, url, indicator } = await setUp();
  const type = (person, entry, seen) =>
    person.send('PATCH', `${url}/values/${MARCH}`, { entry, base: { entry: seen } });
  await type(manager, { value: 7 }, null);
  assert.equal((await type(officer, { value: 7 }, null)).status, 200);
  for (const entry of [{ value: 5 }, null]) {
    const { by, conflicts } = await refused(
      type(officer, entry, { value: 1 }),
      409,
      'edit_conflict',
    );
    assert.deepEqual([by, conflicts[0].theirsLabel], ['Test manager', '7']);
  }
  await type(officer, { value: 5 }, { value: 7 });
  assert.deepEqual(await valuesOf(officer, indicator), { [MARCH]: 5 });
});

test('every change is kept with its author, whom a viewer is not told', async () => {
  const { team, officer, manager, url, project } = await setUp({ aggregation: 'percent' });
  await manager.patch(url, { baseline: null, targets: [{ periodStart: MARCH, value: 60 }] });
  await officer.post(`${url}/values`, { periodStart: MARCH, value: 50 });
  const entered = await officer.post(`${url}/values`, {
    periodStart: MARCH,
    top: 17,
    bottom: 25,
    comment: 'Recounted',
  });
  assert.deepEqual([entered.value, entered.bottom, entered.comment], [68, 25, 'Recounted']);
  await officer.patch(`${url}/comments`, { text: 'Rains came early' });

  const { items } = await officer.get(`${url}/history`);
  assert.deepEqual(
    items.map(({ kind, userName, before, after }) => [
      kind,
      userName,
      before?.value,
      after?.value ?? after,
    ]),
    [
      ['comment', 'Test officer', undefined, 'Rains came early'],
      ['entered', 'Test officer', 50, 68],
      ['entered', 'Test officer', undefined, 50],
      ['target', 'Test manager', undefined, 60],
      ['definition', 'Test manager', undefined, undefined],
      ['created', 'Test manager', undefined, undefined],
    ],
  );
  assert.deepEqual(items[4].properties, [{ property: 'baseline', before: 0, after: null }]);

  const viewer = await addPerson(team, 'viewer');
  for (const path of [
    `${url}/history`,
    `${url}/values`,
    `/projects/${project.id}/report`,
    `/projects/${project.id}/indicators.csv`,
  ]) {
    const reply = JSON.stringify(await viewer.get(path));
    assert.match(reply, /68/);
    assert.doesNotMatch(reply, new RegExp(`Test officer|${officer.id}`));
  }
});

test('an indicator comes back with its values, on the goal if it went with its log frame entry', async () => {
  const { officer, manager, project, list, url, indicator, goal } = await setUp();
  await officer.post(`${url}/values`, { periodStart: MARCH, value: 7 });
  const restore = () => manager.post(`${list}/${indicator.id}/restore`);
  for (let times = 0; times < 2; times += 1) await manager.delete(`${list}/${indicator.id}`);
  await refused(manager.send('PATCH', url, { target: 1 }), 404, 'not_found');
  assert.equal((await manager.get(`/projects/${project.id}`)).progress, 0);
  assert.equal((await manager.get(`${list}/deleted`)).items[0].name, indicator.name);
  assert.deepEqual(
    [(await restore()).nodeId, (await restore()).progress.actual],
    [indicator.nodeId, 7],
  );

  await manager.put(`/projects/${project.id}/logframe`, { revision: 1, nodes: [goal] });
  assert.equal((await manager.get(`/projects/${project.id}`)).progress, 0);
  assert.equal((await restore()).nodeId, goal.id);
  assert.deepEqual(await valuesOf(officer, indicator), { [MARCH]: 7 });
  assert.deepEqual((await manager.get(`${list}/deleted`)).items, []);
});

test('the first release’s app cannot strip the properties that it does not know', async () => {
  const { manager, list, url } = await setUp();
  const headers = { accept: 'application/json, text/plain, */*', 'user-agent': 'okhttp/4.9.2' };
  const save = async () => manager.send('PUT', list, await manager.get(list), headers);
  assert.equal((await save()).status, 200);
  await manager.patch(url, { code: '1.1' });
  await refused(save(), 422, 'app_too_old');
});
