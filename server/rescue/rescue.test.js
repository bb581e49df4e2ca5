import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliveryOf, readRescueFile } from '../../src/services/rescueFile.js';
import { fieldTrips } from '../../tests/support/queue/fieldTrip.js';
import { draftOn, renameDraft, submitDraft } from '../../tests/support/queue/records.js';
import {
  addPerson,
  publishForm,
  recordFor,
  seedProject,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { refused } from '../../tests/support/serverTest.js';

const startTrip = fieldTrips();

const deliver = (person, file, record = file.records[0], options = {}) => {
  const { method, url, data } = deliveryOf(file, record, options);
  return person.send(method, url, data);
};

test('rescued records keep their author, name who delivered them, and count once', async () => {
  const trip = await startTrip();
  const { admin, person, form, device } = trip;
  const officer = await addPerson(trip, 'officer');
  const { id } = await submit(person, form, { village: 'Kibra' });
  const reject = () =>
    admin.post(`/submissions/${id}/review`, { decision: 'reject', reason: 'No' });
  await reject();
  device.isOffline = true;
  await submitDraft(trip.app, form, { ...draftOn(device, form, {}, 1), corrects: id });
  await trip.app.queue.send(renameDraft, { id: form.id, revision: 1, name: 'Not to be read' });
  await trip.app.drafts.save(draftOn(device, form));
  await trip.submitOffline(['Mathare', { photos: 2 }]);
  await admin.patch(`/memberships/${person.membershipId}`, { status: 'removed' });

  const file = readRescueFile(await trip.rescueText());
  const deliverAll = async () => {
    const replies = await Promise.all(file.records.map((record) => deliver(officer, file, record)));
    return replies.map(({ body }) => body.repeated);
  };
  assert.deepEqual([await deliverAll(), file.leftOut], [[false, false], 2]);
  const summary = async () =>
    (await trip.rows())
      .map((row) => [
        row.answers.village,
        row.photoUrls.length,
        row.submittedBy,
        row.deliveredByName,
      ])
      .sort();
  const expected = [
    ['Kibera', 1, person.id, officer.name],
    ['Mathare', 2, person.id, officer.name],
  ];
  assert.deepEqual(await summary(), expected);

  await reject();
  assert.deepEqual(await deliverAll(), [true, true]);
  assert.equal((await admin.get(`/submissions/${id}`)).status, 'rejected');
  assert.deepEqual(await summary(), expected);
});

test('a device that later sends a rescued record is told that it has arrived', async () => {
  const trip = await startTrip();
  await trip.submitOffline(['Mathare', { photos: 2 }]);
  await deliver(trip.admin, readRescueFile(await trip.rescueText()));
  await trip.rest();
  const rows = (await trip.rows()).map(({ deliveredBy }) => deliveredBy);
  assert.deepEqual([rows, trip.states()], [[trip.admin.id], []]);
});

test('an edited or incomplete file passes the same checks as any record', async () => {
  const trip = await startTrip();
  const { admin } = trip;
  const { admin: outsider } = await seedProject(trip.server);
  await trip.submitOffline(['Mathare', { photos: 2 }]);
  const text = await trip.rescueText();
  const file = readRescueFile(`\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}`);

  await refused(deliver(outsider, file), 403, 'forbidden');
  await refused(deliver(trip.person, file), 403, 'forbidden');
  await refused(deliver(admin, { ...file, author: outsider }), 422, 'unknown_author');
  await refused(
    deliver(admin, readRescueFile(text.replaceAll('Mathare', ''))),
    422,
    'invalid_answers',
  );
  const { id } = await submit(admin, trip.form);
  await refused(deliver(admin, file, { ...file.records[0], corrects: id }), 422, 'wrong_author');

  file.photos[Object.keys(file.photos)[0]] = null;
  await refused(deliver(admin, file), 422, 'photo_missing');
  const { body } = await deliver(admin, file, file.records[0], { dropMissingPhotos: true });
  assert.equal((await admin.get(`/submissions/${body.id}`)).photoUrls.length, 1);

  for (const other of [text.slice(0, -9), '', 'null', '[]', '{"format":1}', 'village,households']) {
    assert.equal(readRescueFile(other), undefined);
  }
});

test('a file cannot name a photo that its deliverer may not see', async () => {
  const trip = await startTrip();
  const { admin, person, project } = trip;
  const content = { name: 'Wells', fields: [{ key: 'well', label: 'Well', type: 'photo' }] };
  const { portfolioId, startDate, endDate } = project;
  const elsewhere = await admin.post('/projects', { portfolioId, name: 'B', startDate, endDate });
  await admin.patch(`/projects/${elsewhere.id}`, { addMemberIds: [person.id] });
  const url = await uploadPhoto(person);
  await submit(person, await publishForm({ admin, project: elsewhere }, content), { well: [url] });

  const officer = await addPerson(trip, 'officer');
  const record = recordFor(await publishForm(trip, content), { well: [url] });
  const delivery = officer.send('POST', '/submissions/rescue', { ...record, authorId: person.id });
  await refused(delivery, 422, 'photo_missing');
  await refused(officer.send('GET', url), 403, 'forbidden');
});
