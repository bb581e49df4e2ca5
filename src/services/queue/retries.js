const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
// The system does not always say when the network is back.
const OFFLINE_CHECK_MS = 45_000;
// With the 30 s that a check itself may hang, a returning link is noticed within a minute.
const LINK_CHECK_MS = 20_000;

const delayAfter = (count) => RETRY_DELAYS_MS[Math.min(count, RETRY_DELAYS_MS.length) - 1];

const hadNoAnswer = ({ code }) => ['unreachable', 'timedOut', 'notOurServer'].includes(code);
const isOutage = (error) => hadNoAnswer(error) || [502, 503, 504].includes(error.status);

/**
 * Decides when the queue tries again after a failure, and calls `onDue` then. It never gives up.
 *
 * A failure pauses the whole queue, which keeps the order. Once an item is out of its three
 * retries while the server is seen to answer, the item itself is the trouble: later ones skip it,
 * and it goes on being tried by itself. All this is in memory, so starting the app starts afresh.
 */
export const createRetries = ({ client, clock, isOffline, onDue }) => {
  /** By item id: `{ count, error, skips }`, and `nextTryAt` and `cancel` while it is skipped. */
  const failures = new Map();
  let pause = null;
  let cancelWait = () => {};
  let cancelCheck = () => {};
  let isStopped = false;

  const after = (ms, action) => (isStopped ? () => {} : clock.after(ms, action));

  const serverAnswers = () =>
    client.request({ url: '/health' }).then(
      ({ data }) => data.status === 'ok',
      () => false,
    );

  const endPause = () => {
    cancelWait();
    cancelCheck();
    pause = null;
  };

  const resume = () => {
    endPause();
    return onDue();
  };

  const pauseFor = (reason, ms, itemId) => {
    endPause();
    pause = { reason, itemId, nextTryAt: ms && clock.now() + ms };
    if (ms) cancelWait = after(ms, resume);
  };

  const watchLink = (watched) => {
    cancelCheck = after(LINK_CHECK_MS, async () => {
      const isBack = await serverAnswers();
      if (pause !== watched) return;
      if (isBack) resume();
      else watchLink(watched);
    });
  };

  const skip = (failure) => {
    failure.skips += 1;
    const ms = delayAfter(failure.skips);
    failure.nextTryAt = clock.now() + ms;
    failure.cancel = after(ms, () => {
      failure.nextTryAt = undefined;
      onDue();
    });
  };

  const triesOf = ({ id }) => failures.get(id)?.count ?? 0;
  const isOutOfTries = (item) => triesOf(item) > RETRY_DELAYS_MS.length;

  const noteFailure = async (item, error) => {
    if (error.code === 'signInAgain') return pauseFor('signIn');
    if (error.status === 0 && isOffline()) return pauseFor('offline', OFFLINE_CHECK_MS, item.id);
    const count = triesOf(item) + 1;
    const failure = { count, error: error.toJSON(), skips: failures.get(item.id)?.skips ?? 0 };
    failures.set(item.id, failure);
    if (isOutOfTries(item) && (await serverAnswers())) return skip(failure);
    failure.skips = 0;
    pauseFor(hadNoAnswer(error) ? 'unreachable' : 'failing', delayAfter(count), item.id);
    return count > 1 && isOutage(error) && watchLink(pause);
  };

  const forget = (id) => {
    failures.get(id)?.cancel?.();
    failures.delete(id);
  };

  const reset = () => {
    [...failures.keys()].forEach(forget);
    endPause();
  };

  return {
    ...{ noteFailure, resume, forget, reset, isOutOfTries },
    /** Why the whole queue waits, if it does: `{ reason, nextTryAt, itemId }`. */
    pause: () => pause,
    pauseForStorage: () => pauseFor('failing', RETRY_DELAYS_MS[0]),
    failureOf: ({ id }) => failures.get(id),
    isSkipped: ({ id }) => failures.get(id)?.nextTryAt !== undefined,
    /** From its last retry on, an item goes alone, so that its badge is not another's doing. */
    goesAlone: (item) => triesOf(item) >= RETRY_DELAYS_MS.length,
    stop: () => {
      isStopped = true;
      reset();
    },
  };
};
