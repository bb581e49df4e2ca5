import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, reviewAndSubmit } from '../support/filling.js';

const RANGE_MESSAGE = 'Enter a number between 0 and 100.';

journey('check 6: number validation', async ({ app, server }) => {
  const fields = [{ key: 'households', label: 'Households', type: 'number', min: 0, max: 100 }];
  const { stored, received } = await openForm({ app, server }, { fields });

  await app.type('Households', '150');
  await reviewAndSubmit(app);
  await app.see(RANGE_MESSAGE, { within: 'Households' });
  await app.see('1 answer to fix');
  assert.equal(await app.valueOf('Households'), '150');
  assert.deepEqual(await stored(), []);

  await app.type('Households', '100');
  await app.notSee(RANGE_MESSAGE);
  await reviewAndSubmit(app);
  await app.see('Fill another');
  assert.deepEqual((await received()).answers, { households: 100 });
});
