const FLAG = 'networkIsOff';

/** Chromium's emulation keeps the network off in a page from a service worker, but forgets to say so. */
const reportFromFlag = (flag) =>
  Object.defineProperty(Navigator.prototype, 'onLine', { get: () => !localStorage.getItem(flag) });

const announce = ({ flag, isOff }) => {
  localStorage.setItem(flag, isOff ? 'yes' : '');
  window.dispatchEvent(new Event(isOff ? 'offline' : 'online'));
};

const isStored = () => {
  const { serviceWorker } = navigator;
  return !serviceWorker || Boolean(serviceWorker.controller);
};

export default async ({ page }) => {
  await page.addInitScript(reportFromFlag, FLAG);
  const setOffline = async (isOff) => {
    await page.context().setOffline(isOff);
    const tabs = page
      .context()
      .pages()
      .filter((tab) => tab.url() !== 'about:blank');
    for (const tab of tabs) await tab.evaluate(announce, { flag: FLAG, isOff });
  };
  return {
    /** Like a user, this leaves the network only once the app has had time to store itself. */
    goOffline: async () => {
      await page.waitForFunction(isStored);
      await setOffline(true);
    },
    goOnline: () => setOffline(false),
  };
};
