import { spawn } from 'node:child_process';
import { installPackages } from './install.js';
import { inProject, ROOT } from './project.js';

installPackages();

// The API restarts when its code changes. Its data stays in the checkout, apart from real data.
const env = { DATA_DIR: inProject('data'), PORT: '4000', LOG_LEVEL: 'warn', ...process.env };
const api = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', 'server/cli.js', 'serve'],
  { cwd: ROOT, env, stdio: ['ignore', 'inherit', 'inherit'] },
);
process.once('exit', () => api.kill());

const { createServer } = await import('vite');
const web = await createServer({
  root: ROOT,
  server: {
    host: '127.0.0.1',
    proxy: { '^/(?!app/)': { target: `http://127.0.0.1:${env.PORT}`, ws: true } },
  },
});
await web.listen();
console.log(`The app with hot reload: ${web.resolvedUrls.local[0]}`);
