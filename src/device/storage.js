import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** AsyncStorage, which is SQLite on a phone. */
export const storage = createAsyncStorage('fieldframe');
