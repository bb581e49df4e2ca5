import { MAX_BATCH_RECORDS } from '../../../domain/limits.js';
import ApiError, { isRefusal } from '../../api/ApiError.js';
import { createSignal } from '../signal.js';
import { photosLeft } from './items.js';
import { firstBatch, sendable } from './order.js';
import { postBatch } from './post.js';
import { createRetries } from './retries.js';
import { createUploader } from './uploader.js';

/**
 * Sends the waiting items in order: an item's photos, then the item together with those after it
 * that can share its request. It stops when none is left or when retries.js says to pause.
 */
export const createSender = (parts) => {
  const { items, replies, tabs, isOffline, onChange, onIdle } = parts;
  const hurry = createSignal();
  const client = { request: (request) => parts.client.request({ ...request, hurry }) };
  const uploader = createUploader({ ...parts, client });
  const retries = createRetries({ ...parts, client, onDue: () => wake() });
  /** While sending: the `ids` of all items that have been ready to go, and how many were `sent`. */
  let round = null;
  let batchSize = MAX_BATCH_RECORDS;
  let isWanted = false;
  let isStopped = false;
  let running = null;

  const nextItems = () => sendable(items.unsent(), retries.isSkipped).map(uploader.complete);

  /** Reads a batch as it is stored now. A save is marked first, so that nothing merges into it. */
  const claim = async (batch) => {
    const ids = batch.map(({ id }) => id);
    const stored = await items.update(ids, (item) =>
      item.merges && !item.tried && item.state === 'waiting' ? { ...item, tried: true } : item,
    );
    const isReady = (item) => item.state === 'waiting' && photosLeft(item).length === 0;
    const claimed = stored.map(uploader.complete);
    return claimed.length === batch.length && claimed.every(isReady) ? claimed : null;
  };

  const post = async (batch) => {
    try {
      const results = await postBatch(client, batch);
      if (batch.length === batchSize) batchSize = Math.min(batchSize * 2, MAX_BATCH_RECORDS);
      return results;
    } catch (error) {
      if (batch.length === 1) throw error;
      // One record may be to blame, or the link may not last that long: close in on it.
      batchSize = Math.ceil(batch.length / 2);
      if (isRefusal(error)) return [];
      throw error;
    }
  };

  const forget = (id) => {
    retries.forget(id);
    uploader.forget(id);
  };

  const refuse = (id, error) => {
    forget(id);
    return replies.refuse(id, error);
  };

  const deliver = async (waiting) => {
    const [first] = waiting;
    await uploader.uploadFor(waiting);
    while (items.wasBehind()) await items.catchUp();
    const ready = nextItems();
    if (ready[0]?.id !== first.id) return;
    // A try while offline follows every Submit, and must cost next to nothing.
    const size = retries.goesAlone(first) || isOffline() ? 1 : batchSize;
    const batch = await claim(firstBatch(ready, size));
    if (!batch || isStopped) return;
    const results = await post(batch);
    const confirmed = results.filter(({ error }) => !error);
    await replies.confirm(confirmed);
    confirmed.forEach(({ item }) => forget(item.id));
    round.sent += confirmed.length;
    const failed = results.filter(({ error }) => error);
    for (const { item, error } of failed) {
      if (isRefusal(error)) await refuse(item.id, error);
    }
    const held = failed.find(({ error }) => !isRefusal(error));
    if (held) await retries.noteFailure(held.item, held.error);
  };

  const asApiError = (cause) =>
    cause instanceof ApiError ? cause : new ApiError({ code: 'storageFailed', cause });

  const sendAll = async () => {
    await parts.catchUp();
    for (let waiting = nextItems(); waiting.length > 0; waiting = nextItems()) {
      if (isStopped || retries.pause()) return;
      const [first] = waiting;
      round ??= { ids: new Set(), sent: 0 };
      for (const { id } of waiting) round.ids.add(id);
      onChange();
      await deliver(waiting)
        .catch((error) => (isRefusal(error) ? refuse(first.id, error) : Promise.reject(error)))
        .catch((error) => retries.noteFailure(first, asApiError(error)));
    }
  };

  const run = async () => {
    while (isWanted && !isStopped && !retries.pause()) {
      isWanted = false;
      await tabs.lock('send', sendAll).catch(retries.pauseForStorage);
    }
    const sent = round?.sent ?? 0;
    round = null;
    running = null;
    onIdle(sent);
  };

  /** Sends what is ready, unless the queue is waiting for its next try. */
  const wake = () => {
    isWanted = true;
    running ??= Promise.resolve().then(run);
    return running;
  };

  const startAfresh = () => {
    retries.reset();
    return wake();
  };

  // The item that we were waiting to retry may be discarded, or dealt with by another tab.
  items.subscribe(() => {
    const id = retries.pause()?.itemId;
    if (id && items.get(id)?.state !== 'waiting') retries.resume();
  });

  return {
    retries,
    round: () => round,
    /** Gives the requests under way only a moment more to show that they are moving. */
    hurry: () => hurry.emit(),
    /** A try costs nothing while offline, and the network may be back unannounced. */
    wake: () => (retries.pause()?.reason === 'offline' ? retries.resume() : wake()),
    /** A good reply to any other request shows that the server is back, so the wait can end. */
    noteAnswer: () => {
      if (retries.pause() && !running) retries.resume();
    },
    /** Forgets all failures and sends now, or once more after a try that is under way. */
    restart: async () => {
      const wasRunning = running;
      await startAfresh();
      if (wasRunning && retries.pause()) await startAfresh();
    },
    stop: () => {
      isStopped = true;
      retries.stop();
      // The next account to open needs the lock that a hung request would keep.
      hurry.emit();
    },
  };
};
