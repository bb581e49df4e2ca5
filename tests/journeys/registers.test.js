import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { reviewAndSubmit } from '../support/filling.js';
import { readEntries, seedWaterPoints } from '../support/registers.js';
import { addPerson, seedProject, submit } from '../support/serverSeed.js';

journey(
  'offline, a collector finds who is due, visits them, and registers another',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const { admin } = team;
    const { register, points, visit } = await seedWaterPoints(team, 5);
    await admin.patch(`/registers/${register.id}`, { due: { [visit.id]: 'annual' } });
    await submit(admin, visit, { point: points[0].id, working: true });
    await app.signIn(await addPerson(team, 'field'));
    await app.see('Sync: Everything is sent');
    await app.screenshot('registers-home');
    await app.goOffline();
    await app.restart();

    await app.press(/Water points/);
    await app.see('Visited');
    await app.screenshot('registers-list');
    await app.press('To visit (4)');
    await app.notSee('Well 1');
    await app.allow('location');
    await app.setLocation({ lat: -1.296, lng: 36.8, accuracyM: 8 });
    await app.press('Sort by distance');
    await app.see(/111 m/);
    const wells = (await app.texts()).filter((text) => /^Well \d$/.test(text));
    assert.deepEqual(wells, ['Well 5', 'Well 4', 'Well 3', 'Well 2']);
    await app.type('Search the register', 'wp-4');
    await app.notSee('Well 5');
    await app.press(/Well 4/);
    await app.see('No visit yet');
    await app.screenshot('registers-entry');

    await app.press('Fill Monthly visit');
    await app.see(/It is in Mathare/);
    await app.type('Caretaker', 'Amina');
    await app.screenshot('registers-visit');
    await reviewAndSubmit(app);
    await app.see('Fill another');
    await app.back();
    await app.see('Amina');
    await app.see('Done this year');
    await app.back();

    await app.press('Add');
    await app.type('Name of the water point', 'WELL 3');
    await reviewAndSubmit(app);
    await app.see(/“Water points” has:\s+Well 3 · WP-3/);
    await app.screenshot('registers-alike');
    await app.press('Go back');
    await app.press(/Name of the water point/);
    await app.type('Name of the water point', 'School tap');
    await app.type('Village', 'Kawangware');
    await reviewAndSubmit(app);
    await app.see('Fill another');
    await app.back();
    await app.type('Search the register', 'school');
    await app.press(/School tap/);
    await app.press('Fill Monthly visit');
    await app.see(/It is in Kawangware/);
    await app.press('No');
    await reviewAndSubmit(app);
    await app.see('Fill another');

    await app.open(`projects/${team.project.id}/mine`);
    await app.see(/Well 4/);

    await app.goOnline();
    await eventually(async () => {
      const entries = await readEntries(admin, register);
      const facts = ({ label, properties, flags }) => [
        label,
        properties.keeper,
        properties.working,
        flags,
      ];
      assert.deepEqual([entries[3], entries[5]].map(facts), [
        ['Well 4', 'Amina', '', []],
        ['School tap', '', 'no', []],
      ]);
    });
  },
);
