import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventually } from '../../tests/support/journey/eventually.js';
import { inboxOf } from '../../tests/support/notifications.js';
import { contentsOf, inDatabase, seedWork } from '../../tests/support/operator.js';
import { faults } from '../../tests/support/queue/faults.js';
import { fieldTrips } from '../../tests/support/queue/fieldTrip.js';
import { submit, uploadPhoto } from '../../tests/support/serverSeed.js';
import { serverForTest } from '../../tests/support/serverTest.js';
import { inSeconds } from '../accounts/sessions.js';
import { insertRows } from '../db/rows.js';
import { photoIdOf, photoPath } from '../uploads/photoFolder.js';
import { idOfUpload, urlOfUpload } from '../uploads/queries.js';

const startTrip = fieldTrips();

const daysAgo = (days) => inSeconds(-days * 86_400);
const fileOf = (server, url) => photoPath(join(server.dataDir, 'photos'), idOfUpload(url));

const backdateUpload = async (server, url, days) => {
  await inDatabase(server.env, (trx) =>
    trx
      .updateTable('uploads')
      .set({ uploadedAt: daysAgo(days) })
      .where('id', '=', idOfUpload(url))
      .execute(),
  );
  const then = new Date(daysAgo(days));
  await utimes(fileOf(server, url), then, then);
};

const clear = async (server) => {
  await server.restart({ LOG_LEVEL: 'debug' });
  await eventually(() => assert.match(server.log, /clearing done/));
};

test('only an upload that no submission has claimed for a year is cleared', async (t) => {
  const server = await serverForTest(t);
  const { field, photos } = await seedWork(server);
  const upload = () => uploadPhoto(field);
  const [abandoned, recent, beingResent] = [await upload(), await upload(), await upload()];
  for (const url of [abandoned, beingResent, ...photos]) await backdateUpload(server, url, 366);
  await backdateUpload(server, recent, 364);
  await utimes(fileOf(server, beingResent), new Date(), new Date());
  const many = Array.from({ length: 1500 }, (_, index) => ({
    id: photoIdOf(field.id, String(index)),
    userId: field.id,
    contentType: 'image/jpeg',
    uploadedAt: daysAgo(400),
  }));
  await inDatabase(server.env, (trx) => insertRows(trx, 'uploads', many));

  await clear(server);
  const rows = (await contentsOf(server.env)).uploads.map((row) => urlOfUpload(JSON.parse(row).id));
  assert.deepEqual(rows.sort(), [recent, ...photos].sort());
  const hasFile = (url) => existsSync(fileOf(server, url));
  assert.ok([recent, beingResent, ...photos].every(hasFile));
  assert.ok(!hasFile(abandoned));
});

test('ended sessions and year-old keys and notifications go, and nothing else', async (t) => {
  const server = await serverForTest(t);
  const { admin, manager, officer, field, form } = await seedWork(server);
  await inDatabase(server.env, async (trx) => {
    for (const table of ['notifications', 'rememberedWrites']) {
      await trx
        .updateTable(table)
        .set({ createdAt: daysAgo(366) })
        .execute();
    }
    const expired = { expiresAt: daysAgo(1) };
    await trx.updateTable('sessions').set(expired).where('userId', '=', manager.id).execute();
    await insertRows(trx, 'passwordResets', [{ id: 'old', userId: field.id, ...expired }]);
  });
  const { id } = await submit(field, form);
  await admin.post('/orgs', { name: 'New' }, { 'idempotency-key': 'new' });
  const before = await contentsOf(server.env);

  await clear(server);
  const after = await contentsOf(server.env);
  const staying = (table, isKept) => ({ [table]: before[table].filter(isKept) });
  const { passwordResets, ...others } = before;
  assert.deepEqual(after, {
    ...others,
    // Deleting a notification is itself a change.
    changes: after.changes,
    ...staying('sessions', (row) => !row.includes(manager.id)),
    ...staying('accessTokens', (row) => !row.includes(manager.id)),
    ...staying('rememberedWrites', (row) => JSON.parse(row).key === 'new'),
    ...staying('notifications', (row) => row.includes(id)),
  });
  assert.equal((await inboxOf(officer)).length, 1);
});

test('a queued record whose photo was cleared sends the photo again', async () => {
  const trip = await startTrip();
  const { server, device } = trip;
  await trip.submitOffline(['Kibera', { photos: 1 }]);
  const [bytes] = device.photos.values();
  trip.onRequest(({ url }) => url.startsWith('/submissions') && faults.serverError);
  await trip.rest();
  assert.deepEqual([trip.requestsTo('/uploads').length, await trip.rows()], [1, []]);

  const url = urlOfUpload(photoIdOf(trip.person.id, bytes));
  await backdateUpload(server, url, 366);
  await clear(server);
  assert.ok(!existsSync(fileOf(server, url)));
  trip.onRequest(() => undefined);
  await trip.wait();
  assert.deepEqual([trip.states(), (await trip.rows())[0].photoUrls], [[], [url]]);
  assert.deepEqual((await trip.admin.send('GET', url)).bytes, bytes);
});
