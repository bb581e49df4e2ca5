import { createSignal } from '../signal.js';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
// The server answers a poll within 25 s. Hung ones would use up a browser's six connections.
const POLL_TIMEOUT_MS = 45_000;

/**
 * The account's socket, opened by the first `wake`. socket.io reconnects with backoff when the link
 * fails, but gives up when the server turns the token away. Then we get a new one and try again.
 */
export const createSocket = ({ serverUrl, client }, clock) => {
  const events = createSignal();
  let socket = null;
  let isClosed = false;
  let refusals = 0;
  let cancelWait = () => {};

  const connect = () => isClosed || socket.connect();

  const renewIfRefused = () => {
    if (isClosed || socket.active) return;
    // A 401 means that the session is over.
    const renew = () =>
      client.refresh().then(connect, (error) => error.status === 401 || renewIfRefused());
    cancelWait();
    refusals += 1;
    // The first try needs no timer, since Android stops those in the background.
    if (refusals === 1) renew();
    else
      cancelWait = clock.after(
        Math.min(FIRST_WAIT_MS * 2 ** (refusals - 1), LONGEST_WAIT_MS),
        renew,
      );
  };

  const open = ({ io }) => {
    const [, origin, prefix] = /^(\w+:\/\/[^/]+)(.*)$/.exec(serverUrl);
    socket = io(origin, {
      path: `${prefix}/socket.io`,
      auth: (give) => give({ token: client.token() }),
      // Polling is for networks that block WebSockets.
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      requestTimeout: POLL_TIMEOUT_MS,
      reconnectionDelay: FIRST_WAIT_MS,
      reconnectionDelayMax: LONGEST_WAIT_MS,
      forceNew: true,
    });
    socket.onAny((name, payload) => events.emit({ name, payload }));
    socket.on('connect', () => {
      refusals = 0;
      events.emit({ name: 'connect' });
    });
    socket.on('connect_error', renewIfRefused);
    socket.on('disconnect', renewIfRefused);
  };

  return {
    /** Listens to 'connect' or an event of the server's, and returns a function to stop. */
    on: (wanted, listener) =>
      events.subscribe(({ name, payload }) => name === wanted && listener(payload)),
    /** Connects now, without waiting out the backoff. */
    wake: async () => {
      // A browser that is offline may not have this code yet. The next wake asks again.
      const library = await import('socket.io-client').catch(() => null);
      if (!library || isClosed || socket?.connected) return;
      if (socket) socket.disconnect().connect();
      else open(library);
    },
    close: () => {
      isClosed = true;
      cancelWait();
      socket?.disconnect();
    },
  };
};
