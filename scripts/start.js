import { buildWeb } from './build-web.js';
import { installPackages } from './install.js';

installPackages();
await buildWeb();

// The server runs in this process, so that signals reach it.
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
