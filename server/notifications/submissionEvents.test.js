import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodiesOf, inboxOf, setRules, zoneAtMidday } from '../../tests/support/notifications.js';
import { inDatabase } from '../../tests/support/operator.js';
import {
  addPerson,
  publishForm,
  recordFor,
  seedProject,
  seedTeam,
  submit,
} from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const seed = async () => {
  const team = await seedTeam(server, { timeZone: zoneAtMidday() });
  return { ...team, form: await publishForm(team) };
};
const reject = (reviewer, { id }, reason = 'Blurred photo') =>
  reviewer.post(`/submissions/${id}/review`, { decision: 'reject', reason });
const countsOf = (...people) =>
  Promise.all(
    people.map(async (person) =>
      (await inboxOf(person)).reduce((sum, { count }) => sum + count, 0),
    ),
  );

test('with no rule, a submission reaches the officers and nobody else', async () => {
  const { admin, manager, officer, field, form, project } = await seed();
  const { id } = await submit(field, form);

  const [{ id: itemId, createdAt, ...item }] = await inboxOf(officer);
  assert.match(itemId, /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  assert.ok(Date.parse(createdAt) > 0);
  assert.deepEqual(item, {
    userId: officer.id,
    projectId: project.id,
    ruleId: null,
    trigger: 'submission_received',
    entityId: id,
    template: null,
    details: { form: 'Well visit', submitter: 'Test field', project: 'Village wells' },
    title: 'New submission',
    body: 'Test field sent “Well visit”.',
    link: `/app/submissions/${id}`,
    count: 1,
    read: false,
  });
  await submit(officer, form);
  assert.deepEqual(await countsOf(admin, manager, officer, field), [0, 0, 1, 0]);
});

test('a project without officers tells its managers and admins, but not the submitter', async () => {
  const team = await seedProject(server);
  const [manager, field] = [await addPerson(team, 'manager'), await addPerson(team, 'field')];
  const elsewhere = await addPerson({ ...team, project: null }, 'officer');
  const form = await publishForm(team);
  await submit(field, form);
  await submit(manager, form);
  assert.deepEqual(await countsOf(team.admin, manager, field, elsewhere), [2, 1, 0, 0]);
});

test('a record that is sent twice, even in one batch, is announced once', async () => {
  const { officer, field, form } = await seed();
  const record = recordFor(form);
  await field.post('/submissions/batch', { items: [record, record] });
  await field.post('/submissions', record);
  assert.deepEqual(await countsOf(officer), [1]);
});

test('rules set the wording and add people, and each person gets one item', async () => {
  const team = await seed();
  const { admin, manager, officer, field, form } = team;
  const otherField = await addPerson(team, 'field');
  const trigger = 'submission_received';
  const [first] = await setRules(
    team,
    { trigger, recipientRoles: ['manager'], template: 'Check {form} from { Submitter }' },
    { trigger, recipientRoles: ['manager', 'field'], template: 'Thanks for {{form}}' },
    { trigger, recipientRoles: ['admin'], enabled: false },
  );
  await submit(field, form);

  assert.deepEqual(await bodiesOf(officer), ['Check Well visit from Test field']);
  assert.deepEqual(await bodiesOf(manager), ['Check Well visit from Test field']);
  assert.deepEqual(await bodiesOf(field), ['Thanks for Well visit']);
  assert.deepEqual(await countsOf(admin, otherField), [0, 0]);
  assert.equal((await inboxOf(manager))[0].ruleId, first.id);
});

test('a rejection reaches its author with the reason as typed; an approval is silent', async () => {
  const { manager, officer, field, form } = await seed();
  const approved = await submit(field, form);
  await officer.post(`/submissions/${approved.id}/review`, { decision: 'approve' });
  await reject(officer, await submit(field, form), '<b>{form}</b> $& %{x}');

  const expected = 'Test officer rejected “Well visit”: <b>{form}</b> $& %{x}';
  assert.deepEqual(await bodiesOf(field), [expected]);
  assert.deepEqual(await countsOf(manager), [0]);
});

test('a rejection rule copies other roles, and never other field users', async () => {
  const team = await seed();
  const { manager, officer, field, form } = team;
  const otherField = await addPerson(team, 'field');
  await setRules(team, {
    trigger: 'submission_rejected',
    recipientRoles: ['field', 'manager'],
    template: '{reason}',
  });
  await reject(officer, await submit(field, form), '🙂'.repeat(400));

  assert.deepEqual(await bodiesOf(field), [`${'🙂'.repeat(300)}…`]);
  assert.deepEqual(await countsOf(manager, otherField), [1, 0]);
});

test('one submission raises each trigger at most once a day, but a new reason is told', async () => {
  const { officer, field, form } = await seed();
  const submission = await submit(field, form);
  await reject(officer, submission);
  await field.put(`/submissions/${submission.id}`, { answers: { village: 'Mathare' } });
  await reject(officer, submission);
  assert.deepEqual(await countsOf(officer, field), [1, 1]);
  await field.put(`/submissions/${submission.id}`, { answers: { village: 'Korogocho' } });
  await reject(officer, submission, 'Wrong village');
  assert.deepEqual(await countsOf(officer, field), [1, 2]);
});

test("the limit starts afresh on the project's next day", async () => {
  const team = await seedTeam(server, { timeZone: 'Pacific/Pago_Pago' });
  const { admin, officer, field, project } = team;
  const submission = await submit(field, await publishForm(team));
  await reject(officer, submission);
  // This zone is 25 hours ahead, so it is always on a later day.
  await admin.patch(`/projects/${project.id}`, { timeZone: 'Pacific/Kiritimati' });
  const syncedAt = new Date(Date.now() - 86_400_000).toISOString();
  await inDatabase(server.env, (trx) =>
    trx.updateTable('submissions').set({ syncedAt }).where('id', '=', submission.id).execute(),
  );
  await field.put(`/submissions/${submission.id}`, { answers: { village: 'Mathare' } });
  await reject(officer, submission);
  assert.deepEqual(await countsOf(officer, field), [2, 2]);
});

test('unread items about one form are one item, which moves up and counts until it is read', async () => {
  const team = await seed();
  const { officer, field, form, project } = team;
  const titles = async () => (await inboxOf(officer)).map(({ title, read }) => [title, read]);
  await submit(field, form);
  const [seen] = await inboxOf(officer);
  await submit(field, await publishForm(team, { name: 'Other' }));
  await field.post('/submissions/batch', { items: [recordFor(form), recordFor(form)] });

  const [{ id, link, createdAt }] = await inboxOf(officer);
  assert.deepEqual([id, link], [seen.id, `/app/projects/${project.id}/review?formId=${form.id}`]);
  await officer.patch(`/notifications/${id}`, { read: true, createdAt: seen.createdAt });
  await officer.post('/notifications/read', { upTo: id, createdAt: seen.createdAt });
  assert.deepEqual(await titles(), [
    ['3 new submissions', false],
    ['New submission', false],
  ]);

  await officer.patch(`/notifications/${id}`, { read: true, createdAt });
  await submit(field, form);
  assert.deepEqual((await titles()).slice(0, 2), [
    ['New submission', false],
    ['3 new submissions', true],
  ]);
});
