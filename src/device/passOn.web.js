import { Clipboard } from 'react-native-web';

/** How this device hands a short text to another app. */
export const passOnVerb = 'copy';

// Unlike navigator.clipboard, this works on plain HTTP too.
export const passOn = async (text) => Clipboard.setString(text);
