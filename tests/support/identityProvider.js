import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import Provider from 'oidc-provider';
import { startServer } from './server.js';

const CLIENT = { client_id: 'fieldframe', client_secret: 'known to the server only' };

// The provider's built-in pages load a font from the internet.
const LOGIN_PAGE = `<!doctype html><link rel="icon" href="data:,"><form method="post">
  <input name="login" aria-label="Staff name"><button>Continue</button>
  <button name="cancel" value="yes">Refuse</button></form>`;

const claimsOf = (sub) => ({ sub, name: `Staff ${sub}`, email: `${sub}@example.org` });

export const newSigningKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

const createProvider = (issuer, key, redirectUri, isPublic) =>
  new Provider(issuer, {
    clients: [
      {
        ...(isPublic
          ? { client_id: CLIENT.client_id, token_endpoint_auth_method: 'none' }
          : CLIENT),
        redirect_uris: [redirectUri],
      },
    ],
    jwks: { keys: [{ ...key.export({ format: 'jwk' }), kid: 'current' }] },
    cookies: { keys: ['test'] },
    claims: { email: ['email'], profile: ['name'] },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    findAccount: (context, accountId) => ({ accountId, claims: () => claimsOf(accountId) }),
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
  });

const askWhoItIs = async (provider, request, response) => {
  if (request.method === 'GET')
    return response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  const accountId = form.get('login');
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email profile');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
};

/** Goes through the provider's pages as a browser would, and gives the link back to the app. */
const visit = async (url, form, cookies = new Map()) => {
  const atLogin = url.includes('/interaction/');
  const response = await fetch(url, {
    redirect: 'manual',
    headers: { cookie: [...cookies].map((pair) => pair.join('=')).join('; ') },
    ...(atLogin && { method: 'POST', body: new URLSearchParams(form) }),
  });
  response.headers.getSetCookie().forEach((line) => cookies.set(...line.split(/[=;]/)));
  const page = await response.text();
  const next = response.headers.get('location') ?? /<a href="(.*?)"/.exec(page)[1];
  return /^(fieldframe:|\/app\/)/.test(next) ? next : visit(new URL(next, url).href, form, cookies);
};

/** A real OpenID Connect provider on loopback, and a server that trusts it. */
export const startWithProvider = async ({ env, isPublic } = {}) => {
  const http = createServer();
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const server = await startServer({
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: CLIENT.client_id,
    OIDC_CLIENT_SECRET: isPublic ? '' : CLIENT.client_secret,
    OIDC_NAME: 'Staff login',
    ...env,
  });
  const key = newSigningKey();
  const redirectUri = `${env?.PUBLIC_URL ?? server.url}/auth/sso/callback`;
  const oidc = createProvider(issuer, key, redirectUri, isPublic);

  const provider = {
    isDown: false,
    visit,
    /** An identity token for `sub`, as the provider would sign it unless told otherwise. */
    sign: (sub, changes, signingKey = key) =>
      new SignJWT({
        ...claimsOf(sub),
        iss: issuer,
        aud: CLIENT.client_id,
        exp: Math.round(Date.now() / 1000) + 600,
        ...changes,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'current' })
        .sign(signingKey),
  };
  const answer = oidc.callback();
  http.on('request', (request, response) => {
    if (provider.isDown) response.writeHead(503).end();
    else if (request.url.startsWith('/interaction/')) askWhoItIs(oidc, request, response);
    else answer(request, response);
  });

  const stop = () => http.close().closeAllConnections();
  return { server, provider, origins: [issuer], stop };
};
