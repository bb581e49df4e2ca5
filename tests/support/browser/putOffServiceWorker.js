/**
 * Runs in each page, and holds back the service worker's first download until the app or the test
 * waits for it, as a slow link would. Storing the app costs as much as starting it.
 */
export const putOffServiceWorker = () => {
  const { serviceWorker } = navigator;
  if (!serviceWorker || serviceWorker.controller) return;
  const { ready, register } = serviceWorker;
  const wanted = new Promise((want) => {
    const get = () => {
      want();
      return ready;
    };
    Object.defineProperty(serviceWorker, 'ready', { get });
  });
  serviceWorker.register = (...args) => wanted.then(() => register.apply(serviceWorker, args));
};
