import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
  valuesOf,
} from '../../tests/support/planSeed.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { publishForm, recordFor, seedProject, submit } from '../../tests/support/serverSeed.js';
import { serverForFile, serverForTest } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const LITRES = { key: 'litres', label: 'Litres', type: 'number', min: -50, max: 50 };
const WORKING = { key: 'working', label: 'Working', type: 'yesno' };
const DONT_KNOW = 99;

/** In version 1, 99 means "Don't know". In version 2 it is 99 litres. */
const publishVersions = async (team) => {
  const specialValues = [{ value: DONT_KNOW, label: 'Don’t know' }];
  const first = await publishForm(team, { fields: [{ ...LITRES, specialValues }, WORKING] });
  const fields = [{ ...LITRES, label: 'Litres a day', max: 100 }, WORKING];
  await team.admin.put(`/forms/${first.id}/draft`, {
    revision: first.revision,
    name: 'Visit',
    fields,
  });
  return [first, await team.admin.post(`/forms/${first.id}/publish`)];
};

const setUp = async (timeZone = 'UTC') => {
  const team = await seedProject(server, {
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    timeZone,
  });
  const { output } = await seedLogframe(team);
  const versions = await publishVersions(team);
  const on = (aggregation, fieldKey, frequency = 'monthly') =>
    indicatorOn(output, { ...reading(versions[0], aggregation, fieldKey), frequency });
  return { ...team, team, versions, on };
};

/** A recount from the submissions list, in whole hundredths, that shares no code with the server. */
const recount = ({ aggregation, fieldKey, frequency }, submissions, zone) => {
  const unit = { monthly: 'month', quarterly: 'quarter', annual: 'year' }[frequency];
  const periods = {};
  for (const { status, answers, formVersion, clockFlagged, ...times } of submissions) {
    const answer = fieldKey ? answers[fieldKey] : true;
    const isCode = aggregation !== 'count' && formVersion === 1 && answer === DONT_KNOW;
    if (status === 'approved' && answer !== undefined && !isCode) {
      const at = DateTime.fromISO(clockFlagged ? times.syncedAt : times.capturedAt, { zone });
      (periods[at.startOf(unit).toISODate()] ??= []).push(answer);
    }
  }
  const valueOf = (answers) => {
    const hundredths = answers.reduce((sum, answer) => sum + Math.round(answer * 100), 0);
    if (aggregation === 'count') return answers.length;
    if (aggregation === 'sum') return hundredths / 100;
    return hundredths / (answers.length * (fieldKey === 'working' ? 1 : 100));
  };
  return Object.fromEntries(Object.entries(periods).map(([start, all]) => [start, valueOf(all)]));
};

const assertRecounted = async ({ admin, project }) => {
  const { items } = await admin.get(`/submissions?projectId=${project.id}&limit=1000`);
  const { timeZone } = await admin.get(`/projects/${project.id}`);
  for (const indicator of (await admin.get(`/projects/${project.id}/indicators`)).indicators) {
    const expected = recount(indicator, items, timeZone);
    assert.deepEqual(await valuesOf(admin, indicator), expected);
    if (indicator.cumulative) {
      const sum = Object.values(expected).reduce((all, value) => all + Math.round(value * 100), 0);
      assert.equal(indicator.progress.actual, Object.keys(expected).length ? sum / 100 : null);
    } else
      assert.equal(
        indicator.progress.actual,
        expected[Object.keys(expected).sort().at(-1)] ?? null,
      );
  }
};

const ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'];
const TIMES = [
  '2025-03-31T09:59:59Z',
  '2025-03-31T10:00:00Z',
  '2025-04-01T00:10:00+05:45',
  '2026-01-01T10:59:59Z',
  '2023-12-31T20:00:00Z',
  '1980-01-06T00:00:00Z',
  '2099-01-01T00:00:00Z',
];
const anyAnswers = fc.record(
  {
    litres: fc.oneof(
      fc.integer({ min: -5000, max: 5000 }).map((n) => n / 100),
      fc.constantFrom(0, 0.1, DONT_KNOW),
    ),
    working: fc.boolean(),
  },
  { requiredKeys: [] },
);
const anyRecord = fc.record({
  version: fc.nat(1),
  answers: anyAnswers,
  capturedAt: fc.constantFrom(...TIMES),
});
const anyStep = fc.record({
  kind: fc.constantFrom(
    'approve',
    'approve',
    'reject',
    'correct',
    'approveMany',
    'rejectMany',
    'recalendar',
  ),
  pick: fc.nat(),
  answers: anyAnswers,
});

