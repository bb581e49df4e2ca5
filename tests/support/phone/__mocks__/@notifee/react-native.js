import { NativeModules } from 'react-native';
import NotifeeApiModule from '../../nativeModules/NotifeeApiModule';

// The library's own code runs. It looks for its native half here, and not among the turbo modules.
NativeModules.NotifeeApiModule = NotifeeApiModule;

const library = jest.requireActual('@notifee/react-native');

export const { AndroidImportance, AndroidStyle, AuthorizationStatus, EventType } = library;
export default library.default;
