import { access, constants, mkdir } from 'node:fs/promises';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { guardRoutes } from './access/guard.js';
import { findTokenHolder } from './accounts/sessions.js';
import { openStore } from './db/store.js';
import { replyWithError } from './http/errorReplies.js';
import { rememberWrites } from './http/idempotency.js';
import { logRequests } from './http/logging.js';
import { describeRoutes } from './http/openapi.js';
import { setSecurityHeaders } from './http/securityHeaders.js';
import { checkInput } from './http/validation.js';
import { serveLiveUpdates } from './live/sockets.js';
import { notFound } from './errors.js';
import { createMailer } from './mail/mailer.js';
import { packagePath } from './package.js';
import { openThreads } from './threads/pool.js';
import { clearRegularly } from './upkeep/clearing.js';

const IDLE_CONNECTION_MS = 120_000;
const SHUTDOWN_GRACE_MS = 5000;

const prepareDataFolder = async ({ dataDir, photosDir }) => {
  try {
    await mkdir(photosDir, { recursive: true, mode: 0o700 });
    await Promise.all([dataDir, photosDir].map((folder) => access(folder, constants.W_OK)));
  } catch (cause) {
    const advice = 'Set DATA_DIR to a folder that you can write to.';
    throw new Error(`Cannot keep data in ${dataDir} (${cause.code}). ${advice}`, { cause });
  }
};

/**
 * The whole server, migrated but not yet listening. Routes read through `app.db` and write through
 * `request.write`. `app.threads` runs long reads, and `app.store` has the rest of the database layer.
 */
export const buildServer = async (settings, logStream = process.stderr) => {
  await prepareDataFolder(settings);
  const store = await openStore(settings);
  const app = Fastify({
    logger: { level: settings.logLevel, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    // Only the nearest hop: a caller can write anything further along X-Forwarded-For.
    trustProxy: settings.trustProxy && ((address, hop) => hop === 0),
    // A slow upload may take as long as it needs, but not a silent one.
    connectionTimeout: IDLE_CONNECTION_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.decorate('settings', settings);
  app.decorate('store', store);
  app.decorate('db', store.db);
  app.decorate('threads', openThreads(settings, store.db));
  app.decorate('findTokenHolder', (token) => findTokenHolder(store.db, token));
  app.decorate('mailer', await createMailer(app));
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
  app.addHook('onClose', async () => {
    await app.threads.close();
    await store.close();
  });

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound('route'), request, reply));
  logRequests(app);
  checkInput(app);
  await setSecurityHeaders(app);
  guardRoutes(app);
  rememberWrites(app);
  await app.register(compress, { encodings: ['br', 'gzip'], zlibOptions: { level: 4 } });
  await describeRoutes(app);
  await app.register(autoload, {
    dir: packagePath('server'),
    matchFilter: /[\\/]routes\.js$/,
    dirNameRoutePrefix: false,
  });
  await serveLiveUpdates(app);
  clearRegularly(app);
  return app;
};

/** Starts listening where the settings say, and gives the address to open. */
export const listen = async (app) => {
  const { host, port, publicUrl } = app.settings;
  try {
    await app.listen({ host, port, listenTextResolver: (address) => `listening on ${address}` });
  } catch (cause) {
    await app.close();
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Set PORT to a free one.`, { cause });
  }
  return publicUrl ?? app.listeningOrigin.replace(/0\.0\.0\.0|\[::\]/, 'localhost');
};
