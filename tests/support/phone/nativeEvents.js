import { DeviceEventEmitter } from 'react-native';
import { phone } from './phone';

const { processId } = phone;

/** False once the app that loaded this copy of the module has been killed. */
export const isAlive = () => processId === undefined || phone.processId === processId;

/** Sends the app an event as native code does. */
export const emit = (name, payload) => isAlive() && DeviceEventEmitter.emit(name, payload);

/** What React Native asks of every module that sends events. */
export const eventSource = { addListener: () => {}, removeListeners: () => {} };
