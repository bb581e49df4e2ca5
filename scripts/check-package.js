import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { clientFor } from '../tests/support/serverClient.js';
import { publishForm, seedProject, submit } from '../tests/support/serverSeed.js';
import { longQuestionnaire, workbookOf } from '../tests/support/workbooks.js';
import { version } from '../server/package.js';
import { ROOT } from './project.js';

// Installs the packed tarball (or the source given, such as a git URL) outside the checkout, and
// uses the `fieldframe` command that results.

const folder = mkdtempSync(path.join(tmpdir(), 'fieldframe-package-'));
const command = path.join(folder, 'node_modules/.bin/fieldframe');
const shell = (line, options) => execSync(line, { cwd: folder, encoding: 'utf8', ...options });

const filesOfPackage = () =>
  readdirSync(path.join(folder, 'node_modules/fieldframe'), { recursive: true });

const pack = () => {
  shell(`npm pack --silent --pack-destination "${folder}"`, { cwd: ROOT });
  return `./${readdirSync(folder).find((file) => file.endsWith('.tgz'))}`;
};

const addressOf = async (child) => {
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The installed server did not start');
};

const checkContents = () => {
  const modules = path.join(folder, 'node_modules');
  const toolchain = /^@?(react|metro|babel|vite|jest|playwright)/;
  assert.deepEqual(
    readdirSync(modules).filter((name) => toolchain.test(name)),
    [],
  );
  const shipped = /^(dist|docs|domain|node_modules|server)(\/|$)|^(package\.json|README|LICENSE)/;
  const unwanted = (file) =>
    !shipped.test(file) || /^(domain|server).*(\.test\.js$|stand-?in)/i.test(file);
  assert.deepEqual(filesOfPackage().filter(unwanted), []);
};

const tryProduct = async (server) => {
  const nobody = clientFor(server);
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(await nobody.get('/app/'));
  assert.match(await nobody.get(script), /Fieldframe/);
  const team = await seedProject(server);
  const { id } = await submit(team.admin, await publishForm(team));
  assert.match(await team.admin.get(`/submissions.csv?projectId=${team.project.id}`), RegExp(id));
  // Import runs in a process of its own, which must find its files too.
  const workbook = workbookOf(longQuestionnaire(10));
  const imported = await team.admin.sendFile(
    `/forms/import?projectId=${team.project.id}`,
    workbook,
    'a.xlsx',
  );
  assert.equal(imported.status, 201);
};

try {
  const manifest = { private: true, allowScripts: { 'better-sqlite3': true, fieldframe: true } };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(manifest));
  shell(`npm install --no-audit --no-fund "${process.argv[2] ?? pack()}"`);
  checkContents();
  const installed = filesOfPackage();
  assert.equal(shell(`"${command}" --version`).trim(), version);
  assert.match(shell(`"${command}" --help`), /reset-password/);

  const env = { ...process.env, PORT: '0', LOG_LEVEL: 'warn', DATA_DIR: path.join(folder, 'data') };
  const child = spawn(command, ['serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  try {
    await tryProduct({ url: await addressOf(child) });
    assert.match(shell(`"${command}" backup backups`, { env }), /Submissions: 1/);
  } finally {
    child.kill();
    await exited;
  }
  assert.deepEqual(filesOfPackage(), installed, 'Serving wrote into the package');
  console.log('The installed package serves the app and the API.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
