const GAP_MS = 2000;

/**
 * Makes `{ add, stop }`, which hand values to `handle` in batches at least two seconds apart. A
 * value that follows a pause needs no timer, since Android stops those in the background.
 */
export const inBatches = (clock, handle) => {
  let waiting = [];
  let lastAt = -Infinity;
  let cancel = null;

  const stop = () => {
    cancel?.();
    cancel = null;
  };
  const flush = () => {
    const batch = waiting;
    waiting = [];
    lastAt = clock.now();
    stop();
    handle(batch);
  };
  const add = (...values) => {
    waiting.push(...values);
    const elapsed = clock.now() - lastAt;
    if (elapsed >= GAP_MS || elapsed < 0) flush();
    else cancel ??= clock.after(GAP_MS - elapsed, flush);
  };
  return { add, stop };
};
