import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';
import { INCOME_FORM, ROSTER_FILES, ROSTER_FORM } from '../support/rosterForm.js';
import { submit } from '../support/serverSeed.js';

const fillVisit = async (app) => {
  await app.see('Nothing to choose from', { within: 'Village' });
  assert.equal(await app.valueOf('Round'), '2');
  await app.press('Kati');
  await app.press('Siby');
  await app.press('Ségou');
  await app.notSee('Siby');
  await app.notSee('Clear answer: Village');
  await app.press('Markala');
  await app.press('Guidance: Village');
  await app.see('Take the village where they sleep.');
  await app.screenshot('roster-visit');
  await app.press('Straw');
  await app.screenshot('roster-pictures');
  await app.press('Next');
};

const fillMembers = async (app, server) => {
  await app.screenshot('roster-empty');
  await app.press('Add the first');
  await app.type('Name', 'Visitor');
  await app.press('Add another');
  await app.type('Name', 'Awa');
  await app.type('How old is Awa?', '340');
  await app.press('Add another');

  await app.press('Language of the questions');
  await app.press('العربية');
  await app.type('الاسم', 'Issa');
  await app.type('كم عمر Issa؟', '٣');
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await app.see('Photo 1');
  await app.see('Draft saved');
  await app.screenshot('roster-arabic');
};

const fillTheRest = async (app) => {
  await app.press('Every day', { within: 'Cereals' });
  await app.press('Most days', { within: 'Beans and lentils' });
  await app.see('The score is 26.');
  await app.see('2', { within: 'People fed' });
  await app.screenshot('roster-grid');
  await app.press('Next');

  await app.type('Year built', '1026');
  await app.type('Main meal', '7.30 pm');
  await app.see('Check the year');
  await app.type('Year built', '1998');
  await app.choose('Month', 'March');
  await app.type('Year', '2021');
  await app.type('Date', '25/3/2031');
  await app.type('Time', '930');
  await app.screenshot('roster-dates');
  await app.press('Sign');
  await app.draw('Sign here');
  await app.screenshot('roster-signing');
  await app.press('Use this signature');
  await app.see('Sign again');
  await app.screenshot('roster-signed');
};

journey(
  'a household is listed offline in two languages, corrected, approved and exported',
  async (context) => {
    const { app, server } = context;
    const team = await openForm(context, ROSTER_FORM, ROSTER_FILES);
    const { admin, form, fillPath, minePath, received } = team;
    await app.see('Everything is sent');
    await app.goOffline();
    await app.restart();
    await app.open(fillPath);
    await fillVisit(app);
    await fillMembers(app, server);

    await app.restart();
    await app.open(minePath);
    await app.press('سيغو · Markala');
    assert.equal(await app.valueOf('الاسم'), 'Issa');
    await app.press('Done');
    await app.see('1 answer missing');
    await app.screenshot('roster-list-arabic');
    await app.press('Language of the questions');
    await app.press('English');
    await app.screenshot('roster-list');
    await app.press('Remove: Visitor');
    await app.press('Remove');
    await app.notSee('Visitor');
    await app.press('Awa, 340');
    await app.press('Next: Issa, 3');
    await app.see('Photo 1');
    await app.press('Back');
    await app.press('Next');
    await fillTheRest(app);

    await app.press('Review answers');
    await app.screenshot('roster-summary');
    await app.press('Submit');
    await app.type('How old is Awa?', '43');
    await app.press('Back to the summary');
    await app.press('Submit');
    await app.press('Fill another');
    assert.equal(await app.valueOf('Ségou'), true);
    await app.goOnline();

    const { id, answers, photoUrls, startedAt, capturedAt, openSeconds, language } =
      await received();
    assert.match(answers.next, /^2031-03-25T09:30/);
    assert.deepEqual(answers, {
      ...{ district: 'segou', village: 'mar', round: 2, roof: 'straw' },
      members: [
        { name: 'Awa', age: 43 },
        { name: 'Issa', age: 3, card: [photoUrls[0]] },
      ],
      ...{ cereals: '7', pulses: '4', score: 26, size: 2 },
      ...{ built: '1998-01-01', arrived: '2021-03-01', meal: '19:30', next: answers.next },
      signed: [photoUrls[1]],
    });
    assert.equal(language, 'English (en)');
    assert(
      openSeconds > 0 && openSeconds < 2 + (Date.parse(capturedAt) - Date.parse(startedAt)) / 1000,
    );

    await admin.post(`/submissions/${id}/review`, { decision: 'reject', reason: 'Awa is 34' });
    await app.open(minePath);
    await app.press('Correct and resend');
    await app.press('Next');
    await app.press('Awa, 43');
    await app.type('How old is Awa?', '34');
    await app.press('Go to a page');
    await app.screenshot('roster-jump');
    await app.press('Check your answers');
    await app.press('Submit');
    await eventually(async () => assert.equal((await received()).status, 'submitted'));

    await app.open(`submissions/${id}`);
    await app.see('Awa, 34 · How old is Awa?');
    await app.screenshot('roster-corrected');
    await app.see('Markala');
    await app.see('Photo 1', { within: 'Issa, 3' });
    await app.see('26', { within: 'Calculated: Food score' });
    await app.press('العربية');
    await app.see('سيغو');
    await app.press('English');
    await app.press('Issa, 3');
    await app.screenshot('roster-record');

    await admin.post(`/submissions/${id}/review`, { decision: 'approve' });
    const roster = await admin.get(`/submissions.csv?formId=${form.id}&repeat=members`);
    assert.match(String(roster), /Awa,34.*\s+.*Issa,3/);
  },
);

journey('hidden rows and a random draw outlast reopening and correcting', async (context) => {
  const { app } = context;
  const { admin, field, form, minePath, received } = await openForm(context, INCOME_FORM);
  await app.type('Household size', '3');
  await app.press('Next');
  for (const [index, income] of [10, 20, 60].entries()) {
    await app.press(`Next: Row ${index + 1}`);
    await app.see(`${index + 1} of 3`);
    await app.type('Income', income);
  }
  await app.press('Done');
  await app.press('Previous');
  await app.see('30', { within: 'Mean income' });
  await app.type('Household size', '0');
  await app.see('No answer', { within: 'Mean income' });
  await app.type('Household size', '2');
  await app.see('15', { within: 'Mean income' });
  await app.see('Draft saved');
  const draw = (await app.texts()).find((text) => /^0\.\d+$/.test(text));

  await app.restart();
  await app.open(minePath);
  await app.press(/Household size: 2/);
  await app.type('Household size', '3');
  await app.see('30', { within: 'Mean income' });
  await app.see(draw);

  const capturedAt = '2025-03-01T10:00:00Z';
  const sent = await submit(field, form, { size: 0, draw: 0.25 }, { capturedAt });
  await admin.post(`/submissions/${sent.id}/review`, { decision: 'reject', reason: 'No date' });
  await app.open(minePath);
  await app.press('Correct and resend');
  await app.press('Day collected: 1 Mar 2025');
  await reviewAndSubmit(app);
  await app.see('It has reached the server.');
  assert.deepEqual((await received()).answers, { size: 0, draw: 0.25, day: '2025-03-01' });
});
