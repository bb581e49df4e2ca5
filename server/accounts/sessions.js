import { hash, randomBytes } from 'node:crypto';
import { LruMap } from 'toad-cache';
import { announce } from '../db/transactions.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { describeUser } from './users.js';

const IDLE_SESSION_SECONDS = 180 * 86_400;

// Access tokens that could not be stored, by digest.
const unstoredTokens = new LruMap(10_000);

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

const requireSession = async (db, refreshToken) => {
  const session = await findRow(db, 'sessions', digestOf(refreshToken));
  if (!session || session.expiresAt < now()) {
    throw new ApiError(401, 'session_ended', 'Your session has ended. Sign in again.');
  }
  return session;
};

/** The refresh token stays the same, so a lost reply or a second tab signs nobody out. */
export const refreshSession = async (trx, settings, refreshToken) => {
  const session = await requireSession(trx, refreshToken);
  await updateRow(trx, 'sessions', session.id, { expiresAt: inSeconds(IDLE_SESSION_SECONDS) });
  return issueToken(trx, settings, session.userId, refreshToken);
};

/** A refresh for when nothing can be written, as on a full disk. Only this process knows its token. */
export const refreshWithoutWriting = async (db, settings, refreshToken) => {
  const { id: sessionId, userId } = await requireSession(db, refreshToken);
  const token = newSecret();
  const id = digestOf(token);
  unstoredTokens.set(id, { id, sessionId, userId, expiresAt: inSeconds(settings.tokenSeconds) });
  return { token, refreshToken, user: describeUser(await findRow(db, 'users', userId)) };
};

const findToken = async (db, id) => {
  const unstored = unstoredTokens.get(id);
  if (!unstored) return findRow(db, 'accessTokens', id);
  return (await findRow(db, 'sessions', unstored.sessionId)) && unstored;
};

/** Ends a session and all of its tokens at once. */
export const endSession = async (trx, sessionId) => {
  await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  announce(trx, 'session:ended', { sessionId });
};

/** Ends all of a user's sessions but `keep`. */
export const endSessionsOf = async (trx, userId, keep) => {
  const sessions = trx.selectFrom('sessions').select('id').where('userId', '=', userId);
  for (const { id } of await sessions.execute()) {
    if (id !== keep) await endSession(trx, id);
  }
};

/**
 * `{ id, userId, sessionId }` for a live access token, and undefined for anything else. Nothing is
 * cached, so a session ends at once in every server process.
 */
export const findTokenHolder = async (db, token) => {
  const row = typeof token === 'string' && (await findToken(db, digestOf(token)));
  return row && row.expiresAt > now() ? row : undefined;
};
