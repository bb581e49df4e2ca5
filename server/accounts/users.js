import { randomUUID } from 'node:crypto';
import { normalEmail } from '../../domain/emails.js';
import { insertRows, now } from '../db/rows.js';
import { ApiError } from '../errors.js';
import { acceptInvitation } from '../orgs/invitations.js';

export const describeUser = ({ id, name, email, passwordHash }) => ({
  id,
  name,
  email,
  hasPassword: Boolean(passwordHash),
});

export const findPasswordAccount = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', normalEmail(email))
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();

/** 'open', or 'invitation' once a server that others can reach has its first account. */
export const signupMode = async (db, settings) => {
  if (settings.openSignup) return 'open';
  const anyone = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  return anyone ? 'invitation' : 'open';
};

/** Makes an account if the sign-up rules allow it, accepts its invitation, and gives its id. */
export const createAccount = async (trx, settings, { inviteCode, name, email, ...credentials }) => {
  if (!inviteCode && (await signupMode(trx, settings)) !== 'open') {
    throw new ApiError(403, 'invitation_needed', 'You need an invitation to join this server');
  }
  if (credentials.passwordHash && (await findPasswordAccount(trx, email))) {
    const message = 'An account with this email address already exists';
    throw new ApiError(409, 'email_taken', message, { fields: { email: message } });
  }
  const user = { id: randomUUID(), name: name.trim(), email: normalEmail(email) };
  await insertRows(trx, 'users', [{ ...user, ...credentials, createdAt: now() }]);
  if (inviteCode) await acceptInvitation(trx, user.id, inviteCode);
  return user.id;
};
