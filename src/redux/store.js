import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { storage } from '../device/storage';
import preferences from './preferences';
import { reads } from './reads';
import session from './session';
import syncSheet from './syncSheet';

// After its default timeout redux-persist would overwrite the stored state with an empty one.
const PERSISTED = { key: 'app', storage, whitelist: ['session', 'preferences'], timeout: 0 };

/** The store. It persists the sign-in and preferences only: unsent work has safer keeping. */
export const createStore = () => {
  const store = configureStore({
    reducer: persistReducer(PERSISTED, combineSlices(session, preferences, syncSheet, reads)),
    // Both checks walk the whole state on every action, which stalls on a large form.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(reads.middleware),
  });
  return { store, persistor: persistStore(store) };
};
