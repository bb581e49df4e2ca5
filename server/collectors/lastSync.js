import { inSeconds } from '../accounts/sessions.js';
import { findRow, now, upsertRows } from '../db/rows.js';

const PRECISION_SECONDS = 60;

/**
 * Notes that the caller's device has synced, for the Team tab. It writes at most once a minute for
 * a user, and never fails the sync, which must work on a full disk too.
 */
export const noteSync = async ({ server: { db, store }, userId, log }) => {
  try {
    const last = await findRow(db, 'lastSyncs', userId);
    if (last && last.syncedAt > inSeconds(-PRECISION_SECONDS)) return;
    const row = { id: userId, syncedAt: now() };
    await store.write((trx) => upsertRows(trx, 'lastSyncs', ['id'], [row]));
  } catch ({ code }) {
    log.warn({ code }, 'the time of a sync was not stored');
  }
};
