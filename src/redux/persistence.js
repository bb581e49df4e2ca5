import { createMigrate } from 'redux-persist';
import ApiError from '../api/ApiError';
import { storage } from '../device/storage';

const KEY = 'persist:app';

/** By the version that each leads to. State from before the first is version -1. */
const MIGRATIONS = {
  1: ({ session: { user, tokens, ...session } = {}, ...state }) => {
    const { serverUrl } = session;
    const owner = user ? `${user.id}@${serverUrl}` : null;
    const people = user ? [{ owner, serverUrl, user, tokens }] : [];
    return { ...state, session: { ...session, people, current: owner, toEnd: [] } };
  },
};

export const isSessionStored = () =>
  storage.getItem(KEY).then(Boolean, (cause) => {
    throw new ApiError({ code: 'storageFailed', cause });
  });

/**
 * The settings of redux-persist, which keeps the sign-ins and preferences only. After a failed or
 * slow first read it would write an empty state over everyone's sign-in. So it gets no timeout,
 * and after a failed read it writes nothing until `hasSignIn` says that someone has signed in anew.
 */
export const persistence = (hasSignIn) => {
  let wasRead = false;
  return {
    key: 'app',
    whitelist: ['session', 'preferences'],
    version: Math.max(...Object.keys(MIGRATIONS)),
    migrate: createMigrate(MIGRATIONS),
    timeout: 0,
    storage: {
      getItem: async (key) => {
        const text = await storage.getItem(key).catch(() => storage.getItem(key));
        wasRead = true;
        return text;
      },
      setItem: async (key, text) => (wasRead || hasSignIn()) && storage.setMany({ [key]: text }),
    },
  };
};
