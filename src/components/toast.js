import Toast from 'react-native-toast-message';
import { errorText } from '../i18n/errorText';

/** Says briefly that something worked. */
export const toast = (text) => Toast.show({ type: 'good', text1: text });

/** Says why an action failed, where it has no form to show that on. */
export const toastError = (error) =>
  Toast.show({ type: 'error', text1: errorText(error), visibilityTime: 7000 });
