import { randomInt, randomUUID } from 'node:crypto';
import { normalEmail } from '../../domain/emails.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { breaksRule } from '../errors.js';

const VALID_MS = 14 * 86_400_000;

// Crockford's base 32 has no letters that pass for digits, so a code can be read out or retyped.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** A code as people pass it on: in its link, in any case, or broken up by spaces and dashes. */
const readCode = (typed) =>
  typed
    .replace(/^.*\/join\//s, '')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

const invite = async (trx, orgId, { email, role }, index) => {
  const earlier = await trx
    .selectFrom('memberships')
    .select(['id', 'status'])
    .where('orgId', '=', orgId)
    .where('email', '=', email)
    .where('status', '!=', 'removed')
    .executeTakeFirst();
  if (earlier?.status === 'active') {
    throw breaksRule('already_member', `${email} is already a member`, `invites.${index}.email`);
  }
  const codeExpiresAt = new Date(Date.now() + VALID_MS).toISOString();
  const offer = { role, code: newCode(), codeExpiresAt };
  const id = earlier?.id ?? randomUUID();
  if (earlier) await updateRow(trx, 'memberships', id, offer);
  else {
    const person = { id, orgId, email, status: 'invited', createdAt: now() };
    await insertRows(trx, 'memberships', [{ ...person, ...offer }]);
  }
  return id;
};

/** Invites people, and gives their memberships' ids. Inviting someone again replaces their code. */
export const createInvitations = async (trx, orgId, invites) => {
  const ids = [];
  for (const [index, { email, role }] of invites.entries()) {
    ids.push(await invite(trx, orgId, { email: normalEmail(email), role }, index));
  }
  return [...new Set(ids)];
};

const findMembership = (trx, where) =>
  trx
    .selectFrom('memberships')
    .selectAll()
    .where((eb) => eb.and(where))
    .executeTakeFirst();

/** Makes whoever holds a code a member, and gives the membership's id. Only they may repeat it. */
export const acceptInvitation = async (trx, userId, typedCode) => {
  const offer = await findMembership(trx, { code: readCode(typedCode) });
  if (offer?.status === 'active' && offer.userId === userId) return offer.id;
  if (offer?.status !== 'invited' || offer.codeExpiresAt < now()) {
    const message = 'This invitation is unknown, used or expired. Ask for a new one.';
    throw breaksRule('invalid_invitation', message, 'inviteCode');
  }
  const earlier = await findMembership(trx, { orgId: offer.orgId, userId });
  if (earlier?.status === 'active') {
    // The code stays unused: an admin who opens a link to check it must not spend it.
    throw breaksRule('already_member', 'You are already a member', 'inviteCode');
  }
  if (earlier) await trx.deleteFrom('memberships').where('id', '=', earlier.id).execute();
  const { email } = await findRow(trx, 'users', userId);
  await updateRow(trx, 'memberships', offer.id, { userId, email, status: 'active' });
  return offer.id;
};
