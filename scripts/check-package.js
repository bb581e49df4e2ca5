import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { clientFor } from '../tests/support/serverClient.js';
import { publishForm, seedProject, submit } from '../tests/support/serverSeed.js';
import { version } from '../server/package.js';
import { ROOT } from './project.js';

// Installs the packed tarball (or the source given, such as a git URL) outside the checkout, and
// uses the `fieldframe` command that results.

const folder = mkdtempSync(path.join(tmpdir(), 'fieldframe-package-'));
const command = path.join(folder, 'node_modules/.bin/fieldframe');
const shell = (line, cwd = folder) => execSync(line, { cwd, encoding: 'utf8' });

const pack = () => {
  shell(`npm pack --silent --pack-destination "${folder}"`, ROOT);
  return `./${readdirSync(folder).find((file) => file.endsWith('.tgz'))}`;
};

const addressOf = async (child) => {
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The installed server did not start');
};

const tryProduct = async (server) => {
  const nobody = clientFor(server);
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(await nobody.get('/app/'));
  assert.match(await nobody.get(script), /Fieldframe/);
  const team = await seedProject(server);
  const { id } = await submit(team.admin, await publishForm(team));
  assert.match(await team.admin.get(`/submissions.csv?projectId=${team.project.id}`), RegExp(id));
};

try {
  const manifest = { private: true, allowScripts: { 'better-sqlite3': true, fieldframe: true } };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(manifest));
  shell(`npm install --no-audit --no-fund "${process.argv[2] ?? pack()}"`);
  assert(!existsSync(path.join(folder, 'node_modules/react-native')));
  assert.equal(shell(`"${command}" --version`).trim(), version);
  assert.match(shell(`"${command}" --help`), /reset-password/);

  const env = { ...process.env, PORT: '0', LOG_LEVEL: 'warn', DATA_DIR: path.join(folder, 'data') };
  const child = spawn(command, ['serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  try {
    await tryProduct({ url: await addressOf(child) });
  } finally {
    child.kill();
    await exited;
  }
  console.log('The installed package serves the app and the API.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
