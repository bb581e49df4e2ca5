import { Share } from 'react-native';

/** How this device hands a short text to another app. */
export const passOnVerb = 'share';

export const passOn = (text) => Share.share({ message: text });
