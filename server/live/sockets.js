import { Server } from 'socket.io';
import { deliver } from './delivery.js';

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
    const all = (kind) => waiting.flatMap((news) => news[kind]);
    send({ items: all('items'), changes: all('changes') });
    waiting = [];
  };
  return (news) => {
    if (waiting.push(news) === 1) setTimeout(flush, GATHER_MS).unref();
  };
};

const admit = (findTokenHolder) => async (socket, next) => {
  try {
    const holder = await findTokenHolder(socket.handshake.auth.token);
    if (!holder) return next(new Error('not_signed_in'));
    socket.data = { tokenId: holder.id, rooms: [holder.userId, holder.sessionId] };
    return next();
  } catch {
    return next(new Error('unavailable'));
  }
};

/** Serves socket.io. On PostgreSQL, news reaches the sockets of every server process. */
export const serveLiveUpdates = async (app) => {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
    adapter: await adapterFor(app),
  });
  io.use(admit(app.findTokenHolder));
  io.on('connection', (socket) => socket.join(socket.data.rooms));

  let delivering = Promise.resolve();
  const deliverInOrder = (news) => {
    delivering = delivering
      .then(() => deliver(io, app.db, news))
      .catch(({ code }) => {
        app.log.warn({ code }, 'live updates were lost');
        // Clients reload when they reconnect, which makes up for what they missed.
        for (const socket of io.sockets.sockets.values()) socket.conn.close();
      });
  };
  io.on('news', deliverInOrder);

  const tellPeers = app.store.pool && inBatches((news) => io.serverSideEmit('news', news));
  const spread = (news) => {
    deliverInOrder(news);
    tellPeers?.(news);
  };

  const { events } = app.store;
  events.on('notifications:stored', (items) => spread({ items, changes: [] }));
  events.on('submissions:changed', (changes) => spread({ items: [], changes }));
  events.on('session:ended', ({ sessionId }) => io.in(sessionId).disconnectSockets(true));

  // `io.close()` would close the HTTP server too, which is Fastify's to do.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });
};
