import { Platform } from 'react-native';

const CLOSING_MS = 150;

/**
 * iOS refuses to show a modal, a picker or a share sheet while a modal is closing, and of two modals
 * that close at once it leaves one, unseen, to swallow every touch. There they must take turns.
 */
export const modalsTakeTurns = () => Platform.OS === 'ios';

/** Runs an action once a modal that was just closed is out of its way. Elsewhere that is at once. */
export const afterModalCloses = (action) => {
  if (modalsTakeTurns()) setTimeout(action, CLOSING_MS);
  else action();
};
