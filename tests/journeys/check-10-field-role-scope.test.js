import { journey } from '#journey';
import { addTask, seedLogframe } from '../support/planSeed.js';
import { addPerson, seedTeam } from '../support/serverSeed.js';

journey(
  'check 10: field role scope',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const { goal } = await seedLogframe(team);
    await addTask(team, team.field, { title: 'Test the north well' });
    await addTask(team, await addPerson(team, 'field'), { title: 'Test the south well' });
    await app.signIn(team.field);

    await app.open(`projects/${team.project.id}/logframe`);
    await app.see(goal.narrative);
    await app.notSee('Add outcome');
    await app.press('Activities');
    await app.see('Test the north well');
    await app.screenshot('tasks-field');
    for (const hidden of ['Test the south well', 'Add task']) await app.notSee(hidden);

    const seeNoOtherTabs = async () => {
      for (const tab of ['Team', 'Notification rules', 'Reports', 'Review']) await app.notSee(tab);
    };
    await seeNoOtherTabs();
    await app.press('Menu');
    await app.see('Account');
    await seeNoOtherTabs();
  },
  { width: 'both' },
);
