import { eventSource } from '../nativeEvents';
import { phone } from '../phone';

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"' };

/** What is left of a text once Android has read it as HTML, as notifee has it do. */
const fromHtml = (html) =>
  html
    .replace(/\s+/g, ' ')
    .replace(/<br>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(amp|lt|gt|quot);/g, (_, name) => ENTITIES[name]);

/** The system's side: `shown` is the shade, by id, and `posted` has every call that reached it. */
export const shade = () => {
  phone.shade ??= { channels: new Set(), shown: new Map(), posted: [], isAllowed: false };
  return phone.shade;
};

const isEnabled = () => shade().isAllowed && phone.permissions.notifications === 'granted';
const settings = async () => ({ authorizationStatus: isEnabled() ? 1 : 0, android: { alarm: 1 } });

/** Android 13: nothing shows before the user has agreed, or without a channel, and no error says so. */
export default {
  ...eventSource,
  ANDROID_API_LEVEL: 33,
  getNotificationSettings: settings,
  requestPermission: () => {
    shade().isAllowed = true;
    return settings();
  },
  createChannel: async ({ id }) => {
    shade().channels.add(id);
  },
  displayNotification: async (notification) => {
    const { id, title, body, android } = notification;
    if (!isEnabled() || !shade().channels.has(android.channelId)) return;
    shade().shown.set(id, notification);
    shade().posted.push({ id, title: fromHtml(title), body: fromHtml(body) });
  },
  cancelDisplayedNotifications: async () => shade().shown.clear(),
  getInitialNotification: async () => {
    const { launcher = null } = shade();
    delete shade().launcher;
    return launcher;
  },
};
