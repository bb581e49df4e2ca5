import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import ApiError from '../api/ApiError.js';
import { readCounter } from './queue/ledger.js';
import { SPARE_FOLDERS } from './recordStore.js';

const PAGE_SIZE = 50;
const PERMANENT_FOLDER = 'kept/';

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
export const createReader = ({ client, store, clock, isForField }) => {
  const folderOf = (read) => {
    if (read.permanent) return PERMANENT_FOLDER;
    return isForField(read) ? SPARE_FOLDERS.field : SPARE_FOLDERS.seen;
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
    const own = await readCopy(nameOf(read, arg));
    const listed = read.foundIn && (await findInLists(read.foundIn, arg.id));
    return listed && !(own?.savedAt >= listed.savedAt) ? listed : own;
  };

  /** Reads from the server. With `mustKeep`, failing to store the copy is an error too. */
  const fetch = async (read, arg, { cursor, mustKeep } = {}) => {
    const kept = read.permanent && (await stored(read, arg));
    if (kept) return kept;
    const name = nameOf(read, arg);
    const asOf = await readCounter(store);
    const reply = await get(read, arg, cursor).catch(async (error) => {
      // What the user may no longer see must not live on in a copy.
      if ([403, 404].includes(error.status)) await store.commit({ remove: [name] }).catch(() => {});
      throw error;
    });
    const copy = { ...reply, asOf, savedAt: clock.now() };
    if (read.cache !== false && !cursor) {
      const saving = store.commit({ put: { [name]: copy }, mayDrop: [SPARE_FOLDERS.seen] });
      await (mustKeep ? saving : saving.catch(() => {}));
    }
    return copy;
  };

  return {
    stored,
    fetch,
    /** Whether a permanent read is on the device, without loading it. */
    keptKeys: async () =>
      new Set(
        (await store.namesIn(PERMANENT_FOLDER)).map((name) => name.slice(PERMANENT_FOLDER.length)),
      ),
  };
};
