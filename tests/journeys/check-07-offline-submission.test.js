import assert from 'node:assert/strict';
import { journey } from '#journey';
import { photoFile, reviewAndSubmit } from '../support/filling.js';
import { leaveForTheField } from '../support/offline.js';

const FIELDS = [
  { key: 'place', label: 'Place', type: 'gps', required: true },
  { key: 'photos', label: 'Photos', type: 'photo' },
];

journey('check 7: offline submission', async ({ app, server }) => {
  const { field, fillPath, projectPath, stored } = await leaveForTheField({ app, server }, FIELDS);
  await app.restart();
  await app.open(fillPath);

  await app.type('Village', 'Kibera');
  await app.setLocation({ lat: -1.3125, lng: 36.7875, accuracyM: 4 });
  await app.press('Get location');
  await app.see('-1.31250, 36.78750');
  await app.supplyPhotos(photoFile(server), photoFile(server));
  await app.press('Take photo');
  await app.press('Take another photo');
  await app.see('Photo 2');
  await reviewAndSubmit(app);
  await app.see('Offline – 1 item queued');

  await app.restart();
  await app.open(`${projectPath}/mine`);
  await app.see('Offline – 1 item queued');
  await app.see('Queued');
  await app.see(/Showing the copy saved/);
  await app.screenshot('offline-queued');
  assert.deepEqual(await stored(), []);

  await app.goOnline();
  await app.see('Submitted');
  await app.notSee(/1 item queued/);
  const [record, ...others] = await stored();
  assert.deepEqual(
    [record.status, record.submittedBy, record.lat, record.lng, record.photoUrls.length, others],
    ['submitted', field.id, -1.3125, 36.7875, 2, []],
  );
  for (const url of record.photoUrls) assert.equal((await field.send('GET', url)).status, 200);

  await app.press('Map');
  await app.see(/^-1\.31250, 36\.78750/);
});
