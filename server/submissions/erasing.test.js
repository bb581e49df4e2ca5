import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { WATER_FORM } from '../../tests/support/dataSeed.js';
import { eventually } from '../../tests/support/journey/eventually.js';
import { contentsOf, inDatabase } from '../../tests/support/operator.js';
import {
  indicatorOn,
  reading,
  review,
  saveIndicators,
  seedLogframe,
  valuesOf,
} from '../../tests/support/planSeed.js';
import {
  makeJpeg,
  publishForm,
  recordFor,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';
import { inSeconds } from '../accounts/sessions.js';
import { findRow, updateRow } from '../db/rows.js';

const server = await serverForFile();
const team = await seedTeam(server, { startDate: '2025-01-01' });
const { admin, officer, field, org, project } = team;
const form = await publishForm(team, WATER_FORM);

const erase = ({ id }) => admin.post(`/submissions/${id}/erase`, { reason: 'The household asked' });
const once = (key) => ({ 'idempotency-key': key });

/** The tables, and the files of the data folder, that hold something. */
const placesWith = async (isIn) => {
  const tables = Object.entries(await contentsOf(server.env));
  const places = tables.flatMap(([name, rows]) => (isIn(Buffer.from(rows.join())) ? name : []));
  for (const entry of await readdir(server.dataDir, { recursive: true, withFileTypes: true })) {
    if (entry.isFile() && isIn(await readFile(join(entry.parentPath, entry.name))))
      places.push(entry.name);
  }
  return places;
};
const naming = (name) => (bytes) => bytes.toString('latin1').toLowerCase().includes(name);

test('after an erasure, the name and the photos are in no table and no file', async () => {
  const { output } = await seedLogframe(team);
  const [households] = await saveIndicators(
    team,
    indicatorOn(output, { ...reading(form, 'count'), oncePer: 'head' }),
  );
  const picture = makeJpeg();
  const [photo, shared] = [await uploadPhoto(field, picture), await uploadPhoto(field)];
  const answers = { head: 'Zeinabou Quenum', photos: [photo, shared] };
  const sent = recordFor(form, answers, { capturedAt: '2025-02-10T09:00:00Z' });
  const url = `/submissions/${sent.id}`;
  const others = Array.from({ length: 99 }, () =>
    recordFor(form, { head: 'A neighbour', photos: [shared] }),
  );
  await field.post('/submissions/batch', { items: [sent, ...others] });
  await officer.post(`${url}/review`, { decision: 'reject', reason: 'Ask Mrs Quenum' }, once('a'));
  await field.put(url, { answers: { head: answers.head, litres: 8000 } }, once('b'));
  await officer.patch(
    url,
    { revision: 1, answers: { litres: 80 }, reason: 'Quenum said so' },
    once('c'),
  );
  await review(officer, sent, 'approve');
  await admin.post(`/projects/${project.id}/closings`, { through: '2025-02-28' });
  const isTrace = (bytes) => naming('quenum')(bytes) || bytes.includes(picture);
  assert.ok((await placesWith(isTrace)).length >= 6);

  assert.deepEqual(await erase(sent), { id: sent.id, cleared: true });
  assert.deepEqual(await placesWith(isTrace), []);
  assert.equal((await officer.send('GET', shared)).status, 200);
  assert.equal((await valuesOf(admin, households))['2025-02-01'], 1);
  await refused(admin.send('POST', `${url}/restore`), 404, 'erased');
  const [entry] = (await admin.get(`/orgs/${org.id}/activity`)).items;
  assert.deepEqual(
    [entry.action, entry.submissionId, entry.userId, entry.reason],
    ['erased', sent.id, admin.id, 'The household asked'],
  );

  await uploadPhoto(field, picture);
  assert.equal((await field.send('POST', '/submissions', sent)).status, 200);
  await refused(admin.send('GET', url), 404, 'not_found');
  assert.deepEqual(await placesWith(isTrace), []);
});

test('a deleted record is erased after 30 days, and not before', async () => {
  const deletedDaysAgo = async (head, days) => {
    const record = await submit(field, form, { head });
    await admin.delete(`/submissions/${record.id}`);
    const deletedAt = inSeconds(-days * 86_400);
    await inDatabase(server.env, (trx) =>
      updateRow(trx, 'deletedSubmissions', record.id, { deletedAt }),
    );
    return record;
  };
  await deletedDaysAgo('Oumarou', 31);
  const recent = await deletedDaysAgo('Salif', 29);
  await server.restart();
  await eventually(async () => assert.deepEqual(await placesWith(naming('oumarou')), []));
  const { items } = await admin.get(`/forms/${form.id}/deleted-submissions`);
  assert.deepEqual(idsOf(items), [recent.id]);
});

test("a new record never takes a removed one's key, which an export may still hold", async () => {
  const keyOf = async ({ id }) =>
    (await inDatabase(server.env, (trx) => findRow(trx, 'submissions', id))).seq;
  const last = await submit(field, form, { head: 'Awa' });
  const lastKey = await keyOf(last);
  await erase(last);
  assert.ok((await keyOf(await submit(field, form, { head: 'Binta' }))) > lastKey);
});
