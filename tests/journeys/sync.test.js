import assert from 'node:assert/strict';
import { journey } from '#journey';
import { leaveForTheField, submitVillages } from '../support/offline.js';
import { addPerson } from '../support/serverSeed.js';

journey(
  'records refused for want of access stay listed, and go once it is back',
  async ({ app, server }) => {
    const { admin, field, project, fillPath, stored } = await leaveForTheField({ app, server });
    await app.open(fillPath);
    await submitVillages(app, 'Kibera', 'Mathare', 'Korogocho');
    await app.press('Offline – 3 items queued');
    await app.see(/Last synced/);
    await app.screenshot('sync-offline');
    await app.press('Close');

    await admin.patch(`/projects/${project.id}`, { removeMemberIds: [field.id] });
    await app.goOnline();
    await app.press('3 need attention');
    await app.see("You don't have access to this project", { near: 'Well visit: Kibera' });
    await app.see(/Ask your manager/, { near: 'Well visit: Kibera' });
    await app.notSee('Correct');
    await app.screenshot('sync-refused');

    await app.press('Discard: Well visit: Korogocho');
    await app.press('Discard');
    await app.notSee('Well visit: Korogocho');
    await admin.patch(`/projects/${project.id}`, { addMemberIds: [field.id] });
    await app.press('Retry all');
    await app.see('Everything is sent');
    assert.deepEqual((await stored()).map(({ answers }) => answers.village).sort(), [
      'Kibera',
      'Mathare',
    ]);
  },
);

journey(
  'when the sign-in ends offline, forms still open and records wait for a new one',
  async ({ app, server }) => {
    const { field, fillPath, stored } = await leaveForTheField({ app, server });
    const password = 'changed on another device';
    await field.put('/auth/password', { currentPassword: field.password, password });
    await app.restart();
    await app.open(fillPath);
    await submitVillages(app, 'Kibera', 'Mathare');
    await app.goOnline();
    await app.see('Sign in to send 2 items');
    await app.screenshot('sync-expired');

    await app.press('Sign in again');
    await app.signIn({ ...field, password });
    await app.see('Sync: Everything is sent');
    assert.equal((await stored()).length, 2);
  },
);

journey(
  'signing out warns of unsent work, which the next user cannot see or send',
  async ({ app, server }) => {
    const trip = await leaveForTheField({ app, server });
    const colleague = await addPerson(trip, 'field');
    await app.open(trip.fillPath);
    await submitVillages(app, 'Kibera', 'Mathare');
    await app.open('account');
    await app.press('Sign out');
    await app.see(/2 items have not been sent/);
    await app.screenshot('sync-sign-out');
    await app.press('Sign out anyway');
    await app.see('Password');

    await app.goOnline();
    await app.signIn(colleague, `${trip.projectPath}/mine`);
    await app.see(/Nothing here yet/);
    await app.see('Sync: Everything is sent');
    assert.deepEqual(await trip.stored(), []);

    await app.open('account');
    await app.press('Sign out');
    await app.signIn(trip.field);
    await app.see('Sync: Everything is sent');
    assert.deepEqual(
      (await trip.stored()).map(({ submittedBy }) => submittedBy),
      [trip.field.id, trip.field.id],
    );
  },
);
