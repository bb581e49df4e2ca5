import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { seedSurvey } from '../../tests/support/countedSurvey.js';
import { review, valuesOf } from '../../tests/support/planSeed.js';
import { startServerHere } from '../../tests/support/serverHere.js';
import { submit } from '../../tests/support/serverSeed.js';

mock.timers.enable({ apis: ['Date'], now: Date.parse('2025-10-31T23:55:00Z') });
const server = await startServerHere();
after(server.stop);

test('zeros stop where the form was retired, and do not reach back to a mistyped year', async () => {
  const { admin, project, versions, measure } = await seedSurvey(server);
  const details = { frequency: 'monthly', dateKey: 'visited', countsEvents: true };
  const cases = await admin.post(`/projects/${project.id}/indicators`, {
    ...measure('visits'),
    ...details,
  });
  for (const visited of ['2025-08-10', '1025-08-10']) {
    await review(admin, await submit(admin, versions[1], { visited }), 'approve');
  }
  const untilSeptember = { '1025-08-01': 1, '2025-08-01': 1, '2025-09-01': 0 };
  assert.deepEqual(await valuesOf(admin, cases), untilSeptember);

  await admin.post(`/forms/${cases.formId}/retire`);
  mock.timers.setTime(Date.parse('2025-11-01T00:05:00Z'));
  assert.deepEqual(await valuesOf(admin, cases), untilSeptember);
  await admin.post(`/forms/${cases.formId}/reopen`);
  assert.deepEqual(await valuesOf(admin, cases), { ...untilSeptember, '2025-10-01': 0 });
  await submit(admin, versions[1], { visited: '2025-10-20' });
  assert.deepEqual(await valuesOf(admin, cases), untilSeptember);
});
