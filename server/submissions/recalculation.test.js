import assert from 'node:assert/strict';
import { test } from 'node:test';
import { review } from '../../tests/support/planSeed.js';
import { NESTED_FORM } from '../../tests/support/nestedForm.js';
import {
  publishForm,
  recordFor,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const team = await seedTeam(await serverForFile());
const { officer, field } = team;
const form = await publishForm(team, NESTED_FORM);

const post = (record) => field.send('POST', '/submissions', record);
const [amina, juma] = [
  { name: 'Amina', income: 0.1 },
  { name: 'Juma', income: 0.2 },
];

test("the server replaces a device's arithmetic, and keeps what it cannot work out again", async () => {
  const details = {
    startedAt: '2026-03-01T09:00:00+03:00',
    openSeconds: 840,
    language: 'Kiswahili',
  };
  const sent = { members: [{ ...amina, yearly: 7 }, juma], total: 99, draw: 'from the phone' };
  const { id } = await submit(field, form, sent, details);
  const { answers, startedAt, openSeconds, language } = await officer.get(`/submissions/${id}`);
  assert.deepEqual(answers, {
    members: [
      { ...amina, yearly: 1.2 },
      { ...juma, yearly: 2.4 },
    ],
    total: 0.3,
    stamp: `Test field ${details.startedAt}`,
    draw: 'from the phone',
  });
  assert.deepEqual({ startedAt, openSeconds, language }, details);
});

test('a record with no start began when it was captured, and an impossible duration is dropped', async () => {
  const { startedAt, capturedAt, openSeconds, language } = await submit(
    field,
    form,
    {},
    { openSeconds: -5 },
  );
  assert.deepEqual([startedAt, openSeconds, language], [capturedAt, null, null]);
});

test('a second copy is a repeat although a random calculation comes out differently', async () => {
  const record = recordFor(form, { members: [amina] });
  const [first, second] = [await post(record), await post(record)];
  assert.deepEqual([first.status, second.status, second.body], [201, 200, first.body]);
  await refused(post({ ...record, answers: { members: [juma] } }), 409, 'id_taken');
});

test('a correction that leaves out a random draw does not draw again', async () => {
  const stored = await submit(field, form, { members: [amina] });
  await review(officer, stored, 'reject');
  const { answers } = await field.put(`/submissions/${stored.id}`, {
    answers: { members: [amina, juma] },
  });
  assert.ok(stored.answers.draw);
  assert.deepEqual([answers.draw, answers.total], [stored.answers.draw, 0.3]);
});

test('a refusal names the row, and only a few of very many unknown keys', async () => {
  const unknown = Array.from({ length: 15_000 }, (_, n) => [`k${n}`, 1]);
  const members = [amina, { income: 1, illnesses: [{ days: 31 }] }];
  const record = recordFor(form, { members, ...Object.fromEntries(unknown) });
  const paths = Object.keys((await refused(post(record), 422, 'invalid_answers')).fields);
  assert.deepEqual(paths.slice(0, 3), ['members/1/name', 'members/1/illnesses/0/days', 'k0']);
  assert.ok(paths.length < 30);
});

test('photos and points inside rows count, also in a correction', async () => {
  const [own, later, foreign] = await Promise.all(
    [field, field, officer].map((person) => uploadPhoto(person)),
  );
  const plot = { lat: -1.25, lng: 36.8, accuracyM: 4, mocked: true };
  const withPortrait = (url) => ({ members: [amina, { ...juma, plot, portrait: [url] }] });
  const error = await refused(post(recordFor(form, withPortrait(foreign))), 422, 'unknown_upload');
  assert.deepEqual([Object.keys(error.fields), error.urls], [['members/1/portrait'], [foreign]]);

  const stored = await submit(field, form, withPortrait(own));
  assert.deepEqual([stored.photoUrls, stored.lat, stored.mocked], [[own], -1.25, true]);
  await review(officer, stored, 'reject');
  const answers = { members: withPortrait(later).members.slice(1) };
  const corrected = await field.put(`/submissions/${stored.id}`, { answers });
  assert.deepEqual([corrected.photoUrls, corrected.answers.total], [[later], 0.2]);
  assert.deepEqual(await field.put(`/submissions/${stored.id}`, { answers }), corrected);
  for (const url of [own, later]) assert.equal((await officer.send('GET', url)).status, 200);
});