const takeStep = async ({ admin, project }, records, { kind, pick, answers }) => {
  const { id } = records[pick % records.length];
  if (kind === 'recalendar') {
    const startDate = pick % 2 ? '2024-06-01' : '2025-01-01';
    await admin.patch(`/projects/${project.id}`, { timeZone: ZONES[pick % 3], startDate });
  } else if (kind === 'correct') {
    await review(admin, { id }, 'reject');
    await admin.put(`/submissions/${id}`, { answers });
  } else if (kind.endsWith('Many')) {
    const ids = records.slice(pick % records.length).map((record) => record.id);
    await admin.post('/submissions/review', { ids, decision: kind.slice(0, -4), reason: 'Wrong' });
  } else await review(admin, { id }, kind);
};

test('after any approvals, rejections and corrections, the stored values equal a recount', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyRecord, { minLength: 4, maxLength: 12 }),
      fc.array(anyStep, { minLength: 10, maxLength: 20 }),
      async (given, steps) => {
        const { team, admin, versions, on } = await setUp(ZONES[0]);
        await saveIndicators(
          team,
          on('sum', 'litres'),
          on('average', 'litres', 'quarterly'),
          on('count', 'litres', 'annual'),
          on('count', null),
          on('sum', 'working', 'quarterly'),
          on('average', 'working', 'annual'),
        );
        const records = given.map(({ version, answers, capturedAt }) =>
          recordFor(versions[version], answers, { capturedAt }),
        );
        await admin.post('/submissions/batch', { items: records });
        for (const [index, step] of steps.entries()) {
          await takeStep(team, records, step);
          if (index % 5 === 4) await assertRecounted(team);
        }
        await assertRecounted(team);
      },
    ),
    { seed: 1, numRuns: 12 },
  ));

test('reviews racing through two processes, and a recount among them, leave exact values', async (t) => {
  const { team, admin, versions, on } = await setUp();
  const second = await serverForTest(t, server.env);
  const clients = [admin, clientFor(second, admin.token)];
  await saveIndicators(team, on('sum', 'litres'), on('count', null));
  const items = Array.from({ length: 20 }, (_, n) => recordFor(versions[1], { litres: n / 10 }));
  await admin.post('/submissions/batch', { items });

  const decisions = ['approve', 'approve', 'reject', 'approve', 'reject', 'approve'];
  const decideAll = async (client, offset) => {
    for (const [n, item] of items.entries())
      await review(client, item, decisions[(n + offset) % 6]);
  };
  await Promise.all([
    ...decisions.map((_, offset) => decideAll(clients[offset % 2], offset)),
    admin.patch(`/projects/${team.project.id}`, { timeZone: 'Asia/Tokyo' }),
    saveIndicators({ ...team, admin: clients[1] }, on('average', 'litres')),
  ]);
  await assertRecounted(team);
});

test('a period follows the project’s time zone, and a corrected start date clears clock flags', async () => {
  const { team, admin, project, versions, on } = await setUp('Pacific/Pago_Pago');
  const change = (details) => admin.patch(`/projects/${project.id}`, details);
  const [litres] = await saveIndicators(team, on('sum', 'litres'));
  await change({ startDate: '2035-01-01', endDate: '2035-12-31' });
  const sent = await submit(
    admin,
    versions[1],
    { litres: 3 },
    { capturedAt: '2025-04-01T02:00:00Z' },
  );
  await review(admin, sent, 'approve');
  assert.equal(sent.clockFlagged, true);

  await change({ startDate: '2025-01-01' });
  assert.equal((await admin.get(`/submissions/${sent.id}`)).clockFlagged, false);
  assert.deepEqual(await valuesOf(admin, litres), { '2025-03-01': 3 });
  await change({ timeZone: 'Pacific/Kiritimati' });
  assert.deepEqual(await valuesOf(admin, litres), { '2025-04-01': 3 });
});

test('a recount reads past one page of submissions', async () => {
  const { team, admin, versions, on } = await setUp();
  const details = { capturedAt: '2025-03-10T09:00:00Z' };
  for (let batch = 0; batch < 11; batch += 1) {
    const items = Array.from({ length: 100 }, () =>
      recordFor(versions[1], { litres: 0.1 }, details),
    );
    await admin.post('/submissions/batch', { items });
    await admin.post('/submissions/review', {
      ids: items.map(({ id }) => id),
      decision: 'approve',
    });
  }
  const [litres] = await saveIndicators(team, on('sum', 'litres'));
  assert.deepEqual(await valuesOf(admin, litres), { '2025-03-01': 110 });
});
