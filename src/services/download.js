import { fieldKit } from '../api/fieldKit.js';
import { sharedRuns } from './mutex.js';
import { createSignal } from './signal.js';
import { changesSince, hasChangedSince, markOf } from './sync/changeLog.js';
import { startKitPass, wantedIn } from './sync/kitPass.js';

const LAST_SYNC = 'lastSync';
const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 60_000;
const RECEIPT_LIFE_MS = 7 * 86_400_000;

/**
 * @typedef {object} DownloadStatus
 * @property {boolean} hasForms Every project, form and file that the server last named is stored.
 * @property {boolean} isCurrent So is the rest of the field kit.
 * @property {boolean} isRunning Something is being downloaded, or the user has asked for a sync.
 * @property {number} [syncedAt] When a sync last ended well, or something was sent.
 * @property {Error | null} error Why the last sync failed.
 */

/** Trying again cannot help these: one needs a sign-in, and the other would download in vain. */
const needsTheUser = ({ code }) => ['signInAgain', 'storageFull'].includes(code);

/**
 * The reading half of a sync. It asks the server what has changed, refreshes the screens that show
 * any of it, and brings the stored field kit up to date. See docs/sync.md.
 */
export const createDownload = (parts) => {
  const { store, queue, feed, reader, registers, clock, drafts, refreshReads } = parts;
  const changed = createSignal();
  // The marks at which the forms, and the whole kit, were last complete.
  let last = {};
  let status = { isRunning: true, hasForms: false, isCurrent: false, error: null };
  let waitMs = FIRST_WAIT_MS;
  let isStopped = false;
  let asking = 0;
  let lacksCopies = false;
  let cancelRetry = () => {};

  const report = (change) => {
    const holds = (mark) => Boolean(mark) && !hasChangedSince(feed.log(), mark);
    const hasForms = holds(last.formsMark);
    const isCurrent = holds(last.kitMark) && !lacksCopies;
    status = { ...status, ...change, hasForms, isCurrent, syncedAt: last.syncedAt };
    changed.emit();
  };

  const remember = async (change) => {
    last = { ...last, ...change };
    report();
    // Without room for this note, the device is only called ready a little later.
    await store.commit({ put: { [LAST_SYNC]: last } }).catch(() => {});
  };

  /**
   * A sent write's receipt shows it over older copies. A record's can go once the kit has held it
   * for one sync. Others stay for the copies outside the kit, unless something has been erased.
   */
  const forgetReceipts = (log) => {
    const since = last.kitMark ?? { epoch: log.epoch, position: -1 };
    if (changesSince(log, since)?.erased) return queue.forgetSent(log.asOf);
    const isRecent = ({ queuedAt }) => Math.abs(clock.now() - queuedAt) < RECEIPT_LIFE_MS;
    return queue.forgetSent(last.asOf ?? 0, (item) => !item.batch && isRecent(item));
  };

  const storeKit = sharedRuns(async () => {
    const log = feed.log();
    const onFetch = () => {
      lacksCopies = true;
      report({ isRunning: true });
    };
    const pass = startKitPass(parts, onFetch);
    await pass.store(fieldKit.toCollect);
    await registers.sync(log, onFetch);
    if (!status.hasForms) await remember({ formsMark: markOf(log) });
    await pass.store(fieldKit.toConsult);
    lacksCopies = false;
    await pass.dropTheRest(drafts.formsInUse);
    await forgetReceipts(log);
    await remember({ kitMark: markOf(log), asOf: log.asOf, syncedAt: clock.now() });
  });

  /** Asking does not wait for a download under way, so screens stay current during a long one. */
  const sync = async () => {
    asking += 1;
    await feed.ask().finally(() => {
      asking -= 1;
    });
    refreshReads();
    await storeKit();
  };

  /** Runs a sync or a part of one, reports how it ended, and tries again later if it failed. */
  const attempt = async (work) => {
    if (isStopped) return;
    const error = await work().then(
      () => null,
      (cause) => cause,
    );
    cancelRetry();
    if (!error) waitMs = FIRST_WAIT_MS;
    else if (!isStopped && !needsTheUser(error)) {
      cancelRetry = clock.after(waitMs, () => {
        waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
        attempt(sync);
      });
    }
    report({ isRunning: false, error });
    if (!error || error.code === 'storageFull') refreshReads();
  };

  queue.onIdle((sent) => sent > 0 && remember({ syncedAt: clock.now() }));

  return {
    /** Syncs, and shows that only if there is something to download. It never rejects. */
    check: () => attempt(sync),
    /** Syncs, and shows it. */
    run: () => {
      report({ isRunning: true });
      return attempt(sync);
    },
    /** Resolves once the field kit is current, or nothing more is on its way. */
    settled: () =>
      new Promise((resolve) => {
        const look = () => (status.isCurrent || !status.isRunning) && resolve(unsubscribe());
        const unsubscribe = changed.subscribe(look);
        look();
      }),
    subscribe: changed.subscribe,
    /** @returns {DownloadStatus} The same object until something changes. */
    status: () => status,
    load: async () => {
      const [stored] = await Promise.all([store.read(LAST_SYNC), feed.load()]);
      if (stored && !stored.unreadable) last = { ...stored, ...last };
      report();
      // A screen may ask the server too, and so be the first to hear of a change.
      feed.subscribe(() => {
        report();
        refreshReads();
        if (asking === 0) attempt(storeKit);
      });
    },
    stop: () => {
      isStopped = true;
      cancelRetry();
    },
    /** The stored field kit, as `{ read, arg, data }`. */
    copies: () =>
      Promise.all(
        Object.values(fieldKit)
          .flatMap((stage) => wantedIn(stage, feed.log().roles))
          .map(async ([read, arg]) => ({
            read,
            arg,
            data: (await reader.stored(read, arg))?.data,
          })),
      ),
  };
};
