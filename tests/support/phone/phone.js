import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

globalThis.phoneUnderTest ??= {};

/**
 * The phone that the doubles stand for. It outlives a restart of the app, which loads every module
 * afresh, and is wiped between tests. A double may keep more state of its own on it.
 */
export const phone = globalThis.phoneUnderTest;

export const wipePhone = () => {
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
  Object.keys(phone).forEach((key) => delete phone[key]);
};

export const resetPhone = () => {
  wipePhone();
  Object.assign(phone, {
    /** The values that react-native-config reads from .env. */
    config: {},
    online: true,
    /** The only addresses that requests may go to. */
    origins: [],
    /** A way to cut each open connection. */
    connections: new Set(),
    /** What the app did that fails a journey. */
    problems: [],
    /** AsyncStorage's databases, each a Map. */
    storage: {},
    storageFull: false,
    /** A real folder, for the app's files. */
    folder: mkdtempSync(path.join(tmpdir(), 'fieldframe-phone-')),
    /** Each is 'granted' or 'denied': the user's answer when asked. */
    permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
    /** `{ lat, lng, accuracyM }`, or nothing while there is no fix. */
    position: undefined,
    /** Paths of the files that the camera will take next. */
    photos: [],
    /** The link that started the app, and those that the app asked the system to open. */
    initialUrl: null,
    openedUrls: [],
    /** Set by each start of the app in a journey, so that doubles can ignore a killed one. */
    processId: undefined,
  });
};

/** Whether the app may and can reach this address. */
export const canReach = (url) => {
  const allowed = phone.origins.includes(new URL(url.replace(/^ws/, 'http')).origin);
  if (!allowed) phone.problems.push(`Request to another host: ${url}`);
  return allowed && phone.online;
};

export const cutConnections = () => [...phone.connections].forEach((cut) => cut());
