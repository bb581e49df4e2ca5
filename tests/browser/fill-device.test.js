import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, reviewAndSubmit } from '../support/filling.js';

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
