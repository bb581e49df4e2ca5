import { prepareSetupCode } from '../accounts/signup.js';
import { buildServer, listen } from '../app.js';
import { invitationLink } from '../orgs/invitations.js';

export const summary = 'Serve the API and the web app';

export const run = async (settings) => {
  // A log that cannot be written, as on a full disk, must not end the process.
  process.stderr.on('error', () => {});
  const app = await buildServer(settings);
  const setupCode = !settings.openSignup && (await prepareSetupCode(app.store));
  const address = await listen(app);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  const data = settings.databaseUrl ? 'Photos are' : 'Data is';
  process.stdout.write(`Fieldframe is at ${address}\n${data} kept in ${settings.dataDir}\n`);
  if (setupCode) {
    const advice = settings.isLocalOnly ? 'Through a proxy, the' : 'The';
    process.stdout.write(
      `${advice} first account needs this set-up link: ${invitationLink(address, setupCode)}\n`,
    );
  }
};
