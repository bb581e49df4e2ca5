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
  const underWay = new Map();

  /** Gives `{ copy, saving }` as soon as the copy has arrived. */
  const download = async (get, read, arg) => {
    const copy = { data: (await fetchContent(get, read, arg)).data, savedAt: clock.now() };
    return { copy, saving: savePermanentCopy(store, nameOf(read, arg), copy) };
  };

  /** The stored copy, or else one request for it, which screens and the sync share. */
  const getAlone = (read, arg) => {
    const name = nameOf(read, arg);
    if (!underWay.has(name)) {
      const getting = readCopy(store, name).then((copy) =>
        copy ? { copy } : download(client.request, read, arg),
      );
      const forget = () => underWay.delete(name);
      getting.then(({ saving }) => saving).then(forget, forget);
      underWay.set(name, getting);
    }
    return underWay.get(name);
  };

  const bringOne = async (get, present, read, arg) => {
    const name = nameOf(read, arg);
    if (present.has(name) && (!read.brings || broughtBy.has(name))) return;
    // Files can be large, so they come one at a time, and never in a batch.
    const { copy, saving } = await (present.has(name) || read.decode
      ? lock(read.name, () => getAlone(read, arg))
      : download(get, read, arg));
    await saving;
    present.add(name);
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
    fetch: async (read, arg) => (await getAlone(read, arg)).copy,
  };
};
