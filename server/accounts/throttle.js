import { LruMap } from 'toad-cache';
import { ApiError } from '../errors.js';

const MAX_FAILURES = 10;
const WINDOW_MS = 15 * 60_000;
const TRACKED_KEYS = 50_000;

/**
 * Makes `attempt(key, reply, check)`, which gives what `check()` does, counting anything falsy as
 * a failure. Attempts on one key take turns, so that guesses sent together are all counted.
 */
export const createThrottle = () => {
  const tallies = new LruMap(TRACKED_KEYS);

  const attempt = async (tally, reply, check) => {
    tally.failedAt = tally.failedAt.filter((time) => time > Date.now() - WINDOW_MS);
    if (tally.failedAt.length >= MAX_FAILURES) {
      const seconds = Math.ceil((tally.failedAt[0] + WINDOW_MS - Date.now()) / 1000);
      reply.header('retry-after', seconds);
      const message = `Too many failed attempts. Try again in ${Math.ceil(seconds / 60)} min.`;
      throw new ApiError(429, 'too_many_attempts', message);
    }
    const result = await check();
    tally.failedAt = result ? [] : [...tally.failedAt, Date.now()];
    return result;
  };

  return (key, reply, check) => {
    const tally = tallies.get(key) ?? { failedAt: [], turn: Promise.resolve() };
    tallies.set(key, tally);
    const result = tally.turn.then(() => attempt(tally, reply, check));
    tally.turn = result.catch(() => {});
    return result;
  };
};
