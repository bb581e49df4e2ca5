import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { TOPICS } from '../../domain/sync/topics.js';
import { eventually } from '../../tests/support/journey/eventually.js';
import { listenAs } from '../../tests/support/notifications.js';
import {
  fieldframe,
  folderForTest,
  inDatabase,
  ON_POSTGRES,
} from '../../tests/support/operator.js';
import { addTask, review } from '../../tests/support/planSeed.js';
import {
  addPerson,
  publishForm,
  recordFor,
  seedProject,
  seedTeam,
  submit,
} from '../../tests/support/serverSeed.js';
import { serverForFile, serverForTest } from '../../tests/support/serverTest.js';
import { LOGGED, UNLOGGED } from './tables.js';

const server = await serverForFile();

/** Gives a function that asks for a person's changes since it was last called. */
const follow = async (person) => {
  let { cursor } = await person.get('/changes');
  return async () => {
    const { position, ...reply } = await person.get(`/changes?cursor=${cursor}`);
    ({ cursor } = reply);
    delete reply.cursor;
    return reply;
  };
};

const about = (topic, { changes }) => changes.filter((change) => change.topic === topic);

test('every table is logged under a known topic, or is named as unlogged, in tables.js', async () => {
  const tables = await inDatabase(server.env, (trx) => trx.introspection.getTables());
  const unnamed = tables.filter(({ name }) => !LOGGED[name] && !UNLOGGED.includes(name));
  assert.deepEqual(
    unnamed.map(({ name }) => name),
    [],
  );
  assert.deepEqual(
    Object.values(LOGGED).filter(({ topic }) => !TOPICS.includes(topic)),
    [],
  );
});

test('people hear once of the changes that they may see, and of no others', async () => {
  const team = await seedTeam(server);
  const { officer, field, project } = team;
  const form = await publishForm(team);
  const people = [
    officer,
    field,
    await addPerson(team, 'field'),
    (await seedProject(server)).admin,
  ];
  const feeds = await Promise.all(people.map(follow));
  const [first, second] = [await submit(field, form), await submit(field, form)];
  await review(officer, first, 'approve');

  const replies = await Promise.all(feeds.map((ask) => ask()));
  const change = { topic: 'submissions', projectId: project.id, ids: [first.id, second.id] };
  assert.deepEqual(
    replies.map((reply) => about('submissions', reply)),
    [[change], [change], [], []],
  );
  assert.deepEqual(replies[3], { changes: [] });
  assert.deepEqual(await feeds[0](), { changes: [] });
});

test('a task that changes hands changes the lists of both people', async () => {
  const team = await seedTeam(server);
  const other = await addPerson(team, 'field');
  const task = await addTask(team, team.field);
  const feeds = await Promise.all([team.field, other].map(follow));
  await team.admin.patch(`/tasks/${task.id}`, { assigneeId: other.id });
  for (const ask of feeds) assert.equal(about('tasks', await ask()).length, 1);
});

test('a lost project, a new role and an erased record are each told', async (t) => {
  const team = await seedTeam(server);
  const { admin, officer, field, manager, project } = team;
  const { id } = await submit(field, await publishForm(team));
  const [asOfficer, asField, asManager] = await Promise.all([officer, field, manager].map(follow));
  const socket = await listenAs(t, server, officer);

  await admin.patch(`/projects/${project.id}`, { removeMemberIds: [officer.id] });
  const { position } = await admin.get('/changes');
  await eventually(() => assert.ok(socket.positions.at(-1) >= position));
  const access = { topic: 'access', projectId: project.id };
  assert.deepEqual(await asOfficer(), { roles: {}, changes: [{ ...access, erased: true }] });
  assert.deepEqual(about('access', await asField()), []);
  await admin.patch(`/projects/${project.id}`, { removeMemberIds: [field.id] });
  await admin.patch(`/projects/${project.id}`, { addMemberIds: [field.id] });
  assert.deepEqual(await asField(), { changes: [{ ...access, erased: false }] });

  await admin.patch(`/memberships/${manager.membershipId}`, { role: 'field' });
  assert.deepEqual(await asManager(), {
    reset: true,
    roles: { [project.id]: 'field' },
    changes: [],
  });

  await inDatabase(server.env, (trx) =>
    trx.deleteFrom('submissions').where('id', '=', id).execute(),
  );
  assert.deepEqual(about('submissions', await asField()), [
    { topic: 'submissions', projectId: project.id, ids: [id], erased: true },
  ]);
});

