/** `draw(label)` moves a finger in a wave across the pad of that name. */
export default ({ page }) => ({
  draw: async (label) => {
    const pad = page.getByRole('img', { name: label });
    await pad.hover({ position: { x: 40, y: 100 } });
    const { x, y } = await pad.boundingBox();
    await page.mouse.down();
    for (let step = 1; step <= 12; step += 1) {
      await page.mouse.move(x + 40 + 18 * step, y + 100 + 40 * Math.sin(step));
    }
    await page.mouse.up();
  },
});
