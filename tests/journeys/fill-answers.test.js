import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';
import { HOUSEHOLD_FORM } from '../support/householdForm.js';

journey('a long form is filled page by page, checked, and sent', async ({ app, server }) => {
  const { received, field } = await openForm({ app, server }, HOUSEHOLD_FORM);
  await app.see('Page 1 of 2');
  await app.type('Head of household', 'عائشة ديالو ');
  await app.press('Search 8,000 options');
  await app.type('Search', 'village 77');
  await app.see('Village 7702');
  await app.notSee('Village 14');
  await app.type('Search', 'sao');
  await app.screenshot('fill-search');
  await app.press('São Tomé');
  await app.pickDate('Date of the visit', '2025-03-01');
  await app.screenshot('fill-first-page');
  await app.press('Yes', { within: 'Do they agree to take part?' });
  await app.see('Page 1 of 3');

  await app.press('Next');
  await app.type('People in the household', '4');
  await app.type('Children under five', '6');
  await app.press('Maize');
  await app.see('More children than people');
  await app.screenshot('fill-check');
  await app.press('None');
  assert.equal(await app.valueOf('Maize'), false);
  await app.press('Rice');
  await app.press('Maize');
  assert.equal(await app.valueOf('None'), false);

  await app.press('Next');
  await app.setLocation({ lat: 12.6392, lng: -8.0029, accuracyM: 18 });
  await app.press('Get location');
  await app.see('18 m');
  await app.screenshot('fill-gps');
  await app.press('Use this location');
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await app.see('Photo 1');
  await app.screenshot('fill-last-page');
  await app.press('Go to a page');
  await app.see('3 of 4 answered');
  await app.screenshot('fill-jump');
  await app.press('Check your answers');
  await app.see('1 answer to fix');
  await app.screenshot('fill-summary');

  await app.press('Submit');
  await app.see('Page 2 of 3');
  await app.screenshot('fill-sent-back');
  await app.press("Don't know");
  await app.press('Back to the summary');
  await app.press('Submit');
  await app.see('It has reached the server.');
  await app.screenshot('fill-saved');

  const { answers, photoUrls } = await received();
  assert.deepEqual(answers, {
    head: 'عائشة ديالو',
    village: 'São Tomé',
    visited: '2025-03-01',
    consent: true,
    members: 4,
    children: 99,
    crops: ['maize', 'rice'],
    place: { lat: 12.6392, lng: -8.0029, accuracyM: 18 },
    photos: photoUrls,
  });
  assert.equal((await field.send('GET', photoUrls[0])).status, 200);

  await app.press('Fill another');
  assert.equal(await app.valueOf('Head of household'), '');
});

journey('answers are read as people type them, and can be cleared', async ({ app, server }) => {
  const fields = [
    ...['litres', 'price', 'goats', 'spare'].map((key) => ({ key, label: key, type: 'number' })),
    { key: 'deaths', label: 'deaths', type: 'number', required: true },
    { key: 'fenced', label: 'fenced', type: 'yesno', required: true },
    {
      key: 'fence',
      label: 'fence',
      type: 'text',
      showIf: { field: 'fenced', op: 'eq', value: true },
    },
    { key: 'roof', label: 'roof', type: 'select', options: ['tin', 'straw'] },
    ...['built', 'mended'].map((key) => ({ key, label: key, type: 'date' })),
  ];
  const { received, fillPath } = await openForm({ app, server }, { fields });

  await app.type('litres', '١٢٫٥');
  await app.type('spare', '1e3');
  await app.type('price', '1,234');
  await app.type('goats', ' १२ ');
  await app.see('Not a number', { within: 'spare' });
  await app.see('Do you mean 1234 or 1.234?');
  await app.screenshot('fill-typing');
  await app.press('1234');
  await app.press('Clear answer: spare');
  assert.equal(await app.valueOf('spare'), '');
  await app.type('deaths', '0');

  await app.press('Yes');
  await app.type('fence', 'thorn');
  await app.press('No');
  await app.notSee('fence');
  await app.press('Yes');
  assert.equal(await app.valueOf('fence'), 'thorn');
  await app.press('No');

  await app.press('tin');
  await app.press('Clear answer: roof');
  await app.type('built', '1/3/2025');
  await app.press('1 Mar 2025');
  await app.press('Today', { within: 'mended' });
  await app.press('Clear answer: mended');

  await reviewAndSubmit(app);
  assert.deepEqual((await received()).answers, {
    litres: 12.5,
    price: 1234,
    goats: 12,
    deaths: 0,
    fenced: false,
    built: '2025-03-01',
  });

  await app.open('account');
  await app.press('Français');
  await app.see('Langue');
  await app.open(fillPath);
  await app.type('litres', '1,234');
  await app.type('price', '1');
  await app.press('1,234');
  assert.equal(await app.valueOf('litres'), '1,234');
  await app.type('goats', '0,0000005');
  await app.type('price', '12.375');
  await app.type('spare', '1');
  await app.press('12375');
  assert.equal(await app.valueOf('price'), '12375');
  assert.equal(await app.valueOf('goats'), '0,0000005');
  await app.press('Vérifier');
  await app.see('2 réponses à corriger');
});
