import assert from 'node:assert/strict';
import { journey } from '#journey';
import { redrawnQuestions } from '../../bench/fill/redraws.js';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import { openForm } from '../support/filling.js';
import { HOUSEHOLD_FORM } from '../support/householdForm.js';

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
