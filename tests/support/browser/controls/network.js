export default ({ page }) => ({
  /** Like a user, this leaves the network only once the app has had time to store itself. */
  goOffline: async () => {
    await page.waitForFunction(
      () => !navigator.serviceWorker || navigator.serviceWorker.controller,
    );
    await page.context().setOffline(true);
  },
  goOnline: () => page.context().setOffline(false),
});
