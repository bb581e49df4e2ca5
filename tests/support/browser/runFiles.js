import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';
import './journey.js';

// Runs the journeys of the files named as arguments side by side, in one process and one browser.
// `node --test` would load Playwright and the server, and start Chromium, once for each file.
// A journey keeps about two cores busy, between its page, the browser and the server, but also
// waits, so three suit even two cores.
describe(
  'Journeys',
  { concurrency: Math.max(3, Math.floor(availableParallelism() / 2)) },
  async () => {
    for (const file of process.argv.slice(2)) await import(pathToFileURL(resolve(file)));
  },
);
