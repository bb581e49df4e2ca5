import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { readEntries, seedWaterPoints } from '../support/registers.js';
import { addPerson, seedProject, submit } from '../support/serverSeed.js';

const DESK = { width: 'desktop' };

journey(
  'a manager pastes a register, builds a form about it, and says who visits what',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const { admin, project } = team;
    const field = await addPerson(team, 'field');
    const fields = [{ key: 'working', label: 'Is it working?', type: 'yesno' }];
    const draft = await admin.post('/forms', { projectId: project.id, name: 'Visit', fields });
    await app.signIn(admin, `projects/${project.id}/forms`);
    await app.press('Registers');
    await app.press('New register');
    await app.type('Register name', 'Water points');
    const rows =
      'Code\tName\tVillage\tDepth\nA1\tSchool tap\tKibera\t12\nA2\tOld well\tMathare\t30';
    await app.type('Or paste rows', `${rows}\na1\tMarket\tKibera\t8`);
    await app.see(/Row 4 .* is also in row 2/);
    await app.screenshot('registers-paste');
    await app.type('Or paste rows', rows);
    await app.see('2 new entries');
    await app.press('Create');
    await app.see('2 entries');

    await app.open(`projects/${project.id}/forms/${draft.id}/edit`);
    await app.press('Register');
    await app.choose('Register of this form', 'Water points');
    await app.press('Answers to save in the register');
    await app.press('Is it working?');
    await app.press('Done');
    await app.press('Depth');
    await app.press('Village');
    await app.press('Village');
    await app.screenshot('registers-builder');
    await app.press('Publish');
    await app.press(/^Publish version/);
    const form = await eventually(async () => {
      const found = await admin.get(`/forms/${draft.id}`);
      assert.equal(found.status, 'published');
      return found;
    });
    assert.deepEqual(
      form.fields.map(({ type }) => type),
      ['select', 'calculated', 'note', 'yesno'],
    );
    const [register] = (await admin.get(`/projects/${project.id}/registers`)).items;
    const [tap] = await readEntries(admin, register);
    const { answers } = await submit(field, form, { water_points: tap.id, working: false });
    assert.equal(answers.depth_in_register, 12);

    await app.open(`projects/${project.id}/registers/${register.id}/settings`);
    await app.see(/water_points\.csv/);
    await app.choose('Visit', 'Every year');
    await app.choose('Property that holds the area', 'Village');
    await app.press('Test field');
    await app.press('Kibera');
    await app.press('Done');
    await app.screenshot('registers-settings');
    await app.press('Save');
    await app.see('Settings saved');
    const given = await readEntries(field, register);
    assert.deepEqual(
      given.map(({ label, properties }) => [label, properties.working]),
      [['School tap', 'no']],
    );
  },
  DESK,
);

journey(
  'the office sees coverage, settles a conflict, merges, archives and erases',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const { admin, project } = team;
    const { register, points, visit, newPoint } = await seedWaterPoints(team, 12);
    await admin.patch(`/registers/${register.id}`, { due: { [visit.id]: 'annual' } });
    for (const keeper of ['Ali', 'Bea']) {
      await submit(
        admin,
        visit,
        { point: points[0].id, working: true, keeper },
        { entrySeen: { keeper: '' } },
      );
    }
    const twin = await submit(admin, newPoint, { title: 'Wel 2' });
    await submit(admin, visit, { point: twin.id, keeper: 'Chao' });
    await app.signIn(admin, `projects/${project.id}/registers/${register.id}`);
    await app.see('Chao');
    await app.screenshot('registers-table');
    await app.press('Map');
    await app.see(/12 of 13/);
    await app.screenshot('registers-map');
    await app.press('Coverage');
    await app.see('2 of 13');
    await app.screenshot('registers-coverage');
    await app.press('11 to visit');
    await app.press(/Well 3/);
    await app.press('Actions for Well 3');
    await app.press('Archive');
    await app.see('Archived');
    await app.back();
    await app.see('2 of 12');

    await app.press('Table');
    await app.press('Flagged (1)');
    await app.press(/Well 1/);
    await app.press('Timeline');
    await app.see('Added from a sheet');
    await app.screenshot('registers-conflict');
    await app.press('Keep “Ali”');
    await app.see('Edited');
    await app.press('Edit the entry');
    await app.type('Name', 'Chief’s well');
    await app.press('Save');
    await app.see(/Name: Chief’s well/);
    await app.back();
    await app.see('Nothing is flagged.');

    await app.press('All (12)');
    await app.press(/Wel 2/);
    await app.press('Actions for Wel 2');
    await app.press('Merge into another');
    await app.press('Well 2');
    await app.press('Merge');
    await app.see('WP-2');
    await app.see('Chao');
    await app.press('Actions for Well 2');
    await app.press('Erase');
    await app.type('Reason', 'The owner asked');
    await app.press('Erase for good');
    await app.see('All (10)');
    assert.equal((await admin.get(`/submissions?projectId=${project.id}`)).items.length, 2);
  },
  DESK,
);
