import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellOf, reportOn } from '../../domain/indicators/report.js';
import { seedSurvey } from '../../tests/support/countedSurvey.js';
import { review, valuesOf } from '../../tests/support/planSeed.js';
import { submit } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const setUp = async () => {
  const survey = await seedSurvey(server);
  const { admin, versions, project } = survey;
  const url = `/projects/${project.id}`;
  const approve = async (month, litres) => {
    const record = await submit(
      admin,
      versions[1],
      { litres },
      { capturedAt: `2025-${month}-10T09:00:00Z` },
    );
    await review(admin, record, 'approve');
    return record;
  };
  return {
    ...survey,
    url,
    approve,
    close: (through) => admin.send('POST', `${url}/closings`, { through }),
  };
};

test('late records show beside a closed value, and join the total in the next open period', async () => {
  const { admin, project, url, add, approve, close } = await setUp();
  const [litres] = await add('litres');
  const listed = async () =>
    (await admin.get(`/indicators/${litres.id}/values`)).items.map(({ value, lateValue }) => [
      value,
      lateValue,
    ]);
  const reported = async (to) => {
    const [{ values, withoutValue, ...rest }] = (await admin.get(`${url}/report`)).indicators;
    const results = { ...rest, values: [...values, ...withoutValue] };
    const range = { from: '2025-01-01', to };
    return [
      reportOn(results, { project, today: '2026-01-01', range }).actual,
      cellOf(results, range).lateValue,
    ];
  };
  await approve('01', 10);
  assert.deepEqual(
    [(await close('2025-02-28')).status, (await close('2025-02-28')).status],
    [201, 200],
  );
  await approve('01', 2);
  await approve('02', 3);
  assert.deepEqual(await listed(), [
    [10, 12],
    [null, 3],
  ]);
  assert.deepEqual(
    [await reported('2025-02-28'), await reported('2025-03-31')],
    [
      [10, 15],
      [15, undefined],
    ],
  );

  await close('2025-03-31');
  await approve('01', 4);
  assert.deepEqual(
    [await reported('2025-02-28'), await reported('2025-03-31')],
    [
      [10, 19],
      [15, 19],
    ],
  );
  assert.equal((await admin.get(url)).progress, 19);

  await admin.patch(`/indicators/${litres.id}`, { aggregation: 'count' });
  assert.deepEqual(await listed(), [
    [10, 3],
    [null, 1],
  ]);
});

test('an indicator that is added or restored after a closing has closed values too', async () => {
  const { admin, url, add, approve, close } = await setUp();
  await approve('01', 10);
  await close('2025-01-31');
  const [litres] = await add('litres');
  await admin.delete(`${url}/indicators/${litres.id}`);
  await approve('01', 2);
  await admin.post(`${url}/indicators/${litres.id}/restore`);
  const [{ value, lateValue, closed }] = (await admin.get(`/indicators/${litres.id}/values`)).items;
  assert.deepEqual([value, lateValue, closed], [10, 12, true]);

  await admin.delete(`${url}/indicators/${litres.id}`);
  await admin.post(`${url}/closings/reopen`, { reason: 'Late records' });
  await close('2025-01-31');
  await admin.post(`${url}/indicators/${litres.id}/restore`);
  assert.deepEqual(await valuesOf(admin, litres), { '2025-01-01': 12 });
});

test('a closing locks entries and the calendar until it is reopened, with a reason', async () => {
  const { admin, url, add, measure, approve, close } = await setUp();
  const [litres] = await add('litres');
  const typed = await admin.post(`${url}/indicators`, { ...measure('litres'), source: 'manual' });
  const enter = (value) =>
    admin.send('POST', `/indicators/${typed.id}/values`, { periodStart: '2025-03-01', value });
  await enter(5);
  await close('2025-03-31');
  await approve('01', 1);
  await approve('03', 2);

  const reopen = (body) => admin.send('POST', `${url}/closings/reopen`, body);
  for (const [call, code] of [
    [enter(6), 'periodClosed'],
    [admin.send('DELETE', `/indicators/${typed.id}/values/2025-03-01`), 'periodClosed'],
    [admin.send('PATCH', `/indicators/${litres.id}`, { frequency: 'annual' }), 'frequencyClosed'],
    [admin.send('PATCH', url, { timeZone: 'Asia/Tokyo' }), 'calendarClosed'],
    [admin.send('PATCH', url, { yearStartMonth: 10 }), 'calendarClosed'],
    [close('2025-01-31'), 'alreadyClosed'],
    [close('2999-01-31'), 'closingInFuture'],
    [reopen({ reason: ' ' }), 'reasonRequired'],
  ]) {
    const { status, body } = await call;
    assert.deepEqual([status, Object.values(body.error.problems)[0].code], [422, code]);
  }

  await reopen({ through: '2025-01-31', reason: 'A team was missed' });
  assert.equal((await enter(6)).status, 200);
  assert.deepEqual(await valuesOf(admin, litres), { '2025-01-01': null, '2025-03-01': 2 });
  const { items } = await admin.get(`${url}/closings`);
  assert.deepEqual(
    items.map(({ action, through, reason, userName }) => [action, through, reason, userName]),
    [
      ['reopened', '2025-01-31', 'A team was missed', 'Test admin'],
      ['closed', '2025-03-31', null, 'Test admin'],
    ],
  );
});

test('the year’s start regroups records, but not what was typed for its periods', async () => {
  const { admin, url, measure, approve } = await setUp();
  const litres = await admin.post(`${url}/indicators`, {
    ...measure('litres'),
    frequency: 'annual',
  });
  await approve('02', 40);
  await approve('11', 6);
  await admin.patch(url, { yearStartMonth: 10 });
  assert.deepEqual(await valuesOf(admin, litres), { '2024-10-01': 40, '2025-10-01': 6 });
  await admin.patch(`/indicators/${litres.id}/targets/2025-10-01`, { value: 50 });
  await refused(admin.send('PATCH', url, { yearStartMonth: 7 }), 422, 'invalid_project');
  await admin.delete(`${url}/indicators/${litres.id}`);
  await admin.patch(url, { yearStartMonth: 7 });
  await refused(
    admin.send('POST', `${url}/indicators/${litres.id}/restore`),
    422,
    'invalid_indicator',
  );
});
