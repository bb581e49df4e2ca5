import assert from 'node:assert/strict';
import { test } from 'node:test';
import { photoFile, reviewAndSubmit } from '../support/filling.js';
import { eventually } from '../support/journey/eventually.js';
import { addCollectors, makeJpeg, publishForm, seedProject } from '../support/serverSeed.js';
import { serverForTest } from '../support/serverTest.js';
import { openWebKit } from '../support/webkit/app.js';

const FIELDS = [
  { key: 'village', label: 'Village', type: 'text', required: true },
  { key: 'households', label: 'Households', type: 'number', min: 0, max: 100 },
  { key: 'photos', label: 'Photos', type: 'photo', required: true },
];

test('a collector signs in, fills, takes a photo, restarts offline and sends (WebKit)', async (t) => {
  const server = await serverForTest(t);
  const team = await seedProject(server);
  await publishForm(team, { fields: FIELDS });
  const [card] = await addCollectors(team, 'Test collector');
  const app = await openWebKit(t, server.url);

  await app.open(card.link);
  await app.press('Sign in as Test collector');
  await app.see('Fill Well visit');
  await app.screenshot('home');
  await app.see(/Everything is sent/);
  await app.press('Fill Well visit');
  await app.type('Village', 'Kibera');
  await app.takePhoto(
    'Take photo',
    photoFile(server, makeJpeg(50_000, { width: 2400, height: 1800 })),
  );
  await app.see('Take another photo');
  await app.see('Draft saved');
  await app.screenshot('fill');

  await server.kill();
  await app.restart();
  assert.equal(await app.valueOf('Village'), 'Kibera');
  await app.type('Households', '12');
  await reviewAndSubmit(app);
  await app.press('Done');
  await app.restart();
  await app.see(/Offline.*1 item queued/);
  await app.screenshot('offline');

  await server.restart();
  await app.restart();
  const record = await eventually(async () => {
    const { items } = await team.admin.get('/submissions');
    assert.equal(items.length, 1);
    return items[0];
  });
  const { village, households, photos } = record.answers;
  assert.deepEqual([record.submittedBy, village, households], [card.userId, 'Kibera', 12]);
  const photo = await team.admin.send('GET', photos[0]);
  assert.equal(photo.headers['content-type'], 'image/jpeg');
});
