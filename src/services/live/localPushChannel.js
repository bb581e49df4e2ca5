import { inbox } from '../../api/notifications.js';
import { newId } from '../newId.js';
import { createSignal } from '../signal.js';
import { inBatches } from './inBatches.js';

const RECORD = 'push';
const REMEMBERED_IDS = 300;
// An item can be committed a little after a newer one, so recent ones are told apart by id.
const OVERLAP_MS = 60_000;

const timeOf = ({ createdAt }) => Date.parse(createdAt);
const keyOf = ({ id, count }) => (count > 1 ? `${id} ${count}` : id);

/**
 * The PushChannel that needs no vendor, and so reaches only a running app. `register()` records
 * this device and gives its token. `onMessage(handler)` calls back with notifications, oldest
 * first, each once per device: those from the socket, and any that it missed and a sync found.
 */
export const createLocalPushChannel = ({ account, socket, clock, platform, lock }) => {
  const { client, store, reader, download } = account;
  const messages = createSignal();
  let inboxPosition;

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
    const unseen = await withMemory((memory) => {
      const known = new Set(memory.ids);
      const isNew = (item) => !known.has(keyOf(item)) && known.add(keyOf(item));
      const fresh = items.filter((item) => timeOf(item) > memory.since - OVERLAP_MS && isNew(item));
      memory.ids = [...known].slice(-REMEMBERED_IDS);
      // The socket may have skipped items, so only the inbox shows that all older ones have come.
      const synced = items.filter(({ isFromInbox }) => isFromInbox);
      memory.since = Math.max(memory.since, ...synced.map(timeOf));
      return fresh;
    });
    if (unseen.length > 0) messages.emit(unseen);
  });

  socket.on('notification:new', async (item) => {
    // Whoever is alerted to a task or a rejection may have lost the link by the time they open it.
    if (item.trigger !== 'submission_received') await download.check();
    arrivals.add(item);
  });
  const stopCatchingUp = download.subscribe(async () => {
    const copy = download.status().isCurrent && (await reader.stored(inbox, {}));
    if (!copy?.mark || copy.mark.position === inboxPosition) return;
    inboxPosition = copy.mark.position;
    const unread = copy.data.filter(({ read }) => !read).reverse();
    if (unread.length > 0) arrivals.add(...unread.map((item) => ({ ...item, isFromInbox: true })));
  });

  return {
    register: async () => {
      const pushToken = await withMemory(({ token }) => token);
      await client.request({ method: 'PUT', url: '/devices', data: { pushToken, platform } });
      return pushToken;
    },
    onMessage: messages.subscribe,
    close: () => {
      stopCatchingUp();
      arrivals.stop();
    },
  };
};
