import { createClient } from '../api/client.js';
import { createDownload } from './download.js';
import { createDrafts } from './drafts.js';
import { createQueue } from './queue/queue.js';
import { createReader } from './reader.js';
import { createRecordStore } from './recordStore.js';

/** Refreshes the reads that sent or refused writes touch, once for each spell of sending. */
const refreshAfterSending = (queue, refreshReads) => {
  const names = new Set();
  const flush = () => {
    if (names.size > 0) refreshReads([...names]);
    names.clear();
  };
  queue.onRest(flush);
  queue.ledger.subscribe((items) => {
    items
      .filter(({ sent, refusal }) => sent || refusal)
      .forEach(({ refreshes }) => refreshes.forEach((name) => names.add(name)));
    if (!queue.isSending()) flush();
  });
};

/**
 * Everything that belongs to one user on one server. Nothing in it is shared with the next person
 * to sign in, so a request still under way can never go out in their name.
 */
export const openAccount = ({ serverUrl, userId, credentials, device, fieldKit, refreshReads }) => {
  const { storage, photoFiles, clock, transport, isOffline } = device;
  const owner = `${userId}@${serverUrl}`;
  const store = createRecordStore(storage, owner);
  const tabs = device.joinTabs(owner);
  let isClosed = false;

  const client = createClient({
    ...{ serverUrl, clock, transport, onAnswer: () => queue.noteAnswer() },
    credentials: { ...credentials, get: () => (isClosed ? null : credentials.get()) },
  });
  const queue = createQueue({ client, store, tabs, photoFiles, clock, isOffline });
  const drafts = createDrafts({ store, queue, tabs, photoFiles, clock });
  const reader = createReader({ client, store, clock, fieldKit });
  const download = createDownload({ reader, store, queue, clock, fieldKit });

  tabs.listen((news) => {
    if (news.drafts) drafts.noteChange();
    if (news.queueItems) queue.ledger.reread(news.queueItems);
  });

  return {
    ...{ owner, serverUrl, client, store, queue, drafts, reader, download, refreshReads },
    // Sending comes first: on a bad link, unsent records matter more than fresh lists.
    start: async ({ isSignIn }) => {
      await Promise.all([queue.load(), download.load()]);
      refreshAfterSending(queue, refreshReads);
      await queue.wake();
      await (isSignIn ? download.run() : download.runIfDue());
    },
    /** For when the network or the user is back. */
    resume: async () => {
      refreshReads();
      await queue.restart();
      await download.runIfDue();
    },
    /** For when the user asks: refused items get another try too. */
    syncNow: async () => {
      refreshReads();
      await queue.retryAll();
      await download.run();
    },
    close: () => {
      isClosed = true;
      queue.stop();
      tabs.leave();
    },
  };
};
