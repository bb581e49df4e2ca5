import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faults } from '../../tests/support/queue/faults.js';
import { fieldTrips } from '../../tests/support/queue/fieldTrip.js';
import { draftOn } from '../../tests/support/queue/records.js';
import { addPerson, publishForm, recordFor, submit } from '../../tests/support/serverSeed.js';
import { formVersion, projectForms } from '../api/publishedForms.js';
import { mySubmissions, submission } from '../api/submissions.js';
import { changeOf } from './queue/items.js';

const startTrip = fieldTrips();

const signInOn = async (trip) => {
  await trip.restart();
  await trip.app.start({ isSignIn: true });
  return trip.app.reader;
};

test('five requests that meet an expired token share one refresh', async () => {
  const trip = await startTrip();
  trip.app.tokens.token = 'expired';
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => trip.app.client.request({ url: '/orgs' })),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 200, 200],
  );
  assert.equal(trip.requestsTo('/auth/refresh').length, 1);
});

for (const name of [
  'lostReply',
  'serverError',
  'loginPage',
  'loginPageAskingForPassword',
  'loginPageInJson',
]) {
  test(`a refresh that meets the fault ${name} is not a sign-out`, async () => {
    const trip = await startTrip();
    trip.app.tokens.token = 'expired';
    trip.onRequest(({ url }) => url === '/auth/refresh' && faults[name]);
    await trip.submit('A');
    await trip.rest();
    trip.onRequest(() => {});
    await trip.wait();
    assert.deepEqual(await trip.villages(), ['A']);
  });
}

test('when refresh is refused, four items wait for a sign-in and then go', async () => {
  const trip = await startTrip();
  await trip.submitOffline(...'ABCD');
  await trip.person.post('/auth/logout', { refreshToken: trip.person.refreshToken });
  await trip.rest();
  assert.deepEqual([trip.app.tokens, trip.app.queue.status().pause.reason], [null, 'signIn']);
  assert.deepEqual(trip.states(), ['waiting', 'waiting', 'waiting', 'waiting']);

  const { email, password } = trip.person;
  await trip.restart({
    ...trip.person,
    ...(await trip.admin.post('/auth/login', { email, password })),
  });
  await trip.rest();
  assert.deepEqual(await trip.villages(), [...'ABCD']);
});

test("the next user neither sees nor sends the first one's work", async () => {
  const trip = await startTrip();
  await signInOn(trip);
  await trip.submitOffline('A', 'B');
  await trip.app.drafts.save(draftOn(trip.device, trip.form));

  trip.app.close();
  await trip.restart(await addPerson(trip, 'field'));
  await trip.rest();
  const copy = await trip.app.reader.stored(formVersion, { formId: trip.form.id, version: 1 });
  assert.deepEqual(
    [trip.states(), await trip.app.drafts.list(), await trip.rows(), copy],
    [[], [], [], undefined],
  );

  await trip.restart();
  await trip.rest();
  assert.deepEqual(
    (await trip.rows()).map(({ submittedBy }) => submittedBy),
    [trip.person.id, trip.person.id],
  );
  assert.equal((await trip.app.drafts.list()).length, 1);
});

test("signing in stores the forms and the user's own records, with the versions they need", async () => {
  const trip = await startTrip('officer');
  const { admin, form, project } = trip;
  const own = await submit(trip.person, form);
  await submit(admin, form);
  await admin.put(`/forms/${form.id}/draft`, {
    revision: form.revision,
    name: 'Second',
    fields: form.fields,
  });
  await admin.post(`/forms/${form.id}/publish`);

  const reader = await signInOn(trip);
  const stored = async (read, arg) => (await reader.stored(read, arg)).data;
  assert.equal((await stored(projectForms, { projectId: project.id }))[0].publishedVersion, 2);
  assert.equal((await stored(formVersion, { formId: form.id, version: 1 })).name, form.name);
  assert.equal((await stored(formVersion, { formId: form.id, version: 2 })).name, 'Second');
  assert.deepEqual(
    (await stored(mySubmissions, { projectId: project.id })).map(({ id }) => id),
    [own.id],
  );
  assert.deepEqual((await stored(submission, { id: own.id })).answers, own.answers);

  await trip.app.download.run();
  assert.equal(trip.requestsTo(`/forms/${form.id}/versions/2`).length, 1, 'a version comes once');
});

