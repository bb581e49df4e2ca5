import { createLocks } from '../services/mutex.js';

const lock = createLocks();

/** A phone runs one copy of the app, so there is nobody to tell and a lock in memory is enough. */
export const joinTabs = (group) => ({
  lock: (name, work) => lock(`${group}/${name}`, work),
  announce: () => {},
  listen: () => {},
  leave: () => {},
});
