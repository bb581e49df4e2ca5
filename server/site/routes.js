import { extname, join } from 'node:path';
import { existsSync } from 'node:fs';
import serveFiles from '@fastify/static';
import { anyone } from '../access/permissions.js';
import { signupMode } from '../accounts/signup.js';
import { notFound } from '../errors.js';
import { anyObject, flag, oneOf, orNull, record, text } from '../http/schemas.js';
import { packagePath, version } from '../package.js';

const WEB_APP = packagePath('dist');
const page = { config: anyone, schema: { hide: true } };

const isBuilt = (path) => !path.includes('..') && existsSync(join(WEB_APP, path));

/** Files under assets/ have their content's hash in their name, so they never change. */
const sendWebApp = (request, reply) => {
  const path = request.params['*'];
  const file = extname(path) ? path : 'index.html';
  if (!isBuilt(file)) throw notFound(file === path ? 'file' : 'page: the web app is not built');
  const caching = file.startsWith('assets/') ? 'public, max-age=31536000, immutable' : 'no-cache';
  return reply
    .headers({ 'cache-control': caching, vary: 'accept-encoding' })
    .sendFile(file, WEB_APP);
};

export default async (app) => {
  await app.register(serveFiles, {
    serve: false,
    cacheControl: false,
    preCompressed: true,
  });
  app.get('/', page, (request, reply) => reply.redirect('/app/'));
  app.get('/app', page, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', page, sendWebApp);

  app.get('/health', {
    config: anyone,
    schema: { summary: 'Whether the server is ready', response: { 200: record({ status: text }) } },
    handler: async () => {
      await app.db.selectFrom('users').select('id').limit(1).execute();
      return { status: 'ok' };
    },
  });

  app.get('/config', {
    config: anyone,
    schema: {
      summary: 'What the app needs to know before sign-in',
      response: {
        200: record({
          version: text,
          signup: oneOf(['open', 'setup', 'invitation']),
          mail: flag,
          googleMapsApiKey: orNull(text),
          sso: orNull(anyObject),
        }),
      },
    },
    handler: async (request) => ({
      version,
      signup: await signupMode(app.db, request),
      mail: Boolean(app.mailer),
      googleMapsApiKey: app.settings.googleMapsApiKey ?? null,
      sso: app.settings.oidc ? { name: app.settings.oidc.name ?? null } : null,
    }),
  });

  app.get('/openapi.json', {
    config: anyone,
    schema: { summary: 'This API, as OpenAPI', response: { 200: anyObject } },
    handler: async () => app.swagger(),
  });
};
