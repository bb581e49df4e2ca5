import { readCounter } from './queue/itemStore.js';
import { changesSince, interestOf, markOf } from './sync/changeLog.js';
import {
  KEPT_FOLDER,
  listCopies,
  nameOf,
  prefixOf,
  readCopy,
  removeCopies,
  saveCopy,
} from './sync/copies.js';
import { fetchContent, fetchMore, PAGE_SIZE } from './sync/fetchContent.js';
import { createPermanentCopies } from './sync/permanentCopies.js';

const MAX_STORED_PAGES = 4;

const ignore = () => {};

/**
 * Runs declared reads (see docs/sync.md), and keeps the last copy of each on the device. A copy
 * is its `data` together with its Label (see sync/copies.js).
 */
export const createReader = (parts) => {
  const { client, store, clock, feed } = parts;
  const permanent = createPermanentCopies(parts);
  const screenFetches = new Map();

  /** Finds one record in the stored copies of a list. */
  const findInLists = async (list, id) => {
    for (const name of await listCopies(store, [prefixOf(list)])) {
      const copy = await readCopy(store, name);
      const data = copy?.data.find((row) => row.id === id);
      if (data) return { ...copy, data };
    }
    return undefined;
  };

  const stored = async (read, arg) => {
    if (read.cache === false) return undefined;
    const copies = await Promise.all([
      readCopy(store, nameOf(read, arg)),
      ...(read.foundIn ?? []).map((list) => findInLists(list, arg.id)),
    ]);
    return copies.filter(Boolean).sort((one, other) => other.savedAt - one.savedAt)[0];
  };

  /** Makes a current copy, fetching only what has changed since `base` where it can. */
  const update = async ({ get, counter, isShown }, read, arg, base) => {
    const log = feed.log();
    const interest = interestOf(read, arg);
    const changes = base && changesSince(log, base.mark, interest);
    const ids = changes ? changes.ids : [];
    // Rows fetched by id hold only those of the user's writes that the log has heard of.
    const isByRow = base && ids && read.byRow;
    const asOf = isByRow ? Math.max(log.asOf, base.asOf) : counter;
    const asCopy = (content) => ({
      ...content,
      mark: markOf(log),
      interest,
      asOf,
      savedAt: clock.now(),
    });
    try {
      return asCopy(await fetchContent(get, read, arg, { base, ids, isShown }));
    } catch (error) {
      const name = nameOf(read, arg);
      // What the user may no longer see must not live on in a copy.
      if ([403, 404, 410].includes(error.status)) await removeCopies(store, [name]).catch(ignore);
      else if (error.partial && read.byRow && read.kind === 'list') {
        await saveCopy(parts, name, { ...asCopy(error.partial), isPartial: true }).catch(ignore);
      }
      throw error;
    }
  };

  /**
   * A list that names a form version which is not here would stop that form from opening offline.
   * So an older copy is replaced only once all that the new one `brings` has arrived.
   */
  const keep = async ({ get, present }, read, arg, copy, base) => {
    const name = nameOf(read, arg);
    const wanted = read.brings?.(copy.data) ?? [];
    const needs = await permanent.bring(get, present, wanted).catch(async (error) => {
      if (!present.has(name)) await saveCopy(parts, name, { ...copy, isPartial: true });
      throw error;
    });
    await saveCopy(parts, name, { ...copy, needs, isPartial: false }, base);
  };

  const keepForScreen = async (read, arg, copy, base) => {
    const isLong = read.kind === 'pages' && copy.data.length > MAX_STORED_PAGES * PAGE_SIZE;
    if (read.cache === false || isLong) return;
    const present = new Set(
      read.brings ? await listCopies(store, [KEPT_FOLDER, prefixOf(read)]) : [],
    );
    await keep({ get: client.request, present }, read, arg, copy, base);
  };

  const fetchForScreen = async (read, arg, shown) => {
    await feed.load();
    const alone = {
      get: client.request,
      counter: await readCounter(store),
      isShown: Boolean(shown),
    };
    if (!read.byRow) return { copy: await update(alone, read, arg, shown) };
    const base = shown ? undefined : await readCopy(store, nameOf(read, arg));
    if (!shown || !changesSince(feed.log(), shown.mark, shown.interest)) await feed.ask();
    return { base, copy: await update(alone, read, arg, shown ?? base) };
  };

  return {
    stored,
    /**
     * Reads for a screen, which need not wait while the copy is stored, nor hear if that fails.
     * `shown` is the copy that the screen has, if any.
     */
    fetch: async (read, arg, shown) => {
      if (read.permanent) return permanent.fetch(read, arg);
      const name = nameOf(read, arg);
      const fetching = fetchForScreen(read, arg, shown);
      const keeping = fetching
        .then(({ copy, base }) => keepForScreen(read, arg, copy, base))
        .catch(ignore)
        .then(() => screenFetches.get(name) === keeping && screenFetches.delete(name));
      screenFetches.set(name, keeping);
      return (await fetching).copy;
    },
    /** A paged read's copy with one more page. Its mark stays that of its oldest rows. */
    fetchMore: async (read, arg, shown) => ({
      ...shown,
      ...(await fetchMore(client.request, read, arg, shown)),
    }),
    /** Resolves once no screen is fetching or storing any of these copies. */
    afterScreens: (names) => Promise.all(names.map((name) => screenFetches.get(name))),
    /** Brings a stored copy up to date, with `{ get, counter, present }` of the download that asks. */
    refreshStored: async (download, read, arg, base) =>
      keep(download, read, arg, await update(download, read, arg, base), base),
  };
};
