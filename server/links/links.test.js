import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { EXPORTED_FORM, seedExports } from '../../tests/support/exportSeed.js';
import { addPerson, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';

const team = await seedTeam(await serverForFile());
const { admin, manager, officer, field, org, project } = team;

const linkTo = (form, body, maker = officer) => maker.post(`/forms/${form.id}/data-links`, body);
const statusOf = async (url) => (await fetch(url)).status;
const rowsAt = async (url) => parse(await (await fetch(url)).text(), { columns: true });

test('a link serves its own columns and filters, fresh each time, whatever is added to it', async () => {
  const { form, full } = await seedExports(team, field);
  const where = { field: 'source', op: 'answered' };
  const link = await linkTo(form, { keys: ['source', 'age', 'head'], where, labels: true });
  assert.deepEqual([link.keys, link.leftOut], [['source', 'age'], ['head']]);
  const served = [
    { id: full.id, status: 'submitted', capturedAt: full.capturedAt, source: 'River' },
  ];
  assert.deepEqual(await rowsAt(link.url), served);
  assert.deepEqual(await rowsAt(`${link.url}?personal=true&keys=card&where=&q=007`), served);

  assert.deepEqual(
    link.tables.map(({ key }) => key),
    [undefined, 'members'],
  );
  const members = await rowsAt(link.tables[1].url);
  assert.deepEqual(
    members.map(({ age, name }) => [age, name]),
    [
      ['34', undefined],
      ['6', undefined],
    ],
  );
  assert.equal(await statusOf(`${link.url}?repeat=illnesses`), 404);
  const { features } = await (await fetch(link.url.replace('.csv', '.geojson'))).json();
  assert.deepEqual(features, [{ type: 'Feature', geometry: null, properties: served[0] }]);
  assert.equal((await fetch(link.url, { method: 'HEAD' })).status, 200);

  const later = await submit(field, form, { source: '01' });
  await manager.delete(`/submissions/${full.id}`);
  assert.deepEqual(idsOf(await rowsAt(link.url)), [later.id]);
});

test('a question that is marked personal later leaves the link, and a lifted mark adds nothing', async () => {
  const { form } = await seedExports(team, field);
  const link = await linkTo(form, { keys: ['card', 'head', 'litres', 'meta/submittedByName'] });
  const marks = { card: true, head: false };
  const fields = EXPORTED_FORM.fields.map((one) => ({ ...one, personal: marks[one.key] }));
  await manager.put(`/forms/${form.id}/draft`, {
    ...EXPORTED_FORM,
    revision: form.revision,
    fields,
  });
  await manager.post(`/forms/${form.id}/publish`);
  const [row] = await rowsAt(link.url);
  assert.deepEqual(Object.keys(row).slice(3), ['litres', 'meta/submittedByName']);
});

test('the photos in its cells open with no sign-in, and no others do', async () => {
  const { form, full, pictures } = await seedExports(team, field);
  const link = await linkTo(form, { keys: ['photos', 'age'], status: 'submitted' });
  const [, url] = (await rowsAt(link.url))[0].photos.split('; ');
  assert.deepEqual(Buffer.from(await (await fetch(url)).arrayBuffer()), pictures[1]);
  assert.equal(await statusOf(url.replace('photos_2', 'portrait_2-1')), 404);
  const other = await seedExports(team, field);
  assert.equal(await statusOf(url.replace(full.id, other.full.id)), 404);
  await officer.post(`/submissions/${full.id}/review`, { decision: 'approve' });
  assert.equal(await statusOf(url), 404);
});

test('its maker or a manager revokes it, and its address is never shown again', async () => {
  const { form } = await seedExports(team, field);
  const [own, other] = [
    await linkTo(form, { keys: [], name: 'Dashboard' }),
    await linkTo(form, { keys: [] }),
  ];
  await rowsAt(own.url);
  const { items } = await manager.get(`/forms/${form.id}/data-links`);
  const listed = items.find(({ id }) => id === own.id);
  assert.deepEqual([listed.name, listed.createdByName], ['Dashboard', officer.name]);
  assert.deepEqual(idsOf(items.filter(({ usedAt }) => usedAt)), [own.id]);

  const colleague = await addPerson(team, 'officer');
  await refused(colleague.send('DELETE', `/data-links/${own.id}`), 403, 'forbidden');
  await officer.delete(`/data-links/${own.id}`);
  await manager.delete(`/data-links/${other.id}`);
  assert.deepEqual([await statusOf(own.url), await statusOf(other.url)], [404, 404]);

  const log = await admin.get(`/orgs/${org.id}/activity?limit=4`);
  assert.deepEqual(
    log.items.map(({ action }) => action),
    ['linkRevoked', 'linkRevoked', 'linkCreated', 'linkCreated'],
  );
  assert.ok(!JSON.stringify([items, log]).includes(own.url.split('/').at(-2)));
});

test("it ends with its maker's access, and stays ended when they come back", async () => {
  const { form } = await seedExports(team, field);
  const member = (maker, change) => admin.patch(`/memberships/${maker.membershipId}`, change);
  for (const takeAway of [
    (maker) => member(maker, { role: 'viewer' }),
    (maker) => member(maker, { role: 'field' }),
    (maker) => member(maker, { status: 'removed' }),
    (maker) => admin.patch(`/projects/${project.id}`, { removeMemberIds: [maker.id] }),
  ]) {
    const maker = await addPerson(team, 'manager');
    const { url } = await linkTo(form, { keys: ['litres'] }, maker);
    await member(maker, { role: 'officer' });
    assert.equal(await statusOf(url), 200);
    await takeAway(maker);
    assert.equal(await statusOf(url), 404);
    await member(maker, { role: 'officer', status: 'active' });
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [maker.id] });
    assert.equal(await statusOf(url), 404);
  }
});

test('an unknown question or a filter that makes no sense is refused', async () => {
  const { form } = await seedExports(team, field);
  const create = (body) => officer.send('POST', `/forms/${form.id}/data-links`, body);
  await refused(create({ keys: ['litre'] }), 422, 'unknown_question');
  await refused(create({ keys: [], where: { field: 'gone', op: 'answered' } }), 400, 'malformed');
  await refused(create({ keys: [], repeat: 'card' }), 404, 'not_found');
});

test("an erasure ends the links whose filters hold that person's name, and no others", async () => {
  const { form, full } = await seedExports(team, field);
  const where = { field: 'head', op: 'eq', value: full.answers.head };
  const kept = await linkTo(form, { keys: [], q: 'river' });
  for (const filters of [{ q: 'aicha NDEYE' }, { q: 'Juma' }, { where }])
    await linkTo(form, { keys: [], filters });
  await admin.post(`/submissions/${full.id}/erase`, { reason: 'They asked' });
  assert.deepEqual(idsOf((await officer.get(`/forms/${form.id}/data-links`)).items), [kept.id]);
});
