import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import { submit } from '../support/serverSeed.js';
import { seedSurvey } from '../support/simulatedSurvey.js';

const AT_A_DESK = { width: 'desktop' };

const look = async (app, name) => {
  assert.deepEqual(await accessibilityFaults(app.page), []);
  await app.screenshot(name);
};

journey(
  'the summary draws its first charts at once, splits, prints and downloads',
  async ({ app, server }) => {
    const { manager, form, dataPath } = await seedSurvey(server, 240);
    const { page } = app;
    await app.signIn(manager, `${dataPath}?view=progress`);
    await app.see('Collectors by day');
    await look(app, 'progress');

    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    const isWholeSummary = ({ pathname, searchParams }) =>
      pathname.endsWith('/summary') && !searchParams.has('first');
    await page.route(isWholeSummary, (route) => released.then(() => route.continue()));
    await app.press('Summary');
    await app.see('Main source of water');
    assert.equal(await app.isEnabled('Print'), false);
    release();
    await app.see('Litres fetched yesterday');
    await look(app, 'summary');
    await page.getByRole('heading', { name: 'Hectares farmed' }).scrollIntoViewIfNeeded();
    await app.screenshot('summary-numbers');

    await app.press('Split by');
    await app.press('District');
    await app.restart();
    await app.see('Split by “District”');
    await page.getByRole('heading', { name: 'Litres fetched yesterday' }).scrollIntoViewIfNeeded();
    await app.screenshot('summary-split');
    await page.evaluate(() => Object.assign(window, { print: () => {} }) && null);
    await app.press('Print');
    assert.match(
      await page.locator('#printed').textContent(),
      /Submissions: 240.*Height in cmAllNorthLakeHills/s,
    );
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      app.press('Download summary'),
    ]);
    assert.equal(file.suggestedFilename(), 'Household survey - Summary.xlsx');

    const bar = page.getByRole('button', { name: /^Piped · Lake: / });
    const [count] = (await bar.getAttribute('aria-label')).match(/\d+/);
    await bar.click();
    await app.see(`${count} submissions`);

    await app.open(dataPath.replace(/data$/, 'edit'));
    await app.press(/Household number/, { nth: 0 });
    await app.press('Should be unique');
    await eventually(async () =>
      assert.equal((await manager.get(`/forms/${form.id}`)).fields[0].unique, undefined),
    );
  },
  AT_A_DESK,
);

journey(
  'with no key, the map pans, zooms, and opens points that share a spot',
  async ({ app, server }) => {
    const { manager, form, dataPath } = await seedSurvey(server, 240);
    const place = { lat: 0.3, lng: 34.4, accuracyM: 5 };
    for (const household of ['A', 'B'])
      await submit(manager, form, { household, district: 'town', consent: false, place });
    const { mouse } = app.page;
    await app.signIn(manager, `${dataPath}?view=map`);
    await app.press(/^Colour by/);
    await app.press('Main source of water');
    await app.see(/^Borehole \(\d+\)$/);
    await look(app, 'plot');

    const plot = app.page.getByRole('group', { name: /drawn to scale/ });
    const site = plot.getByText('Field office');
    const scale = () => plot.getByText(/^\d+ k?m$/).textContent();
    const [before, scaleBefore] = [await site.boundingBox(), await scale()];
    await plot.getByRole('button', { name: '2 points', exact: true }).hover();
    const { x, y, width } = await plot
      .getByRole('button', { name: '2 points', exact: true })
      .boundingBox();
    await mouse.down();
    await mouse.move(x + width / 2 + 80, y + width / 2 + 40, { steps: 4 });
    await mouse.up();
    await eventually(async () => {
      const after = await site.boundingBox();
      assert.ok(Math.hypot(after.x - before.x - 80, after.y - before.y - 40) < 2);
    });
    await mouse.wheel(0, -400);
    await eventually(async () => assert.notEqual(await scale(), scaleBefore));
    await app.press('Show all points');
    await eventually(async () => assert.deepEqual(await site.boundingBox(), before));

    await app.press('10 points', { nth: 0 });
    await app.press('Zoom in');
    await app.screenshot('plot-near');
    await app.press('Show all points');
    await app.press('2 points');
    await app.see('At this spot');
    await app.press(/^Test manager/, { nth: 0 });
    await app.see('Form version 1');
  },
  AT_A_DESK,
);
