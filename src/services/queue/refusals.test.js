import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faults } from '../../../tests/support/queue/faults.js';
import { fieldTrips } from '../../../tests/support/queue/fieldTrip.js';
import { draftOn, photosOn, submitDraft } from '../../../tests/support/queue/records.js';
import { publishForm, seedProject } from '../../../tests/support/serverSeed.js';

const startTrip = fieldTrips();
const onlyEntry = ({ app }) => {
  const { entries } = app.queue.status();
  assert.equal(entries.length, 1);
  return entries[0];
};

test('when B breaks a rule, A and C are sent and B stays with its reason until corrected', async () => {
  const trip = await startTrip();
  const [, original] = await trip.submitOffline('A', ['B', { households: 150, photos: 1 }], 'C');
  await trip.rest();
  await trip.restart();
  assert.deepEqual(await trip.villages(), ['A', 'C']);
  const { item, state, reason } = onlyEntry(trip);
  assert.deepEqual(
    [state, reason.status, Object.keys(reason.fields)],
    ['refused', 422, ['households']],
  );

  const draft = await trip.app.drafts.reopen(item.id);
  assert.deepEqual([draft.id, draft.answers], [original.id, original.answers]);
  assert.deepEqual(trip.states(), []);
  const corrected = { ...draft, answers: { ...draft.answers, households: 15 } };
  await submitDraft(trip.app, trip.form, corrected, Date.now() + 3_600_000);
  await trip.rest();
  const row = (await trip.rows()).find(({ id }) => id === original.id);
  assert.deepEqual(
    [row.answers.households, row.photoUrls.length, row.capturedAt],
    [15, 1, item.arg.capturedAt],
  );
});

test('when B is for a project that the user is not on, A and C are sent', async () => {
  const trip = await startTrip();
  const foreign = await publishForm(await seedProject(trip.server));
  await trip.submitOffline('A');
  trip.device.isOffline = true;
  await submitDraft(trip.app, foreign, draftOn(trip.device, foreign));
  await trip.submitOffline('C');
  await trip.rest();
  assert.deepEqual(await trip.villages(), ['A', 'C']);
  assert.equal(onlyEntry(trip).reason.status, 403);
});

test('records refused while the user was off the project go by themselves once they are back', async () => {
  const trip = await startTrip();
  const path = `/projects/${trip.project.id}`;
  await trip.submitOffline('A', 'B');
  await trip.admin.patch(path, { removeMemberIds: [trip.person.id] });
  await trip.rest();
  assert.deepEqual(trip.states(), ['noAccess', 'noAccess']);
  await assert.rejects(trip.app.drafts.reopen(trip.app.queue.items.unsent()[0].id));

  await trip.restart();
  trip.device.requests = [];
  await trip.pass(3_600_000);
  assert.deepEqual(trip.states(), ['noAccess', 'noAccess']);
  assert.deepEqual(trip.requestsTo('/submissions/batch'), []);

  await trip.admin.patch(path, { addMemberIds: [trip.person.id] });
  await trip.pass(600_000);
  assert.deepEqual(await trip.villages(), ['A', 'B']);
});

test('after the third of three photos fails and the app restarts, only it is sent again', async () => {
  const trip = await startTrip();
  const [{ answers }] = await trip.submitOffline(['A', { photos: 3 }]);
  const nameIn = ({ data }) => `local:${data.get('file').name}`;
  trip.onRequest((request) => nameIn(request) === answers.photos[2] && faults.serverError);
  await trip.rest();
  assert.deepEqual(await trip.villages(), []);

  await trip.restart();
  trip.device.requests = [];
  trip.onRequest(() => {});
  await trip.rest();
  assert.deepEqual(trip.requestsTo('/uploads').map(nameIn), [answers.photos[2]]);
  assert.equal((await trip.rows())[0].photoUrls.length, 3);
});

test('a missing photo is named and can be retaken, while the rest of the queue sends', async () => {
  const trip = await startTrip();
  const [{ answers }] = await trip.submitOffline(['A', { photos: 2 }], 'B');
  trip.device.photos.delete(answers.photos[1].slice('local:'.length));
  await trip.rest();
  assert.deepEqual(await trip.villages(), ['B']);
  const { item, reason } = onlyEntry(trip);
  assert.deepEqual(
    [reason.code, reason.photo.label, reason.photo.index],
    ['photoMissing', 'Photos', 1],
  );
  assert.deepEqual((await trip.app.drafts.reopen(item.id)).answers.photos, [answers.photos[0]]);
});

