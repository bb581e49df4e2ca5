import assert from 'node:assert/strict';
import { journey } from '#journey';
import { closeSettings, openBuilder, publish } from '../support/building.js';
import { submit } from '../support/serverSeed.js';

journey('check 5: form publish and versioning', async ({ app, server }) => {
  const { admin, form, stored, saved, formsPath } = await openBuilder({ app, server });
  for (const [label, type] of [
    ['Village', 'Text'],
    ['Households', 'Number'],
    ['Pump works', 'Yes/No'],
  ]) {
    await app.press('Add question');
    await app.type('Label', label);
    await app.press(type, { within: 'Type' });
  }
  await closeSettings(app);
  await publish(app, 1);
  const first = await stored();
  const record = await submit(admin, first, { village: 'Kati', households: 12, pump_works: true });

  await app.press('Well visit');
  await app.press('2. Households');
  await app.type('Label', 'Homes served');
  await closeSettings(app);
  await app.see('Version 2 draft');
  await saved(
    ({ version, status, fields }) => [version, status, fields[1].key, fields[1].label],
    [2, 'draft', 'households', 'Homes served'],
  );
  assert.deepEqual((await admin.get(`/forms/${form.id}/versions/1`)).fields, first.fields);

  await app.open(formsPath);
  await app.see('Version 1 published');
  await app.see('Version 2 draft');
  await app.screenshot('builder-forms');

  await app.open(`submissions/${record.id}`);
  for (const text of ['Kati', 'Households', '12']) await app.see(text);
  await app.notSee('Homes served');
});