test('a form at the size limit, in a script of three-byte letters, opens offline', async () => {
  const trip = await startTrip();
  const options = Array.from({ length: 9990 }, (_, index) => `${'गाँव'.repeat(16)}${index}`);
  const form = await publishForm(trip, {
    fields: [{ key: 'v', label: 'V', type: 'select', options }],
  });
  await signInOn(trip);
  trip.device.isOffline = true;
  await trip.restart();
  const { data } = await trip.app.reader.fetch(formVersion, { formId: form.id, version: 1 });
  assert.deepEqual(data.fields[0].options, options);
});

test('a whole list follows every page, and a paged one loads on request', async () => {
  const trip = await startTrip();
  for (let batch = 0; batch < 11; batch += 1) {
    await trip.person.post('/submissions/batch', {
      items: Array.from({ length: 100 }, () => recordFor(trip.form)),
    });
  }
  const { reader } = trip.app;
  const arg = { projectId: trip.project.id };
  const { data: all } = await reader.fetch(mySubmissions, arg);
  assert.equal(new Set(all.map(({ id }) => id)).size, 1100);

  const paged = { ...mySubmissions, name: 'paged', kind: 'pages' };
  const first = await reader.fetch(paged, arg);
  const second = await reader.fetch(paged, arg, { cursor: first.next });
  assert.deepEqual([...first.data, ...second.data], all.slice(0, 100));
  assert.deepEqual((await reader.stored(paged, arg)).data, first.data);
});

test('losing access removes the stored copy', async () => {
  const trip = await startTrip();
  const arg = { projectId: trip.project.id };
  await trip.app.reader.fetchAndKeep(projectForms, arg);
  await trip.admin.patch(`/projects/${trip.project.id}`, { removeMemberIds: [trip.person.id] });
  await assert.rejects(trip.app.reader.fetch(projectForms, arg), { status: 403 });
  assert.equal(await trip.app.reader.stored(projectForms, arg), undefined);
});

test('a sent record shows over an older list after a restart, until lists catch up', async () => {
  const trip = await startTrip();
  const arg = { projectId: trip.project.id };
  await signInOn(trip);
  await trip.submit('A', { photos: 1 });
  await trip.rest();
  trip.device.isOffline = true;
  const reader = await signInOn(trip);

  const copy = await reader.stored(mySubmissions, arg);
  const later = trip.app.queue.ledger.all().filter(({ sent }) => sent > copy.asOf);
  const [shown] = mySubmissions.preview(copy.data, later.map(changeOf), arg);
  assert.deepEqual([shown.status, shown.answers], ['submitted', (await trip.rows())[0].answers]);

  trip.device.isOffline = false;
  await trip.app.download.run();
  await trip.app.download.run();
  assert.deepEqual(
    [...trip.device.disk.keys()].filter((key) => key.includes('/queue/')),
    [],
  );
});

test('a link that drops between the list and a new version leaves the old one fillable', async () => {
  const trip = await startTrip();
  const { admin, form } = trip;
  const arg = { projectId: trip.project.id };
  const reader = await signInOn(trip);
  await admin.put(`/forms/${form.id}/draft`, {
    revision: form.revision,
    name: 'Second',
    fields: form.fields,
  });
  await admin.post(`/forms/${form.id}/publish`);
  const versionListed = async () =>
    (await reader.stored(projectForms, arg)).data[0].publishedVersion;

  trip.onRequest(({ url }) => url.includes('/versions/') && faults.dropped);
  await trip.app.download.run();
  assert.deepEqual(
    [await versionListed(), trip.app.download.status().error.code],
    [1, 'unreachable'],
  );
  trip.onRequest(() => {});
  await trip.app.download.runIfDue();
  assert.equal(await versionListed(), 2);
});

test('a restart soon after a download does not download again', async () => {
  const trip = await startTrip();
  await signInOn(trip);
  await trip.restart();
  trip.device.requests = [];
  await trip.app.start({ isSignIn: false });
  assert.deepEqual([trip.device.requests, trip.app.download.status().isRunning], [[], false]);

  trip.device.clock.setDate('1980-01-06');
  await trip.app.resume();
  assert.equal(trip.requestsTo('/projects').length, 1, 'a clock set back must not put it off');
});
