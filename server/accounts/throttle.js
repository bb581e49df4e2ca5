import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { digestOf } from './sessions.js';

const WINDOW_SECONDS = 15 * 60;

/** Several processes share PostgreSQL, so the count is kept there. SQLite has only one. */
const createLimiter = ({ pool }, limits) =>
  pool
    ? new RateLimiterPostgres({
        ...limits,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'failedAttempts',
        tableCreated: true,
      })
    : new RateLimiterMemory(limits);

const tooManyAttempts = ({ msBeforeNext }, reply) => {
  const seconds = Math.ceil(msBeforeNext / 1000);
  reply.header('retry-after', seconds);
  const message = `Too many failed attempts. Try again in ${Math.ceil(seconds / 60)} min.`;
  return new ApiError(429, 'too_many_attempts', message);
};

/**
 * Makes `attempt(keyParts, reply, check)`, which gives what `check()` does, counting anything falsy
 * as a failure. An attempt is counted before it is checked, so guesses sent together cannot outrun
 * the count. Attempts on one key take turns, so right ones sent together do not use it up.
 */
export const createThrottle = (store, { name, maxFailures }) => {
  const limits = { keyPrefix: name, points: maxFailures, duration: WINDOW_SECONDS };
  const limiter = createLimiter(store, limits);
  const turns = new Map();

  const attempt = async (key, reply, check) => {
    await limiter.consume(key).catch((refusal) => {
      throw refusal instanceof RateLimiterRes ? tooManyAttempts(refusal, reply) : refusal;
    });
    const result = await check();
    if (result) await limiter.reward(key);
    return result;
  };

  return (keyParts, reply, check) => {
    const key = digestOf(JSON.stringify(keyParts));
    const result = Promise.resolve(turns.get(key)).then(() => attempt(key, reply, check));
    const turn = Promise.allSettled([result]).then(() => {
      if (turns.get(key) === turn) turns.delete(key);
    });
    turns.set(key, turn);
    return result;
  };
};
