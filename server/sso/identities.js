import { isEmail } from '../../domain/emails.js';
import { MAX_NAME_LENGTH } from '../../domain/limits.js';
import { createAccount } from '../accounts/signup.js';
import { insertRows } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { acceptInvitation } from '../orgs/invitations.js';

const asText = (claim) => (typeof claim === 'string' ? claim.trim() : '');

const describePerson = (claims) => {
  // Microsoft Entra often has the address only in preferred_username.
  const email = [claims.email, claims.preferred_username].map(asText).find(isEmail);
  if (!email) {
    throw breaksRule('sso_no_email', 'The sign-in provider did not give your email address');
  }
  return { email, name: (asText(claims.name) || email).slice(0, MAX_NAME_LENGTH) };
};

/**
 * The id of the user behind verified claims, made on their first sign-in. An identity is its issuer
 * and subject: a matching email address never leads to somebody else's account.
 */
export const userOfIdentity = async (trx, request, claims) => {
  const { inviteCode } = request.body;
  const identity = { issuer: claims.iss, subject: claims.sub };
  const known = await trx
    .selectFrom('identities')
    .select('userId')
    .where((eb) => eb.and(identity))
    .executeTakeFirst();

  if (!known) {
    const userId = await createAccount(trx, request, { ...describePerson(claims), inviteCode });
    await insertRows(trx, 'identities', [{ ...identity, userId }]);
    return userId;
  }
  if (inviteCode) {
    await acceptInvitation(trx, known.userId, inviteCode).catch((error) => {
      if (error.code !== 'already_member') throw error;
    });
  }
  return known.userId;
};
