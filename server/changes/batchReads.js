import { hash } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { malformed } from '../errors.js';

// On a slow link, a reply that breaks off should not cost more than about this much.
const ENOUGH_CHARACTERS = 1_000_000;
const ENOUGH_MS = 5000;
const ABOUT_BODIES = /^(content-|accept-encoding|transfer-encoding|range|if-)/;

const NOT_JSON = JSON.stringify({
  status: 400,
  body: { error: malformed('Only routes that give JSON can be read together') },
});

/** One GET as the caller, through the route's own guard and checks. Gives the item as JSON. */
const readOne = async ({ server, headers, socket }, { url, digest: known }) => {
  const reply = await server.inject({
    url,
    headers: Object.fromEntries(
      Object.entries(headers).filter(([name]) => !ABOUT_BODIES.test(name)),
    ),
    remoteAddress: socket.remoteAddress,
    payloadAsStream: true,
  });
  if (!reply.headers['content-type']?.startsWith('application/json')) {
    // This stops an export before it fills the memory.
    reply.stream().on('error', () => {});
    reply.raw.res.destroy();
    return NOT_JSON;
  }
  const body = await text(reply.stream());
  if (reply.statusCode !== 200) return `{"status":${reply.statusCode},"body":${body}}`;
  const digest = hash('sha256', body, 'base64url').slice(0, 16);
  return digest === known ? '{"status":304}' : `{"status":200,"digest":"${digest}","body":${body}}`;
};

/** Answers the first reads of a batch, as JSON: all of them, unless that gets large or slow. */
export const readBatch = async (request) => {
  const items = [];
  const deadline = performance.now() + ENOUGH_MS;
  let size = 0;
  for (const wanted of request.body.items) {
    items.push(await readOne(request, wanted));
    size += items.at(-1).length;
    if (size >= ENOUGH_CHARACTERS || performance.now() > deadline) break;
    // SQLite answers without waiting, so other requests would otherwise get no turn.
    await nextTurn();
    if (!request.server.server.listening) break;
  }
  return `{"items":[${items}]}`;
};
