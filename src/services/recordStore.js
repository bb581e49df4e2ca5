import ApiError from '../api/ApiError.js';
import { headKeyOf, isPartKey, partKeysOf, toEntries } from './longValues.js';
import { formatOf, migrate } from './storageMigrations.js';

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

/**
 * AsyncStorage passes on only an error's message. SQLite's says "full", and browsers speak of quota
 * or space, except for Chromium, whose QuotaExceededError may have no message at all.
 */
const isFull = ({ message }) => /full|quota|space|^$/i.test(message);

const parse = (name, text) => {
  try {
    return migrate(name, JSON.parse(text));
  } catch {
    return { unreadable: true, text };
  }
};

/** The keys in these folders, of every user of the device. */
const keysIn = async (storage, folders) =>
  (await storage.getAllKeys()).filter((key) =>
    folders.some((folder) => key.startsWith(folder, key.indexOf('/') + 1)),
  );

/** Everyone on the device who has a record in one of these folders. */
export const ownersWith = async (storage, folders) => {
  const prefixes = (await keysIn(storage, folders)).map((key) => key.split('/', 1)[0]);
  return [...new Set(prefixes)].map(decodeURIComponent);
};

/**
 * JSON records of one user on one server, over AsyncStorage. A record that cannot be read comes
 * back as `{ unreadable: true }` and is left as it is.
 */
export const createRecordStore = (storage, owner) => {
  const prefix = `${encodeURIComponent(owner)}/`;
  /** The keys of each long value's parts, which must go when it is replaced or removed. */
  const knownParts = new Map();
  let hasListedKeys = false;

  const removeAll = (keys) => Promise.all(inGroups(keys).map((group) => storage.removeMany(group)));

  const listKeys = async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    for (const partKey of keys.filter(isPartKey)) {
      const known = knownParts.get(headKeyOf(partKey)) ?? [];
      if (!known.includes(partKey)) knownParts.set(headKeyOf(partKey), [...known, partKey]);
    }
    hasListedKeys = true;
    return keys.filter((key) => !isPartKey(key));
  };

  const decode = async (name, text) => {
    if (text === null || text === REMOVED) return undefined;
    const partKeys = partKeysOf(prefix + name, text);
    if (partKeys.length === 0) return parse(name, text);
    knownParts.set(prefix + name, partKeys);
    const parts = await storage.getMany(partKeys);
    return parse(name, partKeys.map((partKey) => parts[partKey]).join(''));
  };

  const read = async (name) => {
    try {
      return await decode(name, await storage.getItem(prefix + name));
    } catch {
      return { unreadable: true };
    }
  };

  const readGroup = async (names) => {
    try {
      const texts = await storage.getMany(names.map((name) => prefix + name));
      return await Promise.all(names.map((name) => decode(name, texts[prefix + name])));
    } catch {
      // One bad row fails the whole call.
      return Promise.all(names.map(read));
    }
  };

  /** Only a full device drops spare folders, of all its users. Another failure gets one more try. */
  const setMakingRoom = async (entries, [folder, ...others]) => {
    try {
      await storage.setMany(entries);
    } catch (error) {
      if (!isFull(error)) await storage.setMany(entries);
      else if (!folder) throw error;
      else {
        await removeAll(await keysIn(storage, [folder]));
        await setMakingRoom(entries, others);
      }
    }
  };

  const write = async ({ put = {}, remove = [], mayDrop = Object.values(SPARE_FOLDERS) }) => {
    if (!hasListedKeys) await listKeys();
    const written = Object.entries(put).flatMap(([name, value]) =>
      toEntries(prefix + name, JSON.stringify({ format: formatOf(name), value })),
    );
    const removed = remove.map((name) => prefix + name);
    const entries = Object.fromEntries([...removed.map((key) => [key, REMOVED]), ...written]);
    const leftovers = Object.keys(entries)
      .flatMap((key) => knownParts.get(key) ?? [])
      .filter((key) => !(key in entries));

    if (written.length === 0) await removeAll([...removed, ...leftovers]);
    else await setMakingRoom(entries, mayDrop);

    Object.entries(entries).forEach(([key, text]) => {
      const partKeys = partKeysOf(key, text);
      if (partKeys.length > 0) knownParts.set(key, partKeys);
      else knownParts.delete(key);
    });
    // The change is made by now, whether or not this tidying works.
    if (written.length > 0) await removeAll([...removed, ...leftovers]).catch(() => {});
  };

  return {
    read,
    readMany: async (names) => {
      const values = [];
      for (const group of inGroups(names)) values.push(...(await readGroup(group)));
      return values;
    },
    namesIn: async (folder) =>
      (await listKeys())
        .filter((key) => key.startsWith(prefix + folder))
        .map((key) => key.slice(prefix.length)),
    /** Stores `put` and removes `remove`, all or nothing, dropping `mayDrop` folders if it must. */
    commit: (change) =>
      write(change).catch((cause) => {
        throw new ApiError({ code: isFull(cause) ? 'storageFull' : 'storageFailed', cause });
      }),
  };
};
