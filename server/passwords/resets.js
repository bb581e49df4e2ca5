import { digestOf, endSession, inSeconds, newSecret } from '../accounts/sessions.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { breaksRule } from '../errors.js';

const resetsOf = (trx, userId) => trx.deleteFrom('passwordResets').where('userId', '=', userId);

/** How many of a user's reset links still work. */
export const countLiveResets = async (db, userId) => {
  const live = await db
    .selectFrom('passwordResets')
    .select('id')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now())
    .execute();
  return live.length;
};

/** Makes a link that sets a user's password once. Only its digest is stored. */
export const createResetLink = async (trx, { userId, origin, validSeconds }) => {
  const code = newSecret();
  await resetsOf(trx, userId).where('expiresAt', '<=', now()).execute();
  const reset = { id: digestOf(code), userId, expiresAt: inSeconds(validSeconds) };
  await insertRows(trx, 'passwordResets', [reset]);
  return `${origin}/app/reset-password/${code}`;
};

/** The user whose password a reset code may set. */
export const ownerOfReset = async (db, code) => {
  const reset = await findRow(db, 'passwordResets', digestOf(code));
  if (!reset || reset.expiresAt <= now()) {
    throw breaksRule('invalid_reset', 'This link is used or expired. Ask for a new one.');
  }
  return findRow(db, 'users', reset.userId);
};

/** Sets a password, and voids what the old one gave: reset links, and all sessions but `keep`. */
export const replacePassword = async (trx, { userId, passwordHash, keep }) => {
  await updateRow(trx, 'users', userId, { passwordHash });
  await resetsOf(trx, userId).execute();
  const sessions = trx.selectFrom('sessions').select('id').where('userId', '=', userId);
  for (const { id } of await sessions.execute()) {
    if (id !== keep) await endSession(trx, id);
  }
};
