import { Linking } from 'react-native';

/** How a page outside the app leads back to it: here, through a fieldframe:// link. */
export const returnTo = 'phone';

export const openPage = (url) => Linking.openURL(url);
