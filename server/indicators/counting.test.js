import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { periodEndOf } from '../../domain/calendar.js';
import {
  assertRecounted,
  DONT_KNOW,
  MEASURES,
  seedSurvey,
} from '../../tests/support/countedSurvey.js';
import { review, valuesOf } from '../../tests/support/planSeed.js';
import { recordFor, submit } from '../../tests/support/serverSeed.js';
import { serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'];
const TIMES = [
  '2025-01-15T12:00:00Z',
  '2025-03-31T09:59:59Z',
  '2025-03-31T10:00:00Z',
  '2025-04-01T00:10:00+05:45',
  '2026-01-01T10:59:59Z',
  '2023-12-31T20:00:00Z',
  '1980-01-06T00:00:00Z',
  '2099-01-01T00:00:00Z',
];
const CLOSINGS = ['2025-01-31', '2025-03-31', '2025-04-15', '2025-12-31'];

const some = (answers) => fc.record(answers, { requiredKeys: [], noNullPrototype: true });
const anyMember = some({
  name: fc.constantFrom('Ama', 'AMA', 'Kofi', 'Esi'),
  age: fc.constantFrom(3, 17, 18, 40),
  sex: fc.constantFrom('f', 'm'),
});
const anyAnswers = some({
  litres: fc.oneof(
    fc.integer({ min: -5000, max: 5000 }).map((n) => n / 100),
    fc.constantFrom(0, 0.1, DONT_KNOW),
  ),
  working: fc.boolean(),
  pump: fc.constantFrom('P1', 'p1', 'P2'),
  visited: fc.constantFrom('2025-01-02', '2025-03-02', '2025-03-20', '2025-04-02'),
  district: fc.constantFrom('north', 'south'),
  present: fc.subarray(['a', 'b', 'c']),
  members: fc.array(anyMember, { maxLength: 3 }),
});
const anyRecord = fc.record({
  version: fc.nat(1),
  answers: anyAnswers,
  capturedAt: fc.constantFrom(...TIMES),
});

const decideFrom =
  (decision) =>
  (admin, { records, pick }) => {
    const ids = records.slice(pick % records.length).map(({ id }) => id);
    return admin.post('/submissions/review', { ids, decision, reason: 'Wrong' });
  };

const STEPS = {
  approve: (admin, { record }) => review(admin, record, 'approve'),
  reject: (admin, { record }) => review(admin, record, 'reject'),
  approveMany: decideFrom('approve'),
  approveAll: (admin, { records }) => decideFrom('approve')(admin, { records, pick: 0 }),
  rejectMany: decideFrom('reject'),
  correct: async (admin, { record, answers }) => {
    await review(admin, record, 'reject');
    await admin.put(`/submissions/${record.id}`, { answers });
  },
  edit: async (admin, { record, answers }) => {
    const { revision } = await admin.get(`/submissions/${record.id}`);
    await admin.patch(`/submissions/${record.id}`, {
      revision,
      answers: { pump: null, ...answers },
      reason: 'Checked',
    });
  },
  // The first record always stays, so that every step has one to work on.
  delete: async (admin, { records, deleted, pick }) => {
    const [record] = records.splice(pick % records.length || 1, 1);
    deleted.push(record);
    await admin.delete(`/submissions/${record.id}`);
  },
  restore: async (admin, { records, deleted }) => {
    for (const record of deleted.splice(0)) {
      await admin.post(`/submissions/${record.id}/restore`);
      records.push(record);
    }
  },
  erase: (admin, { records, pick }) => {
    const [{ id }] = records.splice(pick % records.length || 1, 1);
    return admin.post(`/submissions/${id}/erase`, { reason: 'Asked to be forgotten' });
  },
  // A new start date changes which clocks are wrong, and so recounts even closed periods.
  recalendar: (admin, { project, pick }) =>
    admin.patch(`/projects/${project.id}`, {
      startDate: pick % 2 ? '2024-06-01' : '2025-01-01',
      ...(!project.closedThrough && { timeZone: ZONES[pick % 3], yearStartMonth: (pick % 12) + 1 }),
    }),
  close: (admin, { project }) => {
    const through = CLOSINGS.find((day) => day > (project.closedThrough ?? '')) ?? CLOSINGS.at(-1);
    return admin.post(`/projects/${project.id}/closings`, { through });
  },
};
const anyStep = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS)),
  pick: fc.nat(),
  answers: anyAnswers,
});

