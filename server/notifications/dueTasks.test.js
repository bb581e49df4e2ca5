import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, todayOf } from '../../domain/calendar.js';
import { eventually } from '../../tests/support/journey/eventually.js';
import { bodiesOf, inboxOf, setRules, zoneAtMidday } from '../../tests/support/notifications.js';
import { addTask } from '../../tests/support/planSeed.js';
import { addPerson, seedTeam } from '../../tests/support/serverSeed.js';
import { serverForFile, serverForTest } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const RULE = { trigger: 'task_due', daysBefore: 2, template: '{task} in {daysLeft}' };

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
  assert.deepEqual(await inboxOf(field), []);

  await setRules(team, { ...RULE, recipientRoles: ['field'] });
  assert.deepEqual(await bodiesOf(field), ['Visit in 0', 'Stuck in 1', 'Visit in 2']);
  assert.equal((await inboxOf(field))[0].link, `/app/projects/${project.id}/activities`);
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
