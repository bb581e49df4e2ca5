import { setImmediate as settle } from 'node:timers/promises';
import axios from 'axios';
import { openAccount } from '../../../src/services/account.js';
import { createLocks } from '../../../src/services/mutex.js';
import { createSignal } from '../../../src/services/signal.js';
import { createFakeClock } from './fakeClock.js';

const ANDROID_ROW_BYTES = 2_000_000;

const forever = () => new Promise(() => {});

/** AsyncStorage over a Map. As on Android, it stores UTF-8, and a 2 MB row cannot be read back. */
export const storageOn = (disk) => {
  const get = (key) => {
    if (disk.get(key)?.length > ANDROID_ROW_BYTES) throw new Error('Row too big for CursorWindow');
    return disk.get(key)?.toString() ?? null;
  };
  return {
    getItem: get,
    getMany: (keys) => Object.fromEntries(keys.map((key) => [key, get(key)])),
    getAllKeys: () => [...disk.keys()],
    setMany: (entries) =>
      Object.entries(entries).forEach(([key, text]) => disk.set(key, Buffer.from(text))),
    removeMany: (keys) => keys.forEach((key) => disk.delete(key)),
  };
};

export const photoFilesOn = (photos) => ({
  exists: (name) => photos.has(name),
  uploadPart: (name) => new File([photos.get(name)], name, { type: 'image/jpeg' }),
  readBase64: (name) => photos.get(name).toString('base64'),
  remove: (name) => photos.delete(name),
});

/**
 * A device that runs the app's real services against a real server. Each thing that they ask of it
 * passes through `device.intercept({ name, args, run })`, where a test can fail or delay it. Apps
 * that are launched together are tabs of one browser.
 */
export const createDevice = (server, { open = openAccount, clock = createFakeClock() } = {}) => {
  const lock = createLocks();
  const listeners = new Set();
  const device = {
    clock,
    disk: new Map(),
    photos: new Map(),
    requests: [],
    isOffline: false,
    intercept: ({ run }) => run(),
  };

  const underWay = new Set();
  const transport = (request) => {
    if (device.isOffline) return Promise.reject(new Error('No network'));
    const reply = axios({ ...request, proxy: false, maxRedirects: 0 }).finally(() =>
      underWay.delete(reply),
    );
    underWay.add(reply);
    return reply;
  };

  /** Resolves once the app is waiting for nothing but time. */
  device.idle = async () => {
    do await Promise.allSettled(underWay).then(() => settle());
    while (underWay.size > 0);
  };

  device.launch = (person, credentials) => {
    const app = { isAlive: true };
    app.tokens = { token: person.token, refreshToken: person.refreshToken };
    const death = new Promise((resolve) => {
      app.kill = () => {
        app.isAlive = false;
        resolve();
      };
    });

    /** A killed app's calls neither happen nor return. */
    const perform =
      (name, action) =>
      async (...args) => {
        if (!app.isAlive) return forever();
        if (name === 'request') device.requests.push(args[0]);
        const call = async () =>
          device.intercept({ name, args, app, run: async () => action(...args) });
        return call().finally(() => app.isAlive || forever());
      };
    const performed = (methods) =>
      Object.fromEntries(Object.entries(methods).map(([name, run]) => [name, perform(name, run)]));

    const joinTabs = (group) => {
      const heard = createSignal();
      // Messages may be late, but they arrive in order.
      const tab = { group, inbox: [] };
      tab.hearNext = perform('hear', () => heard.emit(tab.inbox.shift()));
      return {
        lock: (name, work) =>
          new Promise((resolve, reject) => {
            lock(
              `${group}/${name}`,
              () => app.isAlive && Promise.race([work().then(resolve, reject), death]),
            );
          }),
        announce: (message) =>
          [...listeners]
            .filter((other) => other !== tab && other.group === group)
            .forEach((other) => {
              other.inbox.push(message);
              other.hearNext();
            }),
        listen: (listener) => {
          heard.subscribe(listener);
          listeners.add(tab);
        },
        leave: () => listeners.delete(tab),
      };
    };

    const after = (ms, action) => {
      const cancel = clock.after(ms, () => app.isAlive && action());
      death.then(cancel);
      return cancel;
    };

    app.device = {
      joinTabs,
      clock: { now: clock.now, after },
      storage: performed(storageOn(device.disk)),
      photoFiles: performed(photoFilesOn(device.photos)),
      transport: perform('request', transport),
      isOffline: () => device.isOffline,
    };
    const account = open({
      serverUrl: server.url,
      userId: person.id,
      device: app.device,
      refreshReads: () => {},
      credentials: credentials ?? {
        get: () => app.tokens,
        replace: (_, tokens) => Object.assign(app, { tokens }),
      },
    });
    return Object.assign(app, account);
  };

  return device;
};
