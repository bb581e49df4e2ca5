/** Whether the browser says that there is no network. It is a hint, never a reason not to try. */
export const isOffline = () => !navigator.onLine;

/** Calls back when the network comes or goes. NetInfo misses these events in Chromium. */
export const watchNetwork = (listener) => {
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, listener));
  return () => events.forEach((event) => window.removeEventListener(event, listener));
};
