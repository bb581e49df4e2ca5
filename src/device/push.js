import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL = 'notifications';

/** A phone may ask for permission unprompted. */
export const asksAtSignIn = true;

/** 'granted', 'denied' or 'undecided'. With `ask`, the user may be prompted. */
export const pushAccess = async ({ ask } = {}) => {
  const settings = await (ask ? notifee.requestPermission() : notifee.getNotificationSettings());
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  return settings.authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
};

/** On Android, notifee reads text as HTML. */
const asText = (text) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

/** Shows a system notification, or quietly replaces the one with this id. */
export const showPush = async ({ id, title, body, data, channelName }) => {
  await notifee.createChannel({
    id: CHANNEL,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
  });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: {
      channelId: CHANNEL,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asText(body) } }),
    },
  });
};

export const clearPushes = () => notifee.cancelDisplayedNotifications();

// A press can start the app, and so come before anything listens.
let onPress = null;
let unheard = null;

const notePress = ({ notification }) => {
  if (onPress) onPress(notification.data);
  else unheard = notification.data;
};
const noteEvent = async ({ type, detail }) => type === EventType.PRESS && notePress(detail);

notifee.onForegroundEvent(noteEvent);
notifee.onBackgroundEvent(noteEvent);
notifee.getInitialNotification().then((initial) => initial && notePress(initial));

/** Calls back with the `data` of a notification that is pressed, and returns a function to stop. */
export const watchPushPresses = (listener) => {
  onPress = listener;
  if (unheard) listener(unheard);
  unheard = null;
  return () => {
    onPress = null;
  };
};