test('over 1,000 changed rows are told without their ids', async () => {
  const team = await seedProject(server);
  const form = await publishForm(team);
  const ask = await follow(team.admin);
  for (let batch = 0; batch < 11; batch += 1) {
    const items = Array.from({ length: 100 }, () => recordFor(form));
    await team.admin.post('/submissions/batch', { items });
  }
  assert.deepEqual(about('submissions', await ask()), [
    { topic: 'submissions', projectId: team.project.id },
  ]);
});

test('an expired cursor is a reset, but that of a device on a quiet server is not', async (t) => {
  const own = await serverForTest(t);
  const team = await seedProject(own);
  const behind = await follow(team.admin);
  await publishForm(team);
  const current = await follow(team.admin);
  await inDatabase(own.env, (trx) => trx.updateTable('changes').set({ loggedMs: 1 }).execute());
  await current();
  await publishForm(team);
  await own.restart();

  const countOld = (trx) =>
    trx.selectFrom('changes').select('seq').where('loggedMs', '=', 1).execute();
  await eventually(async () => assert.equal((await inDatabase(own.env, countOld)).length, 1));
  assert.equal((await behind()).reset, true);
  assert.equal(about('forms', await current()).length, 1);
  assert.equal((await team.admin.get('/changes?cursor=nonsense')).reset, true);
});

test('a cursor from before a restore is a reset, even once the log has grown past it', async (t) => {
  const [dataDir, backups, restored] = await Promise.all([t, t, t].map(folderForTest));
  const own = await serverForTest(t, { DATA_DIR: dataDir, DATABASE_URL: '' });
  const team = await seedProject(own);
  await fieldframe(['backup', backups], own.env);
  await publishForm(team);
  const ask = await follow(team.admin);
  await fieldframe(['restore', backups], { DATA_DIR: restored });
  await own.restart({ DATA_DIR: restored });
  await publishForm(team);
  await publishForm(team);
  assert.equal((await ask()).reset, true);
});

test(
  'a change is not skipped when a later one is ready to commit first',
  ON_POSTGRES,
  async (t) => {
    const { admin, project, portfolio } = await seedProject(server);
    const ask = await follow(admin);
    const [slow, quick] = [0, 1].map(() => new pg.Client(server.env.DATABASE_URL));
    t.after(() => Promise.all([slow.end(), quick.end()]));
    await Promise.all([slow.connect(), quick.connect()]);

    await slow.query(`begin; update projects set name = 'Slow' where id = '${project.id}'`);
    const later = quick.query(`update portfolios set name = 'Quick' where id = '${portfolio.id}'`);
    const blockers = `select from unnest(pg_blocking_pids(${quick.processID}))`;
    await eventually(async () => assert.equal((await slow.query(blockers)).rowCount, 1));
    const heard = (await ask()).changes;
    await slow.query('commit');
    await later;
    heard.push(...(await ask()).changes);
    assert.deepEqual(heard.map(({ topic }) => topic).sort(), ['portfolios', 'projects']);
  },
);

test("a batch gives each route's own reply to that caller, or 304 for a known digest", async () => {
  const { field, officer, project } = await seedTeam(server);
  const urls = ['/projects', `/rules?projectId=${project.id}`, '/nowhere'];
  const { items } = await field.post('/reads', { items: urls.map((url) => ({ url })) });
  assert.deepEqual(
    items.map(({ status }) => status),
    [200, 403, 404],
  );
  assert.deepEqual(items[0].body, await field.get('/projects'));

  const known = { url: '/projects', digest: items[0].digest };
  assert.deepEqual((await field.post('/reads', { items: [known] })).items, [{ status: 304 }]);
  const file = { url: `/submissions.csv?projectId=${project.id}` };
  const others = await officer.post('/reads', { items: [file, known] });
  assert.deepEqual(
    others.items.map(({ status }) => status),
    [400, 200],
  );
});

test('saving a draft is a change only for those who may edit it', async () => {
  const team = await seedTeam(server);
  const { id, revision, fields } = await publishForm(team);
  const [asField, asManager] = await Promise.all([team.field, team.manager].map(follow));
  await team.admin.put(`/forms/${id}/draft`, { revision, name: 'Second', fields });
  assert.deepEqual(await asField(), { changes: [] });
  assert.equal(about('forms.drafts', await asManager()).length, 1);
  await team.admin.post(`/forms/${id}/publish`);
  assert.equal(about('forms', await asField()).length, 1);
});