test('after any run of changes, open figures equal a plain recount and closed ones have not moved', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyRecord, { minLength: 8, maxLength: 14 }),
      fc.array(anyStep, { minLength: 12, maxLength: 16 }),
      async (given, steps) => {
        const survey = await seedSurvey(server, ZONES[0]);
        const { admin, versions } = survey;
        await survey.add(...Object.keys(MEASURES));
        const records = given.map(({ version, answers, capturedAt }) =>
          recordFor(versions[version], answers, { capturedAt }),
        );
        for (const record of records) await admin.post('/submissions', record);
        const deleted = [];
        let closed;
        for (const step of [{ kind: 'approveAll', pick: 0 }, ...steps]) {
          const project = await admin.get(`/projects/${survey.project.id}`);
          const record = records[step.pick % records.length];
          await STEPS[step.kind](admin, { ...step, project, records, deleted, record });
          const closedNow = await assertRecounted(survey);
          for (const [name, figures] of Object.entries(closed ?? {})) {
            const { frequency = 'monthly' } = MEASURES[name];
            const wasClosed = ([start]) =>
              periodEndOf(start, frequency) <= (project.closedThrough ?? '');
            assert.deepEqual(closedNow[name].filter(wasClosed), figures);
          }
          closed = closedNow;
        }
      },
    ),
    {
      seed: 1,
      numRuns: Number(process.env.RUNS ?? 5),
      endOnFailure: true,
      includeErrorInReport: true,
    },
  ));

test('a period follows the project’s time zone, and a corrected start date clears clock flags', async () => {
  const { admin, project, versions, add } = await seedSurvey(server, 'Pacific/Pago_Pago');
  const change = (details) => admin.patch(`/projects/${project.id}`, details);
  const [litres] = await add('litres');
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

test('months with no cases are 0 until the project ends, unless records wait', async () => {
  const { admin, project, versions, measure } = await seedSurvey(server);
  const url = `/projects/${project.id}/indicators`;
  const falling = { frequency: 'monthly', direction: 'decrease', baseline: 5, target: 0 };
  const cases = await admin.post(url, { ...measure('visits'), ...falling });
  const report = (month) =>
    submit(admin, versions[1], {}, { capturedAt: `2025-${month}-10T09:00:00Z` });
  const months = async () =>
    Object.entries(await valuesOf(admin, cases)).map(
      ([start, value]) => `${start.slice(5, 7)}: ${value}`,
    );
  for (const month of ['08', '08']) await review(admin, await report(month), 'approve');
  assert.deepEqual(await months(), ['08: 2', '09: 0', '10: 0', '11: 0', '12: 0']);
  assert.equal((await admin.get(`/projects/${project.id}`)).progress, 100);

  for (const month of ['09', '10', '11']) await report(month);
  const last = await report('12');
  assert.equal((await admin.get(`/projects/${project.id}`)).progress, 60);
  await review(admin, last, 'reject');
  assert.deepEqual(await months(), ['08: 2', '12: 0']);

  await admin.patch(`/indicators/${cases.id}`, { countsEvents: false });
  assert.deepEqual(await months(), ['08: 2']);

  await admin.patch(`/indicators/${cases.id}`, { countsEvents: true });
  await admin.post(`/projects/${project.id}/closings`, { through: '2025-12-31' });
  const december = async () => {
    const { value, lateValue } = (await admin.get(`/indicators/${cases.id}/values`)).items.at(-1);
    return [value, lateValue];
  };
  const late = await report('12');
  assert.deepEqual(await december(), [0, undefined]);
  await review(admin, late, 'approve');
  assert.deepEqual(await december(), [0, 1]);
});
