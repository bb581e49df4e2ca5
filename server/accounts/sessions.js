import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { announce } from '../db/transactions.js';
import { compiledForLists, findRow, insertRows, now, updateRow } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { describeUser } from './users.js';

const IDLE_SESSION_SECONDS = 180 * 86_400;
const GATHER_TOKENS_MS = 2;

export const newSecret = () => randomBytes(32).toString('base64url');

/** Tokens are random and only their digests are stored, so there is no signing key to keep. */
export const digestOf = (secret) => hash('sha256', secret, 'base64url');

export const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

const dropExpired = (trx, table, column, value) =>
  trx.deleteFrom(table).where(column, '=', value).where('expiresAt', '<', now()).execute();

const issueToken = async (trx, settings, userId, refreshToken) => {
  const token = newSecret();
  const sessionId = digestOf(refreshToken);
  const expiresAt = inSeconds(settings.tokenSeconds);
  await dropExpired(trx, 'accessTokens', 'sessionId', sessionId);
  await insertRows(trx, 'accessTokens', [{ id: digestOf(token), sessionId, userId, expiresAt }]);
  return { token, refreshToken, user: describeUser(await findRow(trx, 'users', userId)) };
};

/** Signs a user in, however they proved who they are: `{ token, refreshToken, user }`. */
export const startSession = async (trx, settings, userId) => {
  const refreshToken = newSecret();
  const expiresAt = inSeconds(IDLE_SESSION_SECONDS);
  await dropExpired(trx, 'sessions', 'userId', userId);
  await insertRows(trx, 'sessions', [{ id: digestOf(refreshToken), userId, expiresAt }]);
  return issueToken(trx, settings, userId, refreshToken);
};

/** The refresh token stays the same, so a lost reply or a second tab signs nobody out. */
export const refreshSession = async (trx, settings, refreshToken) => {
  const session = await findRow(trx, 'sessions', digestOf(refreshToken));
  if (!session || session.expiresAt < now()) {
    throw new ApiError(401, 'session_ended', 'Your session has ended. Sign in again.');
  }
  await updateRow(trx, 'sessions', session.id, { expiresAt: inSeconds(IDLE_SESSION_SECONDS) });
  return issueToken(trx, settings, session.userId, refreshToken);
};

/** Ends a session and all of its tokens at once. */
export const endSession = async (trx, sessionId) => {
  await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  announce(trx, 'session:ended', { sessionId });
};

const findTokens = compiledForLists((db, ids) =>
  db.selectFrom('accessTokens').selectAll().where('id', 'in', ids),
);

/**
 * Makes a function that gives `{ id, userId, sessionId }` for a live access token, and undefined
 * for anything else. Requests that arrive together share a query. No answer is kept, so a session
 * ends at once in every server process.
 */
export const createTokenCheck = (db) => {
  let underWay = 0;
  const findLive = async (ids) => {
    underWay += 1;
    const rows = await findTokens(db, ids).finally(() => {
      underWay -= 1;
    });
    const time = now();
    const live = new Map(rows.filter((row) => row.expiresAt > time).map((row) => [row.id, row]));
    return ids.map((id) => live.get(id));
  };
  // While the database is busy with one query, the next waits a moment for more tokens.
  const batchScheduleFn = (ask) =>
    underWay > 0 ? setTimeout(ask, GATHER_TOKENS_MS) : setImmediate(ask);
  const holders = new DataLoader(findLive, { cache: false, batchScheduleFn });
  return (token) => (typeof token === 'string' ? holders.load(digestOf(token)) : undefined);
};
