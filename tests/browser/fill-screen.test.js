import assert from 'node:assert/strict';
import { journey } from '#journey';
import { redrawnQuestions } from '../../bench/fill/redraws.js';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import { openForm } from '../support/filling.js';
import { HOUSEHOLD_FORM } from '../support/householdForm.js';
import { ROSTER_FILES, ROSTER_FORM } from '../support/rosterForm.js';

const assertAccessible = async ({ page }) =>
  assert.deepEqual(await accessibilityFaults(page, ['wcag2a', 'wcag2aa']), []);

journey(
  'filling works by keyboard, and an answer redraws only what it affects',
  async (context) => {
    const { app } = context;
    const { page } = app;
    const { keyboard } = page;
    await openForm(context, HOUSEHOLD_FORM);

    // The second half of a double tap finds that the sheet has gone, and must answer nothing else.
    await app.press('Search 8,000 options');
    await app.press('Village 3');
    await app.notSee('Village 4');
    await page.getByRole('radio', { name: 'Yes' }).hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    assert.equal(await app.valueOf('Yes'), false);

    await app.press('Yes');
    await app.see('Draft saved');
    await assertAccessible(app);

    await page.getByRole('button', { name: 'Next' }).dblclick();
    await app.see('Income last month');
    await page.waitForFunction(() => document.activeElement.textContent.startsWith('Page 2'));
    await redrawnQuestions(page);
    await keyboard.press('Tab');
    await keyboard.type('4');
    assert.deepEqual(await redrawnQuestions(page), ['People in the household']);

    await keyboard.press('Tab');
    await keyboard.type('6');
    await keyboard.press('Tab');
    await app.see('More children than people');
    await assertAccessible(app);
    await redrawnQuestions(page);
    await app.type('People in the household', '7');
    assert.deepEqual(await redrawnQuestions(page), [
      'People in the household',
      'Children under five',
    ]);

    await page.getByRole('checkbox', { name: 'Rice' }).press('Space');
    assert.equal(await app.valueOf('Rice'), true);
    const unbroken = page.getByRole('checkbox', { name: /^Beans/ });
    assert(await unbroken.evaluate((option) => option.scrollWidth <= option.clientWidth));

    await app.press('Next');
    await app.setLocation({ lat: 1, lng: 2, accuracyM: 80 });
    await app.press('Get location');
    await app.see('80 m');
    // A sheet becomes a dialog once it has slid into place.
    await page.getByRole('dialog').waitFor();
    await assertAccessible(app);
    await keyboard.press('Escape');
    await app.press('Review answers');
    await app.see('2 answers to fix');
    await assertAccessible(app);

    await app.press('Submit');
    await page.waitForFunction(() => document.activeElement.textContent.startsWith('Page 1'));
  },
);

journey(
  'Enter ends a short text, breaks a long one, and picks only what was searched for',
  async (context) => {
    const { app } = context;
    const { keyboard } = app.page;
    await openForm(context, HOUSEHOLD_FORM);
    const long = 'The pump has been dry since the rains failed';
    for (const [text, expected] of [
      ['Awa', 'Awa'],
      [long, `${long}\n`],
    ]) {
      await app.type('Head of household', text);
      await keyboard.press('Enter');
      assert.equal(await app.valueOf('Head of household'), expected);
    }

    await app.press('Search 8,000 options');
    await app.type('Search', '');
    await keyboard.press('Enter');
    assert.equal(await app.valueOf('Village 1'), false);
    await app.type('Search', 'sao');
    await keyboard.press('Enter');
    await app.see('Clear answer: Village');
  },
);

journey(
  'at a desk, pages stand beside the form, a grid is a table, and Arabic runs from the right',
  async (context) => {
    const { app } = context;
    const { page } = app;
    const fileRequests = [];
    page.on(
      'request',
      (request) => /file-contents/.test(request.url()) && fileRequests.push(request.url()),
    );
    const { admin, form, fillPath } = await openForm(context, ROSTER_FORM, ROSTER_FILES);
    await app.see('Everything is sent');
    const downloads = fileRequests.length;
    await admin.put(`/forms/${form.id}/draft`, { ...form, name: 'Second round' });
    await admin.post(`/forms/${form.id}/publish`);
    await app.open(fillPath);
    await app.see('Second round');

    await app.press('Kati');
    await app.see('Siby');
    assert.deepEqual([new Set(fileRequests).size, fileRequests.length], [3, downloads]);
    await app.screenshot('desk-visit');
    await assertAccessible(app);
    await app.press('Food last week');
    await app.press('Rarely', { within: 'Cereals' });
    const boxOf = (role, name) => page.getByRole(role, { name, exact: true }).first().boundingBox();
    const [line, cell] = [await boxOf('group', 'Cereals'), await boxOf('radio', 'Never')];
    assert(line.height < 60 && cell.x > line.x + 150);
    await app.screenshot('desk-grid');
    await assertAccessible(app);

    await app.press('Language of the questions');
    await app.press('العربية');
    await app.see('الزيارة');
    assert((await boxOf('radio', 'Never')).x > (await boxOf('radio', 'Rarely')).x);
    await app.press('أفراد الأسرة');
    await app.press('Add the first');
    await app.type('الاسم', 'عائشة');
    await app.screenshot('desk-arabic');
    await assertAccessible(app);
    await app.press('To finish');
    await app.see('Next visit');
    await app.screenshot('desk-dates');
    await assertAccessible(app);

    await app.open(fillPath);
    await app.see('المنطقة');
  },
  { width: 'desktop' },
);
