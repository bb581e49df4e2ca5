import ApiError from '../../api/ApiError.js';
import { sharedRuns } from '../mutex.js';
import { newId } from '../newId.js';
import { readCounter } from '../queue/itemStore.js';
import { createSignal } from '../signal.js';
import { changesSince, hasChangedSince, newLog, withReply } from './changeLog.js';
import { dropErasedCopies } from './copies.js';

const RECORD = 'changes';

/** A form may remember answers for its next record. They go when the record that gave them does. */
const dropErasedAnswers = async (store, log, mark) => {
  for (const name of await store.namesIn('lastSaved/')) {
    const interest = { follows: ['submissions'], rowId: (await store.read(name))?.id };
    if (changesSince(log, mark, interest)?.erased) await store.commit({ remove: [name] });
  }
};

/** Asks the server what has changed, and keeps the device's change log. */
export const createChangeFeed = ({ client, store, tabs }) => {
  const changed = createSignal();
  let log = newLog(newId());
  let isSaved = true;
  let loading = null;

  const readStored = async () => {
    const stored = await store.read(RECORD);
    return stored?.entries ? stored : log;
  };

  const load = () => {
    loading ??= readStored().then((stored) => {
      log = stored;
    });
    return loading;
  };

  /** Copies are deleted before the log is saved, so that a crash in between only repeats this. */
  const moveOn = async (from, next) => {
    const known = log;
    log = next;
    try {
      if (!from.cursor || changesSince(next, from)?.erased)
        await dropErasedCopies({ store, tabs }, next);
      if (from.cursor && changesSince(next, from)?.erased)
        await dropErasedAnswers(store, next, from);
      isSaved = await store.commit({ put: { [RECORD]: next } }).then(
        () => true,
        () => false,
      );
    } finally {
      const hasNewRoles = JSON.stringify(next.roles) !== JSON.stringify(known.roles);
      if (hasChangedSince(next, known)) changed.emit({ hasNewRoles });
    }
  };

  return {
    load,
    log: () => log,
    /** Calls back, with `{ hasNewRoles }`, whenever the log hears of a change. */
    subscribe: changed.subscribe,
    /** Resolves once the log holds every change made before this call. */
    ask: sharedRuns(async () => {
      await load();
      // Browser tabs share the stored log, so that they agree on its epoch.
      const from = isSaved ? await readStored() : log;
      const asOf = await readCounter(store);
      const { data } = await client.request({ url: '/changes', params: { cursor: from.cursor } });
      if (!Array.isArray(data.changes)) throw new ApiError({ code: 'notOurServer' });
      await moveOn(from, { ...withReply(from, data, newId()), asOf });
    }),
    /** Starts a new epoch, which deletes every copy but the forms and the lists that lead to them. */
    reset: async () => {
      await load();
      await moveOn(log, { ...newLog(newId()), roles: log.roles });
    },
  };
};
