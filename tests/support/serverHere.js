import { buildServer, listen } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { startServer } from './server.js';

const launchHere = async (env, onLog) => {
  const app = await buildServer(readSettings({ ...process.env, ...env }), { write: onLog });
  const connections = [];
  app.server.on('connection', (socket) => connections.push(socket));
  await listen(app);

  const kill = async () => {
    app.server.on('connection', (socket) => socket.destroy());
    connections.forEach((socket) => socket.destroy());
    await app.close();
  };
  return { url: app.listeningOrigin, kill };
};

/**
 * `startServer` inside this process, which saves loading the server's modules for every test.
 * A `restart` still starts a new process, so that nothing held in memory outlives it.
 */
export const startServerHere = (settings) => startServer(settings, launchHere);
