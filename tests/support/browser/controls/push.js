/** Runs in each page. The browser still shows the notification; this only notes that it did. */
const watchPushes = () => {
  const { prototype } = globalThis.ServiceWorkerRegistration ?? {};
  const show = prototype?.showNotification;
  if (!show) return;
  prototype.showNotification = async function showAndNote(title, options) {
    await show.call(this, title, options);
    await window.notePush({ id: options.tag, title, body: options.body });
  };
};

export default async ({ page }) => {
  const context = page.context();
  const posted = [];
  if (!context.pushesPosted) {
    context.pushesPosted = posted;
    await context.exposeFunction('notePush', (push) => posted.push(push));
    await context.addInitScript(watchPushes);
  }
  return {
    /** Every system notification that the app has posted, as `{ id, title, body }`. */
    pushes: async () => [...context.pushesPosted],
    /** The ids of those that the system still shows. */
    pushesShowing: () =>
      page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        return (await registration.getNotifications()).map(({ tag }) => tag);
      }),
    /** No script can click a real one, so the service worker is handed the event. */
    pressPush: (id) =>
      context.serviceWorkers()[0].evaluate(async (tag) => {
        const [notification] = await globalThis.registration.getNotifications({ tag });
        const click = new globalThis.NotificationEvent('notificationclick', { notification });
        click.waitUntil = (work) => work.catch(() => {});
        globalThis.dispatchEvent(click);
      }, id),
  };
};
