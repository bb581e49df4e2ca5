/*
 * Opens real questionnaires in the builder. They are other people's work, so they are not in this
 * repository: SAMPLES names a folder of them, laid out as docs/xlsform.md describes.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { eventually, journey } from '#journey';
import assert from 'node:assert/strict';
import { contentOf } from '../../domain/forms/editing/patches.js';
import { act, backToQuestions } from '../support/building.js';
import { seedProject } from '../support/serverSeed.js';

const folder = process.env.SAMPLES && path.join(process.env.SAMPLES, 'xlsforms');
const workbooks = folder ? readdirSync(folder).filter((name) => name.endsWith('.xlsx')) : [];

if (!folder) test('sample questionnaires open in the builder', { skip: 'SAMPLES is not set' });

for (const workbook of workbooks) {
  journey(
    `every part of ${workbook} opens, and a save changes nothing in it`,
    async ({ app, server }) => {
      const { admin, project } = await seedProject(server);
      const { body } = await admin.sendFile(
        `/forms/import?projectId=${project.id}`,
        readFileSync(path.join(folder, workbook)),
      );
      const { id, fields, sections, lists } = body.form;
      await app.signIn(admin, `projects/${project.id}/forms/${id}/edit`);
      if (lists?.some(({ file }) => file)) await app.press('Finish later');
      await app.see('Saved');
      for (let item = 1; item < fields.length + sections.length; item += 1) {
        await app.page.keyboard.press('Alt+ArrowDown');
        if (item % 40 === 0) await app.screenshot(`sample-${workbook}-${item}`);
      }
      await app.press('Lists');
      await app.press('Languages');
      await app.screenshot(`sample-${workbook}-languages`);
      await backToQuestions(app);

      await act(app, 'This form', 'Rename');
      await app.type('Form name', 'Saved again');
      await app.press('Save');
      await eventually(async () =>
        assert.deepEqual(contentOf(await admin.get(`/forms/${id}`)), {
          ...contentOf(body.form),
          name: 'Saved again',
        }),
      );
    },
    { width: 'desktop' },
  );
}
