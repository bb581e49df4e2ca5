// Part of the service worker. An open tab is told of the click, so that it need not reload.
const follow = async (pressed) => {
  const [tab] = await globalThis.clients.matchAll({ type: 'window' });
  if (!tab) return globalThis.clients.openWindow(pressed.link);
  tab.postMessage({ pressed });
  return tab.focus();
};

globalThis.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(follow(event.notification.data));
});
