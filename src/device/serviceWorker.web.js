const BASE = import.meta.env.BASE_URL;
const OPEN_TAB = 'open-tab';
const LONGEST_TAKEOVER_MS = 3000;

const announceTab = () =>
  new Promise((held) => {
    navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => {
      held();
      return new Promise(() => {});
    });
  });

const isOnlyTab = async () =>
  (await navigator.locks.query()).held.filter(({ name }) => name === OPEN_TAB).length === 1;

/** A downloaded release takes over, but not while another tab may need the old one's files. */
const changeRelease = async () => {
  const { serviceWorker } = navigator;
  const [registration] = await Promise.all([serviceWorker.getRegistration(BASE), announceTab()]);
  if (!registration?.waiting || !(await isOnlyTab())) return;
  serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => {
    setTimeout(resolve, LONGEST_TAKEOVER_MS);
  });
};

const downloadRelease = async () =>
  (await navigator.serviceWorker.register(`${BASE}sw.js`)).update();

/**
 * Keeps the app's files on the device, and resolves when the app may start. It must not start during
 * a takeover: any request wakes the old worker, and Chromium then changes over in mid-work.
 */
export const keepAppOffline = async () => {
  // Browsers offer service workers over HTTPS and on localhost only.
  if (!import.meta.env.PROD || !navigator.serviceWorker) return;
  // A failure, such as having no network, leaves the stored release in place until the next load.
  await changeRelease().catch(() => {});
  downloadRelease().catch(() => {});
};
