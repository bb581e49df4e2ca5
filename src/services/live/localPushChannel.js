import { newId } from '../newId.js';
import { createSignal } from '../signal.js';
import { inBatches } from './inBatches.js';

const RECORD = 'push';
const CATCH_UP = { url: '/notifications', params: { read: false, limit: 100 } };
const REMEMBERED_IDS = 300;
// An item can be committed a little after a newer one, so recent ones are told apart by id.
const OVERLAP_MS = 60_000;

const timeOf = ({ createdAt }) => Date.parse(createdAt);

/**
 * The PushChannel that needs no vendor, and so reaches only a running app. `register()` records
 * this device and gives its token. `onMessage(handler)` calls back with notifications, oldest
 * first, each once per device: those from the socket, and those that came while it was down.
 */
export const createLocalPushChannel = ({ account, socket, clock, platform, lock }) => {
  const { client, store } = account;
  const messages = createSignal();
  let isCaughtUp = false;

  /** Changes what this device remembers, which browser tabs share. */
  const withMemory = (change) =>
    lock(RECORD, async () => {
      const stored = await store.read(RECORD);
      const memory = { token: `local:${newId()}`, since: 0, ids: [], ...stored };
      const result = change(memory);
      const { token, since, ids } = memory;
      // With no room to remember, an item may be shown again, which is better than never.
      await store.commit({ put: { [RECORD]: { token, since, ids } } }).catch(() => {});
      return result;
    });

  const arrivals = inBatches(clock, async (items) => {
    // Moving `since` on before the catch-up has come would skip what it brings.
    const mayMoveOn = isCaughtUp;
    const unseen = await withMemory((memory) => {
      const known = new Set(memory.ids);
      const fresh = items.filter(
        (item) =>
          timeOf(item) > memory.since - OVERLAP_MS && !known.has(item.id) && known.add(item.id),
      );
      memory.ids = [...known].slice(-REMEMBERED_IDS);
      if (mayMoveOn) memory.since = Math.max(memory.since, ...items.map(timeOf));
      return fresh;
    });
    if (unseen.length > 0) messages.emit(unseen);
  });

  socket.on('notification:new', arrivals.add);
  socket.on('connect', async () => {
    isCaughtUp = false;
    const reply = await client.request(CATCH_UP).catch(() => null);
    isCaughtUp = Boolean(reply);
    if (reply?.data.items.length > 0) arrivals.add(...reply.data.items.reverse());
  });

  return {
    register: async () => {
      const pushToken = await withMemory(({ token }) => token);
      await client.request({ method: 'PUT', url: '/devices', data: { pushToken, platform } });
      return pushToken;
    },
    onMessage: messages.subscribe,
    close: arrivals.stop,
  };
};
