import { buildServer, listen } from '../app.js';

export const summary = 'Serve the API and the web app';

export const run = async (settings) => {
  // A log that cannot be written, as on a full disk, must not end the process.
  process.stderr.on('error', () => {});
  const app = await buildServer(settings);
  const address = await listen(app);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  const data = settings.databaseUrl ? 'Photos are' : 'Data is';
  process.stdout.write(`Fieldframe is at ${address}\n${data} kept in ${settings.dataDir}\n`);
};
