export default ({ page }) => ({
  goOffline: () => page.context().setOffline(true),
  goOnline: () => page.context().setOffline(false),
});
