import { inChunks, now } from '../db/rows.js';
import { describeItem } from '../notifications/items.js';

const findLiveTokens = async (db, tokenIds) => {
  const live = new Set();
  for (const chunk of inChunks(tokenIds)) {
    const rows = await db
      .selectFrom('accessTokens')
      .select('id')
      .where('id', 'in', chunk)
      .where('expiresAt', '>', now())
      .execute();
    for (const { id } of rows) live.add(id);
  }
  return live;
};

/**
 * Hands news to the sockets of this process, where each user has a room. Tokens are checked first,
 * so one that has expired, or whose session has ended by any means, hears nothing.
 */
export const deliver = async (io, db, { items, changes }) => {
  const { adapter, sockets } = io.sockets;
  const socketsOf = (userId) => [...(adapter.rooms.get(userId) ?? [])].map((id) => sockets.get(id));
  const addressed = new Set([
    ...items.map(({ userId }) => userId),
    ...changes.flatMap(({ userIds }) => userIds),
  ]);
  const listening = [...addressed].flatMap(socketsOf);
  const live = await findLiveTokens(
    db,
    listening.map(({ data }) => data.tokenId),
  );
  for (const socket of listening) if (!live.has(socket.data.tokenId)) socket.disconnect(true);

  const isHere = (userId) => adapter.rooms.has(userId);
  for (const item of items.filter(({ userId }) => isHere(userId))) {
    io.local.to(item.userId).emit('notification:new', describeItem(item));
  }
  for (const { change, userIds } of changes) {
    // With no room named, socket.io would send to everyone.
    if (userIds.some(isHere)) io.local.to(userIds).emit('submission:status', change);
  }
};
