import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishForm, recordFor, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';

const team = await seedTeam(await serverForFile());
const { manager, field, project } = team;

const question = (details) => ({ key: 'village', label: 'Village', type: 'text', ...details });
const create = (fields) =>
  manager.send('POST', '/forms', { projectId: project.id, name: 'x', fields });
const save = ({ id, name, revision }, fields) =>
  manager.send('PUT', `/forms/${id}/draft`, { name, revision, fields });
const act = (form, action, body) => manager.send('POST', `/forms/${form.id}/${action}`, body);
const stateOf = ({ version, status }) => `${version} ${status}`;

test('editing a published form starts a draft, and leaves the published version as it was', async () => {
  const first = await publishForm(team, { fields: [question()] });
  const draft = (await save(first, [question({ label: 'Town' })])).body;
  assert.equal(stateOf(draft), '2 draft');
  assert.deepEqual((await manager.get(`/forms/${first.id}/versions/1`)).fields, first.fields);
  await submit(field, first);
  await refused(field.send('POST', '/submissions', recordFor(draft)), 422, 'not_published');

  assert.equal(stateOf((await act(first, 'publish')).body), '2 published');
  await refused(act(first, 'publish'), 409, 'no_draft');
  await refused(manager.send('DELETE', `/forms/${first.id}/draft`), 409, 'no_draft');
  assert.deepEqual((await field.get(`/forms/${first.id}/versions/1`)).fields, first.fields);
  assert.equal((await submit(field, first)).formVersion, 1);
  assert.equal((await submit(field, draft)).formVersion, 2);
});

test('drafts are for managers only', async () => {
  const unpublished = (await create([])).body;
  const published = await publishForm(team);
  await save({ ...published, name: 'Secret name' }, []);
  const { items } = await field.get(`/forms?projectId=${project.id}&summary=true`);
  const seen = items.find(({ id }) => id === published.id);
  assert.deepEqual([stateOf(seen), seen.fields], ['1 published', undefined]);
  assert.ok(!idsOf(items).includes(unpublished.id) && !JSON.stringify(items).includes('Secret'));
  await refused(field.send('GET', `/forms/${published.id}/versions/2`), 404, 'not_found');
  await refused(field.send('GET', `/forms/${unpublished.id}`), 404, 'not_found');
});

test('of two saves from one revision, one wins and the other is told', async () => {
  const form = (await create([])).body;
  const replies = await Promise.all(['A', 'B'].map((label) => save(form, [question({ label })])));
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  assert.equal((await refused(lost, 409, 'stale_revision')).revision, won.body.revision);
  assert.deepEqual(await manager.get(`/forms/${form.id}`), won.body);
  await refused(act(form, 'publish', { revision: form.revision }), 409, 'stale_revision');
});

test('an incomplete draft saves, and publishing names each field at fault', async () => {
  const { body } = await create([
    question({ label: ' ' }),
    question({ key: 'n', type: 'number', min: 5, max: 1 }),
  ]);
  const { fields } = await refused(act(body, 'publish'), 422, 'invalid_form');
  assert.deepEqual(Object.keys(fields).sort(), ['n', 'village']);
  await refused(act((await create([])).body, 'publish'), 422, 'invalid_form');
});

test('a key keeps its type, even after a version without it', async () => {
  const first = await publishForm(team, { fields: [question()] });
  await save(first, [question({ key: 'other' })]);
  await save((await act(first, 'publish')).body, [question({ type: 'number' })]);
  const { problems } = await refused(act(first, 'publish'), 422, 'invalid_form');
  assert.deepEqual(
    problems.map(({ code }) => code),
    ['typeChanged'],
  );
});

test('discarding goes back to the published version, or deletes a form that has none', async () => {
  const published = await publishForm(team);
  await save(published, []);
  const back = await manager.delete(`/forms/${published.id}/draft`);
  assert.deepEqual([stateOf(back), back.fields], ['1 published', published.fields]);
  const { id } = (await create([])).body;
  assert.deepEqual(await manager.delete(`/forms/${id}/draft`), { id, deleted: true });
  await refused(manager.send('GET', `/forms/${id}`), 404, 'not_found');
});

test('a retired form still accepts records, and can be reopened', async () => {
  const form = await publishForm(team);
  assert.equal(stateOf((await act(form, 'retire')).body), '1 retired');
  assert.equal((await submit(field, form)).status, 'submitted');
  assert.equal(stateOf((await act(form, 'reopen')).body), '1 published');
});

test('a form past a limit is refused with that limit, and one just under it is kept', async () => {
  const many = (length, details) =>
    Array.from({ length }, (_, n) => question({ key: `q${n}`, ...details }));
  assert.match((await refused(create(many(5001)), 422, 'invalid_form')).message, /5,?000/);
  const heavy = many(5000, { hint: 'x'.repeat(2000) });
  assert.match((await refused(create(heavy), 413, 'too_large')).message, /10 MB/);
  assert.equal((await create(many(5000, { hint: 'x'.repeat(1900) }))).status, 201);
});
