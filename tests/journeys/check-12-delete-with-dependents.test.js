import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { addTask, indicatorOn, saveIndicators, seedLogframe } from '../support/planSeed.js';
import { seedTeam } from '../support/serverSeed.js';

journey('check 12: delete with dependents', async ({ app, server }) => {
  const team = await seedTeam(server);
  const { manager, project } = team;
  const { output } = await seedLogframe(team);
  const names = ['Wells repaired', 'Pumps replaced'];
  await saveIndicators(team, ...names.map((name) => indicatorOn(output, { name })));
  await addTask(team, team.field, { nodeId: output.id });
  await app.signIn(manager, `projects/${project.id}/activities`);
  await app.see(`Output 1.1 · ${output.narrative}`);

  await app.press('Log frame');
  const askToDelete = async () => {
    await app.press('Actions for Output 1.1');
    await app.press('Delete');
    await app.see('2 indicators will be deleted, with their values.');
    await app.see('1 task will be kept, without its link.');
  };
  await askToDelete();
  await app.screenshot('logframe-delete');
  await app.press('Cancel');
  await app.see(names[0]);

  await askToDelete();
  await app.press('Delete');
  for (const gone of [...names, output.narrative]) await app.notSee(gone);
  await app.press('Activities');
  await app.see('Not linked to the log frame');
  await eventually(async () => {
    assert.deepEqual((await manager.get(`/projects/${project.id}/indicators`)).indicators, []);
    assert.equal((await manager.get(`/projects/${project.id}/tasks`)).items[0].nodeId, null);
  });
});
