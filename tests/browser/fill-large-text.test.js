import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, photoFile } from '../support/filling.js';
import { HOUSEHOLD_FORM } from '../support/householdForm.js';

/** Runs in the page. Like a phone's largest font setting, it doubles text and nothing else. */
const doubleText = () => {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  rules.forEach(({ style }) =>
    ['font-size', 'line-height'].forEach((name) => {
      const size = style?.getPropertyValue(name);
      if (size?.endsWith('px')) style.setProperty(name, `${2 * parseFloat(size)}px`);
    }),
  );
};

/** Runs in the page: the texts that are cut, or that spill out of their parent or the screen. */
const spillingTexts = () =>
  [...document.querySelectorAll('[dir=auto]:not([aria-hidden], input, textarea)')]
    .filter((node) => node.checkVisibility({ visibilityProperty: true }))
    // The header keeps to one line, and ends a long title with an ellipsis.
    .filter((node) => !node.parentNode.querySelector(':scope > h1'))
    .filter((node) => {
      const [own, parent] = [node, node.parentNode].map((one) => one.getBoundingClientRect());
      const beyond = [
        own.right - Math.min(parent.right, window.innerWidth),
        parent.left - own.left,
        own.bottom - parent.bottom,
        parent.top - own.top,
        node.scrollWidth - node.clientWidth,
      ];
      return Math.max(...beyond) > 1;
    })
    .map((node) => node.textContent);

journey('a form is filled with text at twice its size, and none of it is cut', async (context) => {
  const { app, server } = context;
  const spilled = [];
  const look = async (name, text) => {
    await app.see(text);
    await app.screenshot(`large-text-${name}`);
    spilled.push(...(await app.page.evaluate(spillingTexts)));
  };
  const { received } = await openForm(context, HOUSEHOLD_FORM);
  await app.see('Head of household');
  await app.page.evaluate(doubleText);

  await app.type('Head of household (required)', 'Aminata Ouédraogo');
  await look('text', 'Draft saved');
  await app.press(/^Search/);
  await app.type('Search', 'sao');
  await look('search', 'São Tomé');
  await app.press('São Tomé');
  await app.press('Yes');
  await look('yes-no', 'Draft saved');
  await app.press('Next');

  await app.type('People in the household (required)', '4');
  await app.type('Children under five', '6');
  await app.press('Rice');
  await look('numbers', 'More children than people');
  await app.press("Don't know");
  await app.press('Next');

  await app.setLocation({ lat: 1, lng: 2, accuracyM: 80 });
  await app.press('Get location');
  await look('gps', '80 m');
  await app.press(/^Accept low accuracy/);
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await look('photo', /^Photo 1/);

  await app.press('Review answers');
  await look('summary', 'Check your answers');
  await app.press('Submit');
  await look('saved', 'Fill another');
  assert.equal((await received()).answers.children, 99);
  assert.deepEqual([...new Set(spilled)], []);
});