test('a photo in a row is retaken in that row, and the interview keeps its details', async () => {
  const trip = await startTrip();
  const { app, device } = trip;
  const form = await publishForm(trip, {
    sections: [{ key: 'wells', title: 'Wells', repeat: { max: 2 } }],
    fields: [{ key: 'pump', label: 'The pump', type: 'photo', max: 2, section: 'wells' }],
  });
  const interview = {
    startedAt: '2026-03-01T09:00:00+03:00',
    openSeconds: 840,
    language: 'Swahili',
  };
  const wells = [{ pump: photosOn(device, 1) }, { pump: photosOn(device, 2) }];
  const draft = { ...draftOn(device, form), ...interview, answers: { wells } };
  device.photos.delete(wells[1].pump[0].slice('local:'.length));
  const result = { form, answers: draft.answers, capturedAt: '2026-03-01T09:20:00+03:00' };
  await app.drafts.submit(draft, { ...result, lastSaved: { village: 'Kibera' } });
  await trip.rest();
  const { item, reason } = onlyEntry(trip);
  assert.equal(reason.photo.key, 'wells/1/pump');

  await submitDraft(app, form, await app.drafts.reopen(item.id));
  await trip.rest();
  const { answers, startedAt, openSeconds, language } = await trip.admin.get(
    `/submissions/${draft.id}`,
  );
  assert.deepEqual(
    answers.wells.map(({ pump }) => pump.length),
    [1, 1],
  );
  assert.deepEqual({ startedAt, openSeconds, language }, interview);
  assert.deepEqual(await app.drafts.lastSaved(form.id), { village: 'Kibera' });
  assert.equal(device.photos.size, 0);
});

test('photos that the server no longer has are uploaded again', async () => {
  const trip = await startTrip();
  const cleared = async () => ({
    status: 201,
    headers: {},
    data: { url: `/uploads/${'0'.repeat(64)}` },
  });
  trip.onRequest(({ url }) => url === '/uploads' && trip.device.requests.length === 1 && cleared);
  await trip.submit('A', { photos: 1 });
  await trip.rest();
  assert.equal(trip.requestsTo('/uploads').length, 2);
  assert.deepEqual(await trip.villages(), ['A']);
});

test('a text answer that looks like a photo stays text', async () => {
  const trip = await startTrip();
  await trip.submit('local:well.jpg');
  await trip.rest();
  assert.deepEqual(await trip.villages(), ['local:well.jpg']);
});

test('a rejected record is corrected under its own id, once, though the reply is lost', async () => {
  const trip = await startTrip();
  const { id } = await trip.submit('Kibra');
  await trip.rest();
  await trip.admin.post(`/submissions/${id}/review`, { decision: 'reject', reason: 'Spelling' });
  trip.onRequest(({ method }) => method === 'put' && faults.lostReply);
  const draft = { ...draftOn(trip.device, trip.form, { village: 'Kibera' }, 1), corrects: id };
  await submitDraft(trip.app, trip.form, draft);
  await trip.rest();
  trip.onRequest(() => {});
  await trip.wait();

  const row = await trip.admin.get(`/submissions/${id}`);
  assert.deepEqual(
    [row.status, row.answers.village, row.photoUrls.length, row.history.length],
    ['submitted', 'Kibera', 1, 1],
  );
  assert.deepEqual(trip.states(), []);
});

test('discarding a record removes it and its photos', async () => {
  const trip = await startTrip();
  await trip.submit('A', { households: 150, photos: 2 });
  await trip.rest();
  await trip.app.queue.discard(onlyEntry(trip).item.id);
  await trip.restart();
  assert.deepEqual([trip.states(), trip.device.photos.size], [[], 0]);
});

test('a damaged item is kept and flagged, the rest send, and a file can rescue it all', async () => {
  const trip = await startTrip();
  const { device } = trip;
  const [, , refused] = await trip.submitOffline('A', 'B', ['C', { households: 150, photos: 1 }]);
  const key = [...device.disk.keys()].find((name) => name.includes('/queue/'));
  const damaged = device.disk.get(key).subarray(0, 300);
  device.disk.set(key, damaged);
  await trip.restart();
  await trip.app.drafts.save(draftOn(device, trip.form, { village: 'D' }, 1));
  await trip.rest();
  assert.deepEqual([await trip.villages(), trip.states()], [['B'], ['unreadable', 'refused']]);

  const file = JSON.parse(await trip.rescueText());
  assert.equal(file.queue[0].unreadable, damaged.toString());
  assert.deepEqual(file.queue[1].body.answers, refused.answers);
  assert.equal(file.drafts[0].answers.village, 'D');
  assert.deepEqual(
    Object.entries(file.photos),
    [...device.photos].map(([name, bytes]) => [name, bytes.toString('base64')]),
  );
});
