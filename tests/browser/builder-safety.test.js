import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { driveApp } from '../support/browser/app.js';
import { act, openBuilder, textField } from '../support/building.js';

const DESK = { width: 'desktop' };
const labelsOf = ({ fields }) => fields.map(({ label }) => label);

/** Runs in the page. The pause after which a draft is saved never comes, as if typing went on. */
const neverPause = () => {
  const { setTimeout: later } = window;
  window.setTimeout = (run, ms, ...rest) => (ms >= 500 ? -1 : later(run, ms, ...rest));
  // A crash or a flat battery gives no notice.
  const listen = window.addEventListener;
  window.addEventListener = (type, ...rest) => type !== 'beforeunload' && listen(type, ...rest);
  document.addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true);
  listen('beforeunload', (event) => event.stopImmediatePropagation(), true);
};

journey(
  'what is typed without a pause outlasts a reload, and keys in a search or a dialog stay there',
  async ({ app, server }) => {
    const { page } = app;
    const { saved, stored } = await openBuilder({ app, server });
    await app.press('Back');
    await page.evaluate(neverPause);
    await app.press('Well visit');
    await app.press('Add question');
    await page.keyboard.type('Name\nAge\nRoof\nFloor');
    await app.see('4. Floor');
    await app.see('Floor', { within: 'Preview' });
    assert.deepEqual(labelsOf(await stored()), []);
    await page.reload();
    await app.see('4. Floor');
    await saved(labelsOf, ['Name', 'Age', 'Roof', 'Floor']);

    await app.type('Label', 'Full name');
    await page.getByLabel('Search questions').pressSequentially('roo');
    await page.keyboard.press('Control+z');
    await eventually(async () => assert.notEqual(await app.valueOf('Search questions'), 'roo'));
    await app.press('Publish');
    await app.see('Publish this form?');
    await eventually(async () =>
      assert.equal(
        await page.evaluate(() => document.activeElement.textContent),
        'Publish this form?',
      ),
    );
    await page.keyboard.press('Control+z');
    await app.press('Close');
    assert.equal(await app.valueOf('Label'), 'Full name');
  },
  DESK,
);

journey(
  'with one draft in two windows, each way out of the conflict does what it says',
  async ({ app, server }) => {
    const { form, formsPath, saved } = await openBuilder(
      { app, server },
      { fields: [textField('Village')] },
    );
    const second = await driveApp(await app.page.context().newPage(), server.url);
    await second.open(`${formsPath}/${form.id}/edit`);
    const relabel = async (window, label) => {
      await window.page.bringToFront();
      await window.type('Label', label);
    };

    await relabel(second, 'Town');
    await saved(labelsOf, ['Town']);
    await app.see('1. Town');
    await relabel(app, 'Hamlet');
    await saved(labelsOf, ['Hamlet']);
    await relabel(second, 'City');
    await second.press('Keep my version');
    await second.press('Keep my version', { within: 'Keep your version?' });
    await saved(labelsOf, ['City']);

    await relabel(app, 'Ward');
    await app.see('Someone else changed this');
    await app.press(/^Sync:/);
    await app.press('Use their version');
    await app.press('Use their version', { within: 'Use their version?' });
    await app.press('Close');
    await app.see('1. City');
    await act(app, 'City', 'Duplicate');
    await saved(labelsOf, ['City', 'City']);
  },
  DESK,
);

journey(
  'a lost reply to Publish ends in one published version',
  async ({ app, server }) => {
    const { form, stored } = await openBuilder({ app, server }, { fields: [textField('Village')] });
    await app.press('Publish');
    let isCutOff = false;
    await app.page.route(`**/forms/${form.id}`, (route) =>
      isCutOff ? route.abort() : route.continue(),
    );
    await app.page.route('**/publish', async (route) => {
      isCutOff = true;
      await route.fetch();
      await route.abort();
    });
    await app.press('Publish version 1');
    await app.see(/needs a connection/i);
    isCutOff = false;
    await app.press('Publish version 1');
    await app.see('Version 1 is published');
    assert.deepEqual(
      (await stored()).versions.map(({ version }) => version),
      [1],
    );
  },
  DESK,
);
