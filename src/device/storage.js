import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** SQLite on a phone and IndexedDB in a browser, where the default export would hold only 5 MB. */
export const storage = createAsyncStorage('fieldframe');
