import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { fileForm } from '../../tests/support/serverClient.js';
import {
  addPerson,
  makeJpeg,
  publishForm,
  recordFor,
  seedTeam,
  signUp,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';
import { imageTypeOf } from './imageType.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { officer, field } = team;
const form = await publishForm(team);

const storedFiles = () => readdirSync(join(server.dataDir, 'photos'), { recursive: true });

test('the same bytes from one user give one url, also when sent at once', async () => {
  const bytes = makeJpeg(1_000_000);
  const urls = await Promise.all([1, 2, 3].map(() => uploadPhoto(field, bytes)));
  assert.equal(new Set(urls).size, 1);
  assert.notEqual(await uploadPhoto(officer, bytes), urls[0]);
  const reply = await field.send('GET', urls[0]);
  assert.equal(reply.headers['content-type'], 'image/jpeg');
  assert.ok(reply.bytes.equals(bytes));
});

test('what is not one whole image within the limit is refused, and leaves no file', async () => {
  const before = storedFiles();
  const jpeg = makeJpeg();
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('a text file'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    Buffer.concat([jpeg.subarray(0, 4), Buffer.from('a text file')]),
    jpeg.subarray(0, -2),
  ]) {
    await refused(field.sendFile('/uploads', bytes), 422, 'not_an_image');
  }
  for (const bytes of [makeJpeg(1_000_001), Buffer.alloc(20_000_000)]) {
    const { message } = await refused(field.sendFile('/uploads', bytes), 413, 'too_large');
    assert.match(message, /1,000,000/);
  }
  await refused(field.send('POST', '/uploads', { file: 'a.jpg' }), 400, 'malformed');
  const { body, headers } = fileForm(jpeg);
  await refused(field.send('POST', '/uploads', body.subarray(0, 300), headers), 400, 'malformed');
  await refused(field.send('POST', '/uploads', undefined, headers), 400, 'malformed');
  assert.deepEqual(storedFiles(), before);
});

test('judging an image never throws, wherever it is cut or damaged', () => {
  const jpeg = makeJpeg(200);
  const place = fc.nat(jpeg.length - 1);
  const property = fc.property(place, place, fc.nat(255), (end, at, byte) => {
    assert.equal(imageTypeOf(jpeg.subarray(0, end)), undefined);
    assert.ok(
      [undefined, 'image/jpeg'].includes(imageTypeOf(Buffer.from(jpeg).fill(byte, at, at + 1))),
    );
  });
  fc.assert(property, { seed: 3, numRuns: 2000 });
  assert.equal(imageTypeOf(Buffer.concat([jpeg, Buffer.from('camera trailer')])), 'image/jpeg');
});

test('a photo is seen by its author, and by reviewers once it is submitted', async () => {
  const colleague = await addPerson(team, 'field');
  const elsewhere = await addPerson({ ...team, project: undefined }, 'officer');
  const author = await addPerson(team, 'field');
  const url = await uploadPhoto(author);
  const statuses = () =>
    Promise.all(
      [author, officer, colleague, elsewhere].map(
        async ({ send }) => (await send('GET', url)).status,
      ),
    );
  assert.deepEqual(await statuses(), [200, 403, 403, 403]);
  await submit(author, form, { village: 'Kibera', photos: [url] });
  assert.deepEqual(await statuses(), [200, 200, 403, 403]);
  await team.admin.patch(`/memberships/${author.membershipId}`, { status: 'removed' });
  assert.deepEqual(await statuses(), [403, 200, 403, 403]);
});

test('only someone who may submit in some organisation can upload', async () => {
  const before = storedFiles();
  const removed = await addPerson(team, 'field');
  await team.admin.patch(`/memberships/${removed.membershipId}`, { status: 'removed' });
  for (const person of [await signUp(server), removed]) {
    await refused(person.sendFile('/uploads', makeJpeg()), 403, 'forbidden');
  }
  assert.deepEqual(storedFiles(), before);
});

test("a submission may use only its author's uploads", async () => {
  const own = await uploadPhoto(field);
  for (const url of [await uploadPhoto(officer), `/uploads/${'0'.repeat(64)}`, 'local:a.jpg']) {
    const record = recordFor(form, { village: 'Kibera', photos: [own, url] });
    const error = await refused(field.send('POST', '/submissions', record), 422, 'unknown_upload');
    assert.deepEqual([error.urls, Object.keys(error.fields)], [[url], ['photos']]);
  }
});
