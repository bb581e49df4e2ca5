import { shade } from '../nativeModules/NotifeeApiModule';

const PRESS = 1;

export default ({ app, running }) => ({
  /** Every system notification that the app has posted, as `{ id, title, body }`. */
  pushes: async () => [...shade().posted],
  /** The ids of those that the system still shows. */
  pushesShowing: async () => [...shade().shown.keys()],
  /** Presses one, which starts the app if it is not running. */
  pressPush: async (id) => {
    const notification = shade().shown.get(id);
    const detail = { notification, pressAction: notification.android.pressAction };
    shade().shown.delete(id);
    if (running()) return running().emit('app.notifee.notification-event', { type: PRESS, detail });
    shade().launcher = detail;
    return app.restart();
  },
});
