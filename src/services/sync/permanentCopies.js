import { isRefusal } from '../../api/ApiError.js';
import { createLocks } from '../mutex.js';
import { nameOf, readCopy, savePermanentCopy } from './copies.js';
import { fetchContent } from './fetchContent.js';

/** Like Promise.all, but it fails only once all have ended, so that no work outlasts its run. */
export const finishAll = async (promises) => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};

/** Downloads reads that never change, such as form versions and their files, once each. */
export const createPermanentCopies = ({ client, store, clock }) => {
  const lock = createLocks();
  // What each copy brings, so that a large form is not opened at every sync to find out.
  const broughtBy = new Map();

  const download = async (get, read, arg) => {
    const { data } = await fetchContent(get, read, arg);
    return { data, savedAt: clock.now() };
  };

  const bringOne = async (get, present, read, arg) => {
    const name = nameOf(read, arg);
    if (present.has(name) && (!read.brings || broughtBy.has(name))) return;
    let copy = present.has(name) && (await readCopy(store, name));
    if (!copy) {
      // Files can be large, so they come one at a time.
      copy = await (read.decode
        ? lock('file', () => download(client.request, read, arg))
        : download(get, read, arg));
      await savePermanentCopy(store, name, copy);
      present.add(name);
    }
    broughtBy.set(name, read.brings?.(copy.data) ?? []);
  };

  /**
   * Stores the `wanted` reads that are not among the `present` names, and what they bring in turn.
   * Resolves to the names of them all, but for any that the server refuses.
   */
  const bring = async (get, present, wanted) => {
    const byName = new Map(wanted.map(([read, arg]) => [nameOf(read, arg), [read, arg]]));
    const bringing = [...byName].map(([name, [read, arg]]) =>
      lock(name, () => bringOne(get, present, read, arg)).then(
        async () => [name, ...(await bring(get, present, broughtBy.get(name) ?? []))],
        (error) => (isRefusal(error) ? [] : Promise.reject(error)),
      ),
    );
    return (await finishAll(bringing)).flat();
  };

  return {
    bring,
    /** For a screen: the stored copy, or else the server's, even if there is no room to keep it. */
    fetch: async (read, arg) => {
      const name = nameOf(read, arg);
      const stored = await readCopy(store, name);
      if (stored) return stored;
      const copy = await download(client.request, read, arg);
      savePermanentCopy(store, name, copy).catch(() => {});
      return copy;
    },
  };
};
