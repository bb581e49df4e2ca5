import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from '../../tests/support/serverClient.js';
import { makeJpeg, publishForm, seedProject, seedTeam } from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { manager, field, project } = team;

const TOWNS = { columns: ['name', 'label'], rows: [['gao', 'Gao']] };
const CONTENT = {
  name: 'Visit',
  fields: [{ key: 'town', label: 'Town', type: 'select', list: 'towns', picture: 'map.jpg' }],
  lists: [{ name: 'towns', file: 'towns.csv' }],
  languages: ['English (en)'],
};
const create = (more) => manager.post('/forms', { projectId: project.id, ...CONTENT, ...more });
const upload = (method, { id }, name, content) => {
  const { body, headers } = fileForm(content, name);
  return manager.send(method, `/forms/${id}/files/${name}`, body, headers);
};
const download = (person, { id }, { hash }) =>
  person.send('GET', `/forms/${id}/file-contents/${hash}`);

test('a version keeps its files, and a later upload starts the next one', async () => {
  const form = await create();
  await refused(manager.send('POST', `/forms/${form.id}/publish`), 422, 'invalid_form');
  const wrong = await refused(upload('PUT', form, 'towns.csv', 'a,b\n1,2'), 422, 'not_converted');
  assert.match(wrong.message, /needs a column “name”/);
  await refused(upload('PUT', form, 'map.jpg', 'text'), 422, 'not_an_image');

  const { file: list } = (await upload('PUT', form, 'towns.csv', 'Name;LABEL\ngao;Gao')).body;
  const jpeg = makeJpeg();
  const { file: picture } = (await upload('PUT', form, 'map.jpg', jpeg)).body;
  assert.deepEqual([list.columns, list.rowCount], [TOWNS.columns, 1]);
  await refused(download(field, form, list), 404, 'not_found');

  assert.deepEqual((await manager.post(`/forms/${form.id}/publish`)).files, [list, picture]);
  assert.deepEqual((await download(field, form, list)).body, TOWNS);
  const { bytes, headers } = await download(field, form, picture);
  assert.deepEqual([bytes, headers['content-type']], [jpeg, 'image/jpeg']);

  const draft = (await upload('PUT', form, 'towns.csv', 'name,label\nsan,San')).body;
  assert.deepEqual([draft.version, draft.status, draft.files.length], [2, 'draft', 2]);
  await manager.delete(`/forms/${form.id}/draft`);
  await refused(download(manager, form, draft.file), 404, 'not_found');
  assert.deepEqual((await download(field, form, list)).body, TOWNS);
});

test('a draft may name a file of any form that its author edits, and of no other', async () => {
  const first = await create();
  const table = { name: 'towns.csv', columns: ['name'], rows: [['secret']] };
  const { file } = await manager.post(`/forms/${first.id}/list-files`, table);
  assert.equal((await manager.get(`/forms/${first.id}`)).revision, first.revision);
  const files = [{ name: 'towns.csv', hash: file.hash }];
  const copy = await create({ files });
  assert.deepEqual(copy.files, [file]);

  await manager.delete(`/forms/${first.id}/draft`);
  assert.deepEqual((await download(manager, copy, file)).body.rows, table.rows);
  const other = await seedProject(server);
  const theirs = { projectId: other.project.id, ...CONTENT, files };
  await refused(other.admin.send('POST', '/forms', theirs), 422, 'unknown_file');
});

test('a save keeps what it omits, clears what is null, and warns of unknown properties', async () => {
  const { id, revision, warnings } = await create();
  const fields = [{ ...CONTENT.fields[0], requried: true }];
  const change = { revision, name: 'Visit', fields, languages: null, langauges: [] };
  const saved = await manager.put(`/forms/${id}/draft`, change);
  assert.deepEqual([warnings, saved.lists, saved.languages], [undefined, CONTENT.lists, undefined]);
  assert.deepEqual(
    saved.warnings.map(({ key, params }) => [key, params.property]),
    [
      [undefined, 'langauges'],
      ['town', 'requried'],
    ],
  );
  const asRead = { ...saved, fields: CONTENT.fields };
  assert.deepEqual((await manager.put(`/forms/${id}/draft`, asRead)).warnings, undefined);
});

test('a save that undoes every change can leave the form with no draft', async () => {
  const { id, revision, name, fields } = await publishForm(team);
  const save = (body) =>
    manager.put(`/forms/${id}/draft`, { fields, dropIfUnchanged: true, ...body });
  const edited = await save({ revision, name: 'Other' });
  const undone = await save({ revision: edited.revision, name });
  assert.deepEqual([edited.version, undone.version, undone.status], [2, 1, 'published']);
});

test('the 0.1.0 app is kept from newer forms, and nobody else is', async () => {
  const plain = await publishForm(team);
  const newer = await publishForm(team, { fields: [{ key: 'at', label: 'At', type: 'time' }] });
  const accept = 'application/json, text/plain, */*';
  const listedFor = async (headers) => {
    const { items } = await field.get(`/forms?projectId=${project.id}`, undefined, headers);
    return [plain.id, newer.id].map((id) => idsOf(items).includes(id));
  };
  for (const agent of ['Mozilla/5.0', 'okhttp/4.9.2', 'Fieldframe/1 CFNetwork/1568 Darwin/24']) {
    const old = { accept, 'user-agent': agent };
    assert.deepEqual(await listedFor(old), [true, false]);
    assert.deepEqual(await listedFor({ ...old, 'fieldframe-form-format': 2 }), [true, true]);
    const send = (method, path, body) =>
      refused(manager.send(method, `/forms/${newer.id}${path}`, body, old), 409, 'app_too_old');
    await send('GET', '/versions/1');
    await send('PUT', '/draft', { revision: newer.revision, name: 'x', fields: [] });
  }
  assert.deepEqual(await listedFor({ accept, 'user-agent': 'axios/1.7.0' }), [true, true]);
  assert.deepEqual(await listedFor({ accept: '*/*', 'user-agent': 'Mozilla/5.0' }), [true, true]);
});
