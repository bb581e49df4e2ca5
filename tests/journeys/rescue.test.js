import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { journey } from '#journey';
import { makeJpeg, publishForm, recordFor, seedTeam } from '../support/serverSeed.js';

journey('an officer delivers a file of unsent work', async ({ app, server }) => {
  const team = await seedTeam(server);
  const { officer, field, project } = team;
  const form = await publishForm(team);
  const entry = (village, more) => ({
    kind: 'submissions.create',
    formName: form.name,
    about: village,
    body: recordFor(form, { village, ...more }),
  });
  const queue = [
    entry('São Tomé', { photos: ['local:a.jpg'] }),
    entry('Mathare', { photos: ['local:b.jpg'] }),
    entry('Dandora', { households: 150 }),
    entry('Huruma'),
  ];
  await field.post('/submissions', queue.at(-1).body);
  const photos = { 'a.jpg': makeJpeg().toString('base64'), 'b.jpg': null };
  const savedAt = '2027-01-05T10:00:00Z';
  const text = JSON.stringify({
    format: 1,
    savedAt,
    user: field.user,
    queue,
    drafts: [{}],
    photos,
  });
  const file = `${server.dataDir}/unsent.json`;

  await app.signIn(officer, `projects/${project.id}/review`);
  await app.press('Deliver unsent work');
  writeFileSync(file, text.slice(0, 200));
  await app.pickFile('Choose a file', file);
  await app.see(/This is not a file of unsent work/);
  await app.screenshot('rescue-start');

  writeFileSync(file, text);
  await app.pickFile('Choose a file', file);
  await app.press('Deliver 4 submissions');
  await app.see('Already on the server');
  await app.screenshot('rescue-delivered');
  await app.press('Deliver without it');
  await app.see('3 of 4 on the server');

  const { items } = await officer.get(`/submissions?formId=${form.id}`);
  assert.deepEqual(
    items.map(({ submittedBy }) => submittedBy),
    Array(3).fill(field.id),
  );
  await app.press('Back');
  await app.press(/^São Tomé/);
  await app.see('Delivered from a file by Test officer');
});
