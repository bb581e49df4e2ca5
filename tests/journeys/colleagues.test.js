import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { addTask, indicatorOn, saveIndicators, seedLogframe } from '../support/planSeed.js';
import { addPerson, publishForm, recordFor, seedTeam, submit } from '../support/serverSeed.js';

const setUp = async (server) => {
  const team = await seedTeam(server);
  return { ...team, ...(await seedLogframe(team)), team, path: `projects/${team.project.id}` };
};

journey('open tabs follow what colleagues do', async ({ app, server }) => {
  const { team, admin, officer, field, project, path, goal } = await setUp(server);
  const [indicator] = await saveIndicators(team, indicatorOn(goal));
  const enter = (value) =>
    admin.post(`/indicators/${indicator.id}/values`, { periodStart: project.startDate, value });
  await enter(63);
  await app.signIn(officer, `${path}/reports`);
  await app.see('63% achieved');
  await enter(40);
  await app.see('40% achieved');

  await app.press('Forms');
  const form = await publishForm(team);
  await app.see(form.name);
  await app.press('Team');
  await addPerson(team, 'field', 'Amina Yusuf');
  await app.see('Amina Yusuf');
  await app.press('Log frame');
  await app.see(goal.narrative);
  await admin.post(`/${path}/logframe/nodes`, {
    parentId: goal.id,
    level: 'outcome',
    narrative: 'Schools have latrines',
  });
  await app.see('Schools have latrines');

  const arrive = (count, village) =>
    field.post('/submissions/batch', {
      items: Array.from({ length: count }, () => recordFor(form, { village })),
    });
  await arrive(70, 'Kibera');
  await app.open(`${path}/review`);
  await app.press('Select all 50 shown');
  await arrive(10, 'Mathare');
  await app.see('Select all 60');
  await app.see('Approve 50');
  await arrive(100, 'Mathare');
  await app.see(/Select all 1[6-8]0/);
  await app.see('Approve 50');

  await app.open(`${path}/review?formId=${form.id}`);
  await app.see('Select all 50');
  await app.goOffline();
  await app.press('Load more');
  await app.see('The server cannot be reached');
  await app.screenshot('load-more-failed');

  await admin.patch(`/${path}`, { removeMemberIds: [officer.id] });
  await app.goOnline();
  await app.see("You don't have access to this project");
  await app.notSee('Mathare');
});

journey(
  'a notice opens its task, and a move that a colleague overtook asks',
  async ({ app, server }) => {
    const { team, manager, field, path } = await setUp(server);
    await addTask(team, field, { title: 'Count the pumps', status: 'done' });
    await app.signIn(field, `${path}/activities`);
    await app.choose('Status', 'Done');
    const { id } = await addTask(team, field, { title: 'Visit Kibera' });
    await app.press('Notifications, 1 unread');
    await app.press(/^New task/);
    await app.press('Start: Visit Kibera');
    const stored = async () => (await field.get(`/${path}/tasks`)).items[1].status;
    await eventually(async () => assert.equal(await stored(), 'in_progress'));
    await app.screenshot('task-opened');

    await app.goOffline();
    await app.press('Finish: Visit Kibera');
    await app.see('Offline – 1 item queued');
    await manager.patch(`/tasks/${id}`, { status: 'blocked' });
    await app.goOnline();
    await app.press('sync-status');
    await app.see('Blocked');
    await app.screenshot('task-conflict');
    assert.equal(await stored(), 'blocked');
    await app.press('Keep my version');
    await eventually(async () => assert.equal(await stored(), 'done'));
  },
  { width: 'both' },
);

journey('two managers keep each other’s entries and sites', async ({ app, server }) => {
  const { admin, manager, path, goal, outcome } = await setUp(server);
  await app.signIn(manager, `${path}/logframe`);
  await app.press('Actions for Outcome 1');
  await app.press('Edit');
  await app.type('Narrative', 'Homes have water');
  await app.type('Assumptions', 'The rains come');
  await admin.patch(`/${path}/logframe/nodes/${outcome.id}`, { narrative: 'Villages have water' });
  await admin.post(`/${path}/logframe/nodes`, {
    parentId: goal.id,
    level: 'outcome',
    narrative: 'Schools have latrines',
  });
  await app.press('Save');
  await app.see('Villages have water');
  await app.screenshot('entry-conflict');
  await app.press('Use their version');
  await app.press('Close');
  for (const text of ['Villages have water', 'The rains come', 'Schools have latrines'])
    await app.see(text);

  await app.open(`${path}/settings`);
  await app.press('Add site');
  await app.goOffline();
  await admin.post(`/${path}/sites`, { name: 'Mathare', lat: -1.26, lng: 36.86 });
  await app.type('Name', 'Kibera');
  await app.type('Latitude', '-1.31');
  await app.type('Longitude', '36.79');
  await app.press('Save');
  await app.see('Not sent yet');
  await app.goOnline();
  await app.see('Mathare');
  await app.notSee('Not sent yet');
  assert.deepEqual(
    (await admin.get(`/${path}`)).sites.map(({ name }) => name),
    ['Mathare', 'Kibera'],
  );
});

journey(
  'a colleague’s answers close when the role or the session ends',
  async ({ app, server }) => {
    const { team, admin, officer, field } = await setUp(server);
    const { id } = await submit(field, await publishForm(team));
    const setRole = (role) => admin.patch(`/memberships/${officer.membershipId}`, { role });
    await app.signIn(officer, `submissions/${id}`);
    await app.see('Kibera');
    await setRole('field');
    await app.see('This submission is someone else’s');
    await app.screenshot('not-your-record');
    await setRole('officer');
    await app.see('Kibera');

    const { password } = officer;
    await officer.put('/auth/password', {
      currentPassword: password,
      password: `${password} again`,
    });
    await app.notSee('Kibera');
    await app.goOffline();
    await app.restart();
    await app.open(`submissions/${id}`);
    await app.see('Your sign-in has expired');
    await app.notSee('Kibera');
  },
);
