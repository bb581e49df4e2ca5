import { randomUUID } from 'node:crypto';
import { readCode } from '../../domain/codes.js';
import { normalEmail } from '../../domain/emails.js';
import { randomCode } from '../accounts/codes.js';
import { NO_EMAIL, requireOwnAccount } from '../accounts/users.js';
import { findRow, insertRows, now, updateRow } from '../db/rows.js';
import { breaksRule } from '../errors.js';

const VALID_MS = 14 * 86_400_000;

export const invitationLink = (origin, code) => `${origin}/app/join/${code}`;

const findMembership = (db, where) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where((eb) => eb.and(where))
    .executeTakeFirst();

const requireCollector = async (trx, orgId, userId, index) => {
  if (await findMembership(trx, { orgId, userId, email: NO_EMAIL, status: 'active' })) return;
  const message = 'This is not a collector of the organisation';
  throw breaksRule('not_a_collector', message, `invites.${index}.collectorId`);
};

const invite = async (trx, orgId, { email, role, collectorId }, index) => {
  if (collectorId) await requireCollector(trx, orgId, collectorId, index);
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
  const offer = { role, collectorId, code: randomCode(), codeExpiresAt };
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
  for (const [index, given] of invites.entries()) {
    ids.push(await invite(trx, orgId, { ...given, email: normalEmail(given.email) }, index));
  }
  return [...new Set(ids)];
};

/** The row of `memberships` that a code would open. It refuses a code that opens none. */
export const findOpenInvitation = async (db, typedCode) => {
  const offer = await findMembership(db, { code: readCode(typedCode), status: 'invited' });
  if (!offer || offer.codeExpiresAt < now()) {
    const message = 'This invitation is unknown, used or expired. Ask for a new one.';
    throw breaksRule('invalid_invitation', message, 'inviteCode');
  }
  return offer;
};

/** Makes whoever holds a code a member, and gives the membership's id. Only they may repeat it. */
export const acceptInvitation = async (trx, userId, typedCode) => {
  const user = await findRow(trx, 'users', userId);
  requireOwnAccount(user);
  const own = await findMembership(trx, { code: readCode(typedCode), userId, status: 'active' });
  if (own) return own.id;
  const offer = await findOpenInvitation(trx, typedCode);
  const earlier = await findMembership(trx, { orgId: offer.orgId, userId });
  if (earlier?.status === 'active') {
    // The code stays unused: an admin who opens a link to check it must not spend it.
    throw breaksRule('already_member', 'You are already a member', 'inviteCode');
  }
  if (earlier) await trx.deleteFrom('memberships').where('id', '=', earlier.id).execute();
  await updateRow(trx, 'memberships', offer.id, { userId, email: user.email, status: 'active' });
  return offer.id;
};
