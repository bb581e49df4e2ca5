import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { eventually, journey } from '#journey';
import { photoFile, reviewAndSubmit } from '../support/filling.js';
import { leaveForTheField, submitVillages } from '../support/offline.js';

const PHOTOS = [{ key: 'photos', label: 'Photos', type: 'photo', required: true }];

const takePhoto = async (app, server) => {
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await app.see('Take another photo');
};

journey(
  'a photo that has gone is named and retaken, and files go once it is sent',
  async ({ app, server }) => {
    const { fillPath, stored } = await leaveForTheField({ app, server }, PHOTOS);
    const folder = `${app.phone.folder}/files/photos`;
    await app.open(fillPath);
    await takePhoto(app, server);
    await submitVillages(app, 'Kibera');
    rmSync(`${folder}/${readdirSync(folder)[0]}`);

    await app.goOnline();
    await app.press('1 needs attention');
    await app.see('Photo 1 of “Photos” is no longer on this device.');
    await app.press('Retake: Well visit: Kibera');
    await app.see(/Not accepted/);
    await app.see('Sync: 1 needs attention');
    await takePhoto(app, server);
    await reviewAndSubmit(app);
    await app.see('It has reached the server.');
    assert.deepEqual(
      (await stored()).map(({ photoUrls }) => photoUrls.length),
      [1],
    );
    await eventually(() => assert.equal(readdirSync(folder).length, 0));
  },
);

journey('a record discarded over its Saved page is not called sent', async ({ app, server }) => {
  const { fillPath } = await leaveForTheField({ app, server }, PHOTOS);
  await app.open(fillPath);
  await app.type('Village', 'Kibera');
  await takePhoto(app, server);
  await reviewAndSubmit(app);
  await app.see('Offline – 1 item queued');
  rmSync(`${app.phone.folder}/files/photos`, { recursive: true });

  await app.goOnline();
  await app.press('1 needs attention');
  await app.press('Discard: Well visit: Kibera');
  await app.press('Discard');
  await app.see('Everything is sent');
  await app.press('Close');
  await app.see('Discarded');
});

journey(
  'a phone that is almost full says so, and can share its unsent work',
  async ({ app, server }) => {
    app.phone.freeBytes = 10_000_000;
    const { fillPath } = await leaveForTheField({ app, server }, PHOTOS);
    await app.see('This device is almost full');
    await app.open(fillPath);
    await takePhoto(app, server);
    await submitVillages(app, 'गाँव 💧');
    await app.press('Offline – 1 item queued');
    await app.press('Save unsent work to a file');

    const path = await eventually(() => fileURLToPath(app.phone.shared[0].url));
    assert.ok(path.startsWith(`${app.phone.folder}/cache/`));
    const { queue, photos } = JSON.parse(readFileSync(path, 'utf8'));
    const [[name, base64]] = Object.entries(photos);
    assert.deepEqual(queue[0].body.answers, { village: 'गाँव 💧', photos: [`local:${name}`] });
    assert.equal(base64, readFileSync(`${app.phone.folder}/files/photos/${name}`, 'base64'));
  },
);

journey(
  'returning to the app sends what a silent server had kept waiting',
  async ({ app, server }) => {
    const { fillPath, stored } = await leaveForTheField({ app, server });
    await server.kill();
    await app.goOnline();
    await app.open(fillPath);
    await submitVillages(app, 'Kibera');
    await app.press('Offline – 1 item queued');
    await app.see(/Next try at/);

    await app.setAppState('background');
    await server.restart();
    await app.setAppState('active');
    await app.see('Everything is sent');
    assert.equal((await stored()).length, 1);
  },
);
