import { setTimeout as pause } from 'node:timers/promises';

// Generous, because it only delays a failure. A passing step returns as soon as it can.
export const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 20_000);

/** Repeats `check` until it stops throwing, and returns its result. */
export const eventually = async (check) => {
  const start = Date.now();
  for (;;) {
    const waitedMs = Date.now() - start;
    try {
      return await check(waitedMs);
    } catch (error) {
      if (waitedMs > PATIENCE_MS) throw error;
    }
    await pause(25);
  }
};
