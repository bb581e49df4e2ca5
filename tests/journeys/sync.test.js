import assert from 'node:assert/strict';
import { journey } from '#journey';
import { reviewAndSubmit } from '../support/filling.js';
import { leaveForTheField, submitVillages } from '../support/offline.js';
import { addPerson, submit } from '../support/serverSeed.js';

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

    await app.goOffline();
    await app.press('Sign in again');
    await app.see(/With no signal, go on collecting/);
    await app.screenshot('sync-sign-in-again');
    await app.press(`Go on as ${field.name}`);
    await submitVillages(app, 'Korogocho');

    await app.goOnline();
    await app.press('Sign in again');
    await app.signIn({ ...field, password });
    await app.see('Sync: Everything is sent');
    assert.equal((await stored()).length, 3);
  },
);

journey(
  'signing out warns of unsent work, which the next user cannot see or send',
  async ({ app, server }) => {
    const trip = await leaveForTheField({ app, server });
    const colleague = await addPerson(trip, 'field');
    await app.open(trip.fillPath);
    await submitVillages(app, 'Kibera', 'Mathare');
    await app.type('Village', 'Only a draft');
    await app.see('Draft saved');
    await app.open('account');
    await app.press('Sign out');
    await app.see(/2 items have not been sent/);
    await app.see(/You cannot sign in again/);
    await app.screenshot('sync-sign-out');
    await app.press('Sign out anyway');
    await app.see('Password');

    await app.goOnline();
    await app.signIn(colleague, `${trip.projectPath}/mine`);
    await app.see(/Nothing here yet/);
    await app.see('Sync: Your work is sent. Others have 2 items here');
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

journey(
  'a correction shows the present decision, and can be dropped once it is needless',
  async ({ app, server }) => {
    const { admin, field, form, projectPath, stored } = await leaveForTheField({ app, server });
    const { id } = await submit(field, form, { village: 'Kibra' });
    const decide = (decision, reason) =>
      admin.post(`/submissions/${id}/review`, { decision, reason });
    await decide('reject', 'Check the spelling');
    await app.goOnline();
    await app.open(`${projectPath}/mine`);
    await app.press('Correct and resend');
    await app.type('Village', 'Kibera');
    await decide('reject', 'It is the wrong village');
    await app.see('Rejected: It is the wrong village');

    await app.goOffline();
    await reviewAndSubmit(app);
    await app.see('Offline – 1 item queued');
    await decide('approve');
    await app.goOnline();
    await app.press('1 needs attention');
    await app.see(/has been approved meanwhile/);
    await app.screenshot('sync-needless-correction');
    await app.press('Drop the correction');
    await app.see('Drop this correction?');
    await app.press('Drop the correction');
    await app.see('Everything is sent');
    assert.equal((await stored())[0].answers.village, 'Kibra');
  },
);
