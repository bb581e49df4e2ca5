import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { journey } from '#journey';
import { openForm } from '../support/filling.js';

const BUDGET_BYTES = 500_000;

journey(
  'signing in and opening a form needs under 500 kB of gzipped JavaScript',
  async ({ app, server }) => {
    const scripts = new Set();
    app.page.on('request', (request) => {
      const [, file] = /\/app\/(.+\.js)$/.exec(request.url()) ?? [];
      if (file) scripts.add(file);
    });
    await openForm({ app, server });
    await app.type('Village', 'Kibera');

    const sizes = [...scripts].map((file) => [file, gzipSync(readFileSync(`dist/${file}`)).length]);
    const total = sizes.reduce((sum, [, bytes]) => sum + bytes, 0);
    assert(total > 0 && total < BUDGET_BYTES, `${total} bytes: ${sizes.join('; ')}`);
  },
  // The service worker fetches the other screens later, without holding anything up.
  { browser: { serviceWorkers: 'block' }, expectedLogs: [/Service Worker registration blocked/] },
);
