import { createSignal } from '../signal.js';
import { createAccessCheck } from './accessCheck.js';
import { createFixes } from './fixes.js';
import { isConflict, toItem } from './items.js';
import { createItemStore } from './itemStore.js';
import { createMerger } from './merging.js';
import { createReplyHandler } from './replies.js';
import { createSender } from './sender.js';
import { describeQueue } from './status.js';
import { createWaiters } from './waiters.js';

// A tab sends its own writes, so that its screens hear the replies. But it may be closed first.
const TAKE_OVER_MS = 30_000;

/**
 * One user's queue of writes. Every write is stored before it is sent, and stays until the server
 * confirms it or the user discards it. items.js describes what is stored.
 *
 * The queue takes its storage (`store`, `photoFiles`, `tabs`), its transport (`client`,
 * `isOffline`) and its `clock` as arguments, so tests can fail or delay any of them.
 */
export const createQueue = (parts) => {
  const { clock, tabs } = parts;
  const items = createItemStore(parts);
  const merger = createMerger(items);
  const waiters = createWaiters(clock);
  const replies = createReplyHandler({ ...parts, items, waiters });
  const changed = createSignal();
  const idle = createSignal();
  let status = null;
  let loading = null;
  let isLoaded = false;
  let rereads = 0;
  let cancelTakeOver = () => {};

  const onChange = () => {
    status = null;
    changed.emit();
  };
  const onIdle = (sent) => {
    waiters.release();
    onChange();
    idle.emit(sent);
  };
  const catchUp = async () => {
    await items.catchUp();
    if (isLoaded) return;
    isLoaded = true;
    merger.adoptAll();
    onChange();
  };
  const sender = createSender({ ...parts, items, replies, catchUp, onChange, onIdle });
  const access = createAccessCheck({ ...parts, items, onAllowed: sender.wake });
  items.subscribe(onChange);

  const followOtherTab = async (ids) => {
    rereads += 1;
    onChange();
    await items.reread(ids);
    rereads -= 1;
    onChange();
    cancelTakeOver();
    const isLeft = items.all().some(({ state }) => state === 'waiting');
    if (isLeft) cancelTakeOver = clock.after(TAKE_OVER_MS, sender.wake);
  };
  tabs.listen(({ queueItems }) => queueItems && followOtherTab(queueItems));

  // The account that this user had open a moment ago may still be storing a record.
  const afterWritesUnderWay = () => items.transaction(async () => {});

  const load = () => {
    // If this fails, the sender meets the same failure and tries again.
    loading ??= afterWritesUnderWay()
      .then(catchUp)
      .catch(() => {});
    return loading;
  };

  return {
    ...createFixes({ ...parts, items, merger, replies, sender }),
    items,
    load,
    subscribe: changed.subscribe,
    /** Calls back, with the number of items sent, whenever sending stops. */
    onIdle: idle.subscribe,
    status: () => {
      status ??= { ...describeQueue(items, sender), isLoaded: isLoaded && rereads === 0 };
      return status;
    },
    isSending: () => Boolean(sender.round()),
    wake: sender.wake,
    hurry: sender.hurry,
    noteAnswer: sender.noteAnswer,
    checkAccess: access.check,
    /** Starts the tries again, for when the network or the user is back. */
    restart: async () => {
      await sender.restart();
      await access.check();
    },
    stop: () => {
      sender.stop();
      access.stop();
      waiters.release();
    },

    /** Stores a write within a transaction, in one step with an `other` change to the storage. */
    add: (trx, write, arg, other) => merger.add(trx, toItem(write, arg, clock.now()), other),

    /** Stores a write, then waits a moment for the server: see `useWrite`. */
    send: async (write, arg, options) => {
      await load();
      const item = toItem(write, arg, clock.now());
      const { outcome } = await items.transaction(async (trx) => {
        await merger.add(trx, item);
        // Now, so that a round of sending that is about to end does not give up on this item.
        sender.wake();
        const isStuck = items.all().some((one) => one.record === item.record && isConflict(one));
        return {
          outcome: isStuck ? { queued: true, conflict: true } : waiters.wait(item.id, options),
        };
      });
      return outcome;
    },

    /** Removes the receipts that lists downloaded at this value of the counter make needless. */
    forgetSent: async (upTo, isKept = () => false) => {
      // An open editor still needs its last receipt, to learn the revision from.
      const isNeeded = ({ id, record, revision, document }) =>
        document && revision !== undefined && merger.ownIds(record).includes(id);
      const old = items
        .all()
        .filter((item) => item.sent <= upTo && !isNeeded(item) && !isKept(item));
      if (old.length === 0) return;
      // The app may have been killed before it could delete them.
      await replies.removePhotos(old);
      await items.transaction((trx) => trx.commit({ remove: old.map(({ id }) => id) }));
    },
  };
};
