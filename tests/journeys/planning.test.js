import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { reviewAndSubmit } from '../support/filling.js';
import { addTask, seedLogframe, valuesOf } from '../support/planSeed.js';
import { publishForm, seedTeam, VISIT_FIELDS } from '../support/serverSeed.js';

const setUp = async (server) => {
  const team = await seedTeam(server);
  const path = `projects/${team.project.id}`;
  return { ...team, ...(await seedLogframe(team)), team, path };
};

journey('a manager plans a task, filters the list and edits it', async ({ app, server }) => {
  const { team, manager, officer, field, path, activity } = await setUp(server);
  const form = await publishForm(team);
  await addTask(team, officer, { title: 'Write the report' });
  await app.signIn(manager, `${path}/activities`);

  await app.press('Add task');
  await app.press('Save');
  await app.see('Choose who does the task');
  await app.type('Title', 'Visit Kibera');
  await app.type('Due date', '25/03/2025');
  await app.choose('Assignee', field.name);
  await app.notSee('Choose who does the task');
  await app.choose('Log frame entry', `Activity 1.1.1 · ${activity.narrative}`);
  await app.choose('Form to fill', form.name);
  await app.screenshot('task-editor');
  await app.press('Save');
  await app.see('Test field · due 25 Mar 2025');

  await app.choose('Status', 'Overdue');
  await app.notSee('Write the report');
  await app.choose('Status', 'All');
  await app.choose('Assigned to', officer.name);
  await app.notSee('Visit Kibera');
  await app.press('Actions for Write the report');
  await app.press('Edit');
  await app.type('Title', 'Write the annual report');
  await app.press('Save');
  await eventually(async () => {
    const { items } = await manager.get(`/${path}/tasks`);
    assert.deepEqual(
      items.map(({ title, nodeId, formId }) => [title, nodeId, formId]),
      [
        ['Write the annual report', null, null],
        ['Visit Kibera', activity.id, form.id],
      ],
    );
  });
});

journey('a form filled from a task names that task', async ({ app, server }) => {
  const { team, field, path } = await setUp(server);
  const form = await publishForm(team, { fields: [VISIT_FIELDS[0]] });
  const task = await addTask(team, field, { title: 'Visit Kibera', formId: form.id });
  await app.signIn(field, `${path}/activities`);
  await app.press('Fill: Visit Kibera');
  await app.type('Village', 'Kibera');
  await reviewAndSubmit(app);
  await eventually(async () => {
    assert.equal((await field.get(`/submissions?formId=${form.id}`)).items[0].taskId, task.id);
  });
});

journey('tasks come down at sign-in, and move while offline', async ({ app, server }) => {
  const { team, field, path } = await setUp(server);
  await addTask(team, field, { title: 'Visit Kibera', formId: (await publishForm(team)).id });
  await app.signIn(field);
  await app.press('sync-status');
  await app.see(/Last synced/);
  await app.press('Close');
  await app.goOffline();
  await app.open(`${path}/activities`);

  await app.press('Start: Visit Kibera');
  await app.press('Finish: Visit Kibera');
  await app.see('Not sent yet');
  await app.goOnline();
  await eventually(async () =>
    assert.equal((await field.get(`/${path}/tasks`)).items[0].status, 'done'),
  );
  await app.notSee('Not sent yet');
});

journey('a node, its indicator and a value made offline all arrive', async ({ app, server }) => {
  const { manager, path } = await setUp(server);
  await app.signIn(manager, `${path}/reports`);
  await app.see('No indicators yet');
  await app.press('Log frame');
  await app.see('Outcome 1');
  await app.goOffline();

  await app.press('Add outcome');
  await app.type('Narrative', 'Schools have latrines');
  await app.press('Save');
  await app.press('Add indicator to Outcome 2');
  await app.type('Name', 'Latrines built');
  await app.type('Target', '٥٠');
  await app.press('Save');
  await app.press('Actions for Latrines built');
  await app.press('Enter value');
  await app.type('Value', '12,5');
  await app.press('Save');
  await app.press('Actions for Outcome 2');
  await app.press('Move up');
  await app.press('Reports');
  await app.see('25% achieved');

  await app.goOnline();
  await eventually(async () => {
    const { nodes } = await manager.get(`/${path}/logframe`);
    const [indicator] = (await manager.get(`/${path}/indicators`)).indicators;
    const { narrative, order } = nodes.find(({ id }) => id === indicator.nodeId);
    assert.deepEqual([narrative, order], ['Schools have latrines', 0]);
    assert.deepEqual(Object.values(await valuesOf(manager, indicator)), [12.5]);
  });
});

journey('a project made offline can be planned before it is sent', async ({ app, server }) => {
  const { manager, portfolio, project } = await seedTeam(server);
  await app.signIn(manager);
  await app.press(new RegExp(`^${portfolio.name}`));
  await app.see(project.name);
  await app.goOffline();

  await app.press('Add project');
  await app.type('Project name', 'School latrines');
  await app.type('Start date', '25/03/2025');
  await app.type('End date', '25/03/2026');
  await app.press('Create');
  await app.press(/^School latrines/);
  await app.press('Log frame');
  await app.press('Add goal');
  await app.type('Narrative', 'Girls stay in school');
  await app.press('Save');
  await app.see('Add outcome to Goal');

  await app.goOnline();
  await eventually(async () => {
    const { id } = (await manager.get('/projects')).items.at(-1);
    assert.equal(
      (await manager.get(`/projects/${id}/logframe`)).nodes[0].narrative,
      'Girls stay in school',
    );
  });
});
