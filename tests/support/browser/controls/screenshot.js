import { inProject } from '../../../../scripts/project.js';

export default ({ page }) => ({
  /** Saves screenshots/NAME-WIDTH.png when SCREENSHOTS is set. */
  screenshot: async (name) => {
    if (!process.env.SCREENSHOTS) return;
    const file = inProject('screenshots', `${name}-${page.viewportSize().width}.png`);
    await page.screenshot({ path: file, animations: 'disabled' });
  },
});
