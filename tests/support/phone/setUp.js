/* eslint-disable import-x/no-dynamic-require, no-underscore-dangle --
   Each start of the app loads its own copy of these, through React Native's own hook. */
import { readdirSync } from 'node:fs';

// A file in nativeModules/ stands for the native module of its name. The library's real
// JavaScript then runs on top of it. Files in __mocks__/ replace whole packages instead.
const doubles = readdirSync(`${__dirname}/nativeModules`);
globalThis.__turboModuleProxy = (name) =>
  doubles.includes(`${name}.js`) ? require(`./nativeModules/${name}`).default : undefined;

// The preset replaces these with functions that do nothing.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

const NETWORK_GLOBALS = {
  XMLHttpRequest: 'Network/XMLHttpRequest',
  FormData: 'Network/FormData',
  WebSocket: 'WebSocket/WebSocket',
};
Object.entries(NETWORK_GLOBALS).forEach(([name, file]) =>
  Object.defineProperty(globalThis, name, {
    configurable: true,
    get: () => require(`react-native/Libraries/${file}`).default,
  }),
);
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });
globalThis.self = globalThis;
