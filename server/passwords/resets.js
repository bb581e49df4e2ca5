import { digestOf, endSessionsOf, inSeconds, newSecret } from '../accounts/sessions.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { ApiError, breaksRule } from '../errors.js';

/** A link that somebody has to pass on lasts longer than a mailed one. */
export const PASSED_ON_HOURS = 24;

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
export const createResetLink = async (trx, { userId, orgId, origin, validSeconds }) => {
  const code = newSecret();
  await resetsOf(trx, userId).where('expiresAt', '<=', now()).execute();
  const reset = { id: digestOf(code), userId, orgId, expiresAt: inSeconds(validSeconds) };
  await insertRows(trx, 'passwordResets', [reset]);
  return `${origin}/app/reset-password/${code}`;
};

/** Another organisation counts even if it has removed them, since it can bring them back. */
const belongsOnlyTo = async (db, { userId, orgId }) => {
  const memberships = db.selectFrom('memberships').select('orgId').where('userId', '=', userId);
  return (await memberships.execute()).every((membership) => membership.orgId === orgId);
};

/** An admin's link for a member. It opens their account, which must hold nobody else's data. */
export const createMemberResetLink = async (trx, membershipId, origin) => {
  const { userId, orgId, status } = await findRow(trx, 'memberships', membershipId);
  if (status !== 'active' || !(await findRow(trx, 'users', userId)).passwordHash) {
    throw breaksRule('no_password', 'This is not a member who signs in with a password');
  }
  if (!(await belongsOnlyTo(trx, { userId, orgId }))) {
    const message = "This account also belongs to another organisation. Ask the server's operator.";
    throw new ApiError(403, 'shared_account', message);
  }
  return createResetLink(trx, { userId, orgId, origin, validSeconds: PASSED_ON_HOURS * 3600 });
};

/** The user whose password a reset code may set. An admin's ends if they join somewhere else. */
export const ownerOfReset = async (db, code) => {
  const reset = await findRow(db, 'passwordResets', digestOf(code));
  if (!reset || reset.expiresAt <= now() || (reset.orgId && !(await belongsOnlyTo(db, reset)))) {
    throw breaksRule('invalid_reset', 'This link is used or expired. Ask for a new one.');
  }
  return findRow(db, 'users', reset.userId);
};

/** Sets a password, and voids what the old one gave: reset links, and all sessions but `keep`. */
export const replacePassword = async (trx, { userId, passwordHash, keep }) => {
  await updateRow(trx, 'users', userId, { passwordHash });
  await resetsOf(trx, userId).execute();
  await endSessionsOf(trx, userId, keep);
};
