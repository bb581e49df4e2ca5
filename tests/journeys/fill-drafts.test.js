import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { eventually, journey } from '#journey';
import { openForm, reviewAndSubmit } from '../support/filling.js';
import { submit, uploadPhoto } from '../support/serverSeed.js';

journey('a draft resumes where it was left, on its own version', async ({ app, server }) => {
  const source = { key: 'source', label: 'Source', type: 'select', options: ['well', 'river'] };
  const sections = ['who', 'where'].map((key) => ({ key, title: `About ${key}` }));
  const fields = [
    { key: 'name', label: 'Name', type: 'text', section: 'who' },
    { key: 'litres', label: 'Litres', type: 'number', section: 'where' },
    { ...source, section: 'where' },
    { key: 'place', label: 'Place', type: 'gps', section: 'where' },
  ];
  const team = await openForm({ app, server }, { fields, sections });
  const { admin, form, fillPath, minePath, received } = team;

  await app.type('Name', 'Awa');
  await app.press('Next');
  await app.type('Litres', '12,5');
  await app.press('river');
  await app.setLocation({ lat: 12, lng: -8, accuracyM: 3 });
  await app.press('Get location');
  await app.see('12.00000, -8.00000');
  await app.see('Draft saved');
  await app.press('Back');

  const changed = fields.with(2, { ...fields[2], options: ['well', 'tap'] });
  await admin.put(`/forms/${form.id}/draft`, { ...form, fields: changed });
  await admin.post(`/forms/${form.id}/publish`);
  await app.setLocation({ lat: 12.09, lng: -8, accuracyM: 3 });
  await app.restart();
  await app.open(fillPath);
  await app.type('Name', 'Moussa');
  await app.see('Draft saved');

  await app.open(fillPath);
  await eventually(async () => assert.equal(await app.valueOf('Name'), ''));
  await app.notSee('Draft saved');
  await app.type('Name', 'Fanta');
  await app.see('Draft saved');

  await app.open(minePath);
  await app.see('4 of 4 answered');
  await app.see('1 of 4 answered');
  await app.press('Discard draft: Moussa');
  await app.press('Discard');
  await app.notSee('Moussa');
  await app.press('Fanta');
  await app.press('Clear answer: Name');
  await app.press('Back');
  await app.press('Awa · river');

  await app.see('About where');
  assert.equal(await app.valueOf('Litres'), '12.5');
  await reviewAndSubmit(app);
  const { formVersion, answers } = await received();
  assert.equal(formVersion, 1);
  const place = { lat: 12, lng: -8, accuracyM: 3 };
  assert.deepEqual(answers, { name: 'Awa', litres: 12.5, source: 'river', place });
  await app.press('Done');
  await app.see('Submitted');
  await app.notSee('Draft');
});

journey('a rejected submission is corrected under its own id', async ({ app, server }) => {
  const { admin, field, form, project, fillPath, minePath, received } = await openForm({
    app,
    server,
  });
  const photos = [await uploadPhoto(field)];
  const sent = await submit(field, form, { village: 'Kati', households: 90, photos });
  const reason = 'Kati has only 9 households';
  await admin.post(`/submissions/${sent.id}/review`, { decision: 'reject', reason });

  await app.open(minePath);
  await app.see(reason);
  await app.press('Correct and resend');
  await app.see('Photo 1');
  await app.see(reason);
  await app.type('Households', '9');
  await app.see('Draft saved');
  await app.press('Back');
  await app.see('Correction');
  await app.screenshot('fill-mine');
  await app.press('Correct and resend');
  assert.equal(await app.valueOf('Households'), '9');
  await reviewAndSubmit(app);
  await app.see('It has reached the server.');

  const { id, status, capturedAt, answers } = await received();
  assert.deepEqual(
    { id, status, capturedAt },
    { id: sent.id, status: 'submitted', capturedAt: sent.capturedAt },
  );
  assert.deepEqual(answers, { village: 'Kati', households: 9, photos });

  const task = await admin.post(`/projects/${project.id}/tasks`, {
    id: randomUUID(),
    title: 'Visit Siby',
    assigneeId: field.id,
    dueDate: project.endDate,
    formId: form.id,
  });
  await app.press('Done');
  await app.open(`${fillPath}?taskId=${task.id}`);
  await app.type('Village', 'Siby');
  await reviewAndSubmit(app);
  assert.equal((await received(2)).taskId, task.id);
});
