import { now } from '../db/rows.js';
import { removePhotoUnlessRewritten } from '../uploads/photoFolder.js';
import { repeatWhileServing } from './repeat.js';

const DAY_MS = 86_400_000;
const KEPT_DAYS = 365;
const ROWS_PER_STEP = 1000;

// Each clearer yields after a small step, so that requests get their turn and closing is quick.

async function* clearExpired({ store }) {
  for (const table of ['sessions', 'accessTokens', 'passwordResets']) {
    yield store.write((trx) => trx.deleteFrom(table).where('expiresAt', '<', now()).execute());
  }
}

async function* clearRememberedWrites({ store }, before) {
  yield store.write((trx) =>
    trx.deleteFrom('rememberedWrites').where('createdAt', '<', before).execute(),
  );
}

/** Notifications have no index by age, but they are numbered in the order of it. */
async function* clearNotifications({ store }, before) {
  const clearOldest = (trx) => {
    const oldest = trx.selectFrom('notifications').select('seq').orderBy('seq');
    return trx
      .deleteFrom('notifications')
      .where('seq', 'in', oldest.limit(ROWS_PER_STEP))
      .where('createdAt', '<', before)
      .executeTakeFirst();
  };
  while ((await store.write(clearOldest)).numDeletedRows > 0) yield;
}

/** A row goes before its file, so that no submission is accepted with a photo that has gone. */
async function* clearUploads({ db, store, settings }, before) {
  const claims = db
    .selectFrom('submissionPhotos')
    .select('uploadId')
    .whereRef('uploadId', '=', 'uploads.id');
  const pageAfter = (id) =>
    db.selectFrom('uploads').select('id').where('id', '>', id).orderBy('id').limit(ROWS_PER_STEP);
  let page = await pageAfter('').execute();
  while (page.length > 0) {
    const [first, last] = [page[0].id, page.at(-1).id];
    const cleared = await store.write((trx) =>
      trx
        .deleteFrom('uploads')
        .where((eb) => eb.between('id', first, last))
        .where('uploadedAt', '<', before)
        .where((eb) => eb.not(eb.exists(claims)))
        .returning('id')
        .execute(),
    );
    for (const { id } of cleared) removePhotoUnlessRewritten(settings.photosDir, id);
    yield;
    page = await pageAfter(last).execute();
  }
}

const CLEARERS = [clearExpired, clearRememberedWrites, clearNotifications, clearUploads];

/** Clears what has expired or lain unused for a year, at start-up and then once a day. */
export const clearRegularly = (app) =>
  repeatWhileServing(app, { name: 'clearing', everyMs: DAY_MS }, async ({ isClosing }) => {
    const before = new Date(Date.now() - KEPT_DAYS * DAY_MS).toISOString();
    for (const clear of CLEARERS) {
      const steps = clear(app, before);
      while (!isClosing() && !(await steps.next()).done);
    }
    app.log.debug('clearing done');
  });
