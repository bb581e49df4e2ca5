import assert from 'node:assert/strict';
import { eventually } from '../journey/eventually.js';

/** Runs in the page: whether a row with a handle has the shadow of a lifted one. */
export const isLifted = () =>
  [...document.querySelectorAll('div:has([data-testid=drag-handle])')].some((node) =>
    / 8px /.test(getComputedStyle(node).boxShadow),
  );

/**
 * Drags the handle at `from` to the height `toY`, at a person's pace: it moves once the row has
 * lifted, and lets go once `displaced`, the last row that it passes, has made way.
 */
export const dragRow = async (page, { from, toY, displaced }) => {
  const topOfDisplaced = async () => (await displaced.boundingBox()).y;
  const before = await topOfDisplaced();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForFunction(isLifted);
  await page.mouse.move(from.x, toY, { steps: 20 });
  await eventually(async () => assert(Math.abs((await topOfDisplaced()) - before) > 20));
  await page.mouse.up();
};
