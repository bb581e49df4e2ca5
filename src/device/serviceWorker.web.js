const BASE = import.meta.env.BASE_URL;
const OPEN_TAB = 'open-tab';

const isOnlyTab = async () =>
  (await navigator.locks.query()).held.filter(({ name }) => name === OPEN_TAB).length === 1;

/**
 * Keeps the app's files on the device. A new release downloads in the background and takes over at
 * the next page load, but not while another tab may still need the old release's files.
 */
const keepAppOffline = async () => {
  const { serviceWorker } = navigator;
  await new Promise((held) => {
    navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => {
      held();
      return new Promise(() => {});
    });
  });
  const waiting = (await serviceWorker.getRegistration(BASE))?.waiting;
  if (waiting && (await isOnlyTab())) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  const registration = await serviceWorker.register(`${BASE}sw.js`);
  await registration.update();
};

// Browsers offer service workers over HTTPS and on localhost only. A failure, such as having no
// network, leaves the stored release in place until the next load.
if (import.meta.env.PROD && navigator.serviceWorker) keepAppOffline().catch(() => {});
