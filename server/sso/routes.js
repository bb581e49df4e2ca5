import { anyone } from '../access/permissions.js';
import { secret, session } from '../accounts/schemas.js';
import { startSession } from '../accounts/sessions.js';
import { breaksRule } from '../errors.js';
import { trustedOriginOf } from '../http/replies.js';
import { flag, object, oneOf, orNull, record, text } from '../http/schemas.js';
import { userOfIdentity } from './identities.js';

const CALLBACK = '/auth/sso/callback';
const longSecret = { type: 'string', maxLength: 20_000 };

// A phone's browser may refuse to open an app without a tap, so there is also a link to tap.
const pageLeadingTo = (link) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=${link}">
<title>Fieldframe</title>
<a href="${link}" style="display: block; margin: 30vh 24px; padding: 16px; border-radius: 6px;
  background: #D91A48; color: #FFF; font: bold 18px system-ui; text-align: center">
  Open Fieldframe<br><span lang="fr">Ouvrir Fieldframe</span></a>
`;

const connect = async (app) => {
  const { connectProvider } = await import('./provider.js');
  return connectProvider(app.settings.oidc, () => `${trustedOriginOf(app)}${CALLBACK}`, app.log);
};

export default async (app) => {
  const connected = app.settings.oidc && (await connect(app));
  const provider = () => {
    if (!connected) throw breaksRule('no_sso', 'This server has no single sign-on');
    return connected;
  };

  app.post('/auth/sso/start', {
    config: anyone,
    schema: {
      summary: "Begin single sign-on: the provider's address, and secrets to keep until the return",
      body: object({ returnTo: oneOf(['web', 'phone']) }, { askAgain: flag }),
      response: { 200: record({ url: text, state: text, nonce: text, verifier: text }) },
    },
    handler: async ({ body }) => provider().start(`${body.returnTo}-`, body),
  });

  app.get(CALLBACK, {
    config: anyone,
    schema: { hide: true, querystring: record({ state: text }) },
    handler: async ({ url, query }, reply) => {
      // In base64url, whatever the provider sent is safe in an address and in a page.
      const answer = Buffer.from(new URL(url, 'http://any').search).toString('base64url');
      const path = `app/single-sign-on?answer=${answer}`;
      if (!query.state?.startsWith('phone-')) return reply.redirect(`/${path}`);
      return reply.type('text/html; charset=utf-8').send(pageLeadingTo(`fieldframe://${path}`));
    },
  });

  app.post('/auth/sso/finish', {
    config: anyone,
    schema: {
      summary: "Trade the provider's answer and the kept secrets for an identity token",
      body: object({ answer: longSecret, state: secret, nonce: secret, verifier: secret }),
      response: { 200: record({ idToken: text }) },
    },
    handler: async ({ body }) => ({
      idToken: await provider().finish(Buffer.from(body.answer, 'base64url').toString(), body),
    }),
  });

  app.post('/auth/sso', {
    config: anyone,
    schema: {
      summary: 'Sign in with an identity token from the single sign-on provider',
      body: object({ idToken: longSecret }, { inviteCode: orNull(secret) }),
      response: { 200: session },
    },
    handler: async (request) => {
      const claims = await provider().verify(request.body.idToken);
      return request.write(async (trx) => {
        const userId = await userOfIdentity(trx, request, claims);
        return startSession(trx, app.settings, userId);
      });
    },
  });
};
