import { createDownload } from './download.js';
import { openOutbox } from './outbox.js';
import { createReader } from './reader.js';
import { createRegisterCopies } from './registers/registerCopies.js';
import { createChangeFeed } from './sync/changeFeed.js';

/**
 * Makes the function to call when the server may have changes. Sending comes first: on a bad link,
 * unsent records matter more than fresh lists. So during sending it waits for the queue to stop.
 */
const checkAfterSending = (queue, download) => {
  let isWanted = false;
  const checkIfWanted = () => {
    if (isWanted) download.check();
    isWanted = false;
  };
  queue.onIdle(checkIfWanted);
  return () => {
    isWanted = true;
    if (!queue.isSending()) checkIfWanted();
  };
};

/** The outbox of the person who is using the device, and all that they read from their server. */
export const openAccount = ({ refreshReads, ...signIn }) => {
  const outbox = openOutbox(signIn);
  const { queue } = outbox;
  const parts = { ...outbox, clock: signIn.device.clock };
  const feed = createChangeFeed(parts);
  const reader = createReader({ ...parts, feed });
  const registers = createRegisterCopies({ ...parts, feed, reader });
  const download = createDownload({ ...parts, feed, reader, registers, refreshReads });
  const checkForChanges = checkAfterSending(queue, download);

  /** Deletes all copies but the forms. If that fails, the next start tries again. */
  const forgetIfSessionEnded = () =>
    signIn.credentials.get() || Promise.allSettled([feed.reset(), registers.forgetAll()]);
  outbox.onSessionEnd(forgetIfSessionEnded);
  feed.subscribe(({ hasNewRoles }) => hasNewRoles && queue.checkAccess());

  return {
    ...outbox,
    ...{ feed, reader, registers, download, refreshReads, checkForChanges, forgetIfSessionEnded },
    start: async () => {
      await Promise.all([queue.load(), download.load()]);
      await forgetIfSessionEnded();
      queue.items.subscribe((items) => {
        if (items.some(({ sent, refusal }) => sent || refusal)) checkForChanges();
      });
      await queue.wake();
      await download.run();
    },
    /** For when the network or the user is back. */
    resume: async () => {
      refreshReads();
      await queue.restart();
      await download.check();
    },
    /** For when the user asks: refused items get another try too. */
    syncNow: async () => {
      refreshReads();
      await queue.retryAll();
      await download.run();
    },
    close: () => {
      download.stop();
      outbox.close();
    },
  };
};
