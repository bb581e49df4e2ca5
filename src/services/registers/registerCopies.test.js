import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevice } from '../../../tests/support/queue/device.js';
import { seedWaterPoints } from '../../../tests/support/registers.js';
import { addPerson, seedProject, submit } from '../../../tests/support/serverSeed.js';
import { serverForFile } from '../../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedProject(server);
const { admin, project } = team;
const { register, points, visit } = await seedWaterPoints(team, 2100);
const url = `/registers/${register.id}`;

const openPhone = async (t) => {
  const [device, person] = [createDevice(server), await addPerson(team, 'field')];
  const app = device.launch(person);
  t.after(app.close);
  return {
    ...{ device, person, app },
    entries: async () => (await app.registers.openStored(project.id, register.key))?.entries,
    holds: (text) => [...device.disk.values()].some((bytes) => bytes.includes(text)),
    pagesAsked: () => device.requests.filter((request) => request.url === `${url}/changes`).length,
  };
};

test('a download that breaks off goes on from there, and only then is the device ready', async (t) => {
  const { device, app, entries, pagesAsked } = await openPhone(t);
  device.intercept = ({ run }) => {
    device.isOffline = pagesAsked() === 2;
    return run();
  };
  await app.start();
  assert.equal(app.download.status().hasForms, false);
  Object.assign(device, { isOffline: false, intercept: ({ run }) => run() });
  await app.download.run();
  assert.deepEqual(
    [app.download.status().hasForms, (await entries()).length, pagesAsked()],
    [true, 2100, 4],
  );
});

test('a changed entry is one small write, and an erased value leaves the storage', async (t) => {
  const { device, app, entries, holds } = await openPhone(t);
  const secret = await submit(admin, visit, { point: points[7].id, keeper: 'Secret name' });
  await app.start();
  const before = new Map(device.disk);
  await admin.patch(`${url}/entries/${points[5].id}`, { label: 'A first well' });
  await app.download.run();
  const written = [...device.disk].filter(([key, bytes]) => before.get(key) !== bytes);
  assert.ok(Buffer.concat(written.map(([, bytes]) => bytes)).length < 10_000);
  assert.deepEqual([(await entries())[0].label, holds('Secret name')], ['A first well', true]);

  await admin.post(`/submissions/${secret.id}/erase`, { reason: 'Asked' });
  await app.download.run();
  assert.deepEqual([(await entries()).length, holds('Secret name')], [2100, false]);
});

test('a device drops the entries outside a new area, and all of them when access ends', async (t) => {
  const { person, app, entries, holds } = await openPhone(t);
  await app.start();
  await admin.patch(url, { areaProperty: 'village', areas: { [person.id]: ['Kibera'] } });
  await app.download.run();
  assert.deepEqual([(await entries()).length, holds('Mathare')], [1050, false]);
  await admin.patch(`/projects/${project.id}`, { removeMemberIds: [person.id] });
  await app.download.run();
  assert.equal(holds('WP-1'), false);
});

test('a device whose session has ended keeps no entries', async (t) => {
  const { app, holds } = await openPhone(t);
  await app.start();
  Object.assign(app.tokens, { token: 'expired', refreshToken: 'ended' });
  await app.download.run();
  await app.forgetIfSessionEnded();
  assert.equal(holds('WP-1'), false);
});
