// Chrome on Android shows notifications only through a service worker, so all browsers use ours.
// public/notification-click.js is the part of it that hears a click.
const { serviceWorker } = navigator;

const ACCESS = { granted: 'granted', denied: 'denied', default: 'undecided' };

/** Browsers ignore a request that does not follow a click, so the inbox has a button for it. */
export const asksAtSignIn = false;

/** 'granted', 'denied', 'undecided', or 'unavailable', as on plain HTTP. `ask` may prompt. */
export const pushAccess = async ({ ask } = {}) => {
  if (!serviceWorker || !window.Notification) return 'unavailable';
  return ACCESS[ask ? await Notification.requestPermission() : Notification.permission];
};

/** Shows a system notification, or quietly replaces the one with this id. */
export const showPush = async ({ id, title, body, data }) => {
  const registration = await serviceWorker.ready;
  const icon = `${registration.scope}icon-192.png`;
  await registration.showNotification(title, { tag: id, body, data, icon });
};

export const clearPushes = async () => {
  const registration = await serviceWorker?.getRegistration();
  (await registration?.getNotifications?.())?.forEach((notification) => notification.close());
};

/** Calls back with the `data` of a notification that is pressed, and returns a function to stop. */
export const watchPushPresses = (listener) => {
  const hear = ({ data }) => data.pressed && listener(data.pressed);
  serviceWorker?.addEventListener('message', hear);
  return () => serviceWorker?.removeEventListener('message', hear);
};
