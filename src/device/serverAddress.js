import Config from 'react-native-config';

/** The address that the build was given, which the user may change at sign-in. */
export const defaultServerUrl = Config.SERVER_URL ?? '';
export const canChooseServer = true;
