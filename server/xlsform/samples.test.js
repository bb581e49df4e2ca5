/*
 * Runs real questionnaires through the HTTP API. They are other people's work, so they are not in
 * this repository: SAMPLES names a folder of them, laid out as docs/xlsform.md describes.
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathText, withAnswerAt } from '../../domain/answers/paths.js';
import { outlineOf } from '../../domain/forms/outline.js';
import { fileForm } from '../../tests/support/serverClient.js';
import { recordFor, seedProject } from '../../tests/support/serverSeed.js';
import { serverForTest } from '../../tests/support/serverTest.js';

const { SAMPLES } = process.env;
const read = (...parts) => readFileSync(path.join(SAMPLES, ...parts));

/** The samples give each calculation as ODK's text, so those are compared as numbers or trimmed text. */
const comparable = (form, answers) =>
  Object.fromEntries(
    Object.entries(answers).map(([key, value]) => {
      const { isRepeat, field } = outlineOf(form).nodeOf(key) ?? {};
      if (isRepeat) return [key, value.map((row) => comparable(form, row))];
      if (!field?.formula) return [key, value];
      const text = String(value).trim();
      return [key, /^-?[\d.]+$/.test(text) ? Number(Number(text).toPrecision(12)) : text];
    }),
  );

const publishSample = async ({ admin, project }, name, files) => {
  const importFile = async (bytes) => {
    const { status, body } = await admin.sendFile(`/forms/import?projectId=${project.id}`, bytes);
    assert.equal(status, 201, JSON.stringify(body.error));
    return body.form;
  };
  const { id } = await importFile(read('xlsforms', `${name}.xlsx`));
  for (const file of files) {
    const { body, headers } = fileForm(read('lists', file), file);
    await admin.put(`/forms/${id}/files/${file}`, body, headers);
  }
  const { report } = await admin.get(`/forms/${id}/import-report`);
  assert.deepEqual(
    report.filter(({ effect }) => !['toConfirm', 'info'].includes(effect)),
    [],
  );
  const form = await admin.post(`/forms/${id}/publish`);

  const again = await importFile(
    (await admin.send('GET', `/forms/${id}/versions/1/xlsform`)).bytes,
  );
  for (const part of ['fields', 'sections', 'lists', 'files', 'languages', 'metadata']) {
    assert.deepEqual(again[part], form[part]);
  }
  return form;
};

test(
  'sample questionnaires run as written',
  { skip: !SAMPLES && 'SAMPLES is not set' },
  async (t) => {
    const team = await seedProject(await serverForTest(t));
    const { admin } = team;
    for (const file of readdirSync(path.join(SAMPLES, 'interviews'))) {
      const { capturedAt, files, interviews } = JSON.parse(read('interviews', file));
      const form = await publishSample(team, path.basename(file, '.json'), files);
      const send = (answers) =>
        admin.send('POST', '/submissions', recordFor(form, answers, { capturedAt }));

      for (const [index, { typed, stored, refused }] of interviews.entries()) {
        await t.test(`${file}, interview ${index + 1}`, async () => {
          const { status, body } = await send(typed);
          assert.equal(status, 201, JSON.stringify(body.error?.fields));
          const { answers } = await admin.get(`/submissions/${body.id}`);
          assert.deepEqual(comparable(form, answers), comparable(form, stored));
          for (const bad of refused) {
            const reply = await send(withAnswerAt(typed, bad.path, bad.value));
            assert.equal(reply.status, 422, `${pathText(bad.path)} = ${JSON.stringify(bad.value)}`);
          }
        });
      }
    }
  },
);
