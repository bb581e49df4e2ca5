import { createAlertGroups } from './alertGroups.js';
import { inBatches } from './inBatches.js';
import { createLocalPushChannel } from './localPushChannel.js';
import { createSocket } from './socket.js';

/** Syncs whenever the server says so, and after each gap in which it could not. Returns `stop`. */
const syncOnEvents = ({ account, socket, clock }) => {
  const positions = inBatches(clock, (heard) => {
    if (heard.at(-1) !== account.feed.log().position) account.checkForChanges();
  });
  socket.on('connect', () => account.checkForChanges());
  socket.on('changes', ({ position }) => positions.add(position));
  return positions.stop;
};

/** Keeps an account's lists fresh, and calls `show` with each group of notifications that grows. */
export const startLiveUpdates = ({ account, clock, platform, lock, show }) => {
  const socket = createSocket(account, clock);
  const stopSyncing = syncOnEvents({ account, socket, clock });
  const channel = createLocalPushChannel({ account, socket, clock, platform, lock });
  const groupsOf = createAlertGroups(clock);
  const stopShowing = channel.onMessage((items) => groupsOf(items).forEach(show));

  // If this fails, the next connection tries again.
  const stopRegistering = socket.on('connect', () =>
    channel.register().then(stopRegistering, () => {}),
  );
  socket.wake();

  return {
    wake: socket.wake,
    stop: () => {
      stopShowing();
      stopSyncing();
      channel.close();
      socket.close();
    },
  };
};
