import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { reviewAndSubmit } from '../support/filling.js';
import { addTask } from '../support/planSeed.js';
import { clientFor } from '../support/serverClient.js';
import {
  addCollectors,
  publishForm,
  seedProject,
  seedTeam,
  signInWithCode,
  signUp,
  submit,
} from '../support/serverSeed.js';

const FIELDS = [{ key: 'village', label: 'Village', type: 'text', required: true }];

const onlyRecord = ({ admin }) =>
  eventually(async () => {
    const { items } = await admin.get('/submissions');
    assert.equal(items.length, 1);
    return items[0];
  });

journey('a card leads to the first question in two taps', async ({ app, server }) => {
  const team = await seedProject(server);
  await publishForm(team, { fields: FIELDS });
  const [{ userId, code }] = await addCollectors(team, 'Test collector');

  await app.open(`code/${code}`);
  await app.see('Welcome, Test collector');
  await app.screenshot('card-scanned');
  assert.equal((await clientFor(server).post('/auth/code/preview', { code })).state, 'ready');

  await app.press('Sign in as Test collector');
  await app.see('Fill Well visit');
  await app.screenshot('home-one-form');
  await app.press('Fill Well visit');
  await app.type('Village', 'Kibera');
  await reviewAndSubmit(app);
  await app.press('Done');
  await app.see('1', { within: 'Collected today' });
  assert.equal((await onlyRecord(team)).submittedBy, userId);

  await app.open(`code/${code}`);
  await app.see('My work');
});

journey('unsent work goes under its author after a new code', async ({ app, server }) => {
  const team = await seedProject(server);
  await publishForm(team, { fields: FIELDS });
  const [{ userId, code }] = await addCollectors(team, 'Test collector');
  const collectors = `/projects/${team.project.id}/collectors`;

  await app.open();
  await app.press('Sign in with a code');
  await app.type(
    'Sign-in code',
    code.replace(/^./, (first) => (first === '7' ? '8' : '7')),
  );
  await app.press('Sign in');
  await app.see('This code has a mistake');
  await app.screenshot('code-typed');
  await app.type('Sign-in code', code.toLowerCase().replace('-', ' '));
  await app.press('Sign in');

  await app.press('Fill Well visit');
  await app.type('Village', 'Kibera');
  await app.goOffline();
  await reviewAndSubmit(app);
  await app.press('Done');
  await app.see('1', { within: 'Waiting to send' });
  await team.admin.delete(`${collectors}/${userId}/sessions`);
  await app.goOnline();
  await app.see(/Sign in to send/);

  await app.open(`code/${code}`);
  await app.see('This code has already been used');
  const { items } = await team.admin.post(`${collectors}/codes`, { userIds: [userId] });
  await app.press('Type another code');
  await app.type('Sign-in code', items[0].code);
  await app.press('Sign in');
  assert.equal((await onlyRecord(team)).submittedBy, userId);
});

journey(
  'field staff open on their work, across their projects',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const { admin, field, org, project } = team;
    const { portfolioId, startDate, endDate } = project;
    const details = {
      portfolioId,
      startDate,
      endDate,
      name: 'School meals',
      memberIds: [field.id],
    };
    const other = { ...team, project: await admin.post('/projects', details) };
    await admin.post('/portfolios', { orgId: org.id, name: 'Protection' });
    const wells = await publishForm(team, { fields: FIELDS });
    const kitchens = await publishForm(other, { name: 'Kitchen check', fields: FIELDS });
    await addTask(other, field, {
      title: 'Visit the north school',
      dueDate: startDate,
      formId: kitchens.id,
    });
    const { id } = await submit(field, wells, { village: 'Kabati' });
    await admin.post(`/submissions/${id}/review`, { decision: 'reject', reason: 'Wrong village' });

    await app.signIn(field);
    await app.see('Fill Kitchen check');
    await app.see('Overdue', { within: 'Tasks due' });
    await app.see(/Wrong village/, { within: 'Rejected submissions' });
    await app.press('Fill Well visit');
    await app.type('Village', 'Migwani');
    await app.see('Draft saved');
    await app.press('Back');
    await app.see('Migwani', { within: 'Drafts to finish' });
    await app.screenshot('home');

    await app.press(/School meals/, { within: 'My projects' });
    await app.press('Activities');
    await app.see('Visit the north school');
    await app.press(/^(Back|My work)$/);
    await app.press('Portfolios');
    await app.see('Water');
    await app.notSee('Protection');
  },
  { width: 'both' },
);

journey(
  "a manager sees who has signed in, and replaces a lost phone's code",
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const [card] = await addCollectors(team, 'North collector', 'South collector');
    const lostPhone = await signInWithCode(server, card.code);
    await lostPhone.get('/changes');
    await app.signIn(team.manager, `projects/${team.project.id}/team`);
    await app.see('Signed in: 1 of 2');
    await app.see('Not signed in yet');
    assert.match((await app.texts()).join('|'), /North collector\|Collector\|Synced /);
    await app.screenshot('team-collectors');

    await app.press('Actions for North collector');
    await app.press('Sign out of all phones');
    await app.press('Sign out');
    await app.see('Signed in: 0 of 2');
    assert.equal((await lostPhone.send('GET', '/projects')).status, 401);

    await app.press('Actions for North collector');
    await app.press('Rename');
    await app.type('Name', 'East collector');
    await app.press('Save');
    await app.press('Actions for East collector');
    await app.press('New code');
    await app.see('Sign-in card');
    const code = (await app.texts()).find((text) => /^\w{5}-\w{5}$/.test(text));
    assert.equal((await signInWithCode(server, code)).id, card.userId);
  },
  { width: 'both' },
);

journey(
  'a second card joins a phone, and a used card leads back to its holder',
  async ({ app, server }) => {
    const [first, second] = await addCollectors(
      await seedProject(server),
      'First collector',
      'Second collector',
    );
    const choosePin = async (pin) => {
      await app.type('New PIN', pin);
      await app.type('New PIN again', pin);
    };
    await app.open(`code/${first.code}`);
    await app.press('Sign in as First collector');
    await app.see('My work');

    await app.open(`code/${second.code}`);
    await app.see('New PIN');
    await app.screenshot('second-card');
    await choosePin('2580');
    await app.press('Sign in as Second collector');
    await choosePin('7391');
    await app.see('My work');
    await app.see('Second collector');
    await app.screenshot('home-shared');

    await app.open(`code/${first.code}`);
    await app.see('Add a person');
    await app.press(/First collector/);
    await app.type('PIN', '2580');
    await app.see('My work');
    await app.see('First collector');
  },
);

journey(
  'an admin gives a collector an account with email and a higher role',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const [{ userId }] = await addCollectors(team, 'Test collector');
    await app.signIn(team.admin, `organisations/${team.org.id}/members`);
    await app.press('Actions for Test collector');
    await app.press('Give an account with email');
    await app.type('Email', 'promoted@example.org');
    await app.choose('Role', 'M&E officer');
    await app.screenshot('upgrade');
    await app.press('Invite');
    await app.see('promoted@example.org · M&E officer');
    const [, inviteCode] = (await app.texts()).join('\n').match(/Code: (\S+)/);
    assert.equal((await signUp(server, { inviteCode })).id, userId);
  },
);
