import { setTimeout } from 'node:timers/promises';
import { findRow } from '../db/rows.js';
import { trustedOriginOf } from '../http/replies.js';
import { invitationLink } from '../orgs/invitations.js';
import { composeMail } from './wording.js';

const REPLY_WITHIN_MS = 5000;

/**
 * Mails invitations that are already stored, and marks each with whether it was `emailed`. Mail
 * that is slow goes on being sent, but counts as not emailed, so the admin passes on the link.
 */
export const mailInvitations = async ({ server: app, userId, params, body }, invitations) => {
  if (!app.mailer) return invitations;
  const inviter = (await findRow(app.db, 'users', userId)).name;
  const org = (await findRow(app.db, 'orgs', params.id)).name;
  const origin = trustedOriginOf(app);
  const tooSlow = setTimeout(REPLY_WITHIN_MS, false, { ref: false });

  const mail = async (invitation) => {
    const { email, code, expiresAt } = invitation;
    const link = invitationLink(origin, code);
    const details = { inviter, org, origin, link, code, lastDay: expiresAt.slice(0, 10) };
    const message = { to: email, ...composeMail('invitation', details, body.language) };
    return { ...invitation, emailed: await Promise.race([app.mailer.send(message), tooSlow]) };
  };
  return Promise.all(invitations.map(mail));
};
