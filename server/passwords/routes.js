import { anyone, needs, signedIn } from '../access/permissions.js';
import { inOrgOf } from '../access/scopes.js';
import { hashPassword, isRightPassword, MAX_WRONG_PASSWORDS } from '../accounts/passwords.js';
import { newPassword, secret } from '../accounts/schemas.js';
import { createThrottle } from '../accounts/throttle.js';
import { findPasswordAccount } from '../accounts/users.js';
import { findRow } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { originOf, trustedOriginOf } from '../http/replies.js';
import { anyObject, byId, emailAddress, object, record, text } from '../http/schemas.js';
import { composeMail, language } from '../mail/wording.js';
import {
  countLiveResets,
  createMemberResetLink,
  createResetLink,
  ownerOfReset,
  replacePassword,
} from './resets.js';

const MAILED_LINK_SECONDS = 3600;
// So that nobody can flood an inbox by asking again and again.
const MAX_LIVE_LINKS = 3;

const mailResetLink = async (app, { email, language: chosen }) => {
  const user = await findPasswordAccount(app.db, email);
  if (!user) return;
  const wanted = {
    userId: user.id,
    origin: trustedOriginOf(app),
    validSeconds: MAILED_LINK_SECONDS,
  };
  const link = await app.store.write(async (trx) =>
    (await countLiveResets(trx, user.id)) < MAX_LIVE_LINKS ? createResetLink(trx, wanted) : null,
  );
  if (link) await app.mailer.send({ to: user.email, ...composeMail('reset', { link }, chosen) });
};

export default async (app) => {
  const { db, settings } = app;
  const throttled = createThrottle(app.store, { name: 'change', maxFailures: MAX_WRONG_PASSWORDS });

  app.post('/auth/password/forgot', {
    config: anyone,
    schema: {
      summary: 'Mail a password-reset link, if the address has an account',
      body: object({ email: emailAddress }, { language }),
      response: { 200: anyObject },
    },
    handler: async (request) => {
      if (!app.mailer) {
        throw breaksRule('no_mail', 'This server sends no email. Ask your admin for a reset link.');
      }
      // Not awaited, so that neither the reply nor its timing shows who has an account.
      mailResetLink(app, request.body).catch(({ stack }) =>
        request.log.error({ stack }, 'reset link not made'),
      );
      return {};
    },
  });

  app.post('/memberships/:id/reset-link', {
    config: needs('manageMembers', inOrgOf('memberships')),
    schema: {
      summary: "Make a link that sets a member's password",
      params: byId,
      response: { 200: record({ link: text }) },
    },
    // Not request.write, which would keep the link beside an Idempotency-Key.
    handler: async (request) => ({
      link: await app.store.write((trx) =>
        createMemberResetLink(trx, request.params.id, originOf(request)),
      ),
    }),
  });

  app.post('/auth/password/reset', {
    config: anyone,
    schema: {
      summary: 'Set a password with the code from a reset link, and end all sessions',
      body: object({ code: secret, password: newPassword }),
      response: { 200: record({ email: text }) },
    },
    handler: async (request) => {
      const { code, password } = request.body;
      // Checked before the costly hash, and again in the write, which is what uses it up.
      await ownerOfReset(db, code);
      const passwordHash = await hashPassword(password, settings);
      return request.write(async (trx) => {
        const { id, email } = await ownerOfReset(trx, code);
        await replacePassword(trx, { userId: id, passwordHash });
        return { email };
      });
    },
  });

  app.put('/auth/password', {
    config: signedIn,
    schema: {
      summary: "Change the caller's password, and end their other sessions",
      body: object({ currentPassword: secret, password: newPassword }),
      response: { 200: anyObject },
    },
    handler: async ({ userId, sessionId, body }, reply) => {
      const user = await findRow(db, 'users', userId);
      const isRight = await throttled([userId, user.passwordHash], reply, () =>
        isRightPassword(body.currentPassword, user.passwordHash, settings),
      );
      if (!isRight) {
        throw breaksRule('wrong_password', 'This is not your current password', 'currentPassword');
      }
      const passwordHash = await hashPassword(body.password, settings);
      // Not request.write, which would keep a fast hash of both passwords beside an Idempotency-Key.
      await app.store.write((trx) =>
        replacePassword(trx, { userId, passwordHash, keep: sessionId }),
      );
      return {};
    },
  });
};
