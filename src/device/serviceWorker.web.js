import { createSignal } from '../services/signal';

const BASE = import.meta.env.BASE_URL;
const OPEN_TAB = 'open-tab';
const QUIET_MS = 300;
const LONGEST_TAKEOVER_MS = 3000;
const FIRST_RETRY_MS = 3000;
const LONGEST_RETRY_MS = 60_000;

const changed = createSignal();
// Browsers offer service workers over HTTPS and on localhost only.
let state = navigator.serviceWorker ? 'storing' : 'unavailable';

/** Whether the app's own files are on the device: `stored`, `storing` or `unavailable`. */
export const appFiles = { subscribe: changed.subscribe, state: () => state };

const markStored = () => {
  state = 'stored';
  changed.emit();
};

const sleep = (ms) =>
  new Promise((resolve) => {
    setTimeout(resolve, ms);
  });

const nextEvent = (target, name) =>
  new Promise((resolve) => {
    target.addEventListener(name, resolve, { once: true });
  });

const announceTab = () =>
  new Promise((held) => {
    navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => {
      held();
      return new Promise(() => {});
    });
  });

const isOnlyTab = async () =>
  (await navigator.locks.query()).held.filter(({ name }) => name === OPEN_TAB).length === 1;

/**
 * A request that reaches the old worker just as Chromium stops it starts it again, and the takeover
 * then waits for up to five minutes. The page's own icon and font are asked for at about that time.
 */
const untilPageIsQuiet = async () => {
  document.querySelector('link[rel=icon]').href = 'data:,';
  if (document.readyState !== 'complete') await nextEvent(window, 'load');
  await document.fonts.ready;
  await sleep(QUIET_MS);
};

/** A downloaded release takes over, but not while another tab may need the old one's files. */
const changeRelease = async () => {
  const { serviceWorker } = navigator;
  const [registration] = await Promise.all([serviceWorker.getRegistration(BASE), announceTab()]);
  if (registration?.active) markStored();
  if (!registration?.waiting || !(await isOnlyTab())) return;
  serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  await untilPageIsQuiet();
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  await sleep(LONGEST_TAKEOVER_MS);
};

/** Resolves to whether the server's release is now stored. A failed install raises no error. */
const downloadRelease = async () => {
  const registration = await navigator.serviceWorker.register(`${BASE}sw.js`);
  if (!registration.installing) await registration.update();
  const worker = registration.installing;
  while (worker?.state === 'installing') await nextEvent(worker, 'statechange');
  return worker ? worker.state !== 'redundant' : Boolean(registration.active);
};

const downloadUntilStored = async () => {
  let waitMs = FIRST_RETRY_MS;
  while (!(await downloadRelease().catch(() => false))) {
    await Promise.race([sleep(waitMs), nextEvent(window, 'online')]);
    waitMs = Math.min(waitMs * 2, LONGEST_RETRY_MS);
  }
  await navigator.serviceWorker.ready;
  markStored();
};

/**
 * Keeps the app's files on the device, and resolves when the app may start. It must not start during
 * a takeover: any request wakes the old worker, and Chromium then changes over in mid-work.
 */
export const keepAppOffline = async () => {
  // The development server is always at hand.
  if (!import.meta.env.PROD) markStored();
  else if (navigator.serviceWorker) {
    // A failure leaves the stored release in place until the next load.
    await changeRelease().catch(() => {});
    downloadUntilStored();
  }
};
