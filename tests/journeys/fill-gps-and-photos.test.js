import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';

journey('a point worse than 50 m needs the override', async ({ app, server }) => {
  const fields = ['edge', 'poor'].map((key) => ({ key, label: key, type: 'gps' }));
  const { received } = await openForm({ app, server }, { fields });

  await app.setLocation({ lat: 1, lng: 2, accuracyM: 50 });
  await app.press('Get location', { within: 'edge' });
  await app.press('Use this location');

  await app.setLocation({ lat: 3, lng: 4, accuracyM: 50.1 });
  await app.press('Get location', { within: 'poor' });
  await app.see('50.1 m');
  assert.equal(await app.isEnabled('Use this location'), false);
  await app.screenshot('fill-gps-poor');
  await app.press('Accept low accuracy');
  await app.see('Low accuracy', { within: 'poor' });

  await app.press('Clear answer: edge');
  await app.press('Cancel');
  await reviewAndSubmit(app);
  assert.deepEqual((await received()).answers, {
    edge: { lat: 1, lng: 2, accuracyM: 50 },
    poor: { lat: 3, lng: 4, accuracyM: 50.1, lowAccuracyAccepted: true },
  });
});

journey('photos are checked when attached, and five is the most', async ({ app, server }) => {
  const fields = ['pump', 'tank', 'tap'].map((key) => ({ key, label: key, type: 'photo' }));
  const { received } = await openForm({ app, server }, { fields });
  const take = async (within, number) => {
    await app.supplyPhotos(photoFile(server));
    await app.press(/^Take (another )?photo$/, { within });
    await app.see(`Photo ${number}`, { within });
  };

  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  for (const [within, bytes] of Object.entries({ pump: heic, tank: 'a shopping list' })) {
    await app.supplyPhotos(photoFile(server, bytes));
    await app.press('Take photo', { within });
    await app.see('This file is not a photo', { within });
  }

  for (const number of [1, 2, 3]) await take('pump', number);
  for (const number of [1, 2]) await take('tank', number);
  await app.see('A submission can hold 5 photos in all.');
  await app.notSee('Take another photo');
  await app.see('To add one here, first remove one from:', { within: 'tap' });
  await app.press('tank · 2 photos');
  await app.screenshot('fill-photos');

  await app.press('Photo 3');
  await app.screenshot('fill-photo-full');
  await app.press('Remove');
  await app.see('Remove this photo?');
  await app.press('Remove');

  await app.deny('camera');
  await app.supplyPhotos(photoFile(server));
  await app.press('Take another photo', { within: 'pump' });
  await app.see('Camera needed – enable in settings', { within: 'pump' });

  await reviewAndSubmit(app);
  const { answers, photoUrls } = await received();
  assert.deepEqual([answers.pump.length, answers.tank.length, photoUrls.length], [2, 2, 4]);
});
