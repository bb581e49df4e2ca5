import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer, listen } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { addFailureSwitch } from './failures.js';
import { seedSample } from './sample.js';
import { acceptAnySignIn } from './signIn.js';

/**
 * Starts the real server on an in-memory database, with the sample project and no password check.
 * It takes only these two settings, so that it can never open real data or listen to a network.
 * Nothing under server/ imports this folder.
 */
export const startStandIn = async ({ PORT = '0', GOOGLE_MAPS_API_KEY } = {}) => {
  const fixed = { HOST: '127.0.0.1', SCRYPT_COST: '8', LOG_LEVEL: 'warn' };
  const settings = readSettings({ ...fixed, PORT, GOOGLE_MAPS_API_KEY });
  const folder = await mkdtemp(join(tmpdir(), 'fieldframe-stand-in-'));
  const storage = { sqliteFile: ':memory:', dataDir: folder, photosDir: join(folder, 'photos') };
  const app = await buildServer({ ...settings, ...storage });
  app.addHook('onClose', () => rm(folder, { recursive: true, force: true }));

  acceptAnySignIn(app);
  const failWith = addFailureSwitch(app);
  const sample = await seedSample(app);
  return { url: await listen(app), ...sample, failWith, stop: () => app.close() };
};
