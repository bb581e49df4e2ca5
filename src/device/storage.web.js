import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { withRecovery } from './storageRecovery.web';

// This is IndexedDB. AsyncStorage's default export would hold only 5 MB.
const database = createAsyncStorage('fieldframe');

const guarded = withRecovery('records', async (changes) => {
  // Clearing a site's data also cuts the connection, and must still sign everybody out.
  const wasCleared = (await database.getAllKeys()).length === 0;
  const entries = Object.entries(changes).filter(
    ([key]) => !(wasCleared && key.startsWith('persist:')),
  );
  await database.setMany(Object.fromEntries(entries.filter(([, text]) => text !== null)));
  await database.removeMany(entries.flatMap(([key, text]) => (text === null ? [key] : [])));
});

const asRemoved = (keys) => Object.fromEntries(keys.map((key) => [key, null]));

/** AsyncStorage, made to outlast a lost connection to the browser's database. */
export const storage = {
  getItem: (key) => guarded(() => database.getItem(key)),
  getMany: (keys) => guarded(() => database.getMany(keys)),
  getAllKeys: () => guarded(() => database.getAllKeys()),
  setMany: (entries) =>
    guarded(
      () => database.setMany(entries),
      () => entries,
    ),
  removeMany: (keys) =>
    guarded(
      () => database.removeMany(keys),
      () => asRemoved(keys),
    ),
  setItem: (key, text) => storage.setMany({ [key]: text }),
  removeItem: (key) => storage.removeMany([key]),
};
