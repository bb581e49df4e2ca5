import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { inProject } from '../../scripts/project.js';
import { faults } from '../support/queue/faults.js';
import { startServer } from '../support/server.js';
import { seedsFrom, simulate } from './schedule.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

test('through 200 schedules of faults, every record arrives once, whole and in order', async () => {
  const { failures, tally } = await simulate(server, seedsFrom(301, 200));
  assert.deepEqual(failures, []);
  const wanted = [
    'kill',
    'userSwitch',
    'clockJump',
    'expiredToken',
    'failedStorageWrite',
    'records',
  ];
  for (const event of [...wanted, ...Object.keys(faults)]) {
    assert.ok(tally[event] >= 50, `${event} happened only ${tally[event]} times`);
  }
});

const PLANTED_BUGS = [
  {
    bug: 'deleting an item before the reply',
    file: 'queue/sender.js',
    right: 'const results = await post(batch);',
    wrong:
      'await replies.confirm(batch.map((item) => ({ item }))); const results = await post(batch);',
    symptom: /was lost/,
  },
  {
    bug: 'believing any 200',
    file: 'queue/post.js',
    right: 'if (!namesIt && ',
    wrong: 'if (false && ',
    symptom: /was lost/,
  },
  {
    bug: 'sending the newest first',
    file: 'queue/itemStore.js',
    right: 'one.order - other.order',
    wrong: '(one.batch && other.batch ? -1 : 1) * (one.order - other.order)',
    symptom: /passed/,
  },
  {
    bug: 'one queue for all users',
    file: 'outbox.js',
    right: 'const owner = ',
    wrong: 'const owner = serverUrl ?? ',
    symptom: /wrong author/,
  },
  {
    bug: 'merging into a save that may have arrived',
    file: 'queue/merging.js',
    right: '!earlier.tried',
    wrong: 'true',
    symptom: /stuck/,
  },
];

/** Loads a copy of the services with one line changed. */
const plant = async (t, { file, right, wrong }) => {
  await mkdir(inProject('.cache'), { recursive: true });
  const copy = await mkdtemp(inProject('.cache/planted-'));
  t.after(() => rm(copy, { recursive: true }));
  for (const folder of ['domain', 'src/api', 'src/services']) {
    await cp(inProject(folder), `${copy}/${folder}`, {
      recursive: true,
      filter: (path) => !path.endsWith('.test.js'),
    });
  }
  const path = `${copy}/src/services/${file}`;
  const source = await readFile(path, 'utf8');
  assert.ok(source.includes(right), `${file} no longer has the line to change`);
  await writeFile(path, source.replace(right, wrong));
  return (await import(pathToFileURL(`${copy}/src/services/account.js`))).openAccount;
};

PLANTED_BUGS.forEach((planted) => {
  test(`the simulation catches a planted bug: ${planted.bug}`, async (t) => {
    const open = await plant(t, planted);
    const isEnough = ({ message }) => planted.symptom.test(message);
    const { failures } = await simulate(server, seedsFrom(1, 200), { open, isEnough });
    assert.ok(failures.some(isEnough), JSON.stringify(failures));
  });
});
