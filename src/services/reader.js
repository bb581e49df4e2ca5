import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import ApiError from '../api/ApiError.js';
import { projectForms } from '../api/publishedForms.js';
import { createLocks } from './mutex.js';
import { readCounter } from './queue/ledger.js';
import { SPARE_FOLDERS } from './recordStore.js';

const PAGE_SIZE = 50;
const KEPT_FOLDER = 'kept/';

/** Names a read by what it asks the server, so that equal requests share one copy. */
export const keyOf = (read, arg) => {
  const { url, params = {} } = read.request(arg);
  const query = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return `${read.name}/${encodeURIComponent(JSON.stringify([url, ...query.sort()]))}`;
};

/**
 * Runs declared reads, and keeps the last copy of each on the device. A copy is
 * `{ data, savedAt, asOf }`, where `asOf` tells which of our own writes it already holds.
 */
export const createReader = ({ client, store, clock, fieldKit }) => {
  const lock = createLocks();
  const folderOf = (read) => {
    const isAmong = (reads) => reads.some(({ name }) => name === read.name);
    // These lists are small, and without them there is no way to a form.
    const leadsToForms = isAmong([...fieldKit.lists, fieldKit.projects, projectForms]);
    if (read.permanent || leadsToForms) return KEPT_FOLDER;
    return isAmong(fieldKit.perProject) ? SPARE_FOLDERS.field : SPARE_FOLDERS.seen;
  };
  const nameOf = (read, arg) => folderOf(read) + keyOf(read, arg);

  const getPage = async (request, cursor, limit) => {
    const params = { limit, ...request.params, cursor };
    const { items, next } = (await client.request({ ...request, params })).data;
    if (!Array.isArray(items)) throw new ApiError({ code: 'notOurServer' });
    return { data: items, next };
  };

  const getWholeList = async (request) => {
    const pages = [await getPage(request, undefined, MAX_PAGE_SIZE)];
    while (pages.at(-1).next) pages.push(await getPage(request, pages.at(-1).next, MAX_PAGE_SIZE));
    return { data: pages.flatMap(({ data }) => data) };
  };

  const get = async (read, arg, cursor) => {
    const request = read.request(arg);
    if (read.kind === 'pages') return getPage(request, cursor, PAGE_SIZE);
    if (read.kind === 'list') return getWholeList(request);
    return { data: (await client.request(request)).data };
  };

  const readCopy = async (name) => {
    const copy = await store.read(name);
    return copy?.unreadable ? undefined : copy;
  };

  /** Finds one record in the stored copies of a list. */
  const findInLists = async (list, id) => {
    for (const name of await store.namesIn(`${folderOf(list)}${list.name}/`)) {
      const copy = await readCopy(name);
      const data = copy?.data.find((row) => row.id === id);
      if (data) return { ...copy, data };
    }
    return undefined;
  };

  const stored = async (read, arg) => {
    if (read.cache === false) return undefined;
    const copies = await Promise.all([
      readCopy(nameOf(read, arg)),
      ...(read.foundIn ?? []).map((list) => findInLists(list, arg.id)),
    ]);
    return copies.filter(Boolean).sort((one, other) => other.savedAt - one.savedAt)[0];
  };

  const save = (read, arg, copy) =>
    store.commit({ put: { [nameOf(read, arg)]: copy }, mayDrop: [SPARE_FOLDERS.seen] });

  const download = async (read, arg, cursor) => {
    const asOf = await readCounter(store);
    const reply = await get(read, arg, cursor).catch(async (error) => {
      // What the user may no longer see must not live on in a copy.
      const isGone = [403, 404].includes(error.status) && !read.permanent;
      if (isGone) await store.commit({ remove: [nameOf(read, arg)] }).catch(() => {});
      throw error;
    });
    return { ...reply, asOf, savedAt: clock.now() };
  };

  /** Downloads those of the permanent reads that are not on the device yet. */
  const bring = (wanted) =>
    lock('bring', async () => {
      const kept = new Set(await store.namesIn(KEPT_FOLDER));
      for (const [read, arg] of wanted) {
        if (!kept.has(nameOf(read, arg))) await save(read, arg, await download(read, arg));
        kept.add(nameOf(read, arg));
      }
    });

  /**
   * A list that names a form version which is not here would stop that form from opening offline.
   * So an older copy is replaced only once all that the new one `brings` has arrived.
   */
  const keep = async (read, arg, copy) => {
    const wanted = read.brings?.(copy.data) ?? [];
    try {
      if (wanted.length > 0) await bring(wanted);
    } catch (error) {
      if (!(await stored(read, arg))) await save(read, arg, copy);
      throw error;
    }
    await save(read, arg, copy);
  };

  return {
    stored,
    /** Reads for a screen, which need not wait while the copy is stored, nor hear if that fails. */
    fetch: async (read, arg, { cursor } = {}) => {
      const kept = read.permanent && (await stored(read, arg));
      if (kept) return kept;
      const copy = await download(read, arg, cursor);
      if (read.cache !== false && !cursor) keep(read, arg, copy).catch(() => {});
      return copy;
    },
    /** Resolves to a read's data once it is safe on the device. */
    fetchAndKeep: async (read, arg) => {
      const copy = await download(read, arg);
      await keep(read, arg, copy);
      return copy.data;
    },
  };
};
