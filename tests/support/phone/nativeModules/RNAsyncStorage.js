import { setImmediate as nextTurn } from 'node:timers/promises';
import { isAlive } from '../nativeEvents';
import { phone } from '../phone';

// Android reads a row through a 2 MB window, so it can store a value that it cannot read back.
const MAX_READ_BYTES = 2 * 1024 * 1024;

/** Each call is one transaction. A killed app's calls never happen and never return. */
const onDatabase =
  (work) =>
  async (name, ...args) => {
    await nextTurn();
    if (!isAlive()) return new Promise(() => {});
    phone.storage[name] ??= new Map();
    return work(phone.storage[name], ...args);
  };

const read = (rows, key) => {
  const value = rows.get(key) ?? null;
  if (value && Buffer.byteLength(value) > MAX_READ_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return { key, value };
};

export default {
  getValues: onDatabase((rows, keys) => keys.map((key) => read(rows, key))),
  setValues: onDatabase((rows, entries) => {
    if (phone.storageFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    entries.forEach(({ key, value }) => rows.set(key, value));
    return entries;
  }),
  removeValues: onDatabase((rows, keys) => keys.forEach((key) => rows.delete(key))),
  getKeys: onDatabase((rows) => [...rows.keys()]),
  clearStorage: onDatabase((rows) => rows.clear()),
};
