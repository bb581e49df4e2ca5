import { createInterface } from 'node:readline';
import { buildWeb } from './build-web.js';
import { installPackages } from './install.js';

installPackages();
await buildWeb();

const { startStandIn } = await import('./stand-in/server.js');
const { FAILURES } = await import('./stand-in/failures.js');

const { PORT = '4100', GOOGLE_MAPS_API_KEY } = process.env;
const standIn = await startStandIn({ PORT, GOOGLE_MAPS_API_KEY }).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const switchHelp = `To choose how it fails, type one of these and press Enter: ${FAILURES.join(', ')}`;
console.log(`The stand-in is at ${standIn.url}
Nothing is kept: all data is lost when it stops.

Sign in with any password as ${standIn.emails.join(', ')}
To be a collector, open ${standIn.url}/app/code/${standIn.collectorCode}
${switchHelp}`);

createInterface({ input: process.stdin }).on('line', (line) => {
  const failure = line.trim().toLowerCase();
  if (FAILURES.includes(failure)) standIn.failWith(failure);
  console.log(FAILURES.includes(failure) ? `Failure: ${failure}` : switchHelp);
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => standIn.stop().then(() => process.exit()));
}
