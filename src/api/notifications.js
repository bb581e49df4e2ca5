import { eachChange, withChange } from './previews.js';

/** The user's notifications, newest first. */
export const inbox = {
  name: 'notifications.list',
  follows: ['notifications'],
  kind: 'pages',
  request: () => ({ url: '/notifications' }),
  preview: eachChange({
    'notifications.mark': (items, { id, read }) => withChange(items, { id, read }),
    'notifications.markAll': (items, { upTo }) => {
      const from = items.findIndex(({ id }) => id === upTo);
      return items.map((item, at) => (from >= 0 && at >= from ? { ...item, read: true } : item));
    },
  }),
};

/** `{ count, newestIds }` of the unread ones. */
export const unreadItems = {
  name: 'notifications.unread',
  follows: ['notifications'],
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
  request: ({ id, read }) => ({ method: 'PATCH', url: `/notifications/${id}`, data: { read } }),
  title: ({ read }) => [read ? 'notifications.markRead' : 'notifications.markUnread'],
};

export const markAllRead = {
  ...marking,
  name: 'notifications.markAll',
  request: ({ upTo }) => ({ method: 'POST', url: '/notifications/read', data: { upTo } }),
  title: () => ['notifications.markAllRead'],
};
