import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { addDays, todayOf } from '../../domain/calendar.js';
import { inboxOf, zoneAtMidday } from '../support/notifications.js';
import { addTask } from '../support/planSeed.js';
import { seedTeam } from '../support/serverSeed.js';

journey(
  'check 9: task due notification',
  async ({ app, server }) => {
    const team = await seedTeam(server, { timeZone: zoneAtMidday() });
    const { manager, field, project } = team;
    const inDays = (days) => addDays(todayOf(project), days);
    const pushed = async () => (await app.pushes()).map(({ body }) => body);

    await app.signIn(manager, `projects/${project.id}/rules`);
    await app.press('Add rule');
    await app.choose('Trigger', 'Task due');
    await app.type('Days before the due date', '2');
    await app.type('Message', 'Get ready for');
    await app.press('Task', { role: 'button', near: 'Message' });
    await app.screenshot('rule-editor');
    await app.press('Save');
    await app.see('Task due in 2 days');
    await app.screenshot('rules');

    await app.open('account');
    await app.press('Sign out');
    await app.signIn(field, 'inbox');
    await app.see('No notifications yet');

    await addTask(team, field, { title: 'Test the water', dueDate: inDays(2) });
    await app.see('Get ready for Test the water');
    await app.see('1 unread');
    await eventually(async () =>
      assert.deepEqual(await pushed(), ['Get ready for Test the water']),
    );

    // Starting the server runs the rules again, and starting the app catches up on what is unread.
    await server.restart();
    await app.restart();
    await app.open('inbox');
    await app.see('1 unread');
    await addTask(team, field, { title: 'Fix the pump', dueDate: inDays(1) });
    await app.see('2 unread');
    const both = ['Get ready for Test the water', 'Get ready for Fix the pump'];
    await eventually(async () => assert.deepEqual(await pushed(), both));
    assert.equal((await inboxOf(field)).length, 2);
    assert.deepEqual(await inboxOf(manager), []);
    await app.screenshot('inbox');

    await app.press('Get ready for Test the water');
    await app.see('Start: Test the water');
    await app.see('Notifications, 1 unread');
    await app.screenshot('bell');
  },
  { width: 'both' },
);
