import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, reviewAndSubmit } from '../support/filling.js';

const SETTINGS_MESSAGE = 'Location needed – enable in settings';

journey('check 11: location denied', async ({ app, server }) => {
  const fields = [
    { key: 'house', label: 'House', type: 'gps', required: true },
    { key: 'well', label: 'Well', type: 'gps' },
  ];
  await app.deny('location');
  const { stored, received } = await openForm({ app, server }, { fields });

  await reviewAndSubmit(app);
  await app.see('1 answer to fix');
  await app.see(SETTINGS_MESSAGE, { within: 'House' });
  await app.screenshot('fill-location-denied');
  assert.deepEqual(await stored(), []);

  await app.allow('location');
  await app.setLocation({ lat: 12.5, lng: -8, accuracyM: 4 });
  await app.press('Get location', { within: 'House' });
  await app.see('12.50000, -8.00000');
  await reviewAndSubmit(app);
  assert.deepEqual((await received()).answers, { house: { lat: 12.5, lng: -8, accuracyM: 4 } });
});
