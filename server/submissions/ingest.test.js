import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addTask } from '../../tests/support/planSeed.js';
import {
  makeJpeg,
  publishForm,
  recordFor,
  seedProject,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { idsOf, readAll, refused, serverForFile } from '../../tests/support/serverTest.js';
import { isWrongClock } from './clock.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { officer, field } = team;

const post = (record, person = field) => person.send('POST', '/submissions', record);
const storedIds = async (form) => idsOf(await readAll(officer, `/submissions?formId=${form.id}`));

test('the server derives the place and photos, and takes nothing else from the sender', async () => {
  const form = await publishForm(team);
  const photos = [await uploadPhoto(field)];
  const answers = { village: 'Kibera', place: { lat: -1.3, lng: 36.8, accuracyM: 50 }, photos };
  const claims = { status: 'approved', lat: 9, submittedBy: officer.id };
  const sent = await submit(field, form, answers, claims);
  assert.deepEqual(
    [sent.status, sent.submittedBy, sent.lat, sent.lng, sent.accuracyM, sent.photoUrls],
    ['submitted', field.id, -1.3, 36.8, 50, photos],
  );
  const names = { formName: 'Well visit', submittedByName: 'Test field', reviewedByName: null };
  const { events, ...read } = await field.get(`/submissions/${sent.id}`);
  assert.deepEqual(read, { ...sent, ...names, deliveredByName: null, history: [] });
  assert.equal((await submit(field, form)).lat, null);
});

test('answers are checked against their version, field by field', async () => {
  const form = await publishForm(team);
  const record = recordFor(form, { households: 150, stray: 1, working: 'yes' });
  const { fields } = await refused(post(record), 422, 'invalid_answers');
  assert.deepEqual(Object.keys(fields).sort(), ['households', 'stray', 'village', 'working']);
  assert.match(fields.households, /between 0 and 100/);
  await refused(post(recordFor(form, undefined, { formId: randomUUID() })), 404, 'not_found');
  for (const capturedAt of [
    '2026-03-01',
    '2026-03-01T10:00:00',
    '2026-02-30T10:00:00Z',
    '2016-12-31T23:59:60Z',
  ]) {
    await refused(post(recordFor(form, undefined, { capturedAt })), 400, 'malformed');
  }
  assert.deepEqual(await storedIds(form), []);
});

test("a capture time keeps the device's offset, in one spelling", async () => {
  const form = await publishForm(team);
  const sent = await submit(field, form, undefined, { capturedAt: '2026-03-01 00:30:00+05:30' });
  assert.equal(sent.capturedAt, '2026-03-01T00:30:00+05:30');
});

test('copies that arrive together make one row, and other content under its id is a conflict', async () => {
  const form = await publishForm(team);
  const record = recordFor(form, { village: 'Kibera', households: 3 });
  const copies = await Promise.all(Array.from({ length: 8 }, () => post(record)));
  assert.deepEqual(copies.map(({ status }) => status).sort(), [...Array(7).fill(200), 201]);
  for (const { body } of copies) assert.deepEqual(body, copies[0].body);
  assert.equal(
    (await post({ ...record, answers: { households: 3, village: 'Kibera' } })).status,
    200,
  );
  await refused(post({ ...record, answers: { village: 'Elsewhere' } }), 409, 'id_taken');
  await refused(post(record, officer), 409, 'id_taken');
  assert.deepEqual(await storedIds(form), [record.id]);
});

test('records that are stored together are each judged as they would be alone', async () => {
  const form = await publishForm(team);
  const first = recordFor(form, { village: 'Kibera', photos: [await uploadPhoto(field)] });
  const records = [
    first,
    first,
    { ...first, answers: { village: 'Elsewhere' } },
    recordFor(form, { households: 150 }),
    recordFor(form, { village: 'Kibera', photos: [await uploadPhoto(officer)] }),
    recordFor(await publishForm(await seedProject(server))),
  ];
  const { items } = await field.post('/submissions/batch', { items: records });
  assert.deepEqual(
    items.map(({ status }) => status),
    [201, 200, 409, 422, 422, 403],
  );
  for (let index = 2; index < records.length; index += 1) {
    const { body } = await post(records[index]);
    assert.deepEqual(items[index].error, body.error);
  }
  assert.deepEqual(await storedIds(form), [first.id]);
});

test('a record keeps a task of its own project, and loses nothing but any other', async () => {
  const form = await publishForm(team);
  const elsewhere = await seedProject(server);
  const [own, second] = [await addTask(team, field), await addTask(team, field)];
  const foreign = await addTask(elsewhere, elsewhere.admin);
  const records = [own.id, foreign.id, randomUUID()].map((taskId) =>
    recordFor(form, undefined, { taskId }),
  );
  const sendAll = async () =>
    (await Promise.all(records.map((record) => post(record)))).map(({ status, body }) => [
      status,
      body.taskId,
    ]);
  const linked = (status) => [own.id, null, null].map((taskId) => [status, taskId]);
  assert.deepEqual(await sendAll(), linked(201));
  await refused(post({ ...records[0], taskId: second.id }), 409, 'id_taken');
  await team.admin.delete(`/tasks/${own.id}`);
  assert.deepEqual(await sendAll(), linked(200));
});

test('a batch is stored in order, and each record is judged by itself', async () => {
  const form = await publishForm(team);
  const foreign = await publishForm(await seedProject(server));
  const capturedAt = new Date().toISOString();
  const [first, last] = [1, 2].map(() => recordFor(form, undefined, { capturedAt }));
  const items = [
    first,
    recordFor(form, {}),
    { id: randomUUID() },
    recordFor(foreign, {}),
    first,
    last,
  ];
  const reply = await field.post('/submissions/batch', { items });
  assert.deepEqual(idsOf(reply.items), idsOf(items));
  assert.deepEqual(
    reply.items.map(({ status }) => status),
    [201, 422, 400, 403, 200, 201],
  );
  assert.deepEqual(Object.keys(reply.items[1].error.fields), ['village']);
  assert.deepEqual(await storedIds(form), [last.id, first.id]);
  const tooMany = field.send('POST', '/submissions/batch', { items: Array(101).fill(first) });
  assert.match((await refused(tooMany, 413, 'too_large')).message, /100/);
});

test('many full batches at once are all stored', async () => {
  const form = await publishForm(team);
  const batches = Array.from({ length: 25 }, () =>
    Array.from({ length: 100 }, () => recordFor(form)),
  );
  await Promise.all(batches.map((items) => field.post('/submissions/batch', { items })));
  assert.deepEqual((await storedIds(form)).sort(), idsOf(batches.flat()).sort());
});

// Records from many people share their statements, so none may make those fail.
test('no record, however odd, fails the batch that it is in', async () => {
  const form = await publishForm(team);
  const extremes = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.9999999999-23:59'];
  const anything = fc
    .jsonValue({ stringUnit: 'binary', maxDepth: 2 })
    .filter((value) => !JSON.stringify(value).includes('__proto__'));
  const degrees = fc.double({ min: -90, max: 90, noNaN: true });
  const place = fc.record({
    lat: degrees,
    lng: degrees,
    accuracyM: fc.double({ min: 0 }),
    lowAccuracyAccepted: fc.constant(true),
  });
  const answers = fc.record(
    { village: fc.string({ unit: 'binary' }), place: fc.oneof(place, anything), photos: anything },
    { requiredKeys: ['village'] },
  );
  const details = fc.record(
    {
      capturedAt: fc.constantFrom(...extremes),
      formVersion: fc.constantFrom(1, 2 ** 31),
      taskId: fc.uuid(),
    },
    { requiredKeys: [] },
  );
  const statuses = new Set();
  for (const sample of fc.sample(fc.array(fc.tuple(answers, details), { minLength: 50 }), {
    seed: 9,
    numRuns: 10,
  })) {
    const items = sample.slice(0, 100).map((parts) => recordFor(form, ...parts));
    for (const { status } of (await field.post('/submissions/batch', { items })).items)
      statuses.add(status);
  }
  assert.deepEqual([...statuses].sort(), [201, 422]);
  await officer.get(`/submissions.csv?formId=${form.id}&from=0000-01-01&to=9999-12-31`);
  await officer.get(`/projects/${team.project.id}/map?formId=${form.id}&bbox=-1e-320,-90,180,90`);
});

test('a wrong clock is accepted and flagged', async () => {
  const form = await publishForm(team);
  const { clockFlagged } = await submit(field, form, undefined, {
    capturedAt: '1980-01-06T00:00:00Z',
  });
  assert.equal(clockFlagged, true);

  const project = { startDate: '2026-03-15', timeZone: 'Africa/Nairobi' };
  const isWrong = (time) =>
    isWrongClock(Date.parse(time), Date.parse('2026-06-01T12:00:00Z'), project);
  assert.deepEqual(['2026-06-02T12:00:00Z', '2026-06-02T12:00:01Z'].map(isWrong), [false, true]);
  assert.deepEqual(['2025-03-15T00:00:00+03:00', '2025-03-14T23:59:59+03:00'].map(isWrong), [
    false,
    true,
  ]);
});

test('killing the server during ingest loses no acknowledged record or photo', async () => {
  const form = await publishForm(team);
  const [records, photos, attempted] = [[], new Map(), []];
  for (const killAfter of [15, 60, 110]) {
    let killing;
    const keepSending = async () => {
      while (!killing) {
        const bytes = makeJpeg(20_000);
        const url = await uploadPhoto(field, bytes);
        photos.set(url, bytes);
        const record = recordFor(form, { village: 'Kibera', photos: [url] });
        attempted.push(record);
        records.push(await field.post('/submissions', record));
        if (records.length >= killAfter) killing ??= server.kill('SIGKILL');
      }
    };
    const senders = await Promise.allSettled(Array.from({ length: 16 }, keepSending));
    assert.ok(killing, senders[0].reason);
    await killing;
    await server.restart();
  }

  const stored = new Set(await storedIds(form));
  assert.deepEqual(
    records.filter(({ id }) => !stored.has(id)),
    [],
  );
  for (const [url, bytes] of photos) assert.ok((await field.send('GET', url)).bytes.equals(bytes));
  for (const record of attempted) {
    assert.equal((await post(record)).status, stored.has(record.id) ? 200 : 201);
  }
});
