import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  publishForm,
  recordFor,
  seedProject,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { manager, officer, field } = team;
const form = await publishForm(team);

const review = ({ id }, decision, reason, person = officer) =>
  person.send('POST', `/submissions/${id}/review`, { decision, reason });
const correct = ({ id }, answers, person = field) =>
  person.send('PUT', `/submissions/${id}`, { answers });

test('a review records who and when, needs a reason to reject, and can be reversed', async () => {
  const record = await submit(field, form);
  for (const reason of [undefined, '  '])
    await refused(review(record, 'reject', reason), 422, 'reason_needed');
  const { body: rejected } = await review(record, 'reject', 'Blurred');
  assert.deepEqual(
    [rejected.status, rejected.rejectReason, rejected.reviewedByName],
    ['rejected', 'Blurred', 'Test officer'],
  );
  assert.ok(rejected.reviewedAt >= record.syncedAt);
  const { body: approved } = await review(record, 'approve', undefined, manager);
  assert.deepEqual(
    [approved.status, approved.rejectReason, approved.reviewedBy],
    ['approved', null, manager.id],
  );
  assert.deepEqual((await review(record, 'approve')).body, approved);
});

test('several are reviewed together, all or none', async () => {
  const ids = idsOf([await submit(field, form), await submit(officer, form)]);
  const others = await seedProject(server);
  const foreign = await submit(others.admin, await publishForm(others));
  const approve = (chosen) =>
    officer.send('POST', '/submissions/review', { ids: chosen, decision: 'approve' });
  const statuses = () =>
    Promise.all(ids.map(async (id) => (await officer.get(`/submissions/${id}`)).status));
  await refused(approve([...ids, foreign.id]), 403, 'forbidden');
  assert.deepEqual(await statuses(), ['submitted', 'submitted']);
  await approve(ids);
  assert.deepEqual(await statuses(), ['approved', 'approved']);
});

test('a decision is refused once the record is no longer as the reviewer saw it', async () => {
  const [record, other] = [await submit(field, form), await submit(field, form)];
  const approve = (path, seen) =>
    officer.send('POST', path, { ids: idsOf(seen), decision: 'approve', seen });
  const one = `/submissions/${record.id}/review`;
  await review(record, 'reject', 'Too many', manager);
  await refused(approve(one, [record]), 409, 'reviewed_since');
  const { body: corrected } = await correct(record, { village: 'Changed' });
  await refused(approve(one, [record]), 409, 'corrected_since');
  await refused(approve('/submissions/review', [other, record]), 409, 'corrected_since');
  for (const { id } of [record, other]) {
    assert.equal((await officer.get(`/submissions/${id}`)).status, 'submitted');
  }

  // A colleague who made the same decision first is no obstacle.
  await review(other, 'approve', undefined, manager);
  const { body } = await approve('/submissions/review', [other, corrected]);
  assert.deepEqual(
    body.items.map(({ status }) => status),
    ['approved', 'approved'],
  );
});

test('a correction keeps the id, the capture time and the earlier answers', async () => {
  const original = recordFor(form, { village: 'Kibra', photos: [await uploadPhoto(field)] });
  await field.post('/submissions', original);
  await review(original, 'reject', 'Spelling');
  const place = { lat: 1, lng: 2, accuracyM: 3, mocked: true };
  const answers = { village: 'Kibera', place, photos: [await uploadPhoto(field)] };
  const { body } = await correct(original, answers);
  assert.deepEqual(
    [body.id, body.capturedAt, body.status, body.rejectReason, body.lat, body.mocked, body.answers],
    [original.id, original.capturedAt, 'submitted', null, 1, true, answers],
  );
  assert.deepEqual(
    body.history.map((entry) => [entry.answers, entry.rejectReason]),
    [[original.answers, 'Spelling']],
  );
  for (const url of [...original.answers.photos, ...answers.photos]) await officer.get(url);

  assert.deepEqual((await correct(original, answers)).body, body);
  assert.equal((await field.send('POST', '/submissions', original)).status, 200);
  assert.deepEqual(await officer.get(`/submissions/${original.id}`), { ...body, flags: [] });
});

test('only its author corrects a record, only when rejected, and only with valid answers', async () => {
  const record = await submit(field, form);
  await refused(correct(record, { village: 'Changed' }), 409, 'not_rejected');
  await review(record, 'reject', 'Wrong place');
  await refused(correct(record, { village: 'Changed' }, team.admin), 403, 'forbidden');
  await refused(correct(record, {}), 422, 'invalid_answers');
  const photos = [await uploadPhoto(officer)];
  await refused(correct(record, { village: 'Changed', photos }), 422, 'unknown_upload');
  assert.deepEqual((await field.get(`/submissions/${record.id}`)).answers, record.answers);
});
