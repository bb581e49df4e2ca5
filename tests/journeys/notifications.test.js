import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { inboxOf, setRules } from '../support/notifications.js';
import { clientFor } from '../support/serverClient.js';
import { publishForm, recordFor, seedTeam, submit } from '../support/serverSeed.js';

const seed = async (server) => {
  const team = await seedTeam(server);
  return { ...team, form: await publishForm(team) };
};
const reject = (reviewer, { id }, reason) =>
  reviewer.post(`/submissions/${id}/review`, { decision: 'reject', reason });
const lastPushIs = (app, wanted) =>
  eventually(async () => {
    const { id, ...last } = (await app.pushes()).at(-1);
    assert.deepEqual(last, wanted);
    return id;
  });

journey('a rejection updates the open list, and its push leads to it', async ({ app, server }) => {
  const { officer, field, form, project } = await seed(server);
  const submission = await submit(field, form);
  await app.signIn(field, `projects/${project.id}/mine`);
  await app.see('Submitted');

  await reject(officer, submission, 'Use <b>ink</b> &amp; paper');
  await app.see('Rejected');
  await app.see('Notifications, 1 unread');
  const id = await lastPushIs(app, {
    title: 'Submission rejected',
    body: 'Test officer rejected “Well visit”: Use <b>ink</b> &amp; paper',
  });

  await app.pressPush(id);
  await app.see('Kibera');
  await eventually(async () => assert.equal((await inboxOf(field))[0].read, true));
});

journey('a rejection that rang the bell can be read offline', async ({ app, server }) => {
  const { officer, field, form, project } = await seed(server);
  const submission = await submit(field, form);
  await app.signIn(field, `projects/${project.id}/activities`);
  await app.see(/Everything is sent/);
  await reject(officer, submission, 'Wrong village');
  await app.see('Notifications, 1 unread');
  await app.goOffline();
  await app.press('Notifications, 1 unread');
  await app.press(/^Submission rejected/);
  await app.see('Wrong village');
  await app.see('Correct and resend');
});

journey(
  '200 records make one item, one system notification and few requests',
  async ({ app, server }) => {
    const { officer, field, form } = await seed(server);
    await app.signIn(officer, 'inbox');
    await app.see('No notifications yet');
    await submit(field, form);
    await app.see('1 unread');

    const logged = server.log.length;
    for (let sent = 0; sent < 200; sent += 10) {
      const items = Array.from({ length: 10 }, () => recordFor(form));
      await field.post('/submissions/batch', { items });
    }
    await app.see('201 new submissions');
    await app.screenshot('inbox-collapsed');
    const body = '“Well visit”. The latest is from Test field.';
    const id = await lastPushIs(app, { title: '201 new submissions', body });
    assert.deepEqual(await app.pushesShowing(), [id]);
    const refetches = server.log.slice(logged).match(/"\/changes"/g).length;
    assert.ok(refetches < 10, `Changes were asked for ${refetches} times`);

    await app.open('account');
    await app.press('Sign out');
    await eventually(async () => assert.deepEqual(await app.pushesShowing(), []));
  },
  { env: { LOG_LEVEL: 'debug' } },
);

journey('the inbox works offline, and catches up on reconnecting', async ({ app, server }) => {
  const team = await seed(server);
  const { officer, field, form } = team;
  for (let count = 0; count < 3; count += 1) await submit(field, await publishForm(team));
  await app.signIn(officer);
  await eventually(async () => assert.equal((await app.pushes())[0].title, '3 new submissions'));
  await app.open('inbox');
  await app.see('3 unread');
  await app.see('Test field sent');

  await app.goOffline();
  await app.press('Mark as read', { nth: 1 });
  await app.see('2 unread');
  await app.press('Mark all as read');
  await app.notSee('Unread');
  await app.press('Mark as unread', { nth: 2 });
  await app.see('1 unread');
  await reject(officer, await submit(officer, form), 'Sent by mistake');

  await app.goOnline();
  await app.see('Sent by mistake');
  await app.see('2 unread');
  const body = 'Test officer rejected “Well visit”: Sent by mistake';
  await lastPushIs(app, { title: 'Submission rejected', body });
  await eventually(async () => {
    const flags = (await inboxOf(officer)).map(({ read }) => read);
    assert.deepEqual(flags, [false, true, true, false]);
  });
});

journey(
  'with alerts refused, the inbox works, in the reader’s language',
  async ({ app, server }) => {
    const team = await seed(server);
    const { officer, field, form } = team;
    await setRules(team, { trigger: 'submission_rejected', template: 'Rudia {form}: {reason}' });
    await app.deny('notifications');
    await app.signIn(officer, 'account');
    await app.press('Français');
    await app.see('Se déconnecter');
    await app.open('inbox');
    await app.see('Les alertes sont désactivées');

    await submit(field, form);
    await reject(officer, await submit(officer, form), 'الصورة غير واضحة');
    await app.see('Test field a envoyé « Well visit ».');
    await app.see('Rudia Well visit: الصورة غير واضحة');
    await app.screenshot('inbox-french');
    assert.deepEqual(await app.pushes(), []);
  },
);

journey('live updates go on after the token expires', async ({ app, server }) => {
  const { officer, field, form } = await seed(server);
  await server.restart({ TOKEN_SECONDS: '2' });
  await app.signIn(officer, 'inbox');
  await submit(field, form);
  await app.see('1 unread');
  // A token that is issued now outlives the socket's.
  const { token } = await clientFor(server).post('/auth/login', field);
  await eventually(async () => {
    assert.equal((await clientFor(server, token).send('GET', '/orgs')).status, 401);
  });
  await submit(field, form);
  await app.see('2 new submissions');
});

journey('a manager corrects, switches off and deletes a rule', async ({ app, server }) => {
  const { manager, project } = await seedTeam(server);
  const stored = async () => (await manager.get(`/rules?projectId=${project.id}`)).rules;
  await app.signIn(manager, `projects/${project.id}/rules`);
  await app.see('No rules yet');
  await app.press('Add rule');
  await app.choose('Trigger', 'Indicator below threshold');
  await app.type('Message', '{indicator} is late: {task}');
  await app.press('Save');
  await app.see('Choose officers, managers or admins');
  await app.see('{task} is not a placeholder here');
  await app.screenshot('rule-problems');

  await app.press('M&E officer');
  await app.type('Message', '{indicator} is low');
  await app.press('Save');
  await app.see(/\[Indicator\] is low/);
  await app.press('Actions for Indicator below threshold');
  await app.press('Switch off');
  await app.see('Off');
  await eventually(async () => {
    const [{ trigger, recipientRoles, template, enabled }] = await stored();
    assert.deepEqual(
      [trigger, recipientRoles, template, enabled],
      ['indicator_below', ['officer'], '{indicator} is low', false],
    );
  });

  await app.press('Actions for Indicator below threshold');
  await app.press('Delete');
  await app.see('Delete this rule?');
  await app.press('Delete');
  await app.see('No rules yet');
  await eventually(async () => assert.deepEqual(await stored(), []));
});
