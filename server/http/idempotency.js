import { createHash } from 'node:crypto';
import { insertRows, now } from '../db/rows.js';
import { conflict, malformed } from '../errors.js';

const HEADER = 'idempotency-key';
const VALID_KEY = /^[\x20-\x7e]{1,200}$/;
const LONG_VALUE = 200;

/**
 * The columns that hold a reply. A save's reply mostly echoes its request, which a repeat brings
 * again, so the long properties that are `echoed` are stored by name alone.
 */
const storedReply = (result, body) => {
  const isEchoed = (name) => {
    const json = JSON.stringify(result[name]);
    return json?.length > LONG_VALUE && json === JSON.stringify(body[name]);
  };
  const echoed = Object.keys(body ?? {}).filter(isEchoed);
  if (echoed.length === 0) return { reply: JSON.stringify(result) };
  const rest = Object.entries(result).filter(([name]) => !echoed.includes(name));
  return { reply: JSON.stringify(Object.fromEntries(rest)), echoed: JSON.stringify(echoed) };
};

const restoredReply = ({ reply, echoed }, body) => {
  if (!echoed) return reply;
  const fromRequest = JSON.parse(echoed).map((name) => [name, body[name]]);
  return JSON.stringify({ ...JSON.parse(reply), ...Object.fromEntries(fromRequest) });
};

const findEarlier = (db, { userId, key }) =>
  db
    .selectFrom('rememberedWrites')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();

/**
 * The first reply to a refused request whose key was used before. A repeat can be refused at any
 * step (the first copy may have deleted its record), so this is asked of every refusal.
 */
export const replayIfDone = async (request, reply) => {
  const earlier = request.repeatable && (await findEarlier(request.server.db, request.repeatable));
  if (!earlier) return undefined;
  if (earlier.requestHash !== request.repeatable.requestHash) {
    throw conflict('key_reused', 'This Idempotency-Key was used for a different request');
  }
  reply.code(earlier.status);
  return restoredReply(earlier, request.body);
};

/**
 * Adds `request.write(work)`, which commits `work(trx)` and gives its result for the route to
 * return. With an Idempotency-Key, that result and the reply's status are stored in the same
 * transaction, and a repeat gets them back without doing the work.
 */
export const rememberWrites = (app) => {
  app.decorateRequest('repeatable', null);
  app.decorateRequest('write', function write(work) {
    const { repeatable } = this;
    if (!repeatable) return app.store.write(work);
    const { reply, ...identity } = repeatable;
    return app.store.write(async (trx) => {
      if (await findEarlier(trx, identity)) throw conflict('repeated', 'This was already done');
      const result = await work(trx);
      const outcome = { status: reply.statusCode, ...storedReply(result ?? {}, this.body) };
      await insertRows(trx, 'rememberedWrites', [{ ...identity, ...outcome, createdAt: now() }]);
      return result;
    });
  });

  app.addHook('preValidation', (request, reply, done) => {
    const { userId, method, url, body, headers } = request;
    const key = headers[HEADER];
    // A request under /auth/ holds a password, of which no quick hash may be kept.
    if (key === undefined || !userId || method === 'GET' || url.startsWith('/auth/')) return done();
    if (!VALID_KEY.test(key)) return done(malformed('Idempotency-Key must be 1 to 200 characters'));
    const hash = createHash('sha256').update(JSON.stringify([method, url, body]));
    request.repeatable = { userId, key, requestHash: hash.digest('base64url'), reply };
    return done();
  });

  // The echo tells the app that the write is safe, so a refusal has none.
  app.addHook('onSend', (request, reply, payload, done) => {
    if (request.repeatable && reply.statusCode < 300) reply.header(HEADER, request.repeatable.key);
    done();
  });
};
