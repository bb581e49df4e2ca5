import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPeriods, periodEndOf, periodStartOf, todayOf } from '../../domain/calendar.js';
import { bodiesOf, inboxOf, setRules, zoneAtMidday } from '../../tests/support/notifications.js';
import {
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
} from '../../tests/support/planSeed.js';
import { publishForm, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const RULE = { trigger: 'indicator_below', recipientRoles: ['manager', 'field'] };

/** A project whose rule tells the manager of an indicator that drops under 10. */
const seed = async (aggregation, { timeZone = zoneAtMidday(), template = '{value}' } = {}) => {
  const team = await seedTeam(server, { timeZone });
  const { officer, field, manager, project } = team;
  const form = await publishForm(team);
  const source = aggregation && reading(form, aggregation, 'households');
  const { output } = await seedLogframe(team);
  const [indicator] = await saveIndicators(team, indicatorOn(output, { threshold: 10, ...source }));
  const rules = await setRules(team, { ...RULE, template });
  const month = (back) => addPeriods(periodStartOf(todayOf(project), 'monthly'), 'monthly', -back);
  return {
    ...team,
    month,
    alarms: () => bodiesOf(manager),
    sweep: () => setRules(team, ...rules),
    enter: (back, value) =>
      officer.post(`/indicators/${indicator.id}/values`, { periodStart: month(back), value }),
    approve: async (back, households) => {
      const when = back > 0 && { capturedAt: `${month(back).slice(0, 8)}15T12:00:00Z` };
      const submission = await submit(field, form, { village: 'Kibera', households }, when || {});
      await review(officer, submission, 'approve');
      return submission;
    },
  };
};

test('a value that drops under the threshold reaches the ticked roles, but no field user', async () => {
  const { enter, alarms, month, officer, field } = await seed(null, { template: '' });
  await enter(3, 10);
  assert.deepEqual(await alarms(), []);
  await enter(2, 9.5);
  const period = `${month(2)} – ${periodEndOf(month(2), 'monthly')}`;
  assert.deepEqual(await alarms(), [
    `“Households served” is at 9.5 for ${period}, below its threshold of 10.`,
  ]);
  assert.deepEqual([await inboxOf(officer), await inboxOf(field)], [[], []]);
});

test('a first value of 0 is a drop, and a second drop that day is held back', async () => {
  const { enter, alarms } = await seed();
  for (const value of [0, 50, 5]) await enter(1, value);
  assert.deepEqual(await alarms(), ['0']);
});

test('on a later day, staying low is no news, and a new drop is', async () => {
  const { enter, alarms, admin, project } = await seed(null, { timeZone: 'Pacific/Pago_Pago' });
  await enter(4, 8);
  await admin.patch(`/projects/${project.id}`, { timeZone: 'Pacific/Kiritimati' });
  await enter(3, 7);
  await enter(3, 6);
  await enter(2, 30);
  assert.deepEqual(await alarms(), ['8']);
  await enter(2, 3);
  assert.deepEqual(await alarms(), ['3', '8']);
});

test('an average is judged at each approval', async () => {
  const { approve, alarms } = await seed('average');
  await approve(0, 12);
  assert.deepEqual(await alarms(), []);
  await approve(0, 4);
  assert.deepEqual(await alarms(), ['8']);
});

test('a sum is not judged while it builds up, unless a reversed approval takes it under', async () => {
  const { approve, alarms, sweep, officer } = await seed('sum');
  await approve(0, 4);
  await sweep();
  const second = await approve(0, 8);
  assert.deepEqual(await alarms(), []);
  await review(officer, second, 'reject');
  assert.deepEqual(await alarms(), ['4']);
});

test('a sum is judged once when its period has ended', async () => {
  const { approve, alarms, sweep, admin, project } = await seed('sum');
  await approve(2, 20);
  await approve(1, 7);
  await sweep();
  assert.deepEqual(await alarms(), ['7']);
  await admin.patch(`/projects/${project.id}`, { timeZone: 'Pacific/Kiritimati' });
  await sweep();
  assert.deepEqual(await alarms(), ['7']);
});

test('a finished period with no data, or after another low one, is no drop', async () => {
  const { approve, alarms, sweep } = await seed('count');
  await sweep();
  await approve(2, 1);
  await approve(1, 1);
  await sweep();
  assert.deepEqual(await alarms(), []);
});
