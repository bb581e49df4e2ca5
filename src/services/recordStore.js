import ApiError from '../api/ApiError.js';
import { isPartKey, partKeysOf, toEntries } from './longValues.js';

const FORMAT = 1;
// AsyncStorage can set many keys at once, or remove many, but not both. So a removal that must go
// with a write is first written as this value.
const REMOVED = '';
// Few enough for one SQLite query, and for a screen's own reads to get a turn while a long queue loads.
const KEYS_PER_CALL = 250;

/** What may be dropped to make room, least missed first. The server has all of it. */
export const SPARE_FOLDERS = { seen: 'seen/', field: 'field/' };

export const inGroups = (keys) =>
  Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, group) =>
    keys.slice(group * KEYS_PER_CALL, (group + 1) * KEYS_PER_CALL),
  );

const parse = (text) => {
  try {
    const { format, value } = JSON.parse(text);
    if (format === FORMAT && value !== undefined) return value;
  } catch {
    // Reported below, like a value from a newer release.
  }
  return { unreadable: true, text };
};

/**
 * JSON records of one user on one server, over AsyncStorage. A record that cannot be read comes
 * back as `{ unreadable: true }` and is left as it is.
 */
export const createRecordStore = (storage, owner) => {
  const prefix = `${encodeURIComponent(owner)}/`;
  const knownParts = new Map();

  const removeAll = (keys) => Promise.all(inGroups(keys).map((group) => storage.removeMany(group)));

  const decode = async (key, text) => {
    if (text === null || text === REMOVED) return undefined;
    const partKeys = partKeysOf(key, text);
    if (partKeys.length === 0) return parse(text);
    knownParts.set(key, partKeys);
    const parts = await storage.getMany(partKeys);
    return parse(partKeys.map((partKey) => parts[partKey]).join(''));
  };

  const read = async (name) => {
    try {
      return await decode(prefix + name, await storage.getItem(prefix + name));
    } catch {
      return { unreadable: true };
    }
  };

  const readGroup = async (names) => {
    try {
      const texts = await storage.getMany(names.map((name) => prefix + name));
      return await Promise.all(names.map((name) => decode(prefix + name, texts[prefix + name])));
    } catch {
      // One bad row fails the whole call.
      return Promise.all(names.map(read));
    }
  };

  /** Drops a folder of every user of the device. */
  const dropFolder = async (folder) => {
    const keys = await storage.getAllKeys();
    await removeAll(keys.filter((key) => key.startsWith(folder, key.indexOf('/') + 1)));
  };

  const setMakingRoom = async (entries, [folder, ...others]) => {
    try {
      await storage.setMany(entries);
    } catch (error) {
      if (!folder) throw error;
      await dropFolder(folder);
      await setMakingRoom(entries, others);
    }
  };

  const write = async ({ put = {}, remove = [], mayDrop = Object.values(SPARE_FOLDERS) }) => {
    const written = Object.entries(put).flatMap(([name, value]) =>
      toEntries(prefix + name, JSON.stringify({ format: FORMAT, value })),
    );
    const removed = remove.map((name) => prefix + name);
    const entries = Object.fromEntries([...removed.map((key) => [key, REMOVED]), ...written]);
    const leftovers = Object.keys(entries)
      .flatMap((key) => knownParts.get(key) ?? [])
      .filter((key) => !(key in entries));

    if (written.length === 0) await removeAll(removed);
    else await setMakingRoom(entries, mayDrop);

    Object.entries(entries).forEach(([key, text]) => {
      const partKeys = partKeysOf(key, text);
      if (partKeys.length > 0) knownParts.set(key, partKeys);
      else knownParts.delete(key);
    });
    // The change is made by now, whether or not this tidying works.
    await removeAll(written.length === 0 ? leftovers : [...removed, ...leftovers]).catch(() => {});
  };

  return {
    read,
    readMany: async (names) => {
      const values = [];
      for (const group of inGroups(names)) values.push(...(await readGroup(group)));
      return values;
    },
    namesIn: async (folder) =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix + folder) && !isPartKey(key))
        .map((key) => key.slice(prefix.length)),
    /** Stores `put` and removes `remove`, all or nothing, dropping `mayDrop` folders if it must. */
    commit: (change) =>
      write(change).catch((cause) => {
        throw new ApiError({ code: 'storageFull', cause });
      }),
  };
};
