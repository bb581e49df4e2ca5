import { createLocks } from '../services/mutex';

// Plain HTTP has no Web Locks. Tabs may then send the same item, and the server keeps one.
const lock = navigator.locks ? (name, work) => navigator.locks.request(name, work) : createLocks();

/** Locks and messages shared with the app's other tabs in the same group. */
export const joinTabs = (group) => {
  let channel = new BroadcastChannel(group);
  return {
    lock: (name, work) => lock(`${group}/${name}`, work),
    announce: (news) => channel?.postMessage(news),
    listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
    leave: () => {
      channel.close();
      channel = null;
    },
  };
};
