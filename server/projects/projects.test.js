import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPerson, seedProject, seedTeam } from '../../tests/support/serverSeed.js';
import { idsOf, readAll, refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const projectIn = ({ portfolio }, details) => ({
  portfolioId: portfolio.id,
  name: 'Clinic Outreach 2025',
  startDate: '2025-01-01',
  endDate: '2025-12-31',
  ...details,
});

test('a new project is planned, at 0%, with its creator on the team', async () => {
  const team = await seedTeam(server);
  const sites = [{ name: 'Clinic', lat: -1.3, lng: 36.8 }];
  const project = await team.manager.post('/projects', projectIn(team, { sites }));
  assert.deepEqual(
    [project.status, project.progress, project.memberIds, project.sites, project.role],
    ['planned', 0, [team.manager.id], [{ ...sites[0], id: project.sites[0].id }], 'manager'],
  );
});

test('admins see every project, and others only their own', async () => {
  const team = await seedTeam(server);
  const second = await team.manager.post('/projects', projectIn(team));
  await seedProject(server);
  assert.deepEqual(idsOf(await readAll(team.admin, '/projects?limit=1')), [
    team.project.id,
    second.id,
  ]);
  assert.deepEqual(idsOf((await team.officer.get('/projects')).items), [team.project.id]);
  await refused(team.officer.send('GET', `/projects/${second.id}`), 403, 'forbidden');

  const countFor = async (person) => (await person.get('/portfolios')).items[0].projectCount;
  assert.deepEqual([await countFor(team.admin), await countFor(team.officer)], [2, 1]);
  assert.deepEqual((await team.field.get(`/projects/${team.project.id}`)).members, []);
});

test('a change that breaks a rule is refused by name, and changes nothing', async () => {
  const [team, others] = [await seedProject(server), await seedProject(server)];
  const path = `/projects/${team.project.id}`;
  for (const [change, code] of [
    [{ endDate: '2001-01-01' }, 'invalid_project'],
    [{ timeZone: 'Africa/Atlantis' }, 'invalid_project'],
    [{ sites: [{ name: 'Off the globe', lat: 91, lng: 0 }] }, 'invalid_project'],
    [{ portfolioId: others.portfolio.id }, 'other_organisation'],
    [{ memberIds: [others.admin.id] }, 'not_a_member'],
  ]) {
    const error = await refused(
      team.admin.send('PATCH', path, { name: 'New', ...change }),
      422,
      code,
    );
    assert.deepEqual(Object.keys(error.fields), Object.keys(change));
  }
  assert.deepEqual(await team.admin.get(path), team.project);
});

test('team edits made apart both hold', async () => {
  const team = await seedTeam(server);
  const newcomer = await addPerson({ ...team, project: undefined }, 'field');
  const path = `/projects/${team.project.id}`;
  await Promise.all([
    team.manager.patch(path, { addMemberIds: [newcomer.id] }),
    team.admin.patch(path, { removeMemberIds: [team.field.id] }),
  ]);
  const expected = idsOf([team.admin, team.manager, team.officer, newcomer]);
  assert.deepEqual((await newcomer.get(path)).memberIds.sort(), expected.sort());
  await refused(team.field.send('GET', path), 403, 'forbidden');
});

test('creating a project under a known id does not show it to a manager outside it', async () => {
  const team = await seedTeam(server);
  const outsider = await addPerson({ ...team, project: undefined }, 'manager');
  const again = projectIn(team, { id: team.project.id });
  await refused(outsider.send('POST', '/projects', again), 403, 'forbidden');
  assert.equal((await team.manager.send('POST', '/projects', again)).status, 200);
});

test('a portfolio is renamed, archived and restored', async () => {
  const { admin, portfolio } = await seedProject(server);
  const path = `/portfolios/${portfolio.id}`;
  const archived = await admin.patch(path, { name: ' Rural Health ', archived: true });
  assert.deepEqual([archived.name, archived.archived], ['Rural Health', true]);
  assert.deepEqual(await admin.patch(path, { archived: false }), { ...archived, archived: false });
});
