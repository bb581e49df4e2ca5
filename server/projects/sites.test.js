import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedProject } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

test('sites are added, changed and removed one at a time, and two renames of one ask', async () => {
  const { admin, project } = await seedProject(server, { sites: [{ name: 'A', lat: 1, lng: 1 }] });
  const url = `/projects/${project.id}/sites`;
  const add = (name) => admin.post(url, { name, lat: 2, lng: 2 });
  const [[first], second, third] = [project.sites, await add('B'), await add('C')];
  const change = (edit) => admin.send('PATCH', `${url}/${first.id}`, edit);

  assert.equal((await admin.send('POST', url, second)).status, 200);
  await change({ name: 'Kibera', base: { name: 'A' } });
  await change({ lat: 5, base: { lat: 1 } });
  await refused(change({ name: 'Mathare', base: { name: 'A' } }), 409, 'edit_conflict');
  await refused(change({ lat: 91 }), 422, 'invalid_site');
  await admin.delete(`${url}/${third.id}`);
  await admin.delete(`${url}/${third.id}`);
  const { sites } = await admin.get(`/projects/${project.id}`);
  assert.deepEqual(sites, [{ ...first, name: 'Kibera', lat: 5 }, second]);
});
