const FLAG = 'networkIsOff';

/** Chromium's emulation keeps the network off in a page from a service worker, but forgets to say so. */
const reportFromFlag = (flag) =>
  Object.defineProperty(Navigator.prototype, 'onLine', { get: () => !localStorage.getItem(flag) });

const announce = ({ flag, isOff }) => {
  localStorage.setItem(flag, isOff ? 'yes' : '');
  window.dispatchEvent(new Event(isOff ? 'offline' : 'online'));
};

/** Asking for `ready` starts a worker that the journey has put off. */
const isStored = () => {
  const { serviceWorker } = navigator;
  return !serviceWorker || (serviceWorker.ready && Boolean(serviceWorker.controller));
};

export default async ({ app: { see }, page }) => {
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
    /** The tick waits for the app to be stored, so waiting for the tick lets that happen. */
    see: async (text, where) => {
      if (/(Everything|work) is sent/.test(text)) await page.evaluate(isStored);
      return see(text, where);
    },
    /** Like a user, this leaves the network only once the app has had time to store itself. */
    goOffline: async () => {
      await page.waitForFunction(isStored);
      await setOffline(true);
    },
    goOnline: () => setOffline(false),
  };
};
