import ApiError, { isRefusal } from '../../api/ApiError.js';
import { photosLeft } from './items.js';
import { firstRun, LONGEST_RUN, sendable } from './order.js';
import { postRun } from './post.js';
import { createUploader } from './uploader.js';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
// The system does not always say when the network is back.
const OFFLINE_CHECK_MS = 60_000;

/**
 * Sends the ledger's items in order, and decides when to try again. Failures are kept in memory
 * only: starting the app is a reason to start again.
 */
export const createSender = (parts) => {
  const { client, ledger, outcomes, tabs, clock, isOffline, onChange, onRest } = parts;
  const uploader = createUploader(parts);
  const state = { isSending: false, sent: 0, pause: null, failures: new Map() };
  let cancelTimer = () => {};
  let longestRun = LONGEST_RUN;
  let isWanted = false;
  let isStopped = false;
  let running = null;

  const isOutOfTries = ({ id }) => state.failures.get(id)?.count > RETRY_DELAYS_MS.length;
  const nextItems = () => sendable(ledger.unsent(), isOutOfTries).map(uploader.complete);

  const pause = (reason, ms, itemId) => {
    cancelTimer();
    state.pause = { reason, itemId, nextTryAt: ms && clock.now() + ms };
    if (ms && !isStopped) cancelTimer = clock.after(ms, () => resume());
  };

  const serverAnswers = () => client.request({ url: '/health' }).then(Boolean, () => false);

  const backOff = async (item, error) => {
    if (error.code === 'signInAgain') return pause('signIn');
    if (error.status === 0 && isOffline()) return pause('offline', OFFLINE_CHECK_MS, item.id);
    const count = (state.failures.get(item.id)?.count ?? 0) + 1;
    state.failures.set(item.id, { count, error: error.toJSON() });
    const reason = error.status === 0 && error.code !== 'storageFull' ? 'unreachable' : 'failing';
    if (!isOutOfTries(item)) return pause(reason, RETRY_DELAYS_MS[count - 1], item.id);
    return (await serverAnswers()) || pause(reason, undefined, item.id);
  };

  /** Reads a run as it is stored now. A save is marked first, so that nothing merges into it. */
  const claim = async (run) => {
    const ids = run.map(({ id }) => id);
    const stored = await ledger.update(ids, (item) =>
      item.merges && !item.tried && !item.refusal ? { ...item, tried: true } : item,
    );
    const isReady = (item) => !item.refusal && photosLeft(item).length === 0;
    const items = stored.map(uploader.complete);
    return items.length === run.length && items.every(isReady) ? items : null;
  };

  const post = async (run) => {
    try {
      const results = await postRun(client, run);
      if (run.length === longestRun) longestRun = Math.min(longestRun * 2, LONGEST_RUN);
      return results;
    } catch (error) {
      if (run.length === 1) throw error;
      // One record may be to blame, or the link may not last that long: close in on it.
      longestRun = Math.ceil(run.length / 2);
      if (isRefusal(error)) return [];
      throw error;
    }
  };

  const forget = (id) => {
    state.failures.delete(id);
    uploader.forget(id);
  };

  const refuse = (id, error) => {
    forget(id);
    return outcomes.refuse(id, error);
  };

  const deliver = async (items) => {
    const [{ id }] = items;
    await uploader.uploadFor(items);
    while (ledger.wasBehind()) await ledger.catchUp();
    const ready = nextItems();
    if (ready[0]?.id !== id) return;
    // An item's last try is made alone, so that its badge is not another record's doing.
    const isLastTry = state.failures.get(id)?.count === RETRY_DELAYS_MS.length;
    // So is a try while offline, which follows every Submit and must cost next to nothing.
    const run = await claim(firstRun(ready, isLastTry || isOffline() ? 1 : longestRun));
    if (!run || isStopped) return;
    const results = await post(run);
    const confirmed = results.filter(({ error }) => !error);
    await outcomes.confirm(confirmed);
    confirmed.forEach(({ item }) => forget(item.id));
    state.sent += confirmed.length;
    const failed = results.filter(({ error }) => error);
    for (const { item, error } of failed) {
      if (isRefusal(error)) await refuse(item.id, error);
    }
    const held = failed.find(({ error }) => !isRefusal(error));
    if (held) await backOff(held.item, held.error);
  };

  const asApiError = (cause) =>
    cause instanceof ApiError ? cause : new ApiError({ code: 'storageFull', cause });

  const drain = async () => {
    await ledger.catchUp();
    for (let items = nextItems(); items.length > 0; items = nextItems()) {
      if (isStopped || state.pause) return;
      const [first] = items;
      state.isSending = true;
      onChange();
      await deliver(items)
        .catch((error) => (isRefusal(error) ? refuse(first.id, error) : Promise.reject(error)))
        .catch((error) => backOff(first, asApiError(error)));
    }
  };

  const run = async () => {
    while (isWanted && !isStopped && !state.pause) {
      isWanted = false;
      await tabs.lock('send', drain).catch(() => pause('failing', RETRY_DELAYS_MS[0]));
    }
    const { sent } = state;
    Object.assign(state, { isSending: false, sent: 0 });
    running = null;
    onRest(sent);
  };

  /** Sends what is ready, unless the queue is waiting for its next try. */
  const wake = () => {
    isWanted = true;
    running ??= Promise.resolve().then(run);
    return running;
  };

  const resume = () => {
    cancelTimer();
    state.pause = null;
    return wake();
  };

  // The item that we were waiting to retry may be discarded, or sent by another tab.
  ledger.subscribe(() => {
    const isGone = (id) => !ledger.get(id) || ledger.get(id).sent;
    if (state.pause?.itemId && isGone(state.pause.itemId)) resume();
  });

  return {
    state,
    isOutOfTries,
    resume,
    isWaitingForLink: () => !running && ['offline', 'unreachable'].includes(state.pause?.reason),
    /** A try costs nothing while offline, and the network may be back unannounced. */
    wake: () => (state.pause?.reason === 'offline' ? resume() : wake()),
    /** Forgets all failures and sends now, or once more after a try that is under way. */
    restart: async () => {
      const again = () => {
        state.failures.clear();
        return resume();
      };
      const wasRunning = running;
      await again();
      if (wasRunning && state.pause) await again();
    },
    stop: () => {
      isStopped = true;
      cancelTimer();
    },
  };
};
