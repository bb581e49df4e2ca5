import { isRefusal } from '../api/ApiError.js';
import { projectForms } from '../api/publishedForms.js';
import { readCounter } from './queue/ledger.js';
import { createSignal } from './signal.js';

const LAST_SYNC = 'lastSync';
const FRESH_FOR_MS = 15 * 60_000;

/** Puts on the device all that the user needs in the field: the reads that `fieldKit` lists. */
export const createDownload = ({ reader, store, queue, clock, fieldKit }) => {
  const changed = createSignal();
  // The device is not called ready before the first download has ended, or proved needless.
  let status = { isRunning: true, syncedAt: null, error: null };
  let last = {};
  let running = null;

  const report = (change) => {
    status = { ...status, ...change };
    changed.emit();
  };

  const remember = async (change) => {
    last = { ...last, ...change };
    report({ syncedAt: last.syncedAt });
    // Without room for this note, the next start merely downloads again.
    await store.commit({ put: { [LAST_SYNC]: last } }).catch(() => {});
  };

  /** Losing access to one project must not stop the download of the others. */
  const get = (read, arg = {}) =>
    reader
      .fetchAndKeep(read, arg)
      .catch((error) => (isRefusal(error) ? [] : Promise.reject(error)));

  const getAll = async () => {
    const asOf = await readCounter(store);
    const [projects] = await Promise.all(
      [fieldKit.projects, ...fieldKit.lists].map((read) => get(read)),
    );
    // Every form comes before anything else, in case the link does not last.
    for (const { id } of projects) await get(projectForms, { projectId: id });
    for (const { id } of projects) {
      await Promise.all(fieldKit.perProject.map((read) => get(read, { projectId: id })));
    }
    // The last download's mark, not this one's: screens may still show lists read in between.
    await queue.forgetSent(last.asOf ?? 0);
    await remember({ asOf, downloadedAt: clock.now(), syncedAt: clock.now() });
  };

  const run = () => {
    if (!running) {
      report({ isRunning: true });
      running = getAll()
        .then(
          () => null,
          (error) => error,
        )
        .then((error) => {
          running = null;
          report({ isRunning: false, error });
        });
    }
    return running;
  };

  queue.onRest((sent) => sent > 0 && remember({ syncedAt: clock.now() }));

  return {
    run,
    subscribe: changed.subscribe,
    status: () => status,
    load: async () => {
      const stored = await store.read(LAST_SYNC);
      if (stored && !stored.unreadable) last = stored;
      report({ syncedAt: last.syncedAt });
    },
    runIfDue: () => {
      const isFresh = !status.error && Math.abs(clock.now() - last.downloadedAt) < FRESH_FOR_MS;
      return isFresh && !running ? report({ isRunning: false }) : run();
    },
  };
};
