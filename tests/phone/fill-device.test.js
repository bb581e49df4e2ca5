import assert from 'node:assert/strict';
import { readdirSync, rmSync, statSync } from 'node:fs';
import { eventually, journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';
import { appFolder } from '../support/phone/nativeModules/RNFSManager';
import { makeJpeg } from '../support/serverSeed.js';

const MINUTE_MS = 60_000;

const keptPhotos = () => readdirSync(`${appFolder('files')}/photos`);

const comeBackFromSettings = async (app) => {
  await app.setAppState('background');
  await app.setAppState('active');
};

journey('the best fresh fix is kept, and each obstacle has its own message', async (context) => {
  const { app } = context;
  const { phone } = app;
  const fields = ['house', 'well', 'field'].map((key) => ({ key, label: key, type: 'gps' }));
  await app.deny('location');
  const { received } = await openForm(context, { fields });

  await app.press('Get location', { within: 'house' });
  await app.press('Open settings');
  assert.deepEqual(phone.openedUrls, ['settings:application']);
  phone.permissions.location = 'approximate';
  await comeBackFromSettings(app);
  await app.notSee('Location needed');

  phone.locationOff = true;
  await app.press('Get location', { within: 'house' });
  await app.see('Only approximate location is allowed');
  await app.see('Location is switched off');
  phone.locationOff = false;
  await app.allow('location');
  await comeBackFromSettings(app);
  await app.see('No position yet');
  await app.notSee('Only approximate location is allowed');

  await eventually(async () => assert(phone.receiver));
  await app.setLocation({ lat: 9, lng: 9, accuracyM: 5, ageMs: 20 * MINUTE_MS });
  await app.setLocation({ lat: 1.1, lng: 2.1, accuracyM: 120 });
  await app.see('120 m');
  await app.setLocation({ lat: 1, lng: 2, accuracyM: 18 });
  await app.setLocation({ lat: 1.2, lng: 2.2, accuracyM: 40 });
  await app.see('18 m');
  await comeBackFromSettings(app);
  await app.press('Use this location');
  assert.equal(phone.receiver, undefined);

  await app.setLocation({ lat: 3, lng: 4 });
  await app.press('Get location', { within: 'well' });
  await app.see('Accuracy unknown');
  await app.setAppState('background');
  await eventually(async () => assert.equal(phone.receiver, undefined));
  await app.setAppState('active');
  await app.press('Accept low accuracy');

  await app.setLocation({ lat: 5, lng: 6, accuracyM: 2, mocked: true });
  await app.press('Get location', { within: 'field' });
  await app.see('Mock location');
  await reviewAndSubmit(app);
  const { answers, mocked } = await received();
  assert.equal(mocked, true);
  assert.deepEqual(answers, {
    house: { lat: 1, lng: 2, accuracyM: 18 },
    well: { lat: 3, lng: 4, accuracyM: null, lowAccuracyAccepted: true },
    field: { lat: 5, lng: 6, accuracyM: 2, mocked: true },
  });
});

journey('being killed behind the camera, or losing the cache, loses nothing', async (context) => {
  const { app, server } = context;
  const { phone } = app;
  const { received } = await openForm(context);

  await app.type('Village', 'Kati');
  await app.press('Calendar: Date of visit');
  (await eventually(async () => phone.dateDialog.cancel))();
  await app.supplyPhotos(photoFile(server, makeJpeg(8_000_000)));
  phone.cameraStaysOpen = true;
  await app.press('Take photo');
  await eventually(async () => assert(phone.cameraIsOpen));
  await app.restart();
  phone.cameraStaysOpen = false;

  await app.see('The app was closed while the camera was open', { within: 'Photos' });
  assert.equal(await app.valueOf('Village'), 'Kati');
  await app.see('Photo 1');
  const [recovered] = keptPhotos();
  assert(statSync(`${appFolder('files')}/photos/${recovered}`).size <= 1_000_000);
  assert.deepEqual(
    phone.resizings.map(({ width, onlyScaleDown, keepMeta }) => [width, onlyScaleDown, keepMeta]),
    [
      [1920, true, false],
      [1600, true, false],
    ],
  );
  assert.equal(readdirSync(appFolder('cache')).length, 0);

  await app.supplyPhotos(photoFile(server));
  await app.press('Photo 1');
  await app.press('Retake');
  await eventually(async () => {
    assert.equal(keptPhotos().length, 1);
    assert.notEqual(keptPhotos()[0], recovered);
  });

  await app.goOffline();
  await reviewAndSubmit(app);
  await app.see('It is safe on this device');
  rmSync(appFolder('cache'), { recursive: true });
  await app.goOnline();
  const { answers, photoUrls } = await received();
  assert.deepEqual(answers, { village: 'Kati', photos: photoUrls });
  assert.equal(photoUrls.length, 1);
});

journey(
  'a photo taken in a row comes back to that row after the app is killed',
  async (context) => {
    const { app, server } = context;
    const { received } = await openForm(context, {
      sections: [{ key: 'pumps', title: 'Pumps', repeat: { min: 1 } }],
      fields: [
        { key: 'round', label: 'Round', type: 'number', default: 2 },
        { key: 'plate', label: 'Its plate', type: 'photo', section: 'pumps' },
      ],
    });
    await app.press('Next');
    await app.press('Add another');
    await app.supplyPhotos(photoFile(server));
    app.phone.cameraStaysOpen = true;
    await app.press('Take photo');
    await eventually(async () => assert(app.phone.cameraIsOpen));
    await app.restart();

    await app.see('Row 2');
    await app.see('Photo 1');
    await app.back();
    await app.press('Next: Row 1');
    await app.press('Next: Row 2');
    await app.press('Done');
    await reviewAndSubmit(app);
    const { answers, photoUrls } = await received();
    assert.deepEqual(answers, { round: 2, pumps: [{}, { plate: [photoUrls[0]] }] });
  },
);
