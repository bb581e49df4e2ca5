const STALL_MS = 30_000;
const HURRIED_MS = 3000;

// Upload progress counts the bytes handed to the system, which may hold this many unsent. They
// leave in silence, so they get the time that the slowest useful link would need.
const SYSTEM_BUFFER_BYTES = 512_000;
const SLOWEST_BYTES_PER_MS = 2;

/**
 * Gives axios options that abort a request once it stops moving, however long it has run. When the
 * `hurry` signal fires, as on Retry, the request has only a moment to show that it is moving.
 */
export const watchForStall = (clock, hurry) => {
  const controller = new AbortController();
  let cancel = () => {};
  let isOver = false;
  const allow = (ms) => {
    cancel();
    if (!isOver) cancel = clock.after(ms, () => controller.abort());
  };
  allow(STALL_MS);
  const unsubscribe = hurry?.subscribe(() => allow(HURRIED_MS));
  return {
    options: {
      signal: controller.signal,
      onDownloadProgress: () => allow(STALL_MS),
      onUploadProgress: ({ loaded }) =>
        allow(STALL_MS + Math.min(loaded, SYSTEM_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS),
    },
    end: () => {
      isOver = true;
      unsubscribe?.();
      cancel();
    },
  };
};
