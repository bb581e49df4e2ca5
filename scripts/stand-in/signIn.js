import { startSession } from '../../server/accounts/sessions.js';
import { findPasswordAccount } from '../../server/accounts/users.js';

export const FIXED_EMAIL = 'admin@example.org';

const WAYS_IN = ['/auth/login', '/auth/sso'];

/** Signs anyone in: as the account that they name if there is one, or else as the fixed user. */
export const acceptAnySignIn = (app) => {
  app.addHook('preValidation', async (request, reply) => {
    if (!WAYS_IN.includes(request.routeOptions.url)) return undefined;
    const user =
      (await findPasswordAccount(app.db, String(request.body?.email))) ??
      (await findPasswordAccount(app.db, FIXED_EMAIL));
    return reply.send(await app.store.write((trx) => startSession(trx, app.settings, user.id)));
  });

  // The app warns on every page that nothing is kept when its user has this mark.
  app.addHook('preSerialization', async (request, reply, payload) =>
    payload.refreshToken ? { ...payload, user: { ...payload.user, standIn: true } } : payload,
  );
};
