import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A way to a PostgreSQL server that a test can `cut` and `mend`, with its own `url`. */
export const relayTo = async (t, databaseUrl) => {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  const relay = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  const cut = () =>
    new Promise((resolve) => {
      relay.close(resolve);
      for (const socket of sockets) socket.destroy();
    });
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;
  t.after(cut);
  return { url: url.href, cut, mend: () => listen(url.port) };
};
