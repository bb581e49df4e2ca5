import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRecounted, seedSurvey } from '../../tests/support/countedSurvey.js';
import { eventually } from '../../tests/support/journey/eventually.js';
import { review, valuesOf } from '../../tests/support/planSeed.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { recordFor } from '../../tests/support/serverSeed.js';
import { serverForTest } from '../../tests/support/serverTest.js';
import { inChunks } from '../db/rows.js';
import { openStore } from '../db/store.js';
import { readSettings } from '../settings.js';
import { reviewSubmissions } from '../submissions/review.js';
import { closeReporting } from './closings.js';
import { readIndicator } from './reading.js';
import { findSteps } from './recountSteps.js';
import { changeIndicator } from './saving.js';

const addApproved = async ({ admin, versions }, count) => {
  const records = Array.from({ length: count }, (_, n) =>
    recordFor(
      versions[1],
      { litres: 0.1, pump: `P${n % 7}`, working: n % 3 > 0 },
      { capturedAt: new Date(Date.UTC(2025, 2, 1, n)).toISOString() },
    ),
  );
  for (const items of inChunks(records, 100)) {
    await admin.post('/submissions/batch', { items });
    await admin.post('/submissions/review', {
      ids: items.map(({ id }) => id),
      decision: 'approve',
    });
  }
  return records;
};

test('a recount shows its progress over the old figures, takes in reviews, and outlasts a restart', async (t) => {
  const server = await serverForTest(t);
  const survey = await seedSurvey(server);
  const { admin, project } = survey;
  const records = await addApproved(survey, 350);
  const [litres, working] = await survey.add('litres', 'shareWorking');
  assert.deepEqual(await valuesOf(admin, litres), { '2025-03-01': 35 });
  await server.kill();

  const { db, write, close } = await openStore(readSettings(server.env));
  const shown = async () => {
    const { progress, recount } = await readIndicator(db, { role: 'admin' }, litres.id);
    return { actual: progress.actual, ...recount };
  };
  for (const { id } of [litres, working]) {
    await write((trx) => changeIndicator(trx, admin.id, id, { frequency: 'quarterly' }));
  }
  assert.deepEqual(await shown(), { actual: 35, done: 0, total: 350 });
  while ((await shown()).done < 100) for (const step of await findSteps(db)) await write(step);
  const ids = [0, 1, 99, 348, 349].map((n) => records[n].id);
  await write((trx) => reviewSubmissions(trx, admin.id, ids, { decision: 'reject', reason: 'No' }));
  assert.equal((await shown()).actual, 35);
  await assert.rejects(
    write((trx) => closeReporting(trx, admin.id, project.id, { through: '2025-03-31' })),
    { code: 'recount_running' },
  );
  await close();

  await server.restart();
  await eventually(async () =>
    assert.deepEqual(await valuesOf(admin, litres), { '2025-01-01': 34.5 }),
  );
  await assertRecounted(survey);
});

test('reviews racing through two processes, and recounts among them, leave exact values', async (t) => {
  const server = await serverForTest(t);
  const survey = await seedSurvey(server);
  const { admin, project } = survey;
  const second = await serverForTest(t, server.env);
  const clients = [admin, clientFor(second, admin.token)];
  const [, { id }] = await survey.add('litres', 'shareWorking');
  const records = (await addApproved(survey, 300)).filter((_, n) => n % 15 === 14);

  const decisions = ['approve', 'approve', 'reject', 'approve', 'reject', 'approve'];
  const decideAll = async (client, offset) => {
    for (const [n, record] of records.entries())
      await review(client, record, decisions[(n + offset) % 6]);
  };
  await Promise.all([
    ...decisions.map((_, offset) => decideAll(clients[offset % 2], offset)),
    clients[1].patch(`/projects/${project.id}`, { timeZone: 'Pacific/Pago_Pago' }),
    survey.add('pumpsWorking'),
  ]);
  await eventually(() => assertRecounted(survey));

  // What the replaced counts and a deleted indicator held is cleared: only 7 pumps of one remain.
  await admin.delete(`/projects/${project.id}/indicators/${id}`);
  const { db, close } = await openStore(readSettings(server.env));
  const rowsIn = async (table) => (await db.selectFrom(table).selectAll().execute()).length;
  await eventually(async () =>
    assert.deepEqual([await rowsIn('indicatorCounts'), await rowsIn('latestEntries')], [2, 7]),
  ).finally(close);
  await second.stop();
});
