import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { publishForm, seedTeam, submit, uploadPhoto } from '../support/serverSeed.js';

const PLACE = { lat: -0.1022, lng: 34.7617, accuracyM: 8 };

const seedRecords = async (server) => {
  const team = await seedTeam(server, {
    sites: [{ name: 'Field office', lat: -0.09, lng: 34.77 }],
  });
  const form = await publishForm(team);
  const day = (date) => ({ capturedAt: `${team.project.startDate.slice(0, 4)}-${date}T09:00:00Z` });
  const photos = [await uploadPhoto(team.field)];
  const records = [
    await submit(team.field, form, { village: 'Dunga', place: PLACE, photos }, day('03-01')),
    await submit(
      team.field,
      form,
      { village: 'Obunga', place: { ...PLACE, lat: -0.2, mocked: true } },
      day('03-02'),
    ),
    await submit(team.field, form, { village: 'Nyalenda' }, day('04-10')),
  ];
  const statuses = () =>
    Promise.all(records.map(async ({ id }) => (await team.admin.get(`/submissions/${id}`)).status));
  return { ...team, records, statuses };
};

journey('an officer rejects one record and approves the rest at once', async ({ app, server }) => {
  const { officer, project, statuses } = await seedRecords(server);
  await app.signIn(officer, `projects/${project.id}/review`);
  await app.see('Mock location');
  await app.screenshot('review');
  await app.press(/^Obunga/);
  await app.see('The location came from an app that can fake it.');
  await app.screenshot('submission');
  await app.press('Reject');
  await app.press('Reject');
  await app.see('Say why it is rejected');
  await app.type('Reason', 'Visit the well itself');
  await app.press('Reject');

  await app.press('Select all 2 shown');
  await app.press('Approve 2 submissions');
  await app.see('Nothing awaits review');
  assert.deepEqual(await statuses(), ['approved', 'rejected', 'approved']);
});

journey('offline decisions are sent later, unless the answers changed', async ({ app, server }) => {
  const { officer, manager, field, project, records, statuses } = await seedRecords(server);
  await app.signIn(officer, `projects/${project.id}/review`);
  await app.see('Dunga');
  await app.goOffline();
  await app.press(/^Dunga/);
  await app.press('Approve');
  await app.see('Not sent yet');

  await app.press(/^Nyalenda/);
  await app.press('Approve');
  await app.see('Offline – 2 items queued');
  await app.see('Obunga');
  const path = `/submissions/${records[2].id}`;
  await manager.post(`${path}/review`, { decision: 'reject', reason: 'Wrong village' });
  await field.send('PUT', path, { answers: { village: 'Manyatta' } });
  await app.goOnline();
  await app.see('Manyatta');
  await eventually(async () =>
    assert.deepEqual(await statuses(), ['approved', 'submitted', 'submitted']),
  );
  await app.press(/^Sync: /);
  await app.see(/corrected after you read it/);
  await app.press('Close');

  await app.press(/^Manyatta/);
  await app.see('Sent again after this rejection: Wrong village');
  await app.see('1 answer was changed');
  await app.see('Before');
  await app.see('Nyalenda');
  await app.press('Approve');
  await eventually(async () =>
    assert.deepEqual(await statuses(), ['approved', 'submitted', 'approved']),
  );
});

journey('approving several leaves out only the one that changed', async ({ app, server }) => {
  const { officer, manager, project, records, statuses } = await seedRecords(server);
  await app.signIn(officer, `projects/${project.id}/review`);
  await app.press('Select all 3 shown');
  await app.goOffline();
  await app.press('Approve 3 submissions');
  await app.see('Offline – 1 item queued');
  await manager.post(`/submissions/${records[2].id}/review`, { decision: 'reject', reason: 'No' });

  await app.goOnline();
  await eventually(async () =>
    assert.deepEqual(await statuses(), ['approved', 'approved', 'rejected']),
  );
  await app.press(/^Sync: /);
  await app.see('Approval of 1 submission');
  await app.see(/reviewed after you read it/);
});

journey('with no maps key, the map lists its points and sites', async ({ app, server }) => {
  const { admin, project, records } = await seedRecords(server);
  await app.signIn(admin, `projects/${project.id}/map`);
  await app.see(/GOOGLE_MAPS_API_KEY/);
  await app.see('Field office');
  await app.see(/-0\.20000, 34\.76170/);
  await app.notSee('Nyalenda');
  await app.screenshot('map-list');

  await app.press('Filters');
  await app.pickDate('To', records[0].capturedAt.slice(0, 10));
  await app.screenshot('filters');
  await app.press('Apply');
  await app.see(/-0\.10220, 34\.76170/);
  await app.notSee('Obunga');
  await app.press(/^Dunga/);
  await app.see('Form version 1');
});
