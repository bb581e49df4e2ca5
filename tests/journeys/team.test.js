import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { addPerson, PASSWORD, seedProject, seedTeam, signUp } from '../support/serverSeed.js';

journey('a new account creates an organisation and invites people', async ({ app, server }) => {
  await app.open();
  await app.see('Welcome');
  await app.screenshot('sign-in');
  await app.press('Create an account');
  await app.type('Your name', 'Test admin');
  await app.type('Email', ' Admin@Example.org ');
  await app.type('Password', 'short');
  await app.press('Create account');
  await app.see('Use at least 8 characters');
  await app.screenshot('register');
  await app.type('Password', PASSWORD);
  await app.press('Create account');

  await app.type('Organisation name', 'Wells for All');
  await app.type('Email addresses', 'one@example.org; two');
  await app.press('Create organisation');
  await app.see('“two” is not an email address');
  await app.type('Email addresses', 'one@example.org; two@example.org');
  await app.choose('Role', 'M&E officer');
  await app.press('Create organisation');
  await app.see('two@example.org · M&E officer');
  await app.screenshot('invitations');
  const [, inviteCode] = (await app.texts()).join('\n').match(/Code: (\S+)/);
  await app.press('Done');
  await app.see('No portfolios yet – create one');

  const invited = await signUp(server, { inviteCode });
  assert.equal((await invited.get('/orgs')).items[0].role, 'officer');
});

journey(
  'a wrong password offers a retry, and a link waits for sign-in',
  async ({ app, server }) => {
    const { admin, project } = await seedProject(server);
    await app.open(`projects/${project.id}/team`);
    await app.type('Email', admin.email);
    await app.type('Password', 'not the password');
    await app.press('Sign in');
    await app.type('Password', admin.password);
    await app.press('Retry');
    await app.see('Add members');
  },
);

journey(
  'an invitation link makes a member, who is told if they are removed',
  async ({ app, server }) => {
    const { admin, org } = await seedProject(server);
    const invites = [{ email: 'new@example.org', role: 'field' }];
    const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites });
    await app.open(`join/${items[0].code}`);
    await app.see(`You are invited to ${org.name}, with the role Field staff`);
    await app.screenshot('invited');
    await app.type('Your name', 'Test newcomer');
    assert.equal(await app.valueOf('Email'), 'new@example.org');
    await app.type('Password', PASSWORD);
    await app.press('Create account');
    await app.see('Ask a manager or an admin to add you to a project');

    await admin.patch(`/memberships/${items[0].id}`, { status: 'removed' });
    await app.restart();
    await app.see(`An admin has removed you from ${org.name}`);
    await app.screenshot('removed');
  },
);

journey('somebody with an account joins by typing a code', async ({ app, server }) => {
  const { admin, org } = await seedProject(server);
  const person = await signUp(server);
  const invites = [{ email: person.email, role: 'manager' }];
  const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites });
  await app.signIn(person);
  await app.press('I have an invitation code');
  await app.type('Invitation code', ` ${items[0].code} `);
  await app.press('Join');
  await app.see('Portfolios');
  await app.see(org.name);
});

journey('a manager adds and removes project members', async ({ app, server }) => {
  const team = await seedTeam(server);
  const outsider = await addPerson({ ...team, project: null }, 'field', 'Test monitor');
  const memberIds = async () => (await team.admin.get(`/projects/${team.project.id}`)).memberIds;
  await app.signIn(team.manager, `projects/${team.project.id}/team`);
  await app.press('Add members');
  await app.press('Test monitor');
  await app.screenshot('add-members');
  await app.press('Add');
  await app.see(outsider.email);
  await app.screenshot('team');

  await app.press('Remove Test officer from this project');
  await app.press('Remove');
  await app.notSee('Test officer');
  await eventually(async () => {
    const expected = [team.admin, team.manager, team.field, outsider].map(({ id }) => id);
    assert.deepEqual((await memberIds()).sort(), expected.sort());
  });
});

journey(
  'an admin changes roles, removes a member and makes a reset link',
  async ({ app, server }) => {
    const { admin, org, field, officer, project } = await seedTeam(server);
    await app.signIn(admin, `organisations/${org.id}/members`);
    await app.press('Actions for Test field');
    await app.screenshot('member-menu');
    await app.press('Change role to Manager');
    await eventually(async () => assert.equal((await field.get('/orgs')).items[0].role, 'manager'));

    await app.press('Actions for Test officer');
    await app.press('Remove');
    await app.see('Remove Test officer?');
    await app.press('Remove');
    await app.see('Test manager');
    await app.notSee('Test officer');
    await app.screenshot('members');
    await eventually(() => assert.rejects(officer.get(`/projects/${project.id}`)));

    await app.press('Show removed members');
    await app.press('Actions for Test officer');
    await app.press('Bring back');
    await eventually(async () => assert.equal((await officer.get('/orgs')).items.length, 1));

    await app.press('Actions for Test admin');
    await app.press('Change role to Field staff');
    await app.see('Only another admin can undo this');
    await app.press('Cancel');

    await app.press('Actions for Test field');
    await app.press('Make a password-reset link');
    await app.see('Give this link only to Test field');
    await app.screenshot('reset-link');
    const [, code] = (await app.texts()).join('\n').match(/reset-password\/(\S+)/);
    const reset = await admin.post('/auth/password/reset', { code, password: PASSWORD });
    assert.equal(reset.email, field.email);
  },
);

journey('inviting a list names the address that is already a member', async ({ app, server }) => {
  const { admin, org } = await seedProject(server);
  await app.signIn(admin, `organisations/${org.id}/members`);
  await app.press('Invite people');
  await app.type('Email addresses', `new@example.org, ${admin.email}`);
  await app.press('Invite');
  await app.see(`${admin.email} is already a member`);
});

journey('an expired invitation says so, and can be replaced', async ({ app, server, load }) => {
  const { admin, org } = await seedProject(server);
  const invites = [{ email: 'late@example.org', role: 'field' }];
  const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites });
  const { changeStoredRow } = await load('tests/support/store.js');
  await changeStoredRow(server, 'memberships', items[0].id, {
    codeExpiresAt: '2020-01-01T00:00:00.000Z',
  });

  await app.open(`join/${items[0].code}`);
  await app.see('This invitation is unknown, used or expired');
  await app.press('I have an account');
  await app.signIn(admin, `organisations/${org.id}/members`);
  await app.see('Invitation expired');
  await app.press('Actions for late@example.org');
  await app.see('Make a new link');
  await app.notSee('Show the link');
  await app.press('Make a new link');
  await app.press('Done');
  await app.see('Invited');
});
