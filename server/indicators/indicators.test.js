import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addPeriods, periodStartOf, todayOf } from '../../domain/calendar.js';
import {
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
  valuesOf,
} from '../../tests/support/planSeed.js';
import { publishForm, seedProject, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const FINISHED = { startDate: '2025-01-01', endDate: '2025-12-31' };
const MARCH = '2025-03-01';

const setUp = async (details) => {
  const team = await seedTeam(server, { ...FINISHED, ...details });
  const url = `/projects/${team.project.id}/indicators`;
  const enter = ({ id }, value, periodStart = MARCH) =>
    team.officer.send('POST', `/indicators/${id}/values`, { periodStart, value });
  return { ...team, ...(await seedLogframe(team)), team, url, enter };
};

test('a value moves its indicator, its project’s bar and its portfolio’s share', async () => {
  const { team, url, enter, output, officer, project, org } = await setUp();
  const figures = async () => [
    (await officer.get(`/projects/${project.id}`)).progress,
    (await officer.get(`/portfolios?orgId=${org.id}`)).items[0].shareOnTrack,
  ];
  assert.deepEqual(await figures(), [0, null]);
  const spans = [{ baseline: 20, target: 80 }, { target: 10 }, {}];
  const [half, beyond] = await saveIndicators(
    team,
    ...spans.map((span) => indicatorOn(output, span)),
  );

  assert.equal((await enter(half, 70)).status, 201);
  assert.equal((await enter(half, 50)).status, 200);
  await enter(beyond, 30);
  const { actual, percent, expected, status } = (await officer.get(url)).indicators[0].progress;
  assert.deepEqual([actual, percent, expected, status], [50, 50, 1, 'off_track']);
  assert.deepEqual(await figures(), [50, 50]);

  await officer.delete(`/indicators/${half.id}/values/${MARCH}`);
  assert.deepEqual(await figures(), [100 / 3, 100]);
});

test('an invalid value gets 422 with the reason, and changes nothing', async () => {
  const { team, enter, output, officer, project } = await setUp();
  const counted = reading(await publishForm(team), 'count');
  const [manual, computed] = await saveIndicators(
    team,
    indicatorOn(output),
    indicatorOn(output, counted),
  );
  await enter(manual, 0);
  const later = addPeriods(periodStartOf(todayOf(project), 'monthly'), 'monthly', 2);
  for (const [entry, reason] of [
    [[manual, 1, later], 'This period has not begun yet'],
    [[manual, 1, '2025-03-15'], 'A period is named by its first day, here 2025-03-01'],
    [[manual, null], 'Enter a number'],
    [[manual, 1e300], 'Use at most 15 digits before the decimal point'],
    [[computed, 1], 'This indicator is worked out from approved submissions'],
  ]) {
    const { status, body } = await enter(...entry);
    assert.deepEqual([status, body.error.message], [422, reason]);
  }
  assert.deepEqual(await valuesOf(officer, manual), { [MARCH]: 0 });
  assert.deepEqual(await valuesOf(officer, computed), {});
});

test('an invalid definition gets 422 and a stale one 409, and neither changes anything', async () => {
  const { team, url, enter, output, manager } = await setUp();
  const form = await publishForm(team);
  const foreign = await publishForm(await seedProject(server));
  const [indicator] = await saveIndicators(team, indicatorOn(output));
  await enter(indicator, 5);
  const before = await manager.get(url);
  for (const [change, field, code] of [
    [{ direction: 'decrease' }, 'direction', 'targetAboveBaseline'],
    [{ frequency: 'annual' }, 'frequency', 'frequencyHasValues'],
    [{ nodeId: randomUUID() }, 'nodeId', 'unknownNode'],
    [reading(form, 'sum', 'village'), 'fieldKey', 'wrongFieldType'],
    [reading(form, 'sum', 'missing'), 'fieldKey', 'unknownField'],
    [reading(foreign, 'count'), 'formId', 'unknownForm'],
  ]) {
    const indicators = [{ ...indicator, ...change }];
    const { status, body } = await manager.send('PUT', url, { ...before, indicators });
    assert.deepEqual([status, body.error.problems[field].code], [422, code]);
    assert.match(body.error.message, /^Households served: /);
  }
  assert.equal((await manager.send('PUT', url, { revision: 0, indicators: [] })).status, 409);
  assert.deepEqual(await manager.get(url), before);
});

test('a save that names the nodes it saw leaves the indicators of other nodes alone', async () => {
  const { team, url, goal, output, manager } = await setUp();
  const [, unseen] = await saveIndicators(team, indicatorOn(goal), indicatorOn(output));
  const saved = await manager.put(url, { revision: 1, indicators: [], nodeIds: [goal.id] });
  assert.deepEqual(saved.indicators, [unseen]);
});

test('changing the source recounts, and manual values come back with theirs', async () => {
  const { team, enter, output, officer, field } = await setUp();
  const form = await publishForm(team);
  for (const households of [12, 8]) {
    const details = { capturedAt: '2025-05-10T09:00:00Z' };
    await review(
      officer,
      await submit(field, form, { village: 'A', households }, details),
      'approve',
    );
  }
  const indicator = indicatorOn(output);
  const valuesWith = async (change) => {
    const [{ progress }] = await saveIndicators(team, { ...indicator, ...change });
    return [await valuesOf(officer, indicator), progress.actual];
  };
  await valuesWith({});
  await enter(indicator, 7);
  assert.deepEqual(await valuesWith(reading(form, 'sum', 'households')), [
    { '2025-05-01': 20 },
    20,
  ]);
  assert.deepEqual(await valuesWith(reading(form, 'count')), [{ '2025-05-01': 2 }, 2]);
  assert.deepEqual(await valuesWith({}), [{ [MARCH]: 7 }, 7]);
});

test('a report says how many submissions gave a value, and how many await review', async () => {
  const { team, url, output, officer, field, project } = await setUp();
  const form = await publishForm(team);
  await saveIndicators(team, indicatorOn(output, reading(form, 'average', 'households')));
  for (const [households, decision] of [[12, 'approve'], [8, 'approve'], [50, 'reject'], [9]]) {
    const details = { capturedAt: '2025-03-10T09:00:00Z' };
    const submission = await submit(field, form, { village: 'A', households }, details);
    if (decision) await review(officer, submission, decision);
  }
  const [{ values, awaitingReview }] = (await officer.get(`/projects/${project.id}/report`))
    .indicators;
  assert.deepEqual(
    values.map(({ periodStart, value, submissions }) => [periodStart, value, submissions]),
    [[MARCH, 10, 2]],
  );
  assert.equal(awaitingReview, 1);

  const [forField] = (await field.get(url)).indicators;
  assert.deepEqual([forField.name, forField.progress], ['Households served', undefined]);
});

test('the CSV has a row for each value in the range, with text kept as text', async () => {
  const { team, url, enter, output, officer } = await setUp();
  const details = { name: '=Puits, "réparés"', frequency: 'quarterly' };
  const [indicator] = await saveIndicators(team, indicatorOn(output, details), indicatorOn(output));
  for (const month of ['01', '04', '07']) await enter(indicator, -1.5, `2025-${month}-01`);
  const lines = async (query) => (await officer.get(`${url}.csv${query}`)).split('\r\n');

  assert.equal((await lines('')).length, 5);
  assert.deepEqual(await lines('?from=2025-05-01&to=2025-06-30'), [
    '\uFEFFindicatorId,indicator,unit,periodStart,periodEnd,value,origin,submissions,enteredBy,baseline,target,cumulative,level,narrative',
    `${indicator.id},"'=Puits, ""réparés""",,2025-04-01,2025-06-30,-1.5,manual,,Test officer,0,100,false,output,${output.narrative}`,
    '',
  ]);
});
