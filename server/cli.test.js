import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { publishForm, seedProject, submit } from '../tests/support/serverSeed.js';
import { idsOf, serverForFile } from '../tests/support/serverTest.js';
import { packagePath, version } from './package.js';
import { readSettings } from './settings.js';

const server = await serverForFile();

const fieldframe = (words, settings) =>
  spawnSync(process.execPath, [packagePath('server/cli.js'), ...words], {
    env: { ...server.env, ...settings },
    encoding: 'utf8',
  });

test('--version and --help', () => {
  assert.equal(fieldframe(['--version']).stdout, `${version}\n`);
  assert.match(fieldframe(['--help']).stdout, /serve +Serve the API[^]*DATA_DIR/);
});

test('what stops the server from starting is said in one line', () => {
  const { port } = new URL(server.url);
  const missingDatabase = `postgres:///none?host=${server.dataDir}`;
  for (const [words, settings, message] of [
    [['serve'], { PORT: port }, `Port ${port} is in use`],
    [['serve'], { DATA_DIR: join(packagePath('package.json'), 'data') }, 'Cannot keep data in'],
    [['serve'], { DATABASE_URL: missingDatabase }, 'Cannot open the database'],
    [['serve'], { PORT: 'eighty' }, 'PORT must be a whole number'],
    [['serve'], { OPEN_SIGNUP: 'maybe' }, 'OPEN_SIGNUP must be one of'],
    [['dance'], {}, 'There is no command "dance"'],
  ]) {
    const { status, stderr } = fieldframe(words, settings);
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^fieldframe: ${message}.*\n$`));
  }
});

test('by default the server is local, and keeps its data outside the package', () => {
  const { host, port, isLocalOnly, openSignup, dataDir } = readSettings({});
  assert.deepEqual([host, port, isLocalOnly, openSignup], ['127.0.0.1', 4000, true, false]);
  assert.ok(!dataDir.startsWith(packagePath('')));
  assert.equal(readSettings({ TRUST_PROXY: 'true' }).isLocalOnly, false);
  assert.equal(readSettings({ HOST: '0.0.0.0' }).isLocalOnly, false);
  assert.equal(readSettings({ HOST: '0.0.0.0', OPEN_SIGNUP: ' True ' }).openSignup, true);
});

test('SIGTERM ends the server cleanly, and it comes back with its data and sessions', async () => {
  const team = await seedProject(server);
  const { id } = await submit(team.admin, await publishForm(team));
  assert.equal(await server.kill('SIGTERM'), 0);
  await server.restart();
  assert.deepEqual(idsOf((await team.admin.get('/submissions')).items), [id]);
});
