import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { dragRow, isLifted } from '../support/browser/dragging.js';
import { openBuilder, textField } from '../support/building.js';

const DESK = { width: 'desktop' };
const LABELS = ['Name', 'Age', 'Village', 'Well'];

const rowOf = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^(\\d\\. )?${label},`) });

const handleOf = async (page, label) => {
  const { x, y, height } = await rowOf(page, label).boundingBox();
  return { x: x - 24, y: y + height / 2 };
};

const drag = async (page, label, onto) =>
  dragRow(page, {
    from: await handleOf(page, label),
    toY: (await handleOf(page, onto)).y,
    displaced: rowOf(page, onto),
  });

/** Runs in the page: a browser so busy that its next idle moment comes in the middle of a drag. */
const idleOnlyWhileDragging = () => {
  const waiting = [];
  window.requestIdleCallback = (task) => waiting.push(task);
  window.addEventListener('pointermove', ({ buttons }) => {
    if (buttons) waiting.splice(0).forEach((task) => task());
  });
};

journey(
  'one drag follows another in a browser that had no idle moment between them',
  async ({ app, server }) => {
    const { page } = app;
    await page.addInitScript(idleOnlyWhileDragging);
    const fields = LABELS.map((label) => textField(label));
    const { saved } = await openBuilder({ app, server }, { fields });
    const order = (form) => form.fields.map(({ label }) => label);

    await drag(page, 'Name', 'Village');
    await saved(order, ['Age', 'Village', 'Name', 'Well']);
    await drag(page, 'Well', 'Village');
    await saved(order, ['Age', 'Well', 'Village', 'Name']);
  },
  DESK,
);

journey(
  'after a drop that moves nothing, a click on a handle lifts its row and puts it back',
  async ({ app, server }) => {
    const { page } = app;
    const sections = [{ key: 'household', title: 'Household' }];
    const fields = LABELS.map((label) => textField(label, { section: 'household' }));
    await openBuilder({ app, server }, { sections, fields });
    const isAtRest = () => eventually(async () => assert(!(await page.evaluate(isLifted))));

    await drag(page, 'Household', 'Age');
    await isAtRest();
    const { x, y } = await handleOf(page, 'Age');
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.waitForFunction(isLifted);
    await page.mouse.up();
    await isAtRest();
  },
  DESK,
);
