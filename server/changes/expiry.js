import { repeatWhileServing } from '../upkeep/repeat.js';

const DAY_MS = 86_400_000;
const KEPT_DAYS = 60;
const ROWS_PER_STEP = 2000;

/**
 * Deletes some of the oldest rows, and says whether there were any. The newest of the expired rows
 * stays, since on a quiet server every device's cursor names it.
 */
const expireSome = async ({ db, write }, beforeMs) => {
  const oldest = await db
    .selectFrom('changes')
    .select(['seq', 'loggedMs'])
    .orderBy('seq')
    .limit(ROWS_PER_STEP)
    .execute();
  const firstKept = oldest.findLast(({ loggedMs }) => loggedMs < beforeMs);
  if (!firstKept || firstKept === oldest[0]) return false;
  await write((trx) => trx.deleteFrom('changes').where('seq', '<', firstKept.seq).execute());
  return true;
};

/** Shortens the change log, at start-up and then once a day. */
export const expireChangesRegularly = (app) =>
  repeatWhileServing(app, { name: 'expiring changes', everyMs: DAY_MS }, async ({ isClosing }) => {
    const beforeMs = Date.now() - KEPT_DAYS * DAY_MS;
    while (!isClosing() && (await expireSome(app.store, beforeMs)));
  });
