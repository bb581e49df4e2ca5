import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';
import { appFolder } from '../support/phone/nativeModules/RNFSManager';

journey('with storage full, the form stays open and says that it is not saved', async (context) => {
  const { app } = context;
  const { received } = await openForm(context);

  app.phone.storageFull = true;
  await app.type('Village', 'Kati');
  await app.see('Your latest answers are not saved');
  await app.notSee('Draft saved');
  await app.press('Back');
  await app.press('Keep editing');
  await reviewAndSubmit(app);
  await app.see(/^Not saved: this device’s storage is full/);
  await app.see('Kati');

  app.phone.storageFull = false;
  await app.press('Submit');
  await app.see('Fill another');
  assert.deepEqual((await received()).answers, { village: 'Kati' });
});

journey('a damaged draft and a lost photo are named, and spoil nothing else', async (context) => {
  const { app, server } = context;
  const { fillPath, minePath, received } = await openForm(context);
  await app.type('Village', 'Siby');
  await app.see('Draft saved');
  const rows = app.phone.storage.fieldframe;
  const draftKey = [...rows.keys()].find((key) => key.includes('/draft/'));
  rows.set(draftKey, rows.get(draftKey).slice(0, 40));
  await app.restart();

  await app.open(fillPath);
  await app.type('Village', 'Kati');
  await app.supplyPhotos(photoFile(server), photoFile(server));
  await app.press('Take photo');
  await app.see('Photo 1');
  rmSync(`${appFolder('files')}/photos`, { recursive: true });
  await reviewAndSubmit(app);
  await app.see('could not be sent as it is');

  await app.open(minePath);
  await app.see('Damaged draft');
  await app.press('Correct and resend');
  await app.press('Take photo');
  await app.see('Take another photo');
  await reviewAndSubmit(app);
  const { answers, photoUrls } = await received();
  assert.deepEqual([answers.village, photoUrls.length], ['Kati', 1]);
  assert(rows.has(draftKey));
});
