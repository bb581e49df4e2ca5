import { newId } from '../newId.js';
import { inGroups } from '../recordStore.js';
import { createSignal } from '../signal.js';

const FOLDER = 'queue/';
const COUNTER = 'counter';

const nameOf = (id) => FOLDER + id;

const unreadableItem = (id, { text }) => ({
  id,
  text,
  state: 'unreadable',
  order: 0,
  record: nameOf(id),
  dependsOn: [],
  photos: [],
  title: ['sync.unreadable'],
  refusal: { status: 0, code: 'unreadable' },
});

/** The counter's last value. What is read from the server next holds every write sent up to it. */
export const readCounter = async (store) => Number(await store.read(COUNTER)) || 0;

/**
 * The queue's items, one storage key each, and a copy of them in memory. Browser tabs share the
 * storage, so each change is made in a transaction, under a lock, and announced to the other tabs.
 */
export const createItemStore = ({ store, tabs }) => {
  const byId = new Map();
  const changed = createSignal();
  let sorted = null;
  let highest = 0;
  let isBehind = false;

  const remember = (ids, items) => {
    const isChange = ids.some((id, at) => byId.has(id) || items[at]);
    ids.forEach((id, at) => {
      if (items[at]) byId.set(id, items[at]);
      else byId.delete(id);
      highest = Math.max(highest, items[at]?.order ?? 0, items[at]?.sent ?? 0);
    });
    if (!isChange) return;
    sorted = null;
    changed.emit(items.filter(Boolean));
  };

  const read = async (ids) =>
    (await store.readMany(ids.map(nameOf))).map((item, at) =>
      item?.unreadable ? unreadableItem(ids[at], item) : item,
    );

  /** Reads items again, since another tab may have changed them. */
  const reread = async (ids) => {
    const items = await read(ids);
    const differs = (id, at) => !items[at]?.stamp || items[at].stamp !== byId.get(id)?.stamp;
    remember(
      ids.filter(differs),
      items.filter((_, at) => differs(ids[at], at)),
    );
    return items.filter(Boolean);
  };

  /**
   * Picks up the items that other tabs, or the last run of the app, added or removed. `withLock`
   * gets the lock for one group at a time, so that Submit does not wait for a long queue to load.
   */
  const catchUp = async (withLock = (work) => work()) => {
    const stored = new Set((await store.namesIn(FOLDER)).map((name) => name.slice(FOLDER.length)));
    const isOutdated = (id) => !stored.has(id) || !byId.get(id)?.stamp;
    for (const ids of inGroups([...new Set([...stored, ...byId.keys()])].filter(isOutdated))) {
      await withLock(() => reread(ids.filter(isOutdated)));
    }
  };

  const transaction = (work) =>
    tabs.lock('store', () => {
      let counter;
      const nextCount = async () => {
        if (!counter) {
          const stored = (await store.read(COUNTER)) ?? 0;
          if (stored.unreadable) await catchUp();
          isBehind ||= stored > highest;
          counter = Math.max(Number(stored) || 0, highest);
        }
        counter += 1;
        return counter;
      };
      /**
       * Stores and removes items, and any `other` records, all or nothing. `onStored` can say why an
       * item has gone before anyone hears that it has, and takes it for sent.
       */
      const commit = async ({ put = [], remove = [], other = {}, onStored }) => {
        // The stamp tells a tab whether its copy is the stored one.
        const stamp = newId();
        const items = put.map((item) => ({ ...item, stamp }));
        await store.commit({
          put: {
            ...Object.fromEntries(items.map((item) => [nameOf(item.id), item])),
            ...(counter && items.length > 0 && { [COUNTER]: counter }),
            ...other.put,
          },
          remove: [...remove.map(nameOf), ...(other.remove ?? [])],
        });
        onStored?.();
        const ids = [...items.map(({ id }) => id), ...remove];
        remember(ids, items);
        tabs.announce({ queueItems: ids });
      };
      return work({ reread, catchUp, nextCount, commit });
    });

  const all = () => {
    sorted ??= [...byId.values()].sort((one, other) => one.order - other.order);
    return sorted;
  };

  return {
    all,
    transaction,
    get: (id) => byId.get(id),
    unsent: () => all().filter(({ state }) => state !== 'sent'),
    subscribe: changed.subscribe,
    catchUp: () => catchUp((work) => tabs.lock('store', work)),
    /** Whether the counter has shown, since last asked, that another tab added items unheard. */
    wasBehind: () => {
      const answer = isBehind;
      isBehind = false;
      return answer;
    },
    reread: (ids) => tabs.lock('store', () => reread(ids)),
    /** Changes those of the items that are still unsent, and resolves to them. */
    update: (ids, change) =>
      transaction(async (trx) => {
        const items = (await trx.reread(ids)).filter(
          ({ state }) => state !== 'sent' && state !== 'unreadable',
        );
        const put = items.map(change);
        const differing = put.filter((item, at) => item !== items[at]);
        if (differing.length > 0) await trx.commit({ put: differing });
        return put;
      }),
  };
};
