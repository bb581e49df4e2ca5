import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../tests/support/journey/eventually.js';
import { inboxOf, listenAs } from '../../tests/support/notifications.js';
import {
  addTask,
  indicatorOn,
  review,
  saveIndicators,
  seedLogframe,
} from '../../tests/support/planSeed.js';
import {
  addPerson,
  publishForm,
  recordFor,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

// access.test.js checks which routes admit a viewer. These check what the replies hold, for a
// viewer who was an officer, and so has records, a photo, a task and an inbox of their own.

const server = await serverForFile();
const team = await seedTeam(server);
const { admin, officer, field, project } = team;
const form = await publishForm(team);
const [indicator] = await saveIndicators(team, indicatorOn((await seedLogframe(team)).output));
await officer.post(`/indicators/${indicator.id}/values`, {
  periodStart: project.startDate,
  value: 4321,
});

const viewer = await addPerson(team, 'officer', 'Former officer');
const photo = await uploadPhoto(viewer);
const records = [
  await submit(field, form, { village: 'Kibera' }),
  await submit(viewer, form, { village: 'Kibera', photos: [photo] }),
];
const task = await addTask(team, viewer);
assert.notDeepEqual(await inboxOf(viewer), []);
const { cursor } = await viewer.get('/changes');
await admin.patch(`/memberships/${viewer.membershipId}`, { role: 'viewer' });

const staff = [admin, officer, field].flatMap(({ id, name, email }) => [id, name, email]);
const assertNothingPrivateIn = (text, source) => {
  for (const secret of [
    'Kibera',
    photo,
    task.id,
    task.title,
    ...records.map(({ id }) => id),
    ...staff,
  ]) {
    assert.ok(!text.includes(secret), `${source} shows ${secret}`);
  }
};

test('nothing that a viewer can read holds a record, a task or a member of staff', async () => {
  const { paths } = await viewer.get('/openapi.json');
  const urls = Object.keys(paths)
    .filter((pattern) => paths[pattern].get)
    .map((pattern) =>
      pattern
        .replace('/projects/{id}', `/projects/${project.id}`)
        .replace('/indicators/{id}', `/indicators/${indicator.id}`),
    )
    .filter((url) => !url.includes('{'));
  assert.ok(urls.length > 15);
  for (const url of urls)
    assertNothingPrivateIn(String((await viewer.send('GET', url)).bytes), url);

  assert.match(JSON.stringify(await viewer.get(`/projects/${project.id}/report`)), /"value":4321/);
  assert.deepEqual((await viewer.get('/forms')).items, []);
  assert.equal((await viewer.send('GET', photo)).status, 403);
});

test('a viewer adds no record in a batch', async () => {
  await viewer.send('POST', '/submissions/batch', { items: [recordFor(form)] });
  assert.equal((await admin.get('/submissions')).items.length, records.length);
});

test('a viewer hears of no record, on the socket or in the log of changes', async (t) => {
  const [theirs, officers] = [
    await listenAs(t, server, viewer),
    await listenAs(t, server, officer),
  ];
  records.push(await submit(field, form));
  await review(officer, records[1], 'reject');
  await officers.hears('submission:status', records[1].id);

  // A socket keeps its order, so by the time that it tells of this, it has told all that it will.
  await admin.patch(`/projects/${project.id}`, { name: 'Renamed' });
  const { position } = await admin.get('/changes');
  await eventually(() => assert.ok(theirs.positions.includes(position)));
  assert.deepEqual(theirs.heard, []);
  const changes = await viewer.get(`/changes?cursor=${cursor}`);
  assertNothingPrivateIn(JSON.stringify(changes), 'The log');
});
