import { Server } from 'socket.io';
import { deliver } from './delivery.js';
import { watchChanges } from './watchChanges.js';

const GATHER_MS = 50;
// A client sends nothing but its token.
const MAX_INCOMING_BYTES = 4096;

const adapterFor = async ({ store, log }) => {
  if (!store.pool) return undefined;
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  return createAdapter(
    { query: (...words) => store.pool.query(...words), connect: store.openListener },
    { errorHandler: ({ code }) => log.warn({ code }, 'live updates could not be shared') },
  );
};

/** Each message between processes costs a commit, so a busy server sends few and large ones. */
const inBatches = (send) => {
  let waiting = [];
  const flush = () => {
    const all = (kind) => waiting.flatMap((batch) => batch[kind]);
    send({ items: all('items'), changes: all('changes') });
    waiting = [];
  };
  return (batch) => {
    if (waiting.push(batch) === 1) setTimeout(flush, GATHER_MS).unref();
  };
};

const admit = (findTokenHolder) => async (socket, next) => {
  try {
    const holder = await findTokenHolder(socket.handshake.auth.token);
    if (!holder) return next(new Error('not_signed_in'));
    const { userId, sessionId, expiresAt } = holder;
    socket.data = { userId, sessionId, expiresAt };
    return next();
  } catch {
    return next(new Error('unavailable'));
  }
};

/** Serves socket.io. On PostgreSQL, events reach the sockets of every server process. */
export const serveLiveUpdates = async (app) => {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
    adapter: await adapterFor(app),
  });
  io.use(admit(app.findTokenHolder));
  io.on('connection', (socket) => socket.join([socket.data.userId, socket.data.sessionId]));

  let delivering = Promise.resolve();
  const deliverInOrder = (batch) => {
    delivering = delivering
      .then(() => deliver(io, app.db, batch))
      .catch(({ code }) => {
        app.log.warn({ code }, 'live updates were lost');
        // Clients reload when they reconnect, which makes up for what they missed.
        for (const socket of io.sockets.sockets.values()) socket.conn.close();
      });
  };
  io.on('events', deliverInOrder);

  const tellPeers = app.store.pool && inBatches((batch) => io.serverSideEmit('events', batch));
  const broadcast = (batch) => {
    deliverInOrder(batch);
    tellPeers?.(batch);
  };

  const { events } = app.store;
  events.on('notifications:stored', (items) => broadcast({ items, changes: [] }));
  events.on('submissions:changed', (changes) => broadcast({ items: [], changes }));
  events.on('session:ended', ({ sessionId }) => io.in(sessionId).disconnectSockets(true));

  await watchChanges(app, io);

  // `io.close()` would close the HTTP server too, which is Fastify's to do.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });
};
