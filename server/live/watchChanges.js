import { findListeners } from '../changes/listeners.js';
import { readLastPosition } from '../changes/log.js';
import { repeatWhileServing } from '../upkeep/repeat.js';
import { disconnectSignedOut } from './delivery.js';

const WATCHING = { name: 'watching changes', everyMs: 250 };
const CHECKING = { name: 'checking sockets', everyMs: 3000 };

/**
 * Tells this process's sockets to ask for changes, whenever the log has some for their user. Each
 * process reads the log for itself, so nothing is missed while the database or a peer restarts.
 */
export const watchChanges = async (app, io) => {
  const { adapter, sockets } = io.sockets;
  let told = await readLastPosition(app.db);

  const tellListeners = async () => {
    const position = await readLastPosition(app.db);
    // The log is shorter only if the database was restored, which everyone must hear of.
    if (position < told) io.local.emit('changes', { position });
    if (position > told && sockets.size > 0) {
      for (const userId of await findListeners(app.db, told, position)) {
        if (adapter.rooms.has(userId)) io.local.to(userId).emit('changes', { position });
      }
    }
    told = position;
  };

  // Requests and /health report a database that is down. These would do so several times a second.
  const noteFailure = ({ code }) => app.log.debug({ code }, 'sockets were not served');
  repeatWhileServing(app, WATCHING, () => tellListeners().catch(noteFailure));
  repeatWhileServing(app, CHECKING, () =>
    disconnectSignedOut(app.db, [...sockets.values()]).catch(noteFailure),
  );
};
