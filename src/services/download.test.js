import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDatabase } from '../../tests/support/operator.js';
import { review } from '../../tests/support/planSeed.js';
import { faults } from '../../tests/support/queue/faults.js';
import { fieldTrips } from '../../tests/support/queue/fieldTrip.js';
import { draftOn } from '../../tests/support/queue/records.js';
import { fileForm } from '../../tests/support/serverClient.js';
import { makeJpeg, publishForm, recordFor, submit } from '../../tests/support/serverSeed.js';
import { inbox } from '../api/notifications.js';
import { formFile, formVersion, projectForms } from '../api/publishedForms.js';
import { submissionPages } from '../api/review.js';
import { mySubmissions, submission } from '../api/submissions.js';
import { changeOf } from './queue/items.js';

const startTrip = fieldTrips();

const signInOn = async (trip) => {
  await trip.restart();
  await trip.app.start();
  return trip.app.reader;
};

/** The addresses that a request reads, alone or in a batch. */
const urlsOf = ({ url, data }) => (url === '/reads' ? data.items.map((it) => it.url) : [url]);

/** Runs an action, and gives the text of all the replies that the device got meanwhile. */
const receivedDuring = async (trip, action) => {
  const replies = [];
  trip.onRequest(() => async ({ run }) => {
    const reply = await run();
    replies.push(reply.data);
    return reply;
  });
  await action();
  return JSON.stringify(replies);
};

const isOnDisk = ({ device }, text) => [...device.disk.values()].some((it) => it.includes(text));

const submitMany = async ({ form }, person, count) => {
  const items = Array.from({ length: count }, (_, at) => recordFor(form, { village: `V${at}` }));
  await person.post('/submissions/batch', { items });
  return items;
};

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
  const asked = trip.device.requests.flatMap(urlsOf).filter((url) => url.endsWith('/versions/2'));
  assert.equal(asked.length, 1, 'a version comes once');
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
  const second = await reader.fetchMore(paged, arg, first);
  assert.deepEqual(second.data, all.slice(0, 100));
  assert.deepEqual((await reader.stored(paged, arg)).data, first.data);
});

test('losing access removes the stored copy', async () => {
  const trip = await startTrip();
  const arg = { projectId: trip.project.id };
  await signInOn(trip);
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
  const later = trip.app.queue.items.all().filter(({ sent }) => sent > copy.asOf);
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

  trip.onRequest((request) => urlsOf(request).join().includes('/versions/') && faults.dropped);
  await trip.app.download.run();
  assert.deepEqual(
    [await versionListed(), trip.app.download.status().error.code],
    [1, 'unreachable'],
  );
  assert.equal(trip.app.download.status().hasForms, false);
  trip.onRequest(() => {});
  await trip.app.download.check();
  assert.equal(await versionListed(), 2);
});

test('a restart asks once if nothing has changed, and gets a new project at once', async () => {
  const trip = await startTrip();
  await signInOn(trip);
  trip.device.requests = [];
  await signInOn(trip);
  assert.deepEqual(trip.device.requests.flatMap(urlsOf), ['/changes']);

  const { portfolioId, startDate, endDate } = trip.project;
  const details = { portfolioId, startDate, endDate, name: 'New', memberIds: [trip.person.id] };
  const project = await trip.admin.post('/projects', details);
  const form = await publishForm({ admin: trip.admin, project });
  await signInOn(trip);
  trip.device.isOffline = true;
  const reader = await signInOn(trip);
  assert.equal((await reader.fetch(formVersion, { formId: form.id, version: 1 })).data.id, form.id);
  assert.equal(trip.app.download.status().isCurrent, true);
});

test('a failed download tries again by itself, and has the forms before the history', async () => {
  const trip = await startTrip();
  trip.onRequest((request) => urlsOf(request).join().includes('/submissions') && faults.dropped);
  await signInOn(trip);
  const { download } = trip.app;
  assert.deepEqual([download.status().hasForms, download.status().isCurrent], [true, false]);

  trip.onRequest(() => {});
  const finished = new Promise((resolve) => {
    download.subscribe(() => download.status().isCurrent && resolve());
  });
  assert.equal(trip.device.clock.skip(), 3000);
  await finished;
});

const ownRowsOf = async ({ person }) => (await person.get('/submissions?limit=1000')).items;

test('a rejection costs that one record, and can be read offline with its notice', async () => {
  const trip = await startTrip();
  const [rejected] = await submitMany(trip, trip.person, 100);
  const reader = await signInOn(trip);
  await review(trip.admin, rejected, 'reject');
  const received = await receivedDuring(trip, trip.app.download.check);
  assert.deepEqual(received.match(/"village":"\w+"/g), ['"village":"V0"']);

  const arg = { projectId: trip.project.id };
  assert.deepEqual((await reader.stored(mySubmissions, arg)).data, await ownRowsOf(trip));
  assert.equal((await reader.stored(submission, rejected)).data.rejectReason, 'Counted twice');
  assert.equal((await reader.stored(inbox, {})).data[0].entityId, rejected.id);
});

