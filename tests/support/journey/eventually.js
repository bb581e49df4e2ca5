import { setTimeout as pause } from 'node:timers/promises';

// Generous, because it only delays a failure. A passing step returns as soon as it can.
const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 20_000);
const POLL_MS = 25;
const STALL_MS = 1000;

/** Repeats `check` until it stops throwing, and returns its result. */
export const eventually = async (check) => {
  let start = Date.now();
  for (;;) {
    const waitedMs = Date.now() - start;
    try {
      return await check(waitedMs);
    } catch (error) {
      if (waitedMs > PATIENCE_MS) throw error;
    }
    const pausedAt = Date.now();
    await pause(POLL_MS);
    // With an empty cache, Jest holds this process for many seconds while it compiles a screen.
    start += Math.max(0, Date.now() - pausedAt - STALL_MS);
  }
};
