import { eachChange } from './previews.js';

// An item about new submissions counts up as they arrive, and takes a later `createdAt`.
const follows = ['notifications', 'submissions'];
const hasGrownSince = (item, createdAt) => item.createdAt > createdAt;

/** The user's notifications, newest first. */
export const inbox = {
  name: 'notifications.list',
  follows,
  kind: 'pages',
  request: () => ({ url: '/notifications' }),
  preview: eachChange({
    'notifications.mark': (items, { id, read, createdAt }) =>
      items.map((item) =>
        item.id !== id || (read && hasGrownSince(item, createdAt)) ? item : { ...item, read },
      ),
    'notifications.markAll': (items, { upTo, createdAt }) => {
      const from = items.findIndex(({ id }) => id === upTo);
      const isMarked = (item, at) => from >= 0 && at >= from && !hasGrownSince(item, createdAt);
      return items.map((item, at) => (isMarked(item, at) ? { ...item, read: true } : item));
    },
  }),
};

/** `{ count, newestIds }` of the unread ones. */
export const unreadItems = {
  name: 'notifications.unread',
  follows,
  // The bell rings only once what it announces can be read offline.
  waitsForSync: true,
  request: () => ({ url: '/notifications/unread' }),
  preview: eachChange({
    'notifications.mark': (unread, { id, read }) => {
      if (!unread || unread.newestIds.includes(id) !== read) return unread;
      const others = unread.newestIds.filter((other) => other !== id);
      return read
        ? { count: unread.count - 1, newestIds: others }
        : { count: unread.count + 1, newestIds: [...others, id] };
    },
    'notifications.markAll': (unread, { upTo }) => {
      const count = unread?.newestIds.indexOf(upTo);
      return count >= 0 ? { count, newestIds: unread.newestIds.slice(0, count) } : unread;
    },
  }),
};

// One record, so that "mark all" and the marking of single items keep their order.
const marking = { record: () => 'inbox' };

export const markItem = {
  ...marking,
  name: 'notifications.mark',
  request: ({ id, ...data }) => ({ method: 'PATCH', url: `/notifications/${id}`, data }),
  title: ({ read }) => [read ? 'notifications.markRead' : 'notifications.markUnread'],
};

export const markAllRead = {
  ...marking,
  name: 'notifications.markAll',
  request: (data) => ({ method: 'POST', url: '/notifications/read', data }),
  title: () => ['notifications.markAllRead'],
};