test('a list scrolled to its third page fetches only the rows that changed', async () => {
  const trip = await startTrip('officer');
  const older = await submitMany(trip, trip.admin, 100);
  const newer = await submitMany(trip, trip.admin, 100);
  const reader = await signInOn(trip);
  const arg = { projectId: trip.project.id, status: 'submitted' };
  const withMore = (copy) => reader.fetchMore(submissionPages, arg, copy);
  let shown = await reader.fetch(submissionPages, arg).then(withMore).then(withMore);

  await review(trip.admin, newer[10], 'approve');
  await submit(trip.admin, trip.form, { village: 'Arrived' });
  const capturedAt = new Date(Date.parse(older[0].capturedAt) - 1000).toISOString();
  await submit(trip.admin, trip.form, { village: 'Late' }, { capturedAt });
  const received = await receivedDuring(trip, async () => {
    shown = await reader.fetch(submissionPages, arg, shown);
  });
  assert.deepEqual(received.match(/(?<="village":")\w+/g), ['Arrived', 'Late']);
  const expected = (await trip.rows()).filter(({ status }) => status === 'submitted');
  assert.deepEqual(shown.data, expected.slice(0, 150));
  assert.deepEqual((await withMore(shown).then(withMore)).data, expected);
});

const ENDINGS = {
  'is taken off the project': ({ admin, project, person }) =>
    admin.patch(`/projects/${project.id}`, { removeMemberIds: [person.id] }),
  'is made a field user': ({ admin, person }) =>
    admin.patch(`/memberships/${person.membershipId}`, { role: 'field' }),
  'has their session ended': ({ person }) =>
    person.post('/auth/logout', { refreshToken: person.refreshToken }),
  'hears that it was erased': ({ server, form }) =>
    inDatabase(server.env, (trx) =>
      trx.deleteFrom('submissions').where('formId', '=', form.id).execute(),
    ),
};

Object.entries(ENDINGS).forEach(([ending, cause]) => {
  test(`a colleague's record leaves the device of an officer who ${ending}`, async () => {
    const trip = await startTrip('officer');
    const { id } = await submit(trip.admin, trip.form, { village: 'Secret' });
    const reader = await signInOn(trip);
    await reader.fetch(submissionPages, { projectId: trip.project.id });
    await reader.fetch(submission, { id });
    await trip.app.drafts.save(draftOn(trip.device, trip.form));
    await trip.app.download.check();
    assert.ok(isOnDisk(trip, 'Secret'));

    await cause(trip);
    await trip.app.download.check();
    await trip.rest();
    assert.equal(isOnDisk(trip, 'Secret'), false);
    assert.equal((await trip.app.drafts.list()).length, 1);
    assert.ok(await reader.stored(formVersion, { formId: trip.form.id, version: 1 }));
  });
});

test('the forms of a lost project go too, when no unsent work needs them', async () => {
  const trip = await startTrip();
  await signInOn(trip);
  await ENDINGS['is taken off the project'](trip);
  await trip.app.download.check();
  assert.deepEqual(
    [isOnDisk(trip, trip.form.name), isOnDisk(trip, trip.project.name)],
    [false, false],
  );
});

test("a device is not ready until a form's lists and pictures are stored", async () => {
  const trip = await startTrip();
  const { admin, form } = trip;
  const files = { 'villages.csv': 'name,label\nkibera,Kibera\n', 'well.jpg': makeJpeg() };
  for (const [name, bytes] of Object.entries(files)) {
    const { body, headers } = fileForm(bytes, name);
    await admin.put(`/forms/${form.id}/files/${name}`, body, headers);
  }
  const [list, picture] = (await admin.post(`/forms/${form.id}/publish`)).files;
  trip.onRequest(({ url }) => url.endsWith(picture.hash) && faults.dropped);
  await signInOn(trip);
  assert.equal(trip.app.download.status().hasForms, false);

  trip.onRequest(() => {});
  const reader = await signInOn(trip);
  assert.equal(trip.app.download.status().hasForms, true);
  assert.deepEqual((await reader.stored(formFile, list)).data.rows, [['kibera', 'Kibera']]);
  assert.match((await reader.stored(formFile, picture)).data.uri, /^data:image\/jpeg;base64,\/9j/);
});

test('a long history goes on from where the link dropped, with what has changed meanwhile', async () => {
  const trip = await startTrip();
  for (let batch = 0; batch < 3; batch += 1) await submitMany(trip, trip.person, 100);
  trip.onRequest((request) => urlsOf(request).join().includes('cursor=') && faults.dropped);
  const reader = await signInOn(trip);
  assert.equal(trip.app.download.status().isCurrent, false);

  await review(trip.admin, (await trip.rows())[0], 'approve');
  const received = await receivedDuring(trip, trip.app.download.check);
  assert.equal(received.match(/"village":"V/g).length, 51);
  const { data } = await reader.stored(mySubmissions, { projectId: trip.project.id });
  assert.deepEqual(data, await ownRowsOf(trip));
});
