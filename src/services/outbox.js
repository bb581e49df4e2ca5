import { createClient } from '../api/client.js';
import { createDrafts } from './drafts.js';
import { createQueue } from './queue/queue.js';
import { createRecordStore } from './recordStore.js';
import { createSignal } from './signal.js';

/** The name under which a device files everything of one user on one server. */
export const ownerOf = ({ userId, serverUrl }) => `${userId}@${serverUrl}`;

export const readOwner = (owner) => {
  const [userId] = owner.split('@', 1);
  return { userId, serverUrl: owner.slice(userId.length + 1) };
};

/**
 * One user's unsent work on one server, and the means to send it. Each outbox has a client with its
 * own user's tokens, so nothing in it can go out in the name of whoever is holding the phone.
 */
export const openOutbox = ({ serverUrl, userId, credentials, device }) => {
  const { storage, photoFiles, clock, transport, isOffline } = device;
  const owner = ownerOf({ userId, serverUrl });
  const store = createRecordStore(storage, owner);
  const tabs = device.joinTabs(owner);
  const sessionEnded = createSignal();
  let isClosed = false;

  const client = createClient({
    ...{ serverUrl, clock, transport, onAnswer: () => queue.noteAnswer() },
    credentials: {
      get: () => (isClosed ? null : credentials.get()),
      replace: (old, tokens) => {
        credentials.replace(old, tokens);
        if (!credentials.get()) sessionEnded.emit();
      },
    },
  });
  const queue = createQueue({ client, store, tabs, photoFiles, clock, isOffline });
  const drafts = createDrafts({ store, queue, tabs, photoFiles, clock });

  return {
    ...{ owner, serverUrl, client, store, tabs, queue, drafts },
    /** Calls back when the server refuses to renew the sign-in. */
    onSessionEnd: sessionEnded.subscribe,
    close: () => {
      isClosed = true;
      queue.stop();
      tabs.leave();
    },
  };
};
