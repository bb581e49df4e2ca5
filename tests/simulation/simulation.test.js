import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { inProject } from '../../scripts/project.js';
import { faults } from '../support/queue/faults.js';
import { startServer } from '../support/server.js';
import { loadServices, seedsFrom, simulate } from './schedule.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

test('through 40 schedules of faults, every record arrives once, whole and in order', async () => {
  const { failures, tally } = await simulate(server, seedsFrom(301, 40));
  assert.deepEqual(failures, []);
  const wanted = [
    'kill',
    'userSwitch',
    'clockJump',
    'expiredToken',
    'failedStorageWrite',
    'records',
    'accessChange',
    'officeEdit',
    'newVersion',
    'tickChecked',
  ];
  for (const event of [...wanted, ...Object.keys(faults)]) {
    assert.ok(tally[event] >= 20, `${event} happened only ${tally[event]} times`);
  }
});

const PLANTED_BUGS = [
  {
    bug: 'deleting an item before the reply',
    only: ['fillIn', 'timePasses'],
    file: 'queue/sender.js',
    right: 'const results = await post(batch);',
    wrong:
      'await replies.confirm(batch.map((item) => ({ item }))); const results = await post(batch);',
    symptom: /was lost|was unsent/,
  },
  {
    bug: 'believing any 200',
    only: ['fillIn', 'timePasses'],
    file: 'queue/post.js',
    right: 'if (!namesIt && ',
    wrong: 'if (false && ',
    symptom: /was lost|was unsent/,
  },
  {
    bug: 'sending the newest first',
    only: ['fillIn', 'timePasses'],
    file: 'queue/itemStore.js',
    right: 'one.order - other.order',
    wrong: '(one.batch && other.batch ? -1 : 1) * (one.order - other.order)',
    symptom: /passed/,
  },
  {
    bug: 'one queue for all users',
    only: ['fillIn', 'userSwitch'],
    file: 'outbox.js',
    right: 'createQueue({ client, store,',
    wrong: 'createQueue({ client, store: createRecordStore(storage, "all@" + serverUrl),',
    symptom: /has the wrong/,
  },
  {
    bug: 'merging into a save that may have arrived',
    only: ['saveDocument', 'timePasses'],
    file: 'queue/merging.js',
    right: '!earlier.tried',
    wrong: 'true',
    symptom: /stuck/,
  },
  {
    bug: 'uploading no photo that is inside a row',
    only: ['fillIn', 'timePasses'],
    file: 'draftsAsWrites.js',
    right: 'photosToUpload(form, answers)',
    wrong: 'photosToUpload(form, { ...answers, wells: [] })',
    symptom: /stuck/,
  },
  {
    bug: 'waiting for a tap after a failure',
    only: ['fillIn', 'timePasses'],
    file: 'queue/retries.js',
    right: 'if (ms) cancelWait',
    wrong: 'if (false) cancelWait',
    symptom: /waiting .* without a tap/,
  },
  {
    bug: 'waiting for a tap when access is back',
    only: ['fillIn', 'accessChange', 'returnToApp'],
    file: 'queue/accessCheck.js',
    right: "if (!can(data.role, 'submit'))",
    wrong: 'if (true)',
    symptom: /noAccess .* without a tap/,
  },
  {
    bug: "sending everyone's queue as whoever holds the phone",
    only: ['fillIn', 'userSwitch'],
    file: 'otherOutboxes.js',
    right: 'credentialsOf(owner)',
    wrong: 'credentialsOf(except)',
    symptom: /wrong author/,
  },
  {
    bug: 'a tick over a refused record that is a draft again',
    only: ['fillIn', 'reopenRefused', 'timePasses'],
    file: 'syncStatus.js',
    right: ' || reopenedIds?.length > 0',
    wrong: '',
    symptom: /tick was shown while/,
  },
  {
    bug: 'a tick after the forms failed to download',
    only: ['newVersion', 'socketSaysAsk'],
    file: 'download.js',
    right: 'pass.store(fieldKit.toCollect)',
    wrong: 'pass.store(fieldKit.toCollect).catch(() => {})',
    symptom: /without the newest form/,
  },
  {
    bug: 'keeping a copy that has changed',
    only: ['officeEdit', 'socketSaysAsk'],
    file: 'sync/kitPass.js',
    right: '!changesSince(log, mark, interest)',
    wrong: 'mark',
    symptom: /is stale/,
  },
  {
    bug: 'an edit that does not say what its author saw',
    only: ['editTask', 'officeEdit', 'returnToApp'],
    file: 'queue/post.js',
    right: 'data: bodyOf(item)',
    wrong: 'data: { ...bodyOf(item), base: undefined }',
    symptom: /overwritten unasked/,
  },
];

/** Loads a copy of the services with one line changed. */
const plant = async (t, { file, right, wrong }) => {
  await mkdir(inProject('.cache'), { recursive: true });
  const copy = await mkdtemp(inProject('.cache/planted-'));
  t.after(() => rm(copy, { recursive: true }));
  await cp(inProject('src/services'), `${copy}/src/services`, {
    recursive: true,
    filter: (path) => !path.endsWith('.test.js'),
  });
  for (const folder of ['domain', 'src/api']) {
    await symlink(inProject(folder), `${copy}/${folder}`, 'junction');
  }
  const path = `${copy}/src/services/${file}`;
  const source = await readFile(path, 'utf8');
  assert.ok(source.includes(right), `${file} no longer has the line to change`);
  await writeFile(path, source.replace(right, wrong));
  return loadServices(`${copy}/src/services`);
};

PLANTED_BUGS.forEach((planted) => {
  test(`the simulation catches a planted bug: ${planted.bug}`, async (t) => {
    const services = await plant(t, planted);
    const isEnough = ({ message }) => planted.symptom.test(message);
    const { failures } = await simulate(server, seedsFrom(1, 200), {
      services,
      isEnough,
      only: planted.only,
    });
    assert.ok(failures.some(isEnough), JSON.stringify(failures));
  });
});
