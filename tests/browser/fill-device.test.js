import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';

/** Runs in the page. Every watch first hears of an excellent fix from 20 minutes ago. */
const offerOldFixFirst = () => {
  const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
  navigator.geolocation.watchPosition = (onFix, ...rest) => {
    onFix({
      coords: { latitude: 9, longitude: 9, accuracy: 5 },
      timestamp: Date.now() - 1_200_000,
    });
    return watch(onFix, ...rest);
  };
};

journey('an old fix is ignored, and a reload behind the camera loses nothing', async (context) => {
  const { app } = context;
  const { page } = app;
  const { received } = await openForm(context);
  await app.type('Village', 'Kati');
  await page.evaluate(offerOldFixFirst);
  await app.setLocation({ lat: 1.1, lng: 2.1, accuracyM: 120 });
  await app.press('Get location');
  await app.see('120 m');
  await app.setLocation({ lat: 1, lng: 2, accuracyM: 18 });
  await app.see('18 m');
  await app.press('Use this location');

  const cameraOpens = page.waitForEvent('filechooser');
  await app.press('Take photo');
  await cameraOpens;
  // Chromium counts this machine as secure, so plain HTTP has to be acted.
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await app.open();
  await app.see('The app was closed while the camera was open');
  await app.press('Get location again');
  await app.see('Browsers give a location only to https addresses');

  await reviewAndSubmit(app);
  const place = { lat: 1, lng: 2, accuracyM: 18 };
  assert.deepEqual((await received()).answers, { village: 'Kati', place });
});

journey(
  '1 March at 00:30 in India passes a maximum of today, and survives a reload',
  async (context) => {
    const { app } = context;
    await app.page.clock.setFixedTime('2025-02-28T19:00:00Z');
    const fields = [{ key: 'day', label: 'Day', type: 'date', max: 'today' }];
    const { received } = await openForm(context, { fields });

    const calendar = app.page.locator('input[type=date]');
    assert.equal(await calendar.getAttribute('max'), '2025-03-01');
    await calendar.fill('2025-03-01');
    await app.see('Draft saved');
    await app.page.waitForURL(/draftId/);
    await app.restart();
    assert.equal(await app.valueOf('Day'), '1 Mar 2025');

    await reviewAndSubmit(app);
    const { answers, capturedAt } = await received();
    assert.deepEqual(answers, { day: '2025-03-01' });
    assert.equal(Date.parse(capturedAt), Date.parse('2025-03-01T00:30:00+05:30'));
  },
  { browser: { timezoneId: 'Asia/Kolkata' } },
);

/** Runs in the page. Each photo then takes until `window.finishPhoto()` to be read. */
const slowPhotos = () => {
  const decode = window.createImageBitmap.bind(window);
  window.createImageBitmap = (file) =>
    new Promise((resolve) => {
      window.finishPhoto = () => resolve(decode(file));
    });
};

journey('Submit and Back wait for a photo that a slow phone is still saving', async (context) => {
  const { app, server } = context;
  const { page } = app;
  const { project, received } = await openForm(context);
  await app.open(`projects/${project.id}/forms`);
  await app.press('Fill Well visit');
  await app.type('Village', 'Kati');
  await page.evaluate(slowPhotos);
  const leaveWhileSaving = async (leave) => {
    await app.supplyPhotos(photoFile(server));
    await app.press(/^Take (another )?photo$/);
    await app.see('Saving the photo…');
    await leave();
    await app.see('Saving the photo…');
    await page.evaluate(() => window.finishPhoto());
  };

  await leaveWhileSaving(() => app.press('Back'));
  await app.press('Kati');
  await leaveWhileSaving(() => page.evaluate(() => window.history.back()));
  await app.press('Kati');
  await leaveWhileSaving(() => reviewAndSubmit(app));
  assert.equal((await received()).answers.photos.length, 3);
});

journey('advice fits a long search, and an installed app', async (context) => {
  const { app } = context;
  const { page } = app;
  await page.clock.install();
  await page.addInitScript(() =>
    Object.defineProperties(navigator, {
      standalone: { value: true },
      maxTouchPoints: { value: 5 },
    }),
  );
  await openForm(context);
  await app.setLocation({ lat: 1, lng: 2, accuracyM: 300 });
  await app.press('Get location');
  await app.see('300 m');
  await app.notSee('It is not getting better');
  await page.clock.runFor(60_000);
  await app.see('It is not getting better');
  await app.screenshot('fill-gps-long');
  await app.press('Close');

  await app.deny('location');
  await app.press('Get location');
  await app.see('Open the device’s Settings');
  await app.notSee('beside the address');
});
