import axe from 'axe-core';
import { opacities } from '../../../src/themes/index.js';

/**
 * Runs in the page. A control stays faint for a moment after it is pressed, and a sheet gets its role
 * only once it has finished opening.
 */
const isAtRest = (faint) =>
  [...document.querySelectorAll('[aria-modal]')]
    .slice(-1)
    .every((top) => top.hasAttribute('role')) &&
  [...document.querySelectorAll('[tabindex]')].every(
    (node) => Number(getComputedStyle(node).opacity) !== faint,
  );

/**
 * The serious and critical faults that axe-core finds in what the page now shows or, given a list of
 * `standards`, every fault against those.
 */
export const accessibilityFaults = async (page, standards) => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  await page.waitForFunction(isAtRest, opacities.pressed);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], runOnly });
    return violations
      .filter(({ impact }) => runOnly || ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, standards);
};
