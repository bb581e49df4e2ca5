import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdir, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  contentsOf,
  fieldframe,
  folderForTest,
  seedWork,
  seenOn,
} from '../../tests/support/operator.js';
import { clientFor } from '../../tests/support/serverClient.js';
import { makeJpeg, recordFor, submit, uploadPhoto } from '../../tests/support/serverSeed.js';
import { idsOf, readAll, refused, serverForTest } from '../../tests/support/serverTest.js';
import { photoPath } from '../uploads/photoFolder.js';
import { idOfUpload } from '../uploads/queries.js';

const embeddedIn = (DATA_DIR) => ({ DATA_DIR, DATABASE_URL: '' });
const fileOf = (folder, url) => photoPath(join(folder, 'photos'), idOfUpload(url));

const setUp = async (t) => {
  const root = await folderForTest(t);
  const [live, restored] = ['live', 'restored'].map((name) => embeddedIn(join(root, name)));
  const backups = join(root, "Amina's backups");
  const server = await serverForTest(t, live);
  const succeed = async (words, env) => {
    const { status, stdout, stderr } = await fieldframe(words, env);
    assert.equal(status, 0, stderr);
    return stdout;
  };
  return {
    work: await seedWork(server),
    backUp: async () => /Backed up to (.*)/.exec(await succeed(['backup', backups], live))[1],
    restore: (path = backups) => succeed(['restore', path], restored),
    ...{ server, live, restored, backups },
  };
};

test('a restored backup has every row and photo, and its sessions still work', async (t) => {
  const { server, live, restored, work, backUp, restore } = await setUp(t);
  const snapshot = await backUp();
  await restore();
  assert.equal((await stat(snapshot)).mode % 0o100, 0);
  assert.deepEqual(await contentsOf(restored), await contentsOf(live));
  assert.deepEqual(
    await seenOn(await serverForTest(t, restored), work),
    await seenOn(server, work),
  );
});

test('a backup taken amid writes has all that came before it, and only whole records', async (t) => {
  const { restored, work, backUp, restore } = await setUp(t);
  const sent = new Map();
  const send = async () => {
    const bytes = makeJpeg();
    const photos = [await uploadPhoto(work.field, bytes)];
    sent.set((await submit(work.field, work.form, { village: 'Busy', photos })).id, bytes);
  };
  await send();
  const [earlier] = sent.keys();
  let isOver = false;
  const backingUp = backUp().finally(() => {
    isOver = true;
  });
  while (!isOver) await Promise.all([send(), send()]);
  await backingUp;
  await restore();

  const officer = clientFor(await serverForTest(t, restored), work.officer.token);
  const rows = (await readAll(officer, '/submissions?limit=1000')).filter(({ id }) => sent.has(id));
  assert.ok(idsOf(rows).includes(earlier));
  for (const { id, photoUrls } of rows) {
    assert.deepEqual((await officer.send('GET', photoUrls[0])).bytes, sent.get(id));
  }
});

test('backups share their photos, mend a cut one, and can each be restored', async (t) => {
  const { restored, backups, work, backUp, restore } = await setUp(t);
  const [kept, cut] = work.photos.map((url) => fileOf(backups, url));
  const first = await backUp();
  const { mtimeMs } = await stat(kept);
  await truncate(cut, 100);
  await submit(work.field, work.form);
  await backUp();
  assert.equal((await stat(kept)).mtimeMs, mtimeMs);
  assert.match(await restore(), /Submissions: 3/);
  await rm(restored.DATA_DIR, { recursive: true });
  assert.match(await restore(first), /Submissions: 2/);
});

test('an interrupted backup leaves no unfinished file, and the next clears a killed one', async (t) => {
  const { backups, backUp } = await setUp(t);
  await backUp();
  const unfinished = async () => (await readdir(backups)).filter((name) => /unfinished/.test(name));
  const interruptWith = (signal) => {
    const script = `
      import { writeFileSync } from 'node:fs';
      import { newSnapshotIn, writeDatabase } from '${new URL('./snapshots.js', import.meta.url)}';
      await writeDatabase(newSnapshotIn(process.argv[1]), (file) => {
        writeFileSync(file, 'half');
        process.kill(process.pid, '${signal}');
        return new Promise((resolve) => setTimeout(resolve, 60_000));
      });`;
    const args = ['--input-type=module', '-e', script, backups];
    assert.equal(spawnSync(process.execPath, args).signal, signal);
  };
  interruptWith('SIGINT');
  assert.deepEqual(await unfinished(), []);
  interruptWith('SIGKILL');
  assert.equal((await unfinished()).length, 1);
  await backUp();
  assert.deepEqual(await unfinished(), []);
});

test('a damaged photo is named and the rest is restored; an unclaimed one is asked for again', async (t) => {
  const { restored, backups, work, backUp } = await setUp(t);
  const unclaimed = await uploadPhoto(work.field);
  await backUp();
  await rm(fileOf(backups, unclaimed));
  await writeFile(fileOf(backups, work.photos[0]), makeJpeg());
  const { status, stderr } = await fieldframe(['restore', backups], restored);
  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/[0-9a-f]{64}/g), [idOfUpload(work.photos[0])]);

  const field = clientFor(await serverForTest(t, restored), work.field.token);
  await field.get(work.photos[1]);
  const record = recordFor(work.form, { village: 'Late', photos: [unclaimed] });
  await refused(field.send('POST', '/submissions', record), 422, 'unknown_upload');
});

test('what would lose data or back up nothing is refused', async (t) => {
  const { live, restored, backups, backUp } = await setUp(t);
  const snapshot = await backUp();
  await truncate(snapshot, (await stat(snapshot)).size - 8192);
  const onPostgres = { ...live, DATABASE_URL: `postgres:///none?host=${live.DATA_DIR}` };
  for (const [words, env, message] of [
    [['restore', backups], live, /already holds a database/],
    [['restore', backups], restored, /is damaged/],
    [['restore', live.DATA_DIR], restored, /There is no backup in/],
    [['backup', backups], restored, /There is no database at/],
    [['backup', live.DATA_DIR], live, /other than DATA_DIR/],
    [['backup', backups], onPostgres, /use pg_dump/],
  ]) {
    const { status, stderr } = await fieldframe(words, env);
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
  await assert.rejects(readdir(restored.DATA_DIR), { code: 'ENOENT' });
});
