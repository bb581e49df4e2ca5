import { createLocalPushChannel } from './localPushChannel.js';
import { createSocket } from './socket.js';
import { createSpells } from './spells.js';
import { refreshOnNews } from './staleReads.js';

/** Keeps an account's lists fresh, and calls `show` with each spell of notifications that grows. */
export const startLiveUpdates = ({ account, clock, platform, lock, show }) => {
  const socket = createSocket(account, clock);
  const stopRefreshing = refreshOnNews({ account, socket, clock });
  const channel = createLocalPushChannel({ account, socket, clock, platform, lock });
  const spellsOf = createSpells(clock);
  const stopShowing = channel.onMessage((items) => spellsOf(items).forEach(show));

  // If this fails, the next connection tries again.
  const stopRegistering = socket.on('connect', () =>
    channel.register().then(stopRegistering, () => {}),
  );
  socket.wake();

  return {
    wake: socket.wake,
    stop: () => {
      stopShowing();
      stopRefreshing();
      channel.close();
      socket.close();
    },
  };
};
