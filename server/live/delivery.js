import { findRows, now } from '../db/rows.js';
import { describeItem } from '../notifications/items.js';

/** Closes those of the sockets whose token has expired, or whose session has ended. */
export const disconnectSignedOut = async (db, sockets) => {
  const sessionIds = sockets.map(({ data }) => data.sessionId);
  const sessions = await findRows(db, 'sessions', sessionIds, []);
  for (const socket of sockets) {
    const { sessionId, expiresAt } = socket.data;
    if (!sessions.has(sessionId) || expiresAt <= now()) socket.disconnect(true);
  }
};

/**
 * Hands events to the sockets of this process, where each user has a room. Tokens are checked first,
 * so one that has expired, or whose session has ended by any means, hears nothing.
 */
export const deliver = async (io, db, { items, changes }) => {
  const { adapter, sockets } = io.sockets;
  const socketsOf = (userId) => [...(adapter.rooms.get(userId) ?? [])].map((id) => sockets.get(id));
  const addressed = new Set([
    ...items.map(({ userId }) => userId),
    ...changes.flatMap(({ userIds }) => userIds),
  ]);
  await disconnectSignedOut(db, [...addressed].flatMap(socketsOf));

  const isHere = (userId) => adapter.rooms.has(userId);
  for (const item of items.filter(({ userId }) => isHere(userId))) {
    io.local.to(item.userId).emit('notification:new', describeItem(item));
  }
  for (const { change, userIds } of changes) {
    // With no room named, socket.io would send to everyone.
    if (userIds.some(isHere)) io.local.to(userIds).emit('submission:status', change);
  }
};
