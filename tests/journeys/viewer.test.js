import { journey } from '#journey';
import { addTask, indicatorOn, saveIndicators, seedLogframe } from '../support/planSeed.js';
import { addPerson, publishForm, seedTeam } from '../support/serverSeed.js';

journey(
  'a viewer reads the reports and the log frame, and is offered nothing else',
  async ({ app, server }) => {
    const team = await seedTeam(server);
    const { goal, output } = await seedLogframe(team);
    const [indicator] = await saveIndicators(team, indicatorOn(output));
    const form = await publishForm(team);
    await addTask(team, team.field);

    await app.signIn(await addPerson(team, 'viewer'));
    await app.press(/^Water/);
    await app.press(/Village wells/);
    await app.see(indicator.name);
    await app.screenshot('viewer-reports');
    const forStaff = ['Activities', 'Forms', 'Map', 'Team', 'Review', 'My submissions'];
    for (const text of [...forStaff, 'Enter value', 'Task completion']) await app.notSee(text);

    await app.press('Log frame');
    await app.see(goal.narrative);
    await app.notSee('Add outcome');
    await app.open(`projects/${team.project.id}/forms/${form.id}/fill`);
    await app.see(/Your role/);
  },
  { width: 'both' },
);
