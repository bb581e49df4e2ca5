import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { persistence } from './persistence';
import preferences from './preferences';
import { reads } from './reads';
import session from './session';
import syncSheet from './syncSheet';

/** The store. It persists the sign-ins and preferences only: unsent work has safer keeping. */
export const createStore = () => {
  const persisted = persistence(() => store.getState().session.people.length > 0);
  const store = configureStore({
    reducer: persistReducer(persisted, combineSlices(session, preferences, syncSheet, reads)),
    // Both checks walk the whole state on every action, which stalls on a large form.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(reads.middleware),
  });
  return { store, persistor: persistStore(store) };
};
