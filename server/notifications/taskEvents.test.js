import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, todayOf } from '../../domain/calendar.js';
import { eventually } from '../../tests/support/journey/eventually.js';
import { inboxOf, setRules, zoneAtMidday } from '../../tests/support/notifications.js';
import { addTask } from '../../tests/support/planSeed.js';
import { addPerson, seedTeam } from '../../tests/support/serverSeed.js';
import { serverForFile, serverForTest } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const RULE = { trigger: 'task_due', daysBefore: 2, template: '{task} in {daysLeft}' };

const dueItemsOf = async (person) =>
  (await inboxOf(person)).filter(({ trigger }) => trigger === 'task_due');
const bodiesOf = async (person) => (await dueItemsOf(person)).map(({ body }) => body);
const noticesOf = async (person) =>
  (await inboxOf(person)).map(({ title, details }) => `${title}: ${details.task}`).reverse();

const seed = async (timeZone = zoneAtMidday()) => {
  const team = await seedTeam(server, { timeZone });
  const inDays = (days) => addDays(todayOf(team.project), days);
  const plan = (title, days, details) =>
    addTask(team, team.field, { title, dueDate: inDays(days), ...details });
  return { ...team, inDays, plan };
};

test('saving a rule reports the open tasks from today to its last day, to their assignee', async () => {
  const team = await seed();
  const { manager, field, plan, project } = team;
  const otherField = await addPerson(team, 'field');
  for (const days of [-1, 0, 2, 3]) await plan('Visit', days);
  await plan('Finished', 1, { status: 'done' });
  await plan('Stuck', 1, { status: 'blocked' });
  assert.deepEqual(await bodiesOf(field), []);

  await setRules(team, { ...RULE, recipientRoles: ['field'] });
  assert.deepEqual(await bodiesOf(field), ['Visit in 0', 'Stuck in 1', 'Visit in 2']);
  const [{ link, entityId }] = await inboxOf(field);
  assert.equal(link, `/app/projects/${project.id}/activities?taskId=${entityId}`);
  assert.deepEqual([await inboxOf(otherField), await inboxOf(manager)], [[], []]);
});

test('saving a task reports it once, with a copy for each ticked role', async () => {
  const team = await seed();
  const { admin, manager, officer, field, plan, inDays } = team;
  const rules = await setRules(team, { ...RULE, template: '', recipientRoles: ['manager'] });
  const task = await plan('Visit', 2);
  await field.patch(`/tasks/${task.id}`, { status: 'in_progress' });
  await admin.patch(`/tasks/${task.id}`, { title: 'Renamed' });
  await setRules(team, ...rules);

  const expected = [`“Visit” is due on ${inDays(2)}. Assigned to Test field.`];
  assert.deepEqual(await bodiesOf(field), expected);
  assert.deepEqual(await bodiesOf(manager), expected);
  assert.deepEqual(await bodiesOf(officer), []);
});

test('a rule that is off says nothing, and each rule that is on speaks for itself', async () => {
  const team = await seed();
  const week = { ...RULE, daysBefore: 7, template: 'This week' };
  await setRules(team, RULE, week, { ...RULE, enabled: false });
  await team.plan('Visit', 1);
  assert.deepEqual(await bodiesOf(team.field), ['This week', 'Visit in 1']);
});

test('a new assignee is told at once, and nobody is told twice in a day', async () => {
  const team = await seed();
  const { admin, manager, officer, field, plan, inDays } = team;
  await setRules(team, { ...RULE, recipientRoles: ['manager'] });
  const { id } = await plan('Visit', 2);
  await admin.patch(`/tasks/${id}`, { dueDate: inDays(1) });
  await admin.patch(`/tasks/${id}`, { assigneeId: officer.id });

  assert.deepEqual(await bodiesOf(field), ['Visit in 2']);
  assert.deepEqual(await bodiesOf(manager), ['Visit in 2']);
  assert.deepEqual(await bodiesOf(officer), ['Visit in 1']);
});

test('on a later day, servers that start together report only what is new', async (t) => {
  const team = await seed('Pacific/Pago_Pago');
  const { admin, field, plan, project, inDays } = team;
  await setRules(team, { ...RULE, daysBefore: 5, template: '{task} {dueDate}' });
  await plan('Told', 4);
  await plan('Missed', 6);
  const moved = await plan('Moved', 3);
  await admin.patch(`/tasks/${moved.id}`, { dueDate: inDays(4) });
  const firstDay = await bodiesOf(field);
  assert.deepEqual(firstDay, [`Moved ${inDays(3)}`, `Told ${inDays(4)}`]);

  // This zone is 25 hours ahead, so it is always on a later day.
  await admin.patch(`/projects/${project.id}`, { timeZone: 'Pacific/Kiritimati' });
  const others = await Promise.all([serverForTest(t, server.env), serverForTest(t, server.env)]);
  const expected = [`Moved ${inDays(4)}`, `Missed ${inDays(6)}`, ...firstDay];
  await eventually(async () => assert.deepEqual(await bodiesOf(field), expected));
  await Promise.all(others.map((other) => other.kill('SIGTERM')));
  assert.deepEqual(await bodiesOf(field), expected);
});

test('an assignee hears of a task that someone else gives them, unless a rule has just told them', async () => {
  const team = await seed();
  const { admin, officer, field, plan } = team;
  await setRules(team, RULE);
  const { id } = await plan('Later', 9);
  await plan('Soon', 1);
  await plan('Own', 9, { assigneeId: admin.id });
  await admin.patch(`/tasks/${id}`, { title: 'Renamed' });
  await admin.patch(`/tasks/${id}`, { assigneeId: officer.id });
  assert.deepEqual(await Promise.all([field, officer, admin].map(noticesOf)), [
    ['New task: Later', 'Task due soon: Soon'],
    ['New task: Renamed'],
    [],
  ]);
});

test('with no rule, a task that has become overdue is told once, unless its project is closed', async (t) => {
  const [open, closed] = [await seed('Pacific/Pago_Pago'), await seed('Pacific/Pago_Pago')];
  for (const { admin, plan, project } of [closed, open]) {
    await plan('Late', 0);
    await plan('Finished', 0, { status: 'done' });
    const status = project === open.project ? 'active' : 'closed';
    await admin.patch(`/projects/${project.id}`, { timeZone: 'Pacific/Kiritimati', status });
  }
  await setRules(closed, { ...RULE, daysBefore: 9 });
  await closed.plan('Soon', 5);

  const first = await serverForTest(t, server.env);
  const expected = ['New task: Late', 'Task overdue: Late'];
  await eventually(async () => assert.deepEqual(await noticesOf(open.field), expected));
  await first.kill('SIGTERM');
  await setRules(open);
  assert.deepEqual(await noticesOf(open.field), expected);
  assert.deepEqual(await noticesOf(closed.field), ['New task: Late', 'New task: Soon']);
});
