import Toast from 'react-native-toast-message';
import { errorText } from '../i18n/errorText';

let showing = null;

const show = (message) => {
  const onHide = () => {
    if (showing === message) showing = null;
  };
  showing = message;
  Toast.show({ ...message, onHide });
};

/** Says briefly that something worked. */
export const toast = (text) => show({ type: 'good', text1: text });

/** Says why an action failed, where it has no form to show that on. */
export const toastError = (error) =>
  show({ type: 'error', text1: errorText(error), visibilityTime: 7000 });

/** Shows the present toast again, on what is now on top. */
export const passToastOn = () => {
  if (showing) show(showing);
};
