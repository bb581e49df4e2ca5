import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateAnswers } from '../../domain/engine/index.js';
import { CAPTURED_AT, randomFormWithAnswers } from '../../tests/support/randomForms.js';
import {
  publishForm,
  recordFor,
  seedProject,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { serverForTest } from '../../tests/support/serverTest.js';

const captured = { capturedAt: CAPTURED_AT };

test('the server stores unchanged what the app lets through, and refuses the rest', async (t) => {
  const server = await serverForTest(t);
  const team = await seedProject(server);
  const photos = [await uploadPhoto(team.admin), await uploadPhoto(team.admin)];
  const seen = { stored: 0, refused: 0 };

  await fc.assert(
    fc.asyncProperty(randomFormWithAnswers({ sets: 8, photos }), async ({ form, answerSets }) => {
      const { id } = await publishForm(team, form);
      const version = await team.admin.get(`/forms/${id}/versions/1`);
      const send = (answers) =>
        team.admin.send('POST', '/submissions', recordFor(version, answers, captured));

      for (const given of answerSets) {
        const { answers, problems } = validateAnswers(version, given, captured);
        const faulty = Object.keys(problems);
        if (faulty.length === 0) {
          const { body } = await send(answers);
          assert.deepEqual((await team.admin.get(`/submissions/${body.id}`)).answers, answers);
          assert.deepEqual((await send(given)).body.answers, answers);
          seen.stored += 1;
        } else {
          const { status, body } = await send(given);
          assert.deepEqual([status, Object.keys(body.error.fields)], [422, faulty]);
          seen.refused += 1;
        }
      }
    }),
    { seed: 4, numRuns: 50 },
  );
  assert(seen.stored > 100 && seen.refused > 100, JSON.stringify(seen));
});
